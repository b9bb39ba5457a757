import {
  isBehindServer,
  type InstalledPackage,
  type PackageDamage,
} from '@ptarmigan/domain/downloads/installedPackage';
import { findPublishedVersion, type VersionCheck } from '@ptarmigan/domain/downloads/outdated';
import type { PackageContent, RegionRules } from '@ptarmigan/domain/downloads/storedPackage';
import { STATEWIDE_PACKAGE_ID, type PackageFile } from '@ptarmigan/domain/packages/packageFile';

import type { Download } from '@/services/packages/downloadQueue';

type ByPackageId<Value> = Record<string, Value>;

export interface RulesFailure {
  reason: 'offline' | 'notPublished' | 'damaged' | 'other';
  message: string;
}

export interface PackagesData extends VersionCheck {
  /** Unless this is "loaded", an empty `installed` does not mean that the phone holds nothing. */
  loadStatus: 'loading' | 'loaded' | 'failed';
  installed: ByPackageId<InstalledPackage>;
  /** A package whose pointer is corrupt is listed here and not in `installed`. */
  damage: ByPackageId<PackageDamage>;
  /** The installed packages that `verifyPackages` has read back. Its findings go to `damage`. */
  verifications: ByPackageId<'completed' | 'unreadable'>;
  downloads: ByPackageId<Download>;
  /** Why the last start, pause, cancel or delete was refused. */
  commandErrors: ByPackageId<string>;
  /** The statewide package, once it has been read. Its simplified outlines stay in memory. */
  statewide: PackageFile | null;
  rules: ByPackageId<RegionRules>;
  rulesFailures: ByPackageId<RulesFailure>;
  isFetchingRules: ByPackageId<boolean>;
}

export interface PackagesDataStore {
  getState: () => PackagesData;
  setState: (changes: Partial<PackagesData>) => void;
}

export const INITIAL_PACKAGES_DATA: PackagesData = {
  loadStatus: 'loading',
  versions: null,
  isServerUnreachable: false,
  installed: {},
  damage: {},
  verifications: {},
  downloads: {},
  commandErrors: {},
  statewide: null,
  rules: {},
  rulesFailures: {},
  isFetchingRules: {},
};

/** A copy of `record` with `value` at `packageId`, or without that key if `value` is undefined. */
export function replaceEntry<Value>(
  record: ByPackageId<Value>,
  packageId: string,
  value: Value | undefined,
): ByPackageId<Value> {
  if (record[packageId] === value) return record;
  const copy = { ...record };
  if (value === undefined) delete copy[packageId];
  else copy[packageId] = value;
  return copy;
}

/** The changes that keep `content` in memory. A region's file, with its geometry, is dropped. */
export function getContentChanges(
  data: PackagesData,
  packageId: string,
  content: PackageContent | undefined,
): Partial<PackagesData> {
  return {
    statewide: packageId === STATEWIDE_PACKAGE_ID ? (content?.file ?? null) : data.statewide,
    rules: replaceEntry(data.rules, packageId, content?.rules),
    rulesFailures: replaceEntry(data.rulesFailures, packageId, undefined),
  };
}

/** Whether the user downloaded the package. A corrupt pointer is assumed to be a download's. */
export function isKeptOffline({ installed, damage }: PackagesData, packageId: string): boolean {
  return installed[packageId]?.isDownloaded ?? packageId in damage;
}

/** Whether the phone holds a version of the package other than the one that the server lists. */
export function isPackageBehind({ installed, versions }: PackagesData, packageId: string): boolean {
  const pointer = installed[packageId];
  return (
    pointer !== undefined && isBehindServer(pointer, findPublishedVersion(versions, packageId))
  );
}
