import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactNode } from 'react';

import iconFont from '@/assets/fonts/Icons.ttf';
import interBold from '@/assets/fonts/Inter-Bold.ttf';
import interRegular from '@/assets/fonts/Inter-Regular.ttf';
import interSemiBold from '@/assets/fonts/Inter-SemiBold.ttf';
import { ErrorScreen } from '@/components/ui/ErrorScreen';
import { fontFamilies } from '@/constants/theme';
import { useApp } from '@/hooks/useApp';

const FONT_SOURCES = {
  [fontFamilies.regular]: interRegular,
  [fontFamilies.semibold]: interSemiBold,
  [fontFamilies.bold]: interBold,
  [fontFamilies.icons]: iconFont,
};

/** Keeps the splash screen up until the fonts and the stored session have been read. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { stores } = useApp();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');

  const loadStartupState = useCallback(() => {
    stores.loadStartupState().then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [stores]);
  useEffect(loadStartupState, [loadStartupState]);

  // A font that fails to load falls back to the system's, and does not block the wallet.
  const isSettled = status !== 'loading' && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  if (!isSettled) return null;
  if (status === 'ready') return children;
  return (
    <ErrorScreen
      message="This phone’s storage could not be read. Nothing has been deleted."
      onRetry={loadStartupState}
    />
  );
}
