import { randomUUID } from 'node:crypto';

import { addDays } from '@ptarmigan/domain/dates/calendarDate';
import { eq, sql } from 'drizzle-orm';
import { expect } from 'vitest';

import { test } from '@/test/support/backendTest';
import { createAccount, createCredential, createUnlinkedAccount } from '@/test/support/factories';
import { buildFields } from '@/test/support/harvestFixtures';
import { createHunter, insertHarvests } from '@/test/support/harvestScenario';
import type { TestBackend } from '@/test/support/testBackend';

import { credentials } from '../credentials/tables';
import { harvests } from './tables';

function postHarvest(backend: TestBackend, { token }: { token?: string }, fields: object) {
  return backend.sendRequest('POST', '/harvests', { token, body: { id: randomUUID(), ...fields } });
}

async function fetchPage(backend: TestBackend, { token }: { token: string }, cursor = 0) {
  return (await backend.sendRequest('GET', `/harvests?after=${cursor}`, { token })).json();
}

async function getStatus(backend: TestBackend, { id }: { id: string }) {
  const [row] = await backend.db.select().from(credentials).where(eq(credentials.id, id));
  return row.status;
}

test('an accepted harvest is returned with a confirmation number', async ({ backend }) => {
  const { account, mooseFields } = await createHunter(backend);
  const request = { ...mooseFields, id: randomUUID(), lat: 64.07, lon: -141.93, areaId: '20E' };

  const response = await postHarvest(backend, account, request);

  expect(response.json()).toEqual({
    ...request,
    userId: account.id,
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

  expect(await getStatus(backend, ticket)).toBe('used');
  expect(await getStatus(backend, tag)).toBe('used');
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
  expect(await getStatus(backend, ticket)).toBe('active');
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
  expect(Object.keys(response.json().error.fields)).toEqual(['date', 'count']);
  expect(await backend.db.$count(harvests)).toBe(0);
  expect(await getStatus(backend, ticket)).toBe('active');
});

test('a repeated id gets the first acceptance without validation', async ({ backend }) => {
  const { account, mooseFields } = await createHunter(backend);
  const request = { ...mooseFields, id: randomUUID() };
  const firstResponse = await postHarvest(backend, account, request);

  const secondResponse = await postHarvest(backend, account, { ...request, count: 0 });

  expect(secondResponse.json()).toEqual(firstResponse.json());
});

test('H1: concurrent repeats store one record with one number', async ({ backend }) => {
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
  const { ticket, mooseFields } = await createHunter(backend);

  const response = await postHarvest(backend, await createAccount(backend), mooseFields);

  expect(response.statusCode).toBe(422);
  expect(await getStatus(backend, ticket)).toBe('active');
});

test('the same id from another account is a separate harvest', async ({ backend }) => {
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
