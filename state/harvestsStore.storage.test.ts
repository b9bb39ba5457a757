import { expect, vi } from 'vitest';

import { StorageError } from '@/services/storage/recordStore';
import storedHistory from '@/test/fixtures/harvest-history-v1.json' with { type: 'json' };
import storedHarvest from '@/test/fixtures/harvest-v1.json' with { type: 'json' };
import { test } from '@/test/support/backendTest';
import { createAccount } from '@/test/support/factories';
import { buildFields, buildHarvest } from '@/test/support/harvestFixtures';
import { insertHarvests } from '@/test/support/harvestRows';
import { HarvestApp } from '@/test/support/harvestScenario';
import type { TestBackend } from '@/test/support/testBackend';

const ID = storedHarvest.data.id;

async function signInWithHistory(backend: TestBackend, rowCount = 0) {
  const account = await createAccount(backend);
  if (rowCount > 0) await insertHarvests(backend, account, rowCount);
  return HarvestApp.signIn(backend, account);
}

function restartWithRecord(app: HarvestApp, id: string, text: string) {
  app.phone.storage.items.set(`account/${app.session.account?.id}/harvest/${id}`, text);
  return app.restartApp();
}

function listHistoryPaths(app: HarvestApp) {
  return [...app.phone.files.contents.keys()].filter((path) => path.includes('/history/'));
}

function restartWithHistoryFile(app: HarvestApp, text: string) {
  const [path] = listHistoryPaths(app);
  app.phone.files.contents.set(path, Buffer.from(text));
  return app.restartApp();
}

async function restartWithVersion1History(app: HarvestApp, history: object = storedHistory) {
  const directory = `harvests/${app.session.account?.id}/history`;
  await app.phone.files.deletePath(directory);
  await app.phone.files.writeFile(`${directory}/1.json`, JSON.stringify(history));
  return app.restartApp();
}

test('a version 1 record opens, and takes the cached customer', async ({ backend }) => {
  const text = JSON.stringify(storedHarvest);

  const app = await restartWithRecord(await signInWithHistory(backend), ID, text);

  const { id: userId, customerId } = app.session.user!;
  await expect
    .poll(() => app.findHarvest(ID))
    .toMatchObject({ ...storedHarvest.data, userId, customerId });
});

test('a version 1 record stays with its customer after the account is unlinked', async ({
  backend,
}) => {
  const account = await createAccount(backend);
  const { customerId, ...data } = buildHarvest({ state: 'pending' });
  const firstApp = await HarvestApp.signIn(backend, account);
  await backend.runAdmin('unlink', account.email);
  const app = await restartWithRecord(firstApp, data.id, JSON.stringify({ version: 1, data }));

  await app.syncFully();

  expect(app.findHarvest(data.id)).toMatchObject({
    customerId: account.customer.id,
    disposition: 'review',
  });
});

test('a version 1 history file opens without a signal', async ({ backend }) => {
  const app = await restartWithVersion1History(await signInWithHistory(backend));
  backend.faults.setFault({ kind: 'serverError' });

  await app.harvests.loadHistory();

  expect(app.findHarvest(ID)).toMatchObject(storedHistory.data.harvests[0]);
});

test('the first sync resends a version 1 report that the server has lost', async ({ backend }) => {
  const firstApp = await signInWithHistory(backend);
  const { linkedAt: updatedAt, customerId } = firstApp.session.user!;
  const [{ id, serverId }] = storedHistory.data.harvests;
  const harvest = {
    ...buildHarvest({ id, serverId, state: 'submitted' }),
    customerId: undefined,
    updatedAt,
  };
  const data = { ...storedHistory.data, harvests: [harvest] };
  const app = await restartWithVersion1History(firstApp, { version: 1, data });

  await app.syncFully();

  expect(app.harvests.history?.harvests).toMatchObject([{ id, serverId, customerId }]);
});

test('the first sync drops a version 1 report that predates the account’s link', async ({
  backend,
}) => {
  const app = await restartWithVersion1History(await signInWithHistory(backend, 2));

  await app.syncFully();

  expect(app.harvests).toMatchObject({ localHarvests: [], history: { harvests: { length: 2 } } });
  expect(listHistoryPaths(app)).toHaveLength(1);
});

test('a pending harvest is sent after the loss of AsyncStorage', async ({ backend }) => {
  const account = await createAccount(backend);
  const app = await HarvestApp.signIn(backend, account);
  backend.faults.setFault({ kind: 'serverError' });
  const id = await app.submitAndSync(buildFields());

  app.phone.storage.items.clear();
  const restartedApp = await app.restartApp();
  backend.faults.setFault({ kind: 'none' });
  await restartedApp.session.signIn(account);
  await restartedApp.session.syncWithServer();

  expect(restartedApp.findHarvest(id)?.state).toBe('submitted');
});

test('a corrupt key is restored from its mirror', async ({ backend }) => {
  const app = await signInWithHistory(backend);
  const id = await app.saveDraft(buildFields({ notes: 'By the river' }));

  const restartedApp = await restartWithRecord(app, id, '{"version":1,"da');

  expect(restartedApp.findHarvest(id)?.notes).toBe('By the river');
});

test('a deleted draft is not restored from its mirror', async ({ backend }) => {
  const app = await signInWithHistory(backend);

  await app.harvests.deleteRecord(await app.saveDraft(buildFields()));

  expect((await app.restartApp()).harvests.localHarvests).toEqual([]);
});

test('a corrupt pending record without a mirror becomes a draft', async ({ backend }) => {
  const data = { ...buildHarvest({ state: 'pending' }), count: 'many' };
  const text = JSON.stringify({ version: 1, data });

  const app = await restartWithRecord(await signInWithHistory(backend), ID, text);

  expect(app.findHarvest(ID)).toMatchObject({ state: 'draft', corruptFields: ['count'] });
});

test('an unreadable record is listed until it is deleted', async ({ backend }) => {
  const app = await restartWithRecord(await signInWithHistory(backend), ID, 'not JSON');
  expect(app.harvests.unreadableIds).toEqual([ID]);

  await app.harvests.deleteRecord(ID);

  expect((await app.restartApp()).harvests.unreadableIds).toEqual([]);
});

test('a refused write rejects, and queues nothing', async ({ backend }) => {
  const app = await signInWithHistory(backend);
  vi.spyOn(app.phone.storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));

  await expect(app.harvests.submitHarvest(ID, buildFields())).rejects.toThrow(StorageError);

  expect(app.findHarvest(ID)).toBeUndefined();
  expect((await app.restartApp()).findHarvest(ID)).toBeUndefined();
});

test('a draft is saved even if its mirror cannot be written', async ({ backend }) => {
  const app = await signInWithHistory(backend);
  vi.spyOn(app.phone.files, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

  const id = await app.saveDraft(buildFields());

  expect((await app.restartApp()).findHarvest(id)?.state).toBe('draft');
});

test('a slow mirror does not delay the next save of a draft', async ({ backend }) => {
  const app = await signInWithHistory(backend);
  vi.spyOn(app.phone.files, 'writeFile').mockReturnValue(new Promise(() => {}));

  await app.harvests.saveDraft(ID, buildFields({ notes: 'B' }));
  await app.harvests.saveDraft(ID, buildFields({ notes: 'By' }));

  expect((await app.restartApp()).findHarvest(ID)?.notes).toBe('By');
});

test('a failed read is reported, and repeated at the next synchronization', async ({ backend }) => {
  const app = await signInWithHistory(backend);
  vi.spyOn(app.phone.storage, 'getAllKeys').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  await app.harvests.loadFromStorage();
  expect(app.harvests.loadStatus).toBe('failed');

  await app.harvests.syncWithServer();

  expect(app.harvests.loadStatus).toBe('loaded');
});

test('sign-out erases submitted harvests and keeps unsent ones', async ({ backend }) => {
  const app = await signInWithHistory(backend, 3);
  backend.faults.setFault({ kind: 'serverError', pathPrefix: '/credentials' });
  await app.submitAndSync(buildFields());
  const draftId = await app.saveDraft(buildFields());

  await app.session.signOut();

  const names = [...app.phone.storage.items.keys(), ...app.phone.files.contents.keys()];
  expect(names.filter((name) => name.includes('harvest'))).toEqual([
    expect.stringContaining(draftId),
    expect.stringContaining(draftId),
  ]);
});

test('a new phone gets 2,000 harvests, none of them in AsyncStorage', async ({ backend }) => {
  const app = await signInWithHistory(backend, 2000);

  expect(app.harvests.history?.harvests).toHaveLength(2000);
  expect([...app.phone.storage.items.keys()].join()).not.toContain('harvest');
});

test('a launch neither reads nor fetches a history that is current', async ({ backend }) => {
  const app = await (await signInWithHistory(backend, 500)).restartApp();
  const readText = vi.spyOn(app.phone.files, 'readText');
  const sendRequest = vi.spyOn(app.phone.services.api, 'sendRequest');

  await app.harvests.syncWithServer();

  expect(app.harvests.history).toBeNull();
  expect(readText.mock.calls).toEqual([[expect.stringContaining('checksums.json')]]);
  expect(sendRequest).not.toHaveBeenCalled();
});

test('a harvest from another phone joins the history', async ({ backend }) => {
  const account = await createAccount(backend);
  const app = await (await HarvestApp.signIn(backend, account)).restartApp();
  const id = await (await HarvestApp.signIn(backend, account)).submitAndSync(buildFields());

  await app.harvests.syncWithServer();

  expect(app.findHarvest(id)?.state).toBe('submitted');
});

test('a corrupt history file is fetched again', async ({ backend }) => {
  const app = await restartWithHistoryFile(await signInWithHistory(backend, 3), '{"vers');

  await app.harvests.loadHistory();

  expect(app.harvests.history?.harvests).toHaveLength(3);
});

test('an interrupted history write leaves the earlier history readable', async ({ backend }) => {
  const firstApp = await signInWithHistory(backend, 3);
  const [path] = listHistoryPaths(firstApp);
  await firstApp.phone.files.writeFile(path.replace('/0-3-', '/0-4-'), '{');
  backend.faults.setFault({ kind: 'serverError' });
  const app = await firstApp.restartApp();

  await app.harvests.loadHistory();

  expect(app.harvests.history).toMatchObject({ harvests: { length: 3 }, isComplete: false });
});

test('syncing a long history writes each byte once', async ({ backend }) => {
  const account = await createAccount(backend);
  const app = await HarvestApp.signIn(backend, account);
  await insertHarvests(backend, account, 1000);
  const writeFile = vi.spyOn(app.phone.files, 'writeFile');

  await app.harvests.syncWithServer();

  const sumHistoryBytes = (files: [string, { length: number }][]) =>
    files.reduce(
      (total, [path, { length }]) => total + (path.includes('/history/') ? length : 0),
      0,
    );
  expect(app.harvests.history?.harvests).toHaveLength(1000);
  expect(sumHistoryBytes(writeFile.mock.calls)).toBe(
    sumHistoryBytes([...app.phone.files.contents]),
  );
});

test('reports that arrive one at a time share a history file', async ({ backend }) => {
  const app = await signInWithHistory(backend, 3);

  await app.submitAndSync(buildFields());

  expect(listHistoryPaths(app)).toHaveLength(1);
});

test('a harvest from a newer server is counted, and hides no other', async ({ backend }) => {
  const [harvest] = storedHistory.data.harvests;
  const data = { harvests: [{ ...harvest, type: 'shellfish' }, harvest], isComplete: true };
  const text = JSON.stringify({ version: 1, data });
  const app = await restartWithHistoryFile(await signInWithHistory(backend, 2), text);

  await app.harvests.loadHistory();

  expect(app.harvests.history).toMatchObject({ harvests: [{ id: ID }], unknownCount: 1 });
});
