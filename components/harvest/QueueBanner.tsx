import { formatCount } from '@ptarmigan/domain/text/formatCount';
import type { ReactNode } from 'react';

import { SignInBanner } from '@/components/account/SignInBanner';
import { Banner } from '@/components/ui/Banner';
import { useHarvests } from '@/hooks/useHarvests';
import { useSession } from '@/hooks/useSession';
import type { Failure } from '@/services/failure';
import { selectNeedsSignIn } from '@/state/sessionStore';

const OFFLINE_MESSAGE = 'No connection. Sending resumes when the app is open with a signal.';

function getStatusMessage(failure: Failure | null): string {
  if (!failure) return 'Contacting the server.';
  return failure.reason === 'unreachable' ? OFFLINE_MESSAGE : failure.message;
}

function formatPending(records: { state: string }[], noun: string): string | null {
  const pendingCount = records.filter(({ state }) => state === 'pending').length;
  return pendingCount > 0 ? formatCount(pendingCount, noun) : null;
}

/** Says what the pending records are waiting for. */
export function QueueBanner(): ReactNode {
  const { localHarvests, validations, isSending, sendFailure, syncWithServer } = useHarvests(
    (harvests) => harvests,
  );
  const needsSignIn = useSession(selectNeedsSignIn);
  if (needsSignIn) {
    return (
      <SignInBanner message="You can still record harvests. They are sent once you sign in." />
    );
  }

  const pendingText = [
    formatPending(validations, 'validation'),
    formatPending(localHarvests, 'report'),
  ]
    .filter(Boolean)
    .join(' and ');
  if (pendingText === '') return null;
  return (
    <Banner
      kind="warning"
      title={`${pendingText} waiting to be sent`}
      message={getStatusMessage(sendFailure)}
      action={{ label: isSending ? 'Sending' : 'Send now', onPress: syncWithServer }}
    />
  );
}
