import { randomUUID } from 'node:crypto';

import { addDays } from '@ptarmigan/domain/dates/calendarDate';
import { eq, sql } from 'drizzle-orm';
import { expect } from 'vitest';

import { test } from '@/test/support/backendTest';
import {
  createAccount,
  createCarriedCustomer,
  createCredential,
  createUnlinkedAccount,
  setCarrierStatus,
} from '@/test/support/factories';
import { buildFields, buildNoHarvestFields } from '@/test/support/harvestFixtures';
import { fetchCredential, fetchPage, postHarvest } from '@/test/support/harvestRequests';
import { insertHarvests } from '@/test/support/harvestRows';
import { createHunter } from '@/test/support/harvestScenario';

import { accounts, attemptCounters } from '../accounts/tables';
import { harvests } from './tables';

test('an accepted harvest is returned with a confirmation number', async ({ backend }) => {
  const { account, mooseFields } = await createHunter(backend);
  const request = { ...mooseFields, id: randomUUID(), lat: 64.07, lon: -141.93, areaId: '20E' };

  const response = await postHarvest(backend, account, request);

  expect(response.json()).toEqual({
    ...request,
    userId: account.id,
    customerId: account.customer.id,
    disposition: 'accepted',
    state: 'submitted',
    serverId: expect.stringMatching(/^\w{4}-\w{4}-\w{4}$/),
    error: null,
    updatedAt: expect.any(String),
  });
});

test('acceptance uses up a nonresident’s ticket and locking tag', async ({ backend }) => {
  const { account, ticket, mooseFields } = await createHunter(backend, {
    residency: 'nonresident',
  });
  const tag = await createCredential(backend, account.customer, {
    kind: 'lockingTag',
    speciesCodes: ['moose'],
  });

  await postHarvest(backend, account, { ...mooseFields, lockingTagId: tag.id });

  expect(await fetchCredential(backend, account, ticket)).toMatchObject({ status: 'used' });
  expect(await fetchCredential(backend, account, tag)).toMatchObject({ status: 'used' });
});

test('the customer record decides whether a locking tag is needed', async ({ backend }) => {
  const { account, mooseFields } = await createHunter(backend, { residency: 'nonresident' });

  const response = await postHarvest(backend, account, mooseFields);

  expect(response.json().error.message).toBe('Moose needs a locking tag.');
});

test('a failed insert leaves the ticket active', async ({ backend }) => {
  const { account, ticket, mooseFields } = await createHunter(backend);
  await backend.db.execute(sql`alter table harvests add check (false)`);

  const response = await postHarvest(backend, account, mooseFields);

  expect(response.statusCode).toBe(500);
  expect(await fetchCredential(backend, account, ticket)).toMatchObject({ status: 'active' });
});

test('a personal use permit takes many harvests', async ({ backend }) => {
  const account = await createAccount(backend);
  const permit = await createCredential(backend, account.customer, {
    kind: 'puPermit',
    speciesCodes: ['coho-salmon'],
  });
  const fields = buildFields({ type: 'pu_fish', credentialId: permit.id, count: 12 });

  await postHarvest(backend, account, fields);
  await postHarvest(backend, account, fields);

  expect(await backend.db.$count(harvests)).toBe(2);
});

test('broken rules answer 422 with every bad field, and change nothing', async ({ backend }) => {
  const { account, ticket, mooseFields } = await createHunter(backend);
  const fields = { ...mooseFields, date: addDays(mooseFields.date!, 2), count: 100 };

  const response = await postHarvest(backend, account, fields);

  expect(response.statusCode).toBe(422);
  expect(Object.keys(response.json().error.fields)).toEqual(['count', 'date']);
  expect(await backend.db.$count(harvests)).toBe(0);
  expect(await fetchCredential(backend, account, ticket)).toMatchObject({ status: 'active' });
});

test('a repeated id gets the first acceptance without validation', async ({ backend }) => {
  const { account, mooseFields } = await createHunter(backend);
  const request = { ...mooseFields, id: randomUUID() };
  const firstResponse = await postHarvest(backend, account, request);

  const secondResponse = await postHarvest(backend, account, { ...request, count: 0 });

  expect(secondResponse.json()).toEqual(firstResponse.json());
});

test('concurrent repeats store one record with one number', async ({ backend }) => {
  const { account, mooseFields } = await createHunter(backend);
  const request = { ...mooseFields, id: randomUUID() };

  const responses = await Promise.all([1, 2, 3].map(() => postHarvest(backend, account, request)));

  const rows = await backend.db.select().from(harvests);
  expect(rows).toHaveLength(1);
  expect(responses.map((response) => response.json().serverId)).toEqual(
    Array(3).fill(rows[0].confirmationNumber),
  );
});

test('another customer’s ticket is refused', async ({ backend }) => {
  const { account, ticket, mooseFields } = await createHunter(backend);

  const response = await postHarvest(backend, await createAccount(backend), {
    ...mooseFields,
    customerId: null,
  });

  expect(response.statusCode).toBe(422);
  expect(await fetchCredential(backend, account, ticket)).toMatchObject({ status: 'active' });
});

test('the same id for another customer is a separate harvest', async ({ backend }) => {
  const request = { ...buildFields(), id: randomUUID() };
  const secondAccount = await createAccount(backend);
  await postHarvest(backend, await createAccount(backend), request);

  const response = await postHarvest(backend, secondAccount, request);

  expect(response.json().userId).toBe(secondAccount.id);
});

test('bad field values answer 400 or 422', async ({ backend }) => {
  const account = await createAccount(backend);
  const changes = [
    { id: 'x' },
    { credentialId: 'x' },
    { date: '2026-02-30' },
    { count: 1e30 },
    { count: '1' },
    { notes: 'a\0b' },
  ];

  for (const change of changes) {
    const response = await postHarvest(backend, account, { ...buildFields(), ...change });
    expect(response.statusCode, JSON.stringify(change)).toBeOneOf([400, 422]);
  }
});

test('reporting needs a session', async ({ backend }) => {
  expect((await postHarvest(backend, {}, buildFields())).statusCode).toBe(401);
});

test('reporting needs a linked customer', async ({ backend }) => {
  const account = await createUnlinkedAccount(backend);
  expect((await postHarvest(backend, account, buildFields())).statusCode).toBe(403);
});

test('the history is paged by cursor', async ({ backend }) => {
  const account = await createAccount(backend);
  await insertHarvests(backend, account, 201);

  const firstPage = await fetchPage(backend, account);
  const secondPage = await fetchPage(backend, account, firstPage.cursor);

  expect([firstPage.harvests.length, firstPage.hasMore]).toEqual([200, true]);
  expect([secondPage.harvests.length, secondPage.hasMore]).toEqual([1, false]);
});

test('the history holds only the account’s own harvests', async ({ backend }) => {
  await insertHarvests(backend, await createAccount(backend), 1);

  const page = await fetchPage(backend, await createAccount(backend));

  expect(page.harvests).toEqual([]);
});

test('a harvest for a carried person joins that person’s history only', async ({ backend }) => {
  const account = await createAccount(backend);
  const child = await createCarriedCustomer(backend, account.id);

  await postHarvest(backend, account, buildFields({ customerId: child.id }));

  expect((await fetchPage(backend, account, 0, child.id)).harvests).toHaveLength(1);
  expect((await fetchPage(backend, account)).harvests).toEqual([]);
});

test('a stranger can neither report for a customer nor read the history', async ({ backend }) => {
  const { customer } = await createAccount(backend);
  const stranger = await createAccount(backend);

  const response = await postHarvest(backend, stranger, buildFields({ customerId: customer.id }));

  expect(response.statusCode).toBe(403);
  expect((await fetchPage(backend, stranger, 0, customer.id)).error.code).toBe('not_carried');
});

test('a removed carrier’s report is kept for review, and spends nothing', async ({ backend }) => {
  const { account, ticket, mooseFields } = await createHunter(backend);
  const carrier = await createAccount(backend);
  await setCarrierStatus(backend, carrier.id, account.customer.id, 'removed');

  const response = await postHarvest(backend, carrier, mooseFields);

  expect(response.json().disposition).toBe('review');
  expect(await fetchCredential(backend, account, ticket)).toMatchObject({ status: 'active' });
  expect((await fetchPage(backend, account)).harvests).toEqual([]);
});

test('a removed carrier cannot read the holder’s report by repeating its id', async ({
  backend,
}) => {
  const { account, mooseFields } = await createHunter(backend);
  const carrier = await createAccount(backend);
  await setCarrierStatus(backend, carrier.id, account.customer.id, 'removed');
  const request = { ...mooseFields, id: randomUUID() };
  await postHarvest(backend, account, request);

  expect((await postHarvest(backend, carrier, request)).statusCode).toBe(403);
});

test('after unlink, the harvests follow the customer to its new account', async ({ backend }) => {
  const oldAccount = await createAccount(backend);
  const customerId = oldAccount.customer.id;
  await insertHarvests(backend, oldAccount, 1);
  const newAccount = await createUnlinkedAccount(backend);

  await backend.runAdmin('unlink', oldAccount.email);
  await backend.db.update(accounts).set({ customerId }).where(eq(accounts.id, newAccount.id));

  expect((await fetchPage(backend, newAccount)).harvests).toHaveLength(1);
  expect(await fetchPage(backend, oldAccount)).not.toHaveProperty('harvests');
  expect(await fetchPage(backend, oldAccount, 0, customerId)).not.toHaveProperty('harvests');
});

test('"Did not go" closes a ticket', async ({ backend }) => {
  const { account, ticket } = await createHunter(backend);

  await postHarvest(backend, account, buildNoHarvestFields({ credentialId: ticket.id }));

  expect(await fetchCredential(backend, account, ticket)).toMatchObject({
    status: 'used',
    acceptedReport: { outcome: 'did_not_go' },
  });
});

test('a resent report cannot take the confirmation number of another', async ({ backend }) => {
  const account = await createAccount(backend);
  const { serverId } = (await postHarvest(backend, account, buildFields())).json();

  const response = await postHarvest(backend, account, { ...buildFields(), serverId });

  expect(response.json()).toMatchObject({ state: 'submitted' });
  expect(response.json().serverId).not.toBe(serverId);
});

test('an account’s 1,001st report in a day answers 429', async ({ backend }) => {
  const account = await createAccount(backend);
  await postHarvest(backend, account, buildFields());
  await backend.db.update(attemptCounters).set({ count: 999 });

  expect((await postHarvest(backend, account, buildFields())).statusCode).toBe(200);
  expect((await postHarvest(backend, account, buildFields())).statusCode).toBe(429);
});
