import { randomUUID } from 'node:crypto';
import { truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { projectToPoints } from '@ptarmigan/domain/map/camera';
import sharp from 'sharp';
import { expect } from 'vitest';

import { test } from '@/test/support/directoryTest';
import { writeElevationFile } from '@/test/support/elevationFixtures';

import { inspectElevationFile } from './elevationFile';
import { computeGridAxes, readElevationGrid } from './elevationGrid';

const getSlopeHeight = (lon: number, lat: number) => 500 * (lon + 148) + 1000 * (lat - 62);
const SLOPE = {
  west: -148,
  south: 62,
  east: -144,
  north: 64,
  cellsPerDegree: 50,
  getHeight: getSlopeHeight,
};

async function createFile(directory: string, changes = {}) {
  const filePath = path.join(directory, `${randomUUID()}.tif`);
  await writeElevationFile(filePath, { ...SLOPE, ...changes });
  return inspectElevationFile(filePath);
}

/** 32 by 32 samples, 0.7° wide, around `lon` at 63° N. */
function readGrid(files, lon = -146) {
  const { x, y } = projectToPoints({ lat: 63, lon }, 8);
  const origin = { x: x - 64, y: y - 64 };
  return readElevationGrid(files, { zoom: 8, origin, spacingPoints: 4, size: 32 });
}

function getMaxError(grid, getExpectedHeight) {
  const { longitudes, latitudes } = computeGridAxes(grid);
  const expected = latitudes.flatMap((lat) => longitudes.map((lon) => getExpectedHeight(lon, lat)));
  return Math.max(...expected.map((height, index) => Math.abs(height - grid.heights[index])));
}

test.for([10, 200])(
  'a slope in %i cells per degree is resampled in place',
  async (cellsPerDegree, { directory }) => {
    const grid = await readGrid([await createFile(directory, { cellsPerDegree })]);
    expect(getMaxError(grid, getSlopeHeight)).toBeLessThan(0.5);
  },
);

test('adjacent files join without a step', async ({ directory }) => {
  const files = [
    await createFile(directory, { east: -146 }),
    await createFile(directory, { west: -146 }),
  ];
  expect(getMaxError(await readGrid(files), getSlopeHeight)).toBeLessThan(0.5);
});

test('adjacent files join without fading', async ({ directory }) => {
  const files = [
    await createFile(directory, { east: -146 }),
    await createFile(directory, { west: -146 }),
  ];
  expect(Math.min(...(await readGrid(files)).opacities)).toBeCloseTo(1);
});

test('relief fades out toward the edge of the data', async ({ directory }) => {
  const { opacities } = await readGrid([await createFile(directory, { east: -146 })]);
  expect([opacities[0], opacities[12], opacities[16]]).toEqual([1, expect.closeTo(0.44), 0]);
});

test('files on both sides of 180° join', async ({ directory }) => {
  const files = [
    await createFile(directory, { west: 179, east: 180, getHeight: () => 300 }),
    await createFile(directory, { west: -180, east: -179, getHeight: () => 300 }),
  ];
  expect(getMaxError(await readGrid(files, -180), () => 300)).toBeLessThan(0.01);
});

test('the finer of two overlapping files is used', async ({ directory }) => {
  const coarseFile = await createFile(directory, { cellsPerDegree: 10, getHeight: () => 0 });
  const grid = await readGrid([coarseFile, await createFile(directory)]);
  expect(getMaxError(grid, getSlopeHeight)).toBeLessThan(0.5);
});

test.for([
  { voidHeight: -99, tags: { GDAL_NODATA: '-99' } },
  { voidHeight: -32768, tags: {} },
  { voidHeight: NaN, tags: {} },
])(
  'a void marked $voidHeight is filled from a coarser file',
  async ({ voidHeight, tags }, { directory }) => {
    const voidFile = await createFile(directory, { getHeight: () => voidHeight, tags });
    const grid = await readGrid([voidFile, await createFile(directory, { cellsPerDegree: 10 })]);
    expect(getMaxError(grid, getSlopeHeight)).toBeLessThan(0.5);
  },
);

test('there is no grid where no file reaches', async ({ directory }) => {
  expect(await readGrid([await createFile(directory)], -160)).toBeNull();
});

test.for([
  {
    name: 'in Alaska Albers',
    changes: { tags: { GTModelTypeGeoKey: 1, ProjectedCSTypeGeoKey: 3338 } },
    expected: /not longitude and latitude.*gdalwarp/,
  },
  { name: 'of Norway', changes: { west: 8, east: 10 }, expected: /outside Alaska/ },
])('a model $name is refused', async ({ changes, expected }, { directory }) => {
  await expect(createFile(directory, changes)).rejects.toThrow(expected);
});

test('an incomplete download is refused', async ({ directory }) => {
  const { filePath } = await createFile(directory);
  await truncate(filePath, 50_000);
  await expect(inspectElevationFile(filePath)).rejects.toThrow('the file is incomplete');
});

test('a picture of relief is refused', async ({ directory }) => {
  const filePath = path.join(directory, 'elevation.tif');
  await sharp({ create: { width: 8, height: 8, channels: 3, background: 'tan' } }).toFile(filePath);
  await expect(inspectElevationFile(filePath)).rejects.toThrow('the file is a picture');
});

test('a saved error page is refused by name', async ({ directory }) => {
  const filePath = path.join(directory, 'elevation.tif');
  await writeFile(filePath, '<html>Not found</html>');
  await expect(inspectElevationFile(filePath)).rejects.toThrow(`${filePath}: the file is not a`);
});
