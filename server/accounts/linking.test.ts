import { expect } from 'vitest';

import { test } from '@/test/support/backendTest';
import {
  createAccount,
  createCredential,
  createCustomer,
  createUnlinkedAccount,
} from '@/test/support/factories';
import type { TestBackend } from '@/test/support/testBackend';

import { customers } from '../customers/tables';

const DOB = '1985-04-23';

async function sendAsNewAccount(backend: TestBackend, path: string, body: object) {
  const { token } = await createUnlinkedAccount(backend);
  return backend.sendRequest('POST', path, { token, body });
}

test.for([
  ['customer number', ' 00-1234 '],
  ['licence number', 'ak 2026 77x'],
  ['permanent ID', 'p204871'],
])('a %s links whatever its case, spaces and dashes', async ([, number], { backend }) => {
  const customer = await createCustomer(backend, { number: '001234', permanentId: 'P-204871' });
  await createCredential(backend, customer, { number: 'AK-2026-77X' });

  const response = await sendAsNewAccount(backend, '/auth/link', { dob: '4/23/1985', number });
  expect(response.json().user.customerId).toBe(customer.id);
});

test('every mismatch gets the same reply', async ({ backend }) => {
  const customer = await createCustomer(backend);
  const linkedCustomer = (await createAccount(backend)).customer;
  const responses = await Promise.all(
    [
      { dob: '1985-04-24', number: customer.number },
      { dob: DOB, number: 'UNKNOWN' },
      { dob: DOB, number: linkedCustomer.number },
    ].map((body) => sendAsNewAccount(backend, '/auth/link', body)),
  );

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([422, 422, 422]);
  expect(new Set(responses.map(({ body }) => body)).size).toBe(1);
});

test('only one of several accounts that link at once gets the record', async ({ backend }) => {
  const { number } = await createCustomer(backend);
  const responses = await Promise.all(
    [1, 2, 3].map(() => sendAsNewAccount(backend, '/auth/link', { dob: DOB, number })),
  );
  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 422, 422]);
});

test('an account has five link attempts', async ({ backend }) => {
  const customer = await createCustomer(backend);
  const { token } = await createUnlinkedAccount(backend);
  const link = (number: string) =>
    backend.sendRequest('POST', '/auth/link', { token, body: { dob: DOB, number } });

  await Promise.all(['1', '2', '3', '4', '5'].map(link));
  expect((await link(customer.number)).statusCode).toBe(429);
});

test('a number has ten link attempts across accounts', async ({ backend }) => {
  const { number } = await createCustomer(backend);
  await Promise.all(
    Array.from({ length: 10 }, () =>
      sendAsNewAccount(backend, '/auth/link', { dob: '1990-01-01', number }),
    ),
  );
  expect((await sendAsNewAccount(backend, '/auth/link', { dob: DOB, number })).statusCode).toBe(
    429,
  );
});

test('linking notifies the address on the record', async ({ backend }) => {
  const { number } = await createCustomer(backend, { email: 'on-record@example.test' });
  await sendAsNewAccount(backend, '/auth/link', { dob: DOB, number });
  expect(backend.inbox.messages).toMatchObject([{ to: 'on-record@example.test' }]);
});

test('a repeated request starts only one record', async ({ backend }) => {
  const { token } = await createUnlinkedAccount(backend);
  const body = { name: ' Ravi  Menon ', dob: DOB, residency: 'nonresident' };
  await backend.sendRequest('POST', '/auth/customer', { token, body });
  const retry = await backend.sendRequest('POST', '/auth/customer', { token, body });

  expect(retry.json().user).toMatchObject({ name: 'Ravi Menon', residency: 'nonresident' });
  expect(await backend.db.$count(customers)).toBe(1);
});

test.for(['ADA SORENSEN', 'Sorensen, Ada', 'Ada M. Sörensen'])(
  '%s must link to the record of Ada Sorensen',
  async (name, { backend }) => {
    await createCustomer(backend);
    const response = await sendAsNewAccount(backend, '/auth/customer', {
      name,
      dob: DOB,
      residency: 'resident',
    });
    expect(response.json().error.code).toBe('customer_exists');
  },
);

test('a name that differs only in spaces must link to the record', async ({ backend }) => {
  await createCustomer(backend, { name: 'MaryAnn McDonald' });
  const body = { name: 'Mary Ann Mc Donald', dob: DOB, residency: 'resident' };
  const response = await sendAsNewAccount(backend, '/auth/customer', body);
  expect(response.json().error.code).toBe('customer_exists');
});

test.for(['X', '李 明'])('a record named %s does not match others', async (name, { backend }) => {
  await createCustomer(backend, { name });
  const body = { name: 'Eva Sorensen', dob: DOB, residency: 'resident' };
  expect((await sendAsNewAccount(backend, '/auth/customer', body)).statusCode).toBe(200);
});

test('a twin can start a record', async ({ backend }) => {
  await createCustomer(backend);
  const body = { name: 'Eva Sorensen', dob: DOB, residency: 'resident' };
  expect((await sendAsNewAccount(backend, '/auth/customer', body)).statusCode).toBe(200);
});

test('a birth date in the future is refused', async ({ backend }) => {
  const body = { name: 'Eva Sorensen', dob: '2999-01-01', residency: 'resident' };
  const response = await sendAsNewAccount(backend, '/auth/customer', body);
  expect(response.json().error.fields).toHaveProperty('dob');
});

test('unlink takes the credentials away from the account', async ({ backend }) => {
  const { email, token, customer } = await createAccount(backend);
  await createCredential(backend, customer);
  await backend.runAdmin('unlink', email.toUpperCase());

  const response = await backend.sendRequest('GET', '/credentials', { token });
  expect(response.json()).toMatchObject({ customerId: null, credentials: [] });
});

test('unlink frees the record for another account', async ({ backend }) => {
  const { email, customer } = await createAccount(backend);
  await backend.runAdmin('unlink', email);

  const response = await sendAsNewAccount(backend, '/auth/link', {
    dob: DOB,
    number: customer.number,
  });
  expect(response.statusCode).toBe(200);
});
