import type { ReactNode } from 'react';

import { AccountGate } from '@/components/account/AccountGate';
import { ProductScreen } from '@/components/store/ProductScreen';

export default function ProductRoute(): ReactNode {
  return (
    <AccountGate screen="stack" title="Store" signInMessage="Sign in to buy this.">
      <ProductScreen />
    </AccountGate>
  );
}
