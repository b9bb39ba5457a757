import type { PackageVersion } from '@ptarmigan/domain/packages/packageFile';

export const PACKAGES_DIRECTORY = 'packages';

export function getPackageDirectory(packageId: string): string {
  return `${PACKAGES_DIRECTORY}/${packageId}`;
}

export function getPackageFilePath({ id, sha256 }: PackageVersion): string {
  return `${getPackageDirectory(id)}/${sha256}.json`;
}

/** The parent of the package's tile directories. */
export function getTileRoot(packageId: string): string {
  return `${getPackageDirectory(packageId)}/tiles`;
}

export function getTileDirectory({ id, tileSetSha256 }: PackageVersion): string {
  return `${getTileRoot(id)}/${tileSetSha256}`;
}

export function getMarkerDirectory(version: PackageVersion): string {
  return `${getTileDirectory(version)}/markers`;
}
