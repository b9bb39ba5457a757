import { expect, test } from 'vitest';

import { createRectangleRing } from '@/test/support/mapFixtures';
import { createSpecialArea } from '@/test/support/regulationFactories';

import type { Polygon } from '../geo/geometry';
import { findSpecialAreaMatches } from './specialArea';

function createAreaOf(...coordinates: Polygon[]) {
  return createSpecialArea({ geometry: { type: 'MultiPolygon', coordinates } });
}

const parkWithInholding = createAreaOf([
  createRectangleRing(-143, 64, -142, 65),
  createRectangleRing(-142.6, 64.4, -142.4, 64.6),
]);

// 0.001° of latitude is 111 m.
test.each([
  ['well inside', 64.2, 100, [{ isInside: true, isNearBoundary: false }]],
  ['inside, within its error of the line', 64.001, 200, [{ isInside: true, isNearBoundary: true }]],
  [
    'outside, within its error of the line',
    63.999,
    200,
    [{ isInside: false, isNearBoundary: true }],
  ],
  ['outside by more than its error', 63.999, 100, []],
  ['in an inholding', 64.5, 100, []],
])('a fix %s is matched accordingly', (_, lat, accuracyMeters, expectedMatches) => {
  const fix = { lat, lon: -142.5, accuracyMeters };
  expect(findSpecialAreaMatches([parkWithInholding], fix)).toMatchObject(expectedMatches);
});

test('overlapping areas all match, the most restrictive first', () => {
  const effects = ['info', 'closed', 'restricted'] as const;
  const specialAreas = effects.map((effect) => createSpecialArea({ effect }));
  const matches = findSpecialAreaMatches(specialAreas, {
    lat: 64.5,
    lon: -142.5,
    accuracyMeters: 0,
  });
  expect(matches.map(({ specialArea }) => specialArea.effect)).toEqual([
    'closed',
    'restricted',
    'info',
  ]);
});

test('the error of a fix reaches across 180°', () => {
  const island = createAreaOf([createRectangleRing(179.5, 51, 179.999, 52)]);
  const fix = { lat: 51.5, lon: -179.999, accuracyMeters: 200 };
  expect(findSpecialAreaMatches([island], fix)).toMatchObject([{ isNearBoundary: true }]);
});
