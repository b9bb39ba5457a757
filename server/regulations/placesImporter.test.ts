import { expect } from 'vitest';

import { test } from '@/test/support/backendTest';

import { places } from './tables';

test('files with different columns are imported as one set', async ({ backend }) => {
  const communities =
    'ID,Name,Alt_Name,Latitude,Longitude\n1,Utqiaġvik,Barrow / Ukpiaġvik,71.29,-156.79';
  const features =
    'name,kind,lat,lon,alt_names\n"Drum, Mount",SUMMIT,62.12,-144.64,Drum | Hwdaandi';
  await backend.runAdmin(
    'import',
    'places',
    await backend.writeTemporaryFile('communities.csv', communities),
    await backend.writeTemporaryFile('features.csv', features),
  );
  expect(await backend.db.select().from(places).orderBy(places.sortIndex)).toMatchObject([
    { name: 'Utqiaġvik', altNames: ['Barrow', 'Ukpiaġvik'], kind: 'community', lat: 71.29 },
    { name: 'Drum, Mount', altNames: ['Drum', 'Hwdaandi'], kind: 'summit', lon: -144.64 },
  ]);
});

test('a longitude past -180 is wrapped', async ({ backend }) => {
  await backend.importText('places', 'name,lat,lon\nAttu,52.94,-186.76');
  expect(await backend.db.select().from(places)).toMatchObject([{ lon: 173.24 }]);
});

test('moving one of several places with one name counts one change', async ({ backend }) => {
  const createCsv = (latitudes: number[]) =>
    ['name,lat,lon', ...latitudes.map((lat) => `Bear Creek,${lat},-150`)].join('\n');
  await backend.importText('places', createCsv([60, 61, 62]));
  const { stdout } = await backend.importText('places', createCsv([62, 61.5, 60]));
  expect(stdout).toContain('0 added, 1 changed, 0 removed, 2 unchanged');
});

test('swapped coordinates are refused with the row and column', async ({ backend }) => {
  const { stderr } = await backend.importText('places', 'name,lat,lon\nTok,-142.99,63.34');
  expect(stderr).toContain('row 2, column latitude: -142.99 is not from -90 to 90 degrees');
});

test('a row that a spreadsheet damaged is refused with its row and cause', async ({ backend }) => {
  const expectedErrorsByRow = {
    'Willow Camp,61.747,150.037,,': 'longitude: 61.75° N, 150.04° E is far outside Alaska; a west',
    'Raven Creek,64,07,-141,93': 'longitude: 64.00° N, 7.00° E is far outside Alaska; check both',
    'Utqia?vik,71.29,-156.79,,': 'name: "Utqia?vik" has a question mark',
    'Nome,64.5,-165.4,Sit?asuaq,': 'alt_name: "Sit?asuaq" has a question mark',
  };
  for (const [row, expectedError] of Object.entries(expectedErrorsByRow)) {
    const { stderr } = await backend.importText('places', `name,lat,lon,alt_name,kind\n${row}`);
    expect(stderr).toContain(`row 2, column ${expectedError}`);
  }
});

const GAZETTEER_HEADER = 'feature_name|feature_class|state_name|prim_lat_dec|prim_long_dec';
const CALIFORNIA_ROW = 'Pacific Ocean|Sea|California|39.31|-123.84';

test('the federal gazetteer loads as published', async ({ backend }) => {
  const rows = [
    CALIFORNIA_ROW,
    'Chena (historical)|Populated Place|Alaska|64.8|-147.96',
    'Chena River|Stream|Alaska|64.8|-147.91',
    'Fairbanks|Populated Place|Alaska|64.84|-147.72',
  ];
  const { stdout } = await backend.importText('places', [GAZETTEER_HEADER, ...rows].join('\n'));

  expect(stdout).toContain('Skipped 1 row without a position in Alaska: Pacific Ocean (row 2).');
  expect(await backend.db.select().from(places).orderBy(places.sortIndex)).toMatchObject([
    { name: 'Fairbanks', kind: 'community' },
    { name: 'Chena (historical)', kind: 'ppl' },
    { name: 'Chena River', kind: 'stream' },
  ]);
});

test("another state's gazetteer is refused", async ({ backend }) => {
  const { stderr } = await backend.importText('places', `${GAZETTEER_HEADER}\n${CALIFORNIA_ROW}`);
  expect(stderr).toContain('far outside Alaska');
});
