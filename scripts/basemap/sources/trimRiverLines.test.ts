import { expect, test } from 'vitest';

import { trimRiverLines } from './trimRiverLines';

/** Vertices about 450 m apart. */
function createParallel(lat: number, west: number, east: number) {
  const length = Math.round((east - west) * 100) + 1;
  return Array.from({ length }, (_, index) => [west + index / 100, lat]);
}

/** Trims a line along 66° N, from 152° W to 148° W, against water from `west` to `east`. */
function trimBesideWater(lat: number, west: number, east: number) {
  const ring = [
    ...createParallel(lat, west, east),
    ...createParallel(lat + 0.01, west, east).reverse(),
  ];
  const line = createParallel(66, -152, -148);
  const [, overview, trimmed, bank] = trimRiverLines([
    { kind: 'riverArea', minZoom: 4, geometry: { type: 'Polygon', coordinates: [ring] } },
    {
      kind: 'majorRiver',
      minZoom: 4,
      name: 'Yukon River',
      geometry: { type: 'MultiLineString', coordinates: [line] },
    },
  ]);
  return { overview, trimmed, bank };
}

function listLongitudeRanges({ geometry }) {
  return geometry.coordinates.map((line) =>
    [line[0], line.at(-1)].map(([lon]) => Number(lon.toFixed(1))),
  );
}

test('a line is removed where its water runs 3 km beside it', () => {
  expect(listLongitudeRanges(trimBesideWater(66.03, -151, -150).trimmed)).toEqual([
    [-152, -151],
    [-150, -148],
  ]);
});

test("a removed stretch's name moves to the nearer bank", () => {
  const { name, geometry } = trimBesideWater(66.03, -151, -150).bank;
  const latitudes = new Set(geometry.coordinates.flat().map(([, lat]) => lat));
  expect([name, ...latitudes]).toEqual(['Yukon River', 66.03]);
});

test('the overview keeps the whole line', () => {
  expect(listLongitudeRanges(trimBesideWater(66.03, -151, -150).overview)).toEqual([[-152, -148]]);
});

test.each([
  { name: 'a short piece of water', lat: 66.03, east: -150.9 },
  { name: 'another river, 11 km away', lat: 66.1, east: -150 },
])('a line stays whole beside $name', ({ lat, east }) => {
  expect(listLongitudeRanges(trimBesideWater(lat, -151, east).trimmed)).toEqual([[-152, -148]]);
});
