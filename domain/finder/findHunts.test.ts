import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createEmergencyOrder, createEntry } from '@/test/support/regulationFactories';

import { getAlaskaDayStart } from '../dates/alaskaDayStart';
import { evaluateHunts, mayBeOpen } from '../regulations/huntStatus';
import { findHunts, getDateRange } from './findHunts';
import { EMPTY_HUNT_FILTER, matchesSpeciesAndResidency } from './huntFilter';

const NOW = new Date('2026-08-01T12:00-08:00');
const FILTER = { ...EMPTY_HUNT_FILTER, firstDate: '2026-09-05', lastDate: '2026-09-15' };
const AREAS = [
  { id: '20E', packageId: '3', isLeaf: true },
  { id: '9B', packageId: '4', isLeaf: true },
];

function createMooseEntry(overrides = {}, year = 2026) {
  const defaults = { species: 'moose', huntCode: null, permitKind: 'harvest ticket' };
  return createEntry({ ...defaults, seasonText: 'Sept. 1-25', ...overrides }, year);
}

function createMooseEmergencyOrder(overrides) {
  const defaults = { areas: ['20E'], huntCodes: [], species: ['moose'] };
  return createEmergencyOrder({ ...defaults, startsAt: '2026-07-20T00:00-08:00', ...overrides });
}

function findAreas(entries, { orders = [], now = NOW, ...filter } = {}) {
  const entriesByAreaId = new Map(
    AREAS.map(({ id }) => [id, entries.filter(({ areaId }) => areaId === id)]),
  );
  return findHunts({ areas: AREAS, entriesByAreaId }, orders, { ...FILTER, ...filter }, now);
}

/** Each span as its status, its first day, and the day on which it has ended. */
function listSpans(entry, options = {}) {
  const spans = findAreas([entry], options)[0]?.hunts[0].spans ?? [];
  return spans.map(({ status, start, end }) => [
    status.kind,
    start.date.slice(5),
    end.date.slice(5),
  ]);
}

test('results are grouped by area, in the order of unit numbers', () => {
  const results = findAreas([createMooseEntry(), createMooseEntry({ areaId: '9B' })]);
  expect(results.map(({ area }) => area.id)).toEqual(['9B', '20E']);
});

test("an area's big game is listed before its small game", () => {
  const [{ hunts }] = findAreas([createMooseEntry({ species: 'grouse' }), createMooseEntry()]);
  expect(hunts.map(({ entry }) => entry.species)).toEqual(['moose', 'grouse']);
});

test.each([
  [{ speciesCode: 'moose', residency: 'resident', permitType: 'harvestTicket', regionId: '3' }, 1],
  [{ speciesCode: 'caribou' }, 0],
  [{ residency: 'nonresident' }, 0],
  [{ permitType: 'drawing' }, 0],
  [{ regionId: '4' }, 0],
  [{ firstDate: '2027-09-05', lastDate: '2027-09-15' }, 0],
])('the filter %j finds %d areas', (filter, expectedCount) => {
  expect(findAreas([createMooseEntry()], filter)).toHaveLength(expectedCount);
});

test.each([
  ['Sept. 1-25', [['open', '09-05', '09-16']]],
  ['No closed season', [['open', '09-05', '09-16']]],
  [
    'Sept. 1-5; Sept. 15-20',
    [
      ['open', '09-05', '09-06'],
      ['open', '09-15', '09-16'],
    ],
  ],
  ['Sept. 1-4; Sept. 16-20', []],
  ['Season may be announced', []],
  ['No open season', []],
])('the season "%s" gives the spans %j', (seasonText, expectedSpans) => {
  expect(listSpans(createMooseEntry({ seasonText }))).toEqual(expectedSpans);
});

test('a season without an end stops with its regulatory year', () => {
  const entry = createMooseEntry({ seasonText: 'No closed season' });
  const spans = listSpans(entry, { firstDate: '2027-06-20', lastDate: '2027-07-10' });
  expect(spans).toEqual([['open', '06-20', '07-01']]);
});

test('a closure during the dates splits the open time', () => {
  const times = { startsAt: '2026-09-08T00:00-08:00', endsAt: '2026-09-10T23:59:59.999-08:00' };
  expect(listSpans(createMooseEntry(), { orders: [createMooseEmergencyOrder(times)] })).toEqual([
    ['open', '09-05', '09-08'],
    ['open', '09-11', '09-16'],
  ]);
});

test('a hunt that closed earlier today is not found', () => {
  const orders = [createMooseEmergencyOrder({ startsAt: '2026-09-05T10:00-08:00' })];
  const now = new Date('2026-09-05T11:00-08:00');
  expect(findAreas([createMooseEntry()], { orders, now })).toEqual([]);
});

test("an order's bag limit replaces the published one", () => {
  const orders = [createMooseEmergencyOrder({ action: 'notice', bagLimit: 'Bulls only' })];
  expect(findAreas([createMooseEntry()], { orders })[0].hunts[0].bagLimit).toBe('Bulls only');
});

test('dates in the past, or in the wrong order, are moved forward', () => {
  expect(getDateRange(FILTER, '2026-09-10')).toEqual({ start: '2026-09-10', end: '2026-09-15' });
  expect(getDateRange(FILTER, '2026-10-01')).toEqual({ start: '2026-10-01', end: '2026-10-01' });
});

test("at every instant of the dates, the finder gives the status of the area's page", () => {
  const getInstant = (hourCount: number) =>
    new Date(getAlaskaDayStart(FILTER.firstDate).getTime() + hourCount * 3_600_000);
  const residency = fc.constantFrom('resident', 'nonresident', null);
  const entry = fc
    .record({
      seasonText: fc.constantFrom(
        'Sept. 1-8',
        'Sept. 7-9; Sept. 12-30',
        'No open season',
        'May be announced',
      ),
      residency: fc.constantFrom('resident', 'nonresident', 'both'),
      zones: fc.constantFrom([], ['1'], ['2']),
    })
    .map((fields) => createMooseEntry(fields));
  const order = fc
    .record({
      action: fc.constantFrom('opening', 'closure', 'notice', 'unknown'),
      residency,
      zones: fc.constantFrom([], ['1']),
      start: fc.integer({ min: -4, max: 24 }),
      length: fc.integer({ min: 1, max: 12 }),
    })
    .map(({ start, length, ...fields }) =>
      createMooseEmergencyOrder({
        ...fields,
        startsAt: getInstant(start * 12),
        endsAt: getInstant((start + length) * 12),
      }),
    );
  const scenario = fc.record({
    entries: fc.array(entry, { minLength: 1, maxLength: 3 }),
    orders: fc.array(order, { maxLength: 4 }),
    residency,
    instant: fc.integer({ min: 0, max: 43 }).map((index) => getInstant(index * 6)),
  });

  fc.assert(
    fc.property(scenario, ({ entries, orders, residency, instant }) => {
      const foundStatuses = findAreas(entries, { orders, residency })
        .flatMap(({ hunts }) => hunts)
        .flatMap(({ entry, spans }) =>
          spans
            .filter(({ start, end }) => start.instant <= instant && instant < end.instant)
            .map(({ status }) => [entry.id, status.kind]),
        );
      const pageStatuses = evaluateHunts(entries, orders, instant, { residency })
        .filter((hunt) => matchesSpeciesAndResidency(hunt.entry, { ...FILTER, residency }))
        .filter(mayBeOpen)
        .map(({ entry, status }) => [entry.id, status.kind]);
      expect(foundStatuses).toEqual(pageStatuses);
    }),
    { numRuns: 500 },
  );
});
