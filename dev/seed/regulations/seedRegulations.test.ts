import { addDays } from '@ptarmigan/domain/dates/calendarDate';
import { createAreaIndex } from '@ptarmigan/domain/geo/areaIndex';
import type { Outlines, RegionPackage } from '@ptarmigan/domain/packages/packageFile';
import {
  entrySchema,
  sectionCategorySchema,
  type RegEntry,
} from '@ptarmigan/domain/regulations/regulation';
import { afterAll, beforeAll, expect, test } from 'vitest';

import {
  assertSuccess,
  fetchPackage,
  fetchPackageDocument,
  fetchVersions,
} from '@/test/support/regulationFixtures';
import { startTestBackend, type TestBackend } from '@/test/support/testBackend';

import { readSamplePlaces } from './sampleAreas';
import { importSampleRegulations } from './seedRegulations';

// The first day of a regulatory year that has a leap day.
const TODAY = '2027-07-01';
const samplePlaces = readSamplePlaces();

let backend: TestBackend;
let outlines: Outlines;
let regions: RegionPackage[];

beforeAll(async () => {
  backend = await startTestBackend();
  backend.clock.setTime(`${TODAY}T20:00:00Z`);
  await importSampleRegulations({
    db: backend.db,
    today: TODAY,
    runCommand: (commandLine) => assertSuccess(backend.runAdmin(...commandLine)),
    importText: (kind, text, flags = []) => assertSuccess(backend.importText(kind, text, ...flags)),
    printLine: () => {},
  });
  await assertSuccess(backend.runAdmin('publish'));
  outlines = await fetchPackageDocument(backend, 'statewide', 'outlines');
  regions = await Promise.all(['1', '2', '3', '4', '5'].map((id) => fetchPackage(backend, id)));
});

afterAll(() => backend.closeBackend());

function isOpenOn({ seasonKind, periods }: RegEntry, date: string) {
  return (
    seasonKind === 'alwaysOpen' || periods.some(({ start, end }) => start <= date && date <= end)
  );
}

test('at least 300 places are published, each in the subunit that labels it', async () => {
  const packageIds = ['statewide', ...regions.map(({ id }) => id)];
  const fetchPlaces = (id: string) => fetchPackageDocument(backend, id, 'places');
  const published = (await Promise.all(packageIds.map(fetchPlaces))).flat();
  expect(published.length).toBeGreaterThanOrEqual(300);
  const labelled = published.filter(({ name }) =>
    samplePlaces.some((place) => place.name === name),
  );
  expect(labelled.map(({ areaId, name }) => `${areaId} ${name}`).sort()).toEqual(
    samplePlaces.map(({ area, name }) => `${area} ${name}`).sort(),
  );
});

test('the simplified outlines also hold each place in its subunit', () => {
  const { findArea } = createAreaIndex(outlines.areas);
  expect(samplePlaces.filter((place) => findArea(place)?.id !== place.area)).toEqual([]);
});

test('all 73 subunits and undivided units have an outline', () => {
  expect(outlines.areas).toHaveLength(73);
});

test('Unit 10 lies on both sides of 180°', () => {
  const positions = outlines.areas.find(({ id }) => id === '10')?.geometry?.coordinates.flat(2);
  expect(new Set(positions?.map(([lon]) => Math.sign(lon)))).toEqual(new Set([-1, 1]));
});

test('every subunit has an open hunt on every day of the year', () => {
  const entries = regions.flatMap((region) => region.entries);
  const dates = Array.from({ length: 366 }, (_, offset) => addDays(TODAY, offset));
  const areasWithClosedDay = outlines.areas.filter(({ id }) => {
    const areaEntries = entries.filter(({ areaId }) => areaId === id);
    return dates.some((date) => !areaEntries.some((entry) => isOpenOn(entry, date)));
  });
  expect(areasWithClosedDay.map(({ id }) => id)).toEqual([]);
});

test('the hunts show every kind of season', () => {
  const kinds = regions.flatMap(({ entries }) => entries.map(({ seasonKind }) => seasonKind));
  expect(new Set(kinds)).toEqual(new Set(entrySchema.entries.seasonKind.options));
});

test('every category has a section', async () => {
  const sections = await fetchPackageDocument(backend, 'statewide', 'sections');
  const categories = sections.map(({ category }) => category);
  expect(new Set(categories)).toEqual(new Set(sectionCategorySchema.options));
});

test('the emergency orders are in force or to come on the day of seeding', async () => {
  expect((await fetchVersions(backend)).emergencyOrders).toHaveLength(8);
});
