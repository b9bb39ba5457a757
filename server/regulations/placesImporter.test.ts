import { expect } from 'vitest';

import { test } from '@/test/support/backendTest';

import { places } from './tables';

test('files with different columns are imported as one set', async ({ backend }) => {
  const communities =
    'ID,Name,Alt_Name,Latitude,Longitude\n1,Utqiaġvik,Barrow / Ukpiaġvik,71.29,-156.79';
  const features = 'name,kind,lat,lon\n"Drum, Mount",SUMMIT,62.12,-144.64';
  await backend.runAdmin(
    'import',
    'places',
    await backend.writeTemporaryFile('communities.csv', communities),
    await backend.writeTemporaryFile('features.csv', features),
  );
  expect(await backend.db.select().from(places).orderBy(places.sortIndex)).toMatchObject([
    { name: 'Utqiaġvik', altNames: ['Barrow', 'Ukpiaġvik'], kind: 'community', lat: 71.29 },
    { name: 'Drum, Mount', altNames: [], kind: 'summit', lon: -144.64 },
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
