import { formatCount } from '@ptarmigan/domain/text/formatCount';
import type { ReactNode } from 'react';

import { SignInBanner } from '@/components/account/SignInBanner';
import { Banner } from '@/components/ui/Banner';
import { useClock } from '@/hooks/useClock';
import { useSession } from '@/hooks/useSession';
import { useWallet } from '@/hooks/useWallet';
import { selectNeedsSignIn } from '@/state/sessionStore';

function useRetryAction(): { label: string; onPress: () => void } {
  const isSyncing = useWallet((wallet) => wallet.isSyncing);
  const onPress = useWallet((wallet) => wallet.syncWithServer);
  return { label: isSyncing ? 'Checking' : 'Retry', onPress };
}

/** Faults of the phone itself, shown above the credentials. */
export function WalletNotices(): ReactNode {
  const damagedCount = useWallet((wallet) => wallet.damagedCount);
  const isUnsaved = useWallet((wallet) => wallet.syncFailure === 'notSaved');
  const isClockBehind = useClock((clock) => clock.isPhoneClockBehind);
  const isClockAhead = useClock((clock) => clock.isPhoneClockAhead);
  const retryAction = useRetryAction();

  return (
    <>
      {(isClockBehind || isClockAhead) && (
        <Banner
          kind="warning"
          title="This phone’s clock is wrong"
          message={`It is ${isClockBehind ? 'behind' : 'ahead'}, so a status may be wrong too. Set the date and time to automatic.`}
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
      {isUnsaved && (
        <Banner
          kind="error"
          title="Not saved for offline use"
          message="Free some space on this phone, then retry."
          action={retryAction}
        />
      )}
    </>
  );
}

/** Arrives seconds after launch, so it goes below the list, where it moves no Show button. */
export function ConnectionNotice(): ReactNode {
  const needsSignIn = useSession(selectNeedsSignIn);
  const retryAction = useRetryAction();
  if (needsSignIn) return <SignInBanner message="Your licences still show." />;
  return (
    <Banner
      kind="warning"
      title="May be outdated"
      message="Your licences still show."
      action={retryAction}
    />
  );
}
