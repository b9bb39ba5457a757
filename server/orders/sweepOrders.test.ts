import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect } from 'vitest';

import { TEST_CARDS } from '@/dev/payments/fakeProcessor';
import { createAccount } from '@/test/support/factories';
import {
  blockCredentialInserts,
  fetchOrder,
  placeOrder,
  startPayment,
  submitCard,
} from '@/test/support/orderActions';
import { test } from '@/test/support/storeTest';

import { credentials } from '../credentials/tables';
import { closeDatabase, connectDatabase } from '../database/connection';
import { PAYMENT_TIMEOUT_MS, sweepOrders } from './sweepOrders';
import { orders } from './tables';

// To PostgreSQL, a server that dies is a connection that ends in the middle of a transaction.
const DISCONNECT_AT_THIRD_CREDENTIAL = sql`
  create function disconnect() returns trigger language plpgsql as $$
  begin
    perform pg_terminate_backend(pg_backend_pid()) where (select count(*) from credentials) = 2;
    return new;
  end $$;
  create trigger disconnect before insert on credentials for each row execute function disconnect()`;

test('a crash while fulfilling three items leaves exactly three after a restart', async ({
  backend,
  buyer,
}) => {
  const { id } = await startPayment(backend, buyer, 'RES-HUNT-FISH', 'RES-KING', 'HT-MOOSE');
  await backend.db.execute(DISCONNECT_AT_THIRD_CREDENTIAL);
  await submitCard(backend, id);
  expect(await backend.db.select().from(orders)).toMatchObject([{ status: 'paid' }]);
  await backend.db.execute(sql`drop function disconnect cascade`);

  const db = await connectDatabase(backend.databaseUrl);
  await sweepOrders({ ...backend.dependencies, db });
  await closeDatabase(db);

  expect(await backend.db.$count(credentials)).toBe(3);
});

test('concurrent sweeps fulfil a payment whose notice was lost, once', async ({
  backend,
  buyer,
}) => {
  backend.processor.sendsNotices = false;
  const { id } = await startPayment(backend, buyer, 'RES-FISH');
  await submitCard(backend, id);

  await Promise.all(Array.from({ length: 5 }, () => sweepOrders(backend.dependencies)));

  expect(await backend.db.$count(credentials)).toBe(1);
});

test.for([
  { elapsedMs: PAYMENT_TIMEOUT_MS / 2, status: 'awaiting_payment' },
  { elapsedMs: PAYMENT_TIMEOUT_MS, status: 'cancelled' },
])(
  'an unpaid order is $status after $elapsedMs ms',
  async ({ elapsedMs, status }, { backend, buyer }) => {
    await placeOrder(backend, buyer, 'RES-FISH');
    backend.clock.advanceTime(elapsedMs);

    await sweepOrders(backend.dependencies);

    expect(await backend.db.select().from(orders)).toMatchObject([{ status }]);
  },
);

test('a payment found after the timeout is fulfilled, not cancelled', async ({
  backend,
  buyer,
}) => {
  backend.processor.sendsNotices = false;
  const { id } = await startPayment(backend, buyer, 'RES-FISH');
  await submitCard(backend, id);
  backend.clock.advanceTime(PAYMENT_TIMEOUT_MS);

  await sweepOrders(backend.dependencies);

  expect(await backend.db.select().from(orders)).toMatchObject([{ status: 'fulfilled' }]);
});

test('money that arrives for a cancelled order is refunded', async ({ backend, buyer }) => {
  const { id } = await startPayment(backend, buyer, 'RES-FISH');
  await backend.sendRequest('POST', `/orders/${id}/cancel`, buyer);
  const payment = backend.processor.paymentsByOrderId.get(id)!;
  payment.status = 'paid';
  await backend.processor.sendNotice(id);

  await sweepOrders(backend.dependencies);

  expect(payment.status).toBe('refunded');
  expect(await backend.db.select().from(orders)).toMatchObject([
    { status: 'cancelled', refundStatus: 'refunded', credentialIds: [] },
  ]);
});

describe('after the processor is unset', () => {
  test('an unpaid order is cancelled at its timeout', async ({ backend, buyer }) => {
    const { id } = await placeOrder(backend, buyer, 'RES-FISH');
    backend.clock.advanceTime(PAYMENT_TIMEOUT_MS);

    await sweepOrders({ ...backend.dependencies, payments: null });

    expect(await fetchOrder(backend, buyer, id)).toMatchObject({
      status: 'cancelled',
      refundStatus: null,
    });
  });

  test.for([
    ['approved', 'refunded'],
    ['declined', null],
  ] as const)(
    'a card that was %s is unverified until one is set, and then %s',
    async ([card, refundStatus], { backend, buyer }) => {
      backend.processor.sendsNotices = false;
      const { id } = await startPayment(backend, buyer, 'RES-FISH');
      await submitCard(backend, id, TEST_CARDS[card]);
      backend.clock.advanceTime(PAYMENT_TIMEOUT_MS);

      await expect(sweepOrders({ ...backend.dependencies, payments: null })).rejects.toThrow(
        'PAYMENT_URL is unset',
      );
      expect(await fetchOrder(backend, buyer, id)).toMatchObject({
        status: 'cancelled',
        refundStatus: 'unverified',
      });

      await sweepOrders(backend.dependencies);
      expect(await fetchOrder(backend, buyer, id)).toMatchObject({ refundStatus });
    },
  );
});

test('an order that cannot be fulfilled is reported and stops no other', async ({
  backend,
  buyer,
}) => {
  backend.processor.sendsNotices = false;
  const blockedOrder = await startPayment(backend, buyer, 'RES-HUNT');
  const otherOrder = await startPayment(backend, await createAccount(backend), 'RES-FISH');
  await Promise.all([submitCard(backend, blockedOrder.id), submitCard(backend, otherOrder.id)]);
  await blockCredentialInserts(backend, 'RES-HUNT');

  await expect(sweepOrders(backend.dependencies)).rejects.toThrow(
    `1 of 2 orders failed. Order ${blockedOrder.id}`,
  );

  expect(await backend.db.select().from(credentials)).toMatchObject([{ productCode: 'RES-FISH' }]);
  expect(await fetchOrder(backend, buyer, blockedOrder.id)).toMatchObject({ status: 'paid' });
});

test('after any concurrent events and a sweep, a buyer has a licence exactly if charged', async ({
  backend,
}) => {
  const { db, processor, dependencies } = backend;
  processor.sendsNotices = false;
  const eventNames = fc.constantFrom('pay', 'decline', 'cancel', 'notify', 'poll', 'sweep');
  const eventBatches = fc.array(fc.array(eventNames, { maxLength: 3 }), { maxLength: 3 });

  const property = fc.asyncProperty(eventBatches, async (batches) => {
    const buyer = await createAccount(backend);
    const { id } = await startPayment(backend, buyer, 'RES-FISH');
    const actionsByEvent = {
      pay: () => submitCard(backend, id),
      decline: () => submitCard(backend, id, TEST_CARDS.declined),
      cancel: () => backend.sendRequest('POST', `/orders/${id}/cancel`, buyer),
      notify: () => processor.sendNotice(id),
      poll: () => fetchOrder(backend, buyer, id),
      sweep: () => sweepOrders(dependencies),
    };

    for (const batch of batches) await Promise.all(batch.map((name) => actionsByEvent[name]()));
    await sweepOrders(dependencies);

    const chargeCount = Number(processor.paymentsByOrderId.get(id)?.status === 'paid');
    expect(await db.$count(credentials, eq(credentials.customerId, buyer.customer.id))).toBe(
      chargeCount,
    );
  });
  await fc.assert(property, { numRuns: 30 });
});
