import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/Screen';
import { colors } from '@/constants/theme';
import { useDoubleBackGuard } from '@/hooks/useDoubleBackGuard';
import { usePresentationMode } from '@/hooks/usePresentationMode';
import { useSyncOnFocus } from '@/hooks/useSyncOnFocus';
import { useWallet } from '@/hooks/useWallet';
import { useCredentials, type HeldCredential } from '@/hooks/useCredentials';

import { ClockWarning } from './ClockWarning';
import { CredentialBody } from './CredentialBody';
import { CredentialSwitcher } from './CredentialSwitcher';
import { LiveClock } from './LiveClock';
import { StatusHeader } from './StatusHeader';

function CredentialDisplay({ credential }: { credential: HeldCredential }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  usePresentationMode();
  useDoubleBackGuard();

  return (
    <View style={styles.screen}>
      <StatusHeader credential={credential} />
      <ClockWarning />
      <CredentialBody key={credential.id} credential={credential} />
      <View style={[styles.footer, { paddingBottom: bottom }]}>
        <LiveClock />
        <CredentialSwitcher current={credential} />
      </View>
    </View>
  );
}

export function CredentialScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const credential = useCredentials().find((item) => item.id === id);
  const isLoading = useWallet((wallet) => wallet.loadStatus === 'loading' || wallet.isSyncing);
  useSyncOnFocus();
  if (credential) return <CredentialDisplay credential={credential} />;

  return (
    <StackScreen title="Licence">
      {isLoading ? (
        <LoadingState message="Getting your licence" />
      ) : (
        <EmptyState
          icon="card-account-details-outline"
          title="Not in your wallet"
          message="This licence is not on this phone. Refresh your wallet when you have a signal."
        >
          <Button label="Go to licences" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.lightPage },
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.lightBorder,
    backgroundColor: colors.lightPanel,
  },
});
