import { expect, test } from 'vitest';

import { assessReadiness, type ReadinessInput } from './readiness';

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
const WALLET = { people: [INES], credentials: [LICENCE], damagedCount: 0, isSaved: true };
const REGION = {
  areaId: 'region-3',
  name: 'Interior',
  state: 'finished',
  missingBytes: 0,
  isUsable: true,
} as const;
const OVERVIEW = { ...REGION, areaId: 'statewide', name: 'Overview map' };

function assessPhone(overrides: Partial<ReadinessInput>) {
  const input: ReadinessInput = {
    wallet: WALLET,
    rules: 'current',
    downloads: [OVERVIEW, REGION],
    ordersConfirmedAt: NOW.toISOString(),
    guide: { hasAllImages: true },
  };
  return assessReadiness({ ...input, ...overrides }, NOW);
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

test.for<[string, Partial<ReadinessInput>, title: string, fix: string | undefined]>([
  ['being signed out', { wallet: null }, 'Licences', 'signIn'],
  ['an unsaved wallet', { wallet: { ...WALLET, isSaved: false } }, 'Licences', 'synchronize'],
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
  ['a lost package file', { rules: 'missing' }, 'Rules', 'synchronize'],
  ['having no download', { downloads: [OVERVIEW] }, 'Maps', undefined],
  ['a damaged tile', { downloads: [{ ...REGION, isUsable: false }] }, 'Interior', 'repair'],
  [
    'a paused download',
    { downloads: [{ ...REGION, state: 'paused', isUsable: false }] },
    'Interior',
    'resume',
  ],
  ['an unsaved emergency order', { ordersConfirmedAt: null }, 'Emergency orders', 'synchronize'],
  ['a missing species guide', { guide: null }, 'Species guide', 'synchronize'],
  ['a guide without pictures', { guide: { hasAllImages: false } }, 'Species guide', 'synchronize'],
])('%s is the one thing reported as missing', ([, overrides, title, fix]) => {
  const { level, items } = assessPhone(overrides);

  expect(level).toBe('missing');
  const problems = items.filter((item) => item.level !== 'ready');
  expect(problems.map((item) => [item.title, item.fix])).toEqual([[title, fix]]);
});

test('a resident child needs no licence to be ready', () => {
  const child = { ...INES, customerId: 'ada', name: 'Ada', dob: '2014-05-01' };
  expect(assessPhone({ wallet: { ...WALLET, people: [INES, child] } }).level).toBe('ready');
});

test.for<[string, Partial<ReadinessInput>]>([
  ['rules that are behind the server', { rules: 'outdated' }],
  ['a download with a newer map', { downloads: [{ ...REGION, missingBytes: 1000 }] }],
  ['an unfinished update', { downloads: [{ ...REGION, state: 'paused' }] }],
  ['a check that is over 7 days old', { ordersConfirmedAt: '2026-09-01T20:00:00.000Z' }],
])('%s: outdated, not missing', ([, overrides]) => {
  expect(assessPhone(overrides).level).toBe('outdated');
});
