import { MAX_PEOPLE } from '@ptarmigan/domain/accounts/person';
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
import { FamilyCredentials } from './FamilyCredentials';
import { ConnectionNotice, WalletNotices } from './WalletNotices';

function WalletContents(): ReactNode {
  const credentials = useCredentials();
  const carriesOthers = useWallet(({ people }) => people.some(({ isOwn }) => !isOwn));
  if (credentials.length === 0) return <EmptyWallet />;
  if (carriesOthers) return <FamilyCredentials credentials={credentials} />;
  return <CredentialList credentials={credentials} />;
}

export function WalletScreen(): ReactNode {
  const canAddPerson = useWallet(({ people }) => people.length > 0 && people.length < MAX_PEOPLE);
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
  const isAfterFirstFrame = useAfterFirstFrame({ isInterruptible: true });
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
      <WalletContents />
      {isAfterFirstFrame && canAddPerson && (
        <Button
          label="Add a person"
          icon="plus"
          variant="link"
          onPress={() => router.navigate('/family/add')}
        />
      )}
      <Banner
        kind="info"
        message="Drawing permits are not shown here. You still need to carry their paper tags."
      />
    </TabScreen>
  );
}
