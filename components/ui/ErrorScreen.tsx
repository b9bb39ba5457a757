import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorScreenProps {
  message: string;
  onRetry: () => void;
  children?: ReactNode;
}

export function ErrorScreen({ message, onRetry, children }: ErrorScreenProps): ReactNode {
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        tone="amber"
        title="Something went wrong"
        message={message}
      >
        <Button label="Try again" onPress={onRetry} />
        {children}
      </EmptyState>
    </View>
  );
}

/** Replaces a screen that threw while rendering. The wallet stays one tap away. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  function openWallet(): void {
    void retry();
    router.dismissTo('/');
  }

  return (
    <ErrorScreen
      message="This screen could not be shown. Your licences and records are still on this phone."
      onRetry={() => void retry()}
    >
      <Button label="Go to licences" variant="secondary" onPress={openWallet} />
    </ErrorScreen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: spacing.xl, backgroundColor: colors.page },
});
