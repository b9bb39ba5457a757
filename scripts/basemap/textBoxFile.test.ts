import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect } from 'vitest';

import { test } from '@/test/support/directoryTest';

import { listTextBoxes, writeTextBoxFile } from './textBoxFile';

const METATILE = { zoom: 7, column: 3, row: 8, tiles: [] };
const LABEL = { styleName: 'river', x: 100.4, y: 200, width: 70.2, height: 9, angle: Math.PI / 4 };

test.for([
  { side: 'east', column: 3, expectedX: 3172 },
  { side: 'west', column: 31, expectedX: -924 },
])('a name $side of 180° has its box in the points of its zoom', ({ column, expectedX }) => {
  expect(listTextBoxes([LABEL], { ...METATILE, column })).toEqual([
    [7, expectedX, 8392, 71, 9, 45],
  ]);
});

test('a contour figure has no box', () => {
  expect(listTextBoxes([{ ...LABEL, styleName: 'contour' }], METATILE)).toEqual([]);
});

test('the file lists each box once, in a fixed order', async ({ directory }) => {
  const [first, second] = [7, 8].map((zoom) => [zoom, 10, 20, 70, 9, 0]);
  await writeTextBoxFile(directory, [second, first, second]);
  const content = await readFile(path.join(directory, 'text-boxes.json'), 'utf8');
  expect(JSON.parse(content)).toEqual([first, second]);
});
