import {
  getDownloadBytes,
  getInstalledBytes,
  type InstalledPackage,
} from '@ptarmigan/domain/downloads/installedPackage';
import { findPublishedVersion } from '@ptarmigan/domain/downloads/outdated';
import { STATEWIDE_PACKAGE_ID, type PackageVersion } from '@ptarmigan/domain/packages/packageFile';

import type { Download } from '@/services/packages/downloadQueue';

import { isPackageBehind, type PackagesData } from './packagesData';

export type SummaryStatus =
  Download['status'] | 'none' | 'rulesOnly' | 'ready' | 'stale' | 'damaged';

/** What a download control shows of one package. */
export interface PackageSummary {
  id: string;
  name: string;
  status: SummaryStatus;
  installed: InstalledPackage | undefined;
  published: PackageVersion | undefined;
  /** The size of the unfinished download, or else of the one that the user could start. */
  totalBytes: number;
  /** Null unless a download is unfinished. */
  receivedBytes: number | null;
  errorMessage: string | null;
}

function selectStatus(data: PackagesData, packageId: string): SummaryStatus {
  const download = data.downloads[packageId];
  const installed = data.installed[packageId];
  if (download) return download.status;
  if (packageId in data.damage) return 'damaged';
  if (!installed) return 'none';
  if (!installed.isDownloaded) return 'rulesOnly';
  return isPackageBehind(data, packageId) ? 'stale' : 'ready';
}

export function selectPackageName(data: PackagesData, packageId: string): string {
  // "Statewide" alone would read as if every region were downloaded.
  if (packageId === STATEWIDE_PACKAGE_ID) return 'State overview';
  const version = findPublishedVersion(data.versions, packageId) ?? data.installed[packageId];
  return version?.name ?? `Region ${packageId}`;
}

export function selectPackageSummary(data: PackagesData, packageId: string): PackageSummary {
  const download = data.downloads[packageId];
  const installed = data.installed[packageId];
  const published = findPublishedVersion(data.versions, packageId);
  const target = download?.target ?? published;
  const totalBytes = target ? getDownloadBytes(target, installed) : 0;
  return {
    id: packageId,
    name: selectPackageName(data, packageId),
    status: selectStatus(data, packageId),
    installed,
    published,
    totalBytes,
    receivedBytes: download ? Math.max(totalBytes - download.remainingBytes, 0) : null,
    errorMessage: data.commandErrors[packageId] ?? download?.errorMessage ?? null,
  };
}

/** Every region that is published, or of which the phone holds anything, in id order. */
export function selectRegionIds({
  versions,
  installed,
  damage,
  downloads,
}: PackagesData): string[] {
  const publishedIds = versions?.packages.map(({ id }) => id) ?? [];
  const storedIds = [installed, damage, downloads].flatMap((record) => Object.keys(record));
  return [...new Set([...publishedIds, ...storedIds])]
    .filter((packageId) => packageId !== STATEWIDE_PACKAGE_ID)
    .sort((first, second) => Number(first) - Number(second));
}

export function selectStalePackageIds(data: PackagesData): string[] {
  const packageIds = [STATEWIDE_PACKAGE_ID, ...selectRegionIds(data)];
  return packageIds.filter((packageId) => selectStatus(data, packageId) === 'stale');
}

/** The size of the installed packages and of what unfinished downloads have received. */
export function selectUsedBytes(data: PackagesData): number {
  const sizes = [
    ...Object.values(data.installed).map(getInstalledBytes),
    ...Object.keys(data.downloads).map((id) => selectPackageSummary(data, id).receivedBytes ?? 0),
  ];
  return sizes.reduce((total, sizeBytes) => total + sizeBytes, 0);
}
