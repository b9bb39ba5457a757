import type { ReactNode } from 'react';

import { AccountGate } from '@/components/account/AccountGate';
import { CheckoutScreen } from '@/components/store/CheckoutScreen';

export default function CheckoutRoute(): ReactNode {
  return (
    <AccountGate screen="stack" title="Checkout" signInMessage="Sign in to see your cart.">
      <CheckoutScreen />
    </AccountGate>
  );
}
