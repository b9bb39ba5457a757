import path from 'node:path';

import { TILE_POINTS } from '@ptarmigan/domain/map/camera';
import sharp from 'sharp';
import { expect } from 'vitest';

import { test } from '@/test/support/directoryTest';
import { writeElevationFile } from '@/test/support/elevationFixtures';

import { getMetatileOrigin, groupIntoMetatiles, METATILE_POINTS } from './metatiles';
import { renderMetatile } from './renderMetatile';
import { inspectElevationFile } from './sources/elevationFile';
import { TILE_PIXELS } from './style';

// Two metatiles meet between these tiles, at 146.25° W.
const WEST_TILE = { z: 10, x: 95, y: 279 };
const EAST_TILE = { z: 10, x: 96, y: 279 };
/** Of 255 levels, from palettes and anti-aliasing. */
const MAX_ROUNDING_ERROR = 6;

async function renderTerrain(directory: string, getHeight: (lon: number, lat: number) => number) {
  const filePath = path.join(directory, 'elevation.tif');
  const bounds = { west: -147, south: 62.7, east: -145.5, north: 63.3 };
  await writeElevationFile(filePath, { ...bounds, cellsPerDegree: 200, getHeight });
  const elevationFiles = [await inspectElevationFile(filePath)];
  for (const metatile of groupIntoMetatiles([{ ...WEST_TILE, x: 94 }, WEST_TILE, EAST_TILE])) {
    await renderMetatile({
      metatile,
      features: [],
      placeBoxes: [],
      elevationFiles,
      outputDirectory: directory,
    });
  }
}

async function readColumns(
  directory: string,
  { z, x, y, extension = 'jpg' },
  left: number,
  width = 1,
) {
  const image = sharp(path.join(directory, `${z}/${x}/${y}.${extension}`));
  const columns = image.extract({ left, top: 0, width, height: TILE_PIXELS });
  return [...(await columns.greyscale().raw().toBuffer())];
}

const getMean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;

/** The mean difference in brightness between the pixels on the two sides of a tile's west edge. */
async function measureSeam(directory: string, tile) {
  const west = await readColumns(directory, { ...tile, x: tile.x - 1 }, TILE_PIXELS - 1);
  const east = await readColumns(directory, tile, 0);
  return getMean(west.map((value, row) => Math.abs(value - east[row])));
}

test('tiles of two metatiles join as well as tiles of one', async ({ directory }) => {
  await renderTerrain(directory, (lon, lat) => 900 + 300 * Math.sin(lat * 150 + lon * 10));
  const jpegNoise = await measureSeam(directory, WEST_TILE);
  expect(await measureSeam(directory, EAST_TILE)).toBeLessThan(jpegNoise * 1.25);
});

test.for([
  { name: 'inside a metatile', eastTile: WEST_TILE },
  { name: 'between metatiles', eastTile: EAST_TILE },
])(
  'the pixels on both sides of a tile edge $name are equal',
  async ({ eastTile }, { directory }) => {
    const westTile = { ...eastTile, x: eastTile.x - 1 };
    for (const metatile of groupIntoMetatiles([westTile, eastTile])) {
      const edgeX = eastTile.x * TILE_POINTS - getMetatileOrigin(metatile).x;
      const road = Float32Array.of(edgeX - 4, 0, edgeX + 1, METATILE_POINTS);
      await renderMetatile({
        metatile,
        features: [{ kind: 'highway', minZoom: 0, parts: [road] }],
        placeBoxes: [],
        elevationFiles: [],
        outputDirectory: directory,
      });
    }

    const westEdge = await readColumns(
      directory,
      { ...westTile, extension: 'png' },
      TILE_PIXELS - 1,
    );
    const eastEdge = await readColumns(directory, { ...eastTile, extension: 'png' }, 0);
    expect(new Set(westEdge).size).toBeGreaterThan(1);
    const differences = westEdge.map((value, row) => Math.abs(value - eastEdge[row]));
    expect(Math.max(...differences)).toBeLessThanOrEqual(MAX_ROUNDING_ERROR);
  },
);

test('a ridge is lit from the west', async ({ directory }) => {
  await renderTerrain(directory, (lon) => Math.max(900 - 8000 * Math.abs(lon + 146.25), 0));
  const westSlope = await readColumns(directory, WEST_TILE, TILE_PIXELS - 100, 100);
  const eastSlope = await readColumns(directory, EAST_TILE, 0, 100);
  expect(getMean(westSlope) - getMean(eastSlope)).toBeGreaterThan(5);
});
