import fc from 'fast-check';
import { expect } from 'vitest';

import { test } from '@/test/support/backendTest';
import { importAreas, importHunts } from '@/test/support/regulationFixtures';
import type { TestBackend } from '@/test/support/testBackend';

import { hunts } from './tables';

function loadHunts({ db }: TestBackend) {
  return db.select().from(hunts).orderBy(hunts.regulatoryYear, hunts.sortIndex);
}

test('hunts need --year', async ({ backend }) => {
  expect((await backend.importText('hunts', '')).stderr).toContain('Hunts need --year');
});

test('hunts need areas', async ({ backend }) => {
  expect((await importHunts(backend, [{}])).stderr).toContain('import areas FILE');
});

test('the spelling of labels, species, residency and codes is normalized', async ({ backend }) => {
  await importAreas(backend);
  await importHunts(backend, [
    { unit: '20.0', subunit: 'e', species: 'Mountain  Goat.', hunt_code: 'rg331 – rg 352' },
    { subunit: '20D', residency: 'Non-resident' },
    { unit: '12', subunit: 'Z', residency: '' },
  ]);
  expect(await loadHunts(backend)).toMatchObject([
    { unit: 20, subunit: 'E', species: 'mountain goat', huntCode: 'RG331-RG352' },
    { unit: 20, subunit: 'D', residency: 'nonresident' },
    { unit: 12, subunit: null, residency: 'notStated' },
  ]);
});

test('notes and source become the text', async ({ backend }) => {
  await importAreas(backend);
  const header = 'unit,subunit,species,residency,bag_limit,season_text,notes,source';
  const row = '12,,moose,both,One bull,Sept. 1-5,Report in 5 days.,5 AAC 85.045';
  await backend.importText('hunts', `${header}\n${row}`, '--year', '2026');
  expect(await loadHunts(backend)).toMatchObject([
    { textMd: 'Report in 5 days.\n\nSource: 5 AAC 85.045' },
  ]);
});

test('an import counts added, changed and removed hunts', async ({ backend }) => {
  await importAreas(backend);
  await importHunts(backend, [{}, { subunit: 'D' }, { species: 'wolf' }]);
  const { stdout } = await importHunts(backend, [
    { species: 'lynx' },
    { subunit: 'D' },
    { season_text: 'Nov. 1-30' },
  ]);
  expect(stdout).toContain('1 added, 1 changed, 1 removed, 1 unchanged');
});

test('a hunt keeps its id when its season, bag limit and row change', async ({ backend }) => {
  await importAreas(backend);
  await importHunts(backend, [{}]);
  const [original] = await loadHunts(backend);
  await importHunts(backend, [{ species: 'wolf' }, { season_text: 'Nov. 1-30', bag_limit: 'Two' }]);
  expect((await loadHunts(backend))[1].id).toBe(original.id);
});

test('among hunts that differ only in season, each unchanged one keeps its id', async ({
  backend,
}) => {
  await importAreas(backend);
  const days = fc.uniqueArray(fc.integer({ min: 1, max: 6 }), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(days, async (importedDays) => {
      const idsBySeason = new Map(
        (await loadHunts(backend)).map((hunt) => [hunt.seasonText, hunt.id]),
      );
      const seasons = importedDays.map((day) => `Sept. ${day}`);
      await importHunts(
        backend,
        seasons.map((season) => ({ season_text: season })),
        2026,
      );
      expect((await loadHunts(backend)).map(({ id }) => id)).toEqual(
        seasons.map((season) => idsBySeason.get(season) ?? expect.any(String)),
      );
    }),
    { numRuns: 25 },
  );
});

test("importing next year's hunts keeps this year's", async ({ backend }) => {
  await importAreas(backend);
  await importHunts(backend, [{}], 2026);
  await importHunts(backend, [{}], 2027);
  expect(await loadHunts(backend)).toMatchObject([
    { season: { seasonStart: '2026-10-27' } },
    { season: { seasonStart: '2027-10-27' } },
  ]);
});

test('an unreadable season leaves the stored hunts unchanged', async ({ backend }) => {
  await importAreas(backend);
  await importHunts(backend, [{}]);
  const storedHunts = await loadHunts(backend);
  await importHunts(backend, [{ bag_limit: 'Two' }, { season_text: 'After breakup' }]);
  expect(await loadHunts(backend)).toEqual(storedHunts);
});

const FIVE_HUNTS = ['moose', 'elk', 'wolf', 'lynx', 'deer'].map((species) => ({ species }));
const ONE_HUNT_CSV =
  'unit,subunit,species,residency,bag_limit,season_text\n12,,elk,both,One,Sept. 1';

test('an import that would remove most hunts stops, and changes nothing', async ({ backend }) => {
  await importAreas(backend);
  await importHunts(backend, FIVE_HUNTS, 2026);
  const { stderr } = await backend.importText('hunts', ONE_HUNT_CSV, '--year', '2026');
  expect(stderr).toMatch(/would remove 5 of 5 stored records.*--confirm/);
  expect(await loadHunts(backend)).toHaveLength(5);
});

test('a dry run counts a large removal, and says that it needs --confirm', async ({ backend }) => {
  await importAreas(backend);
  await importHunts(backend, FIVE_HUNTS, 2026);
  const { stdout } = await backend.importText('hunts', ONE_HUNT_CSV, '--year', '2026', '--dry-run');
  expect(stdout).toMatch(/5 removed.*--confirm/s);
});

test('exported hunts import again unchanged', async ({ backend }) => {
  await importAreas(backend);
  const importedHunts = [
    { zone: 'Zones 1-3', notes: '- Report in 3 days,\n- by "phone".', bag_limit: '=One' },
    { unit: '12', subunit: '', residency: '', hunt_code: '', area_description: 'Łutsël K’e' },
  ];
  await importHunts(backend, importedHunts, 2026);
  const csv = (await backend.runAdmin('export', 'hunts', '--year', '2026')).stdout;
  const { stdout } = await backend.importText('hunts', csv, '--year', '2026');
  expect(stdout).toContain('0 added, 0 changed, 0 removed, 2 unchanged');
});

test.for([
  [[], [2026, 2062]],
  [['--confirm'], [2026]],
] as const)('clearing a year with $0 leaves $1', async ([flags, expectedYears], { backend }) => {
  await importAreas(backend);
  await importHunts(backend, [{}], 2026);
  await importHunts(backend, [{}], 2062);
  await backend.runAdmin('clear', 'hunts', '--year', '2062', ...flags);
  expect((await loadHunts(backend)).map((hunt) => hunt.regulatoryYear)).toEqual(expectedYears);
});

test.for([
  [{ season_text: 'After breakup' }, 'column season_text: "After breakup" cannot be read'],
  [{ season_text: '' }, 'column season_text: the cell is empty'],
  [{ zone: '3-Jan' }, 'column zone: "3-Jan" is a date or a decimal'],
  [{ unit: '27' }, 'column unit: "27" is not a unit'],
  [{ subunit: 'G' }, 'column subunit: unit 20 has no subunit "G"'],
  [{ subunit: '14A' }, 'column subunit: unit 20 has no subunit "14A"'],
  [{ residency: 'federally qualified' }, 'column residency: "federally qualified" is not one of'],
] as const)('a row is refused with $1', async ([hunt, expectedMessage], { backend }) => {
  await importAreas(backend);
  expect((await importHunts(backend, [{}, hunt])).stderr).toContain(`row 3, ${expectedMessage}`);
});
