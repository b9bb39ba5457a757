import { decodeSignedCode } from '@ptarmigan/domain/credentials/signedCode';
import { expect } from 'vitest';

import { CATALOGUE_PATH } from '@/dev/seed/seedCatalogue';
import { test } from '@/test/support/backendTest';
import { waitForBlockedQuery } from '@/test/support/blockedQueries';
import { createCustomer } from '@/test/support/factories';
import { getVerdictLabel, loadCredential } from '@/test/support/signedCodes';
import type { TestBackend } from '@/test/support/testBackend';

import { products } from '../catalogue/tables';
import { credentials } from './tables';

const LICENCE_ROW = {
  customer_number: '001',
  number: '00420',
  product_code: 'RES-FISH',
  valid_from: '2027-01-01',
  valid_to: '2027-12-31',
  issue_date: '2026-12-15',
};
type RowOverrides = Partial<typeof LICENCE_ROW>;

test.beforeEach(async ({ backend }) => {
  backend.clock.setTime('2027-07-01T20:00:00Z');
  await backend.runAdmin('import', 'catalogue', CATALOGUE_PATH);
  // The two customers differ only in their number, which is not signed.
  await createCustomer(backend, { number: '001' });
  await createCustomer(backend, { number: '002' });
});

function importRows(backend: TestBackend, rows: RowOverrides[], ...flags: string[]) {
  const lines = rows.map((row) => Object.values({ ...LICENCE_ROW, ...row }).join(','));
  const csv = [Object.keys(LICENCE_ROW).join(','), ...lines].join('\n');
  return backend.importText('credentials', csv, ...flags);
}

async function importLicence(backend: TestBackend, overrides: RowOverrides = {}) {
  expect(await importRows(backend, [overrides])).toMatchObject({ exitCode: 0 });
  return loadCredential(backend, LICENCE_ROW.number);
}

test('signs a row with its holder and product, and keeps leading zeros', async ({ backend }) => {
  const { signedPayload, serial } = await importLicence(backend, { product_code: 'res-fish' });

  expect(decodeSignedCode(signedPayload)!.fields).toEqual({
    serial,
    name: 'Ada Sorensen',
    dob: '1985-04-23',
    residency: 'resident',
    number: '00420',
    kind: 'fishing',
    type: 'Resident sport fishing licence',
    validFrom: '2027-01-01',
    validTo: '2027-12-31',
    issueDate: '2026-12-15',
  });
});

test('a repeated import changes nothing', async ({ backend }) => {
  const original = await importLicence(backend);

  const { stdout } = await importRows(backend, [LICENCE_ROW]);

  expect(stdout).toContain('0 added, 0 changed, 0 removed, 1 unchanged');
  expect(await loadCredential(backend, original.number)).toEqual(original);
});

test('a row that has lost its leading zeros changes nothing', async ({ backend }) => {
  await importLicence(backend);

  const { stdout } = await importRows(backend, [{ customer_number: '1', number: '420' }]);

  expect(stdout).toContain('0 added, 0 changed, 0 removed, 1 unchanged');
});

test('another holder’s number with other leading zeros is another credential', async ({
  backend,
}) => {
  await importLicence(backend);

  const { stdout } = await importRows(backend, [{ customer_number: '002', number: '420' }]);

  expect(stdout).toContain('1 added, 0 changed');
});

test('withdrawing many codes needs --confirm', async ({ backend }) => {
  const rows = Array.from({ length: 51 }, (_, index) => ({ number: `A${index}` }));
  const changedRows = rows.map((row) => ({ ...row, valid_to: '2027-11-30' }));
  await importRows(backend, rows);

  expect((await importRows(backend, changedRows)).stderr).toContain('would withdraw 51 codes');
  expect((await importRows(backend, changedRows, '--confirm')).stdout).toContain(
    '51 codes withdrawn',
  );
});

test('a renamed product does not change credentials already issued', async ({ backend }) => {
  const original = await importLicence(backend);

  await backend.db.update(products).set({ name: 'Renamed licence' });

  expect(await importLicence(backend)).toEqual(original);
});

test.for<RowOverrides>([
  { valid_to: '2027-11-30' },
  { issue_date: '2026-12-16' },
  { product_code: 'RES-HUNT' },
  { customer_number: '002' },
])('changing %j withdraws the old code', async (overrides, { backend }) => {
  const original = await importLicence(backend);

  const replacement = await importLicence(backend, overrides);

  expect(replacement.id).toBe(original.id);
  expect(await getVerdictLabel(backend, original.signedPayload)).toBe('Replaced');
  expect(await getVerdictLabel(backend, replacement.signedPayload)).toBe('Valid');
});

test('a revoked licence stays revoked when the old file is imported again', async ({ backend }) => {
  const { number } = await importLicence(backend);
  await backend.runAdmin('revoke', number, '--reason', 'Court order');

  const { status, signedPayload } = await importLicence(backend);

  expect(status).toBe('revoked');
  expect(await getVerdictLabel(backend, signedPayload)).toBe('Revoked');
});

test.for(['revoked', 'used'] as const)('a changed row stays %s', async (status, { backend }) => {
  await importLicence(backend);
  await backend.db.update(credentials).set({ status });

  const credential = await importLicence(backend, { valid_to: '2028-06-30' });

  expect(credential).toMatchObject({ status, validTo: '2028-06-30' });
});

test('a ticket that is used while the import runs stays used', async ({ backend }) => {
  await importLicence(backend, { product_code: 'HT-MOOSE' });

  const { pendingImport } = await backend.db.transaction(async (transaction) => {
    await transaction.update(credentials).set({ status: 'used' });
    const pendingImport = importLicence(backend, {
      product_code: 'HT-MOOSE',
      valid_to: '2028-06-30',
    });
    await waitForBlockedQuery(backend);
    return { pendingImport };
  });

  expect(await pendingImport).toMatchObject({ status: 'used', validTo: '2028-06-30' });
});

test('skips and counts drawing permits, but imports registration permits', async ({ backend }) => {
  const { stdout } = await importRows(backend, [
    { number: '1', product_code: 'DM422' },
    { number: '', product_code: 'de318', customer_number: '404', valid_to: '' },
    { number: '3', product_code: 'RC867' },
  ]);

  expect(stdout).toMatch(/^credentials: 1 added.*\n2 drawing permits skipped/);
});

test('a permanent product has no end date and keeps its issue date', async ({ backend }) => {
  const overrides = { product_code: 'PERM-SENIOR', valid_to: '', issue_date: '2014-03-06' };

  expect(await importLicence(backend, overrides)).toMatchObject({
    validTo: null,
    issueDate: '2014-03-06',
  });
});

test.for<[RowOverrides, string]>([
  [{ customer_number: '3' }, 'customer_number: no customer has the number "3"'],
  [{ customer_number: '' }, 'customer_number: the cell is empty'],
  [{ number: '' }, 'number: the cell is empty'],
  [{ number: 'a 1' }, 'number: "a 1" repeats row 2'],
  [{ product_code: 'RES-FSH' }, 'product_code: "RES-FSH" is not in the catalogue'],
  [{ valid_from: '2027-02-30' }, 'valid_from: "2027-02-30" is not a date'],
  [{ valid_to: '' }, 'valid_to: the cell is empty, but RES-FISH is not permanent'],
  [{ valid_to: '2026-12-31' }, 'valid_to: 2026-12-31 is before valid_from'],
  [{ product_code: 'PERM-SENIOR' }, 'valid_to: PERM-SENIOR is permanent'],
])('a row with %j stops the whole import', async ([overrides, expectedCause], { backend }) => {
  const { stderr } = await importRows(backend, [{ number: 'A-1' }, overrides]);

  expect(stderr).toContain(`row 3, column ${expectedCause}`);
  expect(await backend.db.$count(credentials)).toBe(0);
});

test('a bad row rolls back the batches before it', async ({ backend }) => {
  const rows = Array.from({ length: 2100 }, (_, index) => ({ number: `A${index}` }));

  const { stderr } = await importRows(backend, [...rows, { product_code: 'UNKNOWN' }]);

  expect(stderr).toContain('row 2102, column product_code');
  expect(await backend.db.$count(credentials)).toBe(0);
});

test('a dry run reports a change and withdraws nothing', async ({ backend }) => {
  const { signedPayload } = await importLicence(backend);

  const { stdout } = await importRows(backend, [{ valid_to: '2027-11-30' }], '--dry-run');

  expect(stdout).toContain('1 changed');
  expect(await getVerdictLabel(backend, signedPayload)).toBe('Valid');
});

function importPaperFlag(backend: TestBackend, paper: string) {
  const row = { ...LICENCE_ROW, paper };
  return backend.importText(
    'credentials',
    `${Object.keys(row).join()}\n${Object.values(row).join()}`,
  );
}

test('marking a credential as paper keeps its code', async ({ backend }) => {
  const { number, signedPayload } = await importLicence(backend);

  await importPaperFlag(backend, 'Yes');

  expect(await loadCredential(backend, number)).toMatchObject({ isPaper: true, signedPayload });
  expect(await getVerdictLabel(backend, signedPayload)).toBe('Valid');
});

test('a file without the paper column keeps the flag', async ({ backend }) => {
  await importPaperFlag(backend, 'yes');
  expect(await importLicence(backend)).toMatchObject({ isPaper: true });
});

test('a credential gets its product’s report deadline', async ({ backend }) => {
  const { reportDue } = await importLicence(backend, { product_code: 'PU-COOK-INLET' });
  expect(reportDue).toEqual({ type: 'date', date: '2027-08-15' });
});

test('a corrected ticket stays validated', async ({ backend }) => {
  const validations = [{ id: 'a', date: '2027-06-01', validatedAt: '2027-06-01T20:00:00.000Z' }];
  await importLicence(backend, { product_code: 'HT-MOOSE' });
  await backend.db.update(credentials).set({ validations });

  const ticket = await importLicence(backend, { product_code: 'HT-MOOSE', valid_to: '2027-11-30' });

  expect(ticket).toMatchObject({ validTo: '2027-11-30', validations });
});
