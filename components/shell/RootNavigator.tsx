import { DarkTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { DoubleTapGuard } from '@/components/credential/DoubleTapGuard';
import { ErrorBoundary } from '@/components/ui/ErrorScreen';
import { ToastHost } from '@/components/ui/Toast';
import { colors } from '@/constants/theme';
import { AccountContext } from '@/hooks/useAccount';
import { useAfterFirstFrame } from '@/hooks/useAfterFirstFrame';
import { useSession } from '@/hooks/useSession';
import { useSyncTriggers } from '@/hooks/useSyncTriggers';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.teal,
    background: colors.page,
    card: colors.page,
    text: colors.text,
    border: colors.softHairline,
    notification: colors.amber,
  },
};

function DeferredOverlays(): ReactNode {
  const isAfterFirstFrame = useAfterFirstFrame();
  if (!isAfterFirstFrame) return null;
  return (
    <>
      <DoubleTapGuard />
      <ToastHost />
    </>
  );
}

export function RootNavigator(): ReactNode {
  const account = useSession((session) => session.account);
  useSyncTriggers();

  return (
    <AccountContext value={account}>
      <ThemeProvider value={NAVIGATION_THEME}>
        <StatusBar style="light" />
        <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={ErrorBoundary}>
          <Stack.Screen name="(tabs)" />
          {/* A stray swipe must not close the display while an officer holds the phone. */}
          <Stack.Screen
            name="credential/[id]"
            options={{ gestureEnabled: false, animation: 'none' }}
          />
        </Stack>
        <DeferredOverlays />
      </ThemeProvider>
    </AccountContext>
  );
}
