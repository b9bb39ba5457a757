import { expect } from 'vitest';

import { test } from '@/test/support/backendTest';
import { waitForBlockedQuery } from '@/test/support/blockedQueries';
import { createCredential, createCustomer } from '@/test/support/factories';
import { postHarvest } from '@/test/support/harvestRequests';
import { createHunter } from '@/test/support/harvestScenario';
import { getVerdictLabel } from '@/test/support/signedCodes';
import type { TestBackend } from '@/test/support/testBackend';

import { withdrawnSerials } from '../credentials/tables';
import { SAVE_BATCH_SIZE } from '../imports/stagedChanges';
import { lockCustomer } from './lockCustomer';

function importName(backend: TestBackend, numbers: string[], name: string, ...flags: string[]) {
  const lines = numbers.map((number) => `${number},${name},1985-04-23,resident`);
  const csv = ['customer_number,name,dob,residency', ...lines].join('\n');
  return backend.importText('customers', csv, ...flags);
}

test('a name in capitals is no change', async ({ backend }) => {
  const { ticket } = await createHunter(backend, { number: '1', name: 'Renée Iñuŋŋuaq-Weiß' });

  const { stdout } = await importName(backend, ['1'], 'RENÉE IÑUŊŊUAQ-WEISS');

  expect(stdout).toBe('customers: 0 added, 0 changed, 0 removed, 1 unchanged.\n');
  expect(await getVerdictLabel(backend, ticket.signedPayload)).toBe('Valid');
});

test('a dry run counts the unexpired codes that it would withdraw', async ({ backend }) => {
  const { account } = await createHunter(backend, { number: '1' });
  const expiredPeriod = { validFrom: '2020-01-01', validTo: '2020-12-31' };
  await createCredential(backend, account.customer, expiredPeriod);
  await createCredential(backend, account.customer, { validTo: null });

  const { stdout } = await importName(backend, ['1'], 'Ada Berg', '--dry-run');

  expect(stdout).toContain('\n2 codes withdrawn.\n');
  expect(await backend.db.$count(withdrawnSerials)).toBe(0);
});

test('withdrawing many codes needs --confirm', async ({ backend }) => {
  const customer = await createCustomer(backend, { number: '1' });
  for (let index = 0; index < 51; index += 1) await createCredential(backend, customer);

  const { stderr } = await importName(backend, ['1'], 'Ada Berg');
  expect(stderr).toMatch(/would withdraw 51 codes.*--confirm/);
  expect(await backend.db.$count(withdrawnSerials)).toBe(0);

  await importName(backend, ['1'], 'Ada Berg', '--confirm');
  expect(await backend.db.$count(withdrawnSerials)).toBe(51);
});

test('a dry run locks no customer', async ({ backend }) => {
  const { account } = await createHunter(backend, { number: '1' });

  const { stdout } = await backend.db.transaction(async (transaction) => {
    await lockCustomer(transaction, account.customer.id, 'update');
    return importName(backend, ['1'], 'Ada Berg', '--dry-run');
  });

  expect(stdout).toContain('1 changed');
});

test('a changed customer can report before the import has ended', async ({ backend }) => {
  const numbers = Array.from({ length: SAVE_BATCH_SIZE + 1 }, (_, index) => `C${index}`);
  const { account, mooseFields } = await createHunter(backend, { number: numbers[0] });
  const lastCustomer = await createCustomer(backend, { number: numbers.at(-1) });

  const { pendingImport, response } = await backend.db.transaction(async (transaction) => {
    await lockCustomer(transaction, lastCustomer.id, 'update');
    const pendingImport = importName(backend, numbers, 'Ada Berg');
    await waitForBlockedQuery(backend);
    return { pendingImport, response: await postHarvest(backend, account, mooseFields) };
  });

  expect(response.statusCode).toBe(200);
  expect((await pendingImport).stdout).toContain('2 changed');
});
