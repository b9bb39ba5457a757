import { credentials as credentialsTable } from '@ptarmigan/server/credentials/tables';
import { eq } from 'drizzle-orm';
import { expect, vi } from 'vitest';

import walletBackupV1 from '@/test/fixtures/wallet-backup-v1.json';
import walletRecordsV1 from '@/test/fixtures/wallet-records-v1.json';
import { test } from '@/test/support/backendTest';
import { createAccount, createCredential } from '@/test/support/factories';
import type { TestBackend } from '@/test/support/testBackend';
import { createTestPhone } from '@/test/support/testPhone';

const V1_CUSTOMER_ID = walletBackupV1.data.customerId;

async function signInWithTwoCredentials(backend: TestBackend) {
  const account = await createAccount(backend);
  const first = await createCredential(backend, account.customer, { number: 'FIRST' });
  await createCredential(backend, account.customer, { number: 'SECOND' });
  const phone = createTestPhone(backend.apiUrl);
  const app = await phone.launchAndSignIn(account);
  const relaunchWallet = async () => (await phone.launchApp()).getAccount().wallet;
  const firstKey = `account/${account.id}/credential/${first.id}`;
  return { account, phone, app, wallet: app.getAccount().wallet, relaunchWallet, firstKey };
}

test.for([
  ['unauthorized', 'unauthorized'],
  ['serverError', 'serverError'],
  ['badGateway', 'serverError'],
  ['droppedReply', 'unreachable'],
  ['htmlPage', 'captivePortal'],
] as const)(
  'the %s fault changes neither the wallet, its last check nor storage',
  async ([kind, reason], { backend }) => {
    const { phone, app, wallet } = await signInWithTwoCredentials(backend);
    const { credentials, lastSync } = wallet.getState();
    const storedItems = new Map(phone.storage.items);

    backend.faults.setFault({ kind });
    await app.session.getState().syncWithServer();

    expect(wallet.getState()).toMatchObject({
      credentials,
      lastSync,
      syncFailure: { reason },
    });
    expect(phone.storage.items).toEqual(storedItems);
  },
);

test("another account's wallet in a reply is refused", async ({ backend }) => {
  const { wallet, relaunchWallet } = await signInWithTwoCredentials(backend);
  const headers = { authorization: `Bearer ${(await createAccount(backend)).token}` };
  const otherResponse = await fetch(`${backend.apiUrl}/credentials`, { headers });
  vi.spyOn(globalThis, 'fetch').mockResolvedValueOnce(otherResponse);
  await wallet.getState().syncWithServer();

  expect(wallet.getState().syncFailure?.reason).toBe('invalidResponse');
  expect(wallet.getState().credentials).toHaveLength(2);
  expect((await relaunchWallet()).getState().credentials).toHaveLength(2);
});

test('a corrupt credential leaves the others visible', async ({ backend }) => {
  const { phone, relaunchWallet, firstKey } = await signInWithTwoCredentials(backend);
  phone.storage.items.set(firstKey, '{"version":1,"da');
  expect((await relaunchWallet()).getState()).toMatchObject({
    credentials: [{ number: 'SECOND' }],
    damagedCount: 1,
  });
});

test('the next sync repairs a corrupt credential', async ({ backend }) => {
  const { phone, relaunchWallet, firstKey } = await signInWithTwoCredentials(backend);
  phone.storage.items.set(firstKey, '{"version":1,"da');
  await (await relaunchWallet()).getState().syncWithServer();
  expect((await relaunchWallet()).getState().credentials).toHaveLength(2);
});

test('editing a stored field does not change what the wallet shows', async ({ backend }) => {
  const { phone, relaunchWallet, firstKey } = await signInWithTwoCredentials(backend);
  const record = JSON.parse(phone.storage.items.get(firstKey)!);
  record.data.validTo = '2099-12-31';
  phone.storage.items.set(firstKey, JSON.stringify(record));

  const { credentials } = (await relaunchWallet()).getState();
  expect(credentials).toHaveLength(2);
  expect(credentials.map(({ validTo }) => validTo)).not.toContain('2099-12-31');
});

test('damaged cached fields are decoded again from the code', async ({ backend }) => {
  const { phone, relaunchWallet, firstKey } = await signInWithTwoCredentials(backend);
  const { items } = phone.storage;
  expect(items.get(firstKey)).toContain('Ada Sorensen');
  items.set(firstKey, items.get(firstKey)!.replace('Ada Sorensen', 'Eve Sorensen'));

  const { credentials } = (await relaunchWallet()).getState();
  expect(credentials.map(({ name }) => name)).toEqual(['Ada Sorensen', 'Ada Sorensen']);
});

test('a damaged code is not shown from its cached fields', async ({ backend }) => {
  const { phone, relaunchWallet, firstKey } = await signInWithTwoCredentials(backend);
  const { items } = phone.storage;
  items.set(firstKey, items.get(firstKey)!.replace(/PT1:.../, 'PT1:000'));

  expect((await relaunchWallet()).getState().credentials).toMatchObject([{ number: 'SECOND' }]);
});

test('a revocation is announced across launches until it is dismissed, also offline', async ({
  backend,
}) => {
  const { wallet, relaunchWallet } = await signInWithTwoCredentials(backend);
  await backend.runAdmin('revoke', 'FIRST', '--reason', 'Court order');
  await wallet.getState().syncWithServer();
  await wallet.getState().syncWithServer();
  backend.faults.setFault({ kind: 'droppedReply' });

  const relaunchedWallet = (await relaunchWallet()).getState();
  expect(relaunchedWallet.newlyRevokedIds).toHaveLength(1);
  await relaunchedWallet.dismissRevocations();

  expect((await relaunchWallet()).getState().newlyRevokedIds).toEqual([]);
});

test('a dismissal is saved while its sync request is pending', async ({ backend }) => {
  const { wallet, relaunchWallet } = await signInWithTwoCredentials(backend);
  await backend.runAdmin('revoke', 'FIRST', '--reason', 'Court order');
  await wallet.getState().syncWithServer();
  expect((await relaunchWallet()).getState().newlyRevokedIds).toHaveLength(1);
  vi.spyOn(globalThis, 'fetch').mockReturnValueOnce(new Promise(() => {}));

  void wallet.getState().dismissRevocations();

  await expect.poll(async () => (await relaunchWallet()).getState().newlyRevokedIds).toEqual([]);
  expect(wallet.getState().isSyncing).toBe(true);
});

test('a failed read is not taken for an empty wallet', async ({ backend }) => {
  const { phone, wallet } = await signInWithTwoCredentials(backend);
  vi.spyOn(phone.storage, 'multiGet').mockRejectedValue(new Error('Database is locked'));
  await wallet.getState().loadFromStorage();

  expect(wallet.getState().loadStatus).toBe('failed');
  expect(wallet.getState().credentials).toHaveLength(2);
});

test('a wallet that cannot be saved is shown and reported', async ({ backend }) => {
  const { account, phone, wallet } = await signInWithTwoCredentials(backend);
  await createCredential(backend, account.customer);
  vi.spyOn(phone.storage, 'multiSet').mockRejectedValue(new Error('Disk is full'));
  await wallet.getState().syncWithServer();

  expect(wallet.getState().credentials).toHaveLength(3);
  expect(wallet.getState().syncFailure?.reason).toBe('storageWrite');
});

test('credentials that the server no longer lists leave the phone', async ({ backend }) => {
  const { account, wallet, relaunchWallet } = await signInWithTwoCredentials(backend);
  await backend.runAdmin('unlink', account.email);
  await wallet.getState().syncWithServer();
  expect((await relaunchWallet()).getState()).toMatchObject({ credentials: [], damagedCount: 0 });
});

test('the session and wallet records of format version 1 open whole', async () => {
  const phone = createTestPhone('');
  await phone.storage.multiSet(Object.entries(walletRecordsV1));
  const { session, getAccount } = await phone.launchApp();

  expect(session.getState()).toMatchObject({ token: 'fixture-token', user: { dob: '1985-04-23' } });
  expect(getAccount().wallet.getState()).toMatchObject({
    people: [{ customerId: V1_CUSTOMER_ID, customerNumber: '3VFS-T36T-7WCG', isOwn: true }],
    credentials: [
      { customerId: V1_CUSTOMER_ID, name: 'Paul Iñuŋŋuaq', number: 'P-204871', validTo: null },
    ],
    lastSync: { issuer: 'Sample Wildlife Agency' },
    damagedCount: 0,
  });
});

test('an unsaved wallet is saved by a retry without a connection', async ({ backend }) => {
  const { account, phone, wallet, relaunchWallet } = await signInWithTwoCredentials(backend);
  await createCredential(backend, account.customer);
  const write = vi.spyOn(phone.storage, 'multiSet').mockRejectedValue(new Error('Disk is full'));
  await wallet.getState().syncWithServer();

  write.mockRestore();
  backend.faults.setFault({ kind: 'droppedReply' });
  await wallet.getState().syncWithServer();
  expect((await relaunchWallet()).getState().credentials).toHaveLength(3);
});

/** Revokes FIRST, and gives SECOND a code that only a newer app could read. */
async function revokeBesideUnknownCode({ db }: TestBackend) {
  const { number } = credentialsTable;
  await db.update(credentialsTable).set({ status: 'revoked' }).where(eq(number, 'FIRST'));
  await db.update(credentialsTable).set({ signedPayload: 'PT9:NEW' }).where(eq(number, 'SECOND'));
}

test('a credential from a newer server does not hide a revocation', async ({ backend }) => {
  const { wallet } = await signInWithTwoCredentials(backend);
  await revokeBesideUnknownCode(backend);
  await wallet.getState().syncWithServer();
  expect(wallet.getState().credentials).toMatchObject([{ number: 'FIRST', status: 'revoked' }]);
});

test('a credential of an unknown status is stored whole, and not shown', async ({ backend }) => {
  const { account, wallet, relaunchWallet } = await signInWithTwoCredentials(backend);
  const body = (await backend.sendRequest('GET', '/credentials', account)).json();
  const newerFields = { status: 'suspended', suspendedUntil: '2028-01-01' };
  Object.assign(body.credentials[0], newerFields);
  const headers = { 'server-time': new Date().toISOString() };
  vi.spyOn(globalThis, 'fetch').mockResolvedValueOnce(Response.json(body, { headers }));

  await wallet.getState().syncWithServer();

  expect((await relaunchWallet()).getState()).toMatchObject({
    credentials: [{ id: body.credentials[1].id }],
    unknownCredentials: [newerFields],
    damagedCount: 0,
  });
});

test('the wallet survives the loss of AsyncStorage', async ({ backend }) => {
  const { phone, relaunchWallet } = await signInWithTwoCredentials(backend);
  phone.storage.items.clear();
  expect((await relaunchWallet()).getState().credentials).toHaveLength(2);
});

test('signing out deletes the backup of the wallet', async ({ backend }) => {
  const { phone, app } = await signInWithTwoCredentials(backend);
  await app.session.getState().signOut();
  expect([...phone.files.contents.keys()]).toEqual([]);
});

test('the wallet backup of format version 1 opens whole', async () => {
  const phone = createTestPhone('');
  await phone.files.writeFile('wallet/backup.json', JSON.stringify(walletBackupV1));
  const { wallet } = (await phone.launchApp()).getAccount();
  const holder = { customerId: V1_CUSTOMER_ID, name: 'Paul Iñuŋŋuaq' };
  expect(wallet.getState()).toMatchObject({
    people: [{ ...holder, isOwn: true }],
    credentials: [holder],
  });
});
