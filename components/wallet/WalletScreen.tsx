import { formatAge } from '@ptarmigan/domain/dates/formatAge';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RefreshControl } from 'react-native';

import { OpenOrderBanner } from '@/components/store/OpenOrderBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TabScreen } from '@/components/ui/Screen';
import { colors } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useAfterFirstFrame } from '@/hooks/useAfterFirstFrame';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCurrentMinute } from '@/hooks/useClock';
import { useSession } from '@/hooks/useSession';
import { useCredentials } from '@/hooks/useCredentials';
import { useSyncOnFocus } from '@/hooks/useSyncOnFocus';
import { useWallet } from '@/hooks/useWallet';
import { selectNeedsSignIn } from '@/state/sessionStore';

import { CredentialList } from './CredentialList';
import { EmptyWallet } from './EmptyWallet';
import { ConnectionNotice, WalletNotices } from './WalletNotices';

export function WalletScreen(): ReactNode {
  const credentials = useCredentials();
  // A check from before the account had a record says nothing about its licences.
  const checkedAt = useWallet(({ people, lastSync }) =>
    people.length > 0 ? lastSync?.serverTime : undefined,
  );
  const refresh = useAsyncAction(useAccount().syncWithServer);
  const isOutdated = useWallet(
    ({ syncFailure }) =>
      syncFailure !== null && syncFailure.reason !== 'storageWrite' && checkedAt !== undefined,
  );
  const needsSignIn = useSession(selectNeedsSignIn);
  const now = useCurrentMinute();
  const isAfterFirstFrame = useAfterFirstFrame();
  useSyncOnFocus();

  return (
    <TabScreen
      title="Licences"
      subtitle={checkedAt && `Last checked ${formatAge(checkedAt, now)}`}
      headerAction={
        <Button
          label="Store"
          icon="cart-outline"
          variant="secondary"
          onPress={() => router.navigate('/store')}
        />
      }
      footer={(needsSignIn || isOutdated) && <ConnectionNotice />}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isRunning}
          onRefresh={refresh.runAction}
          tintColor={colors.teal}
        />
      }
    >
      <WalletNotices />
      {isAfterFirstFrame && <OpenOrderBanner />}
      {credentials.length > 0 ? <CredentialList credentials={credentials} /> : <EmptyWallet />}
      <Banner
        kind="info"
        message="Drawing permits are not shown here. You still need to carry their paper tags."
      />
    </TabScreen>
  );
}
