import type { InstalledPackage } from '@ptarmigan/domain/downloads/installedPackage';
import {
  getConfirmedAt,
  getOutdatedReason,
  type OutdatedReason,
} from '@ptarmigan/domain/downloads/outdated';
import { useState } from 'react';

import { isDownloadActive } from '@/services/packages/downloadQueue';
import type { PackagesData } from '@/state/packages/packagesData';

import { useAsyncAction } from './useAsyncAction';
import { useCurrentMinute } from './useClock';
import { usePackages } from './usePackages';

export interface PackageStatus extends Pick<InstalledPackage, 'publishedAt' | 'source'> {
  /** When the server last confirmed that this version is current. */
  confirmedAt: string;
  outdatedReason: OutdatedReason | null;
  isUpdating: boolean;
  /** Why the last update failed, or null. */
  errorMessage: string | null;
  updatePackage: () => void;
}

const UNREACHABLE_MESSAGE = 'Still no connection. Try again when you have a signal.';

function selectIsUpdating(data: PackagesData, packageId: string): boolean {
  return data.installed[packageId]?.isDownloaded
    ? isDownloadActive(data.downloads[packageId])
    : data.isFetchingRules[packageId] === true;
}

function selectUpdateError(data: PackagesData, packageId: string): string | null {
  const message = data.installed[packageId]?.isDownloaded
    ? (data.commandErrors[packageId] ?? data.downloads[packageId]?.errorMessage)
    : data.rulesFailures[packageId]?.message;
  return message ?? null;
}

/** The age and source of a package on this phone. Null if the phone does not hold it. */
export function usePackageStatus(packageId: string): PackageStatus | null {
  const installed = usePackages((packages) => packages.installed[packageId]);
  const versions = usePackages((packages) => packages.versions);
  const isServerUnreachable = usePackages((packages) => packages.isServerUnreachable);
  const isUpdating = usePackages((packages) => selectIsUpdating(packages, packageId));
  const updateError = usePackages((packages) => selectUpdateError(packages, packageId));
  const updatePackage = usePackages((packages) => packages.updatePackage);
  const [hasTriedUpdate, setHasTriedUpdate] = useState(false);
  const update = useAsyncAction(async () => {
    await updatePackage(packageId);
    setHasTriedUpdate(true);
  });
  const now = useCurrentMinute();

  if (!installed) return null;
  return {
    publishedAt: installed.publishedAt,
    source: installed.source,
    confirmedAt: getConfirmedAt(installed, versions),
    outdatedReason: getOutdatedReason(installed, { versions, isServerUnreachable }, now),
    isUpdating: isUpdating || update.isRunning,
    errorMessage: hasTriedUpdate && isServerUnreachable ? UNREACHABLE_MESSAGE : updateError,
    updatePackage: update.runAction,
  };
}
