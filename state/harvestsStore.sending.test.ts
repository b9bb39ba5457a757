import { randomUUID } from 'node:crypto';

import { MILLISECONDS_PER_DAY } from '@ptarmigan/domain/dates/calendarDate';
import { harvests } from '@ptarmigan/server/harvests/tables';
import { expect, onTestFinished, vi } from 'vitest';

import { test } from '@/test/support/backendTest';
import { createAccount } from '@/test/support/factories';
import { buildFields } from '@/test/support/harvestFixtures';
import { HarvestApp, signInHunter } from '@/test/support/harvestScenario';
import type { TestBackend } from '@/test/support/testBackend';

test('an accepted harvest moves from AsyncStorage to the history', async ({ backend }) => {
  const { app, mooseFields } = await signInHunter(backend);

  const id = await app.submitAndSync(mooseFields);

  expect(app.harvests.history?.harvests).toMatchObject([{ id, state: 'submitted' }]);
  expect([...app.phone.storage.items.keys()].join()).not.toContain(id);
});

test('a retry after a lost response is answered as submitted', async ({ backend }) => {
  const { app, mooseFields } = await signInHunter(backend);
  backend.faults.setFault({ kind: 'droppedReply' });
  const id = await app.submitAndSync(mooseFields);
  const [row] = await backend.db.select().from(harvests);
  expect(app.findHarvest(id)?.state).toBe('pending');

  // The history stays unreachable, so the answer has to come from the retry.
  backend.faults.setFault({ kind: 'serverError', pathPrefix: '/harvests?' });
  await app.harvests.syncWithServer();

  const expected = { state: 'submitted', serverId: row.confirmationNumber };
  expect(app.findHarvest(id)).toMatchObject(expected);
});

test('a harvest that failed five attempts is sent at the next launch', async ({ backend }) => {
  const { app } = await signInHunter(backend);
  const id = randomUUID();
  const fetchSpy = vi.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('fetch failed'));
  onTestFinished(() => fetchSpy.mockRestore());
  vi.useFakeTimers();
  await app.harvests.submitHarvest(id, buildFields());
  setInterval(app.stores.scheduler.runDueTasks, 1000);
  await vi.advanceTimersByTimeAsync(10 * 60_000);
  vi.useRealTimers();
  expect(fetchSpy.mock.calls.filter(([, init]) => init?.method === 'POST')).toHaveLength(5);
  fetchSpy.mockRestore();
  backend.clock.advanceTime(MILLISECONDS_PER_DAY);

  const restartedApp = await app.restartApp();
  await restartedApp.session.syncWithServer();

  expect(restartedApp.findHarvest(id)?.state).toBe('submitted');
});

test.for(['rateLimited', 'serverError'] as const)(
  'the fault %s leaves the harvest pending',
  async (kind, { backend }) => {
    const { app, mooseFields } = await signInHunter(backend);
    backend.faults.setFault({ kind });

    const id = await app.submitAndSync(mooseFields);

    expect(app.findHarvest(id)).toMatchObject({ state: 'pending', error: null });
  },
);

test('a Wi-Fi sign-in page changes neither queue nor history', async ({ backend }) => {
  const { app, mooseFields } = await signInHunter(backend);
  const sentId = await app.submitAndSync(buildFields());
  backend.faults.setFault({ kind: 'htmlPage' });

  const pendingId = await app.submitAndSync(mooseFields);

  expect(app.findHarvest(pendingId)?.state).toBe('pending');
  expect(app.findHarvest(sentId)?.state).toBe('submitted');
});

test('a harvest queued under an expired token is sent after sign-in', async ({ backend }) => {
  const { app, account, mooseFields } = await signInHunter(backend);
  backend.clock.advanceTime(400 * MILLISECONDS_PER_DAY);
  const id = await app.submitAndSync(mooseFields);
  expect(app.findHarvest(id)?.state).toBe('pending');

  await app.session.signIn(account);

  await expect.poll(() => app.findHarvest(id)?.state, { timeout: 30_000 }).toBe('submitted');
});

async function queueHarvestAndSignOut(backend: TestBackend) {
  const { app, account, mooseFields } = await signInHunter(backend);
  backend.faults.setFault({ kind: 'serverError' });
  const id = await app.submitAndSync(mooseFields);
  await app.session.signOut();
  backend.faults.setFault({ kind: 'none' });
  return { app, account, id };
}

test('a second account neither sees nor sends the first one’s harvest', async ({ backend }) => {
  const { app } = await queueHarvestAndSignOut(backend);

  await app.session.signIn(await createAccount(backend));
  await app.session.syncWithServer();

  expect(app.harvests.localHarvests).toEqual([]);
  expect(await backend.db.$count(harvests)).toBe(0);
});

test('the harvest is sent when its own account returns', async ({ backend }) => {
  const { app, account, id } = await queueHarvestAndSignOut(backend);
  await app.session.signIn(await createAccount(backend));
  await app.session.signOut();

  await app.session.signIn(account);
  await app.session.syncWithServer();

  expect(await backend.db.select().from(harvests)).toMatchObject([{ id, accountId: account.id }]);
});

test('of two phones on one ticket, one is rejected and keeps its record', async ({ backend }) => {
  const { app, account, ticket, mooseFields } = await signInHunter(backend);
  const apps = [app, await HarvestApp.signIn(backend, account)];

  const records = await Promise.all(
    apps.map(async (phoneApp) => phoneApp.findHarvest(await phoneApp.submitAndSync(mooseFields))),
  );

  const error = `Moose harvest ticket ${ticket.number} is already used for another report.`;
  expect(records).toContainEqual(expect.objectContaining({ state: 'submitted' }));
  expect(records).toContainEqual(expect.objectContaining({ state: 'rejected', error }));
});

test('editing a rejected harvest makes it a draft', async ({ backend }) => {
  const { app } = await signInHunter(backend);
  const id = await app.submitAndSync(buildFields({ count: 0 }));

  await app.harvests.saveDraft(id, buildFields());

  expect(app.findHarvest(id)).toMatchObject({ state: 'draft', error: null });
});

test('a corrected harvest is accepted under the same id', async ({ backend }) => {
  const { app } = await signInHunter(backend);
  const id = await app.submitAndSync(buildFields({ count: 0 }));

  await app.submitAndSync(buildFields({ count: 2 }), id);

  expect(await backend.db.select().from(harvests)).toMatchObject([{ id, count: 2 }]);
});

test('a pending harvest cannot be edited or deleted', async ({ backend }) => {
  const { app } = await signInHunter(backend);
  backend.faults.setFault({ kind: 'serverError' });
  const id = await app.submitAndSync(buildFields({ count: 2 }));

  await app.harvests.saveDraft(id, buildFields({ count: 3 }));
  await app.harvests.deleteRecord(id);

  expect(app.findHarvest(id)).toMatchObject({ state: 'pending', count: 2 });
});

async function submitWithoutWalletRefresh(backend: TestBackend) {
  const { app, mooseFields } = await signInHunter(backend);
  backend.faults.setFault({ kind: 'serverError', pathPrefix: '/credentials' });
  await app.submitAndSync(mooseFields);
  return app;
}

test('a ticket reads used after acceptance, though the wallet cannot refresh', async ({
  backend,
}) => {
  const app = await submitWithoutWalletRefresh(backend);
  expect(app.credentials).toMatchObject([{ status: 'used' }]);
});

test('a ticket that the stored wallet has as active reads used after a restart', async ({
  backend,
}) => {
  const app = await submitWithoutWalletRefresh(backend);
  expect((await app.restartApp()).credentials).toMatchObject([{ status: 'used' }]);
});

test('a wallet from before the acceptance does not make the ticket active', async ({ backend }) => {
  const app = await submitWithoutWalletRefresh(backend);

  await app.wallet.loadFromStorage();

  expect(app.credentials).toMatchObject([{ status: 'used' }]);
});
