import { projectToPoints, unprojectFromPoints } from '@ptarmigan/domain/map/camera';
import { projectCoordinate } from '@ptarmigan/domain/map/tileGrid';
import fc from 'fast-check';
import { test } from 'vitest';

import { generateCamera } from '@/test/support/mapFixtures';

import { listTiles } from './tileCoverage';

const LARGE_PHONE = { width: 440, height: 900 };

test('wherever the camera may go, a large phone has a tile in each corner', () => {
  const side = fc.constantFrom(-0.5, 0.5);
  fc.assert(
    fc.property(generateCamera(), side, side, ({ center, zoom }, sideX, sideY) => {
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
