import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createBoxPolygon, createLeafArea, prepareView } from '@/test/support/mapFixtures';
import { createSpecialArea } from '@/test/support/regulationFactories';

import { resolveFix } from '../geo/areaResolution';
import type { Coordinate, Position } from '../geo/geometry';
import type { Line } from './borderTracer';
import { MAX_ZOOM, TILE_POINTS } from './camera';
import { countVertices, EXACT_BOUNDARY_ZOOM } from './mapGeometry';
import { projectCoordinate } from './tileGrid';

const BORDER_POINT = { lat: 65.5, lon: -148 };

/** 20F and 20B, west and east of `border`, which runs from 65° N to 66° N. */
function createNeighbours(border: Position[]) {
  const createSide = (id: string, lon: number) =>
    createLeafArea(id, [[[...border, [lon, 66], [lon, 65], border[0]!]]]);
  const west = createSide('20F', -151);
  const east = createSide('20B', -145);
  east.geometry.coordinates[0]![0]!.reverse();
  return [west, east];
}

/** A border from 149° W to 147° W, with each inner vertex moved east by one of `lonOffsets`. */
function createBorder(lonOffsets: number[]): Position[] {
  return [0, ...lonOffsets, 0].map((offset, index, { length }) => {
    const fraction = index / (length - 1);
    return [-149 + 2 * fraction + offset, 65 + fraction];
  });
}

const OUTLINES = { areas: createNeighbours(createBorder([])), outlineErrorMeters: 500 };
const WINDING_AREAS = createNeighbours(
  createBorder(Array.from({ length: 3000 }, (_, index) => 0.008 * Math.sin(index / 9))),
);

/** The longitudes at which `lines` cross latitude `lat`. */
function listCrossings(lines: Line[], lat: number) {
  return lines.flatMap((line) =>
    line.slice(1).flatMap(([endLon, endLat], index) => {
      const [startLon, startLat] = line[index]!;
      if (startLat > lat === endLat > lat) return [];
      return startLon + ((endLon - startLon) * (lat - startLat)) / (endLat - startLat);
    }),
  );
}

/** As `listCrossings`, for segments that a map view draws straight in Web Mercator. */
function listDrawnCrossings(lines: Line[], lat: number) {
  const projectLatitude = (value: number) => projectCoordinate({ lat: value, lon: 0 }, 0).y;
  return listCrossings(
    lines.map((line) => line.map(([lon, vertexLat]) => [lon, projectLatitude(vertexLat)])),
    projectLatitude(lat),
  );
}

/** From one straight segment 140 km long to 3,000 winding ones, within 400 m of the outline. */
const generatedBorder = fc
  .record({
    vertexCount: fc.constantFrom(0, 3, 40, 3000),
    waveCount: fc.integer({ min: 1, max: 50 }),
  })
  .map(({ vertexCount, waveCount }) =>
    createBorder(
      Array.from(
        { length: vertexCount },
        (_, index) => 0.008 * Math.sin((2 * Math.PI * waveCount * index) / vertexCount + 1),
      ),
    ),
  );

test('near a boundary, the area drawn under the dot is the one that opens', () => {
  fc.assert(
    fc.property(
      generatedBorder,
      fc.integer({ min: 652_000, max: 658_000 }).map((value) => value / 10_000 + 1e-7),
      fc.integer({ min: 4 * EXACT_BOUNDARY_ZOOM, max: 4 * MAX_ZOOM }).map((value) => value / 4),
      fc.constantFrom(-20, -5, -2, 2, 5, 20),
      (border, lat, zoom, offsetSteps) => {
        // The nearest dot is 2 points from the line, or 4 below zoom 11. Its own radius is 10.
        const lonPerStep = ((zoom < 11 ? 2 : 1) * 360) / (TILE_POINTS * 2 ** zoom);
        const dot = { lat, lon: listCrossings([border], lat)[0]! + offsetSteps * lonPerStep };
        const exactAreas = createNeighbours(border);

        const { lines } = prepareView({ outlines: OUTLINES, exactAreas }, { center: dot, zoom });

        const [drawnLon, ...otherCrossings] = listDrawnCrossings(lines.boundary, lat);
        expect(otherCrossings).toEqual([]);
        expect(resolveFix({ ...dot, accuracyMeters: 0 }, OUTLINES, exactAreas)).toMatchObject({
          area: { id: dot.lon < drawnLon! ? '20F' : '20B' },
        });
      },
    ),
  );
});

test.each([
  { name: 'an outline', zoom: 9 },
  { name: 'an exact boundary', zoom: 11 },
])('$name that two areas share is drawn once', ({ zoom }) => {
  const { lines } = prepareView(
    { outlines: OUTLINES, exactAreas: WINDING_AREAS },
    { center: BORDER_POINT, zoom },
  );
  for (const lat of [65.451, 65.501, 65.551]) {
    expect(listCrossings(lines.boundary, lat)).toHaveLength(1);
  }
});

test('an exact boundary also replaces the outline of a neighbour that is not downloaded', () => {
  const { lines } = prepareView(
    { outlines: OUTLINES, exactAreas: WINDING_AREAS.slice(0, 1) },
    { center: BORDER_POINT, zoom: 12 },
  );
  expect(lines.boundary).not.toEqual([]);
  expect(lines.approximate).toEqual([]);
});

test('close up, an outline is drawn as approximate', () => {
  const { lines } = prepareView({ outlines: OUTLINES }, { center: BORDER_POINT, zoom: 12 });
  expect(lines).toMatchObject({ boundary: [], approximate: [expect.anything()] });
});

test('an island that is cut at 180° is drawn on both sides, without the cut', () => {
  const polygons = [
    createBoxPolygon(179.8, 51.9, 0.2, 0.2),
    createBoxPolygon(-180, 51.9, 0.2, 0.2),
  ];
  const outlines = { areas: [createLeafArea('10', polygons)], outlineErrorMeters: 500 };
  const { lines } = prepareView({ outlines }, { center: { lat: 52, lon: 179.9 }, zoom: 8 });
  expect(listCrossings(lines.boundary, 52.01).sort()).toEqual([-179.8, 179.8]);
});

function createIslets(isletCount: number, width: number) {
  return Array.from({ length: isletCount }, (_, index) =>
    createBoxPolygon(-153 + 0.05 * (index % 40), 57 + 0.03 * Math.floor(index / 40), width, 0.02),
  );
}

function countDrawnIslands(isletCount: number, zoom: number) {
  const islets = createIslets(isletCount, 0.04);
  const areas = [createLeafArea('8', [createBoxPolygon(-153, 56, 2, 0.9), ...islets])];
  const { areaShapes } = prepareView(
    { outlines: { areas, outlineErrorMeters: 500 } },
    { center: { lat: 57, lon: -152.5 }, zoom },
  );
  return areaShapes[0]!.polygons.length - 1;
}

test('an islet is drawn once it is large enough to see', () => {
  expect([countDrawnIslands(1, 4), countDrawnIslands(1, 9)]).toEqual([0, 1]);
});

test('thousands of islets give a bounded number of shapes', () => {
  expect(countDrawnIslands(3000, 9)).toBe(80);
});

test('a refuge’s larger islets do not displace those of a closed area', () => {
  const createArchipelago = (effect: 'closed' | 'info', isletCount: number, width: number) => {
    const geometry = { type: 'MultiPolygon', coordinates: createIslets(isletCount, width) };
    return createSpecialArea({ id: effect, effect, geometry });
  };
  const specialAreas = [
    createArchipelago('info', 3000, 0.048),
    createArchipelago('closed', 12, 0.04),
  ];

  const { fills } = prepareView({ specialAreas }, { center: { lat: 57, lon: -152.7 }, zoom: 9 });

  expect(fills.closed).toHaveLength(12);
});

test('a very long border is coarsened to at most 10,000 vertices', () => {
  const areas = createNeighbours(
    createBorder(Array.from({ length: 200_000 }, (_, index) => 0.6 * Math.sin(index / 60))),
  );
  const { lines, fills } = prepareView(
    {
      outlines: OUTLINES,
      exactAreas: areas,
      specialAreas: [createSpecialArea({ effect: 'closed', geometry: areas[0]!.geometry })],
    },
    { center: BORDER_POINT, zoom: 11 },
  );
  const vertexCount = countVertices([
    ...Object.values(lines).flat(),
    ...Object.values(fills).flat(2),
  ]);
  expect(vertexCount).toBeGreaterThan(1000);
  expect(vertexCount).toBeLessThanOrEqual(10_000);
});

function createSpecialAreaView(center: Coordinate, zoom: number) {
  const specialAreas = [
    createSpecialArea({ id: 'preserve', effect: 'info', geometry: WINDING_AREAS[0]!.geometry }),
    createSpecialArea({ id: 'park', effect: 'closed', geometry: WINDING_AREAS[1]!.geometry }),
  ];
  return prepareView({ specialAreas }, { center, zoom });
}

test('a border between special areas is drawn with the more restrictive effect', () => {
  const { lines } = createSpecialAreaView(BORDER_POINT, 11);
  expect(listCrossings(lines.closed, 65.501)).toHaveLength(1);
  expect(listCrossings(lines.info, 65.501)).toEqual([]);
});

test('a closed area is tinted even when none of its border is in view', () => {
  const { lines, fills } = createSpecialAreaView({ lat: 65.5, lon: -146 }, 14);
  expect(lines.closed).toEqual([]);
  expect(fills.closed).toHaveLength(1);
});

test('a downloaded area is tinted at the scale of the state, but not of a unit', () => {
  const countTints = (zoom: number) =>
    prepareView({ outlines: OUTLINES, downloadedIds: ['20B'] }, { center: BORDER_POINT, zoom })
      .fills.downloaded.length;
  expect([countTints(4), countTints(7)]).toEqual([1, 0]);
});

/** The west side is at 148° W, and at 148.004° W in the coarse geometry. */
const GEOMETRIES = {
  geometry: { type: 'MultiPolygon', coordinates: [createBoxPolygon(-148, 65, 9, 1)] },
  coarseGeometry: { type: 'MultiPolygon', coordinates: [createBoxPolygon(-148.004, 65, 9, 1)] },
};

test.each([
  { zoom: 7.25, expectedLon: -148.004 },
  { zoom: 7.5, expectedLon: -148 },
])(
  'at zoom $zoom, a leaf with a coarse geometry is drawn at $expectedLon',
  ({ zoom, expectedLon }) => {
    const outlines = {
      areas: [{ ...createLeafArea('20B', []), ...GEOMETRIES }],
      outlineErrorMeters: 500,
    };
    const { lines } = prepareView({ outlines }, { center: BORDER_POINT, zoom });
    expect(listCrossings(lines.boundary, 65.501)).toEqual([expectedLon]);
  },
);

test.each([
  { zoom: 9.25, expectedLon: -148.004 },
  { zoom: EXACT_BOUNDARY_ZOOM, expectedLon: -148 },
])(
  'at zoom $zoom, a special area with a coarse geometry is drawn at $expectedLon',
  ({ zoom, expectedLon }) => {
    const specialAreas = [createSpecialArea(GEOMETRIES)];
    const { lines } = prepareView({ specialAreas }, { center: BORDER_POINT, zoom });
    expect(listCrossings(lines.closed, 65.501)).toEqual([expectedLon]);
  },
);
