import { projectToPoints, unprojectFromPoints } from '@ptarmigan/domain/map/camera';
import { projectCoordinate } from '@ptarmigan/domain/map/tileGrid';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { generateCamera } from '@/test/support/mapFixtures';
import { getTileAt } from '@/test/support/regulationFixtures';

import { listTiles } from './tileCoverage';

const LARGE_PHONE = { width: 440, height: 900 };

test('wherever the camera may go up to zoom 7, a large phone has a tile in each corner', () => {
  const side = fc.constantFrom(-0.5, 0.5);
  fc.assert(
    fc.property(generateCamera(), side, side, ({ center, zoom }, sideX, sideY) => {
      fc.pre(zoom < 7.5);
      const centerPoint = projectToPoints(center, zoom);
      const cornerPoint = {
        x: centerPoint.x + sideX * LARGE_PHONE.width,
        // At the lowest zoom, the screen can reach past the top of the projection.
        y: Math.max(centerPoint.y + sideY * LARGE_PHONE.height, 1),
      };
      const corner = projectCoordinate(unprojectFromPoints(cornerPoint, zoom), Math.round(zoom));
      return listTiles(Math.round(zoom)).some(
        ({ x, y }) => x === Math.floor(corner.x) && y === Math.floor(corner.y),
      );
    }),
    { numRuns: 1000 },
  );
});

const ZOOM_10_TILES = listTiles(10);

test.each([
  { name: 'Fairbanks', lat: 64.84, lon: -147.72 },
  { name: 'Attu', lat: 52.9, lon: 172.9 },
  { name: 'Saint Paul', lat: 57.12, lon: -170.28 },
  { name: 'Diomede', lat: 65.76, lon: -168.92 },
  { name: 'Middleton Island', lat: 59.44, lon: -146.33 },
  { name: 'Canada, 10 km past the border', lat: 63, lon: -140.8 },
])('zoom 10 covers $name', (coordinate) => {
  expect(ZOOM_10_TILES).toContainEqual(getTileAt(coordinate, 10));
});

test('zoom 10 leaves out the middle of the Yukon Territory', () => {
  expect(ZOOM_10_TILES).not.toContainEqual(getTileAt({ lat: 63, lon: -135 }, 10));
});
