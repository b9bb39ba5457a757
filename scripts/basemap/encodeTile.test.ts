import sharp from 'sharp';
import { expect, test } from 'vitest';

import { chooseJpegOptions } from './encodeTile';
import { BASEMAP_COLORS } from './style';

/** In the second column and the first row of a metatile. */
const STREET = { kind: 'localRoad', minZoom: 9, parts: [Float32Array.of(300, 20, 310, 40)] };
const TOWN_TILE = { z: 10, x: 97, y: 280 };
const ADJACENT_TILE = { z: 10, x: 96, y: 281 };

test('a tile with a street gets a higher quality than its neighbour', () => {
  expect(chooseJpegOptions([STREET], TOWN_TILE).quality).toBeGreaterThan(
    chooseJpegOptions([STREET], ADJACENT_TILE).quality,
  );
});

test.each(['land', 'water'])(
  'both JPEG qualities store the colour of %s unchanged',
  async (surface) => {
    const background = BASEMAP_COLORS[surface];
    for (const tile of [TOWN_TILE, ADJACENT_TILE]) {
      const image = await sharp({ create: { width: 16, height: 16, channels: 3, background } })
        .jpeg(chooseJpegOptions([STREET], tile))
        .toBuffer();
      const pixels = await sharp(image).raw().toBuffer();
      expect(`#${pixels.toString('hex', 0, 3).toUpperCase()}`).toBe(background);
    }
  },
);
