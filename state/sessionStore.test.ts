import { expect, vi } from 'vitest';

import { test } from '@/test/support/backendTest';
import { createAccount, createCredential } from '@/test/support/factories';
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
  backend.faults.setFault({ kind: 'droppedReply' });
  await session.getState().signOut();

  expect(session.getState().account).toBeNull();
  for (const text of [account.id, 'PT1:', 'Sorensen']) expect(readStorage()).not.toContain(text);
});

test('a sign-out that cannot erase the wallet leaves the user signed in', async ({ backend }) => {
  const { phone, session, getAccount } = await signInWithCredential(backend);
  const removal = vi.spyOn(phone.storage, 'multiRemove').mockRejectedValue(new Error('I/O error'));
  await expect(session.getState().signOut()).rejects.toThrow();
  removal.mockRestore();

  await getAccount().syncWithServer();
  expect(getAccount().wallet.getState()).toMatchObject({ credentials: [{}], syncFailure: null });
});

test('W11: a slow reply for one account does not reach the next account', async ({ backend }) => {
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
