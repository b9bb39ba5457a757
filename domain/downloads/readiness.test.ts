import { expect, test } from 'vitest';

import {
  assessReadiness,
  type PackageReadiness,
  type ReadinessInput,
  type WalletReadiness,
} from './readiness';

const NOW = new Date('2026-09-10T20:00:00Z');
const LICENCE = { validFrom: '2026-01-01', validTo: '2026-12-31', status: 'active' } as const;
const WALLET: WalletReadiness = { credentials: [LICENCE], damagedCount: 0, isSaved: true };
const REGION: PackageReadiness = {
  id: '3',
  name: 'Interior',
  isDownloaded: true,
  isBehind: false,
  isChecking: false,
  fault: null,
  download: null,
};
const STATEWIDE = { ...REGION, id: 'statewide', name: 'Statewide' };
const OTHER_REGION = { ...REGION, id: '1', name: 'Southeast', isDownloaded: false };

function assessPhone(overrides: Partial<ReadinessInput>) {
  const packages = [STATEWIDE, OTHER_REGION, REGION];
  return assessReadiness(
    { wallet: WALLET, packages, ordersConfirmedAt: NOW.toISOString(), ...overrides },
    NOW,
  );
}

test('a valid licence, the statewide package and one region are ready', () => {
  expect(assessPhone({})).toEqual({
    level: 'ready',
    items: [
      { level: 'ready', title: 'Licences', detail: '1 saved and valid today' },
      { level: 'ready', title: 'Rules and maps', detail: 'Statewide, Interior' },
      { level: 'ready', title: 'Emergency orders', detail: 'Checked just now' },
    ],
  });
});

test.for<[string, Partial<ReadinessInput>, title: string, fixLabel: string | undefined]>([
  ['being signed out', { wallet: null }, 'Licences', 'Sign in'],
  ['an unsaved wallet', { wallet: { ...WALLET, isSaved: false } }, 'Licences', 'Save'],
  ['a corrupt credential', { wallet: { ...WALLET, damagedCount: 1 } }, 'Licences', 'Restore'],
  [
    'a wallet of expired licences',
    { wallet: { ...WALLET, credentials: [{ ...LICENCE, validTo: '2026-09-09' }] } },
    'Licences',
    'View',
  ],
  ['having no region', { packages: [STATEWIDE, OTHER_REGION] }, 'Rules and maps', undefined],
  [
    'a missing statewide package',
    { packages: [{ ...STATEWIDE, isDownloaded: false }, REGION] },
    'Statewide',
    'Get',
  ],
  [
    'a damaged tile',
    { packages: [STATEWIDE, { ...REGION, fault: 'tiles' }] },
    'Interior',
    'Repair',
  ],
  [
    'an unreadable package',
    { packages: [STATEWIDE, { ...REGION, fault: 'unreadable' }] },
    'Interior',
    'Retry',
  ],
  [
    'a paused download',
    { packages: [STATEWIDE, REGION, { ...OTHER_REGION, download: 'stopped' }] },
    'Southeast',
    'Resume',
  ],
  [
    'a download in progress',
    { packages: [STATEWIDE, REGION, { ...OTHER_REGION, download: 'active' }] },
    'Rules and maps',
    undefined,
  ],
  ['an unsaved emergency order', { ordersConfirmedAt: null }, 'Emergency orders', 'Retry'],
])('%s is the one thing reported as missing', ([, overrides, title, fixLabel]) => {
  const { level, items } = assessPhone(overrides);

  expect(level).toBe('missing');
  const problems = items.filter((item) => item.level !== 'ready');
  expect(problems.map((item) => [item.title, item.fix?.label])).toEqual([[title, fixLabel]]);
});

test('a region that is behind the server is outdated, not missing', () => {
  expect(assessPhone({ packages: [STATEWIDE, { ...REGION, isBehind: true }] }).level).toBe(
    'outdated',
  );
});

test('a check that is over 7 days old is outdated, not missing', () => {
  expect(assessPhone({ ordersConfirmedAt: '2026-09-01T20:00:00.000Z' }).level).toBe('outdated');
});

test('there is no verdict until every package has been read back', () => {
  expect(assessPhone({ packages: [STATEWIDE, { ...REGION, isChecking: true }] }).level).toBe(
    'checking',
  );
});
