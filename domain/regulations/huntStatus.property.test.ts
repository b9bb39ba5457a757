import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createEmergencyOrder, createEntry } from '@/test/support/regulationFactories';

import { getAlaskaDate } from '../dates/alaskaTime';
import { buildHuntList } from './huntList';
import { evaluateHunts, mayBeOpen, type Hunt } from './huntStatus';
import type { EmergencyOrder, RegEntry } from './regulation';

interface Scenario {
  entries: RegEntry[];
  orders: EmergencyOrder[];
  now: Date;
  residency: 'resident' | 'nonresident' | 'alien' | null;
}

/** One hunter at one spot. */
interface Hunter {
  residency: string;
  zone: string;
  isInPart: boolean;
}

const MINUTES_PER_DAY = 24 * 60;
const SPECIES = ['caribou', 'moose'];
const HUNT_CODES = ['RC860', 'RC867'];
const ZONES = ['1', '2', '3'];
const RESIDENCIES = ['resident', 'nonresident'] as const;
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
    zones: fc.subarray(ZONES, { maxLength: 2 }),
    residency: fc.constantFrom(...RESIDENCIES, 'both', 'notStated'),
    year: fc.constantFrom(2026, 2027),
  })
  .map(({ year, ...overrides }) => createEntry(overrides, year));

const emergencyOrderArbitrary = fc
  .record({
    action: fc.constantFrom('opening', 'closure', 'notice'),
    areas: fc.subarray(['20', '20D', '20E', 'statewide'], { maxLength: 2 }),
    zones: fc.subarray(ZONES, { maxLength: 2 }),
    residency: fc.constantFrom(null, ...RESIDENCIES),
    part: fc.constantFrom(null, null, 'One basin'),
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
  orders: fc.array(emergencyOrderArbitrary, { maxLength: 5 }),
  now: instantArbitrary,
  residency: fc.constantFrom(null, ...RESIDENCIES, 'alien'),
});

function evaluateScenario({ entries, orders, now, residency }: Scenario) {
  return evaluateHunts(entries, orders, now, { residency });
}

function assertForAllScenarios(assertHunts: (hunts: Hunt[], scenario: Scenario) => void) {
  const property = fc.property(scenarioArbitrary, (scenario) => {
    assertHunts(evaluateScenario(scenario), scenario);
  });
  fc.assert(property, { numRuns: 1000 });
}

function listStatuses(hunts: Hunt[]) {
  return hunts.map(({ status }) => status);
}

function getOpenEntries(hunts: Hunt[]) {
  return hunts.filter(({ status }) => status.kind === 'open').map(({ entry }) => entry);
}

/** Everyone who would take the status of `entry` to be about them. */
function listHunters(entry: RegEntry, { residency }: Scenario): Hunter[] {
  const readerResidencies = residency ? [residency.replace('alien', 'nonresident')] : RESIDENCIES;
  const isForEveryone = entry.residency === 'both' || entry.residency === 'notStated';
  return (isForEveryone ? readerResidencies : [entry.residency]).flatMap((hunterResidency) =>
    (entry.zones.length > 0 ? entry.zones : ZONES).flatMap((zone) =>
      [true, false].map((isInPart) => ({ residency: hunterResidency, zone, isInPart })),
    ),
  );
}

/** For each hunter of `entry`, the actions of the orders in force, without the code under test. */
function listActionsByHunter(entry: RegEntry, scenario: Scenario) {
  return listHunters(entry, scenario).map((hunter) => listActionsInForce(entry, hunter, scenario));
}

function listActionsInForce(entry: RegEntry, hunter: Hunter, { orders, now }: Scenario) {
  const timestamp = now.toISOString();
  return orders
    .filter(({ startsAt, endsAt }) => startsAt <= timestamp && (!endsAt || timestamp < endsAt))
    .filter(({ areas }) => areas.join() !== '20D')
    .filter(({ action, huntCodes, species }) => {
      const isClosureByCode = action === 'closure' && huntCodes.length > 0;
      return isClosureByCode || species.length === 0 || species.includes(entry.species);
    })
    .filter(({ huntCodes }) => huntCodes.length === 0 || huntCodes.includes(entry.huntCode ?? ''))
    .filter(({ zones }) => zones.length === 0 || zones.includes(hunter.zone))
    .filter(({ residency }) => residency === null || residency === hunter.residency)
    .filter(({ part }) => part === null || hunter.isInPart)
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

test('a hunt never reads Open to someone whom a closure in force excludes', () => {
  assertForAllScenarios((hunts, scenario) => {
    const actions = getOpenEntries(hunts).flatMap((entry) => listActionsByHunter(entry, scenario));
    expect(actions.flat()).not.toContain('closure');
  });
});

test('a hunt in season never reads Closed to someone whom no closure in force excludes', () => {
  assertForAllScenarios((hunts, scenario) => {
    const actionsByHunter = hunts
      .filter((hunt) => isInPublishedSeason(hunt.entry, scenario.now) && !mayBeOpen(hunt))
      .flatMap(({ entry }) => listActionsByHunter(entry, scenario));
    expect(actionsByHunter.filter((actions) => !actions.includes('closure'))).toEqual([]);
  });
});

test('a closure never opens a hunt, even in part', () => {
  const openKinds = ['open', 'partlyOpen', 'partlyClosed'];
  const listOpenEntries = (hunts: Hunt[]) =>
    hunts.filter(({ status }) => openKinds.includes(status.kind)).map(({ entry }) => entry);
  assertForAllScenarios((hunts, scenario) => {
    const orders = scenario.orders.filter(({ action }) => action !== 'closure');
    expect(listOpenEntries(evaluateScenario({ ...scenario, orders }))).toEqual(
      expect.arrayContaining(listOpenEntries(hunts)),
    );
  });
});

test('a notice never changes a status', () => {
  assertForAllScenarios((hunts, scenario) => {
    const orders = scenario.orders.filter(({ action }) => action !== 'notice');
    expect(listStatuses(evaluateScenario({ ...scenario, orders }))).toEqual(listStatuses(hunts));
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

test('a hunt is open out of season only if an opening is in force for each of its hunters', () => {
  assertForAllScenarios((hunts, scenario) => {
    const actionsByHunter = getOpenEntries(hunts)
      .filter((entry) => !isInPublishedSeason(entry, scenario.now))
      .flatMap((entry) => listActionsByHunter(entry, scenario));
    expect(actionsByHunter.filter((actions) => !actions.includes('opening'))).toEqual([]);
  });
});

test('a hunt in season is open unless a closure is in force', () => {
  assertForAllScenarios((hunts, scenario) => {
    const expectedEntries = scenario.entries
      .filter((entry) => isInPublishedSeason(entry, scenario.now))
      .filter((entry) => !listActionsByHunter(entry, scenario).flat().includes('closure'));
    expect(getOpenEntries(hunts)).toEqual(expect.arrayContaining(expectedEntries));
  });
});

test('a hunt that opens later is not open on the day before that date', () => {
  assertForAllScenarios((hunts, scenario) => {
    for (const { entry, status } of hunts) {
      if (status.kind !== 'opensLater') continue;
      const previousEvening = new Date(`${status.date}T07:59Z`);
      const now = previousEvening > scenario.now ? previousEvening : scenario.now;
      expect(getOpenEntries(evaluateScenario({ ...scenario, now }))).not.toContain(entry);
    }
  });
});

test('the sequence in which orders are listed does not change a status', () => {
  assertForAllScenarios((hunts, scenario) => {
    const orders = [...scenario.orders].reverse();
    expect(listStatuses(evaluateScenario({ ...scenario, orders }))).toEqual(listStatuses(hunts));
  });
});

test('the list has each order once, above every hunt that it touches', () => {
  assertForAllScenarios((hunts) => {
    const items = buildHuntList(hunts, []);
    for (const hunt of hunts) {
      const huntIndex = items.findIndex((item) => item.type === 'hunt' && item.hunt === hunt);
      for (const { emergencyOrder } of hunt.effects) {
        const emergencyOrderItems = items.filter(
          (item) => item.type === 'emergencyOrder' && item.emergencyOrder === emergencyOrder,
        );
        expect(emergencyOrderItems).toHaveLength(1);
        expect(items.indexOf(emergencyOrderItems[0])).toBeLessThan(huntIndex);
      }
    }
  });
});
