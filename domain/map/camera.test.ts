import fc from 'fast-check';
import { expect, test } from 'vitest';

import { generateCamera, VIEWPORT } from '@/test/support/mapFixtures';

import { clampCamera, framePositions, isSameCamera, MAX_ZOOM, projectToViewport } from './camera';
import { computeScaleBar } from './scaleBar';
import { projectCoordinate, unprojectPoint } from './tileGrid';

test('the grid’s first tile starts at 85.0511° N, 180° W', () => {
  expect(unprojectPoint({ x: 0, y: 0 }, 5)).toEqual({ lat: expect.closeTo(85.0511, 4), lon: -180 });
});

test('unprojecting reverses projecting', () => {
  fc.assert(
    fc.property(generateCamera(), ({ center, zoom }) => {
      expect(unprojectPoint(projectCoordinate(center, zoom), zoom)).toEqual({
        lat: expect.closeTo(center.lat, 8),
        lon: expect.closeTo(center.lon, 8),
      });
    }),
  );
});

test('a framed set of positions is wholly in the viewport', () => {
  const centers = fc.uniqueArray(
    generateCamera().map(({ center }) => center),
    { minLength: 2, selector: ({ lat }) => lat },
  );
  fc.assert(
    fc.property(centers, (coordinates) => {
      const camera = framePositions(
        coordinates.map(({ lat, lon }) => [lon, lat]),
        VIEWPORT,
      );
      for (const coordinate of coordinates) {
        const { x, y } = projectToViewport(coordinate, camera, VIEWPORT);
        expect(Math.min(x, y, VIEWPORT.width - x, VIEWPORT.height - y)).toBeGreaterThan(0);
      }
    }),
  );
});

test('positions on both sides of 180° are framed across it, not around the world', () => {
  const camera = framePositions(
    [
      [173, 52],
      [-175, 52],
    ],
    VIEWPORT,
  );
  expect(camera.center.lon).toBeCloseTo(179);
});

test('a camera within the limits is not moved', () => {
  fc.assert(fc.property(generateCamera(), (camera) => isSameCamera(clampCamera(camera), camera)));
});

test.each([
  { name: 'Seattle', center: { lat: 47.6, lon: -122.3 }, expected: { lat: 51, lon: -129 } },
  { name: 'Kamchatka', center: { lat: 56, lon: 160 }, expected: { lat: 56, lon: 171 } },
])('a camera over $name returns to the nearest limit', ({ center, expected }) => {
  expect(clampCamera({ center, zoom: 5 }).center).toEqual(expected);
});

test('the scale bar at 60° N and zoom 8 shows 10 miles at 305 meters a point', () => {
  const { text, widthPoints } = computeScaleBar({ center: { lat: 60, lon: -150 }, zoom: 8 }, 96);
  expect(text).toBe('10 mi');
  expect(16_093 / widthPoints).toBeCloseTo(305.4, 0);
});

test.each([52, 58, 63, 68])('at %d° N, the closest scale is 500 ft', (lat) => {
  expect(computeScaleBar({ center: { lat, lon: -150 }, zoom: MAX_ZOOM }, 96).text).toBe('500 ft');
});
