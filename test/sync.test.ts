import { randomUUID } from 'node:crypto';
import type { Socket } from 'node:net';

import { evaluateHunts } from '@ptarmigan/domain/regulations/huntStatus';
import { afterEach, expect, vi } from 'vitest';

import { selectHarvest } from '@/state/harvestSelectors';

import { createCarriedCustomer, createCredential } from './support/factories';
import { createHunter } from './support/harvestScenario';
import { blockCredentialInserts, startPayment, submitCard } from './support/orderActions';
import { assertSuccess, publishFixture } from './support/regulationFixtures';
import { test } from './support/storeTest';
import type { TestBackend } from './support/testBackend';
import { createTestPhone } from './support/testPhone';

type App = Awaited<ReturnType<ReturnType<typeof createTestPhone>['launchApp']>>;

afterEach(() => void vi.useRealTimers());

/** Signs in, and waits until the phone holds everything that it fetches by itself. */
async function openApp(backend: TestBackend, account: { email: string; password: string }) {
  const phone = createTestPhone(backend.apiUrl);
  const app = await phone.launchAndSignIn(account);
  await app.stores.syncStores();
  await app.stores.packages.getState().syncWithServer();
  await app.stores.species.getState().syncWithServer();
  return { ...app, phone };
}

/** The app stays open and untouched for `minutes`. */
function advanceMinutes({ scheduler }: App, minutes: number) {
  vi.setSystemTime(Date.now() + minutes * 60_000);
  return scheduler.runDueTasks();
}

function importClosures(backend: TestBackend, closureCount: number) {
  const closures = Array.from({ length: closureCount }, (_, index) => ({
    number: `03-${index}`,
    action: 'closure',
    huntCodes: ['RC867'],
    startsAt: '2027-11-01',
    text: `The quota has been met. Reference ${randomUUID()}.`,
  }));
  return assertSuccess(backend.importText('emergency-orders', JSON.stringify(closures)));
}

test('an open app learns of a revocation within five minutes', async ({ backend, buyer }) => {
  const { number } = await createCredential(backend, buyer.customer);
  const app = await openApp(backend, buyer);
  await backend.runAdmin('revoke', number, '--reason', 'Court order');

  await advanceMinutes(app, 5);

  expect(app.getAccount().wallet.getState().credentials).toMatchObject([{ status: 'revoked' }]);
});

test('an open app learns of a closure within five minutes', async ({ backend, buyer }) => {
  await publishFixture(backend);
  const app = await openApp(backend, buyer);
  await importClosures(backend, 1);

  await advanceMinutes(app, 5);

  expect(app.stores.packages.getState().emergencyOrders).toMatchObject([{ action: 'closure' }]);
});

test('an open app learns that its account was unlinked', async ({ backend, buyer }) => {
  const app = await openApp(backend, buyer);
  await backend.runAdmin('unlink', buyer.email);

  await advanceMinutes(app, 5);

  await vi.waitFor(() => expect(app.session.getState().user?.customerId).toBeNull(), 10_000);
});

test('online with the phone 30 days ahead, a February hunt is not open in January', async ({
  backend,
}) => {
  backend.clock.setTime(new Date('2027-01-15T20:00:00Z'));
  await publishFixture(backend, { hunts: [{ season_text: 'Feb. 1 - Feb. 28' }] });
  vi.setSystemTime('2027-02-14T20:00:00Z');
  // The backend shares this process's clock.
  backend.clock.setTime(new Date('2027-01-15T20:00:00Z'));
  const { stores, clock } = await createTestPhone(backend.apiUrl).launchApp();

  await stores.packages.getState().syncWithServer();

  const { entries } = stores.packages.getState().publication!.rules;
  expect(evaluateHunts(entries, [], new Date(clock.getState().timeMs))).toMatchObject([
    { status: { kind: 'opensLater', date: '2027-02-01' } },
  ]);
});

test('a failed check is retried, which ends its notice', async ({ backend, buyer }) => {
  await publishFixture(backend);
  const app = await openApp(backend, buyer);
  const listFailureReasons = () => [
    app.getAccount().wallet.getState().syncFailure?.reason,
    app.stores.packages.getState().failures.rules?.reason,
  ];
  backend.faults.setFault({ kind: 'droppedReply' });
  await app.stores.syncStores();
  expect(listFailureReasons()).toEqual(['unreachable', 'unreachable']);

  backend.faults.setFault({ kind: 'none' });
  await advanceMinutes(app, 0.5);

  expect(listFailureReasons()).toEqual([undefined, undefined]);
});

test('a harvest is sent after an outage that outlasts five attempts', async ({ backend }) => {
  backend.clock.setTime(new Date());
  const { account, mooseFields } = await createHunter(backend);
  const app = await openApp(backend, account);
  const { harvests } = app.getAccount();
  const id = randomUUID();
  backend.faults.setFault({ kind: 'badGateway' });
  await harvests.getState().submitHarvest(id, mooseFields);
  await harvests.getState().syncWithServer();
  for (let attempt = 0; attempt < 5; attempt += 1) await advanceMinutes(app, 5);

  backend.faults.setFault({ kind: 'none' });
  await advanceMinutes(app, 5);

  expect(selectHarvest(harvests.getState(), id)?.state).toBe('submitted');
});

test('a pending licence arrives once the server can issue it', async ({ backend, buyer }) => {
  const unblockInserts = await blockCredentialInserts(backend, 'RES-FISH');
  const { id } = await startPayment(backend, buyer, 'RES-FISH');
  await submitCard(backend, id);
  const app = await openApp(backend, buyer);
  const { orders, wallet } = app.getAccount();
  await orders.getState().refreshOrder(id);
  await advanceMinutes(app, 15);

  await unblockInserts();
  await advanceMinutes(app, 5);

  expect(orders.getState().ordersById.get(id)?.status).toBe('fulfilled');
  await vi.waitFor(() => expect(wallet.getState().credentials).toHaveLength(1), 10_000);
});

test('a launch with nothing new costs under 5 KB, headers included', async ({ backend, buyer }) => {
  const sockets: Socket[] = [];
  backend.apiServer.server.on('connection', (socket) => sockets.push(socket));
  const countWireBytes = () =>
    sockets.reduce((total, socket) => total + socket.bytesRead + socket.bytesWritten, 0);
  await publishFixture(backend);
  await importClosures(backend, 200);
  for (let index = 0; index < 7; index += 1) {
    await createCredential(backend, await createCarriedCustomer(backend, buyer.id));
  }
  const { phone } = await openApp(backend, buyer);
  const bytesBeforeLaunch = countWireBytes();

  const { stores } = await phone.launchApp();
  await stores.syncStores();

  expect(countWireBytes() - bytesBeforeLaunch).toBeLessThan(5000);
});
