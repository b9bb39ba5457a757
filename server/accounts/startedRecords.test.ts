import { addDays } from '@ptarmigan/domain/dates/calendarDate';
import { eq } from 'drizzle-orm';
import { beforeEach, expect } from 'vitest';

import { requestRecord } from '@/test/support/accountActions';
import {
  createAccount,
  createCredential,
  createCustomer,
  createUnlinkedAccount,
  setCarrierStatus,
} from '@/test/support/factories';
import { test } from '@/test/support/sharedBackendTest';
import type { TestBackend } from '@/test/support/testBackend';

import { customers } from '../customers/tables';
import { recordAttempt, type AttemptCounter } from './attemptLimits';

// Each test has its own birth date, so that its records do not duplicate another test's.
let dob = '1980-01-01';
beforeEach(() => {
  dob = addDays(dob, 1);
});

function postDetails(backend: TestBackend, path: string, token: string, details: object) {
  const body = { name: 'Eva Sorensen', residency: 'resident', ...details };
  return backend.sendRequest('POST', path, { token, body });
}

async function startOwnRecord(backend: TestBackend, details: object) {
  const { token } = await createUnlinkedAccount(backend);
  return { token, ...(await postDetails(backend, '/auth/customer', token, details)).json() };
}

function recordAttempts({ dependencies }: TestBackend, counter: AttemptCounter, count: number) {
  return Promise.all(Array.from({ length: count }, () => recordAttempt(dependencies, ...counter)));
}

test('a new record is linked with tidied details', async ({ backend }) => {
  const { user } = await startOwnRecord(backend, { dob, name: ' Ravi  Menon ' });
  expect(user).toMatchObject({ name: 'Ravi Menon', dob, residency: 'resident' });
});

test.for([
  { path: '/auth/customer', create: createUnlinkedAccount },
  { path: '/people/new', create: createAccount },
])('repeating $path starts only one record', async ({ path, create }, { backend }) => {
  const { token } = await create(backend);
  await postDetails(backend, path, token, { dob });

  expect((await postDetails(backend, path, token, { dob })).statusCode).toBe(200);
  expect(await backend.db.$count(customers, eq(customers.dob, dob))).toBe(1);
});

test('the same name and birth date must link instead', async ({ backend }) => {
  await createCustomer(backend, { dob });
  const details = { dob, name: 'Sorensen, Ada', isDifferentPerson: true };
  expect((await startOwnRecord(backend, details)).error.code).toBe('customer_exists');
});

test('the same surname and birth date get a warning', async ({ backend }) => {
  await createCustomer(backend, { dob });
  expect((await startOwnRecord(backend, { dob })).error.code).toBe('similar_customer');
});

test('a twin goes on after the warning', async ({ backend }) => {
  await createCustomer(backend, { dob });
  const { user } = await startOwnRecord(backend, { dob, isDifferentPerson: true });
  expect(user.name).toBe('Eva Sorensen');
});

test("an account's 31st attempt in a day does not confirm a birth date", async ({ backend }) => {
  await createCustomer(backend, { dob });
  const { id, token } = await createUnlinkedAccount(backend);
  await recordAttempts(backend, ['newRecordsByAccount', id], 30);

  expect((await postDetails(backend, '/auth/customer', token, { dob })).statusCode).toBe(429);
});

test('a new account gives a client address no more than its 300 attempts', async ({ backend }) => {
  const { name, residency } = await createCustomer(backend, { dob });
  const { token } = await createUnlinkedAccount(backend);
  const remoteAddress = '192.0.2.1';
  await recordAttempts(backend, ['newRecordsByClient', remoteAddress], 300);

  const response = await backend.apiServer.inject({
    method: 'POST',
    url: '/auth/customer',
    headers: { authorization: `Bearer ${token}` },
    body: { name, dob, residency },
    remoteAddress,
  });

  expect(response.statusCode).toBe(429);
});

test('a birth date in the future is refused', async ({ backend }) => {
  expect((await startOwnRecord(backend, { dob: '2999-01-01' })).error.fields).toHaveProperty('dob');
});

test('an empty record can be corrected', async ({ backend }) => {
  const { token, user } = await startOwnRecord(backend, { dob });
  const details = { dob, residency: 'nonresident' };
  const response = await postDetails(backend, `/people/${user.customerId}`, token, details);
  expect(response.json().user).toEqual({ ...user, residency: 'nonresident' });
});

test('a correction cannot duplicate another record', async ({ backend }) => {
  const { name } = await createCustomer(backend, { dob });
  const { token, user } = await startOwnRecord(backend, { dob, name: 'Ravi Menon' });
  const response = await postDetails(backend, `/people/${user.customerId}`, token, { dob, name });
  expect(response.json().error.code).toBe('customer_exists');
});

test('a dropped record does not block a new start', async ({ backend }) => {
  const { token, user } = await startOwnRecord(backend, { dob });
  await backend.sendRequest('POST', `/people/${user.customerId}/remove`, { token });

  const response = await postDetails(backend, '/auth/customer', token, { dob });
  expect(response.json().user.name).toBe(user.name);
  expect(response.json().user.customerId).not.toBe(user.customerId);
});

test('a dropped record cannot be linked', async ({ backend }) => {
  const { token, user } = await startOwnRecord(backend, { dob });
  await backend.sendRequest('POST', `/people/${user.customerId}/remove`, { token });

  const details = { dob, number: user.customerNumber };
  expect((await requestRecord(backend, '/auth/link', { token }, details)).statusCode).toBe(422);
});

const RECORDS_IN_USE = {
  'was imported': (backend: TestBackend) => createAccount(backend),
  'has a credential': async (backend: TestBackend) => {
    const account = await createAccount(backend, { status: 'started' });
    await createCredential(backend, account.customer);
    return account;
  },
  'another account carries': async (backend: TestBackend) => {
    const account = await createAccount(backend, { status: 'started' });
    const carrier = await createAccount(backend);
    await setCarrierStatus(backend, carrier.id, account.customer.id, 'active');
    return account;
  },
};

test.for(Object.entries(RECORDS_IN_USE))(
  'a record that %s cannot be corrected or dropped',
  async ([, prepare], { backend }) => {
    const { token, customer } = await prepare(backend);
    for (const path of [`/people/${customer.id}`, `/people/${customer.id}/remove`]) {
      const response = await postDetails(backend, path, token, { dob });
      expect(response.json().error.code).toBe('record_in_use');
    }
  },
);
