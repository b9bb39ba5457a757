import { computeBoundingBox } from '@ptarmigan/domain/geo/boundingBox';
import { expect, test } from 'vitest';

import { createSquareRing } from '@/test/support/regulationFixtures';

import { parseGeometry } from './parseGeometry';

const SQUARE = createSquareRing(-150, 60);

function parsePolygon(...rings: unknown[][]) {
  return parseGeometry({ type: 'Polygon', coordinates: rings }, 'feature 1');
}

test('elevations and measures are dropped', () => {
  expect(parsePolygon(SQUARE.map((position) => [...position, 0, null]))).toEqual([[SQUARE]]);
});

test('an open ring is closed', () => {
  expect(parsePolygon(SQUARE.slice(0, -1))).toEqual([[SQUARE]]);
});

test('a hole is kept', () => {
  const hole = createSquareRing(-149.75, 60.25, 0.5);
  expect(parsePolygon(SQUARE, hole)).toEqual([[SQUARE, hole]]);
});

test('positions that round to the same meter become one', () => {
  expect(parsePolygon([[-150.000001, 60.000002], ...SQUARE])).toEqual([[SQUARE]]);
});

test('a polygon under a meter wide is dropped from a MultiPolygon', () => {
  const coordinates = [[SQUARE], [createSquareRing(-140, 60, 1e-7)]];
  expect(parseGeometry({ type: 'MultiPolygon', coordinates }, 'feature 1')).toEqual([[SQUARE]]);
});

test.each([
  [-187, 173],
  [200, -160],
  [179, 179],
  [-181, 179],
  [180, -180],
])('a square at longitude %d is stored whole at %d', (west, expectedWest) => {
  const polygons = parsePolygon(createSquareRing(west, 52));
  expect(polygons.map(([ring]) => computeBoundingBox(ring))).toEqual([
    { west: expectedWest, east: expectedWest + 1, south: 52, north: 53 },
  ]);
});

test.each([
  ['runs past 180', createSquareRing(179, 51, 2)],
  ['runs past -180', createSquareRing(-181, 51, 2)],
  [
    'jumps from 179 to -179',
    createSquareRing(179, 51, 2).map(([lon, lat]) => [lon === 181 ? -179 : lon, lat]),
  ],
])('a polygon that %s is split at the antimeridian', (_name, ring) => {
  const boxes = parsePolygon(ring).map(([outerRing]) => computeBoundingBox(outerRing));
  expect(boxes).toEqual([
    { west: -180, east: -179, south: 51, north: 53 },
    { west: 179, east: 180, south: 51, north: 53 },
  ]);
});

test.each([
  [
    'projected coordinates',
    createSquareRing(219_000, 1_255_000, 5000),
    'export the layer in WGS84',
  ],
  ['latitude first', SQUARE.map(([lon, lat]) => [lat, lon]), 'has its latitude first'],
  ['a position that is not numeric', [...SQUARE, ['x', null]], 'not a pair of numbers'],
  ['two positions', SQUARE.slice(0, 2), 'no ring with three distinct positions'],
])('a ring with %s is refused with the cause', (_name, ring, expectedCause) => {
  expect(() => parsePolygon(ring)).toThrow(expectedCause);
});

test.each([null, { type: 'LineString', coordinates: SQUARE }])(
  'geometry %j is refused',
  (value) => {
    expect(() => parseGeometry(value, 'feature 1')).toThrow('not a Polygon or a MultiPolygon');
  },
);
