import { expect } from 'vitest';

import { test } from '@/test/support/backendTest';
import { createAccount } from '@/test/support/factories';
import type { TestBackend } from '@/test/support/testBackend';

import { buildServer } from '../buildServer';
import { deleteExpiredRows } from './deleteExpiredRows';
import { sessions } from './tables';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

function signIn(backend: TestBackend, email: string, password: string) {
  return backend.sendRequest('POST', '/auth/login', { body: { email, password } });
}

async function exhaustAttempts(backend: TestBackend, email: string) {
  await Promise.all(Array.from({ length: 10 }, () => signIn(backend, email, 'wrong')));
}

test('signing in returns a token that identifies the user', async ({ backend }) => {
  const account = await createAccount(backend);
  const { token } = (await signIn(backend, account.email, account.password)).json();

  const response = await backend.sendRequest('GET', '/auth/user', { token });
  expect(response.json().user).toMatchObject({ id: account.id, name: 'Ada Sorensen' });
});

test('the case of the address and spaces around it make no difference', async ({ backend }) => {
  const { email, password } = await createAccount(backend);
  expect((await signIn(backend, ` ${email.toUpperCase()} `, password)).statusCode).toBe(200);
});

test('a wrong password and an unknown address get the same reply', async ({ backend }) => {
  const { email } = await createAccount(backend);
  const wrongPassword = await signIn(backend, email, 'wrong');
  const unknownAddress = await signIn(backend, 'nobody@example.test', 'wrong');

  expect(wrongPassword.statusCode).toBe(401);
  expect([unknownAddress.statusCode, unknownAddress.body]).toEqual([401, wrongPassword.body]);
});

test('the attempt limit holds on a second server instance', async ({ backend }) => {
  const { email, password } = await createAccount(backend);
  await exhaustAttempts(backend, email);

  const otherServer = await buildServer(backend.dependencies);
  const response = await otherServer.inject().post('/auth/login').body({ email, password });
  expect(response.statusCode).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('the attempt limit ends with its window', async ({ backend }) => {
  const { email, password } = await createAccount(backend);
  await exhaustAttempts(backend, email);
  backend.clock.advanceTime(15 * MINUTE_MS);

  expect((await signIn(backend, email, password)).statusCode).toBe(200);
});

test('the database holds no usable token', async ({ backend }) => {
  const { token } = await createAccount(backend);
  const [{ tokenHash }] = await backend.db.select().from(sessions);

  expect(tokenHash).not.toContain(token);
  expect((await backend.sendRequest('GET', '/auth/user', { token: tokenHash })).statusCode).toBe(
    401,
  );
});

test('a token expires after 30 days', async ({ backend }) => {
  const { token } = await createAccount(backend);
  backend.clock.advanceTime(31 * DAY_MS);
  expect((await backend.sendRequest('GET', '/credentials', { token })).statusCode).toBe(401);
});

test('GET /auth/user extends the session', async ({ backend }) => {
  const { token } = await createAccount(backend);
  backend.clock.advanceTime(29 * DAY_MS);
  await backend.sendRequest('GET', '/auth/user', { token });
  backend.clock.advanceTime(29 * DAY_MS);
  expect((await backend.sendRequest('GET', '/credentials', { token })).statusCode).toBe(200);
});

test('GET /auth/user does not revive an expired session', async ({ backend }) => {
  const { token } = await createAccount(backend);
  backend.clock.advanceTime(31 * DAY_MS);
  await backend.sendRequest('GET', '/auth/user', { token });
  expect((await backend.sendRequest('GET', '/credentials', { token })).statusCode).toBe(401);
});

test('signing out revokes the token', async ({ backend }) => {
  const { token } = await createAccount(backend);
  await backend.sendRequest('POST', '/auth/logout', { token });
  expect((await backend.sendRequest('GET', '/credentials', { token })).statusCode).toBe(401);
});

test('maintenance deletes expired sessions and keeps current ones', async ({ backend }) => {
  await createAccount(backend);
  backend.clock.advanceTime(31 * DAY_MS);
  const currentAccount = await createAccount(backend);

  await deleteExpiredRows(backend.dependencies);
  expect(await backend.db.select().from(sessions)).toMatchObject([
    { accountId: currentAccount.id },
  ]);
});
