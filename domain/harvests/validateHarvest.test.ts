import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  buildCredential,
  buildFields,
  buildNoHarvestFields,
  buildValidation,
} from '@/test/support/harvestFixtures';

import { addDays } from '../dates/calendarDate';
import { SPECIES_GROUPS } from '../species/speciesTable';
import type { HarvestFields } from './harvest';
import { checkValidation, validateHarvest, type HarvestContext } from './validateHarvest';

const TODAY = '2026-09-10';
const FISHING_LICENCE = buildCredential('fishing', 'fishing', SPECIES_GROUPS['sport-fish']);
const MOOSE_TICKET = buildCredential('moose ticket', 'harvestTicket', ['moose']);
const CREDENTIALS = [
  FISHING_LICENCE,
  MOOSE_TICKET,
  buildCredential('hunting', 'hunting', [...SPECIES_GROUPS['big-game'], 'grouse']),
  buildCredential('moose permit', 'permit', ['moose']),
  buildCredential('moose tag', 'lockingTag', ['moose', 'elk']),
  buildCredential('bear tag', 'lockingTag', ['brown-bear']),
  buildCredential('stamp', 'permit', []),
  buildCredential('dip net', 'puPermit', SPECIES_GROUPS.salmon),
];
const MOOSE = { type: 'hunt', species: 'moose', credentialId: 'moose ticket' } as const;

function listInvalidFields(fields: Partial<HarvestFields>, context: Partial<HarvestContext> = {}) {
  const errors = validateHarvest(buildFields({ date: TODAY, ...fields }), {
    today: TODAY,
    customerId: null,
    residency: 'resident',
    credentials: CREDENTIALS,
    ...context,
  });
  return Object.keys(errors);
}

type Case = [name: string, fields: Partial<HarvestFields>, invalidFields: string[]];

describe('a resident', () => {
  test.each<Case>([
    ['a fish needs no credential', {}, []],
    ['a fish on a licence is valid', { credentialId: 'fishing', count: 6 }, []],
    ['a species is required', { species: '' }, ['species']],
    ['a species must suit the type', { species: 'grouse' }, ['species']],
    ['a date is required', { date: null }, ['date']],
    ['a count is required', { count: null }, ['count']],
    ['a credential must be in the wallet', { credentialId: 'other' }, ['credentialId']],
    ['a stamp allows no species', { credentialId: 'stamp' }, ['credentialId', 'species']],
    ['small game needs no ticket', { type: 'hunt', species: 'grouse', count: 5 }, []],
    ['a moose on its ticket is valid', MOOSE, []],
    ['a moose needs a credential', { ...MOOSE, credentialId: null }, ['credentialId']],
    ['a licence is not a ticket', { ...MOOSE, credentialId: 'hunting' }, ['credentialId']],
    ['a registration permit replaces the ticket', { ...MOOSE, credentialId: 'moose permit' }, []],
    ['a ticket allows only its species', { ...MOOSE, species: 'caribou' }, ['species']],
    ['a ticket covers one animal', { ...MOOSE, count: 2 }, ['count']],
    ['a brown bear’s tag may be waived', { type: 'hunt', species: 'brown-bear' }, []],
    ['a muskox’s tag may be waived', { type: 'hunt', species: 'muskox' }, []],
    [
      'a bison’s permit may be on paper',
      { ...MOOSE, species: 'bison', credentialId: 'hunting' },
      [],
    ],
    [
      'a tag can be the credential',
      { ...MOOSE, species: 'brown-bear', credentialId: 'bear tag' },
      [],
    ],
    ['personal use needs a credential', { type: 'pu_fish' }, ['credentialId']],
    ['a licence is not a permit', { type: 'pu_fish', credentialId: 'fishing' }, ['credentialId']],
    ['a permit takes many fish', { type: 'pu_fish', credentialId: 'dip net', count: 25 }, []],
    ['a latitude needs a longitude', { lat: 61.2 }, ['lat']],
    ['a latitude is at most 90', { lat: 91, lon: -150 }, ['lat']],
    ['Attu is a valid location', { lat: 52.9, lon: 172.9, areaId: '10' }, []],
    ['an area id is a unit or subunit label', { areaId: 'region-3' }, ['lat']],
    [
      'there is no unit 99Z',
      { type: 'hunt', species: 'black-bear', areaId: '99Z' },
      ['credentialId', 'lat'],
    ],
    ['Seattle is outside Alaska', { lat: 47.6, lon: -122.3 }, ['lat']],
    ['Whitehorse is outside Alaska', { lat: 60.72, lon: -135.05 }, ['lat']],
    ['Hyder is a valid location', { lat: 55.92, lon: -130.02 }, []],
    ['the open Gulf of Alaska is a valid location', { lat: 58.5, lon: -146 }, []],
    [
      'brown bears are reported one at a time',
      { type: 'hunt', species: 'brown-bear', count: 99 },
      ['count'],
    ],
    ['trapped wolves can be counted', { type: 'hunt', species: 'wolf', count: 3 }, []],
    ['a date in 1927 is refused', { date: '1927-09-10' }, ['date']],
    ['a date last year is valid', { date: '2025-01-01' }, []],
    ['the water’s name has a length limit', { water: 'x'.repeat(81) }, ['water']],
    ['notes have a length limit', { notes: 'x'.repeat(1001) }, ['notes']],
  ])('%s', (_name, fields, invalidFields) => {
    expect(listInvalidFields(fields)).toEqual(invalidFields);
  });
});

describe.each(['nonresident', 'alien'] as const)('residency "%s"', (residency) => {
  test.each<Case>([
    ['a moose needs a tag besides its ticket', MOOSE, ['lockingTagId']],
    ['a ticket and a tag are valid', { ...MOOSE, lockingTagId: 'moose tag' }, []],
    ['a tag is not a ticket', { ...MOOSE, credentialId: 'moose tag' }, ['credentialId']],
    ['a ticket is not a tag', { ...MOOSE, lockingTagId: 'moose ticket' }, ['lockingTagId']],
    ['a tag allows only its species', { ...MOOSE, lockingTagId: 'bear tag' }, ['species']],
    [
      'a tag covers a cheaper species',
      { type: 'hunt', species: 'elk', lockingTagId: 'moose tag' },
      [],
    ],
    ['a brown bear needs a tag', { type: 'hunt', species: 'brown-bear' }, ['lockingTagId']],
    ['a wolf’s tag may be waived', { type: 'hunt', species: 'wolf' }, []],
  ])('%s', (_name, fields, invalidFields) => {
    expect(listInvalidFields(fields, { residency })).toEqual(invalidFields);
  });
});

test.each([
  ['20E', ['credentialId']],
  ['25A', []],
  [null, ['credentialId']],
])('a black bear without a ticket in unit %s has the invalid fields %j', (areaId, expected) => {
  expect(listInvalidFields({ type: 'hunt', species: 'black-bear', areaId })).toEqual(expected);
});

test.each(['used', 'revoked'] as const)('a %s ticket is refused', (status) => {
  const credentials = [{ ...MOOSE_TICKET, status }];
  expect(listInvalidFields(MOOSE, { credentials })).toEqual(['credentialId']);
});

test('a subunit that the agency does not have is refused', () => {
  expect(listInvalidFields({ areaId: '25Z' }, { areaIds: ['25A'] })).toEqual(['lat']);
});

test.each([
  [TODAY, []],
  [addDays(TODAY, -1), ['date']],
])('a kill today on a ticket validated on %s has the invalid fields %j', (date, expected) => {
  const validations = [buildValidation({ date })];
  const credentials = [
    buildCredential('moose ticket', 'harvestTicket', ['moose'], { validations }),
  ];
  expect(listInvalidFields(MOOSE, { credentials })).toEqual(expected);
});

describe('a report of no harvest', () => {
  test.each<Case>([
    ['is valid on a ticket', { credentialId: 'moose ticket' }, []],
    ['is valid on a hunt permit', { credentialId: 'moose permit' }, []],
    ['is valid on a personal use permit', { type: 'pu_fish', credentialId: 'dip net' }, []],
    ['needs a credential', {}, ['credentialId']],
    ['is refused on a licence', { credentialId: 'hunting' }, ['credentialId']],
    ['is refused on a locking tag', { credentialId: 'moose tag' }, ['credentialId']],
    ['is refused on a stamp', { credentialId: 'stamp' }, ['credentialId']],
    [
      'cannot use up a tag',
      { credentialId: 'moose ticket', lockingTagId: 'moose tag' },
      ['lockingTagId'],
    ],
    ['counts no animal', { credentialId: 'moose ticket', count: 1 }, ['count']],
  ])('%s', (_name, fields, invalidFields) => {
    expect(listInvalidFields(buildNoHarvestFields({ date: TODAY, ...fields }))).toEqual(
      invalidFields,
    );
  });

  test('is refused on a validated ticket', () => {
    const validations = [buildValidation({ date: TODAY })];
    const credentials = [buildCredential('ticket', 'harvestTicket', ['moose'], { validations })];
    const fields = buildNoHarvestFields({ date: TODAY, credentialId: 'ticket' });
    expect(listInvalidFields(fields, { credentials })).toEqual(['credentialId']);
  });
});

test.each([
  ['a licence', FISHING_LICENCE, {}, /not a ticket/],
  ['a stamp', buildCredential('stamp', 'permit', []), {}, /not a ticket/],
  ['a paper ticket', { ...MOOSE_TICKET, isPaper: true }, {}, /on paper/],
  ['a revoked ticket', { ...MOOSE_TICKET, status: 'revoked' as const }, {}, /revoked/],
  ['tomorrow’s kill', MOOSE_TICKET, { date: '2026-09-11' }, /future/],
  ['a kill before the ticket starts', MOOSE_TICKET, { date: '2025-12-31' }, /valid from/],
  ['a kill that follows it', MOOSE_TICKET, { validatedAt: '2026-09-09T20:00:00.000Z' }, /follow/],
])('the validation of %s is refused', (_name, credential, overrides, expected) => {
  const request = buildValidation({
    date: TODAY,
    validatedAt: '2026-09-11T20:00:00.000Z',
    ...overrides,
  });
  expect(checkValidation(request, credential, TODAY)).toMatch(expected);
});

test('an expired ticket still covers a date on which it was valid', () => {
  const credentials = [{ ...MOOSE_TICKET, status: 'expired' as const }];
  expect(listInvalidFields(MOOSE, { credentials, today: '2027-02-01' })).toEqual([]);
});

test('a count is valid exactly when it is an integer from 1 to 99', () => {
  const validCounts = Array.from({ length: 99 }, (_, index) => index + 1);
  fc.assert(
    fc.property(fc.oneof(fc.integer({ min: -2, max: 102 }), fc.double()), (count) => {
      expect(listInvalidFields({ count })).toEqual(validCounts.includes(count) ? [] : ['count']);
    }),
    { numRuns: 1000 },
  );
});

test('a date is valid exactly when it is inside the credential and not after today', () => {
  const dayOffset = fc.integer({ min: -4, max: 4 });
  fc.assert(
    fc.property(dayOffset, dayOffset, fc.option(dayOffset), (offset, firstOffset, lastOffset) => {
      const licence = {
        ...FISHING_LICENCE,
        validFrom: addDays(TODAY, firstOffset),
        validTo: lastOffset === null ? null : addDays(TODAY, lastOffset),
      };
      const fields = { credentialId: licence.id, date: addDays(TODAY, offset) };
      const isValid = firstOffset <= offset && offset <= Math.min(0, lastOffset ?? 0);
      expect(listInvalidFields(fields, { credentials: [licence] })).toEqual(
        isValid ? [] : ['date'],
      );
    }),
    { numRuns: 1000 },
  );
});

test('every bad field is marked at once', () => {
  const badEntries = Object.entries({
    credentialId: 'other',
    species: '',
    lockingTagId: 'other',
    count: 0,
    date: addDays(TODAY, 1),
    lat: 200,
    method: 'x'.repeat(41),
    notes: 'x'.repeat(1001),
  });
  fc.assert(
    fc.property(fc.subarray(badEntries), (entries) => {
      expect(listInvalidFields(Object.fromEntries(entries))).toEqual(entries.map(([name]) => name));
    }),
  );
});
