import { randomUUID } from 'node:crypto';

import { expect, vi } from 'vitest';

import { readMailedCode } from '@/test/support/accountActions';
import { createAccount } from '@/test/support/factories';
import { test } from '@/test/support/sharedBackendTest';
import type { TestBackend } from '@/test/support/testBackend';

import * as referenceNumber from '../referenceNumber';
import { deriveAccountId } from './passwords';
import { emailCodes } from './tables';
import { findAccount } from './users';

const NEW_PASSWORD = 'a new long password';

function generateEmail() {
  return `${randomUUID()}@example.test`;
}

/** An address for which `purpose` mails a code. */
async function prepareEmail(backend: TestBackend, purpose: string) {
  return purpose === 'register' ? generateEmail() : (await createAccount(backend)).email;
}

async function requestCode(backend: TestBackend, purpose: string, email: string) {
  const response = await backend.sendRequest('POST', `/auth/${purpose}`, { body: { email } });
  return { response, code: readMailedCode(backend, email) };
}

function confirmCode(
  backend: TestBackend,
  purpose: string,
  email: string,
  code?: string,
  password = NEW_PASSWORD,
) {
  const body = { email, code, password };
  return backend.sendRequest('POST', `/auth/${purpose}/confirm`, { body });
}

test('a mailed code creates an unlinked account with an Argon2id password', async ({ backend }) => {
  const email = generateEmail();
  const { code } = await requestCode(backend, 'register', email);
  const response = await confirmCode(backend, 'register', email, code);

  expect(response.json().user).toMatchObject({ authSubject: email, customerId: null });
  expect((await findAccount(backend.db, email))?.passwordHash).toMatch(/^\$argon2id\$/);
});

test('an account’s id cannot be derived without the signing secret', () => {
  const email = generateEmail();
  expect(deriveAccountId('one secret', email)).not.toBe(deriveAccountId('another secret', email));
});

test('a code works in lower case and with spaces for its dashes', async ({ backend }) => {
  const email = generateEmail();
  const { code } = await requestCode(backend, 'register', email);
  const typedCode = code!.toLowerCase().replaceAll('-', ' ');
  expect((await confirmCode(backend, 'register', email, typedCode)).statusCode).toBe(200);
});

test('a code works with the letters that resemble its characters', async ({ backend }) => {
  vi.spyOn(referenceNumber, 'generateReferenceNumber').mockReturnValueOnce('2568-VCDF-HJKM');
  const email = generateEmail();
  await requestCode(backend, 'register', email);
  expect((await confirmCode(backend, 'register', email, 'ZsGB-UCDF-HJKM')).statusCode).toBe(200);
});

test('the database does not hold the code', async ({ backend }) => {
  const { code } = await requestCode(backend, 'register', generateEmail());
  const storedText = JSON.stringify(await backend.db.select().from(emailCodes));
  expect(storedText).not.toContain(code!.replaceAll('-', ''));
});

test('a code sets one password, even when two arrive at the same time', async ({ backend }) => {
  const { email } = await createAccount(backend);
  const { code } = await requestCode(backend, 'reset', email);

  const responses = await Promise.all(
    ['first password', 'second password'].map((password) =>
      confirmCode(backend, 'reset', email, code, password),
    ),
  );
  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 422]);
});

test.for(['register', 'reset'])(
  'repeating %s after a lost reply signs in',
  async (purpose, { backend }) => {
    const email = await prepareEmail(backend, purpose);
    const { code } = await requestCode(backend, purpose, email);
    await confirmCode(backend, purpose, email, code);

    const { token } = (await confirmCode(backend, purpose, email, code)).json();
    const response = await backend.sendRequest('GET', '/auth/user', { token });
    expect(response.json().user.authSubject).toBe(email);
  },
);

test('using a code cancels the others', async ({ backend }) => {
  const { email } = await createAccount(backend);
  const first = await requestCode(backend, 'reset', email);
  const second = await requestCode(backend, 'reset', email);
  await confirmCode(backend, 'reset', email, second.code);
  expect((await confirmCode(backend, 'reset', email, first.code)).statusCode).toBe(422);
});

test('a code expires after an hour', async ({ backend }) => {
  const email = generateEmail();
  const { code } = await requestCode(backend, 'register', email);
  backend.clock.advanceTime(60 * 60_000);
  expect((await confirmCode(backend, 'register', email, code)).statusCode).toBe(422);
});

test('a code does not work for another address', async ({ backend }) => {
  const victim = await createAccount(backend);
  const { code } = await requestCode(backend, 'reset', (await createAccount(backend)).email);
  expect((await confirmCode(backend, 'reset', victim.email, code)).statusCode).toBe(422);
});

test("a stranger's wrong codes do not block the right one", async ({ backend }) => {
  const { email } = await createAccount(backend);
  const { code } = await requestCode(backend, 'reset', email);
  await Promise.all(
    Array.from({ length: 50 }, () => confirmCode(backend, 'reset', email, 'XXXX-XXXX-XXXX')),
  );
  expect((await confirmCode(backend, 'reset', email, code)).statusCode).toBe(200);
});

test("a stranger's requests do not cancel the owner's code", async ({ backend }) => {
  const { email } = await createAccount(backend);
  const { code } = await requestCode(backend, 'reset', email);
  await Promise.all(Array.from({ length: 8 }, () => requestCode(backend, 'reset', email)));
  expect((await confirmCode(backend, 'reset', email, code)).statusCode).toBe(200);
});

test('requests to register do not use up the requests to reset', async ({ backend }) => {
  const { email } = await createAccount(backend);
  await Promise.all(Array.from({ length: 8 }, () => requestCode(backend, 'register', email)));
  expect((await requestCode(backend, 'reset', email)).code).toBeDefined();
});

test('one address receives at most five codes in an hour', async ({ backend }) => {
  const email = generateEmail();
  await Promise.all(Array.from({ length: 8 }, () => requestCode(backend, 'register', email)));
  expect(backend.inbox.messages.filter(({ to }) => to === email)).toHaveLength(5);
});

test.for(['register', 'reset'])(
  'the reply to %s does not tell whether the address has an account',
  async (purpose, { backend }) => {
    const { email } = await createAccount(backend);
    const known = (await requestCode(backend, purpose, email)).response;
    const unknown = (await requestCode(backend, purpose, generateEmail())).response;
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

async function requestDuringOutage(backend: TestBackend, email: string) {
  vi.spyOn(backend.inbox, 'sendMail').mockRejectedValueOnce(new Error('Connection refused'));
  return (await requestCode(backend, 'register', email)).response;
}

test('the user is told when the mail cannot be sent', async ({ backend }) => {
  const response = await requestDuringOutage(backend, generateEmail());
  expect([response.statusCode, response.json().error.code]).toEqual([503, 'mail_failed']);
});

test('a mail that fails does not cancel the delivered code', async ({ backend }) => {
  const email = generateEmail();
  const { code } = await requestCode(backend, 'register', email);
  await requestDuringOutage(backend, email);
  expect((await confirmCode(backend, 'register', email, code)).statusCode).toBe(200);
});

test('mails that fail do not count toward the limit', async ({ backend }) => {
  const email = generateEmail();
  for (let count = 0; count < 6; count++) await requestDuringOutage(backend, email);
  expect((await requestCode(backend, 'register', email)).response.statusCode).toBe(200);
});
