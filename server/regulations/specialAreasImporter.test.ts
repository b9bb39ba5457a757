import type { Ring } from '@ptarmigan/domain/geo/geometry';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createRectangleRing } from '@/test/support/mapFixtures';
import {
  createSpecialAreaFeature,
  createSquareRing,
  importAreas,
  importHunts,
  importSpecialAreas,
} from '@/test/support/regulationFixtures';
import { startTestBackend, type TestBackend } from '@/test/support/testBackend';

import { loadSpecialAreas } from './loadSpecialAreas';

let backend: TestBackend;

async function importAndLoad(...features: object[]) {
  expect((await importSpecialAreas(backend, features)).stderr).toBe('');
  return backend.db.transaction(loadSpecialAreas);
}

beforeAll(async () => {
  backend = await startTestBackend();
  await importAreas(backend);
  await importHunts(backend, [{}]);
});

afterAll(() => backend.closeBackend());

test.each([
  ['lies in one subunit', createSquareRing(-142.5, 64), ['20E']],
  ['holds a whole unit', createRectangleRing(-144.5, 61, -141.5, 63.49), ['12']],
  ['surrounds two subunits', createSquareRing(-151, 60, 3), ['14A', '14C']],
  ['crosses subunits between vertices', createRectangleRing(-146, 64, -140, 64.1), ['20D', '20E']],
  ['lies at sea', createSquareRing(-146, 57), []],
])('an area that %s is listed in the leaves that it overlaps', async (_, ring, areaIds) => {
  expect(await importAndLoad(createSpecialAreaFeature({}, ring))).toMatchObject([{ areaIds }]);
});

test.each([
  [
    ['Dall sheep', 'wolves'],
    ['sheep', 'wolf'],
  ],
  ['Moose; caribou', ['moose', 'caribou']],
  [' ', []],
  [null, []],
])('species %j are resolved to %j', async (species, speciesCodes) => {
  expect(await importAndLoad(createSpecialAreaFeature({ species }))).toMatchObject([
    { speciesCodes },
  ]);
});

test('features with equal properties become one area', async () => {
  const features = [-144.5, -142.5].map((west) =>
    createSpecialAreaFeature({ OBJECTID: west }, createSquareRing(west, 64)),
  );
  expect(await importAndLoad(...features)).toMatchObject([{ areaIds: ['20D', '20E'] }]);
});

test('an area keeps its id when its text changes', async () => {
  const [{ id }] = await importAndLoad(createSpecialAreaFeature());
  expect(await importAndLoad(createSpecialAreaFeature({ text: 'Closed.' }))).toMatchObject([
    { id },
  ]);
});

test('the summary says what each area does, and where', async () => {
  const feature = createSpecialAreaFeature({ effect: 'Restricted', species: 'goats' });
  expect((await importSpecialAreas(backend, [feature])).stdout).toContain(
    'Eagle Park: restricted, for mountain goat, in 20E.',
  );
});

test.each([
  [{ effect: 'open' }, 'feature 1, property effect'],
  [{ text: '' }, 'feature 1, property text: The text is empty'],
  [{ name: undefined }, 'feature 1, property name'],
  [{ species: 'moose, cariboo' }, '"cariboo" is not a game species. Did you mean "caribou"?'],
])('properties %j are refused', async (properties, expectedMessage) => {
  const { stderr } = await importSpecialAreas(backend, [createSpecialAreaFeature(properties)]);
  expect(stderr).toContain(expectedMessage);
});

test('an area whose longitudes have lost their sign is refused', async () => {
  const feature = createSpecialAreaFeature({}, createSquareRing(142, 64));
  expect((await importSpecialAreas(backend, [feature])).stderr).toContain('far outside Alaska');
});

test('more vertices than a phone should parse are refused', async () => {
  const ring: Ring = Array.from({ length: 200_001 }, (_, index) => [
    -143 + index / 1e5,
    64 + (index % 2),
  ]);
  const { stderr } = await importSpecialAreas(backend, [createSpecialAreaFeature({}, ring)]);
  expect(stderr).toContain('more than 200000 vertices');
});

test.each(['areas', 'special-areas'])(
  'a shapefile of %s is refused, with the way to convert it',
  async (kind) => {
    const filePath = await backend.writeTemporaryFile('units.shp', Buffer.from([0, 0, 0x27, 0x0a]));
    expect((await backend.runAdmin('import', kind, filePath)).stderr).toMatch(
      /is a shapefile.*ogr2ogr -f GeoJSON -t_srs EPSG:4326 \S*units\.geojson \S*units\.shp/,
    );
  },
);
