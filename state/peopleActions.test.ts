import { expect } from 'vitest';

import {
  createAccount,
  createCredential,
  createCustomer,
  setCarrierStatus,
} from '@/test/support/factories';
import { test } from '@/test/support/sharedBackendTest';
import type { TestBackend } from '@/test/support/testBackend';
import { createTestPhone } from '@/test/support/testPhone';

async function signInWithSpouse(backend: TestBackend) {
  const account = await createAccount(backend);
  const spouse = await createAccount(backend, { name: 'Nils Okafor', dob: '1970-05-06' });
  await setCarrierStatus(backend, account.id, spouse.customer.id, 'active');
  const credential = await createCredential(backend, spouse.customer);
  const phone = createTestPhone(backend.apiUrl);
  const app = await phone.launchAndSignIn(account);
  const relaunchWallet = async () => (await phone.launchApp()).getAccount().wallet.getState();
  return { account, spouse, credential, phone, relaunchWallet, ...app };
}

async function readStoredText({ files, storage }: ReturnType<typeof createTestPhone>) {
  const fileTexts = await Promise.all([...files.contents.keys()].map(files.readText));
  return [...storage.items.values(), ...fileTexts].join();
}

test("an added person's credentials are on the phone at the next launch", async ({ backend }) => {
  const { session, relaunchWallet } = await signInWithSpouse(backend);
  const child = await createCustomer(backend, { name: 'Finn Sorensen', dob: '2015-03-09' });
  const { id } = await createCredential(backend, child);
  await session.getState().linkRecord('carrier', child);

  const { people, credentials } = await relaunchWallet();
  expect(people.map(({ name }) => name)).toEqual(['Ada Sorensen', 'Nils Okafor', 'Finn Sorensen']);
  expect(credentials).toContainEqual(expect.objectContaining({ id, customerId: child.id }));
});

test("a holder's removal erases the record at the carrier's next sync", async ({ backend }) => {
  const { account, spouse, credential, phone, getAccount } = await signInWithSpouse(backend);
  const spouseApp = await createTestPhone(backend.apiUrl).launchAndSignIn(spouse);
  await spouseApp.session.getState().removeCarrier(account.id);
  await getAccount().syncWithServer();

  expect(getAccount().wallet.getState()).toMatchObject({
    people: [{ isOwn: true }],
    credentials: [],
  });
  expect(await readStoredText(phone)).not.toContain(credential.id);
});

async function removeSpouse(backend: TestBackend) {
  const app = await signInWithSpouse(backend);
  await setCarrierStatus(backend, app.account.id, app.spouse.customer.id, 'removed');
  await app.getAccount().syncWithServer();
  return app;
}

test('a removed carrier still has the notice at the next launch', async ({ backend }) => {
  const { relaunchWallet } = await removeSpouse(backend);

  const { formerPeople } = await relaunchWallet();
  expect(formerPeople).toMatchObject([{ name: 'Nils Okafor', isRemoved: true }]);
});

test("dismissing the notice erases the person's name", async ({ backend }) => {
  const { spouse, phone, getAccount } = await removeSpouse(backend);
  await getAccount().wallet.getState().dismissFormerPerson(spouse.customer.id);

  expect(await readStoredText(phone)).not.toContain('Okafor');
});

test('a removed person leaves the phone, and keeps their own account', async ({ backend }) => {
  const { spouse, session, relaunchWallet } = await signInWithSpouse(backend);
  await session.getState().removeRecord(spouse.customer.id);

  expect(await relaunchWallet()).toMatchObject({
    people: [{ isOwn: true }],
    credentials: [],
    formerPeople: [],
  });
  const response = await backend.sendRequest('GET', '/credentials', spouse);
  expect(response.json().credentials).toHaveLength(1);
});

test("a corrupt list of people hides nobody's credentials", async ({ backend }) => {
  const { account, spouse, phone, relaunchWallet } = await signInWithSpouse(backend);
  phone.storage.items.set(`account/${account.id}/wallet`, '{"version":1,"da');

  expect((await relaunchWallet()).people).toMatchObject([
    { customerId: account.customer.id, isOwn: true },
    { customerId: spouse.customer.id, name: 'Nils Okafor', isOwn: false },
  ]);
});

test('the people survive the loss of AsyncStorage', async ({ backend }) => {
  const { phone, getAccount, relaunchWallet } = await signInWithSpouse(backend);
  phone.storage.items.clear();
  expect((await relaunchWallet()).people).toEqual(getAccount().wallet.getState().people);
});
