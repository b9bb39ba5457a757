import { randomUUID } from 'node:crypto';

import {
  submittedHarvestSchema,
  type HarvestFields,
  type SubmittedHarvest,
} from '@ptarmigan/domain/harvests/harvest';
import { orderSchema, type Order } from '@ptarmigan/domain/store/order';
import { credentials } from '@ptarmigan/server/credentials/tables';
import { harvests } from '@ptarmigan/server/harvests/tables';
import { orders } from '@ptarmigan/server/orders/tables';
import { eq } from 'drizzle-orm';
import * as v from 'valibot';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { CATALOGUE_PATH } from '@/dev/seed/seedCatalogue';

import { createAccount } from './support/factories';
import { RETRY_OPTIONS, startFaultyCluster, type FaultyCluster } from './support/faultyCluster';
import { buildFields, buildMooseFields } from './support/harvestFixtures';
import { buildOrderRequest, submitCard } from './support/orderActions';
import { startTestBackend, type TestBackend } from './support/testBackend';

type Account = Awaited<ReturnType<typeof createAccount>>;

const ROUND_COUNT = 10;
const ACCOUNTS_PER_ROUND = 50;
const MIN_RESPONSES_PER_ROUND = 6 * ACCOUNTS_PER_ROUND;
const WORKLOAD_TIMEOUT_MS = 900_000;

let backend: TestBackend;
let cluster: FaultyCluster;
const acknowledgedOrders: Order[] = [];
const acknowledgedHarvests: SubmittedHarvest[] = [];

async function requestOrder({ token }: Account, path: string, body?: object) {
  return v.parse(orderSchema, JSON.parse(await cluster.sendRequest(path, token, body)));
}

async function payOrder(account: Account, { id, paymentUrl }: Order) {
  await cluster.sendRequest(new URL(paymentUrl!).pathname, account.token);
  await submitCard(backend, id);
  return vi.waitUntil(async () => {
    const order = await requestOrder(account, `/orders/${id}`);
    return order.status === 'fulfilled' && order;
  }, RETRY_OPTIONS);
}

async function buyProduct(account: Account, productId: string) {
  const placedOrder = await requestOrder(account, '/orders', buildOrderRequest(account, productId));
  const order = placedOrder.total > 0 ? await payOrder(account, placedOrder) : placedOrder;
  acknowledgedOrders.push(order);
  return order;
}

async function reportHarvest({ token }: Account, fields: HarvestFields) {
  const body = await cluster.sendRequest('/harvests', token, { ...fields, id: randomUUID() });
  acknowledgedHarvests.push(v.parse(submittedHarvestSchema, JSON.parse(body)));
}

async function runAccountWorkload(account: Account) {
  await buyProduct(account, 'RES-HUNT');
  await reportHarvest(account, buildFields());
  const { credentialIds } = await buyProduct(account, 'HT-MOOSE');
  await reportHarvest(account, buildMooseFields({ credentialId: credentialIds[0] }));
}

async function runRound(roundIndex: number) {
  const accounts: Account[] = [];
  while (accounts.length < ACCOUNTS_PER_ROUND) accounts.push(await createAccount(backend));
  // Each round's kill comes later than the last, so that kills interrupt every kind of request.
  const lifetimeFraction = (roundIndex + 1) / (ROUND_COUNT + 1);
  await cluster.startUnstableServer(Math.floor(lifetimeFraction * MIN_RESPONSES_PER_ROUND));
  await Promise.all(accounts.map(runAccountWorkload));
}

function listSortedKeys<Row>(rows: Row[], getKeys: (row: Row) => string | string[]) {
  return rows.flatMap(getKeys).sort();
}

beforeAll(async () => {
  backend = await startTestBackend();
  await backend.runAdmin('import', 'catalogue', CATALOGUE_PATH);
  cluster = await startFaultyCluster(backend);
  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) await runRound(roundIndex);
}, WORKLOAD_TIMEOUT_MS);

afterAll(async () => {
  await cluster?.stopCluster();
  await backend?.closeBackend();
});

test('one process was killed in every round, and requests in flight were lost', () => {
  expect(cluster.faultCounts.kills).toBe(ROUND_COUNT);
  expect(cluster.faultCounts.lostResponses).toBeGreaterThan(0);
});

test('database connections were terminated, and requests that used them failed', () => {
  expect(cluster.faultCounts.terminatedConnections).toBeGreaterThan(0);
  expect(cluster.faultCounts.serverErrors).toBeGreaterThan(0);
});

test('each of 1,000 acknowledged orders is stored once, as fulfilled', async () => {
  const rows = await backend.db.select().from(orders);

  expect(rows).toHaveLength(1000);
  expect(listSortedKeys(rows, ({ id, status }) => `${id} ${status}`)).toEqual(
    listSortedKeys(acknowledgedOrders, ({ id }) => `${id} fulfilled`),
  );
});

test('the stored credentials are exactly those of the acknowledged orders', async () => {
  const rows = await backend.db.select().from(credentials);

  expect(rows).toHaveLength(1000);
  expect(listSortedKeys(rows, ({ id }) => id)).toEqual(
    listSortedKeys(acknowledgedOrders, ({ credentialIds }) => credentialIds),
  );
});

test('each of 500 paid orders has one charge, for its total', () => {
  const charges = [...backend.processor.paymentsByOrderId.values()];
  const paidOrders = acknowledgedOrders.filter(({ total }) => total > 0);

  expect(charges).toHaveLength(500);
  expect(
    listSortedKeys(charges, ({ orderId, status, amount }) => `${orderId} ${status} ${amount}`),
  ).toEqual(listSortedKeys(paidOrders, ({ id, total }) => `${id} paid ${total}`));
});

test('each of 1,000 acknowledged harvests is stored once, under its confirmation number', async () => {
  const rows = await backend.db.select().from(harvests);

  expect(rows).toHaveLength(1000);
  expect(
    listSortedKeys(rows, ({ id, confirmationNumber }) => `${id} ${confirmationNumber}`),
  ).toEqual(listSortedKeys(acknowledgedHarvests, ({ id, serverId }) => `${id} ${serverId}`));
});

test('the used tickets are exactly those of the acknowledged harvests', async () => {
  const rows = await backend.db.select().from(credentials).where(eq(credentials.status, 'used'));

  expect(listSortedKeys(rows, ({ id }) => id)).toEqual(
    listSortedKeys(acknowledgedHarvests, ({ credentialId }) => credentialId ?? []),
  );
});

// A leaked connection would keep the pool from closing, and the exit code would be 1.
test('the surviving process is still healthy, and shuts down cleanly', async () => {
  const { url, stopProcess } = cluster.stableServer;

  await expect.poll(async () => (await fetch(`${url}/health`)).status, RETRY_OPTIONS).toBe(200);
  expect(await stopProcess('SIGTERM')).toMatchObject({ exitCode: 0 });
});
