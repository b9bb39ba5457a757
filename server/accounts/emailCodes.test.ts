import { expect, vi } from 'vitest';

import { test } from '@/test/support/backendTest';
import { createAccount } from '@/test/support/factories';
import type { TestBackend } from '@/test/support/testBackend';

import { accounts } from './tables';

const NEW_EMAIL = 'new@example.test';
const NEW_PASSWORD = 'a new long password';

async function requestCode(backend: TestBackend, purpose: string, email: string) {
  const response = await backend.sendRequest('POST', `/auth/${purpose}`, { body: { email } });
  return { response, code: backend.inbox.messages[0]?.text.match(/\d{8}/)?.[0] };
}

function confirmCode(backend: TestBackend, purpose: string, email: string, code?: string) {
  const body = { email, code, password: NEW_PASSWORD };
  return backend.sendRequest('POST', `/auth/${purpose}/confirm`, { body });
}

test('a mailed code creates an unlinked account with an Argon2id password', async ({ backend }) => {
  const { code } = await requestCode(backend, 'register', NEW_EMAIL);
  const response = await confirmCode(backend, 'register', NEW_EMAIL, code);

  expect(response.json().user).toMatchObject({ authSubject: NEW_EMAIL, customerId: null });
  const [account] = await backend.db.select().from(accounts);
  expect(account.passwordHash).toMatch(/^\$argon2id\$/);
});

test('a code works once, even when it is sent twice at the same time', async ({ backend }) => {
  const { email } = await createAccount(backend);
  const { code } = await requestCode(backend, 'reset', email);

  const responses = await Promise.all([1, 2].map(() => confirmCode(backend, 'reset', email, code)));
  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 422]);
});

test('a code expires after 15 minutes', async ({ backend }) => {
  const { code } = await requestCode(backend, 'register', NEW_EMAIL);
  backend.clock.advanceTime(15 * 60_000);
  expect((await confirmCode(backend, 'register', NEW_EMAIL, code)).statusCode).toBe(422);
});

test('a code does not work for another address', async ({ backend }) => {
  const victim = await createAccount(backend);
  const { code } = await requestCode(backend, 'reset', (await createAccount(backend)).email);
  expect((await confirmCode(backend, 'reset', victim.email, code)).statusCode).toBe(422);
});

test('the right code is refused after ten wrong ones', async ({ backend }) => {
  const { code } = await requestCode(backend, 'register', NEW_EMAIL);
  await Promise.all(
    Array.from({ length: 10 }, () => confirmCode(backend, 'register', NEW_EMAIL, 'XXXXXXXX')),
  );
  expect((await confirmCode(backend, 'register', NEW_EMAIL, code)).statusCode).toBe(429);
});

test('one address receives at most five mails in an hour', async ({ backend }) => {
  await Promise.all(Array.from({ length: 8 }, () => requestCode(backend, 'register', NEW_EMAIL)));
  expect(backend.inbox.messages).toHaveLength(5);
});

test.for(['register', 'reset'])(
  'the reply to %s does not tell whether the address has an account',
  async (purpose, { backend }) => {
    const { email } = await createAccount(backend);
    const known = (await requestCode(backend, purpose, email)).response;
    const unknown = (await requestCode(backend, purpose, NEW_EMAIL)).response;
    expect([known.statusCode, known.body]).toEqual([unknown.statusCode, unknown.body]);
  },
);

test('registering an existing address mails advice instead of a code', async ({ backend }) => {
  const { code } = await requestCode(backend, 'register', (await createAccount(backend)).email);

  expect(code).toBeUndefined();
  expect(backend.inbox.messages[0].subject).toBe('You already have a Ptarmigan account');
});

test('a reset replaces the password', async ({ backend }) => {
  const { email, password } = await createAccount(backend);
  await confirmCode(backend, 'reset', email, (await requestCode(backend, 'reset', email)).code);

  const signIn = (body: object) => backend.sendRequest('POST', '/auth/login', { body });
  expect((await signIn({ email, password })).statusCode).toBe(401);
  expect((await signIn({ email, password: NEW_PASSWORD })).statusCode).toBe(200);
});

test('a reset ends the other sessions', async ({ backend }) => {
  const { email, token } = await createAccount(backend);
  await confirmCode(backend, 'reset', email, (await requestCode(backend, 'reset', email)).code);
  expect((await backend.sendRequest('GET', '/auth/user', { token })).statusCode).toBe(401);
});

test('the user is told when the mail cannot be sent', async ({ backend }) => {
  vi.spyOn(backend.inbox, 'sendMail').mockRejectedValue(new Error('Connection refused'));
  const { response } = await requestCode(backend, 'register', NEW_EMAIL);
  expect([response.statusCode, response.json().error.code]).toEqual([503, 'mail_failed']);
});
