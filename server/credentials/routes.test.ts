import { expect } from 'vitest';

import { test } from '@/test/support/backendTest';
import { createAccount, createCredential, createCustomer } from '@/test/support/factories';
import type { TestBackend } from '@/test/support/testBackend';

async function fetchCredentials(backend: TestBackend, token: string) {
  return (await backend.sendRequest('GET', '/credentials', { token })).json().credentials;
}

test('GET /credentials returns every field of a credential', async ({ backend }) => {
  backend.clock.setTime('2027-07-10T20:00:00Z');
  const { id: userId, token, customer } = await createAccount(backend);
  const details = {
    number: '0012345',
    kind: 'lockingTag' as const,
    type: 'Nonresident moose locking tag',
    speciesCodes: ['moose', 'caribou'],
    validFrom: '2027-01-01',
    validTo: '2027-12-31',
    issueDate: '2026-12-15',
  };
  const { id, productCode, signedPayload } = await createCredential(backend, customer, details);

  expect(await fetchCredentials(backend, token)).toEqual([
    {
      ...details,
      id,
      userId,
      customerId: customer.id,
      signedPayload,
      code: productCode,
      year: 2027,
      permanent: false,
      isPaper: false,
      reportDue: null,
      signature: null,
      surcharge: null,
      validations: [],
      acceptedReport: null,
      status: 'active',
      speciesCode: 'moose',
    },
  ]);
});

test("GET /credentials omits other customers' credentials", async ({ backend }) => {
  const { token } = await createAccount(backend);
  await createCredential(backend, await createCustomer(backend));

  expect(await fetchCredentials(backend, token)).toEqual([]);
});
