import type { ReactNode } from 'react';

import { AccountGate } from '@/components/account/AccountGate';
import { StoreScreen } from '@/components/store/StoreScreen';

export default function StoreRoute(): ReactNode {
  return (
    <AccountGate
      screen="stack"
      title="Store"
      signInMessage="Sign in to buy licences, tags and permits."
    >
      <StoreScreen />
    </AccountGate>
  );
}
