import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { formatTilePath } from '@ptarmigan/domain/map/tileGrid';
import { expect } from 'vitest';

import { test } from '@/test/support/directoryTest';

import { readTileDirectory } from './tileDirectory';

// Counted from the north, 3/0/2 is Alaska and 3/0/5 is the South Pacific.
const BOTH_HEMISPHERES = { '3/0/2.png': '', '3/0/5.png': '' };

async function writeFiles(directory: string, contentsByPath: Record<string, string>) {
  for (const [relativePath, content] of Object.entries(contentsByPath)) {
    await mkdir(path.dirname(path.join(directory, relativePath)), { recursive: true });
    await writeFile(path.join(directory, relativePath), content);
  }
}

test.for([
  { name: 'a world map that declares nothing', files: BOTH_HEMISPHERES, expected: '3/0/2.png' },
  {
    name: 'a world map with tilemapresource.xml',
    files: { ...BOTH_HEMISPHERES, 'tilemapresource.xml': '<TileMap/>' },
    expected: '3/0/5.png',
  },
  {
    name: 'a world map whose metadata says TMS',
    files: { ...BOTH_HEMISPHERES, 'metadata.json': '{ "scheme": "TMS" }' },
    expected: '3/0/5.png',
  },
  {
    name: 'an undeclared TMS map',
    files: { '0/0/0.png': '', '3/0/5.png': '' },
    expected: '3/0/5.png',
  },
  {
    name: 'an XYZ map with an outdated TMS declaration',
    files: { '3/0/2.png': '', 'metadata.json': '{ "scheme": "tms" }' },
    expected: '3/0/2.png',
  },
])('in $name, Alaska is the file $expected', async ({ files, expected }, { directory }) => {
  await writeFiles(directory, files);
  const { tileFiles } = await readTileDirectory(directory);
  const alaskaTile = tileFiles.find(({ address }) => formatTilePath(address) === '3/0/2.png');
  expect(alaskaTile?.filePath).toBe(path.join(directory, expected));
});

test('a map of only the Aleutians west of 180° is accepted', async ({ directory }) => {
  await writeFiles(directory, { '8/251/83.png': '' });
  const { tileFiles } = await readTileDirectory(directory);
  expect(tileFiles).toMatchObject([{ address: { z: 8, x: 251, y: 83 } }]);
});

test('a map of Europe is refused, although its zoom 0 shows Alaska', async ({ directory }) => {
  await writeFiles(directory, { '0/0/0.png': '', '3/4/2.png': '' });
  await expect(readTileDirectory(directory)).rejects.toThrow('no tile of the highest zoom shows');
});

test('the tiles of an interrupted render are refused', async ({ directory }) => {
  await writeFiles(directory, { '3/0/2.png': '', 'metadata.json': '{ "incomplete": true }' });
  await expect(readTileDirectory(directory)).rejects.toThrow('has not finished these tiles');
});

test.for([
  { fileName: 'map.mbtiles', expected: /an MBTiles file.*mb-util/ },
  { fileName: 'tiles.zip', expected: /this is a file.*Unpack it/ },
])('$fileName is refused with what to do', async ({ fileName, expected }, { directory }) => {
  await writeFiles(directory, { [fileName]: '' });
  await expect(readTileDirectory(path.join(directory, fileName))).rejects.toThrow(expected);
});

test.for([
  { name: 'an object', content: '{}', expected: 'text-boxes.json: expected a list of [zoom' },
  { name: 'a short item', content: '[[7,1,2,80,9,0],[7,1]]', expected: 'item 2: expected a list' },
  { name: 'a huge box', content: '[[7,1,2,80,9000,0]]', expected: '<=1024 but received 9000' },
  { name: 'over 2 MB', content: ' '.repeat(2_000_001), expected: 'larger than 2 MB' },
])('a text-boxes.json with $name is refused', async ({ content, expected }, { directory }) => {
  await writeFiles(directory, { '3/0/2.png': '', 'text-boxes.json': content });
  await expect(readTileDirectory(directory)).rejects.toThrow(expected);
});
