import { expect, test } from 'vitest';

import { createInstalledPackage, createPackageVersion } from '@/test/support/packageFactories';

import { getDownloadBytes } from './installedPackage';

const UPDATE = createPackageVersion({
  version: 2,
  sha256: 'c'.repeat(64),
  sizeBytes: 2e6,
  tileBytes: 30e6,
});

test('a first download is the package file and the tiles', () => {
  expect(getDownloadBytes(UPDATE, undefined)).toBe(32e6);
});

test('an update with the same tiles is only the package file', () => {
  expect(getDownloadBytes(UPDATE, createInstalledPackage())).toBe(2e6);
});

test('an update with other tiles includes them', () => {
  expect(getDownloadBytes(UPDATE, createInstalledPackage({ tileSetSha256: 'd'.repeat(64) }))).toBe(
    32e6,
  );
});

test('a region that was only read still needs its tiles', () => {
  expect(getDownloadBytes(UPDATE, createInstalledPackage({ isDownloaded: false }))).toBe(32e6);
});
