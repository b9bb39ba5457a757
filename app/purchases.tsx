import type { ReactNode } from 'react';

import { AccountGate } from '@/components/account/AccountGate';
import { PurchasesScreen } from '@/components/store/PurchasesScreen';

export default function PurchasesRoute(): ReactNode {
  return (
    <AccountGate screen="stack" title="Purchases" signInMessage="Sign in to see your purchases.">
      <PurchasesScreen />
    </AccountGate>
  );
}
