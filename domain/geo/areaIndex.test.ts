import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { pointToLineDistance } from '@turf/point-to-line-distance';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createRectangleRing } from '@/test/support/mapFixtures';

import { createAreaIndex } from './areaIndex';
import type { MultiPolygon, Polygon, Ring } from './geometry';

function createArea(id: string, ...polygons: Polygon[]) {
  return { id, geometry: { type: 'MultiPolygon', coordinates: polygons } as MultiPolygon };
}

/** A jagged ring around 62° N, 150° W, long enough for a tree of several levels. */
function generateRing(minRadius: number, maxRadius: number) {
  return fc
    .array(fc.integer({ min: 0, max: 1000 }), { minLength: 8, maxLength: 900, size: 'max' })
    .map((steps): Ring => {
      const ring: Ring = steps.map((step, index) => {
        const radius = minRadius + ((maxRadius - minRadius) * step) / 1000;
        const angle = (2 * Math.PI * index) / steps.length;
        return [-150 + radius * Math.cos(angle), 62 + radius * Math.sin(angle)];
      });
      return [...ring, ring[0]!];
    });
}

const areaWithHole = fc
  .tuple(generateRing(0.15, 0.25), generateRing(0.04, 0.1))
  .map((polygon) => createArea('13A', polygon));
const offset = fc.noBias(fc.integer({ min: -3000, max: 3000 })).map((step) => step / 10_000);
const nearbyCoordinate = fc.tuple(offset, offset).map(([x, y]) => ({ lon: -150 + x, lat: 62 + y }));

const UNIT_10 = createArea(
  '10',
  [createRectangleRing(179, 51, 180, 52)],
  [createRectangleRing(-180, 51, -179, 52)],
);

test('findArea agrees with a plain Turf test of the whole geometry', () => {
  fc.assert(
    fc.property(
      areaWithHole,
      fc.array(nearbyCoordinate, { minLength: 50 }),
      (area, coordinates) => {
        const { findArea } = createAreaIndex([area]);
        expect(coordinates.map((coordinate) => findArea(coordinate) !== null)).toEqual(
          coordinates.map(({ lat, lon }) => booleanPointInPolygon([lon, lat], area.geometry)),
        );
      },
    ),
  );
});

test('every vertex belongs to its area', () => {
  fc.assert(
    fc.property(areaWithHole, (area) => {
      const { findArea } = createAreaIndex([area]);
      const vertices = area.geometry.coordinates.flat(2);
      expect(vertices.filter(([lon, lat]) => findArea({ lat, lon }) === null)).toEqual([]);
    }),
  );
});

test("the boundary distance is within 0.5% and 10 m of Turf's great-circle distance", () => {
  fc.assert(
    fc.property(areaWithHole, nearbyCoordinate, (area, { lat, lon }) => {
      const expectedMeters = Math.min(
        ...area.geometry.coordinates
          .flat()
          .map((coordinates) =>
            pointToLineDistance(
              [lon, lat],
              { type: 'LineString', coordinates },
              { units: 'meters' },
            ),
          ),
      );
      const [nearest] = createAreaIndex([area]).findNearbyBoundaries({ lat, lon }, Infinity);
      expect(Math.abs(nearest!.distanceMeters - expectedMeters)).toBeLessThan(
        expectedMeters * 0.005 + 10,
      );
    }),
  );
});

test('findNearbyBoundaries lists only the areas within the radius, nearest first', () => {
  const index = createAreaIndex([
    createArea('far', [createRectangleRing(-150, 62.1, -149, 63)]),
    createArea('second', [createRectangleRing(-150, 62.02, -149, 62.1)]),
    createArea('first', [createRectangleRing(-150, 61, -149, 61.99)]),
  ]);
  const boundaries = index.findNearbyBoundaries({ lat: 62, lon: -149.5 }, 5000);
  expect(boundaries.map(({ area }) => area.id)).toEqual(['first', 'second']);
});

test.each([179.5, 180, -180, -179.5])('an area cut at 180° contains longitude %d', (lon) => {
  expect(createAreaIndex([UNIT_10]).findArea({ lat: 51.5, lon })).toBe(UNIT_10);
});

test('distance is measured across 180°', () => {
  const index = createAreaIndex([createArea('10', [createRectangleRing(-179.99, 51, -179, 52)])]);
  const [nearest] = index.findNearbyBoundaries({ lat: 51.5, lon: 179.99 }, 5000);
  // On WGS 84, a degree of longitude is 69,440 m at 51.5° N.
  expect(nearest?.distanceMeters).toBeCloseTo(0.02 * 69_440, 0);
});

test('the cut along 180° is not a boundary', () => {
  const index = createAreaIndex([UNIT_10]);
  expect(index.findNearbyBoundaries({ lat: 51.5, lon: 179.999 }, 5000)).toEqual([]);
});

test('an area on the opposite meridian is not nearby', () => {
  const index = createAreaIndex([createArea('13A', [createRectangleRing(-151, 60, -149, 61)])]);
  expect(index.findNearbyBoundaries({ lat: 60, lon: 30 }, 100_000)).toEqual([]);
});

test('a boundary is found by a radius that barely reaches it', () => {
  fc.assert(
    fc.property(areaWithHole, nearbyCoordinate, (area, coordinate) => {
      const { findNearbyBoundaries } = createAreaIndex([area]);
      const [nearest] = findNearbyBoundaries(coordinate, Infinity);
      expect(findNearbyBoundaries(coordinate, nearest.distanceMeters + 0.01)).toHaveLength(1);
    }),
  );
});
