import { hash } from 'node:crypto';

import { eq, inArray, sql } from 'drizzle-orm';
import { describe, expect, vi } from 'vitest';

import { readMailedCode } from '@/test/support/accountActions';
import { createAccount } from '@/test/support/factories';
import { test } from '@/test/support/sharedBackendTest';
import type { TestBackend } from '@/test/support/testBackend';

import { buildServer } from '../buildServer';
import { recordAttempt } from './attemptLimits';
import { deleteExpiredRows } from './deleteExpiredRows';
import { createSession } from './sessions';
import { accounts, sessions } from './tables';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

function signIn(
  { apiServer }: Pick<TestBackend, 'apiServer'>,
  email: string,
  password: string,
  { phoneKey, remoteAddress }: { phoneKey?: string; remoteAddress?: string } = {},
) {
  const body = { email, password, phoneKey };
  return apiServer.inject({ method: 'POST', url: '/auth/login', body, remoteAddress });
}

/** Stands for 39 wrong passwords from many client addresses, then sends the fortieth. */
async function exhaustAttempts(backend: TestBackend, email: string) {
  for (let count = 0; count < 39; count++) {
    await recordAttempt(backend.dependencies, 'signInByEmail', email);
  }
  await signIn(backend, email, 'wrong');
}

async function resetPassword(backend: TestBackend, email: string, password: string) {
  await backend.sendRequest('POST', '/auth/reset', { body: { email } });
  const body = { email, password, code: readMailedCode(backend, email) };
  return backend.sendRequest('POST', '/auth/reset/confirm', { body });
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

test('one client address has ten guesses, and blocks no other', async ({ backend }) => {
  const { email, password } = await createAccount(backend);
  const stranger = { remoteAddress: '192.0.2.1' };
  const guesses = await Promise.all(
    Array.from({ length: 50 }, () => signIn(backend, email, 'wrong', stranger)),
  );

  expect(guesses.filter(({ statusCode }) => statusCode === 401)).toHaveLength(10);
  expect((await signIn(backend, email, password)).statusCode).toBe(200);
});

test('a known phone has ten guesses', async ({ backend }) => {
  const { email, password } = await createAccount(backend);
  const { phoneKey } = (await signIn(backend, email, password)).json();
  await Promise.all(
    Array.from({ length: 10 }, () => signIn(backend, email, 'wrong', { phoneKey })),
  );
  expect((await signIn(backend, email, password, { phoneKey })).statusCode).toBe(429);
});

describe('after strangers have used up the guesses for an address', () => {
  test('no server instance checks a password from an unknown phone', async ({ backend }) => {
    const { email, password } = await createAccount(backend);
    await exhaustAttempts(backend, email);

    const apiServer = await buildServer(backend.dependencies);
    const response = await signIn({ apiServer }, email, password);
    expect(response.statusCode).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  test('a phone that has signed in before signs in', async ({ backend }) => {
    const { email, password } = await createAccount(backend);
    const { phoneKey } = (await signIn(backend, email, password)).json();
    await exhaustAttempts(backend, email);
    expect((await signIn(backend, email, password, { phoneKey })).statusCode).toBe(200);
  });

  test("another account's phone is unknown", async ({ backend }) => {
    const { email, password } = await createAccount(backend);
    const stranger = await createAccount(backend);
    const { phoneKey } = (await signIn(backend, stranger.email, stranger.password)).json();
    await exhaustAttempts(backend, email);
    expect((await signIn(backend, email, password, { phoneKey })).statusCode).toBe(429);
  });

  test('a phone from before a reset is unknown', async ({ backend }) => {
    const { email, password } = await createAccount(backend);
    const { phoneKey } = (await signIn(backend, email, password)).json();
    await resetPassword(backend, email, password);
    await exhaustAttempts(backend, email);
    expect((await signIn(backend, email, password, { phoneKey })).statusCode).toBe(429);
  });

  test('a new phone gets in with a mailed code', async ({ backend }) => {
    const { email, password } = await createAccount(backend);
    await exhaustAttempts(backend, email);
    expect((await resetPassword(backend, email, password)).statusCode).toBe(200);
  });

  test('the limit ends with its window', async ({ backend }) => {
    const { email, password } = await createAccount(backend);
    await exhaustAttempts(backend, email);
    backend.clock.advanceTime(60 * MINUTE_MS);
    expect((await signIn(backend, email, password)).statusCode).toBe(200);
  });
});

test('a sign-in that races a reset fails', async ({ backend }) => {
  const { id, email, password } = await createAccount(backend);
  const selectWaitingQueries = sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;

  const { pendingResponse } = await backend.db.transaction(async (reset) => {
    await reset.update(accounts).set({ passwordHash: 'replaced' }).where(eq(accounts.id, id));
    const pendingResponse = signIn(backend, email, password);
    await vi.waitUntil(
      async () => (await backend.db.execute(selectWaitingQueries)).rowCount,
      20_000,
    );
    return { pendingResponse };
  });
  expect((await pendingResponse).statusCode).toBe(401);
});

test('a twenty-first session ends the oldest', async ({ backend }) => {
  const { id, email, password, token } = await createAccount(backend);
  backend.clock.advanceTime(MINUTE_MS);
  for (let count = 0; count < 19; count++) {
    await createSession(backend.db, id, backend.clock.getTime());
  }

  expect((await signIn(backend, email, password)).statusCode).toBe(200);
  expect(await backend.db.$count(sessions, eq(sessions.accountId, id))).toBe(20);
  expect((await backend.sendRequest('GET', '/auth/user', { token })).statusCode).toBe(401);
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

test("a token's digest ends its session", async ({ backend }) => {
  const { token } = await createAccount(backend);
  await backend.sendRequest('POST', '/auth/logout', {
    body: { tokenSha256: hash('sha256', token) },
  });
  expect((await backend.sendRequest('GET', '/credentials', { token })).statusCode).toBe(401);
});

test('maintenance deletes expired sessions and keeps current ones', async ({ backend }) => {
  const expiredAccount = await createAccount(backend);
  backend.clock.advanceTime(31 * DAY_MS);
  const currentAccount = await createAccount(backend);

  await deleteExpiredRows(backend.dependencies);
  const isEitherAccount = inArray(sessions.accountId, [expiredAccount.id, currentAccount.id]);
  expect(await backend.db.select().from(sessions).where(isEitherAccount)).toMatchObject([
    { accountId: currentAccount.id },
  ]);
});
