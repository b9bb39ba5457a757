import type { ReactNode } from 'react';

import { RootNavigator } from '@/components/shell/RootNavigator';
import { StartupGate } from '@/components/shell/StartupGate';

export { ErrorBoundary } from '@/components/ui/ErrorScreen';

// A screen that a link opens gets the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <StartupGate>
      <RootNavigator />
    </StartupGate>
  );
}
