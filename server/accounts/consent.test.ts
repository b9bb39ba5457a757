import { randomUUID } from 'node:crypto';

import { describe, expect, vi } from 'vitest';

import { readMailedCode, requestRecord, requestWithConsent } from '@/test/support/accountActions';
import {
  createAccount,
  createCarriedCustomer,
  createCredential,
  createCustomer,
  createUnlinkedAccount,
  setCarrierStatus,
} from '@/test/support/factories';
import { test } from '@/test/support/sharedBackendTest';
import { getVerdictLabel } from '@/test/support/signedCodes';
import type { TestBackend } from '@/test/support/testBackend';

import { isCarrying } from './access';
import { findHolder } from './carriers';

const CHILD_DOB = `${new Date().getFullYear() - 12}-03-09`;

function createCustomerWithEmail(backend: TestBackend, overrides = {}) {
  return createCustomer(backend, { email: `${randomUUID()}@example.test`, ...overrides });
}

async function createCarrier(backend: TestBackend, customerId: string) {
  const carrier = await createAccount(backend, { name: 'Nils Sorensen' });
  await setCarrierStatus(backend, carrier.id, customerId, 'active');
  return carrier;
}

describe('adding a person', () => {
  test.for([
    ['a child whose record has an address', { dob: CHILD_DOB, email: 'child@example.test' }],
    ['an adult whose record has none', {}],
  ] as const)('needs no code for %s, if nobody carries it', async ([, details], { backend }) => {
    const account = await createAccount(backend);
    const customer = await createCustomer(backend, details);
    await requestRecord(backend, '/people', account, customer);
    expect(await isCarrying(backend.db, account.id, customer.id)).toBe(true);
  });

  const CONSENT_CASES = {
    "an adult's address": async (backend: TestBackend) => {
      const customer = await createCustomerWithEmail(backend);
      return { customer, approver: customer.email! };
    },
    "an adult's address, and not a carrier": async (backend: TestBackend) => {
      const customer = await createCustomerWithEmail(backend);
      await createCarrier(backend, customer.id);
      return { customer, approver: customer.email! };
    },
    'the holder, and not a carrier': async (backend: TestBackend) => {
      const { customer, email } = await createAccount(backend);
      await createCarrier(backend, customer.id);
      return { customer, approver: email };
    },
    "a child's first carrier": async (backend: TestBackend) => {
      const customer = await createCustomer(backend, { dob: CHILD_DOB });
      const { email } = await createCarrier(backend, customer.id);
      await createCarrier(backend, customer.id);
      return { customer, approver: email };
    },
  };

  test.for(Object.entries(CONSENT_CASES))('asks %s', async ([, prepare], { backend }) => {
    const { customer, approver } = await prepare(backend);
    const account = await createAccount(backend);
    backend.inbox.messages.length = 0;
    const response = await requestRecord(backend, '/people', account, customer);

    expect(response.json().error.code).toBe('code_required');
    expect(response.body).not.toContain(approver);
    expect(backend.inbox.messages.map(({ to }) => to)).toEqual([approver]);
    expect(await isCarrying(backend.db, account.id, customer.id)).toBe(false);
  });

  test('succeeds with the code, and leaves the holder in place', async ({ backend }) => {
    const { id: holderId, customer, email } = await createAccount(backend);
    const spouse = await createAccount(backend);
    await requestWithConsent(backend, '/people', spouse, customer, email);

    expect(await isCarrying(backend.db, spouse.id, customer.id)).toBe(true);
    expect((await findHolder(backend.db, customer.id))?.id).toBe(holderId);
  });

  test('can be repeated after a lost reply', async ({ backend }) => {
    const { customer, email } = await createAccount(backend);
    const spouse = await createAccount(backend);
    await requestWithConsent(backend, '/people', spouse, customer, email);

    const code = readMailedCode(backend, email);
    expect((await requestRecord(backend, '/people', spouse, customer, code)).statusCode).toBe(200);
  });

  test('stops at eight people', async ({ backend }) => {
    const account = await createAccount(backend);
    const statusCodes = [];
    for (let count = 0; count < 8; count++) {
      const customer = await createCustomer(backend);
      statusCodes.push((await requestRecord(backend, '/people', account, customer)).statusCode);
    }
    expect(statusCodes).toEqual([...Array(7).fill(200), 409]);
  });

  test("needs the account's own record first", async ({ backend }) => {
    const account = await createUnlinkedAccount(backend);
    const response = await requestRecord(
      backend,
      '/people',
      account,
      await createCustomer(backend),
    );
    expect(response.json().error.code).toBe('link_required');
  });
});

describe('a consent code', () => {
  async function requestConsent(backend: TestBackend) {
    const holder = await createAccount(backend);
    const spouse = await createAccount(backend);
    await requestRecord(backend, '/people', spouse, holder.customer);
    return { ...holder, spouse, code: readMailedCode(backend, holder.email) };
  }

  test('does not work for another account', async ({ backend }) => {
    const { customer, code } = await requestConsent(backend);
    const stranger = await createAccount(backend);
    expect((await requestRecord(backend, '/people', stranger, customer, code)).statusCode).toBe(
      422,
    );
  });

  test("does not work for another of the approver's records", async ({ backend }) => {
    const { id, spouse, code } = await requestConsent(backend);
    const child = await createCarriedCustomer(backend, id);
    expect((await requestRecord(backend, '/people', spouse, child, code)).statusCode).toBe(422);
  });

  test('for a carrier does not make a holder', async ({ backend }) => {
    const { customer, spouse, code } = await requestConsent(backend);
    await backend.runAdmin('unlink', spouse.email);
    const response = await requestRecord(backend, '/auth/link', spouse, customer, code);
    expect(response.statusCode).toBe(422);
  });

  test('does not bring back a removed carrier', async ({ backend }) => {
    const { customer, token, spouse, code } = await requestConsent(backend);
    await requestRecord(backend, '/people', spouse, customer, code);
    await backend.sendRequest('POST', `/carriers/${spouse.id}/remove`, { token });
    expect((await requestRecord(backend, '/people', spouse, customer, code)).statusCode).toBe(422);
  });

  test('stops working when its recipient loses the record', async ({ backend }) => {
    const { customer, email, spouse, code } = await requestConsent(backend);
    await backend.runAdmin('unlink', email);
    await backend.runAdmin('link', (await createUnlinkedAccount(backend)).email, customer.number);
    expect((await requestRecord(backend, '/people', spouse, customer, code)).statusCode).toBe(422);
  });
});

describe('linking a record that another account has', () => {
  async function createTakenRecord(backend: TestBackend) {
    const customer = await createCustomerWithEmail(backend);
    const first = await createUnlinkedAccount(backend);
    await requestRecord(backend, '/auth/link', first, customer);
    return { customer, first, second: await createUnlinkedAccount(backend) };
  }

  test('succeeds with the address on the record, whatever the holder does', async ({ backend }) => {
    const { customer, first, second } = await createTakenRecord(backend);
    await requestWithConsent(backend, '/auth/link', second, customer, customer.email!);

    expect((await findHolder(backend.db, customer.id))?.id).toBe(second.id);
    expect(await isCarrying(backend.db, first.id, customer.id)).toBe(false);
    expect(backend.inbox.messages[0]).toMatchObject({
      to: first.email,
      subject: 'A licence record was linked to a Ptarmigan account',
    });
  });

  test('with the address on the record removes the carriers that the holder approved', async ({
    backend,
  }) => {
    const { customer, second } = await createTakenRecord(backend);
    const carrier = await createCarrier(backend, customer.id);
    await requestWithConsent(backend, '/auth/link', second, customer, customer.email!);

    expect(await isCarrying(backend.db, carrier.id, customer.id)).toBe(false);
  });

  test("with the holder's code keeps the carriers", async ({ backend }) => {
    const { customer, first, second } = await createTakenRecord(backend);
    const carrier = await createCarrier(backend, customer.id);
    await requestWithConsent(backend, '/auth/link', second, customer, first.email);

    expect(await isCarrying(backend.db, carrier.id, customer.id)).toBe(true);
  });

  test("succeeds although the holder's mailbox refuses mail", async ({ backend }) => {
    const { customer, first, second } = await createTakenRecord(backend);
    const { sendMail } = backend.inbox;
    vi.spyOn(backend.inbox, 'sendMail').mockImplementation((message) =>
      message.to === first.email ? Promise.reject(new Error('No mailbox')) : sendMail(message),
    );
    await requestWithConsent(backend, '/auth/link', second, customer, customer.email!);
    expect((await findHolder(backend.db, customer.id))?.id).toBe(second.id);
  });

  test("succeeds with the holder's code", async ({ backend }) => {
    const { customer, first, second } = await createTakenRecord(backend);
    await requestWithConsent(backend, '/auth/link', second, customer, first.email);
    expect((await findHolder(backend.db, customer.id))?.id).toBe(second.id);
  });

  test("succeeds with a carrier's code, who goes on carrying it", async ({ backend }) => {
    const parent = await createAccount(backend);
    const customer = await createCarriedCustomer(backend, parent.id);
    const child = await createUnlinkedAccount(backend);
    expect((await requestRecord(backend, '/auth/link', child, customer)).statusCode).toBe(403);
    await requestWithConsent(backend, '/auth/link', child, customer, parent.email);

    expect((await findHolder(backend.db, customer.id))?.id).toBe(child.id);
    expect(await isCarrying(backend.db, parent.id, customer.id)).toBe(true);
  });
});

describe('a holder', () => {
  test('sees who carries the record', async ({ backend }) => {
    const { token, customer } = await createAccount(backend);
    const { id, email } = await createCarrier(backend, customer.id);

    const response = await backend.sendRequest('GET', '/carriers', { token });
    expect(response.json().carriers).toEqual([{ accountId: id, email, name: 'Nils Sorensen' }]);
  });

  test('removes a carrier without withdrawing any code', async ({ backend }) => {
    const { token, customer } = await createAccount(backend);
    const { signedPayload } = await createCredential(backend, customer);
    const { id } = await createCarrier(backend, customer.id);
    await backend.sendRequest('POST', `/carriers/${id}/remove`, { token });

    expect(await isCarrying(backend.db, id, customer.id)).toBe(false);
    expect(await getVerdictLabel(backend, signedPayload)).toBe('Valid');
  });

  test('cannot be removed by a carrier', async ({ backend }) => {
    const { id, customer } = await createAccount(backend);
    const { token } = await createCarrier(backend, customer.id);
    await backend.sendRequest('POST', `/carriers/${id}/remove`, { token });
    expect(await isCarrying(backend.db, id, customer.id)).toBe(true);
  });
});
