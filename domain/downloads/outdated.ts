import * as v from 'valibot';

import { timestampSchema } from '../api';
import { MILLISECONDS_PER_DAY } from '../dates/calendarDate';
import { packageVersionSchema, type PackageVersion } from '../packages/packageFile';

/** A response of `GET /packages/versions`, with the orders as they were received. */
export const versionsSchema = v.object({
  serverTime: timestampSchema,
  packages: v.array(packageVersionSchema),
  emergencyOrders: v.array(v.unknown()),
});
export type Versions = v.InferOutput<typeof versionsSchema>;

/** "unconfirmed" means that the server last confirmed the rules more than 7 days ago. */
export type OutdatedReason = 'behind' | 'unconfirmed' | 'checkFailed';

const MAX_CONFIRMATION_AGE_MS = 7 * MILLISECONDS_PER_DAY;

export function isConfirmationExpired(confirmedAt: string, now: Date): boolean {
  return now.getTime() - Date.parse(confirmedAt) > MAX_CONFIRMATION_AGE_MS;
}

/** Compares hashes, because a server that is restored from a backup can reuse a version number. */
export function isBehindServer(installed: PackageVersion[], versions: Versions | null): boolean {
  const hashes = installed.map(({ sha256 }) => sha256);
  return versions?.packages.some(({ sha256 }) => !hashes.includes(sha256)) ?? false;
}

/** Why `installed` may be outdated, or null. If several reasons hold, the most certain is given. */
export function getOutdatedReason(
  installed: PackageVersion[],
  { versions, hasCheckFailed }: { versions: Versions | null; hasCheckFailed: boolean },
  now: Date,
): OutdatedReason | null {
  if (isBehindServer(installed, versions)) return 'behind';
  if (!versions?.packages.length || isConfirmationExpired(versions.serverTime, now)) {
    return 'unconfirmed';
  }
  return hasCheckFailed ? 'checkFailed' : null;
}
