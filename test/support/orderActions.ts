import { randomUUID } from 'node:crypto';

import { orderSchema, type Order } from '@ptarmigan/domain/store/order';
import type { OrderRequest } from '@ptarmigan/domain/store/requests';
import type { Customer } from '@ptarmigan/server/customers/tables';
import { sql } from 'drizzle-orm';
import * as v from 'valibot';

import { TEST_CARDS } from '@/dev/payments/fakeProcessor';

import type { TestBackend } from './testBackend';

interface Buyer {
  token: string;
  customer: Customer;
}

export function buildOrderRequest({ customer }: Buyer, ...productIds: string[]): OrderRequest {
  return {
    id: randomUUID(),
    items: productIds.map((productId) => ({ productId })),
    residency: customer.residency,
    residencyYears: 10,
    signature: customer.name,
  };
}

export function postOrder(backend: TestBackend, { token }: Pick<Buyer, 'token'>, body: object) {
  return backend.sendRequest('POST', '/orders', { token, body });
}

export async function placeOrder(backend: TestBackend, buyer: Buyer, ...productIds: string[]) {
  const response = await postOrder(backend, buyer, buildOrderRequest(buyer, ...productIds));
  if (response.statusCode !== 200) throw new Error(`POST /orders failed: ${response.body}`);
  return v.parse(orderSchema, response.json());
}

export async function fetchOrder(backend: TestBackend, { token }: Buyer, orderId: string) {
  const response = await backend.sendRequest('GET', `/orders/${orderId}`, { token });
  return v.parse(orderSchema, response.json());
}

export function fetchPaymentPage(backend: TestBackend, order: Order) {
  return backend.sendRequest('GET', new URL(order.paymentUrl!).pathname);
}

/** Places an order and opens its payment page, after which the processor accepts a card. */
export async function startPayment(backend: TestBackend, buyer: Buyer, ...productIds: string[]) {
  const order = await placeOrder(backend, buyer, ...productIds);
  await fetchPaymentPage(backend, order);
  return order;
}

/** Posts the card form to the processor, without following the return link. */
export function submitCard(
  { processor }: TestBackend,
  orderId: string,
  cardNumber = TEST_CARDS.approved,
) {
  return fetch(processor.paymentsByOrderId.get(orderId)!.formUrl, {
    method: 'POST',
    body: new URLSearchParams({ cardNumber }),
    redirect: 'manual',
  });
}

/** Makes fulfilment fail at `productCode`. Resolves to a function that undoes it. */
export async function blockCredentialInserts({ db }: TestBackend, productCode: string) {
  const condition = sql.raw(`product_code <> '${productCode}'`);
  await db.execute(
    sql`alter table credentials add constraint blocked check (${condition}) not valid`,
  );
  return () => db.execute(sql`alter table credentials drop constraint blocked`);
}
