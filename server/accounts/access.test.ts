import { randomUUID } from 'node:crypto';

import { and, eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';

import { createAccount, createCredential, setCarrierStatus } from '@/test/support/factories';
import { buildOrderRequest, placeOrder } from '@/test/support/orderActions';
import { test } from '@/test/support/storeTest';
import type { TestBackend } from '@/test/support/testBackend';

import { credentials } from '../credentials/tables';
import { customers } from '../customers/tables';
import { harvests } from '../harvests/tables';
import { orders } from '../orders/tables';
import { findHolder } from './carriers';

const DATE = '2027-07-09';
const CATCH = { type: 'sport_fish', species: 'burbot', date: DATE, count: 1, water: 'Paxson Lake' };

/** An account whose record has a ticket, an open order and a report. */
async function createTarget(backend: TestBackend) {
  const account = await createAccount(backend, { name: 'Zofia Wojcik', dob: '1971-12-30' });
  const { customer, token } = account;
  const ticket = await createCredential(backend, customer, {
    kind: 'harvestTicket',
    speciesCodes: ['moose'],
  });
  const order = await placeOrder(backend, account, 'RES-HUNT');
  const report = { ...CATCH, id: randomUUID(), notes: 'A secret spot' };
  const response = await backend.sendRequest('POST', '/harvests', { token, body: report });
  expect(response.statusCode, response.body).toBe(200);

  const { name, dob, number } = customer;
  const privateTexts = [name, dob, number, ticket.number, order.paymentUrl!, report.notes];
  return { ...account, ticket, order, privateTexts };
}
type Target = Awaited<ReturnType<typeof createTarget>>;

async function readTargetRows({ db }: TestBackend, { customer: { id } }: Target) {
  const isAccepted = eq(harvests.disposition, 'accepted');
  return {
    holder: await findHolder(db, id),
    customer: await db.select().from(customers).where(eq(customers.id, id)),
    credentials: await db.select().from(credentials).where(eq(credentials.customerId, id)),
    orders: await db.select().from(orders).where(eq(orders.customerId, id)),
    harvestCount: await db.$count(harvests, and(eq(harvests.customerId, id), isAccepted)),
  };
}

/** Every route that takes a session, except the one that would end it. */
async function listSessionRoutes(backend: TestBackend) {
  const { paths } = (await backend.sendRequest('GET', '/openapi.json')).json();
  return (['GET', 'POST'] as const).flatMap((method) =>
    Object.keys(paths)
      .filter((path) => path !== '/auth/logout' && paths[path][method.toLowerCase()]?.security)
      .sort()
      .map((path) => ({ method, path })),
  );
}

/** Names the target in each route's path, query and body. Returns the private texts that came back. */
async function requestEveryRoute(backend: TestBackend, token: string, target: Target) {
  const { customer, ticket, order } = target;
  // One body that every route accepts. The upper case keeps an echo from counting as a leak.
  const fields = {
    ...buildOrderRequest(target, 'RES-FISH'),
    ...CATCH,
    signature: customer.name.toUpperCase(),
    name: 'Another Name',
    dob: '1990-01-01',
    validatedAt: `${DATE}T20:00:00.000Z`,
  };
  const bodies = [customer.id, undefined].flatMap((customerId) => [
    { ...fields, customerId, id: randomUUID() },
    { ...fields, customerId, id: randomUUID(), credentialId: ticket.id },
    { ...fields, customerId, id: order.id, items: [{ productId: 'RES-HUNT' }] },
  ]);

  let responseText = '';
  for (const { method, path } of await listSessionRoutes(backend)) {
    const ids = [customer.id, target.id, ticket.id, order.id];
    for (const url of new Set(ids.map((id) => path.replace(/{\w+}/g, id)))) {
      for (const body of bodies) {
        const query = body.customerId ? `?customerId=${body.customerId}` : '';
        const request = method === 'POST' ? { token, body } : { token };
        responseText += (await backend.sendRequest(method, url + query, request)).body;
      }
    }
  }
  return target.privateTexts.filter((text) => responseText.includes(text));
}

const OUTSIDERS = {
  'a stranger': (backend: TestBackend) => createAccount(backend),
  'a removed carrier': async (backend: TestBackend, target: Target) => {
    const carrier = await createAccount(backend);
    await setCarrierStatus(backend, carrier.id, target.customer.id, 'active');
    await backend.sendRequest('POST', `/carriers/${carrier.id}/remove`, target);
    return carrier;
  },
  'an unlinked holder': async (backend: TestBackend, target: Target) => {
    await backend.runAdmin('unlink', target.email);
    return target;
  },
};

describe('on every route that takes a session', () => {
  test.for(Object.entries(OUTSIDERS))(
    '%s neither reads nor changes a record',
    async ([, createOutsider], { backend }) => {
      const target = await createTarget(backend);
      const { token } = await createOutsider(backend, target);
      const rowsBefore = await readTargetRows(backend, target);

      expect(await requestEveryRoute(backend, token, target)).toEqual([]);
      expect(await readTargetRows(backend, target)).toEqual(rowsBefore);
    },
  );

  test('the same requests from its holder read and change it', async ({ backend }) => {
    const target = await createTarget(backend);
    const { token } = target;
    const rowsBefore = await readTargetRows(backend, target);

    expect(await requestEveryRoute(backend, token, target)).toEqual(target.privateTexts);
    expect(await readTargetRows(backend, target)).not.toEqual(rowsBefore);
  });
});
