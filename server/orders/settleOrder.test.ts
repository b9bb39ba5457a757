import { describe, expect } from 'vitest';

import { TEST_CARDS } from '@/dev/payments/fakeProcessor';
import {
  fetchOrder,
  fetchPaymentPage,
  placeOrder,
  startPayment,
  submitCard,
} from '@/test/support/orderActions';
import { test } from '@/test/support/storeTest';

import { products } from '../catalogue/tables';
import { credentials } from '../credentials/tables';
import { sweepOrders } from './sweepOrders';
import { orders } from './tables';

test('a signed notice fulfils the order without the app', async ({ backend, buyer }) => {
  const order = await startPayment(backend, buyer, 'RES-TRAP');

  await submitCard(backend, order.id);

  expect(await backend.db.select().from(credentials)).toMatchObject([
    { customerId: buyer.customer.id, validFrom: '2027-07-10', validTo: '2028-09-30' },
  ]);
});

test('a change to the catalogue does not change what an open order issues', async ({
  backend,
  buyer,
}) => {
  const order = await startPayment(backend, buyer, 'RES-FISH');
  await backend.db.update(products).set({ name: 'Renamed', price: 1, isOnSale: false });

  await submitCard(backend, order.id);

  expect(await backend.db.select().from(credentials)).toMatchObject([
    { type: 'Resident sport fishing licence' },
  ]);
});

test('a licence ordered on 31 December and paid on 1 January covers the new year', async ({
  backend,
  buyer,
}) => {
  backend.clock.setTime('2026-12-31T23:50:00-09:00');
  const order = await startPayment(backend, buyer, 'RES-FISH');
  backend.clock.setTime('2027-01-01T00:05:00-09:00');

  await submitCard(backend, order.id);

  expect(await backend.db.select().from(credentials)).toMatchObject([{ validTo: '2027-12-31' }]);
});

test('a declined order fails, and ordering again makes a new one', async ({ backend, buyer }) => {
  const order = await startPayment(backend, buyer, 'RES-FISH');

  await submitCard(backend, order.id, TEST_CARDS.declined);

  expect(await fetchOrder(backend, buyer, order.id)).toMatchObject({ status: 'failed' });
  expect((await placeOrder(backend, buyer, 'RES-FISH')).id).not.toBe(order.id);
});

test('ordering again after paying returns the same order, which takes no second card', async ({
  backend,
  buyer,
}) => {
  backend.processor.sendsNotices = false;
  const order = await startPayment(backend, buyer, 'RES-FISH');
  await submitCard(backend, order.id);

  const repeatedOrder = await placeOrder(backend, buyer, 'RES-FISH');

  expect(repeatedOrder.id).toBe(order.id);
  expect((await fetchPaymentPage(backend, repeatedOrder)).body).not.toContain('<form');
  expect(backend.processor.paymentsByOrderId.size).toBe(1);
});

test.for([
  'notice notice return return',
  'notice return notice return',
  'notice return return notice',
  'return notice notice return',
  'return notice return notice',
  'return return notice notice',
])('"%s" gives one licence', async (events, { backend, buyer }) => {
  backend.processor.sendsNotices = false;
  const { id } = await startPayment(backend, buyer, 'RES-FISH');
  await submitCard(backend, id);

  for (const event of events.split(' ')) {
    await (event === 'notice' ? backend.processor.sendNotice(id) : fetchOrder(backend, buyer, id));
    expect(await backend.db.$count(credentials)).toBe(1);
  }
});

test('fifty notices at once, with a poll and a sweep, give one set of credentials', async ({
  backend,
  buyer,
}) => {
  backend.processor.sendsNotices = false;
  const { id } = await startPayment(backend, buyer, 'RES-FISH', 'RES-KING');
  await submitCard(backend, id);

  const [statusCodes] = await Promise.all([
    Promise.all(Array.from({ length: 50 }, () => backend.processor.sendNotice(id))),
    fetchOrder(backend, buyer, id),
    sweepOrders(backend.dependencies),
  ]);

  expect(statusCodes).toEqual(Array(50).fill(200));
  expect(await backend.db.$count(credentials)).toBe(2);
});

test.for(['pending', 'declined', 'cancelled'] as const)(
  'a %s notice after fulfilment changes nothing',
  async (status, { backend, buyer }) => {
    const { id } = await startPayment(backend, buyer, 'RES-FISH');
    await submitCard(backend, id);

    expect(await backend.processor.sendNotice(id, { status })).toBe(200);

    expect(await backend.db.select().from(orders)).toMatchObject([
      { status: 'fulfilled', refundStatus: null },
    ]);
  },
);

describe('no licence is issued', () => {
  test('for a return link that says paid', async ({ backend, buyer }) => {
    const { id } = await startPayment(backend, buyer, 'RES-FISH');

    const response = await backend.sendRequest('GET', `/orders/${id}?status=paid`, buyer);

    expect(response.json().status).toBe('awaiting_payment');
    expect(await backend.db.$count(credentials)).toBe(0);
  });

  test('for a notice with a bad signature', async ({ backend, buyer }) => {
    const { id } = await startPayment(backend, buyer, 'RES-FISH');

    expect(await backend.processor.sendNotice(id, { status: 'paid' }, 'wrong secret')).toBe(400);

    expect(await backend.db.$count(credentials)).toBe(0);
  });

  test('for an unsigned notice', async ({ backend, buyer }) => {
    const { id } = await startPayment(backend, buyer, 'RES-FISH');
    const body = { ...backend.processor.paymentsByOrderId.get(id), status: 'paid' };

    const response = await backend.sendRequest('POST', '/payments/notices', { body });

    expect(response.statusCode).toBe(400);
    expect(await backend.db.$count(credentials)).toBe(0);
  });

  test.for([{ amount: 1999 }, { amount: 2001 }, { currency: 'CAD' }])(
    'for a signed notice with %o',
    async (overrides, { backend, buyer }) => {
      const { id } = await startPayment(backend, buyer, 'RES-FISH');

      await backend.processor.sendNotice(id, { status: 'paid', ...overrides });

      expect(await backend.db.select().from(orders)).toMatchObject([
        { status: 'failed', refundStatus: 'due' },
      ]);
      expect(await backend.db.$count(credentials)).toBe(0);
    },
  );
});

describe('cancelling', () => {
  test('works before the payment page has been opened', async ({ backend, buyer }) => {
    const { id } = await placeOrder(backend, buyer, 'RES-FISH');

    const response = await backend.sendRequest('POST', `/orders/${id}/cancel`, buyer);

    expect(response.json()).toMatchObject({ status: 'cancelled', paymentUrl: null });
  });

  test('keeps an open card form from charging', async ({ backend, buyer }) => {
    const { id } = await startPayment(backend, buyer, 'RES-FISH');

    await backend.sendRequest('POST', `/orders/${id}/cancel`, buyer);
    await submitCard(backend, id);

    expect(backend.processor.paymentsByOrderId.get(id)?.status).toBe('cancelled');
  });

  test('fulfils the order if the processor has been paid', async ({ backend, buyer }) => {
    backend.processor.sendsNotices = false;
    const { id } = await startPayment(backend, buyer, 'RES-FISH');
    await submitCard(backend, id);

    const response = await backend.sendRequest('POST', `/orders/${id}/cancel`, buyer);

    expect(response.json().status).toBe('fulfilled');
  });

  test('is refused while the processor is down', async ({ backend, buyer }) => {
    const { id } = await startPayment(backend, buyer, 'RES-FISH');
    backend.processor.interceptRequest = () => Promise.reject(new Error('Outage'));

    const response = await backend.sendRequest('POST', `/orders/${id}/cancel`, buyer);

    expect(response.statusCode).toBe(503);
    expect(await fetchOrder(backend, buyer, id)).toMatchObject({ status: 'awaiting_payment' });
  });
});

test('no database connection is held during a call to the processor', async ({
  backend,
  buyer,
}) => {
  const pool = backend.db.$client;
  const busyConnectionCounts: number[] = [];
  backend.processor.interceptRequest = async () => {
    busyConnectionCounts.push(pool.totalCount - pool.idleCount);
  };

  const { id } = await startPayment(backend, buyer, 'RES-FISH');
  await fetchOrder(backend, buyer, id);
  await sweepOrders(backend.dependencies);
  await backend.sendRequest('POST', `/orders/${id}/cancel`, buyer);

  expect(busyConnectionCounts).toEqual([0, 0, 0, 0, 0]);
});
