import { expect } from 'vitest';

import { test } from '@/test/support/backendTest';
import { createAccount, createCredential, setCarrierStatus } from '@/test/support/factories';
import { buildValidation } from '@/test/support/harvestFixtures';
import { fetchCredential, postHarvest, postValidation } from '@/test/support/harvestRequests';
import { createHunter } from '@/test/support/harvestScenario';

import { validations } from './tables';

test('concurrent repeats store one validation, and the ticket stays active', async ({
  backend,
}) => {
  const { account, ticket } = await createHunter(backend);
  const request = buildValidation({ credentialId: ticket.id });

  await Promise.all([1, 2, 3].map(() => postValidation(backend, account, request)));

  const { id, date, validatedAt } = request;
  expect(await backend.db.$count(validations)).toBe(1);
  expect(await fetchCredential(backend, account, ticket)).toMatchObject({
    status: 'active',
    validations: [{ id, date, validatedAt }],
  });
});

test('a second phone’s validation is kept, even after the report', async ({ backend }) => {
  const { account, ticket, mooseFields } = await createHunter(backend);
  await postValidation(backend, account, buildValidation({ credentialId: ticket.id }));
  await postHarvest(backend, account, mooseFields);

  await postValidation(backend, account, buildValidation({ credentialId: ticket.id }));

  expect(await fetchCredential(backend, account, ticket)).toMatchObject({
    status: 'used',
    validations: { length: 2 },
  });
});

test('a paper ticket cannot be validated', async ({ backend }) => {
  const account = await createAccount(backend);
  const ticket = await createCredential(backend, account.customer, {
    kind: 'harvestTicket',
    speciesCodes: ['moose'],
    isPaper: true,
  });

  const response = await postValidation(
    backend,
    account,
    buildValidation({ credentialId: ticket.id }),
  );

  expect(response.statusCode).toBe(422);
});

test('a stranger cannot validate a ticket', async ({ backend }) => {
  const { ticket } = await createHunter(backend);
  const request = buildValidation({ credentialId: ticket.id });

  const response = await postValidation(backend, await createAccount(backend), request);

  expect(response.statusCode).toBe(403);
  expect(await backend.db.$count(validations)).toBe(0);
});

test('a removed carrier’s validation is kept for review, and spends nothing', async ({
  backend,
}) => {
  const { account, ticket } = await createHunter(backend);
  const carrier = await createAccount(backend);
  await setCarrierStatus(backend, carrier.id, account.customer.id, 'removed');

  await postValidation(backend, carrier, buildValidation({ credentialId: ticket.id }));

  expect(await backend.db.select().from(validations)).toMatchObject([{ disposition: 'review' }]);
  expect(await fetchCredential(backend, account, ticket)).toMatchObject({ validations: [] });
});

test('bad field values answer 400 or 422', async ({ backend }) => {
  const { account, ticket } = await createHunter(backend);
  const changes = [
    { id: 'x' },
    { credentialId: 'x' },
    { credentialId: account.id },
    { date: '2026-02-30' },
    { validatedAt: 'noon' },
    { validatedAt: '0000-01-01T00:00:00.000Z' },
  ];

  for (const change of changes) {
    const request = buildValidation({ credentialId: ticket.id, ...change });
    const response = await postValidation(backend, account, request);
    expect(response.statusCode, JSON.stringify(change)).toBeOneOf([400, 422]);
  }
});
