import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/Screen';

// UNIMPLEMENTED
export default function RegulationsRoute(): ReactNode {
  return <TabScreen title="Regulations">{null}</TabScreen>;
}
