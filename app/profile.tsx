import type { ReactNode } from 'react';

import { AccountGate } from '@/components/account/AccountGate';
import { ProfileScreen } from '@/components/more/ProfileScreen';

export default function ProfileRoute(): ReactNode {
  return (
    <AccountGate
      screen="stack"
      title="Profile"
      signInMessage="Sign in to see your profile."
      allowsUnlinked
    >
      <ProfileScreen />
    </AccountGate>
  );
}
