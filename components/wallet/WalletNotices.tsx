import { formatCount } from '@ptarmigan/domain/text/formatCount';
import type { ReactNode } from 'react';

import { SignInBanner } from '@/components/account/SignInBanner';
import { Banner } from '@/components/ui/Banner';
import { useClock } from '@/hooks/useClock';
import { useWallet } from '@/hooks/useWallet';

export function WalletNotices(): ReactNode {
  const { damagedCount, lastSync, syncFailure, isSyncing, syncWithServer } = useWallet(
    (wallet) => wallet,
  );
  const isPhoneClockBehind = useClock((clock) => clock.isPhoneClockBehind);
  const retryAction = { label: isSyncing ? 'Checking' : 'Retry', onPress: syncWithServer };

  return (
    <>
      <SignInBanner message="You can still show your licences. Sign in to refresh, buy or report." />
      {isPhoneClockBehind && (
        <Banner
          kind="warning"
          title="This phone’s clock is wrong"
          message="It is earlier than the last check, so the time of that check is used. Set the clock to automatic."
        />
      )}
      {damagedCount > 0 && (
        <Banner
          kind="error"
          title={`${formatCount(damagedCount, 'licence')} could not be read`}
          message="Connect to restore your wallet."
          action={retryAction}
        />
      )}
      {syncFailure === 'notSaved' && (
        <Banner
          kind="error"
          title="Not saved for offline use"
          message="Free some space on this phone before you lose signal."
          action={retryAction}
        />
      )}
      {syncFailure === 'unreachable' && lastSync !== null && (
        <Banner
          kind="warning"
          title="May be outdated"
          message="Showing what is saved on this phone."
          action={retryAction}
        />
      )}
    </>
  );
}
