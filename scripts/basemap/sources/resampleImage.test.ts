import { expect, test } from 'vitest';

import { resampleImage } from './resampleImage';

const WIDTH = 5000;
const HEIGHT = 1200;
const POSITIONS = {
  columns: Array.from({ length: 96 }, (_, index) => 100 + index * 50),
  rows: Array.from({ length: 20 }, (_, index) => 100 + index * 50),
};
const LAYOUTS = [
  { name: 'tiles', blockWidth: 256, blockHeight: 256 },
  { name: 'strips', blockWidth: WIDTH, blockHeight: 1 },
];

/** An image whose height is its column plus its row, and which records the size of each read. */
function createImage({ blockWidth, blockHeight }) {
  const readSizes: number[] = [];
  const image = {
    getWidth: () => WIDTH,
    getHeight: () => HEIGHT,
    getTileWidth: () => blockWidth,
    getTileHeight: () => blockHeight,
    readRasters: async ({ window: [left, top, right, bottom] }) => {
      const width = right - left;
      const cells = new Int16Array(width * (bottom - top));
      readSizes.push(cells.length);
      return cells.map((_, index) => left + (index % width) + top + Math.floor(index / width) + 1);
    },
  };
  return { image, readSizes };
}

test.each(LAYOUTS)('an image in $name is read about a million cells at a time', async (layout) => {
  const { image, readSizes } = createImage(layout);
  await resampleImage(image, POSITIONS, null);
  expect(Math.max(...readSizes)).toBeLessThanOrEqual(2 ** 20);
});

test.each(LAYOUTS)('the windows of an image in $name join without a step', async (layout) => {
  const { heights } = await resampleImage(createImage(layout).image, POSITIONS, null);
  const expected = POSITIONS.rows.flatMap((row) => POSITIONS.columns.map((column) => row + column));
  const errors = expected.map((height, index) => Math.abs(height - heights[index]));
  expect(Math.max(...errors)).toBeLessThan(0.05);
});
