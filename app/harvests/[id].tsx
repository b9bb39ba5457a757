import type { ReactNode } from 'react';

import { AccountGate } from '@/components/account/AccountGate';
import { HarvestScreen } from '@/components/harvest/HarvestScreen';

export default function HarvestRecordRoute(): ReactNode {
  return (
    <AccountGate screen="stack" title="Harvest" signInMessage="Sign in to record a harvest.">
      <HarvestScreen />
    </AccountGate>
  );
}
