import { createAreaIndex } from '@ptarmigan/domain/geo/areaIndex';
import type { MultiPolygon, Ring } from '@ptarmigan/domain/geo/geometry';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createSquareRing } from '@/test/support/regulationFixtures';

import { OUTLINE_ERROR_METERS, simplifyOutline } from './simplifyOutline';

function createGeometry(...rings: Ring[]): MultiPolygon {
  return { type: 'MultiPolygon', coordinates: rings.map((ring) => [ring]) };
}

/** A closed ring with one vertex for each radius, in degrees of latitude. */
function createRadialRing(centerLat: number, radii: number[]): Ring {
  const ring: Ring = radii.map((radius, index) => {
    const angle = (2 * Math.PI * index) / radii.length;
    return [-150 + 2 * radius * Math.cos(angle), centerLat + radius * Math.sin(angle)];
  });
  return [...ring, ring[0]];
}

test('every vertex of a boundary is within OUTLINE_ERROR_METERS of its outline', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 52, max: 70 }),
      fc.constantFrom(0.001, 0.05, 1.5),
      fc.array(fc.nat(100), { minLength: 200, maxLength: 400 }),
      (centerLat, radius, offsets) => {
        const ring = createRadialRing(
          centerLat,
          offsets.map((offset) => radius + offset / 10_000),
        );
        const index = createAreaIndex([{ geometry: simplifyOutline(createGeometry(ring)) }]);
        const distantVertices = ring.filter(
          ([lon, lat]) =>
            index.findNearbyBoundaries({ lon, lat }, OUTLINE_ERROR_METERS).length === 0,
        );
        expect(distantVertices).toEqual([]);
      },
    ),
  );
});

test('a smooth boundary of 10,000 vertices keeps fewer than 100', () => {
  const ring = createRadialRing(62, Array(10_000).fill(0.5));
  expect(simplifyOutline(createGeometry(ring)).coordinates.flat(2).length).toBeLessThan(100);
});

test('an island smaller than the error stays a closed ring', () => {
  const [[ring]] = simplifyOutline(createGeometry(createSquareRing(-170, 57, 0.001))).coordinates;
  expect(ring.length).toBeGreaterThanOrEqual(4);
  expect(ring.at(-1)).toEqual(ring[0]);
});
