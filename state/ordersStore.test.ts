import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { addDays } from '@ptarmigan/domain/dates/calendarDate';
import { createCartItem } from '@ptarmigan/domain/store/order';
import { products } from '@ptarmigan/server/catalogue/tables';
import { orders as ordersTable } from '@ptarmigan/server/orders/tables';
import { expect, vi } from 'vitest';

import { StorageError } from '@/services/storage/recordStore';
import storedOrders from '@/test/fixtures/orders-v1.json' with { type: 'json' };
import { createCredential } from '@/test/support/factories';
import { fetchPaymentPage, submitCard } from '@/test/support/orderActions';
import { test as storeTest } from '@/test/support/storeTest';
import type { TestBackend } from '@/test/support/testBackend';
import { createTestPhone } from '@/test/support/testPhone';

import type { OrdersStore } from './ordersStore';

type TestPhone = ReturnType<typeof createTestPhone>;

const DECLARATION = {
  residency: 'resident',
  residencyYears: 10,
  signature: 'Ada Sorensen',
} as const;

const test = storeTest.extend<{ phone: TestPhone; orders: OrdersStore }>({
  phone: ({ backend }, provideFixture) => provideFixture(createTestPhone(backend.apiUrl)),
  orders: async ({ phone, buyer }, provideFixture) => {
    const { orders } = (await phone.launchAndSignIn(buyer)).getAccount();
    await orders.getState().fetchProducts();
    await provideFixture(orders);
  },
});

function addProduct(orders: OrdersStore, productId: string, startDate: string | null = null) {
  const product = orders.getState().products!.find(({ id }) => id === productId)!;
  return orders.getState().addToCart([createCartItem(product, startDate)], DECLARATION);
}

function orderCart(orders: OrdersStore) {
  return orders.getState().placeOrder(orders.getState().cartItems, DECLARATION);
}

async function buyProduct(backend: TestBackend, orders: OrdersStore, productId: string) {
  await addProduct(orders, productId);
  const order = await orderCart(orders);
  await fetchPaymentPage(backend, order);
  await submitCard(backend, order.id);
  return order;
}

async function relaunchAndSync(phone: TestPhone) {
  const account = (await phone.launchApp()).getAccount();
  await account.syncWithServer();
  return account;
}

test('a version 1 record opens', async ({ phone, buyer, orders }) => {
  phone.storage.items.set(`account/${buyer.id}/orders`, JSON.stringify(storedOrders));

  await orders.getState().loadFromStorage();

  expect(orders.getState()).toMatchObject(storedOrders.data);
});

test('the cart follows a change of price', async ({ backend, orders }) => {
  await addProduct(orders, 'RES-FISH');
  await backend.db.update(products).set({ price: 2900 });

  await orders.getState().fetchProducts();

  expect(orders.getState().cartItems).toMatchObject([{ id: 'RES-FISH', price: 2900 }]);
});

test('a start date that has passed in the cart is ordered as today', async ({
  backend,
  phone,
  buyer,
}) => {
  backend.clock.setTime(new Date());
  const app = await phone.launchAndSignIn(buyer);
  const { orders } = app.getAccount();
  const today = getAlaskaDate(backend.clock.getTime());
  await orders.getState().fetchProducts();
  await addProduct(orders, 'CREW-7', addDays(today, -1));

  const order = await orderCart(orders);

  expect(order.items).toMatchObject([{ startDate: today }]);
});

test('the cart survives a restart', async ({ phone, orders }) => {
  await addProduct(orders, 'RES-FISH');

  const account = await relaunchAndSync(phone);

  expect(account.orders.getState().cartItems).toMatchObject([{ id: 'RES-FISH' }]);
});

test('a payment made while the app was closed reaches the wallet at launch', async ({
  backend,
  phone,
  orders,
}) => {
  backend.processor.sendsNotices = false;
  await buyProduct(backend, orders, 'RES-FISH');

  const account = await relaunchAndSync(phone);

  await expect
    .poll(() => account.wallet.getState().credentials)
    .toMatchObject([{ code: 'RES-FISH' }]);
});

test('a fulfilled order stays on the phone while the wallet cannot be fetched', async ({
  backend,
  phone,
  orders,
}) => {
  const order = await buyProduct(backend, orders, 'RES-FISH');
  backend.faults.setFault({ kind: 'serverError', pathPrefix: '/credentials' });
  await orders.getState().refreshOrder(order.id);
  backend.faults.setFault({ kind: 'serverError' });

  const account = await relaunchAndSync(phone);

  expect(account.orders.getState().ordersById.get(order.id)?.status).toBe('fulfilled');
});

test('a fulfilled order is removed once the wallet has its credentials', async ({
  backend,
  phone,
  orders,
}) => {
  await buyProduct(backend, orders, 'RES-FISH');
  const account = await relaunchAndSync(phone);

  await account.syncWithServer();

  expect(account.orders.getState()).toMatchObject({ cartItems: [], unfinishedOrders: [] });
});

test('an order whose reply was lost is found at launch', async ({ backend, phone, orders }) => {
  await addProduct(orders, 'RES-FISH');
  backend.faults.setFault({ kind: 'droppedReply' });
  await expect(orderCart(orders)).rejects.toThrow('No connection');
  backend.faults.setFault({ kind: 'none' });

  const account = await relaunchAndSync(phone);

  const [order] = await backend.db.select().from(ordersTable);
  expect(account.orders.getState()).toMatchObject({
    cartItems: [],
    unfinishedOrders: [{ id: order.id }],
  });
});

test('an order that never reached the server leaves the cart as it was', async ({
  backend,
  phone,
  orders,
}) => {
  await addProduct(orders, 'RES-FISH');
  backend.faults.setFault({ kind: 'htmlPage' });
  await expect(orderCart(orders)).rejects.toThrow('Wi-Fi');
  backend.faults.setFault({ kind: 'none' });

  const account = await relaunchAndSync(phone);

  expect(account.orders.getState()).toMatchObject({
    cartItems: [{ id: 'RES-FISH' }],
    unconfirmedOrderId: null,
  });
});

test('retrying after a lost reply does not issue a second ticket', async ({
  backend,
  buyer,
  orders,
}) => {
  await createCredential(backend, buyer.customer, { kind: 'hunting' });
  await addProduct(orders, 'HT-DEER');
  backend.faults.setFault({ kind: 'droppedReply' });
  await expect(orderCart(orders)).rejects.toThrow('No connection');
  backend.faults.setFault({ kind: 'none' });

  await orderCart(orders);

  expect(await backend.db.$count(ordersTable)).toBe(1);
});

test('another product ordered after a lost reply gets its own order', async ({
  backend,
  buyer,
  orders,
}) => {
  await createCredential(backend, buyer.customer, { kind: 'hunting' });
  await addProduct(orders, 'HT-DEER');
  backend.faults.setFault({ kind: 'droppedReply' });
  await expect(orderCart(orders)).rejects.toThrow('No connection');
  backend.faults.setFault({ kind: 'none' });
  await orders.getState().setCartItems([]);
  await addProduct(orders, 'HT-MOOSE');

  const order = await orderCart(orders);

  expect(order).toMatchObject({ status: 'fulfilled', items: [{ id: 'HT-MOOSE' }] });
});

test('no order is sent if its id cannot be saved', async ({ backend, phone, orders }) => {
  await addProduct(orders, 'RES-FISH');
  vi.spyOn(phone.storage, 'multiSet').mockRejectedValue(new Error('Disk full'));

  await expect(orderCart(orders)).rejects.toThrow(StorageError);

  expect(await backend.db.$count(ordersTable)).toBe(0);
});

test('an open order stays listed while the server is unreachable', async ({
  backend,
  phone,
  orders,
}) => {
  await addProduct(orders, 'RES-FISH');
  const order = await orderCart(orders);
  backend.faults.setFault({ kind: 'serverError' });

  const account = await relaunchAndSync(phone);

  expect(account.orders.getState().unfinishedOrders).toEqual([order]);
});

test('restoring a cancelled order twice adds its items once', async ({ orders }) => {
  await addProduct(orders, 'RES-FISH');
  const order = await orders.getState().cancelOrder((await orderCart(orders)).id);

  await orders.getState().restoreCart(order);
  await orders.getState().restoreCart(order);

  expect(orders.getState().cartItems).toMatchObject([{ id: 'RES-FISH' }]);
});

test('signing out erases the cart and the signature', async ({ phone, orders }) => {
  await addProduct(orders, 'RES-FISH');

  await (await phone.launchApp()).session.getState().signOut();

  expect([...phone.storage.items.values()].join()).not.toContain(DECLARATION.signature);
});
