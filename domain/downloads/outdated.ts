import { MILLISECONDS_PER_DAY } from '../dates/calendarDate';
import type { PackageVersion, PackageVersionsResponse } from '../packages/packageFile';
import { isBehindServer, type InstalledPackage } from './installedPackage';

/** "unconfirmed" means that the server last confirmed the version more than 7 days ago. */
export type OutdatedReason = 'behind' | 'unconfirmed' | 'unreachable';

/** What the phone knows of the server. */
export interface VersionCheck {
  /** The last valid response of `GET /packages/versions`, or null if none is stored. */
  versions: PackageVersionsResponse | null;
  /** Whether the most recent request for it failed. */
  isServerUnreachable: boolean;
}

const MAX_CONFIRMATION_AGE_MS = 7 * MILLISECONDS_PER_DAY;

export function isConfirmationExpired(confirmedAt: string, now: Date): boolean {
  return now.getTime() - Date.parse(confirmedAt) > MAX_CONFIRMATION_AGE_MS;
}

export function findPublishedVersion(
  versions: PackageVersionsResponse | null,
  packageId: string,
): PackageVersion | undefined {
  return versions?.packages.find(({ id }) => id === packageId);
}

/** The last time at which `installed` is known to have been the server's current version. */
export function getConfirmedAt(
  installed: InstalledPackage,
  versions: PackageVersionsResponse | null,
): string {
  const isConfirmed = findPublishedVersion(versions, installed.id)?.sha256 === installed.sha256;
  return versions && isConfirmed ? versions.serverTime : installed.installedAt;
}

/** Why `installed` may be outdated, or null. If several reasons hold, the most certain is given. */
export function getOutdatedReason(
  installed: InstalledPackage,
  { versions, isServerUnreachable }: VersionCheck,
  now: Date,
): OutdatedReason | null {
  if (isBehindServer(installed, findPublishedVersion(versions, installed.id))) return 'behind';
  if (isConfirmationExpired(getConfirmedAt(installed, versions), now)) return 'unconfirmed';
  return isServerUnreachable ? 'unreachable' : null;
}
