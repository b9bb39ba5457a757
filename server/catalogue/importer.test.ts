import { SPECIES_GROUPS } from '@ptarmigan/domain/species/speciesTable';
import { productsResponseSchema } from '@ptarmigan/domain/store/product';
import * as v from 'valibot';
import { expect } from 'vitest';

import { CATALOGUE_PATH } from '@/dev/seed/seedCatalogue';
import { test } from '@/test/support/backendTest';
import type { TestBackend } from '@/test/support/testBackend';

const HEADER = 'code,name,kind,price,term,species,residency';
const FISHING_ROW = 'FISH,Fishing licence,fishing,20,calendar year,sport-fish,resident';

async function fetchProducts(backend: TestBackend) {
  const response = await backend.sendRequest('GET', '/products');
  const { products } = v.parse(productsResponseSchema, response.json());
  return Object.fromEntries(products.map((product) => [product.id, product]));
}

test('the shipped catalogue is served with prices in cents', async ({ backend }) => {
  await backend.runAdmin('import', 'catalogue', CATALOGUE_PATH);

  expect(await fetchProducts(backend)).toMatchObject({
    'RES-FISH': { price: 2000, currency: 'USD', requiresResidencyYears: 1 },
    'NR-HUNT': { price: 16_000, surcharge: 3000 },
    'NR-FISH-7': { price: 4500, term: { type: 'days', dayCount: 7 } },
    'NR-TAG-BROWN-BEAR': { price: 100_000, requiredPrivilege: 'bigGame' },
    'PERM-SENIOR': { price: 0, zeroCostEligible: true, minAge: 60 },
  });
});

test('a fishing licence allows all sport fish and a stamp allows none', async ({ backend }) => {
  await backend.runAdmin('import', 'catalogue', CATALOGUE_PATH);

  expect(await fetchProducts(backend)).toMatchObject({
    'RES-FISH': { speciesCodes: SPECIES_GROUPS['sport-fish'] },
    'RES-KING': { speciesCodes: [] },
  });
});

test('a repeated import changes nothing', async ({ backend }) => {
  await backend.runAdmin('import', 'catalogue', CATALOGUE_PATH);

  const { stdout } = await backend.runAdmin('import', 'catalogue', CATALOGUE_PATH);

  expect(stdout).toContain('0 added, 0 changed, 0 removed');
});

test('a file without the optional columns keeps the stored rules and order', async ({
  backend,
}) => {
  await backend.runAdmin('import', 'catalogue', CATALOGUE_PATH);
  const before = await fetchProducts(backend);

  const row = 'res-king,Resident king salmon stamp,stamp,12.50,calendar year,,resident';
  await backend.importText('catalogue', `${HEADER}\n${row}`);

  const expected = { ...before, 'RES-KING': { ...before['RES-KING'], price: 1250 } };
  expect(Object.values(await fetchProducts(backend))).toEqual(Object.values(expected));
});

test('on_sale "no" takes a product out of the store', async ({ backend }) => {
  await backend.importText('catalogue', `${HEADER}\n${FISHING_ROW}`);

  const { stdout } = await backend.importText('catalogue', `${HEADER},on_sale\n${FISHING_ROW},no`);

  expect(stdout).toContain('1 changed');
  expect(await fetchProducts(backend)).toEqual({});
});

test('a product that is not on sale needs no price', async ({ backend }) => {
  const row = 'OLD,Lifetime fishing licence,fishing,,permanent,sport-fish,any,no';

  const { stdout } = await backend.importText('catalogue', `${HEADER},on_sale\n${row}`);

  expect(stdout).toContain('1 added');
});

test.for([
  ['name', `A,${'é'.repeat(31)},fishing,20,calendar year,,any`, 'at most 60 bytes'],
  ['price', 'A,Licence,fishing,,calendar year,,any', 'the cell is empty'],
  ['price', 'A,Licence,fishing,-5,calendar year,,any', 'at most two decimals'],
  ['term', 'A,Licence,fishing,20,30 days,,any', 'from 1 to 14 days'],
  ['term', 'A,Licence,fishing,20,biennial,,any', 'calendar year'],
  ['species', 'A,Tag,lockingTag,20,calendar year,yeti,any', '"yeti" is not a species'],
  ['species', 'A,Tag,lockingTag,20,calendar year,,any', 'at least one species'],
  ['residency', 'A,Licence,fishing,20,calendar year,,tourist', 'any, resident'],
  ['privileges', 'A,Licence,combo,20,calendar year,,any', 'a combo needs a list'],
  ['permanent_type', 'A,Licence,fishing,0,permanent,,any', 'the term is permanent'],
  ['code', FISHING_ROW.toLowerCase(), 'repeats row 2'],
])('a bad %s imports nothing: %s', async ([column, row, cause], { backend }) => {
  const { stderr } = await backend.importText('catalogue', `${HEADER}\n${FISHING_ROW}\n${row}`);

  expect(stderr).toContain(`row 3, column ${column}: `);
  expect(stderr).toContain(cause);
  expect(await fetchProducts(backend)).toEqual({});
});

function importReportDue(backend: TestBackend, text: string) {
  const row = `HT,Moose ticket,harvestTicket,0,regulatory year,moose,any,${text}`;
  return backend.importText('catalogue', `${HEADER},report_due\n${row}`);
}

test('report_due is read as people and spreadsheets write it', async ({ backend }) => {
  const expectedByText = {
    '15 days': { type: 'daysAfterKill', dayCount: 15 },
    '3': { type: 'daysAfterKill', dayCount: 3 },
    'August 15th': { type: 'annual', month: 8, day: 15 },
    '15-Oct': { type: 'annual', month: 10, day: 15 },
    '10/25/2027': { type: 'date', date: '2027-10-25' },
  };

  for (const [text, expected] of Object.entries(expectedByText)) {
    await importReportDue(backend, text);
    expect((await fetchProducts(backend)).HT.reportDue, text).toEqual(expected);
  }
});

test('an ambiguous or impossible report_due is refused', async ({ backend }) => {
  for (const text of ['8/9', 'Feb 30', 'soon']) {
    expect((await importReportDue(backend, text)).stderr, text).toContain('column report_due');
  }
});
