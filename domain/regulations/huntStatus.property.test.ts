import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createEmergencyOrder, createEntry } from '@/test/support/regulationFactories';

import { getAlaskaDate } from '../dates/alaskaTime';
import { buildHuntList } from './huntList';
import { evaluateHunts, type Hunt } from './huntStatus';
import type { EmergencyOrder, RegEntry } from './regulation';

interface Scenario {
  entries: RegEntry[];
  orders: EmergencyOrder[];
  now: Date;
}

const MINUTES_PER_DAY = 24 * 60;
const SPECIES = ['caribou', 'moose'];
const HUNT_CODES = ['RC860', 'RC867'];
const SEASON_TEXTS = [
  'Oct. 27 - Mar. 31',
  'Sept. 1 - Nov. 15 and Dec. 15 - Jan. 15',
  'July 1 - June 30',
  'No closed season',
  'No open season',
  'May be announced',
];

function addMinutes(instant: Date, minuteCount: number) {
  return new Date(instant.getTime() + minuteCount * 60_000);
}

function createMinutesArbitrary(maxDayCount: number) {
  return fc.noBias(fc.integer({ min: 1, max: maxDayCount * MINUTES_PER_DAY }));
}

const instantArbitrary = createMinutesArbitrary(500).map((minuteCount) =>
  addMinutes(new Date('2026-06-01T00:00Z'), minuteCount),
);

const entryArbitrary = fc
  .record({
    species: fc.constantFrom(...SPECIES),
    huntCode: fc.constantFrom(null, ...HUNT_CODES),
    seasonText: fc.constantFrom(...SEASON_TEXTS),
    year: fc.constantFrom(2026, 2027),
  })
  .map(({ year, ...overrides }) => createEntry(overrides, year));

const orderArbitrary = fc
  .record({
    action: fc.constantFrom('opening', 'closure'),
    areas: fc.subarray(['20', '20D', '20E']),
    huntCodes: fc.subarray(HUNT_CODES),
    species: fc.subarray(SPECIES),
    start: instantArbitrary,
    durationMinutes: fc.option(createMinutesArbitrary(200)),
  })
  .map(({ start, durationMinutes, ...overrides }) =>
    createEmergencyOrder({
      ...overrides,
      startsAt: start.toISOString(),
      endsAt: durationMinutes === null ? null : addMinutes(start, durationMinutes).toISOString(),
    }),
  );

const scenarioArbitrary = fc.record({
  entries: fc.array(entryArbitrary, { minLength: 1, maxLength: 5 }),
  orders: fc.array(orderArbitrary, { maxLength: 5 }),
  now: instantArbitrary,
});

function assertForAllScenarios(assertHunts: (hunts: Hunt[], scenario: Scenario) => void) {
  const property = fc.property(scenarioArbitrary, (scenario) => {
    assertHunts(evaluateHunts(scenario.entries, scenario.orders, scenario.now), scenario);
  });
  fc.assert(property, { numRuns: 1000 });
}

function getOpenEntries(hunts: Hunt[]) {
  return hunts.filter(({ status }) => status.kind === 'open').map(({ entry }) => entry);
}

/** The actions of the orders in force that name `entry`, without the code under test. */
function listActionsInForce(entry: RegEntry, { orders, now }: Scenario) {
  const timestamp = now.toISOString();
  return orders
    .filter(({ startsAt, endsAt }) => startsAt <= timestamp && (!endsAt || timestamp < endsAt))
    .filter(({ areas }) => areas.join() !== '20D')
    .filter(({ action, huntCodes, species }) => {
      const isClosureByCode = action === 'closure' && huntCodes.length > 0;
      return isClosureByCode || species.length === 0 || species.includes(entry.species);
    })
    .filter(({ huntCodes }) => huntCodes.length === 0 || huntCodes.includes(entry.huntCode ?? ''))
    .map(({ action }) => action);
}

function isInRegulatoryYear(entry: RegEntry, now: Date) {
  return entry.effectiveFrom <= getAlaskaDate(now) && getAlaskaDate(now) <= entry.effectiveTo;
}

function isInPublishedSeason(entry: RegEntry, now: Date) {
  if (entry.seasonKind === 'alwaysOpen') return isInRegulatoryYear(entry, now);
  const today = getAlaskaDate(now);
  return entry.periods.some(({ start, end }) => start <= today && today <= end);
}

test('a hunt is never open under a closure in force', () => {
  assertForAllScenarios((hunts, scenario) => {
    const actions = getOpenEntries(hunts).flatMap((entry) => listActionsInForce(entry, scenario));
    expect(actions).not.toContain('closure');
  });
});

test('a hunt is never open outside its regulatory year', () => {
  assertForAllScenarios((hunts, { now }) => {
    expect(getOpenEntries(hunts).filter((entry) => !isInRegulatoryYear(entry, now))).toEqual([]);
  });
});

test('a hunt with no open season is never open', () => {
  assertForAllScenarios((hunts) => {
    expect(getOpenEntries(hunts).map(({ seasonKind }) => seasonKind)).not.toContain('closed');
  });
});

test('a hunt is open out of season only under an opening in force', () => {
  assertForAllScenarios((hunts, scenario) => {
    const unexplainedEntries = getOpenEntries(hunts)
      .filter((entry) => !isInPublishedSeason(entry, scenario.now))
      .filter((entry) => !listActionsInForce(entry, scenario).includes('opening'));
    expect(unexplainedEntries).toEqual([]);
  });
});

test('a hunt in season is open unless a closure is in force', () => {
  assertForAllScenarios((hunts, scenario) => {
    const expectedEntries = scenario.entries
      .filter((entry) => isInPublishedSeason(entry, scenario.now))
      .filter((entry) => !listActionsInForce(entry, scenario).includes('closure'));
    expect(getOpenEntries(hunts)).toEqual(expect.arrayContaining(expectedEntries));
  });
});

test('a hunt that opens later is not open on the day before that date', () => {
  assertForAllScenarios((hunts, { entries, orders, now }) => {
    for (const { entry, status } of hunts) {
      if (status.kind !== 'opensLater') continue;
      const previousEvening = new Date(`${status.date}T07:59Z`);
      const instant = previousEvening > now ? previousEvening : now;
      expect(getOpenEntries(evaluateHunts(entries, orders, instant))).not.toContain(entry);
    }
  });
});

test('the sequence in which orders are listed does not change a status', () => {
  assertForAllScenarios((hunts, { entries, orders, now }) => {
    const reversedHunts = evaluateHunts(entries, [...orders].reverse(), now);
    expect(reversedHunts.map(({ status }) => status)).toEqual(hunts.map(({ status }) => status));
  });
});

test('the list has each order once, above every hunt that it touches', () => {
  assertForAllScenarios((hunts) => {
    const items = buildHuntList(hunts, []);
    for (const hunt of hunts) {
      const huntIndex = items.findIndex((item) => item.type === 'hunt' && item.hunt === hunt);
      for (const { order } of hunt.effects) {
        const orderItems = items.filter((item) => item.type === 'order' && item.order === order);
        expect(orderItems).toHaveLength(1);
        expect(items.indexOf(orderItems[0])).toBeLessThan(huntIndex);
      }
    }
  });
});
