import { expect } from 'vitest';

import { requestRecord, requestWithConsent } from '@/test/support/accountActions';
import {
  createAccount,
  createCarriedCustomer,
  createCredential,
  createUnlinkedAccount,
  setCarrierStatus,
} from '@/test/support/factories';
import { test } from '@/test/support/sharedBackendTest';

import { isCarrying } from './access';
import { findHolder } from './carriers';

test('unlink takes the credentials away from the account', async ({ backend }) => {
  const { email, token, customer } = await createAccount(backend);
  await createCredential(backend, customer);
  await backend.runAdmin('unlink', email.toUpperCase());

  const response = await backend.sendRequest('GET', '/credentials', { token });
  expect(response.json()).toMatchObject({ customerId: null, credentials: [] });
});

test.for([
  { recordEmail: null, expectedCode: 'link_barred' },
  { recordEmail: 'disputed@example.test', expectedCode: 'code_required' },
])(
  'after unlink, a new account gets $expectedCode for a record whose address is $recordEmail',
  async ({ recordEmail, expectedCode }, { backend }) => {
    const { email, customer } = await createAccount(backend, { email: recordEmail });
    await backend.runAdmin('unlink', email);

    const account = await createUnlinkedAccount(backend);
    const response = await requestRecord(backend, '/auth/link', account, customer);
    expect(response.json().error.code).toBe(expectedCode);
  },
);

test("after unlink, a code sent to the record's address links it", async ({ backend }) => {
  const recordEmail = 'owner@example.test';
  const { email, customer } = await createAccount(backend, { email: recordEmail });
  await backend.runAdmin('unlink', email);

  const account = await createUnlinkedAccount(backend);
  await requestWithConsent(backend, '/auth/link', account, customer, recordEmail);
  expect((await findHolder(backend.db, customer.id))?.id).toBe(account.id);
});

test("after unlink, a new account cannot carry a child's record", async ({ backend }) => {
  const { id, email } = await createAccount(backend);
  const child = await createCarriedCustomer(backend, id);
  await backend.runAdmin('unlink', email, child.number);

  const response = await requestRecord(backend, '/people', await createAccount(backend), child);
  expect(response.json().error.code).toBe('link_barred');
});

test("a barred account's address approves nobody, although it is on the record", async ({
  backend,
}) => {
  const { id, email } = await createAccount(backend);
  const child = await createCarriedCustomer(backend, id, { email });
  await backend.runAdmin('unlink', email, child.number);
  const owner = await createUnlinkedAccount(backend);
  await backend.runAdmin('link', owner.email, child.number);

  await requestWithConsent(
    backend,
    '/auth/link',
    await createUnlinkedAccount(backend),
    child,
    email,
  );
  expect((await findHolder(backend.db, child.id))?.id).toBe(owner.id);
});

test('unlink removes the carriers that the holder approved', async ({ backend }) => {
  const { email, customer } = await createAccount(backend);
  const carrier = await createAccount(backend);
  await setCarrierStatus(backend, carrier.id, customer.id, 'active');

  await backend.runAdmin('unlink', email);
  expect(await isCarrying(backend.db, carrier.id, customer.id)).toBe(false);
});

test('unlink lists who still has the record', async ({ backend }) => {
  const { email, customer } = await createAccount(backend);
  const carrier = await createAccount(backend);
  await setCarrierStatus(backend, carrier.id, customer.id, 'active');

  const { stdout } = await backend.runAdmin('unlink', carrier.email, customer.number);
  expect(stdout).toContain(`Holder: ${email}\nBarred: ${carrier.email}\n`);
});

test('an unlinked account cannot link the record again', async ({ backend }) => {
  const account = await createAccount(backend);
  await backend.runAdmin('unlink', account.email);

  const response = await requestRecord(backend, '/auth/link', account, account.customer);
  expect(response.json().error.code).toBe('link_barred');
});

test('unlink with a number bars a carrier from only that record', async ({ backend }) => {
  const account = await createAccount(backend);
  const child = await createCarriedCustomer(backend, account.id);
  await backend.runAdmin('unlink', account.email, child.number);

  const response = await requestRecord(backend, '/people', account, child);
  expect(response.json().error.code).toBe('link_barred');
  expect(await isCarrying(backend.db, account.id, account.customer.id)).toBe(true);
});

test('link undoes unlink', async ({ backend }) => {
  const { id, email, customer } = await createAccount(backend);
  await backend.runAdmin('unlink', email);
  await backend.runAdmin('link', email, customer.number);
  expect((await findHolder(backend.db, customer.id))?.id).toBe(id);
});

test("link --carrier needs no other carrier's consent", async ({ backend }) => {
  const child = await createCarriedCustomer(backend, (await createAccount(backend)).id);
  const { id, email } = await createAccount(backend);
  await backend.runAdmin('link', email, child.number, '--carrier');
  expect(await isCarrying(backend.db, id, child.id)).toBe(true);
});

test('link names the holder that must be unlinked first', async ({ backend }) => {
  const holder = await createAccount(backend);
  const { email } = await createUnlinkedAccount(backend);
  expect(await backend.runAdmin('link', email, holder.customer.number)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(holder.email),
  });
});

test('carriers lists the holder and the carriers', async ({ backend }) => {
  const { email, customer } = await createAccount(backend);
  const spouse = await createAccount(backend);
  await setCarrierStatus(backend, spouse.id, customer.id, 'active');

  const { stdout } = await backend.runAdmin('carriers', customer.number);
  expect(stdout).toBe(`Holder: ${email}\nCarrier: ${spouse.email}\n`);
});
