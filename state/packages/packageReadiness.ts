import type { PackageReadiness } from '@ptarmigan/domain/downloads/readiness';
import { STATEWIDE_PACKAGE_ID } from '@ptarmigan/domain/packages/packageFile';

import { isDownloadActive } from '@/services/packages/downloadQueue';

import { isPackageBehind, type PackagesData } from './packagesData';
import { selectPackageName, selectRegionIds } from './packageSummary';

function getPackageReadiness(data: PackagesData, id: string): PackageReadiness {
  const installed = data.installed[id];
  const downloadState = isDownloadActive(data.downloads[id]) ? 'active' : 'stopped';
  return {
    id,
    name: selectPackageName(data, id),
    isDownloaded: installed?.isDownloaded ?? false,
    isBehind: isPackageBehind(data, id),
    isChecking: installed !== undefined && !(id in data.verifications),
    fault: data.verifications[id] === 'unreadable' ? 'unreadable' : (data.damage[id] ?? null),
    download: id in data.downloads ? downloadState : null,
  };
}

export function listPackageReadiness(data: PackagesData): PackageReadiness[] {
  const packageIds = [STATEWIDE_PACKAGE_ID, ...selectRegionIds(data)];
  return packageIds.map((packageId) => getPackageReadiness(data, packageId));
}
