import { formatDate } from '@ptarmigan/domain/dates/calendarDate';
import { formatCount } from '@ptarmigan/domain/text/formatCount';
import type { ReactNode } from 'react';

import { FormerPeopleNotices } from '@/components/account/FormerPeopleNotices';
import { SignInBanner } from '@/components/account/SignInBanner';
import { Banner } from '@/components/ui/Banner';
import { useClock, useToday } from '@/hooks/useClock';
import { useSession } from '@/hooks/useSession';
import { useWallet } from '@/hooks/useWallet';
import { selectNeedsSignIn } from '@/state/sessionStore';

import { MissingCredentialsNotice } from './MissingCredentialsNotice';
import { RevocationNotice } from './RevocationNotice';

function useRetryAction(): { label: string; onPress: () => void } {
  const isSyncing = useWallet((wallet) => wallet.isSyncing);
  const onPress = useWallet((wallet) => wallet.syncWithServer);
  return { label: isSyncing ? 'Checking' : 'Retry', onPress };
}

/** Revocations, removals, and faults of the phone itself, shown above the credentials. */
export function WalletNotices(): ReactNode {
  const hasNewRevocation = useWallet((wallet) => wallet.newlyRevokedIds.length > 0);
  const damagedCount = useWallet((wallet) => wallet.damagedCount);
  const unknownCount = useWallet((wallet) => wallet.unknownCredentials.length);
  const isUnsaved = useWallet((wallet) => wallet.syncFailure?.reason === 'storageWrite');
  const isPhoneClockWrong = useClock((clock) => clock.isPhoneClockWrong);
  const today = useToday();
  const retryAction = useRetryAction();

  return (
    <>
      {hasNewRevocation && <RevocationNotice />}
      <FormerPeopleNotices />
      {isPhoneClockWrong && (
        <Banner
          kind="warning"
          title="This phone’s clock may be wrong"
          message={`Licences are shown for ${formatDate(today)}. Set the date and time to automatic.`}
        />
      )}
      <MissingCredentialsNotice />
      {unknownCount > 0 && (
        <Banner
          kind="warning"
          title={`Update the app to show ${formatCount(unknownCount, 'licence')}`}
          message="This version cannot read everything that the agency sent. Nothing has been lost."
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
  const message = useWallet(({ credentials }) =>
    credentials.length > 0 ? 'Your licences still show.' : 'We could not check for new licences.',
  );
  const failure = useWallet((wallet) => wallet.syncFailure);
  if (needsSignIn) return <SignInBanner message={message} />;
  const isOffline = failure?.reason === 'unreachable';
  return (
    <Banner
      kind="warning"
      title="May be outdated"
      message={isOffline ? `No connection. ${message}` : failure?.message}
      action={retryAction}
    />
  );
}
