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

const MAX_CONFIRMATION_AGE_MS = 7 * MILLISECONDS_PER_DAY;

export function isRecentlyConfirmed(versions: Versions | null, now: Date): boolean {
  if (!versions?.packages.length) return false;
  return now.getTime() - Date.parse(versions.serverTime) <= MAX_CONFIRMATION_AGE_MS;
}

/** Compares hashes, because a server that is restored from a backup can reuse a version number. */
export function isBehindServer(installed: PackageVersion[], versions: Versions | null): boolean {
  const hashes = installed.map(({ sha256 }) => sha256);
  return versions?.packages.some(({ sha256 }) => !hashes.includes(sha256)) ?? false;
}
