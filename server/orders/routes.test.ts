import { describe, expect } from 'vitest';

import { createAccount, createCarriedCustomer, setCarrierStatus } from '@/test/support/factories';
import {
  buildOrderRequest,
  fetchOrder,
  fetchPaymentPage,
  placeOrder,
  postOrder,
  submitCard,
} from '@/test/support/orderActions';
import { sharedTest as test } from '@/test/support/storeTest';
import type { TestBackend } from '@/test/support/testBackend';

import { recordAttempt } from '../accounts/attemptLimits';
import type { Customer } from '../customers/tables';

const SPOUSE = { name: 'Erik Sorensen', dob: '1983-02-01' };

function orderFor(
  backend: TestBackend,
  { token }: { token: string },
  customer: Customer,
  { productId = 'HT-MOOSE', signature = customer.name } = {},
) {
  const request = buildOrderRequest({ token, customer }, productId);
  return postOrder(backend, { token }, { ...request, customerId: customer.id, signature });
}

async function fetchJson(backend: TestBackend, { token }: { token: string }, path: string) {
  return (await backend.sendRequest('GET', path, { token })).json();
}

describe('buying for another person', () => {
  test.for([
    ['2009-07-11', 'Ada Sorensen', undefined],
    ['2009-07-11', 'Finn Sorensen', 'signature_mismatch'],
    ['2009-07-10', 'Ada Sorensen', 'signature_mismatch'],
    ['2009-07-10', 'Finn Sorensen', undefined],
  ] as const)(
    'born on %s, signed by %s, gets %s',
    async ([dob, signature, expected], { backend, buyer }) => {
      const customer = await createCarriedCustomer(backend, buyer.id, { dob });

      const response = await orderFor(backend, buyer, customer, {
        productId: 'RES-CREW',
        signature,
      });

      expect(response.json().error?.code).toBe(expected);
    },
  );

  test('is refused for a child if the account has no record of its own', async ({
    backend,
    buyer,
  }) => {
    const child = await createCarriedCustomer(backend, buyer.id);
    await backend.runAdmin('unlink', buyer.email);

    const response = await orderFor(backend, buyer, child, { signature: 'Any Name' });

    expect(response.json().error?.code).toBe('signer_unknown');
  });

  test('issues the credential to that person', async ({ backend, buyer }) => {
    const child = await createCarriedCustomer(backend, buyer.id);

    await orderFor(backend, buyer, child, { signature: buyer.customer.name });

    expect((await fetchJson(backend, buyer, '/credentials')).credentials).toMatchObject([
      { customerId: child.id, signature: { name: buyer.customer.name } },
    ]);
  });

  test('names them on the payment page', async ({ backend, buyer }) => {
    const spouse = await createCarriedCustomer(backend, buyer.id, SPOUSE);
    const response = await orderFor(backend, buyer, spouse, { productId: 'RES-FISH' });

    expect((await fetchPaymentPage(backend, response.json())).body).toContain('For Erik Sorensen');
  });

  test('gives the order to their own account too', async ({ backend, buyer }) => {
    const spouse = await createAccount(backend, SPOUSE);
    await setCarrierStatus(backend, buyer.id, spouse.customer.id, 'active');

    const order = (
      await orderFor(backend, buyer, spouse.customer, { productId: 'RES-FISH' })
    ).json();

    expect(await fetchOrder(backend, spouse, order.id)).toEqual(order);
  });
});

describe('GET /orders', () => {
  test('lists everyone’s orders, the latest first', async ({ backend, buyer }) => {
    const spouse = await createCarriedCustomer(backend, buyer.id, SPOUSE);
    await placeOrder(backend, buyer, 'RES-FISH');
    await orderFor(backend, buyer, spouse, { productId: 'RES-FISH' });

    expect((await fetchJson(backend, buyer, '/orders')).orders).toMatchObject([
      { customerName: SPOUSE.name },
      { customerName: buyer.customer.name },
    ]);
  });

  test('leaves out a person whom the account no longer carries', async ({ backend, buyer }) => {
    const spouse = await createCarriedCustomer(backend, buyer.id, SPOUSE);
    await orderFor(backend, buyer, spouse, { productId: 'RES-FISH' });

    await setCarrierStatus(backend, buyer.id, spouse.id, 'removed');

    expect((await fetchJson(backend, buyer, '/orders')).orders).toEqual([]);
  });
});

test('a removed carrier cannot read its order by repeating the id', async ({ backend, buyer }) => {
  const spouse = await createCarriedCustomer(backend, buyer.id, SPOUSE);
  const { id } = (await orderFor(backend, buyer, spouse, { productId: 'RES-FISH' })).json();
  await setCarrierStatus(backend, buyer.id, spouse.id, 'removed');

  const response = await postOrder(backend, buyer, { ...buildOrderRequest(buyer, 'RES-FISH'), id });

  expect(response.statusCode).toBe(409);
});

test('a request for part of an open order is not given that order', async ({ backend, buyer }) => {
  await placeOrder(backend, buyer, 'RES-HUNT', 'RES-TAG-MUSKOX');

  await expect(placeOrder(backend, buyer, 'RES-HUNT')).rejects.toThrow('in_open_order');
});

test('next year’s licence, bought in December, covers that year', async ({ backend, buyer }) => {
  backend.clock.setTime('2026-12-20T20:00:00Z');
  const items = [{ productId: 'RES-FISH', startDate: '2027-01-01' }];
  const order = (await postOrder(backend, buyer, { ...buildOrderRequest(buyer), items })).json();

  await fetchPaymentPage(backend, order);
  await submitCard(backend, order.id);

  expect((await fetchJson(backend, buyer, '/credentials')).credentials).toMatchObject([
    { year: 2027, issueDate: '2026-12-20', validFrom: '2027-01-01', validTo: '2027-12-31' },
  ]);
});

test('an account can send 100 orders a day', async ({ backend, buyer }) => {
  for (let count = 0; count < 99; count += 1) {
    await recordAttempt(backend.dependencies, 'ordersByAccount', buyer.id);
  }
  await placeOrder(backend, buyer, 'RES-FISH');

  await expect(placeOrder(backend, buyer, 'RES-HUNT')).rejects.toThrow('too_many_attempts');
});
