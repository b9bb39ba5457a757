import { parse as parseCsv } from 'csv-parse/sync';
import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';

import { createCredential } from '@/test/support/factories';
import { postHarvest } from '@/test/support/harvestRequests';
import { fetchOrder, startPayment, submitCard } from '@/test/support/orderActions';
import { test } from '@/test/support/storeTest';
import type { TestBackend } from '@/test/support/testBackend';

import { harvests } from '../harvests/tables';
import { credentials } from './tables';

test.beforeEach(async ({ backend, buyer }) => {
  const order = await startPayment(backend, buyer, 'HT-MOOSE', 'RES-HUNT');
  await submitCard(backend, order.id);
  await expect
    .poll(() => fetchOrder(backend, buyer, order.id), { timeout: 30_000 })
    .toMatchObject({ status: 'fulfilled' });
});

test('lists each credential sold with its price, and none that was imported', async ({
  backend,
  buyer,
}) => {
  await createCredential(backend, buyer.customer);

  const { stdout } = await backend.runAdmin('export', 'credentials');

  expect(parseCsv(stdout, { columns: true, bom: true })).toMatchObject([
    { customer_number: buyer.customer.number, product_code: 'HT-MOOSE', price: '0.00' },
    { product_code: 'RES-HUNT', price: '45.00', valid_to: '2027-12-31', status: 'active' },
  ]);
});

test('importing the export changes nothing', async ({ backend }) => {
  const { stdout } = await backend.runAdmin('export', 'credentials');

  expect((await backend.importText('credentials', stdout)).stdout).toContain(
    '0 added, 0 changed, 0 removed, 2 unchanged',
  );
});

describe('after the database has lost a sale', () => {
  async function loadTicket({ db }: TestBackend) {
    const isTicket = eq(credentials.productCode, 'HT-MOOSE');
    return (await db.select().from(credentials).where(isTicket))[0];
  }

  async function restoreFromExport(backend: TestBackend) {
    const { stdout } = await backend.runAdmin('export', 'credentials');
    await backend.db.delete(harvests);
    await backend.db.delete(credentials);
    await backend.importText('credentials', stdout);
  }

  test('the restored ticket accepts the resend of its report', async ({ backend, buyer }) => {
    const credentialId = (await loadTicket(backend)).id;
    const report = { type: 'hunt', species: 'moose', date: '2027-07-10', count: 1, credentialId };
    const { id, serverId } = (await postHarvest(backend, buyer, report)).json();

    await restoreFromExport(backend);

    const response = await postHarvest(backend, buyer, { ...report, id, serverId });
    expect(response.json()).toMatchObject({ state: 'submitted', serverId });
  });

  test('a revoked ticket is restored as it was, with the same code', async ({ backend }) => {
    await backend.runAdmin('revoke', (await loadTicket(backend)).number, '--reason', 'Fraud');
    const revokedTicket = await loadTicket(backend);

    await restoreFromExport(backend);

    expect(await loadTicket(backend)).toEqual({ ...revokedTicket, status: 'revoked' });
  });
});

test('an exported row with another number cannot overwrite its credential', async ({ backend }) => {
  const { stdout } = await backend.runAdmin('export', 'credentials');
  const [{ number }] = await backend.db.select().from(credentials);

  const { stderr } = await backend.importText('credentials', stdout.replace(number, 'COPY-1'));

  expect(stderr).toContain(`belongs to credential ${number}, not COPY-1`);
});
