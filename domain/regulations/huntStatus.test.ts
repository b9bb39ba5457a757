import { describe, expect, test } from 'vitest';

import {
  createEmergencyOrder,
  createEntry,
  createSpecialArea,
} from '@/test/support/regulationFactories';

import { evaluateHunts } from './huntStatus';
import type { EmergencyOrder, RegEntry } from './regulation';

const BEFORE_SEASON = '2026-10-01T12:00-08:00';
const IN_SEASON = '2026-12-10T12:00-09:00';
const AFTER_SEASON = '2027-04-10T12:00-08:00';

function getStatus(entry: RegEntry, time: string, ...orders: EmergencyOrder[]) {
  return evaluateHunts([entry], orders, new Date(time))[0].status;
}

function getStatusKinds(entries: RegEntry[], time: string, ...orders: EmergencyOrder[]) {
  return evaluateHunts(entries, orders, new Date(time)).map(({ status }) => status.kind);
}

/** By default, an opening of RC867 that is in force at AFTER_SEASON. */
function createOpening(overrides: Partial<EmergencyOrder> = {}) {
  return createEmergencyOrder({
    action: 'opening',
    startsAt: '2027-04-05T18:00-08:00',
    endsAt: '2027-04-15T18:00-08:00',
    ...overrides,
  });
}

describe('a published season', () => {
  test.each([
    ['2026-10-26T23:59-08:00', { kind: 'opensLater', date: '2026-10-27' }],
    ['2026-10-27T00:00-08:00', { kind: 'open', reason: 'season' }],
    ['2027-03-31T23:59-08:00', { kind: 'open', reason: 'season' }],
    ['2027-04-01T00:00-08:00', { kind: 'closed', reason: 'seasonEnded' }],
    ['2027-07-01T00:00-08:00', { kind: 'rulesEnded' }],
  ])('at %s is %o', (time, expected) => {
    expect(getStatus(createEntry(), time)).toEqual(expected);
  });

  test('with no closed season is not open after its regulatory year', () => {
    const entry = createEntry({ seasonText: 'No closed season' }, 2025);
    expect(getStatus(entry, IN_SEASON)).toEqual({ kind: 'rulesEnded' });
  });

  test('with no closed season is not open before its regulatory year', () => {
    const entry = createEntry({ seasonText: 'No closed season' }, 2027);
    expect(getStatus(entry, IN_SEASON)).toEqual({ kind: 'opensLater', date: '2027-07-01' });
  });

  test('is to be announced once its dates have passed, if its wording allows for more', () => {
    const entry = createEntry({ seasonText: 'Sept. 1-30; winter season may be announced' });
    expect(getStatus(entry, IN_SEASON)).toEqual({ kind: 'toBeAnnounced' });
  });
});

describe('a closure', () => {
  test.each<[Partial<EmergencyOrder>, string]>([
    [{ huntCodes: [], areas: ['20E'] }, 'closed'],
    [{ huntCodes: [], areas: ['20'] }, 'closed'],
    [{ huntCodes: [], areas: ['2'] }, 'open'],
    [{ huntCodes: [], areas: ['20'], species: ['moose'] }, 'open'],
    [{ huntCodes: ['RC867'], areas: ['20D'] }, 'open'],
    [{ huntCodes: ['RC860'], areas: ['20E'] }, 'open'],
    [{ huntCodes: ['RC860-RC870'] }, 'closed'],
  ])('of %j leaves RC867 in 20E %s', (scope, expectedKind) => {
    expect(getStatus(createEntry(), IN_SEASON, createEmergencyOrder(scope)).kind).toBe(
      expectedKind,
    );
  });

  test.each([
    ['goat', 'mountain goat', 'closed'],
    ['black bears', 'black bear', 'closed'],
    ['wolves', 'wolf', 'closed'],
    ['muskoxen', 'muskox', 'closed'],
    ['geese', 'emperor goose', 'closed'],
    ['emperor geese', 'canada goose', 'open'],
    ['emperor geese', 'goose', 'partlyClosed'],
    ['black bears', 'black and brown bear', 'partlyClosed'],
    ['dall’s sheep', 'dall sheep', 'closed'],
    ['grizzly bear', 'brown bear', 'closed'],
    ['grizzly bear', 'black bear', 'open'],
    ['wolves', 'wolverine', 'open'],
  ])('of "%s" leaves a %s hunt %s', (orderSpecies, species, expectedKind) => {
    const closure = createEmergencyOrder({ huntCodes: [], areas: ['20'], species: [orderSpecies] });
    expect(getStatus(createEntry({ species }), IN_SEASON, closure).kind).toBe(expectedKind);
  });

  test('of a numbered hunt closes it although the species is misspelled', () => {
    const closure = createEmergencyOrder({ species: ['carribou'] });
    expect(getStatus(createEntry(), IN_SEASON, closure).kind).toBe('closed');
  });

  test('of a code that several species share closes only its own species', () => {
    const closure = createEmergencyOrder({ huntCodes: ['HT'], species: ['moose'] });
    const entries = ['moose', 'caribou'].map((species) => createEntry({ species, huntCode: 'HT' }));
    expect(getStatusKinds(entries, IN_SEASON, closure)).toEqual(['closed', 'open']);
  });

  test.each<[Partial<EmergencyOrder>, Partial<RegEntry>, string]>([
    [{ part: 'East of the highway' }, {}, 'East of the highway'],
    [{ zones: ['1', '4'] }, {}, 'Zones 1, 4'],
    [{ zones: ['1'] }, { zones: ['1', '2'] }, 'Zone 1'],
    [{}, { huntCode: 'RC860-RC870' }, 'RC867'],
    [{ permitKinds: ['drawing'] }, { permitKind: 'registration or drawing' }, 'drawing hunts'],
    [{ permitKinds: ['drawing'] }, { permitKind: 'draw' }, 'drawing hunts'],
    [
      { huntCodes: [], areas: ['20E'], permitKinds: ['harvest ticket'] },
      { huntCode: null, permitKind: 'general season' },
      'harvest ticket hunts',
    ],
  ])('of %j closes a named part of %j', (scope, overrides, part) => {
    const closure = createEmergencyOrder(scope);
    expect(evaluateHunts([createEntry(overrides)], [closure], new Date(IN_SEASON))).toMatchObject([
      { status: { kind: 'partlyClosed' }, effects: [{ part }] },
    ]);
  });

  test('of a named zone ignores case', () => {
    const closure = createEmergencyOrder({ zones: ['BLUE LAKE'] });
    expect(getStatus(createEntry({ zones: ['Blue Lake'] }), IN_SEASON, closure).kind).toBe(
      'closed',
    );
  });

  test.each([
    [BEFORE_SEASON, { kind: 'opensLater', date: '2026-10-27' }],
    [AFTER_SEASON, { kind: 'closed', reason: 'seasonEnded' }],
  ])('of a part changes nothing out of season, at %s', (time, expected) => {
    const closure = createEmergencyOrder({ part: 'One basin', startsAt: BEFORE_SEASON });
    expect(getStatus(createEntry(), time, closure)).toEqual(expected);
  });

  test('that is still to come is attached to a hunt that stays open', () => {
    const order = createEmergencyOrder({ startsAt: '2026-12-20T23:59-09:00' });
    const [hunt] = evaluateHunts([createEntry()], [order], new Date(IN_SEASON));
    expect(hunt).toMatchObject({ status: { kind: 'open' }, effects: [{ emergencyOrder: order }] });
  });

  test('over the first days of a season moves its opening date', () => {
    const closure = createEmergencyOrder({
      startsAt: '2026-10-27T00:00-08:00',
      endsAt: '2026-11-09T23:59:59.999-09:00',
    });
    const expected = { kind: 'opensLater', date: '2026-11-10' };
    expect(getStatus(createEntry(), BEFORE_SEASON, closure)).toEqual(expected);
  });

  test('over a whole season to come removes its opening date', () => {
    const closure = createEmergencyOrder({ startsAt: '2026-10-27T00:00-08:00' });
    const expected = { kind: 'closed', reason: 'emergencyOrder' };
    expect(getStatus(createEntry(), BEFORE_SEASON, closure)).toEqual(expected);
  });

  test('until further notice carries into the next regulatory year', () => {
    const status = getStatus(createEntry({}, 2027), '2027-12-10T12:00Z', createEmergencyOrder());
    expect(status.kind).toBe('closed');
  });
});

describe('an opening', () => {
  test.each([
    ['2027-04-05T17:59-08:00', { kind: 'opensLater', date: '2027-04-05' }],
    ['2027-04-05T18:00-08:00', { kind: 'open', reason: 'emergencyOrder' }],
    ['2027-04-15T17:59-08:00', { kind: 'open', reason: 'emergencyOrder' }],
    ['2027-04-15T18:00-08:00', { kind: 'closed', reason: 'seasonEnded' }],
  ])('at %s gives %o', (time, expected) => {
    expect(getStatus(createEntry(), time, createOpening())).toEqual(expected);
  });

  test('does not touch a nonresident "No open season" under the same code', () => {
    const nonresident = createEntry({ residency: 'nonresident', seasonText: 'No open season' });
    const entries = [createEntry(), nonresident];
    expect(evaluateHunts(entries, [createOpening()], new Date(AFTER_SEASON))).toMatchObject([
      { status: { kind: 'open' } },
      { status: { kind: 'closed', reason: 'noOpenSeason' }, effects: [] },
    ]);
  });

  test('refers to its text if all that it matches has no open season', () => {
    const entry = createEntry({ seasonText: 'No open season' });
    expect(getStatus(entry, AFTER_SEASON, createOpening())).toEqual({ kind: 'seeOrder' });
  });

  test('opens the resident and nonresident entries of a hunt that share a season', () => {
    const entries = [createEntry(), createEntry({ residency: 'nonresident' })];
    expect(getStatusKinds(entries, AFTER_SEASON, createOpening())).toEqual(['open', 'open']);
  });

  test.each<[string, Partial<RegEntry>]>([
    ['zones', { areaDescription: 'Zone 2' }],
    ['seasons', { residency: 'nonresident', seasonText: 'Nov. 1-15' }],
    ['hunt codes', { huntCode: 'DC827' }],
  ])('of a species refers to its text if the area has two %s', (_, overrides) => {
    const opening = createOpening({ huntCodes: [], areas: ['20E'], species: ['caribou'] });
    const entries = [createEntry(), createEntry(overrides)];
    expect(getStatusKinds(entries, AFTER_SEASON, opening)).toEqual(['seeOrder', 'seeOrder']);
  });

  test('that names only an area refers to its text', () => {
    const opening = createOpening({ huntCodes: [], areas: ['20E'] });
    expect(getStatus(createEntry(), AFTER_SEASON, opening)).toEqual({ kind: 'seeOrder' });
  });

  test('of one code does not open a whole range', () => {
    const entry = createEntry({ huntCode: 'RC860-RC870' });
    expect(getStatus(entry, AFTER_SEASON, createOpening())).toEqual({ kind: 'partlyOpen' });
  });

  test('of several hunt codes opens each of them', () => {
    const entries = [createEntry(), createEntry({ huntCode: 'DC827', seasonText: 'Nov. 1-15' })];
    const opening = createOpening({ huntCodes: ['RC867', 'DC827'] });
    expect(getStatusKinds(entries, AFTER_SEASON, opening)).toEqual(['open', 'open']);
  });

  test('of several hunt codes refers to its text for one that has no open season', () => {
    const entries = [
      createEntry(),
      createEntry({ huntCode: 'DC827', seasonText: 'No open season' }),
    ];
    const opening = createOpening({ huntCodes: ['RC867', 'DC827'] });
    expect(getStatusKinds(entries, AFTER_SEASON, opening)).toEqual(['open', 'seeOrder']);
  });

  test('of one zone opens no other', () => {
    const entries = [['1'], ['2'], ['1', '2'], []].map((zones) => createEntry({ zones }));
    expect(getStatusKinds(entries, AFTER_SEASON, createOpening({ zones: ['1'] }))).toEqual([
      'open',
      'closed',
      'partlyOpen',
      'partlyOpen',
    ]);
  });

  test.each([
    ['RC867', ['open', 'open']],
    ['RC860', ['seeOrder', 'seeOrder']],
  ])('of a species in a zone that RC867 shares with %s gives %j', (huntCode, expectedKinds) => {
    const zones = ['1'];
    const entries = [
      createEntry({ zones }),
      createEntry({ zones, huntCode, seasonText: 'Aug. 11-30' }),
    ];
    const opening = createOpening({ huntCodes: [], areas: ['20E'], species: ['caribou'], zones });
    expect(getStatusKinds(entries, AFTER_SEASON, opening)).toEqual(expectedKinds);
  });

  test('of the general season leaves the permit hunts closed', () => {
    const entries = [createEntry({ huntCode: null, permitKind: 'harvest ticket' }), createEntry()];
    const opening = createOpening({
      huntCodes: [],
      areas: ['20E'],
      species: ['caribou'],
      permitKinds: ['harvest ticket'],
    });
    expect(getStatusKinds(entries, AFTER_SEASON, opening)).toEqual(['open', 'closed']);
  });

  test('of a part does not reduce a hunt that is in season', () => {
    const opening = createOpening({ part: 'The north bank', startsAt: BEFORE_SEASON });
    expect(getStatus(createEntry(), IN_SEASON, opening).kind).toBe('open');
  });

  test('is not made ambiguous by the entry of the next year, and does not open it', () => {
    const entries = [createEntry(), createEntry({ seasonText: 'Nov. 1-30' }, 2027)];
    expect(getStatusKinds(entries, AFTER_SEASON, createOpening())).toEqual(['open', 'opensLater']);
  });

  test('until further notice ends with its regulatory year', () => {
    const opening = createOpening({ endsAt: null });
    expect(getStatus(createEntry({}, 2027), '2027-07-10T12:00Z', opening).kind).toBe('opensLater');
  });
});

describe('overlapping orders', () => {
  test('a closure cuts an earlier opening short', () => {
    const closure = createEmergencyOrder({ startsAt: '2027-04-08T23:59-08:00' });
    expect(getStatus(createEntry(), AFTER_SEASON, createOpening(), closure).kind).toBe('closed');
  });

  test('a closure of a part narrows an earlier opening', () => {
    const closure = createEmergencyOrder({ part: 'One basin', startsAt: '2027-04-08T23:59-08:00' });
    const status = getStatus(createEntry(), AFTER_SEASON, createOpening(), closure);
    expect(status).toEqual({ kind: 'partlyClosed' });
  });

  test('a closure for each residency closes a hunt for everyone', () => {
    const closures = [
      createEmergencyOrder({ residency: 'resident' }),
      createEmergencyOrder({ residency: 'nonresident' }),
    ];
    const status = getStatus(createEntry({ residency: 'both' }), IN_SEASON, ...closures);
    expect(status).toEqual({ kind: 'closed', reason: 'emergencyOrder' });
  });

  test('an opening during an earlier closure refers to their text', () => {
    const status = getStatus(createEntry(), AFTER_SEASON, createEmergencyOrder(), createOpening());
    expect(status).toEqual({ kind: 'seeOrder' });
  });

  test('an opening after a closure has ended opens the hunt', () => {
    const closure = createEmergencyOrder({ endsAt: '2027-04-05T18:00-08:00' });
    expect(getStatus(createEntry(), AFTER_SEASON, closure, createOpening()).kind).toBe('open');
  });
});

describe('the bag limit of a notice', () => {
  test.each<[string, Partial<EmergencyOrder>, string]>([
    ['is in force', {}, 'Bulls only'],
    ['is still to come', { startsAt: '2026-12-20T00:00-09:00' }, 'One caribou'],
    ['is for a part', { part: 'One basin' }, 'One caribou'],
    ['is for the reader’s residency', { residency: 'resident' }, 'Bulls only'],
    ['is for another residency', { residency: 'nonresident' }, 'One caribou'],
  ])('is shown only where it applies: one that %s', (_, overrides, expectedBagLimit) => {
    const notice = createEmergencyOrder({ action: 'notice', bagLimit: 'Bulls only', ...overrides });
    const entries = [createEntry({ residency: 'both' })];
    const [hunt] = evaluateHunts(entries, [notice], new Date(IN_SEASON), { residency: 'resident' });
    expect(hunt.bagLimit).toBe(expectedBagLimit);
  });
});

describe('a special area', () => {
  test.each([
    [{}, true, IN_SEASON, 'closedHere'],
    [{}, true, BEFORE_SEASON, 'closedHere'],
    [{}, false, IN_SEASON, 'mayBeClosedHere'],
    [{}, false, AFTER_SEASON, 'closed'],
    [{ speciesCodes: ['caribou'] }, true, IN_SEASON, 'closedHere'],
    [{ speciesCodes: ['caribou:cow'] }, true, IN_SEASON, 'mayBeClosedHere'],
    [{ speciesCodes: ['moose'] }, true, IN_SEASON, 'open'],
    [{ effect: 'restricted' as const }, true, IN_SEASON, 'open'],
  ])('with %j and isInside %s, at %s, gives %s', (overrides, isInside, time, expectedKind) => {
    const specialArea = createSpecialArea(overrides);
    const specialAreaMatches = [{ specialArea, isInside, isNearBoundary: !isInside }];
    const [hunt] = evaluateHunts([createEntry()], [], new Date(time), { specialAreaMatches });
    expect(hunt.status.kind).toBe(expectedKind);
  });
});

test.each([
  [IN_SEASON, 'mayBeClosedHere'],
  [AFTER_SEASON, 'closed'],
])('at a position whose special areas are unknown, %s gives %s', (time, expectedKind) => {
  const [hunt] = evaluateHunts([createEntry()], [], new Date(time), { specialAreaMatches: null });
  expect(hunt.status.kind).toBe(expectedKind);
});
