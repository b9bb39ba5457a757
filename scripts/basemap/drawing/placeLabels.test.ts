import { getLabelledPlaces } from '@ptarmigan/domain/map/labelledPlaces';
import fc from 'fast-check';
import polygonClipping from 'polygon-clipping';
import { expect, test } from 'vitest';

import { groupIntoMetatiles, METATILE_POINTS, projectToMetatile } from '../metatiles';
import { listPlaceBoxes } from '../placeBoxes';
import { listTiles } from '../tileCoverage';
import { listCorners, sampleLine } from './labelGeometry';
import { placeLabels } from './placeLabels';

const DENALI_HIGHWAY_METATILE = { zoom: 10, column: 24, row: 69, tiles: [] };
const ROAD = {
  kind: 'highway',
  name: 'Denali Highway',
  parts: [Float32Array.of(0, 500, 1024, 500)],
};
const PROPERTY_OPTIONS = { numRuns: 20 };

function densifyLine(line: Float32Array) {
  return Float32Array.from(sampleLine(line).flatMap(({ x, y }) => [x, y]));
}

function placeWith(changes) {
  const sources = {
    metatile: DENALI_HIGHWAY_METATILE,
    features: [],
    placeBoxes: [],
    contours: [],
    isOnWater: () => false,
  };
  return placeLabels({ ...sources, ...changes });
}

function generateLabels() {
  const line = fc
    .array(fc.integer({ min: -16, max: 500 }), { minLength: 6, maxLength: 6 })
    .map((values) => Float32Array.from(values));
  const feature = fc.record({
    kind: fc.constantFrom('highway', 'river', 'majorRoad'),
    name: fc.constantFrom('Tok', 'Delta River', 'Richardson Highway'),
    parts: fc.tuple(line),
  });
  const contour = fc.record({
    feet: fc.constantFrom(200, 3000),
    isIndex: fc.boolean(),
    lines: fc.tuple(line.map(densifyLine)),
  });
  return fc
    .record({ features: fc.array(feature, { minLength: 4 }), contours: fc.array(contour) })
    .map(placeWith);
}

function listOverlaps(labels) {
  const toPolygon = (label) => [listCorners(label).map(({ x, y }) => [x, y])];
  return labels.flatMap((label, index) =>
    labels
      .slice(index + 1)
      .filter(
        (other) => polygonClipping.intersection(toPolygon(label), toPolygon(other)).length > 0,
      )
      .map((other) => [label.text, other.text]),
  );
}

test('no two labels overlap', () => {
  fc.assert(
    fc.property(generateLabels(), (labels) => listOverlaps(labels).length === 0),
    PROPERTY_OPTIONS,
  );
});

test("no line's label is cut by the metatile's edge", () => {
  const isInside = ({ x, y }) => Math.min(x, y) >= 0 && Math.max(x, y) <= METATILE_POINTS;
  fc.assert(
    fc.property(generateLabels(), (labels) => labels.flatMap(listCorners).every(isInside)),
    PROPERTY_OPTIONS,
  );
});

test('no label is upside down', () => {
  const isUpright = ({ angle }) => Math.abs(angle) <= Math.PI / 2;
  fc.assert(
    fc.property(generateLabels(), (labels) => labels.every(isUpright)),
    PROPERTY_OPTIONS,
  );
});

test.each([3, 4, 5, 7])('the names of seas and ranges do not overlap at zoom %i', (zoom) => {
  const metatiles = groupIntoMetatiles(listTiles(zoom));
  expect(metatiles.flatMap((metatile) => listOverlaps(placeWith({ metatile })))).toEqual([]);
});

test("a highway is named at least once in a phone's width", () => {
  const positions = placeWith({ features: [ROAD] }).map(({ x }) => x);
  const edges = [0, ...positions.sort((left, right) => left - right), METATILE_POINTS];
  expect(Math.max(...edges.slice(1).map((x, index) => x - edges[index]))).toBeLessThan(320);
});

/** The labels of a road that runs south from 55 points north of a place, and the place's box. */
function placeBesidePlace(metatile, placeKind: string, roadKind: string, roadPoints: number) {
  const place = { name: 'Tangle Lakes', kind: placeKind, lat: 63.4, lon: -145.1 };
  const { x, y } = projectToMetatile(place, metatile);
  const parts = [Float32Array.of(x, y - 55, x, y - 55 + roadPoints)];
  const placeBoxes = listPlaceBoxes(getLabelledPlaces([place]), metatile);
  const labels = placeWith({
    metatile,
    features: [{ ...ROAD, kind: roadKind, parts }],
    placeBoxes,
  });
  return { labels: labels.filter(({ text }) => text === ROAD.name), placeBoxes };
}

test.each([
  { kind: 'community', metatile: { zoom: 7, column: 3, row: 8 } },
  { kind: 'lake', metatile: DENALI_HIGHWAY_METATILE },
])("a highway's name keeps clear of the app's name for a $kind", ({ kind, metatile }) => {
  const { labels, placeBoxes } = placeBesidePlace(metatile, kind, 'highway', 200);
  expect([labels.length, placeBoxes.length]).toEqual([1, 1]);
  expect(listOverlaps([...labels, ...placeBoxes])).toEqual([]);
});

test.each([
  { kind: 'highway', expectedCount: 1 },
  { kind: 'majorRoad', expectedCount: 0 },
])('a $kind with no clear section gets $expectedCount labels', ({ kind, expectedCount }) => {
  const { labels } = placeBesidePlace(DENALI_HIGHWAY_METATILE, 'lake', kind, 110);
  expect(labels).toHaveLength(expectedCount);
});

test('the zoom that the app enlarges has no text', () => {
  expect(placeWith({ metatile: { zoom: 6, column: 1, row: 4 }, features: [ROAD] })).toEqual([]);
});

test('a contour is labelled on land only', () => {
  const contours = [{ feet: 200, isIndex: true, lines: ROAD.parts.map(densifyLine) }];
  const labels = placeWith({ contours, isOnWater: ({ x }) => x < 900 });
  expect(labels.map(({ x }) => x >= 900)).toEqual([true]);
});
