import type { ReactNode } from 'react';

import { AccountGate } from '@/components/account/AccountGate';
import { OrderScreen } from '@/components/store/OrderScreen';

export default function OrderRoute(): ReactNode {
  return (
    <AccountGate
      screen="stack"
      title="Your order"
      signInMessage="Sign in to see this order."
      allowsUnlinked
    >
      <OrderScreen />
    </AccountGate>
  );
}
