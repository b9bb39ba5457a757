import { describe, expect, test } from 'vitest';

import { createEmergencyOrder, createEntry } from '@/test/support/regulationFactories';

import { EMPTY_HUNT_FILTER, type HuntFilter } from '../finder/huntFilter';
import {
  buildHuntList,
  filterHunts,
  findUnmatchedEmergencyOrders,
  listReadableYears,
} from './huntList';
import { evaluateHunts } from './huntStatus';
import { entrySchema, type EmergencyOrder, type RegEntry } from './regulation';

const NOW = new Date('2026-12-10T12:00-09:00');

function filterEntries(
  entries: RegEntry[],
  filter: Partial<HuntFilter>,
  ...orders: EmergencyOrder[]
) {
  const hunts = evaluateHunts(entries, orders, NOW);
  return filterHunts(hunts, { ...EMPTY_HUNT_FILTER, ...filter }).map(({ entry }) => entry);
}

function listItemKeys(entries: RegEntry[], ...orders: EmergencyOrder[]) {
  const hunts = evaluateHunts(entries, orders, NOW);
  return buildHuntList(hunts, findUnmatchedEmergencyOrders(orders, '20E', hunts)).map(
    ({ key }) => key,
  );
}

test.each([
  ['2027-06-30', [2025, 2026, 2027], [2026, 2027]],
  ['2027-07-01', [2025, 2026, 2027], [2027]],
  ['2027-07-01', [2025, 2026], [2026]],
  ['2027-07-01', [], []],
])('on %s, the readable years of %j are %j', (today, publishedYears, expectedYears) => {
  const entries = publishedYears.map((year) => createEntry({}, year));
  expect(listReadableYears(entries, today)).toEqual(expectedYears);
});

describe('filterHunts', () => {
  test.each([
    ['resident', ['resident', 'both', 'notStated']],
    ['nonresident', ['nonresident', 'both', 'notStated']],
  ] as const)('residency %s matches %j', (residency, expected) => {
    const entries = entrySchema.entries.residency.options.map((option) =>
      createEntry({ residency: option }),
    );
    expect(filterEntries(entries, { residency }).map((entry) => entry.residency)).toEqual(expected);
  });

  test('filters combine', () => {
    const openMoose = createEntry({ species: 'moose' });
    const closedMoose = createEntry({ species: 'moose', seasonText: 'Sept. 1-25' });
    const entries = [createEntry(), openMoose, closedMoose];
    expect(filterEntries(entries, { isOpenNow: true, speciesCode: 'moose' })).toEqual([openMoose]);
  });

  test('"open now" keeps a range of hunts of which only one is closed', () => {
    const entries = [createEntry({ huntCode: 'RC860-RC870' })];
    expect(filterEntries(entries, { isOpenNow: true }, createEmergencyOrder())).toEqual(entries);
  });
});

describe('buildHuntList', () => {
  const bison = createEntry({
    id: 'bison',
    species: 'bison',
    huntCode: null,
    seasonText: 'Mar. 1-31',
  });
  const coyote = createEntry({ id: 'coyote', species: 'coyote', huntCode: null });
  const moose = createEntry({ id: 'moose', species: 'moose', huntCode: 'RM865' });

  test('lists species under an order, then big game with the open first, then the rest', () => {
    const wolf = createEntry({ species: 'wolf', huntCode: null });
    const hare = createEntry({ species: 'hare', huntCode: null });
    const closure = createEmergencyOrder({ huntCodes: [], areas: ['20E'], species: ['hare'] });
    const keys = listItemKeys([bison, coyote, hare, wolf, moose], closure);
    expect(keys.filter((key) => key.startsWith('species:'))).toEqual(
      ['hare', 'moose', 'wolf', 'bison', 'coyote'].map((species) => `species:${species}`),
    );
  });

  test('puts an order directly above the hunt that it touches', () => {
    const otherMoose = createEntry({ id: 'other', species: 'moose', huntCode: 'DM794' });
    const closure = createEmergencyOrder({ number: '1', huntCodes: ['RM865'] });
    expect(listItemKeys([otherMoose, moose], closure).slice(1)).toEqual([
      'hunt:other',
      'order:1',
      'hunt:moose',
    ]);
  });

  test('keeps the published order of hunts within a species', () => {
    const portion = createEntry({ id: 'portion', seasonText: 'No open season' });
    const remainder = createEntry({ id: 'remainder' });
    expect(listItemKeys([portion, remainder]).slice(1)).toEqual(['hunt:portion', 'hunt:remainder']);
  });

  test('starts with an order for a species that has no published hunt in the area', () => {
    const order = createEmergencyOrder({
      number: '1',
      huntCodes: [],
      areas: ['20'],
      species: ['elk'],
    });
    expect(listItemKeys([moose], order)).toEqual(['order:1', 'species:moose', 'hunt:moose']);
  });

  test('leaves out an order for a hunt in another part of the unit', () => {
    const order = createEmergencyOrder({ huntCodes: ['RM768'], areas: ['20'] });
    expect(listItemKeys([moose], order)).toEqual(['species:moose', 'hunt:moose']);
  });
});
