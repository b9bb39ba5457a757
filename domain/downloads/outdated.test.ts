import { expect, test } from 'vitest';

import { createPackageVersion } from '@/test/support/packageFactories';

import { getOutdatedReason } from './outdated';

const INSTALLED = [createPackageVersion()];
const NEWER_VERSION = createPackageVersion({ version: 2, sha256: 'c'.repeat(64) });
const CHECKED_AT = new Date('2026-09-01T12:00:00Z');

function createCheck({ packages = INSTALLED, hasCheckFailed = false } = {}) {
  const versions = { serverTime: CHECKED_AT.toISOString(), packages, emergencyOrders: [] };
  return { versions, hasCheckFailed };
}

test('rules published months ago are current for 7 days after the server confirms them', () => {
  expect(getOutdatedReason(INSTALLED, createCheck(), new Date('2026-09-08T12:00:00Z'))).toBeNull();
});

test('rules are unconfirmed once those 7 days have passed', () => {
  const now = new Date('2026-09-08T12:00:01Z');
  expect(getOutdatedReason(INSTALLED, createCheck(), now)).toBe('unconfirmed');
});

test('rules may be outdated as soon as a check fails', () => {
  const check = createCheck({ hasCheckFailed: true });
  expect(getOutdatedReason(INSTALLED, check, CHECKED_AT)).toBe('checkFailed');
});

test('rules known to be behind the server say so offline too', () => {
  const check = createCheck({ packages: [NEWER_VERSION], hasCheckFailed: true });
  expect(getOutdatedReason(INSTALLED, check, CHECKED_AT)).toBe('behind');
});

test('a package whose version number was reused for other content is behind', () => {
  const check = createCheck({ packages: [{ ...NEWER_VERSION, version: 1 }] });
  expect(getOutdatedReason(INSTALLED, check, CHECKED_AT)).toBe('behind');
});

test('a response that lists no package confirms nothing', () => {
  const check = createCheck({ packages: [] });
  expect(getOutdatedReason(INSTALLED, check, CHECKED_AT)).toBe('unconfirmed');
});
