import { expect, test } from 'vitest';

import { createPackageVersion } from '@/test/support/packageFactories';

import { getWorstLevel, selectReadiness } from './readiness';

const NOW = new Date('2026-09-10T20:00:00Z');
const INES = {
  customerId: 'ines',
  name: 'Ines',
  dob: '1985-04-23',
  residency: 'resident',
} as const;
const LICENCE = {
  customerId: 'ines',
  kind: 'hunting',
  validFrom: '2026-01-01',
  validTo: '2026-12-31',
  status: 'active',
} as const;
const WALLET = { people: [INES], credentials: [LICENCE], damagedCount: 0, lastSync: {} };
const VERSIONS = { serverTime: NOW.toISOString(), packages: [createPackageVersion()] };
const REGION = {
  areaId: 'region-3',
  name: 'Interior',
  state: 'finished',
  missingBytes: 0,
  isUsable: true,
} as const;
const OVERVIEW = { ...REGION, areaId: 'statewide', name: 'Overview map' };

function assessPhone({
  wallet = WALLET,
  guide = { hasAllImages: true },
  latestDate = '2026-09-10',
  ...overrides
}: Record<string, unknown>) {
  const packages = {
    publication: { packages: VERSIONS.packages },
    versions: VERSIONS,
    hasRulesAndDocuments: true,
    failures: {},
    downloads: [OVERVIEW, REGION],
    ...overrides,
  };
  const sources = {
    packages,
    wallet,
    species: { guide },
    clock: { today: '2026-09-10', latestDate },
  };
  const items = selectReadiness(sources as never, NOW);
  return { level: getWorstLevel(items), items };
}

test('a valid licence, the rules, one download and the guide are ready', () => {
  const { level, items } = assessPhone({});

  expect(level).toBe('ready');
  expect(items.map(({ title, detail }) => `${title}: ${detail}`)).toEqual([
    'Licences: 1 saved and valid today',
    'Rules: The whole state',
    'Emergency orders: Checked just now',
    'Maps: Overview map, Interior',
    'Species guide: Saved on this phone',
  ]);
});

test.for<[string, Record<string, unknown>, title: string, fix: string | undefined]>([
  ['being signed out', { wallet: null }, 'Licences', 'signIn'],
  ['an unsaved wallet', { wallet: { ...WALLET, lastSync: null } }, 'Licences', 'synchronize'],
  ['a corrupt credential', { wallet: { ...WALLET, damagedCount: 1 } }, 'Licences', 'synchronize'],
  [
    'a wallet of expired licences',
    { wallet: { ...WALLET, credentials: [{ ...LICENCE, validTo: '2026-09-09' }] } },
    'Licences',
    'openWallet',
  ],
  [
    'a revoked licence beside a valid tag and ticket',
    {
      wallet: {
        ...WALLET,
        credentials: [
          { ...LICENCE, status: 'revoked' },
          { ...LICENCE, kind: 'lockingTag' },
          { ...LICENCE, kind: 'harvestTicket' },
        ],
      },
    },
    'Licences',
    'openWallet',
  ],
  [
    'a second adult without a licence',
    { wallet: { ...WALLET, people: [INES, { ...INES, customerId: 'tom', name: 'Tom' }] } },
    'Licences of Tom',
    'openWallet',
  ],
  [
    'a licence that is valid only by a clock set back',
    { latestDate: '2027-01-02' },
    'Licences',
    'openWallet',
  ],
  [
    'a corrupt credential after the session has ended',
    { wallet: { ...WALLET, damagedCount: 1, syncFailure: { reason: 'unauthorized' } } },
    'Licences',
    'signIn',
  ],
  ['a lost package file', { hasRulesAndDocuments: false }, 'Rules', 'synchronize'],
  ['having no download', { downloads: [OVERVIEW] }, 'Maps', undefined],
  ['a damaged tile', { downloads: [{ ...REGION, isUsable: false }] }, 'Interior', 'repair'],
  [
    'a paused download',
    { downloads: [{ ...REGION, state: 'paused', isUsable: false }] },
    'Interior',
    'resume',
  ],
  ['a lost list of emergency orders', { versions: null }, 'Emergency orders', 'synchronize'],
  ['a missing species guide', { guide: null }, 'Species guide', 'synchronize'],
  ['a guide without pictures', { guide: { hasAllImages: false } }, 'Species guide', 'synchronize'],
])('%s is the one thing reported as missing', ([, overrides, title, fix]) => {
  const { level, items } = assessPhone(overrides);

  expect(level).toBe('missing');
  const problems = items.filter((item) => item.level !== 'ready');
  expect(problems.map((item) => [item.title, item.fix])).toEqual([[title, fix]]);
});

test('rules and orders that could not be saved are missing, with the cause', () => {
  const { items } = assessPhone({ failures: { save: { message: 'Disk full.' } } });

  expect(items.filter(({ level }) => level === 'missing')).toMatchObject([
    { title: 'Rules', errorMessage: 'Disk full.' },
    { title: 'Emergency orders', errorMessage: 'Disk full.' },
  ]);
});

test.for(['resident', 'nonresident'])('a %s child needs no licence to be ready', (residency) => {
  const child = { customerId: 'ada', name: 'Ada', dob: '2014-05-01', residency };
  expect(assessPhone({ wallet: { ...WALLET, people: [INES, child] } }).level).toBe('ready');
});

test.for<[string, Record<string, unknown>]>([
  ['rules that are behind the server', { publication: { packages: [] } }],
  ['a download with a newer map', { downloads: [{ ...REGION, missingBytes: 1000 }] }],
  ['an unfinished update', { downloads: [{ ...REGION, state: 'paused' }] }],
  [
    'a check that is over 7 days old',
    { versions: { ...VERSIONS, serverTime: '2026-09-01T20:00:00.000Z' } },
  ],
])('%s: outdated, not missing', ([, overrides]) => {
  expect(assessPhone(overrides).level).toBe('outdated');
});
