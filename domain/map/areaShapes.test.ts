import { expect, test } from 'vitest';

import { createBoxPolygon, createLeafArea, VIEWPORT } from '@/test/support/mapFixtures';

import type { Polygon } from '../geo/geometry';
import { buildAreaShapes, selectDrawnShapes } from './areaShapes';

const MAIN_ISLAND = createBoxPolygon(-154, 57, 2, 1);
const ISLET = createBoxPolygon(-151.9, 57.5, 0.02, 0.01);
const KODIAK = { lat: 57.5, lon: -152 };

function listDrawnPolygons(polygons: Polygon[], zoom: number, center = KODIAK) {
  const shapes = buildAreaShapes([createLeafArea('8', polygons)]);
  return selectDrawnShapes(shapes, { center, zoom }, VIEWPORT).map(({ rings }) => rings);
}

test('an islet is drawn once it is large enough to see', () => {
  expect(listDrawnPolygons([ISLET, MAIN_ISLAND], 4)).toEqual([MAIN_ISLAND]);
  expect(listDrawnPolygons([ISLET, MAIN_ISLAND], 8)).toEqual([MAIN_ISLAND, ISLET]);
});

test('far from the viewport, only an area’s largest polygon is drawn', () => {
  expect(listDrawnPolygons([ISLET, MAIN_ISLAND], 8, { lat: 70, lon: -150 })).toEqual([MAIN_ISLAND]);
});

test('thousands of islets give a bounded number of polygons', () => {
  const islets = Array.from({ length: 3000 }, () => ISLET);
  expect(listDrawnPolygons([MAIN_ISLAND, ...islets], 8)).toHaveLength(121);
});
