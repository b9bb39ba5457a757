import { joinOutlines } from '@ptarmigan/domain/downloads/rules';
import { createAreaIndex } from '@ptarmigan/domain/geo/areaIndex';
import type { MultiPolygon, Ring } from '@ptarmigan/domain/geo/geometry';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createLeafArea, createRectangleRing } from '@/test/support/mapFixtures';
import { createSpecialArea } from '@/test/support/regulationFactories';
import { createSquareRing } from '@/test/support/regulationFixtures';

import { coarsenSpecialAreas, simplifyOutlines } from './simplifyOutlines';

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

/** From 62° N to 63° N. Each offset is east of 150° W, in ten-thousandths of a degree. */
function createBorder(offsets: number[]): Ring {
  return offsets.map((offset, index) => [
    -150 + offset / 10_000,
    62 + index / (offsets.length - 1),
  ]);
}

function createNeighbours(border: Ring) {
  return [
    { id: 'west', geometry: createGeometry([...border, [-151, 63], [-151, 62], border[0]]) },
    {
      id: 'east',
      geometry: createGeometry([[-149, 62], [-149, 63], ...[...border].reverse(), [-149, 62]]),
    },
  ];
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
      const border = createBorder(offsets);
      const { areas } = simplifyOutlines(createNeighbours(border));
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

test('the coarse geometries of two neighbours keep the same vertices of their border', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(1000), { minLength: 100, maxLength: 100 }), (offsets) => {
      const border = createBorder(offsets);
      const [west, east] = simplifyOutlines(createNeighbours(border)).areas.map(
        ({ coarseGeometry }) => coarseGeometry.coordinates.flat(2).map(String),
      );
      const borderKeys = border.map(String);
      expect(borderKeys.filter((key) => west.includes(key))).toEqual(
        borderKeys.filter((key) => east.includes(key)),
      );
    }),
  );
});

test('a coarse geometry leaves out an islet, and keeps an island 10 km wide', () => {
  const geometry = createGeometry(
    createSquareRing(-170, 57, 0.001),
    createSquareRing(-171, 57, 0.1),
  );
  const [{ coarseGeometry }] = simplifyOutlines([{ id: '10', geometry }]).areas;
  expect(coarseGeometry.coordinates).toEqual([[expect.arrayContaining([[-171, 57]])]]);
});

test('a special area keeps its exact geometry beside a much smaller coarse one', () => {
  const geometry = createGeometry(createRadialRing(62, Array(10_000).fill(0.5)));
  const [specialArea] = coarsenSpecialAreas([{ ...createSpecialArea(), geometry }]);
  expect(specialArea.geometry.coordinates.flat(2)).toHaveLength(10_001);
  expect(specialArea.coarseGeometry.coordinates.flat(2).length).toBeLessThan(100);
});

test('a strip 400 m wide along another special area keeps its interior', () => {
  const specialAreas = [
    createRectangleRing(-150, 62, -149.8, 62.0036),
    createRectangleRing(-150, 61.9, -149.8, 62),
  ].map((ring) => createSpecialArea({ geometry: createGeometry(ring) }));
  const [{ coarseGeometry }] = coarsenSpecialAreas(specialAreas);
  const { findArea } = createAreaIndex([{ geometry: coarseGeometry }]);
  expect(findArea({ lat: 62.002, lon: -149.9 })).not.toBeNull();
});

test('the phone keeps the coarse geometry when it joins the outlines with the tree', () => {
  const { geometry, ...leaf } = createLeafArea('12', [[createSquareRing(-144, 62)]]);
  const outlines = simplifyOutlines([{ id: leaf.id, geometry }]);
  expect(joinOutlines(outlines, [leaf]).areas).toMatchObject([{ coarseGeometry: geometry }]);
});
