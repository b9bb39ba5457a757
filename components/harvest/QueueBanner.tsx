import { formatCount } from '@ptarmigan/domain/text/formatCount';
import type { ReactNode } from 'react';

import { SignInBanner } from '@/components/account/SignInBanner';
import { Banner } from '@/components/ui/Banner';
import { useHarvests } from '@/hooks/useHarvests';
import { useSession } from '@/hooks/useSession';
import { selectNeedsSignIn } from '@/state/sessionStore';

const FAILURE_MESSAGES = {
  unreachable: 'No connection. Sending resumes when the app is open with a signal.',
  serverError: 'The server cannot take reports right now. The app will try again.',
  notSaved: 'The server’s answer could not be stored. Free some space on this phone.',
};

/** Says what the pending harvests are waiting for. */
export function QueueBanner(): ReactNode {
  const { localHarvests, isSending, sendFailure, syncWithServer } = useHarvests(
    (harvests) => harvests,
  );
  const needsSignIn = useSession(selectNeedsSignIn);
  if (needsSignIn) {
    return (
      <SignInBanner message="You can still record harvests. They are sent once you sign in." />
    );
  }

  const pendingCount = localHarvests.filter(({ state }) => state === 'pending').length;
  if (pendingCount === 0) return null;
  return (
    <Banner
      kind="warning"
      title={`${formatCount(pendingCount, 'report')} waiting to be sent`}
      message={sendFailure ? FAILURE_MESSAGES[sendFailure] : 'Contacting the server.'}
      action={{ label: isSending ? 'Sending' : 'Send now', onPress: syncWithServer }}
    />
  );
}
