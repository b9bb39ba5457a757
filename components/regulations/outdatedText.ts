import { formatAge } from '@ptarmigan/domain/dates/formatAge';

import type { PackageStatus } from '@/hooks/usePackageStatus';

/** Why a package may be outdated, and why its last update failed. Null if it is current. */
export function describeOutdatedStatus(
  { outdatedReason, confirmedAt, errorMessage }: PackageStatus,
  now: Date,
): string | null {
  if (outdatedReason === null) return null;
  const age = formatAge(confirmedAt, now);
  const reason = {
    behind: 'A newer version has been published.',
    unconfirmed: `Last checked for changes ${age}.`,
    unreachable: `Cannot connect. Last checked ${age}.`,
  }[outdatedReason];
  return errorMessage === null ? reason : `${reason} ${errorMessage}`;
}
