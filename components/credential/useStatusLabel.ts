import { getHeldStatus } from '@ptarmigan/domain/credentials/status';

import { getStatusChip } from '@/components/wallet/statusChip';
import { useClock } from '@/hooks/useClock';
import type { HeldCredential } from '@/hooks/useCredentials';

/** The status of `credential`, in the words of its wallet card. */
export function useStatusLabel(credential: HeldCredential): string {
  return useClock(
    (clock) => getStatusChip(credential, getHeldStatus(credential, clock), clock.today).label,
  );
}
