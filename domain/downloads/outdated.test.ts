import { expect, test } from 'vitest';

import { createPackageVersion } from '@/test/support/packageFactories';

import { isBehindServer, isRecentlyConfirmed } from './outdated';

const INSTALLED = [createPackageVersion()];
const NEWER_VERSION = createPackageVersion({ version: 2, sha256: 'c'.repeat(64) });
const CHECKED_AT = new Date('2026-09-01T12:00:00Z');

function createVersions(packages = INSTALLED) {
  return { serverTime: CHECKED_AT.toISOString(), packages, emergencyOrders: [] };
}

test('rules published months ago are current for 7 days after the server confirms them', () => {
  expect(isRecentlyConfirmed(createVersions(), new Date('2026-09-08T12:00:00Z'))).toBe(true);
});

test('rules are unconfirmed once those 7 days have passed', () => {
  expect(isRecentlyConfirmed(createVersions(), new Date('2026-09-08T12:00:01Z'))).toBe(false);
});

test('a response that lists no package confirms nothing', () => {
  expect(isRecentlyConfirmed(createVersions([]), CHECKED_AT)).toBe(false);
});

test('rules are behind only once the server lists another version', () => {
  expect(isBehindServer(INSTALLED, createVersions())).toBe(false);
  expect(isBehindServer(INSTALLED, createVersions([NEWER_VERSION]))).toBe(true);
});

test('a package whose version number was reused for other content is behind', () => {
  expect(isBehindServer(INSTALLED, createVersions([{ ...NEWER_VERSION, version: 1 }]))).toBe(true);
});
