import { describe, expect, vi } from 'vitest';

import { readMailedCode, requestRecord } from '@/test/support/accountActions';
import {
  createAccount,
  createCredential,
  createCustomer,
  createUnlinkedAccount,
} from '@/test/support/factories';
import { test } from '@/test/support/sharedBackendTest';
import type { TestBackend } from '@/test/support/testBackend';

const DOB = '1985-04-23';
const WRONG_DOB = '1990-01-01';

async function linkNewAccount(backend: TestBackend, details: { dob: string; number: string }) {
  return requestRecord(backend, '/auth/link', await createUnlinkedAccount(backend), details);
}

test.for([
  { customer: { number: '001234' }, typed: ' 00-1234 ' },
  { customer: { number: '0051907' }, typed: '51907' },
  { customer: { permanentId: 'P-204871' }, typed: 'p204871' },
  { credential: { number: 'AK-2026-77X' }, typed: 'ak 2026 77x' },
  { credential: { number: '00731' }, typed: '731' },
])('$typed links whatever its case, spaces, dashes and zeros', async (numbers, { backend }) => {
  const customer = await createCustomer(backend, numbers.customer);
  await createCredential(backend, customer, numbers.credential);

  const response = await linkNewAccount(backend, { dob: '4/23/1985', number: numbers.typed });
  expect(response.json().user.customerId).toBe(customer.id);
});

test('a number of zeros matches no record', async ({ backend }) => {
  const { dob } = await createCustomer(backend, { dob: '1961-02-03' });
  expect((await linkNewAccount(backend, { dob, number: '000' })).statusCode).toBe(422);
});

test('a number that two people with one birth date have is refused', async ({ backend }) => {
  const customer = await createCustomer(backend);
  await createCredential(backend, await createCustomer(backend), { number: customer.number });
  expect((await linkNewAccount(backend, customer)).json().error.code).toBe('link_mismatch');
});

test('a wrong birth date and an unknown number get the same reply', async ({ backend }) => {
  const { number } = await createCustomer(backend);
  const wrongDate = await linkNewAccount(backend, { dob: WRONG_DOB, number });
  const unknownNumber = await linkNewAccount(backend, { dob: DOB, number: 'UNKNOWN' });

  expect(wrongDate.statusCode).toBe(422);
  expect(unknownNumber.body).toBe(wrongDate.body);
});

test('only one of several accounts that link at once gets the record', async ({ backend }) => {
  const customer = await createCustomer(backend);
  const responses = await Promise.all([1, 2, 3].map(() => linkNewAccount(backend, customer)));
  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 403, 403]);
});

test('linking tells the address on the record how to reach the agency', async ({ backend }) => {
  await linkNewAccount(backend, await createCustomer(backend, { email: 'notice@example.test' }));
  expect(backend.inbox.messages[0]).toMatchObject({
    to: 'notice@example.test',
    text: expect.stringContaining(backend.dependencies.agencyContact),
  });
});

test.for([
  { path: '/auth/link', create: createUnlinkedAccount },
  { path: '/people', create: createAccount },
])('an account has five wrong attempts at $path', async ({ path, create }, { backend }) => {
  const account = await create(backend);
  for (const number of ['1', '2', '3', '4', '5']) {
    await requestRecord(backend, path, account, { dob: DOB, number });
  }
  const response = await requestRecord(backend, path, account, await createCustomer(backend));
  expect(response.json().error.code).toBe('too_many_attempts');
});

test('one account cannot use up the attempts at a number', async ({ backend }) => {
  const customer = await createCustomer(backend);
  const stranger = await createUnlinkedAccount(backend);
  for (let count = 0; count < 12; count++) {
    await requestRecord(backend, '/auth/link', stranger, { ...customer, dob: WRONG_DOB });
    backend.clock.advanceTime(3_600_000);
  }
  expect((await linkNewAccount(backend, customer)).statusCode).toBe(200);
});

describe('after ten wrong birth dates for a number', () => {
  async function createGuessedCustomer(backend: TestBackend, email: string | null = null) {
    const customer = await createCustomer(backend, { email });
    await Promise.all(
      Array.from({ length: 10 }, (_, zeroCount) =>
        linkNewAccount(backend, {
          dob: WRONG_DOB,
          number: '0'.repeat(zeroCount) + customer.number,
        }),
      ),
    );
    return customer;
  }

  test('a right and a wrong date get the same reply', async ({ backend }) => {
    const customer = await createGuessedCustomer(backend);
    const right = await linkNewAccount(backend, customer);
    const wrong = await linkNewAccount(backend, { ...customer, dob: WRONG_DOB });
    expect([right.statusCode, right.body]).toEqual([429, wrong.body]);
  });

  test('a made-up code does not tell the dates apart', async ({ backend }) => {
    const { number } = await createGuessedCustomer(backend);
    const stranger = await createUnlinkedAccount(backend);
    const [right, wrong] = await Promise.all(
      [DOB, WRONG_DOB].map((dob) =>
        requestRecord(backend, '/auth/link', stranger, { dob, number }, 'XXXX-XXXX-XXXX'),
      ),
    );
    expect([right.statusCode, right.body]).toEqual([422, wrong.body]);
  });

  test('the holder links with a code mailed to the record', async ({ backend }) => {
    const email = 'guessed@example.test';
    const customer = await createGuessedCustomer(backend, email);
    const holder = await createUnlinkedAccount(backend);
    await requestRecord(backend, '/auth/link', holder, customer);
    const code = await vi.waitUntil(() => readMailedCode(backend, email), 10_000);

    const response = await requestRecord(backend, '/auth/link', holder, customer, code);
    expect(response.json().user.customerId).toBe(customer.id);
  });

  test("an account with the record's address links at once", async ({ backend }) => {
    const holder = await createUnlinkedAccount(backend);
    const customer = await createGuessedCustomer(backend, holder.email);
    expect((await requestRecord(backend, '/auth/link', holder, customer)).statusCode).toBe(200);
  });

  test('the holder links with another of their numbers', async ({ backend }) => {
    const { number } = await createCredential(backend, await createGuessedCustomer(backend));
    expect((await linkNewAccount(backend, { dob: DOB, number })).statusCode).toBe(200);
  });
});
