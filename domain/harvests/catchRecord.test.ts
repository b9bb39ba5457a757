import { expect, test } from 'vitest';

import { buildHarvest } from '@/test/support/harvestFixtures';

import { buildCatchRecord } from './catchRecord';
import type { Harvest } from './harvest';

function buildRecord(...overrides: Partial<Harvest>[]) {
  const harvests = overrides.map((fields) => buildHarvest({ credentialId: 'licence', ...fields }));
  return buildCatchRecord('licence', harvests);
}

test('totals add sent and unsent fish by species', () => {
  const { totals } = buildRecord(
    { state: 'submitted', species: 'pink-salmon', count: 4 },
    { state: 'pending', species: 'pink-salmon', count: 2 },
    { state: 'draft', species: 'coho-salmon', count: 1 },
  );

  expect(totals).toEqual([
    { species: 'coho-salmon', count: 1 },
    { species: 'pink-salmon', count: 6 },
  ]);
});

test('entries are listed newest first', () => {
  const { entries } = buildRecord({ date: '2026-07-10' }, { date: '2026-07-12' });
  expect(entries.map(({ date }) => date)).toEqual(['2026-07-12', '2026-07-10']);
});

test.each<Partial<Harvest>>([
  { credentialId: 'another licence' },
  { type: 'hunt', species: 'grouse' },
  { state: 'submitted', disposition: 'voided' },
  { state: 'draft', species: '' },
])('a harvest with %j is left out', (overrides) => {
  expect(buildRecord(overrides).entries).toEqual([]);
});
