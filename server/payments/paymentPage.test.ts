import { expect } from 'vitest';

import {
  fetchPaymentPage,
  placeOrder,
  startPayment,
  submitCard,
} from '@/test/support/orderActions';
import { test } from '@/test/support/storeTest';

import { buildServer } from '../buildServer';
import { products } from '../catalogue/tables';

test('the page shows the items and the total', async ({ backend, buyer }) => {
  const order = await placeOrder(backend, buyer, 'RES-FISH', 'RES-KING');

  const { body } = await fetchPaymentPage(backend, order);

  expect(body).toContain('Resident king salmon stamp');
  expect(body).toContain('Pay $30');
});

test('the page dates a term from the day of payment', async ({ backend, buyer }) => {
  const order = await placeOrder(backend, buyer, 'RES-FISH');
  backend.clock.setTime('2028-01-01T00:05:00-09:00');

  expect((await fetchPaymentPage(backend, order)).body).toContain('Dec 31, 2028');
});

test('the page cancels the order of an account that was unlinked', async ({ backend, buyer }) => {
  const order = await placeOrder(backend, buyer, 'RES-FISH');
  await backend.runAdmin('unlink', buyer.email);

  expect((await fetchPaymentPage(backend, order)).body).toContain('Order cancelled');
});

test('the CSP lets the form reach only the processor and the app link', async ({
  backend,
  buyer,
}) => {
  const order = await placeOrder(backend, buyer, 'RES-FISH');
  const server = await buildServer({ ...backend.dependencies, appUrl: 'ptarmigan://' });

  const { headers } = await server.inject(new URL(order.paymentUrl!).pathname);

  expect(headers['content-security-policy']).toContain("default-src 'none';");
  expect(headers['content-security-policy']).toContain(
    `form-action ${backend.toolsUrl} ptarmigan:;`,
  );
});

test('the processor returns the buyer to the order in the app', async ({ backend, buyer }) => {
  const { id } = await startPayment(backend, buyer, 'RES-FISH');

  const response = await submitCard(backend, id);

  expect(response.headers.get('location')).toBe(`${backend.dependencies.appUrl}order/${id}`);
});

test('a product name is escaped', async ({ backend, buyer }) => {
  await backend.db.update(products).set({ name: '<b>Licence' });

  const { body } = await fetchPaymentPage(backend, await placeOrder(backend, buyer, 'RES-FISH'));

  expect(body).toContain('&lt;b&gt;Licence');
});

test('the order id does not open the page', async ({ backend, buyer }) => {
  const { id } = await placeOrder(backend, buyer, 'RES-FISH');

  const response = await backend.sendRequest('GET', `/pay/${id}`);

  expect(response.statusCode).toBe(404);
  expect(response.body).toContain('Order not found');
});

test('the page explains an outage of the processor', async ({ backend, buyer }) => {
  backend.processor.interceptRequest = () => Promise.reject(new Error('Outage'));

  const response = await fetchPaymentPage(backend, await placeOrder(backend, buyer, 'RES-FISH'));

  expect(response.statusCode).toBe(503);
  expect(response.body).toContain('Card payments are unavailable');
});
