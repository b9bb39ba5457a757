import type { ReactNode } from 'react';

import { AccountGate } from '@/components/account/AccountGate';
import { HarvestListScreen } from '@/components/harvest/HarvestListScreen';

export default function HarvestRoute(): ReactNode {
  return (
    <AccountGate
      screen="tab"
      title="Harvest"
      signInMessage="Sign in once, and you can record a harvest anywhere, with or without a signal."
    >
      <HarvestListScreen />
    </AccountGate>
  );
}
