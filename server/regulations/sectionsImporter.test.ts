import { expect } from 'vitest';

import { test } from '@/test/support/backendTest';
import type { TestBackend } from '@/test/support/testBackend';

import { sections } from './tables';

function importSections(backend: TestBackend, overrides: object[]) {
  const section = { category: 'definitions', title: 'Definitions', bodyMd: 'Text.' };
  const items = overrides.map((override) => ({ ...section, ...override }));
  return backend.importText('sections', JSON.stringify(items));
}

test('sections may share a title', async ({ backend }) => {
  await importSections(backend, [{ bodyMd: 'First.' }, { bodyMd: 'Second.' }]);
  expect(await backend.db.$count(sections)).toBe(2);
});

test('a category may be given by its label', async ({ backend }) => {
  await importSections(backend, [{ category: 'Methods and Means' }]);
  expect(await backend.db.select().from(sections)).toMatchObject([{ category: 'methodsMeans' }]);
});

test('a blank or missing region means statewide', async ({ backend }) => {
  await importSections(backend, [{ region: 3 }, { region: '' }, { region: null }, {}]);
  const rows = await backend.db.select().from(sections).orderBy(sections.sortIndex);
  expect(rows.map(({ regionId }) => regionId)).toEqual(['3', null, null, null]);
});

test('an edited body counts as a change', async ({ backend }) => {
  await importSections(backend, [{}]);
  const { stdout } = await importSections(backend, [{ bodyMd: 'Edited.' }]);
  expect(stdout).toContain('0 added, 1 changed, 0 removed');
});

test('an empty array is refused, since it would remove every section', async ({ backend }) => {
  expect((await importSections(backend, [])).stderr).toContain('the array is empty');
});

test.for([
  [{ category: 'fishing' }, 'property category: "fishing" is not one of'],
  [{ title: ' ' }, 'property title: The text is empty'],
  [{ bodyMd: 'a\0b' }, 'property bodyMd: The text has an invalid character'],
  [{ region: 9 }, 'property region: "9" is not a region'],
] as const)('an item is refused with $1', async ([section, expectedMessage], { backend }) => {
  const { stderr } = await importSections(backend, [{}, section]);
  expect(stderr).toContain(`item 2, ${expectedMessage}`);
});
