import { expect, test } from 'vitest';

import { createInstalledPackage, createPackageVersion } from '@/test/support/packageFactories';

import { getOutdatedReason, type VersionCheck } from './outdated';

const INSTALLED = createInstalledPackage({ installedAt: '2026-07-01T08:00:00.000Z' });
const NEWER_VERSION = createPackageVersion({ version: 2, sha256: 'c'.repeat(64) });
const CHECKED_AT = new Date('2026-09-01T12:00:00Z');

function createCheck({
  packages = [createPackageVersion()],
  isServerUnreachable = false,
} = {}): VersionCheck {
  const versions = { serverTime: CHECKED_AT.toISOString(), packages, emergencyOrders: [] };
  return { versions, isServerUnreachable };
}

test('a package installed months ago is current for 7 days after the server confirms it', () => {
  expect(getOutdatedReason(INSTALLED, createCheck(), new Date('2026-09-08T12:00:00Z'))).toBeNull();
});

test('a package is unconfirmed once those 7 days have passed', () => {
  expect(getOutdatedReason(INSTALLED, createCheck(), new Date('2026-09-08T12:00:01Z'))).toBe(
    'unconfirmed',
  );
});

test('a package may be outdated as soon as the server is unreachable', () => {
  const check = createCheck({ isServerUnreachable: true });
  expect(getOutdatedReason(INSTALLED, check, CHECKED_AT)).toBe('unreachable');
});

test('a package known to be behind the server says so offline too', () => {
  const check = createCheck({ packages: [NEWER_VERSION], isServerUnreachable: true });
  expect(getOutdatedReason(INSTALLED, check, CHECKED_AT)).toBe('behind');
});

test('a package whose version number was reused for other content is behind', () => {
  const check = createCheck({ packages: [{ ...NEWER_VERSION, version: INSTALLED.version }] });
  expect(getOutdatedReason(INSTALLED, check, CHECKED_AT)).toBe('behind');
});

test('a response that does not list the package does not confirm it', () => {
  expect(getOutdatedReason(INSTALLED, createCheck({ packages: [] }), CHECKED_AT)).toBe(
    'unconfirmed',
  );
});
