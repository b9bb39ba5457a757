import { parse as parseCsv } from 'csv-parse/sync';
import { expect } from 'vitest';

import { createCredential } from '@/test/support/factories';
import { fetchOrder, startPayment, submitCard } from '@/test/support/orderActions';
import { test } from '@/test/support/storeTest';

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
