import type { ReactNode } from 'react';

import { AccountGate } from '@/components/account/AccountGate';
import { CredentialScreen } from '@/components/credential/CredentialScreen';

export default function CredentialRoute(): ReactNode {
  return (
    <AccountGate screen="stack" title="Licence" signInMessage="Sign in to show this licence.">
      <CredentialScreen />
    </AccountGate>
  );
}
