import type { ReactNode } from 'react';

import { AccountGate } from '@/components/account/AccountGate';
import { AddPersonScreen } from '@/components/family/AddPersonScreen';

export default function AddPersonRoute(): ReactNode {
  return (
    <AccountGate screen="stack" title="Family" signInMessage="Sign in to add a person.">
      <AddPersonScreen />
    </AccountGate>
  );
}
