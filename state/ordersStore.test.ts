import { createCartItem } from '@ptarmigan/domain/store/order';
import { orders as ordersTable } from '@ptarmigan/server/orders/tables';
import { expect, vi } from 'vitest';

import { StorageError } from '@/services/storage/recordStore';
import { createCredential } from '@/test/support/factories';
import { fetchPaymentPage, submitCard } from '@/test/support/orderActions';
import { test as storeTest } from '@/test/support/storeTest';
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

function addProduct(orders: OrdersStore, productId: string) {
  const product = orders.getState().products!.find(({ id }) => id === productId)!;
  return orders.getState().addToCart([createCartItem(product, null)], DECLARATION);
}

function orderCart(orders: OrdersStore) {
  return orders.getState().placeOrder(orders.getState().cartItems, DECLARATION);
}

async function relaunchAndSync(phone: TestPhone) {
  const account = (await phone.launchApp()).getAccount();
  await account.syncWithServer();
  return account;
}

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
  await addProduct(orders, 'RES-FISH');
  const order = await orderCart(orders);
  await fetchPaymentPage(backend, order);
  await submitCard(backend, order.id);

  const account = await relaunchAndSync(phone);

  await expect
    .poll(() => account.wallet.getState().credentials)
    .toMatchObject([{ code: 'RES-FISH' }]);
  expect(account.orders.getState()).toMatchObject({ cartItems: [], openOrderIds: [] });
});

test('an order whose reply was lost is found at launch', async ({ backend, phone, orders }) => {
  await addProduct(orders, 'RES-FISH');
  backend.faults.setFault({ kind: 'droppedReply' });
  await expect(orderCart(orders)).rejects.toThrow('No connection');
  backend.faults.setFault({ kind: 'none' });

  const account = await relaunchAndSync(phone);

  const [order] = await backend.db.select().from(ordersTable);
  expect(account.orders.getState()).toMatchObject({ cartItems: [], openOrderIds: [order.id] });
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

  expect(account.orders.getState().openOrderIds).toEqual([order.id]);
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
