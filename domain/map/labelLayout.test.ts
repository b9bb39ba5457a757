import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  createBoxPolygon,
  createLeafArea,
  generateCamera,
  prepareView,
  VIEWPORT,
} from '@/test/support/mapFixtures';

import { createAreaIndex } from '../geo/areaIndex';
import type { Place } from '../regulations/regulation';
import { projectToPoints, projectToViewport, type MapCamera } from './camera';
import { computeLabelBox, type ScreenBox } from './labelBox';
import { layOutLabels } from './labelLayout';
import { getLabelledPlaces } from './labelledPlaces';
import { indexTextBoxes, listTextObstacles, overlapsText, type TextBox } from './textBoxes';

const GRID_LIMITS = { west: -160, south: 60, east: -144, north: 68 };
const GRID_AREAS = Array.from({ length: 64 }, (_, index) =>
  createLeafArea(`${index + 10}A`, [
    createBoxPolygon(-160 + 2 * (index % 8), 60 + Math.floor(index / 8), 2, 1),
  ]),
);
const ANCHORAGE = { lat: 61.22, lon: -149.9 };
const MAX_TILE_ZOOM = 10;

function createPlace(name: string, kind = 'community'): Place {
  return { name, altNames: [], kind, ...ANCHORAGE, areaId: null };
}

/** A gazetteer of 4,000 creeks, lakes and peaks over the grid. */
const GAZETTEER = Array.from({ length: 4000 }, (_, index) => ({
  ...createPlace(`Feature ${index}`, ['stream', 'lake', 'summit'][index % 3]),
  lat: 60 + ((index * 0.618034) % 1) * 8,
  lon: -160 + (index / 4000) * 16,
}));

function listLabels(
  camera: MapCamera,
  {
    areas = GRID_AREAS,
    places = [] as Place[],
    specialAreaShapes = [],
    textBoxes = [] as TextBox[],
    marker = null,
    position = null,
    coveredBoxes = [] as ScreenBox[],
  } = {},
) {
  const geometry = prepareView({ outlines: { areas, outlineErrorMeters: 500 } }, camera);
  const sources = {
    ...geometry,
    specialAreaShapes,
    places: getLabelledPlaces(places),
    textBoxes: indexTextBoxes(textBoxes, MAX_TILE_ZOOM),
    marker,
    position,
    coveredBoxes,
  };
  return layOutLabels(sources, camera, VIEWPORT).map((label) => ({
    ...label,
    box: computeLabelBox(label, projectToViewport(label.coordinate, camera, VIEWPORT)),
  }));
}

function doBoxesOverlap(first: ScreenBox, second: ScreenBox) {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

function createTextBox(
  center,
  zoom: number,
  { width = 90, height = 9, degrees = 0 } = {},
): TextBox {
  const { x, y } = projectToPoints(center, zoom);
  return [zoom, x, y, width, height, degrees];
}

function coversText(box: ScreenBox, textBoxes: TextBox[], camera: MapCamera) {
  const obstacles = listTextObstacles(indexTextBoxes(textBoxes, MAX_TILE_ZOOM), camera, VIEWPORT);
  return obstacles.some((text) => overlapsText(box, text));
}

function listPlaceNames(zoom: number, places: Place[]) {
  return listLabels({ center: ANCHORAGE, zoom }, { areas: [], places }).map(({ text }) => text);
}

test('an area’s label lies inside that area', () => {
  const { findArea } = createAreaIndex(GRID_AREAS);
  fc.assert(
    fc.property(generateCamera(GRID_LIMITS), (camera) => {
      const labels = listLabels(camera);
      expect(labels).not.toEqual([]);
      for (const { text, coordinate } of labels) expect(findArea(coordinate)?.id).toBe(text);
    }),
  );
});

test('no label overlaps another label or a control', () => {
  const control = { left: 150, top: 280, right: 240, bottom: 380 };
  fc.assert(
    fc.property(generateCamera(GRID_LIMITS), (camera) => {
      const labels = listLabels(camera, { places: GAZETTEER, coveredBoxes: [control] });
      const boxes = [control, ...labels.map(({ box }) => box)];
      return boxes.every((box) =>
        boxes.every((other) => other === box || !doBoxesOverlap(box, other)),
      );
    }),
  );
});

test('far inside an area, at the closest zoom, the area is labelled', () => {
  expect(listLabels({ center: { lat: 60.5, lon: -159 }, zoom: 15 })).toMatchObject([
    { text: '10A' },
  ]);
});

test('close up at a boundary, the areas on both sides are labelled', () => {
  const labels = listLabels({ center: { lat: 60.8, lon: -158 }, zoom: 11 });
  expect(labels.map(({ text }) => text).sort()).toEqual(['10A', '11A']);
});

test('close up, the labels of a unit and a special area leave room for a town', () => {
  const position = { lat: 64.1, lon: -141.936 };
  const camera = { center: position, zoom: 10 };
  const unit = createLeafArea('20E', [createBoxPolygon(-143, 63.5, 2, 2)]);
  const shape = { area: unit, polygons: unit.geometry.coordinates };
  const sources = {
    areaShapes: [shape],
    specialAreaShapes: [{ ...shape, area: { id: 'park', name: 'Birch Park', effect: 'closed' } }],
    places: getLabelledPlaces([{ ...createPlace('Chicken'), ...position, lat: 64.073 }]),
    textBoxes: indexTextBoxes([], MAX_TILE_ZOOM),
    marker: null,
    position,
    coveredBoxes: [{ left: 185, top: 320, right: 205, bottom: 340 }],
  };

  const labels = layOutLabels(sources, camera, VIEWPORT);

  expect(labels.map(({ text }) => text)).toEqual(['20E', 'Birch Park', 'Chicken']);
});

test('a label avoids its area’s hole', () => {
  const areas = [
    createLeafArea('13A', [
      [...createBoxPolygon(-152, 60, 4, 2), ...createBoxPolygon(-151, 60.5, 2, 1)],
    ]),
  ];

  const [label] = listLabels({ center: ANCHORAGE, zoom: 6 }, { areas });

  expect(createAreaIndex(areas).findArea(label!.coordinate)?.id).toBe('13A');
});

test('a narrow area is labelled although its only wide part is covered', () => {
  const strip = createBoxPolygon(-150.15, 60.7, 0.5, 1.05);
  const lobe = createBoxPolygon(-150.3, 61.75, 0.8, 0.5);
  const area = { id: 'park', name: 'Birch Creek National Park', effect: 'closed' };
  const sources = {
    areas: [],
    specialAreaShapes: [{ area, polygons: [strip, lobe] }],
    coveredBoxes: [{ left: 0, top: 0, right: VIEWPORT.width, bottom: 130 }],
  };
  expect(listLabels({ center: ANCHORAGE, zoom: 8 }, sources)).toMatchObject([{ kind: 'closed' }]);
});

test('an island beyond 180° is labelled from a camera on the other side', () => {
  const areas = [createLeafArea('10', [createBoxPolygon(179, 51.5, 0.5, 0.3)])];
  expect(listLabels({ center: { lat: 51.7, lon: -179.5 }, zoom: 6 }, { areas })).toMatchObject([
    { text: '10', coordinate: { lon: expect.closeTo(179.25) } },
  ]);
});

test('at the scale of the state, a minor community is not named', () => {
  expect(listPlaceNames(4, [createPlace('Anchorage')])).toEqual(['Anchorage']);
  expect(listPlaceNames(4, [createPlace('Abbott Loop')])).toEqual([]);
});

test('a main town takes precedence over a community that it would overlap', () => {
  expect(listPlaceNames(7, [createPlace('Abbott Loop'), createPlace('Anchorage')])).toEqual([
    'Anchorage',
  ]);
});

test.each([
  ['Ship Creek', 'stream', 'Ship Creek'],
  ['Hood, Lake', 'lake', 'Lake Hood'],
  ['Gordon Lyon, Mount', 'summit', 'Mount Gordon Lyon'],
])('close up, %s is named', (name, kind, expectedText) => {
  expect(listPlaceNames(12, [createPlace(name, kind), ...GAZETTEER])).toContain(expectedText);
});

test('at the scale of a unit, features are named from a short list but not from a gazetteer', () => {
  const peak = createPlace('Flattop Mountain', 'summit');
  expect(listPlaceNames(7, [peak])).toEqual(['Flattop Mountain']);
  expect(listPlaceNames(7, [peak, ...GAZETTEER])).toEqual([]);
});

test.each([4, 7])('at zoom %i, a best-known peak is named from a gazetteer', (zoom) => {
  const peak = createPlace('Hayes, Mount', 'summit');
  expect(listPlaceNames(zoom, [peak, ...GAZETTEER])).toEqual(['Mount Hayes']);
});

test('at the closest zoom, the nearest place in each direction is pointed to', () => {
  const places = [
    { ...createPlace('Far Lake', 'lake'), lat: 61.3 },
    { ...createPlace('Otter Lake', 'lake'), lat: 61.25 },
    { ...createPlace('Gordon Lyon, Mount', 'summit'), lon: -149.6 },
  ];

  const labels = listLabels(
    { center: ANCHORAGE, zoom: 15 },
    { areas: [], places, position: ANCHORAGE },
  );

  expect(labels).toMatchObject([
    { text: 'Otter Lake 2.1\u00a0mi', bearingDegrees: 360, box: { top: expect.closeTo(6) } },
    {
      text: 'Mount Gordon Lyon 10\u00a0mi',
      bearingDegrees: 90,
      box: { right: expect.closeTo(VIEWPORT.width - 6) },
    },
  ]);
});

test('a place too near the edge for its name is pointed to', () => {
  const places = [{ ...createPlace('Westchester Lagoon', 'lake'), lon: -149.908 }];
  const labels = listLabels(
    { center: ANCHORAGE, zoom: 15 },
    { areas: [], places, position: ANCHORAGE },
  );
  expect(labels).toMatchObject([{ kind: 'pointer', bearingDegrees: 270 }]);
});

test('an unnamed place in view does not suppress the pointer to a farther one', () => {
  const sources = {
    areas: [],
    places: [
      { ...createPlace('Government Hill', 'summit'), lat: 61.222 },
      { ...createPlace('Otter Lake', 'lake'), lat: 61.25 },
    ],
    position: ANCHORAGE,
    coveredBoxes: [{ left: 150, top: 200, right: 240, bottom: 270 }],
  };
  const labels = listLabels({ center: ANCHORAGE, zoom: 15 }, sources);
  expect(labels).toMatchObject([{ id: 'pointer/Otter Lake' }]);
});

test('close up, a peak beside the position’s dot is named, and not also pointed to', () => {
  const sources = {
    areas: [],
    places: [{ ...createPlace('Government Hill', 'summit'), lon: -149.899 }],
    position: ANCHORAGE,
    coveredBoxes: [{ left: 185, top: 320, right: 205, bottom: 340 }],
  };
  expect(listLabels({ center: ANCHORAGE, zoom: 15 }, sources)).toMatchObject([{ kind: 'peak' }]);
});

test('zoomed out, a lake beside the position is not pointed to from the edge', () => {
  const places = [{ ...createPlace('Otter Lake', 'lake'), lat: 61.25 }, ...GAZETTEER];
  const sources = { areas: [], places, position: ANCHORAGE };
  expect(listLabels({ center: ANCHORAGE, zoom: 7 }, sources)).toEqual([]);
});

test('no place is pointed to from a position that is out of view', () => {
  const sources = {
    areas: [],
    places: [{ ...createPlace('Otter Lake', 'lake'), lat: 61.25 }],
    position: { ...ANCHORAGE, lat: 61.2 },
  };
  expect(listLabels({ center: ANCHORAGE, zoom: 15 }, sources)).toEqual([]);
});

test('a marked place keeps its name, although its pin covers the spot', () => {
  const labels = listLabels(
    { center: ANCHORAGE, zoom: 12 },
    {
      places: [createPlace('Ship Creek', 'stream')],
      marker: ANCHORAGE,
      coveredBoxes: [{ left: 185, top: 296, right: 205, bottom: 330 }],
    },
  );
  expect(labels.map(({ text }) => text)).toContain('Ship Creek');
});

test('a town beside the position’s dot is named clear of the dot', () => {
  const dotBox = { left: 185, top: 320, right: 205, bottom: 340 };
  const offset = fc.integer({ min: -100, max: 100 }).map((value) => value / 10_000);
  fc.assert(
    fc.property(offset, offset, (north, east) => {
      const position = { lat: ANCHORAGE.lat + north, lon: ANCHORAGE.lon + east };
      const labels = listLabels(
        { center: position, zoom: 11 },
        { areas: [], places: [createPlace('Anchorage')], position, coveredBoxes: [dotBox] },
      );
      expect(labels.map(({ box }) => doBoxesOverlap(box, dotBox))).toEqual([false]);
    }),
  );
});

test('a place that is listed twice is named once', () => {
  const creek = createPlace('Ship Creek', 'stream');
  expect(listPlaceNames(11, [creek, { ...creek, lat: 61.26 }])).toEqual(['Ship Creek']);
});

test('a census area has no label', () => {
  expect(listPlaceNames(11, [createPlace('Anchorage Census Area', 'census')])).toEqual([]);
});

test('the labels of a unit and a special area move off a tile’s name, at any angle and scale', () => {
  const polygons = [createBoxPolygon(-152, 60, 4, 2.5)];
  const areas = [createLeafArea('14C', polygons)];
  const specialAreaShapes = [{ area: { id: 'park', name: 'Park', effect: 'closed' }, polygons }];
  fc.assert(
    fc.property(
      fc.integer({ min: 10, max: 13 }),
      fc.integer({ min: -90, max: 90 }),
      (zoom, degrees) => {
        const camera = { center: ANCHORAGE, zoom };
        const textBoxes = [createTextBox(ANCHORAGE, MAX_TILE_ZOOM, { degrees })];
        const labels = listLabels(camera, { areas, specialAreaShapes, textBoxes });
        expect(labels.map(({ box }) => coversText(box, textBoxes, camera))).toEqual([false, false]);
      },
    ),
  );
});

test('a unit that lies wholly under a tile’s name is still labelled', () => {
  const areas = [createLeafArea('14C', [createBoxPolygon(-150.1, 61.12, 0.4, 0.2)])];
  const textBoxes = [createTextBox(ANCHORAGE, 7, { height: 40 })];
  expect(listLabels({ center: ANCHORAGE, zoom: 7 }, { areas, textBoxes })).toMatchObject([
    { text: '14C' },
  ]);
});

test('a unit that barely enters the view yields to a tile’s name', () => {
  const areas = [createLeafArea('6D', [createBoxPolygon(-148.08, 61.12, 1, 0.2)])];
  const camera = { center: ANCHORAGE, zoom: 7 };
  const [label] = listLabels(camera, { areas });
  const textBoxes = [createTextBox(label.coordinate, 7, { height: 60 })];
  expect(listLabels(camera, { areas, textBoxes })).toEqual([]);
});

test.each([
  { name: 'High Valley', kind: 'valley', expectedCount: 0 },
  { name: 'Anchorage', kind: 'community', expectedCount: 1 },
])('on a tile’s name, $name gets $expectedCount labels', ({ name, kind, expectedCount }) => {
  const textBoxes = [createTextBox(ANCHORAGE, MAX_TILE_ZOOM)];
  const sources = { areas: [], places: [createPlace(name, kind)], textBoxes };
  expect(listLabels({ center: ANCHORAGE, zoom: 11 }, sources)).toHaveLength(expectedCount);
});

test('the name of the town at the position moves off a tile’s name', () => {
  const camera = { center: ANCHORAGE, zoom: 10 };
  const textBoxes = [createTextBox({ ...ANCHORAGE, lat: 61.21 }, 10)];
  const sources = { areas: [], places: [createPlace('Spenard')], position: ANCHORAGE, textBoxes };
  expect(listLabels(camera, sources)).toMatchObject([{ text: 'Spenard', nameOffset: -12 }]);
});

test('a lone lake is named although hundreds of creeks crowd another part of the view', () => {
  const creeks = Array.from({ length: 300 }, (_, index) => createPlace(`Creek ${index}`, 'stream'));
  const lake = { ...createPlace('Otter Lake', 'lake'), lat: 61.3 };
  expect(listPlaceNames(10, [...creeks, lake])).toEqual(['Creek 0', 'Otter Lake']);
});
