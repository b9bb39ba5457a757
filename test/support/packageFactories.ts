import { hash } from 'node:crypto';

import type { InstalledPackage } from '@ptarmigan/domain/downloads/installedPackage';
import type { PackageFile, PackageVersion } from '@ptarmigan/domain/packages/packageFile';

const PUBLISHED_AT = '2026-07-01T08:00:00.000Z';
const SOURCE = { official: false, text: null };

export function createPackageFile(overrides: Partial<PackageFile> = {}): PackageFile {
  return {
    format: 1,
    id: '3',
    version: 1,
    publishedAt: PUBLISHED_AT,
    source: SOURCE,
    outlineErrorMeters: 0,
    areas: [],
    entries: [],
    places: [],
    sections: [],
    tiles: null,
    ...overrides,
  };
}

/** The size and hash that the server would publish for `contents`. */
export function describeContents(contents: string | Uint8Array) {
  return { sizeBytes: Buffer.byteLength(contents), sha256: hash('sha256', contents) };
}

export function createPackageVersion(overrides: Partial<PackageVersion> = {}): PackageVersion {
  return {
    id: '3',
    name: 'Interior',
    version: 1,
    publishedAt: PUBLISHED_AT,
    sizeBytes: 2e6,
    sha256: 'a'.repeat(64),
    tileBytes: 30e6,
    tileSetSha256: 'b'.repeat(64),
    ...overrides,
  };
}

export function createInstalledPackage(
  overrides: Partial<InstalledPackage> = {},
): InstalledPackage {
  return {
    ...createPackageVersion(),
    source: SOURCE,
    installedAt: PUBLISHED_AT,
    isDownloaded: true,
    tileSet: null,
    ...overrides,
  };
}
