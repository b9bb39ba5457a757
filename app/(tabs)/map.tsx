import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/Screen';

// UNIMPLEMENTED
export default function MapRoute(): ReactNode {
  return <TabScreen title="Map">{null}</TabScreen>;
}
