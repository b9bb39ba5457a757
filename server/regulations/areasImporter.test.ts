import { expect } from 'vitest';

import { test } from '@/test/support/backendTest';
import {
  createAreaFeature,
  createSquareRing,
  FIXTURE_AREAS,
  importAreas,
} from '@/test/support/regulationFixtures';

import { areas } from './tables';

const SQUARE = createSquareRing(-150, 60);
const OTHER_SQUARE = createSquareRing(-140, 60);

test('Region and SubLabel are read as numbers or in any spelling', async ({ backend }) => {
  const features = [
    { Region: 1, UnitSub: '01A', SubLabel: '1A', OBJECTID: 5 },
    { region: '2', sublabel: 7 },
    { REGION: 'Region III', SUBLABEL: '12Z' },
    { Region: '4.0', SubLabel: 'Unit 9(b)' },
  ].map((properties) => ({ ...createAreaFeature(1, '1', SQUARE), properties }));
  await importAreas(backend, features);
  expect(await backend.db.select().from(areas).orderBy(areas.sortIndex)).toMatchObject([
    { id: '1A', regionId: '1' },
    { id: '7', regionId: '2' },
    { id: '12', regionId: '3' },
    { id: '9B', regionId: '4' },
  ]);
});

test('several features of one subunit become one area', async ({ backend }) => {
  await importAreas(backend, [
    createAreaFeature(4, '10', SQUARE),
    createAreaFeature(4, '10', OTHER_SQUARE),
  ]);
  const rows = await backend.db.select().from(areas);
  expect(rows.map((row) => JSON.parse(row.geometryJson).coordinates)).toEqual([
    [[SQUARE], [OTHER_SQUARE]],
  ]);
});

test('an import counts added, changed and removed areas', async ({ backend }) => {
  await importAreas(backend);
  const { stdout } = await importAreas(backend, [
    FIXTURE_AREAS[0],
    createAreaFeature(3, '12', SQUARE),
    createAreaFeature(3, '19E', OTHER_SQUARE),
  ]);
  expect(stdout).toContain('1 added, 1 changed, 3 removed, 1 unchanged');
});

test('a bad feature leaves the stored areas unchanged', async ({ backend }) => {
  await importAreas(backend);
  const projectedRing = createSquareRing(219_000, 1_255_000);
  await importAreas(backend, [FIXTURE_AREAS[0], createAreaFeature(2, '7', projectedRing)]);
  expect(await backend.db.$count(areas)).toBe(FIXTURE_AREAS.length);
});

test.for([
  [createAreaFeature(6, '8', SQUARE), 'feature 2, property Region: "6" is not a region'],
  [createAreaFeature(2, 'Kodiak', SQUARE), 'feature 2, property SubLabel: "Kodiak" is not a unit'],
  [createAreaFeature(3, '7', SQUARE), '7 is in region 3 here, but in region 2'],
  [createAreaFeature(2, '7A', SQUARE), 'unit 7 is given both whole and as 7A'],
  [{ ...createAreaFeature(2, '8', SQUARE), properties: null }, 'feature 2, property Region'],
] as const)('a feature is refused with $1', async ([feature, expectedMessage], { backend }) => {
  const { stderr } = await importAreas(backend, [createAreaFeature(2, '7', SQUARE), feature]);
  expect(stderr).toContain(expectedMessage);
});

test('a collection without features is refused', async ({ backend }) => {
  expect((await importAreas(backend, [])).stderr).toContain('expected a GeoJSON FeatureCollection');
});
