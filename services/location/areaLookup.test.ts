import type { LocationFix, Polygon } from '@ptarmigan/domain/geo/geometry';
import { METERS_PER_DEGREE_LATITUDE } from '@ptarmigan/domain/geo/planarRuler';
import type { LeafArea } from '@ptarmigan/domain/regulations/regulation';
import { expect, test } from 'vitest';

import { createSquareRing } from '@/test/support/regulationFixtures';

import { lookUpArea } from './areaLookup';

function createLeaf(packageId: string, id: string, ...coordinates: Polygon[]): LeafArea {
  const geometry = { type: 'MultiPolygon', coordinates } as const;
  return {
    id,
    level: 'subunit',
    parentId: null,
    name: `Unit ${id}`,
    description: null,
    isLeaf: true,
    geometry,
    packageId,
  };
}

// From south to north along 144.5° W: the sea, 13C from 62°, 20D from 63°, and 20E from 64°.
const AREAS = [
  createLeaf('4', '13C', [createSquareRing(-145, 62)]),
  createLeaf('3', '20D', [createSquareRing(-145, 63)]),
  createLeaf('3', '20E', [createSquareRing(-145, 64), createSquareRing(-144.9, 64.7, 0.2)]),
  createLeaf('4', '10', [createSquareRing(172.5, 52.5)], [createSquareRing(-177, 51.5)]),
];

/** A fix `northMeters` north of latitude `lat`. */
function createFix(lat: number, northMeters: number, accuracyMeters: number) {
  return { lat: lat + northMeters / METERS_PER_DEGREE_LATITUDE, lon: -144.5, accuracyMeters };
}

const FIX_IN_20D = createFix(63.5, 0, 10);

function createLookup(heldRegionIds = ['3', '4'], overrides = {}) {
  const source = {
    outlines: { areas: AREAS, outlineErrorMeters: 500 },
    movedLeafIds: [],
    loadBoundaries: async (leafIds: string[]) =>
      AREAS.filter(
        ({ id, packageId }) => leafIds.includes(id) && heldRegionIds.includes(packageId),
      ),
    ...overrides,
  };
  return { lookUpArea: (fix: LocationFix) => lookUpArea(fix, source) };
}

function createCandidates(...areaIds: string[]) {
  return areaIds.map((id) => ({ area: { id } }));
}

test('a good fix gives its subunit, without the geometry', async () => {
  expect(await createLookup().lookUpArea(FIX_IN_20D)).toEqual({
    status: 'found',
    area: { id: '20D', name: 'Unit 20D', packageId: '3' },
  });
});

test('an accuracy of exactly 500 m needs no confirmation', async () => {
  const result = await createLookup().lookUpArea(createFix(63.5, 0, 500));
  expect(result.status).toBe('found');
});

test('an accuracy worse than 500 m needs confirmation, even far from a boundary', async () => {
  const result = await createLookup().lookUpArea(createFix(63.5, 0, 501));
  expect(result).toMatchObject({ reason: 'lowAccuracy', candidates: createCandidates('20D') });
});

test('a fix 80 m from a boundary and accurate to 150 m offers both subunits', async () => {
  const result = await createLookup().lookUpArea(createFix(64, 80, 150));
  expect(result).toMatchObject({
    reason: 'nearBoundary',
    candidates: createCandidates('20E', '20D'),
  });
});

test('a fix 80 m from a full boundary and accurate to 50 m needs no confirmation', async () => {
  const result = await createLookup().lookUpArea(createFix(64, 80, 50));
  expect(result).toMatchObject({ status: 'found', area: { id: '20E' } });
});

test("with only outlines, the circle is widened by the outlines' error", async () => {
  const result = await createLookup([]).lookUpArea(createFix(64, 540, 50));
  expect(result).toMatchObject({ candidates: createCandidates('20E', '20D') });
});

test('outlines suffice beyond their error', async () => {
  const result = await createLookup([]).lookUpArea(createFix(64, 560, 50));
  expect(result).toMatchObject({ status: 'found', area: { id: '20E' } });
});

test('a neighbour in a region that is not held is offered from its outline', async () => {
  expect(await createLookup(['3']).lookUpArea(createFix(63, 80, 150))).toMatchObject({
    candidates: [
      { area: { id: '20D' }, isFromOutline: false },
      { area: { id: '13C' }, isFromOutline: true },
    ],
  });
});

test('a fix just off the coast offers the unit that its circle touches', async () => {
  const result = await createLookup().lookUpArea(createFix(62, -20, 50));
  expect(result).toMatchObject({ status: 'uncertain', candidates: createCandidates('13C') });
});

test('a fix on Attu, at 173° E, is in Unit 10', async () => {
  const result = await createLookup().lookUpArea({ lat: 52.9, lon: 173, accuracyMeters: 10 });
  expect(result).toMatchObject({ status: 'found', area: { id: '10' } });
});

test.each([
  ["in a polygon's hole", 64.8, -144.8],
  ['at sea', 58, -147],
  ['in Seattle', 47.6, -122.3],
])('a fix %s is outside every area', async (_description, lat, lon) => {
  const result = await createLookup().lookUpArea({ lat, lon, accuracyMeters: 10 });
  expect(result).toEqual({ status: 'outside' });
});

test('without outlines the result is "unavailable", not "outside"', async () => {
  const lookup = createLookup([], { outlines: { areas: [], outlineErrorMeters: 0 } });
  expect(await lookup.lookUpArea(FIX_IN_20D)).toEqual({ status: 'unavailable' });
});

test('an outdated outline is trusted where its exact boundary confirms it', async () => {
  const lookup = createLookup(['3'], { movedLeafIds: ['20D'] });
  expect(await lookup.lookUpArea(FIX_IN_20D)).toMatchObject({ area: { id: '20D' } });
});

test('a fix that its subunit has moved away from is "unavailable", not "outside"', async () => {
  const loadBoundaries = async () => [createLeaf('3', '20D', [createSquareRing(-147, 63)])];
  const lookup = createLookup(['3'], { movedLeafIds: ['20D'], loadBoundaries });
  expect(await lookup.lookUpArea(FIX_IN_20D)).toEqual({ status: 'unavailable' });
});
