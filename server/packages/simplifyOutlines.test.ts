import { createAreaIndex } from '@ptarmigan/domain/geo/areaIndex';
import type { MultiPolygon, Ring } from '@ptarmigan/domain/geo/geometry';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createSquareRing } from '@/test/support/regulationFixtures';

import { simplifyOutlines } from './simplifyOutlines';

const OUTLINE_ERROR_METERS = simplifyOutlines([]).errorMeters;

function simplifyOutline(geometry: MultiPolygon) {
  return simplifyOutlines([{ id: '12', geometry }]).areas[0].geometry;
}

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

test('a point near a shared border is in exactly one of the two outlines', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(200), { minLength: 100, maxLength: 100 }), (offsets) => {
      const border: Ring = offsets.map((offset, index) => [
        -150 + offset / 10_000,
        62 + index / 99,
      ]);
      const { areas } = simplifyOutlines([
        { id: 'west', geometry: createGeometry([...border, [-151, 63], [-151, 62], border[0]]) },
        {
          id: 'east',
          geometry: createGeometry([[-149, 62], [-149, 63], ...[...border].reverse(), [-149, 62]]),
        },
      ]);
      const indexes = areas.map((area) => createAreaIndex([area]));
      const containingCounts = border
        .slice(1, -1)
        .map(
          ([lon, lat]) =>
            indexes.filter(({ findArea }) => findArea({ lon: lon + 1e-7, lat })).length,
        );
      expect(new Set(containingCounts)).toEqual(new Set([1]));
    }),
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
