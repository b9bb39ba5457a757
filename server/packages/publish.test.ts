import { getEntryAreaId } from '@ptarmigan/domain/regulations/entryId';
import { expect } from 'vitest';

import { test } from '@/test/support/backendTest';
import {
  createAreaFeature,
  fetchDocument,
  fetchPackage,
  fetchPackageDocument,
  fetchVersions,
  FIXTURE_AREAS,
  FIXTURE_HUNTS,
  importAreas,
  importHunts,
  publishFixture,
} from '@/test/support/regulationFixtures';
import type { TestBackend } from '@/test/support/testBackend';

async function fetchVersionNumbers(backend: TestBackend) {
  const { packages } = await fetchVersions(backend);
  return Object.fromEntries(packages.map(({ id, version }) => [id, version]));
}

function omitFixtureArea(label: string) {
  return FIXTURE_AREAS.filter(({ properties }) => properties.SubLabel !== label);
}

async function publishYears(backend: TestBackend, years: number[]) {
  backend.clock.setTime('2027-06-01T20:00:00Z');
  await importAreas(backend);
  for (const year of years) await importHunts(backend, [{}], year);
  await backend.runAdmin('publish');
  return (await fetchPackage(backend, '3')).entries.map(({ effectiveFrom }) => effectiveFrom);
}

test('publish without areas says what to import', async ({ backend }) => {
  expect((await backend.runAdmin('publish')).stderr).toContain('import areas FILE');
});

test('RC867 runs into the next year, and is closed to nonresidents', async ({ backend }) => {
  backend.clock.setTime('2026-08-01T20:00:00Z');
  await publishFixture(backend);
  expect((await fetchPackage(backend, '3')).entries).toMatchObject([
    { areaId: '20E', residency: 'resident', seasonStart: '2026-10-27', seasonEnd: '2027-03-31' },
    { areaId: '20E', residency: 'nonresident', seasonKind: 'closed' },
  ]);
});

test('a unit may span regions or have no subunits', async ({ backend }) => {
  await publishFixture(backend);
  const { areas } = await fetchPackage(backend, 'statewide');
  expect(areas.map(({ id, level, parentId }) => [id, level, parentId])).toEqual([
    ['region-2', 'region', null],
    ['region-2-unit-14', 'unit', 'region-2'],
    ['14C', 'subunit', 'region-2-unit-14'],
    ['region-3', 'region', null],
    ['12', 'unit', 'region-3'],
    ['region-3-unit-20', 'unit', 'region-3'],
    ['20D', 'subunit', 'region-3-unit-20'],
    ['20E', 'subunit', 'region-3-unit-20'],
    ['region-4', 'region', null],
    ['region-4-unit-14', 'unit', 'region-4'],
    ['14A', 'subunit', 'region-4-unit-14'],
  ]);
});

test("a whole unit's hunt is in each of its subunits, across regions", async ({ backend }) => {
  await publishFixture(backend, { hunts: [{ unit: '14', subunit: '' }] });
  expect((await fetchPackage(backend, '2')).entries).toMatchObject([{ areaId: '14C' }]);
  expect((await fetchPackage(backend, '4')).entries).toMatchObject([{ areaId: '14A' }]);
});

test('entry ids are distinct and URL-safe, and name their leaf area', async ({ backend }) => {
  await publishFixture(backend, { hunts: [{ subunit: '', area_description: 'A/B & C?' }, {}, {}] });
  const ids = (await fetchPackage(backend, '3')).entries.map(({ id }) => id);
  expect([...new Set(ids.map(encodeURIComponent))]).toEqual(ids);
  expect(ids.map(getEntryAreaId)).toEqual(['20D', '20E', '20E', '20E']);
});

const PLACES_CSV = [
  'name,kind,lat,lon',
  'Chicken,community,64.07,-141.94',
  'Mount Fairplay,summit,63.67,-142.21',
  'Eklutna Lake,lake,61.38,-149.05',
  'Fairweather Ground,bar,58.3,-138.8',
].join('\n');

test("a region's package has its places other than communities", async ({ backend }) => {
  await backend.importText('places', PLACES_CSV);
  await importAreas(backend);
  await backend.runAdmin('publish');
  expect(await fetchPackageDocument(backend, '3', 'places')).toMatchObject([
    { name: 'Mount Fairplay', areaId: '20E' },
  ]);
});

test('the statewide package has the communities and the places in no area', async ({ backend }) => {
  await backend.importText('places', PLACES_CSV);
  await importAreas(backend);
  await backend.runAdmin('publish');
  expect(await fetchPackageDocument(backend, 'statewide', 'places')).toMatchObject([
    { name: 'Chicken', areaId: '20E' },
    { name: 'Fairweather Ground', areaId: null },
  ]);
});

test('a boundary larger than a part is served whole, in several parts', async ({ backend }) => {
  const southEdge = Array.from({ length: 40_000 }, (_, index) => [
    (-14_300_000 + index) / 1e5,
    (6_350_000 + (index % 7)) / 1e5,
  ]);
  const ring = [...southEdge, [-142, 65], southEdge[0]];
  await importAreas(backend, [createAreaFeature(3, '20E', ring)]);
  await backend.runAdmin('publish');

  const { boundaries } = await fetchPackage(backend, '3');

  expect(boundaries['20E']).toHaveLength(4);
  expect((await fetchDocument(backend, boundaries['20E'])).coordinates).toEqual([[ring]]);
});

test('an import is not served before publish', async ({ backend }) => {
  await publishFixture(backend);
  await importHunts(backend, [{ bag_limit: 'Two caribou' }]);
  expect((await fetchPackage(backend, '3')).entries[0].bagLimit).toBe('One caribou');
});

test('importing and publishing the same files again changes no package', async ({ backend }) => {
  await publishFixture(backend);
  const { packages } = await fetchVersions(backend);
  await publishFixture(backend);
  expect((await fetchVersions(backend)).packages).toEqual(packages);
});

test("a changed season raises only its region's version", async ({ backend }) => {
  await publishFixture(backend);
  await publishFixture(backend, {
    hunts: [{ season_text: 'Nov. 1-30' }, ...FIXTURE_HUNTS.slice(1)],
  });
  expect(await fetchVersionNumbers(backend)).toEqual({ 2: 1, 3: 2, 4: 1, statewide: 1 });
});

test('simultaneous publishes raise a version once', async ({ backend }) => {
  await publishFixture(backend);
  await importHunts(backend, [{ season_text: 'Nov. 1-30' }]);
  const results = await Promise.all([1, 2, 3].map(() => backend.runAdmin('publish')));
  expect(results.map(({ exitCode }) => exitCode)).toEqual([0, 0, 0]);
  expect(await fetchVersionNumbers(backend)).toMatchObject({ 3: 2 });
});

test('a region that loses its areas is no longer listed', async ({ backend }) => {
  await publishFixture(backend);
  await publishFixture(backend, { areas: omitFixtureArea('14A') });
  expect(Object.keys(await fetchVersionNumbers(backend))).toEqual(['2', '3', 'statewide']);
});

test('a region that returns does not reuse a version number', async ({ backend }) => {
  await publishFixture(backend);
  await publishFixture(backend, { areas: omitFixtureArea('14A') });
  await publishFixture(backend);
  expect(await fetchVersionNumbers(backend)).toMatchObject({ 4: 2 });
});

test('a current hunt in a removed area stops publish', async ({ backend }) => {
  await publishFixture(backend);
  await importAreas(backend, omitFixtureArea('20E'));
  const { stderr } = await backend.runAdmin('publish');
  expect(stderr).toContain('is in 20E, which the areas no longer include');
});

test('a package holds the previous, current and next regulatory years', async ({ backend }) => {
  expect(await publishYears(backend, [2027, 2024, 2025, 2026])).toEqual([
    '2025-07-01',
    '2026-07-01',
    '2027-07-01',
  ]);
});

test('the newest year is published however old it is', async ({ backend }) => {
  expect(await publishYears(backend, [2020, 2021])).toEqual(['2021-07-01']);
});

test('packages are sample data by default', async ({ backend }) => {
  await publishFixture(backend);
  expect((await fetchPackage(backend, '3')).source).toEqual({ official: false, text: null });
});

test('--official marks the packages with their source', async ({ backend }) => {
  await publishFixture(backend);
  await backend.runAdmin('publish', '--official', '--source', '2026-27 handbook');
  const { source } = await fetchPackage(backend, '3');
  expect(source).toEqual({ official: true, text: '2026-27 handbook' });
});

test.for([
  { flags: [], expected: { official: true, text: 'Handbook' } },
  { flags: ['--source', 'Supplement'], expected: { official: true, text: 'Supplement' } },
  { flags: ['--no-official'], expected: { official: false, text: 'Handbook' } },
])(
  'after an official publish, $flags changes only what it names',
  async ({ flags, expected }, { backend }) => {
    await importAreas(backend);
    await backend.runAdmin('publish', '--official', '--source', 'Handbook');
    await backend.runAdmin('publish', ...flags);
    expect((await fetchPackage(backend, '3')).source).toEqual(expected);
  },
);

test('--official needs --source', async ({ backend }) => {
  expect((await backend.runAdmin('publish', '--official')).stderr).toContain('needs --source');
});
