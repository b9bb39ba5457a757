import type { ReactNode } from 'react';

import { AccountGate } from '@/components/account/AccountGate';
import { CorrectPersonScreen } from '@/components/family/PersonScreens';

export default function CorrectPersonRoute(): ReactNode {
  return (
    <AccountGate screen="stack" title="Family" signInMessage="Sign in to correct this record.">
      <CorrectPersonScreen />
    </AccountGate>
  );
}
