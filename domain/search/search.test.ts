import fc from 'fast-check';
import { expect, test } from 'vitest';

import type { Place, RegArea, RegEntry } from '../regulations/regulation';
import { buildPlaceIndex } from './placeIndex';
import { MAX_RESULT_COUNT, runSearch, type SearchIndex } from './search';
import { buildHuntIndex } from './searchHunts';
import { buildUnitIndex } from './searchUnits';

const TODAY = '2027-01-08';

function createArea(label: string, id = label) {
  return { id, name: `Unit ${label}`, level: /\D/.test(label) ? 'subunit' : 'unit' } as RegArea;
}

function createEntry(huntCode: string, year = 2026) {
  const id = year === 2026 ? huntCode : `${huntCode} of ${year}`;
  const dates = { effectiveFrom: `${year}-07-01`, effectiveTo: `${year + 1}-06-30` };
  return { id, huntCode, areaId: '7', ...dates } as RegEntry;
}

function createPlace(name: string): Place {
  return { name, altNames: [], kind: 'community', lat: 64, lon: -145, areaId: '20D' };
}

const INDEX: SearchIndex = {
  units: buildUnitIndex([
    createArea('14', 'region-2-unit-14'),
    createArea('14', 'region-4-unit-14'),
    createArea('13', 'region-4-unit-13'),
    ...['1A', '7', '14C', '13B', '13A', '14A'].map((label) => createArea(label)),
  ]),
  hunts: [
    buildHuntIndex(
      ['RC867', 'RC860', 'RG331-RG352', 'RG340', 'DE318'].map((code) => createEntry(code)),
    ),
  ],
  places: [buildPlaceIndex([createPlace('Delta Junction')])],
};

function findIds(text: string, overrides: Partial<SearchIndex> = {}) {
  return runSearch({ ...INDEX, ...overrides }, text, TODAY).results.map((result) => {
    if (result.type === 'place') return result.place.name;
    return result.type === 'unit' ? result.area.id : result.entry.id;
  });
}

test.each([
  '13a',
  '13 A',
  '13-A',
  '13 (a)',
  'GMU 13A',
  'gmu13a',
  'G.M.U. 13A',
  'Unit 13(A)',
  'subunit 13a',
  'unit 13, subunit A',
  'game management unit 13a',
])('"%s" finds subunit 13A', (text) => {
  expect(findIds(text)).toEqual(['13A']);
});

test.each([
  ['07Z', '7'],
  ['01A', '1A'],
])('the agency\'s code "%s" finds Unit %s', (text, expectedId) => {
  expect(findIds(text)).toEqual([expectedId]);
});

test('a unit is followed by its subunits', () => {
  expect(findIds('unit 13')).toEqual(['region-4-unit-13', '13A', '13B']);
});

test('a unit in two regions is listed for each', () => {
  expect(findIds('14')).toEqual(['region-2-unit-14', 'region-4-unit-14', '14A', '14C']);
});

test('"gmu" alone lists every unit', () => {
  expect(findIds('gmu')).toEqual(['7', 'region-4-unit-13', 'region-2-unit-14', 'region-4-unit-14']);
});

test.each(['13f', 'unit 99', 'RC868', 'RC8670', 'RG330', 'RG353', 'DG340', 'r'])(
  '"%s" finds nothing',
  (text) => {
    expect(findIds(text)).toEqual([]);
  },
);

test.each(['RC867', 'rc 867', 'rc-867', '867', 'hunt RC867'])('"%s" finds hunt RC867', (text) => {
  expect(findIds(text)).toEqual(['RC867']);
});

test.each(['rc', 'rc86'])('the unfinished code "%s" finds every hunt that it starts', (text) => {
  expect(findIds(text)).toEqual(['RC860', 'RC867']);
});

test.each(['RG331', 'RG345', 'RG352', 'rg35', '345'])(
  '"%s" finds the range that includes it',
  (text) => {
    expect(findIds(text)).toEqual(['RG331-RG352']);
  },
);

test('a typed range finds the codes in it', () => {
  expect(findIds('RG335-RG345')).toEqual(['RG331-RG352', 'RG340']);
});

test('letters alone rank places above hunts', () => {
  expect(findIds('de')).toEqual(['Delta Junction', 'DE318']);
});

test("a hunt's current and future years are listed, and its past year is not", () => {
  const hunts = [buildHuntIndex([2027, 2025, 2026].map((year) => createEntry('RC867', year)))];
  expect(findIds('RC867', { hunts })).toEqual(['RC867', 'RC867 of 2027']);
});

test('a hunt that has only a past year is still found', () => {
  const hunts = [buildHuntIndex([createEntry('RC867', 2025)])];
  expect(findIds('RC867', { hunts })).toEqual(['RC867 of 2025']);
});

test.each([
  [MAX_RESULT_COUNT, false],
  [MAX_RESULT_COUNT + 1, true],
])('with %d matches, isTruncated is %s', (matchCount, isTruncated) => {
  const places = Array.from({ length: matchCount }, (_, index) => createPlace(`Camp ${index}`));
  const outcome = runSearch({ ...INDEX, places: [buildPlaceIndex(places)] }, 'camp', TODAY);
  expect([outcome.results.length, outcome.isTruncated]).toEqual([MAX_RESULT_COUNT, isTruncated]);
});

test('no text makes the search throw', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (text) => {
      expect(() => runSearch(INDEX, text, TODAY)).not.toThrow();
    }),
    { numRuns: 1000 },
  );
});
