import type { ReactNode } from 'react';

import { AccountGate } from '@/components/account/AccountGate';
import { WalletScreen } from '@/components/wallet/WalletScreen';

export default function WalletRoute(): ReactNode {
  return (
    <AccountGate
      screen="tab"
      title="Licences"
      signInMessage="Sign in once, and your licences stay on this phone, ready to show anywhere."
    >
      <WalletScreen />
    </AccountGate>
  );
}
