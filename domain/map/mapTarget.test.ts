import { expect, test } from 'vitest';

import { createBoxPolygon, createLeafArea, VIEWPORT } from '@/test/support/mapFixtures';

import type { RegArea } from '../regulations/regulation';
import { frameTarget, parseMapTarget } from './mapTarget';

const UNIT_12 = createLeafArea('12', [createBoxPolygon(-144, 62, 3, 1)]);
const UNIT_20E = createLeafArea('20E', [createBoxPolygon(-144, 63, 3, 2)], 'region-3-unit-20');
const OUTLINES = [UNIT_20E, UNIT_12];
const BRANCH = { description: null, isLeaf: false, packageId: '3' };
const AREAS: RegArea[] = [
  { ...BRANCH, id: 'region-3', level: 'region', parentId: null, name: 'Interior' },
  { ...BRANCH, id: 'region-3-unit-20', level: 'unit', parentId: 'region-3', name: 'Unit 20' },
  UNIT_12,
  UNIT_20E,
];

test('a subunit’s id targets that subunit, in either case', () => {
  expect(parseMapTarget({ area: '20e' }, AREAS, OUTLINES)).toEqual({
    kind: 'areas',
    name: 'Unit 20E',
    areas: [UNIT_20E],
  });
});

test('a region’s id targets every leaf area below it', () => {
  expect(parseMapTarget({ area: 'region-3' }, AREAS, OUTLINES)).toMatchObject({
    areas: [UNIT_20E, UNIT_12],
  });
});

test('a list of ids targets each known area once', () => {
  expect(parseMapTarget({ area: '12,99Z,20E,12' }, AREAS, OUTLINES)).toEqual({
    kind: 'areas',
    name: '2 units',
    areas: [UNIT_20E, UNIT_12],
  });
});

test('a coordinate west of 180° targets a place', () => {
  expect(parseMapTarget({ lat: '52.9', lon: '173.2', name: 'Attu' }, AREAS, OUTLINES)).toEqual({
    kind: 'place',
    name: 'Attu',
    coordinate: { lat: 52.9, lon: 173.2 },
  });
});

test.each([
  { area: '99Z' },
  { lat: '61' },
  { lat: 'north', lon: '-150' },
  { lat: '61', lon: '' },
  { lat: '61', lon: '210' },
  { lat: '47.6', lon: '-122.3' },
])('%o targets nothing', (params) => {
  expect(parseMapTarget(params, AREAS, OUTLINES)).toBeNull();
});

test.each([
  { name: 'adjacent islands are framed together', isletWest: -169.7, expectedLon: -169.8 },
  {
    name: 'of islands too far apart to draw, the largest is framed',
    isletWest: -135,
    expectedLon: -169.9,
  },
])('$name', ({ isletWest, expectedLon }) => {
  const islands = [
    createBoxPolygon(isletWest, 57, 0.1, 0.05),
    createBoxPolygon(-170, 57, 0.2, 0.1),
  ];
  const target = { kind: 'areas', name: 'Refuge', areas: [createLeafArea('10', islands)] };
  expect(frameTarget(target, VIEWPORT).center.lon).toBeCloseTo(expectedLon);
});
