import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { useWallet } from '@/hooks/useWallet';

/** Says "No licences yet" only if the server has said so for a linked record. */
export function EmptyWallet(): ReactNode {
  const wallet = useWallet((state) => state);

  if (wallet.loadStatus === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="amber"
        title="Your wallet could not be read"
        message="This phone’s storage did not answer. Nothing has been deleted."
      >
        <Button label="Try again" onPress={wallet.loadFromStorage} />
      </EmptyState>
    );
  }
  if (wallet.unknownCredentials.length > 0) return null;
  if (wallet.lastSync && wallet.people.length > 0 && wallet.damagedCount === 0) {
    return (
      <EmptyState
        icon="card-account-details-outline"
        title="No licences yet"
        message="What you buy or claim is kept here, ready to show without a signal."
      >
        <Button label="Go to Store" icon="cart-outline" onPress={() => router.navigate('/store')} />
      </EmptyState>
    );
  }
  if (wallet.isSyncing || (wallet.syncFailure === null && wallet.damagedCount === 0)) {
    return <LoadingState message="Getting your licences" />;
  }
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="amber"
      title="Your licences are not on this phone yet"
      message={`They need a connection once. ${wallet.syncFailure?.message ?? 'After that they work without one.'}`}
    >
      <Button label="Try again" onPress={wallet.syncWithServer} />
    </EmptyState>
  );
}
