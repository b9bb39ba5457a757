import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Coordinate } from '@ptarmigan/domain/geo/geometry';
import { MIN_ZOOM } from '@ptarmigan/domain/map/camera';
import { indexTextBoxes, listTextObstacles } from '@ptarmigan/domain/map/textBoxes';
import { formatTilePath, projectCoordinate } from '@ptarmigan/domain/map/tileGrid';
import { readTileDirectory } from '@ptarmigan/server/packages/tileDirectory';
import sharp from 'sharp';
import { beforeAll, expect, vi } from 'vitest';

import { ensureBasemap } from '@/dev/basemap';
import { test } from '@/test/support/directoryTest';

import { renderBasemap } from './renderBasemap';
import { BASEMAP_COLORS, TILE_PIXELS } from './style';

const RENDER_TIMEOUT_MS = 300_000;
// Reducing a tile to a palette shifts each channel slightly.
const MAX_CHANNEL_ERROR = 4;

let tileDirectory: string;

beforeAll(async () => {
  tileDirectory = await ensureBasemap(() => {});
}, RENDER_TIMEOUT_MS);

async function readPixel(coordinate: Coordinate, zoom: number) {
  const { x, y } = projectCoordinate(coordinate, zoom);
  const tilePath = formatTilePath({ z: zoom, x: Math.floor(x), y: Math.floor(y) });
  const left = Math.floor((x % 1) * TILE_PIXELS);
  const top = Math.floor((y % 1) * TILE_PIXELS);
  return sharp(path.join(tileDirectory, tilePath))
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
}

test.each([
  { name: 'the Interior', lat: 65.3, lon: -149, surface: 'land' },
  { name: 'Attu, west of 180°', lat: 52.9, lon: 172.9, surface: 'land' },
  { name: 'Unimak, east of 180°', lat: 54.75, lon: -164.2, surface: 'land' },
  { name: 'the Gulf of Alaska', lat: 58, lon: -145, surface: 'water' },
  { name: 'the Bering Sea just east of 180°', lat: 55, lon: -179.9999, surface: 'water' },
  { name: 'the Bering Sea just west of 180°', lat: 55, lon: 179.9999, surface: 'water' },
  { name: 'Iliamna Lake', lat: 59.42, lon: -155.65, surface: 'water' },
] as const)('$name is drawn as $surface', async ({ lat, lon, surface }) => {
  const expectedPixel = Buffer.from(BASEMAP_COLORS[surface].slice(1), 'hex');
  for (const zoom of [6, 7]) {
    const pixel = await readPixel({ lat, lon }, zoom);
    const errors = Array.from(expectedPixel, (value, index) => Math.abs(value - pixel[index]!));
    expect(Math.max(...errors)).toBeLessThanOrEqual(MAX_CHANNEL_ERROR);
  }
});

test(
  'progress counts up to the last tile',
  { timeout: RENDER_TIMEOUT_MS },
  async ({ directory }) => {
    const reportProgress = vi.fn();
    const options = { outputDirectory: directory, maxZoom: MIN_ZOOM, credits: [] };

    const tileCount = await renderBasemap({ ...options, printLine: () => {}, reportProgress });

    expect(reportProgress).toHaveBeenLastCalledWith(
      `Rendered ${tileCount} of ${tileCount} tiles (zoom ${MIN_ZOOM}).`,
    );
  },
);

test('the sample draws the Denali Highway in red', async () => {
  const [red, green] = await readPixel({ lat: 63.08, lon: -146.2 }, 8);
  expect(red - green).toBeGreaterThan(100);
});

test('the metadata says that the map is a sample, and credits OpenStreetMap', async () => {
  const metadata = JSON.parse(await readFile(path.join(tileDirectory, 'metadata.json'), 'utf8'));
  expect(metadata.attribution).toMatch(/^Sample map.* · © OpenStreetMap contributors$/);
});

test('the app finds the name of the Chugach Mountains where it is drawn', async () => {
  const { textBoxes } = await readTileDirectory(tileDirectory);
  const camera = { center: { lat: 61.48, lon: -147 }, zoom: 7 };
  const obstacles = listTextObstacles(indexTextBoxes(textBoxes!, 8), camera, {
    width: 1,
    height: 1,
  });
  expect(obstacles).toHaveLength(1);
});
