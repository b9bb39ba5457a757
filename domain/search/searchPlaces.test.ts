import fc from 'fast-check';
import { expect, test } from 'vitest';

import type { Place } from '../regulations/regulation';
import { buildPlaceIndex } from './placeIndex';
import { formatPlaceName } from './placeNames';
import { searchPlaces } from './searchPlaces';

function createPlace(name: string, overrides: Partial<Place> = {}): Place {
  return { name, altNames: [], kind: 'stream', lat: 62, lon: -150, areaId: '13A', ...overrides };
}

function findPlaces(places: Place[], text: string, limit = 1000) {
  return searchPlaces(buildPlaceIndex(places), text, limit).map(({ place }) => place);
}

function findNames(places: Place[], text: string) {
  return findPlaces(places, text).map(({ name }) => name);
}

const UTQIAGVIK = createPlace('Utqiaġvik', { kind: 'community', altNames: ['Barrow'] });
const PLACES = [
  UTQIAGVIK,
  createPlace('Nome', { altNames: ['Sitŋasuaq'] }),
  createPlace('Metlakatla', { altNames: ['Maxłakxaała'] }),
  createPlace('Kake', { altNames: ['Ḵéex̱ʼ'] }),
  ...[
    'McKinley, Mount',
    "Saint Mary's",
    'St. Paul',
    'Stony River',
    'Fort Yukon',
    'De Long Peak',
    'Camp 6',
  ].map((name) => createPlace(name)),
];

test.each([
  ['utqiagvik', 'Utqiaġvik'],
  ['  UTQIAĠVIK ', 'Utqiaġvik'],
  ['barrow', 'Utqiaġvik'],
  ['sitngasuaq', 'Nome'],
  ['sitnasuaq', 'Nome'],
  ['maxlakxaala', 'Metlakatla'],
  ['keex', 'Kake'],
  ['mount mckinley', 'McKinley, Mount'],
  ['Mt. McKinley', 'McKinley, Mount'],
  ['mckinley, mount', 'McKinley, Mount'],
  ['mc kinley', 'McKinley, Mount'],
  ['st marys', "Saint Mary's"],
  ['saint mary’s', "Saint Mary's"],
  ['saint paul', 'St. Paul'],
  ['ft yukon', 'Fort Yukon'],
  ['yukon', 'Fort Yukon'],
  ['delong', 'De Long Peak'],
  ['camp 6', 'Camp 6'],
])('"%s" finds %s', (text, expectedName) => {
  expect(findNames(PLACES, text)).toEqual([expectedName]);
});

test.each(['', '   ', '.*', '(', '\\', '🦌', 'ukon', 'constructor'])(
  '"%s" finds nothing',
  (text) => {
    expect(findNames(PLACES, text)).toEqual([]);
  },
);

test('"st" is both an abbreviation and a prefix', () => {
  expect(findNames(PLACES, 'st')).toEqual(['St. Paul', "Saint Mary's", 'Stony River']);
});

test('a match reports the other name that it matched', () => {
  expect(searchPlaces(buildPlaceIndex(PLACES), 'barr', 10)).toEqual([
    { place: UTQIAGVIK, altName: 'Barrow' },
  ]);
});

test('a community ranks above other features', () => {
  expect(findNames([createPlace('Barrow', { kind: 'cape' }), UTQIAGVIK], 'barrow')).toEqual([
    'Utqiaġvik',
    'Barrow',
  ]);
});

test('matches rank as the exact name, whole leading words, a prefix, then a later word', () => {
  const expectedNames = ['Bear', 'Bear Mountain', 'Beard Bay', 'Big Bear'];
  const places = expectedNames.map((name) => createPlace(name)).reverse();
  expect(findNames(places, 'bear')).toEqual(expectedNames);
});

const BEAR_CREEKS = [null, '20E', '2', '20B', '20B'].map((areaId, index) =>
  createPlace('Bear Creek', { areaId, lat: 60 + index }),
);

test('places with one name are all listed, in the order of their units', () => {
  const areaIds = findPlaces(BEAR_CREEKS, 'bear creek').map(({ areaId }) => areaId);
  expect(areaIds).toEqual(['2', '20B', '20B', '20E', null]);
});

test.each([
  ['bear creek 20', ['20B', '20B', '20E']],
  ['bear 20e', ['20E']],
  ['bear creek, GMU 2', ['2']],
])('"%s" keeps only the places in that unit', (text, expectedAreaIds) => {
  expect(findPlaces(BEAR_CREEKS, text).map(({ areaId }) => areaId)).toEqual(expectedAreaIds);
});

test("a community hides the gazetteer's record of the same town", () => {
  const community = createPlace('Tok', { kind: 'community' });
  const gazetteerRecord = createPlace('Tok', { kind: 'ppl', lat: 62.01 });
  expect(findPlaces([gazetteerRecord, community], 'tok')).toEqual([community]);
});

test.each([
  ['McKinley, Mount', 'Mount McKinley'],
  ['Elias, Mount Saint', 'Mount Saint Elias'],
  ['Narrows, The', 'The Narrows'],
  ['Eagle, Alaska', 'Eagle, Alaska'],
])('"%s" is displayed as "%s"', (name, expectedName) => {
  expect(formatPlaceName(name)).toBe(expectedName);
});

/** The documented ranking, by testing and sorting every name. */
function searchNaively(places: Place[], text: string) {
  const removeSpaces = (words: string) => words.replaceAll(' ', '');
  const getSortKey = ({ name, kind }: Place) => {
    const quality = [
      removeSpaces(name) === removeSpaces(text),
      name.startsWith(`${text} `),
      removeSpaces(name).startsWith(removeSpaces(text)),
      text.split(' ').every((prefix) => name.split(' ').some((word) => word.startsWith(prefix))),
    ].indexOf(true);
    const length = String(removeSpaces(name).length).padStart(2, '0');
    return quality === -1 ? '' : `${kind === 'community' ? 0 : 1}${quality}${length}${name}`;
  };
  return places
    .filter((place) => getSortKey(place) !== '')
    .sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
}

test('the index returns the same places in the same order as a naive search', () => {
  // Three letters make matches and ties frequent.
  const word = fc.string({ unit: fc.constantFrom('a', 'b', 'e'), minLength: 1, maxLength: 4 });
  const words = fc.array(word, { minLength: 1, maxLength: 3 }).map((list) => list.join(' '));
  const placeList = fc
    .uniqueArray(words, { minLength: 100, maxLength: 200 })
    .map((names) =>
      names.map((name, index) => createPlace(name, { kind: index % 5 ? 'stream' : 'community' })),
    );
  fc.assert(
    fc.property(placeList, words, fc.integer({ min: 1, max: 60 }), (places, text, limit) => {
      expect(findPlaces(places, text, limit)).toEqual(searchNaively(places, text).slice(0, limit));
    }),
    { numRuns: 500 },
  );
});
