import type { ReactNode } from 'react';

import { AccountGate } from '@/components/account/AccountGate';
import { FamilyScreen } from '@/components/family/FamilyScreen';

export default function FamilyRoute(): ReactNode {
  return (
    <AccountGate
      screen="stack"
      title="Family"
      signInMessage="Sign in to carry your family’s licences."
    >
      <FamilyScreen />
    </AccountGate>
  );
}
