import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { ErrorScreen } from '@/components/ui/ErrorScreen';
import { useApp } from '@/hooks/useApp';

/** Keeps the splash screen up until the stored session and wallet have been read. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { stores } = useApp();
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');

  const loadStartupState = useCallback(() => {
    stores.loadStartupState().then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [stores]);
  useEffect(loadStartupState, [loadStartupState]);

  useEffect(() => {
    if (status !== 'loading') hideSplashScreen();
  }, [status]);

  if (status === 'loading') return null;
  if (status === 'ready') return children;
  return (
    <ErrorScreen
      message="This phone’s storage could not be read. Nothing has been deleted."
      onRetry={loadStartupState}
    />
  );
}
