import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, vi } from 'vitest';

import { test } from '@/test/support/directoryTest';

import { readDataDirectory } from './readDataDirectory';

const LINE = {
  type: 'LineString',
  coordinates: [
    [-146, 63],
    [-147, 63],
  ],
};
const POINT = { type: 'Point', coordinates: [-146, 63] };

async function readFeature(directory: string, fileName: string, properties, geometry = LINE) {
  const features = [{ type: 'Feature', properties, geometry }];
  await writeFile(
    path.join(directory, fileName),
    JSON.stringify({ type: 'FeatureCollection', features }),
  );
  return (await readDataDirectory(directory, 10, () => {})).features[0];
}

test.for([
  { fileName: 'roads.geojson', properties: { class: 'highway' }, expected: 'highway' },
  { fileName: 'Roads_2025.GeoJSON', properties: { CLASS: 'Major ' }, expected: 'majorRoad' },
  { fileName: 'roads-local.geojson', properties: null, expected: 'localRoad' },
  { fileName: 'rivers.geojson', properties: { scalerank: 3 }, expected: 'majorRiver' },
  { fileName: 'rivers.geojson', properties: { class: 'major' }, expected: 'majorRiver' },
  { fileName: 'rivers.geojson', properties: { scalerank: null }, expected: 'river' },
  { fileName: 'railways.geojson', properties: {}, expected: 'railway' },
])(
  'a line with $properties in $fileName is a $expected',
  async ({ fileName, properties, expected }, { directory }) => {
    expect((await readFeature(directory, fileName, properties)).kind).toBe(expected);
  },
);

test.for([
  { name: 'Yukon', expected: 'Yukon River' },
  { name: 'Yukon River', expected: 'Yukon River' },
  { name: 'Birch Cr.', expected: 'Birch Cr.' },
  { name: 'E. Fk. Chandalar', expected: 'E. Fk. Chandalar River' },
  { name: null, expected: '' },
])('the river $name is labelled $expected', async ({ name, expected }, { directory }) => {
  expect((await readFeature(directory, 'rivers.geojson', { name })).name).toBe(expected);
});

test('a closed airstrip is left out', async ({ directory }) => {
  expect(
    await readFeature(directory, 'airstrips.geojson', { type: 'closed' }, POINT),
  ).toBeUndefined();
});

test('heights and measures after a coordinate are ignored', async ({ directory }) => {
  const point = { type: 'Point', coordinates: [-146, 63, 800, null] };
  const { geometry } = await readFeature(directory, 'airstrips.geojson', {}, point);
  expect(geometry.coordinates).toEqual([[-146, 63]]);
});

test('projected coordinates are refused with the way to convert them', async ({ directory }) => {
  const point = { type: 'Point', coordinates: [402_000, 1_470_000] };
  await expect(readFeature(directory, 'airstrips.geojson', {}, point)).rejects.toThrow(
    /airstrips.geojson, feature 1.*ogr2ogr/,
  );
});

test('a geometry of the wrong type is refused by feature', async ({ directory }) => {
  await expect(readFeature(directory, 'glaciers.geojson', {})).rejects.toThrow(
    /feature 1.*Polygon/,
  );
});

test('a file that matches no layer is named', async ({ directory }) => {
  await writeFile(path.join(directory, 'roads.geojson'), '{ "features": [] }');
  await writeFile(path.join(directory, 'dem.tif'), '');
  const printLine = vi.fn();
  await readDataDirectory(directory, 10, printLine);
  expect(printLine).toHaveBeenCalledExactlyOnceWith(expect.stringContaining('dem.tif'));
});

test('a places file is read in the layout that the importer takes', async ({ directory }) => {
  await writeFile(path.join(directory, 'roads.geojson'), '{ "features": [] }');
  await writeFile(path.join(directory, 'places.csv'), 'name,lat,lon\nPaxson,63.03,-145.5\n');
  const { places } = await readDataDirectory(directory, 10, () => {});
  expect(places).toMatchObject([{ name: 'Paxson', kind: 'community', lat: 63.03, lon: -145.5 }]);
});

test('a directory without layers is refused', async ({ directory }) => {
  await expect(readDataDirectory(directory, 10, () => {})).rejects.toThrow(
    'has none of elevation*',
  );
});
