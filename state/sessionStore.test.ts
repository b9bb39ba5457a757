import { accounts } from '@ptarmigan/server/accounts/tables';
import { eq } from 'drizzle-orm';
import { expect, vi } from 'vitest';

import { createAccount, createCredential } from '@/test/support/factories';
import { test } from '@/test/support/sharedBackendTest';
import type { TestBackend } from '@/test/support/testBackend';
import { createTestPhone } from '@/test/support/testPhone';

import { selectNeedsSignIn } from './sessionStore';

async function signInWithCredential(backend: TestBackend) {
  const account = await createAccount(backend);
  const credential = await createCredential(backend, account.customer);
  const phone = createTestPhone(backend.apiUrl);
  const readStorage = () => [...phone.storage.items].flat().join('\n');
  return { account, credential, phone, readStorage, ...(await phone.launchAndSignIn(account)) };
}

async function isSessionLive(backend: TestBackend, token: string) {
  return (await backend.sendRequest('GET', '/auth/user', { token })).statusCode === 200;
}

test.afterEach(({ backend }) => backend.faults.setFault({ kind: 'none' }));

test('a 401 asks for a sign-in and keeps the wallet', async ({ backend }) => {
  const { session, getAccount } = await signInWithCredential(backend);
  backend.faults.setFault({ kind: 'unauthorized' });
  await session.getState().syncWithServer();

  expect(selectNeedsSignIn(session.getState())).toBe(true);
  expect(getAccount().wallet.getState().credentials).toHaveLength(1);
});

test('a corrupt session record asks for a sign-in and keeps the wallet', async ({ backend }) => {
  const { account, phone } = await signInWithCredential(backend);
  phone.storage.items.set(`account/${account.id}/session`, '???');
  const { session, getAccount } = await phone.launchApp();

  expect(selectNeedsSignIn(session.getState())).toBe(true);
  expect(getAccount().wallet.getState().credentials).toHaveLength(1);
});

test('signing out offline leaves nothing of the account in storage', async ({ backend }) => {
  const { account, session, readStorage } = await signInWithCredential(backend);
  const personalTexts = [account.id, 'PT1:', 'Sorensen', session.getState().token];
  backend.faults.setFault({ kind: 'droppedReply' });
  await session.getState().signOut();

  expect(session.getState().account).toBeNull();
  for (const text of personalTexts) expect(readStorage()).not.toContain(text);
});

test("signing out ends the server's session", async ({ backend }) => {
  const { session } = await signInWithCredential(backend);
  const token = session.getState().token!;
  await session.getState().signOut();
  await expect.poll(() => isSessionLive(backend, token), { timeout: 10_000 }).toBe(false);
});

test('a sign-out that the server missed reaches it after a restart', async ({ backend }) => {
  const { phone, session, scheduler } = await signInWithCredential(backend);
  const token = session.getState().token!;
  backend.faults.setFault({ kind: 'htmlPage', pathPrefix: '/auth/logout' });
  await session.getState().signOut();
  await scheduler.runAllTasks();
  expect(await isSessionLive(backend, token)).toBe(true);

  backend.faults.setFault({ kind: 'none' });
  await (await phone.launchApp()).scheduler.runAllTasks();
  expect(await isSessionLive(backend, token)).toBe(false);
});

test('a full disk stops neither a sign-out nor its request', async ({ backend }) => {
  const { phone, session, scheduler } = await signInWithCredential(backend);
  const token = session.getState().token!;
  vi.spyOn(phone.storage, 'multiSet').mockRejectedValue(new Error('Disk is full'));
  await session.getState().signOut();
  await scheduler.runAllTasks();
  expect(await isSessionLive(backend, token)).toBe(false);
});

test('signing in to another account erases the last', async ({ backend }) => {
  const { account, session, readStorage } = await signInWithCredential(backend);
  await session.getState().signIn(await createAccount(backend));
  expect(readStorage()).not.toContain(account.id);
});

test('a new account with the same address does not erase the wallet', async ({ backend }) => {
  const { account, credential, session, readStorage } = await signInWithCredential(backend);
  const { id, email } = account;
  await backend.db
    .update(accounts)
    .set({ email: `lost.${email}` })
    .where(eq(accounts.id, id));
  const newAccount = await createAccount(backend);
  await backend.db.update(accounts).set({ email }).where(eq(accounts.id, newAccount.id));

  await expect(session.getState().signIn({ ...newAccount, email })).rejects.toThrow('sign out');

  expect(readStorage()).toContain(credential.number);
});

test("a stranger's wrong passwords do not keep this phone out", async ({ backend }) => {
  const { account, phone, session } = await signInWithCredential(backend);
  await session.getState().signOut();
  const body = { email: account.email, password: 'wrong' };
  await Promise.all(
    Array.from({ length: 11 }, () => backend.sendRequest('POST', '/auth/login', { body })),
  );

  await expect(createTestPhone(backend.apiUrl).launchAndSignIn(account)).rejects.toThrow(
    'Forgot password',
  );
  expect((await phone.launchAndSignIn(account)).getAccount().id).toBe(account.id);
});

test("the agency's contact is kept for a launch without a connection", async ({ backend }) => {
  const phone = createTestPhone(backend.apiUrl);
  await (await phone.launchApp()).stores.agency.getState().syncWithServer();

  const { agency } = (await phone.launchApp()).stores;
  await agency.getState().loadFromStorage();
  expect(agency.getState().agency?.contact).toBe(backend.dependencies.agencyContact);
});

test('a sign-out that cannot erase the wallet leaves the user signed in', async ({ backend }) => {
  const { phone, session, getAccount } = await signInWithCredential(backend);
  const removal = vi.spyOn(phone.storage, 'multiRemove').mockRejectedValue(new Error('I/O error'));
  await expect(session.getState().signOut()).rejects.toThrow();
  removal.mockRestore();

  await getAccount().syncWithServer();
  expect(getAccount().wallet.getState()).toMatchObject({ credentials: [{}], syncFailure: null });
});

test('a slow reply for one account does not reach the next account', async ({ backend }) => {
  const { credential, session, getAccount, readStorage } = await signInWithCredential(backend);
  const secondAccount = await createAccount(backend);
  const secondCredential = await createCredential(backend, secondAccount.customer);
  const firstWallet = getAccount().wallet;
  backend.faults.setFault({ kind: 'delay', pathPrefix: '/credentials', delayMs: 1000 });
  const slowSync = firstWallet.getState().syncWithServer();
  await vi.waitUntil(() => firstWallet.getState().isSyncing);

  await session.getState().signOut();
  await session.getState().signIn(secondAccount);
  await Promise.all([slowSync, getAccount().syncWithServer()]);

  expect(getAccount().wallet.getState().credentials).toMatchObject([{ id: secondCredential.id }]);
  expect(readStorage()).not.toContain(credential.id);
});
