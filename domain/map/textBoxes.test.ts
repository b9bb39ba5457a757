import fc from 'fast-check';
import polygonClipping from 'polygon-clipping';
import { expect, test } from 'vitest';

import { createRectangleRing, VIEWPORT } from '@/test/support/mapFixtures';

import { unprojectFromPoints } from './camera';
import { indexTextBoxes, listTextObstacles, overlapsText, type TextBox } from './textBoxes';

const MAX_TILE_ZOOM = 10;
/** In points at zoom 0. */
const INTERIOR = { x: 24, y: 70 };
const ATTU = { x: -5, y: 83 };

function listObstacles(boxes: TextBox[], zoom: number, centerPoint = INTERIOR) {
  const camera = { center: unprojectFromPoints(centerPoint, 0), zoom };
  return listTextObstacles(indexTextBoxes(boxes, MAX_TILE_ZOOM), camera, VIEWPORT);
}

/** With its padding, 100 points wide. */
function createCenteredBox(zoom: number, { x, y } = INTERIOR): TextBox {
  return [zoom, x * 2 ** zoom, y * 2 ** zoom, 98, 8, 0];
}

test.each([
  { name: 'a whole zoom shows its own names', zoom: 8, expectedWidths: [100] },
  { name: 'a fractional zoom may show either neighbour', zoom: 8.5, expectedWidths: [141, 71] },
  { name: 'an enlarged tile has enlarged names', zoom: 12, expectedWidths: [400] },
  { name: 'a name enlarged beyond legibility is no obstacle', zoom: 14, expectedWidths: [] },
])('$name', ({ zoom, expectedWidths }) => {
  const boxes = [7, 8, 9, 10].map((tileZoom) => createCenteredBox(tileZoom));
  const widths = listObstacles(boxes, zoom).map(({ halfWidth }) => Math.round(2 * halfWidth));
  expect(widths).toEqual(expectedWidths);
});

test('a name west of 180° is found', () => {
  expect(listObstacles([createCenteredBox(8, ATTU)], 8, ATTU)).toMatchObject([
    { x: expect.closeTo(VIEWPORT.width / 2), y: expect.closeTo(VIEWPORT.height / 2) },
  ]);
});

test('a label in the corner of the view overlaps a rotated name only if their polygons intersect', () => {
  const labelBox = { left: 0.3, top: 0.3, right: 60.3, bottom: 20.3 };
  const labelRing = createRectangleRing(0.3, 0.3, 60.3, 20.3);
  const offset = fc.integer({ min: -50, max: 80 });
  fc.assert(
    fc.property(offset, offset, fc.integer({ min: -90, max: 90 }), (x, y, degrees) => {
      const mapX = INTERIOR.x * 2 ** 8 - VIEWPORT.width / 2 + x;
      const mapY = INTERIOR.y * 2 ** 8 - VIEWPORT.height / 2 + y;
      const cosine = Math.cos((degrees * Math.PI) / 180);
      const sine = Math.sin((degrees * Math.PI) / 180);
      const textRing = createRectangleRing(-50, -5, 50, 5).map(([along, down]) => [
        x + along * cosine - down * sine,
        y + along * sine + down * cosine,
      ]);

      const obstacles = listObstacles([[8, mapX, mapY, 98, 8, degrees]], 8);

      expect(obstacles.some((text) => overlapsText(labelBox, text))).toBe(
        polygonClipping.intersection([labelRing], [textRing]).length > 0,
      );
    }),
  );
});
