import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/Screen';

// UNIMPLEMENTED
export default function HarvestRoute(): ReactNode {
  return <TabScreen title="Harvest">{null}</TabScreen>;
}
