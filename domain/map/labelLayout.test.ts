import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  createBoxPolygon,
  createLeafArea,
  generateCamera,
  VIEWPORT,
} from '@/test/support/mapFixtures';

import { createAreaIndex } from '../geo/areaIndex';
import type { Place } from '../regulations/regulation';
import { buildAreaShapes } from './areaShapes';
import { projectToViewport, type MapCamera } from './camera';
import { layOutLabels, listCommunityLabels } from './labelLayout';

const GRID_LIMITS = { west: -160, south: 60, east: -144, north: 68 };
const GRID_AREAS = Array.from({ length: 64 }, (_, index) =>
  createLeafArea(`${index + 10}A`, [
    createBoxPolygon(-160 + 2 * (index % 8), 60 + Math.floor(index / 8), 2, 1),
  ]),
);
const ANCHORAGE = { lat: 61.22, lon: -149.9 };

function createPlace(name: string, kind = 'community'): Place {
  return { name, altNames: [], kind, ...ANCHORAGE, areaId: null };
}

function listLabels(camera: MapCamera, { areas = GRID_AREAS, places = [] as Place[] } = {}) {
  const sources = {
    shapes: buildAreaShapes(areas),
    areaIndex: createAreaIndex(areas),
    communityLabels: listCommunityLabels(places),
  };
  return layOutLabels(sources, camera, VIEWPORT);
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

test('no two labels overlap', () => {
  const labelSize = { width: 34, height: 18 };
  fc.assert(
    fc.property(generateCamera(GRID_LIMITS), (camera) => {
      const points = listLabels(camera).map(({ coordinate }) =>
        projectToViewport(coordinate, camera, VIEWPORT),
      );
      for (const point of points) {
        const overlappingPoints = points.filter(
          ({ x, y }) =>
            Math.abs(x - point.x) < labelSize.width && Math.abs(y - point.y) < labelSize.height,
        );
        expect(overlappingPoints).toEqual([point]);
      }
    }),
  );
});

test('close up at a boundary, the areas on both sides are labelled', () => {
  const labels = listLabels({ center: { lat: 60.8, lon: -158 }, zoom: 11 });
  expect(labels.map(({ text }) => text).sort()).toEqual(['10A', '11A']);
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

test('an island beyond 180° is labelled from a camera on the other side', () => {
  const areas = [createLeafArea('10', [createBoxPolygon(179, 51.5, 0.5, 0.3)])];
  expect(listLabels({ center: { lat: 51.7, lon: -179.5 }, zoom: 6 }, { areas })).toMatchObject([
    { text: '10' },
  ]);
});

test('communities are named only above the zooms whose tiles name the towns', () => {
  expect(listPlaceNames(5.4, [createPlace('Anchorage')])).toEqual([]);
  expect(listPlaceNames(5.5, [createPlace('Anchorage')])).toEqual(['Anchorage']);
});

test('a main town takes precedence over a community that it would overlap', () => {
  expect(listPlaceNames(7, [createPlace('Abbott Loop'), createPlace('Anchorage')])).toEqual([
    'Anchorage',
  ]);
});

test('a place that is not a community has no label', () => {
  expect(listPlaceNames(7, [createPlace('Ship Creek', 'stream')])).toEqual([]);
});
