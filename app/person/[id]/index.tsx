import type { ReactNode } from 'react';

import { AccountGate } from '@/components/account/AccountGate';
import { PersonScreen } from '@/components/family/PersonScreens';

export default function PersonRoute(): ReactNode {
  return (
    <AccountGate screen="stack" title="Family" signInMessage="Sign in to see this record.">
      <PersonScreen />
    </AccountGate>
  );
}
