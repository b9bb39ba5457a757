import { createCartItem } from '@ptarmigan/domain/store/order';
import { carriers } from '@ptarmigan/server/accounts/tables';
import { products } from '@ptarmigan/server/catalogue/tables';
import { customers } from '@ptarmigan/server/customers/tables';
import { PAYMENT_TIMEOUT_MS, sweepOrders } from '@ptarmigan/server/orders/sweepOrders';
import { orders as ordersTable } from '@ptarmigan/server/orders/tables';
import { eq } from 'drizzle-orm';
import { describe, expect, vi } from 'vitest';

import { TEST_CARDS } from '@/dev/payments/fakeProcessor';
import { StorageError } from '@/services/storage/recordStore';
import storedOrders from '@/test/fixtures/orders-v1.json' with { type: 'json' };
import {
  createAccount,
  createCarriedCustomer,
  createCredential,
  setCarrierStatus,
} from '@/test/support/factories';
import { blockCredentialInserts, fetchPaymentPage, submitCard } from '@/test/support/orderActions';
import { sharedTest } from '@/test/support/storeTest';
import type { TestBackend } from '@/test/support/testBackend';
import { createTestPhone } from '@/test/support/testPhone';

import type { OrdersStore } from './ordersStore';

type TestPhone = ReturnType<typeof createTestPhone>;

const DECLARATION = {
  residency: 'resident',
  residencyYears: 10,
  signature: 'Ada Sorensen',
} as const;

const test = sharedTest.extend<{ phone: TestPhone; orders: OrdersStore; customerId: string }>({
  customerId: ({ buyer }, provideFixture) => provideFixture(buyer.customer.id),
  phone: async ({ backend }, provideFixture) => {
    await provideFixture(createTestPhone(backend.apiUrl));
    backend.faults.setFault({ kind: 'none' });
    backend.processor.sendsNotices = true;
  },
  orders: async ({ phone, buyer }, provideFixture) => {
    const account = (await phone.launchAndSignIn(buyer)).getAccount();
    await account.orders.getState().fetchProducts();
    await provideFixture(account.orders);
  },
});

function buildCart(orders: OrdersStore, customerId: string, ...productIds: string[]) {
  const items = productIds.map((productId) =>
    createCartItem(
      orders.getState().products!.find(({ id }) => id === productId)!,
      null,
    ),
  );
  return { customerId, items, declaration: DECLARATION };
}

function addProducts(orders: OrdersStore, customerId: string, ...productIds: string[]) {
  return orders.getState().addToCart(buildCart(orders, customerId, ...productIds));
}

function orderCart(orders: OrdersStore, cart = orders.getState().carts[0]) {
  return orders.getState().placeOrder(cart);
}

function listCartIds(orders: OrdersStore) {
  return orders.getState().carts.flatMap(({ items }) => items.map(({ id }) => id));
}

async function payForCart(backend: TestBackend, orders: OrdersStore, cardNumber?: string) {
  const order = await orderCart(orders);
  await fetchPaymentPage(backend, order);
  await submitCard(backend, order.id, cardNumber);
  return order;
}

async function loseReply(backend: TestBackend, sendOrder: () => Promise<unknown>) {
  backend.faults.setFault({ kind: 'droppedReply' });
  await expect(sendOrder()).rejects.toThrow('No connection');
  backend.faults.setFault({ kind: 'none' });
}

function listStoredOrders({ db }: TestBackend, customerId: string) {
  return db
    .select()
    .from(ordersTable)
    .where(eq(ordersTable.customerId, customerId))
    .orderBy(ordersTable.createdAt);
}

async function relaunchAndSync(phone: TestPhone) {
  const account = (await phone.launchApp()).getAccount();
  await account.syncWithServer();
  return account;
}

test('a version 1 record opens as that of the account holder', async ({
  phone,
  buyer,
  orders,
  customerId,
}) => {
  phone.storage.items.set(`account/${buyer.id}/orders`, JSON.stringify(storedOrders));
  const { cartItems, declaration, unconfirmedOrderId, unfinishedOrders } = storedOrders.data;

  await orders.getState().loadFromStorage();

  expect(orders.getState()).toMatchObject({
    carts: [{ customerId, items: cartItems, declaration }],
    unconfirmedOrder: { id: unconfirmedOrderId },
    unfinishedOrders: [{ ...unfinishedOrders[0], customerId }],
  });
});

describe('the cart', () => {
  test('survives a restart', async ({ phone, orders, customerId }) => {
    await addProducts(orders, customerId, 'RES-FISH');

    expect(listCartIds((await relaunchAndSync(phone)).orders)).toEqual(['RES-FISH']);
  });

  test('replaces a licence with the combination that has it', async ({ orders, customerId }) => {
    await addProducts(orders, customerId, 'RES-FISH', 'RES-KING');

    await addProducts(orders, customerId, 'RES-HUNT-FISH');

    expect(listCartIds(orders)).toEqual(['RES-KING', 'RES-HUNT-FISH']);
  });

  test('of another person stays when one is ordered', async ({
    backend,
    buyer,
    orders,
    customerId,
  }) => {
    const child = await createCarriedCustomer(backend, buyer.id);
    await addProducts(orders, child.id, 'HT-MOOSE');
    await addProducts(orders, customerId, 'RES-HUNT', 'HT-MOOSE');

    expect(await orderCart(orders)).toMatchObject({ customerId: child.id });
    expect(listCartIds(orders)).toEqual(['RES-HUNT', 'HT-MOOSE']);
  });

  test('is refused at an outdated price, and the phone learns the new one', async ({
    backend,
    orders,
    customerId,
  }) => {
    await addProducts(orders, customerId, 'RES-FISH');
    await backend.db.update(products).set({ price: 2900 }).where(eq(products.code, 'RES-FISH'));

    await expect(orderCart(orders)).rejects.toThrow('the total is now $29');

    expect(orders.getState().products![0]).toMatchObject({ id: 'RES-FISH', price: 2900 });
  });

  test('gets a cancelled order’s items once, however often it is restored', async ({
    orders,
    customerId,
  }) => {
    await addProducts(orders, customerId, 'RES-FISH');
    const order = await orders.getState().cancelOrder((await orderCart(orders)).id);

    await orders.getState().restoreCart(order);
    await orders.getState().restoreCart(order);

    expect(listCartIds(orders)).toEqual(['RES-FISH']);
  });

  test('is erased with its signature at sign-out', async ({ phone, orders, customerId }) => {
    await addProducts(orders, customerId, 'RES-FISH');

    await (await phone.launchApp()).session.getState().signOut();

    expect([...phone.storage.items.values()].join()).not.toContain(DECLARATION.signature);
  });
});

describe('an order', () => {
  test('that was paid while the app was closed reaches the wallet at launch', async ({
    backend,
    phone,
    orders,
    customerId,
  }) => {
    backend.processor.sendsNotices = false;
    await addProducts(orders, customerId, 'RES-FISH');
    await payForCart(backend, orders);

    const { wallet } = await relaunchAndSync(phone);

    await expect
      .poll(() => wallet.getState().credentials, { timeout: 30_000 })
      .toMatchObject([{ code: 'RES-FISH' }]);
  });

  test('stays on the phone while its credentials cannot be fetched', async ({
    backend,
    phone,
    orders,
    customerId,
  }) => {
    await addProducts(orders, customerId, 'RES-FISH');
    const order = await payForCart(backend, orders);
    backend.faults.setFault({ kind: 'serverError', pathPrefix: '/credentials' });
    await orders.getState().refreshOrder(order.id);
    backend.faults.setFault({ kind: 'serverError' });

    const account = await relaunchAndSync(phone);

    expect(account.orders.getState().ordersById.get(order.id)?.status).toBe('fulfilled');
  });

  test('is removed at launch once the wallet has its credentials', async ({
    backend,
    phone,
    orders,
    customerId,
  }) => {
    await addProducts(orders, customerId, 'RES-FISH');
    await payForCart(backend, orders);
    await relaunchAndSync(phone);

    const account = await relaunchAndSync(phone);

    expect(account.orders.getState().unfinishedOrders).toEqual([]);
  });

  test('is not sent if its id cannot be saved', async ({ backend, phone, orders, customerId }) => {
    await addProducts(orders, customerId, 'RES-FISH');
    vi.spyOn(phone.storage, 'multiSet').mockRejectedValue(new Error('Disk full'));

    await expect(orderCart(orders)).rejects.toThrow(StorageError);

    expect(await listStoredOrders(backend, customerId)).toEqual([]);
  });

  test('stays listed while the server is unreachable', async ({
    backend,
    phone,
    orders,
    customerId,
  }) => {
    await addProducts(orders, customerId, 'RES-FISH');
    const order = await orderCart(orders);
    backend.faults.setFault({ kind: 'serverError' });

    const account = await relaunchAndSync(phone);

    expect(account.orders.getState().unfinishedOrders).toEqual([order]);
  });

  test('that was declined stays listed until the buyer has seen it', async ({
    backend,
    phone,
    orders,
    customerId,
  }) => {
    await addProducts(orders, customerId, 'RES-FISH');
    await payForCart(backend, orders, TEST_CARDS.declined);

    const { getState } = (await relaunchAndSync(phone)).orders;
    expect(getState().unfinishedOrders).toMatchObject([{ status: 'failed' }]);

    await getState().acknowledgeOrder(getState().unfinishedOrders[0]);
    expect(getState().unfinishedOrders).toEqual([]);
  });

  test('that timed out while the app was closed is listed with its items', async ({
    backend,
    phone,
    orders,
    customerId,
  }) => {
    await addProducts(orders, customerId, 'RES-FISH');
    await orderCart(orders);
    backend.clock.advanceTime(PAYMENT_TIMEOUT_MS);
    await sweepOrders(backend.dependencies);

    const account = await relaunchAndSync(phone);

    expect(account.orders.getState().unfinishedOrders).toMatchObject([
      { status: 'cancelled', items: [{ id: 'RES-FISH' }] },
    ]);
  });

  test('that has closed costs a later sync no request', async ({
    backend,
    phone,
    orders,
    customerId,
  }) => {
    await addProducts(orders, customerId, 'RES-FISH');
    await payForCart(backend, orders, TEST_CARDS.declined);
    await relaunchAndSync(phone);
    const sendRequest = vi.spyOn(phone.services.api, 'sendRequest');

    await relaunchAndSync(phone);

    expect(sendRequest).not.toHaveBeenCalled();
  });

  test('that is paid and pending is listed again after a sign-out', async ({
    backend,
    buyer,
    phone,
    orders,
    customerId,
  }) => {
    const unblockInserts = await blockCredentialInserts(backend, 'RES-FISH');
    await addProducts(orders, customerId, 'RES-FISH');
    const { id } = await payForCart(backend, orders);
    await (await phone.launchApp()).session.getState().signOut();

    const account = (await phone.launchAndSignIn(buyer)).getAccount();
    await unblockInserts();

    expect(account.orders.getState().unfinishedOrders).toMatchObject([{ id, status: 'paid' }]);
  });
});

describe('after a lost reply', () => {
  test('the order is found at launch', async ({ backend, phone, orders, customerId }) => {
    await addProducts(orders, customerId, 'RES-FISH');
    await loseReply(backend, () => orderCart(orders));

    const account = await relaunchAndSync(phone);

    const [{ id }] = await listStoredOrders(backend, customerId);
    expect(account.orders.getState().unfinishedOrders).toMatchObject([{ id }]);
  });

  test('the items leave the cart when the buyer sees the order', async ({
    backend,
    orders,
    customerId,
  }) => {
    await addProducts(orders, customerId, 'RES-FISH');
    await loseReply(backend, () => orderCart(orders));
    await orders.getState().syncWithServer();

    await orders.getState().acknowledgeOrder(orders.getState().unfinishedOrders[0]);

    expect(listCartIds(orders)).toEqual([]);
  });

  test('the next order succeeds although the first one’s person is removed', async ({
    backend,
  }) => {
    const { buyer, child, orders } = await fillChildCart(backend);
    await loseReply(backend, () => orderCart(orders));
    await setCarrierStatus(backend, buyer.id, child.id, 'removed');
    await orders.getState().syncWithServer();

    const order = await orderCart(orders, buildCart(orders, buyer.customer.id, 'RES-FISH'));

    expect(order.status).toBe('awaiting_payment');
  });

  test('a changed cart cancels the first order, and pays only for itself', async ({
    backend,
    orders,
    customerId,
  }) => {
    await addProducts(orders, customerId, 'RES-HUNT', 'RES-TAG-MUSKOX');
    await loseReply(backend, () => orderCart(orders));
    await orders.getState().removeFromCart(customerId, 1);

    const { id } = await orderCart(orders);

    expect(orders.getState().unfinishedOrders).toMatchObject([{ id }]);
    expect(await listStoredOrders(backend, customerId)).toMatchObject([
      { total: 54_500, status: 'cancelled' },
      { total: 4500, id },
    ]);
  });

  test.for([false, true])(
    'a retry issues no more tickets (after a sync: %s)',
    async (hasSynced, { backend, buyer, orders, customerId }) => {
      await createCredential(backend, buyer.customer, { kind: 'hunting' });
      const cart = buildCart(orders, customerId, 'HT-DEER', 'HT-DEER');
      await loseReply(backend, () => orderCart(orders, cart));
      if (hasSynced) await orders.getState().syncWithServer();

      const { id } = await orderCart(orders, cart);

      expect(await listStoredOrders(backend, customerId)).toMatchObject([{ id }]);
    },
  );

  test('a retry puts a permanent licence in the wallet', async ({
    backend,
    phone,
    orders,
    customerId,
  }) => {
    const permanentId = 'P-730114';
    await backend.db
      .update(customers)
      .set({ permanentId, permanentType: 'veteran', permanentIssueDate: '2020-03-04' })
      .where(eq(customers.id, customerId));
    const cart = {
      ...buildCart(orders, customerId, 'PERM-VETERAN'),
      declaration: { ...DECLARATION, permanentId },
    };
    const account = await relaunchAndSync(phone);
    await loseReply(backend, () => orderCart(account.orders, cart));

    await orderCart(account.orders, cart);

    await expect
      .poll(() => account.wallet.getState().credentials, { timeout: 30_000 })
      .toMatchObject([{ number: permanentId }]);
  });

  test('another product gets its own order', async ({ backend, buyer, orders, customerId }) => {
    await createCredential(backend, buyer.customer, { kind: 'hunting' });
    await loseReply(backend, () => orderCart(orders, buildCart(orders, customerId, 'HT-DEER')));

    const order = await orderCart(orders, buildCart(orders, customerId, 'HT-MOOSE'));

    expect(order).toMatchObject({ status: 'fulfilled', items: [{ id: 'HT-MOOSE' }] });
  });

  test('another person gets their own order', async ({ backend, buyer, orders, customerId }) => {
    const child = await createCarriedCustomer(backend, buyer.id);
    await createCredential(backend, buyer.customer, { kind: 'hunting' });
    await loseReply(backend, () => orderCart(orders, buildCart(orders, customerId, 'HT-DEER')));

    const order = await orderCart(orders, buildCart(orders, child.id, 'HT-DEER'));

    expect(order).toMatchObject({ status: 'fulfilled', customerId: child.id });
  });
});

test('an order that never arrived keeps its cart, and is asked for once', async ({
  backend,
  phone,
  orders,
  customerId,
}) => {
  await addProducts(orders, customerId, 'RES-FISH');
  backend.faults.setFault({ kind: 'htmlPage' });
  await expect(orderCart(orders)).rejects.toThrow('Wi-Fi');
  backend.faults.setFault({ kind: 'none' });
  const sendRequest = vi.spyOn(phone.services.api, 'sendRequest');

  await orders.getState().syncWithServer();
  await orders.getState().syncWithServer();

  expect(sendRequest).toHaveBeenCalledOnce();
  expect(listCartIds(orders)).toEqual(['RES-FISH']);
});

test('a removed person’s cart and orders are erased at the next sync', async ({ backend }) => {
  const { buyer, phone, child, orders, wallet } = await fillChildCart(backend);
  await orders.getState().cancelOrder((await orderCart(orders)).id);
  await setCarrierStatus(backend, buyer.id, child.id, 'removed');

  await wallet.getState().syncWithServer();

  await expect.poll(() => orders.getState().ordersById.size).toBe(0);
  expect(phone.storage.items.get(`account/${buyer.id}/orders`)).not.toContain(child.id);
});

test('a removed record’s cart is erased although a duplicate replaces it', async ({ backend }) => {
  const { buyer, child, orders, wallet } = await fillChildCart(backend);
  await setCarrierStatus(backend, buyer.id, child.id, 'removed');
  await createCarriedCustomer(backend, buyer.id);

  await wallet.getState().syncWithServer();

  await expect.poll(() => orders.getState().carts).toEqual([]);
});

test('a paid order that the server has lost stays on the phone', async ({
  backend,
  orders,
  customerId,
}) => {
  const unblockInserts = await blockCredentialInserts(backend, 'RES-FISH');
  await addProducts(orders, customerId, 'RES-FISH');
  const { id } = await payForCart(backend, orders);
  await orders.getState().syncWithServer();
  await backend.db.delete(ordersTable).where(eq(ordersTable.id, id));
  await unblockInserts();

  await orders.getState().syncWithServer();

  expect(orders.getState().ordersById.get(id)).toMatchObject({ status: 'paid', isLost: true });
});

async function fillChildCart(backend: TestBackend) {
  const buyer = await createAccount(backend);
  const phone = createTestPhone(backend.apiUrl);
  const child = await createCarriedCustomer(backend, buyer.id);
  const { orders, wallet } = (await phone.launchAndSignIn(buyer)).getAccount();
  await orders.getState().fetchProducts();
  await addProducts(orders, child.id, 'RES-CREW');
  return { buyer, phone, child, orders, wallet };
}

async function loseOrderAndPerson(backend: TestBackend) {
  const { buyer, child, orders, wallet } = await fillChildCart(backend);
  const unblockInserts = await blockCredentialInserts(backend, 'RES-CREW');
  const { id } = await payForCart(backend, orders);
  await orders.getState().syncWithServer();
  await backend.db.delete(ordersTable).where(eq(ordersTable.id, id));
  await backend.db.delete(carriers).where(eq(carriers.customerId, child.id));
  await unblockInserts();
  return { buyer, child, orders, wallet, id };
}

test('a paid order stays on the phone although the server has also lost its person', async ({
  backend,
}) => {
  const { orders, wallet, id } = await loseOrderAndPerson(backend);

  await wallet.getState().syncWithServer();
  await orders.getState().syncWithServer();

  expect(orders.getState().unfinishedOrders).toMatchObject([{ id, isLost: true }]);
});

test('a lost order is in every state that a refresh publishes', async ({ backend }) => {
  const { orders, id } = await loseOrderAndPerson(backend);
  const publishedOrders: unknown[] = [];
  orders.subscribe(({ ordersById }) => publishedOrders.push(ordersById.get(id)));

  await orders.getState().syncWithServer();

  expect(publishedOrders).not.toContain(undefined);
  expect(publishedOrders.at(-1)).toMatchObject({ isLost: true });
});

test('a removed person’s paid order is not taken for a lost one', async ({ backend }) => {
  const { buyer, child, orders } = await fillChildCart(backend);
  const unblockInserts = await blockCredentialInserts(backend, 'RES-CREW');
  await payForCart(backend, orders);
  await orders.getState().syncWithServer();
  await unblockInserts();
  await setCarrierStatus(backend, buyer.id, child.id, 'removed');

  await orders.getState().syncWithServer();

  expect(orders.getState().unfinishedOrders).toEqual([]);
});

test('a lost order stays on the phone after its person gets a new record', async ({ backend }) => {
  const { buyer, orders, wallet, id } = await loseOrderAndPerson(backend);
  await createCarriedCustomer(backend, buyer.id);

  await wallet.getState().syncWithServer();
  await orders.getState().syncWithServer();

  expect(orders.getState().unfinishedOrders).toMatchObject([{ id, isLost: true }]);
});

test('a lost order stays on the phone after its person is removed', async ({ backend }) => {
  const { buyer, child, orders, wallet, id } = await loseOrderAndPerson(backend);
  await orders.getState().syncWithServer();
  await setCarrierStatus(backend, buyer.id, child.id, 'removed');

  await wallet.getState().syncWithServer();
  await orders.getState().fetchOrders();

  expect(orders.getState().ordersById.get(id)).toMatchObject({ isLost: true });
});
