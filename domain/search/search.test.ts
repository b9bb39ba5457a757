import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createEntry, createSpecialArea } from '@/test/support/regulationFactories';

import { buildPlaceIndex } from './placeIndex';
import { MAX_RESULT_COUNT, runSearch } from './search';
import { buildHuntIndex } from './searchHunts';
import { buildRulesIndex } from './searchIndex';

const TODAY = '2027-01-08';

function createArea(label: string, id = label) {
  const level = /\D/.test(label) ? 'subunit' : 'unit';
  return { id, name: `Unit ${label}`, level, isLeaf: id === label };
}

function createRegion(packageId: string, name: string) {
  return { id: `region-${packageId}`, name, level: 'region', packageId };
}

function createCodedEntry(huntCode: string, year = 2026) {
  return createEntry({ id: year === 2026 ? huntCode : `${huntCode} of ${year}`, huntCode }, year);
}

function createPlace(name: string, kind = 'community') {
  return { name, altNames: [], kind, lat: 64, lon: -145, areaId: '20D' };
}

const AREAS = [
  createRegion('2', 'Southcentral'),
  createRegion('4', 'Central and Southwest'),
  createArea('14', 'region-2-unit-14'),
  createArea('14', 'region-4-unit-14'),
  createArea('13', 'region-4-unit-13'),
  ...['1A', '7', '14C', '13B', '13A', '14A'].map((label) => createArea(label)),
];
const ENTRIES = [
  ...['RC867', 'RC860', 'RG331-RG352', 'RG340', 'DE318'].map((code) => createCodedEntry(code)),
  ...['moose', 'black bear', 'brown bear', 'mountain goat'].map((species) =>
    createEntry({ species, huntCode: null }),
  ),
  createEntry({ id: 'herd hunt', huntCode: null, areaDescription: 'Fortymile herd, all zones' }),
];
const TOWN_NAMES =
  'Anchorage,Delta Junction,Fairbanks,Glennallen,Haines,Kotzebue,North Pole,Port Lions,Soldotna';
const PLACES = [
  ...TOWN_NAMES.split(',').map((name) => createPlace(name)),
  ...[
    'Soldotna Creek',
    'Haynes Point',
    'Gulf of Alaska',
    'Bear Creek',
    'Near Island',
    'Fox Island',
  ].map((name) => createPlace(name, 'other')),
];
const PARK = createSpecialArea({ name: 'Katmai National Park' });
const INDEX = {
  ...buildRulesIndex(AREAS, ENTRIES, [PARK]),
  places: buildPlaceIndex(PLACES),
  outlines: { areas: [{ id: '20E', geometry: PARK.geometry }], outlineErrorMeters: 500 },
};

function findIds(text: string, overrides = {}) {
  return runSearch({ ...INDEX, ...overrides }, text, TODAY).results.map((result) => {
    if (result.type === 'species') return `${result.speciesCode} in ${result.area?.id ?? 'state'}`;
    return result.place?.name ?? result.specialArea?.name ?? result.area?.id ?? result.entry.id;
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

test('a unit in two regions is listed once', () => {
  expect(findIds('unit 14')).toEqual(['region-2-unit-14', '14A', '14C']);
});

test('"gmu" alone lists every unit', () => {
  expect(findIds('gmu')).toEqual(['7', 'region-4-unit-13', 'region-2-unit-14']);
});

test.each([
  ['Fairbnks', 'Fairbanks'],
  ['Fiarb', 'Fairbanks'],
  ['farebanks ak', 'Fairbanks'],
  ['Ancorage', 'Anchorage'],
  ['Glenallen', 'Glennallen'],
  ['Glen Allen', 'Glennallen'],
  ['Soldatna', 'Soldotna'],
  ['Cotzebue', 'Kotzebue'],
  ['Northpoll', 'North Pole'],
  ['baer crek 20', 'Bear Creek'],
  ['Katmia', 'Katmai National Park'],
  ['carribou 13a', 'caribou in 13A'],
])('the misspelling "%s" finds %s first', (text, expectedId) => {
  expect(findIds(text)[0]).toBe(expectedId);
});

test('an exact match is followed by a town that is spelled almost alike', () => {
  expect(findIds('haynes')).toEqual(['Haynes Point', 'Haines']);
});

test.each([
  ['Fairbanks, AK', ['Fairbanks']],
  ['Fairbanks, Al', ['Fairbanks']],
  ['Fairbanks Alaska 99701, USA', ['Fairbanks']],
  ['moose near fairbanks', ['Fairbanks']],
  ['gulf of alaska', ['Gulf of Alaska']],
  ['Delta Jct.', ['Delta Junction']],
  ['Pt Lions', ['Port Lions']],
  ['20d bear crk', ['Bear Creek']],
  ['katmai np', ['Katmai National Park']],
  ['Region 4', ['region-4']],
  ['region II', ['region-2']],
  ['Southcentral', ['region-2']],
  ['south central alaska', ['region-2']],
  ['moose 13', ['moose in 13A', 'moose in 13B']],
  ['13b moose', ['moose in 13B']],
  ['13b moo', ['moose in 13B']],
  ['Moose hunting in GMU 7', ['moose in 7']],
  ['bears unit 7', ['black-bear in 7', 'brown-bear in 7']],
  ['grizzly', ['brown-bear in state']],
  ['mt goat region 2', ['goat in region-2']],
  ['Fortymile', ['herd hunt']],
  ['40-mile caribou', ['herd hunt']],
  ['moose fortymile 20', []],
  ['moose13a', ['moose in 13A']],
  ['near island', ['Near Island']],
  ['Haines Jct', ['Haines']],
  ['Bear Creek, Kenai Peninsula', ['Bear Creek']],
  ['fortymile 13', []],
])('"%s" finds %j', (text, expectedIds) => {
  expect(findIds(text)).toEqual(expectedIds);
});

test.each([
  ['64.5, -142.5', '20E'],
  ['64.5, -150', null],
])('the coordinates "%s" give a position in area %s', (text, areaId) => {
  expect(runSearch(INDEX, text, TODAY).results).toMatchObject([{ place: { lat: 64.5, areaId } }]);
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
  const hunts = buildHuntIndex([2027, 2025, 2026].map((year) => createCodedEntry('RC867', year)));
  expect(findIds('RC867', { hunts })).toEqual(['RC867', 'RC867 of 2027']);
});

test('a hunt that has only a past year is still found', () => {
  const hunts = buildHuntIndex([createCodedEntry('RC867', 2025)]);
  expect(findIds('RC867', { hunts })).toEqual(['RC867 of 2025']);
});

test.each([
  [MAX_RESULT_COUNT, false],
  [MAX_RESULT_COUNT + 1, true],
])('with %d matches, isTruncated is %s', (matchCount, isTruncated) => {
  const places = Array.from({ length: matchCount }, (_, index) => createPlace(`Camp ${index}`));
  const outcome = runSearch({ ...INDEX, places: buildPlaceIndex(places) }, 'camp', TODAY);
  expect([outcome.results.length, outcome.isTruncated]).toEqual([MAX_RESULT_COUNT, isTruncated]);
});

test('no text makes the search throw', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (text) => {
      expect(() => runSearch(INDEX, text, TODAY)).not.toThrow();
    }),
    { numRuns: 500 },
  );
});
