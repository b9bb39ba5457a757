import { parseItems } from '@ptarmigan/domain/schemas';
import { listKeptItems, omitItem } from '@ptarmigan/domain/store/cart';
import {
  eligibilityResponseSchema,
  hasSameItems,
  mergeDeclarations,
  orderSchema,
  rawOrdersResponseSchema,
  type Cart,
  type Order,
  type Refusal,
} from '@ptarmigan/domain/store/order';
import { isOrderAbandoned } from '@ptarmigan/domain/store/orderStatus';
import { calculateTotal } from '@ptarmigan/domain/store/price';
import {
  productSchema,
  rawProductsResponseSchema,
  type Product,
} from '@ptarmigan/domain/store/product';
import type { EligibilityRequest } from '@ptarmigan/domain/store/requests';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasErrorCode } from '@/services/api/errors';
import { createTaskQueue } from '@/services/concurrency';
import { classifyFailure } from '@/services/failure';
import {
  deleteOrders,
  NO_STORED_ORDERS,
  readOrders,
  writeOrders,
  type KnownOrder,
  type StoredOrders,
} from '@/services/storage/ordersStorage';

import type { AccountStoreDependencies, AccountStoreLifecycle } from './lifecycle';
import {
  changeCartItems,
  confirmOrder,
  findCart,
  listUnsettledIds,
  mergeOrders,
  omitOrder,
  omitOrderedItems,
  recordUnknownOrder,
  replaceCart,
} from './orderChanges';
import type { WalletStore } from './walletStore';

/** Actions reject with the error to show. */
export interface OrdersState extends StoredOrders, AccountStoreLifecycle {
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** Null until fetched. Not stored, because nothing can be bought offline. */
  products: Product[] | null;
  /** How many more products are on sale that only a newer version of the app can read. */
  unknownProductCount: number;
  /** `unfinishedOrders`, and every order that the server has returned since launch. */
  ordersById: ReadonlyMap<string, KnownOrder>;
  fetchProducts: () => Promise<void>;
  fetchOrders: () => Promise<void>;
  checkEligibility: (cart: Cart) => Promise<Refusal[]>;
  /** Adds to the same person's cart, and removes what the new items replace. */
  addToCart: (addition: Cart) => Promise<void>;
  removeFromCart: (customerId: string, itemIndex: number) => Promise<void>;
  /** Resolves to the order of an earlier attempt instead, if that has bought any of `cart`. */
  placeOrder: (cart: Cart) => Promise<Order>;
  refreshOrder: (orderId: string) => Promise<Order>;
  cancelOrder: (orderId: string) => Promise<Order>;
  /** Records that the buyer has seen `order` in this state. */
  acknowledgeOrder: (order: Order) => Promise<void>;
  /** Removes a lost order from the phone. */
  dismissOrder: (orderId: string) => Promise<void>;
  /** Puts the items of a failed or cancelled order back in the cart. */
  restoreCart: (order: Order) => Promise<void>;
}

export type OrdersStore = StoreApi<OrdersState>;

/** The server has no such order, or it is that of a person who has left the account. */
export function isOrderUnavailable(error: unknown): boolean {
  return hasErrorCode(error, 'unknown_order') || hasErrorCode(error, 'not_carried');
}

function buildRequestBody({ customerId, items, declaration }: Cart): EligibilityRequest {
  return {
    ...declaration,
    customerId,
    items: items.map(({ id, startDate }) => ({ productId: id, startDate })),
  };
}

/** An unpaid order must be exactly `cart`. One that cannot be undone need only share a product. */
function isOutcomeOf(order: Order, { customerId, items }: Cart): boolean {
  if (order.customerId !== customerId || isOrderAbandoned(order)) return false;
  return order.status === 'awaiting_payment'
    ? hasSameItems(order.items, items) && order.total === calculateTotal(items)
    : omitOrderedItems(items, order).length < items.length;
}

export function createOrdersStore(
  { services, accountId, api, clock, scheduler, signal }: AccountStoreDependencies,
  wallet: WalletStore,
): OrdersStore {
  const enqueueStorageTask = createTaskQueue();
  // A slow poll must not overwrite the result of a later cancellation.
  const enqueueRequest = createTaskQueue();

  return createStore<OrdersState>((set, get) => {
    // Reads first, so a record that failed to load at launch is never overwritten unseen.
    function updateStored(
      getChanges: (stored: StoredOrders) => Partial<StoredOrders>,
    ): Promise<void> {
      return enqueueStorageTask(async () => {
        const accountHolder = wallet.getState().people.find(({ isOwn }) => isOwn);
        const stored = await readOrders(services.records, accountId, accountHolder);
        const updated = { ...stored, ...getChanges(stored) };
        const hasChanged = JSON.stringify(updated) !== JSON.stringify(stored);
        if (hasChanged) await writeOrders(services.records, accountId, updated);
        const storedEntries = updated.unfinishedOrders.map((order) => [order.id, order] as const);
        const ordersById = new Map([...storedEntries, ...get().ordersById]);
        set({ ...updated, ordersById, loadStatus: 'loaded' });
      });
    }

    function saveOrders(orders: Order[]): Promise<void> {
      const entries = orders.map((order) => [order.id, order] as const);
      set({ ordersById: new Map([...get().ordersById, ...entries]) });
      return updateStored((stored) => mergeOrders(stored, orders, wallet.getState().credentials));
    }

    function filterOrdersInMemory(isKept: (order: KnownOrder) => boolean): void {
      set({ ordersById: new Map([...get().ordersById].filter(([, order]) => isKept(order))) });
    }

    async function erasePerson(removedId: string): Promise<void> {
      // A lost order may be the only record of a payment.
      const isKept = ({ customerId, isLost }: KnownOrder): boolean =>
        customerId !== removedId || isLost === true;
      await updateStored(({ carts, unfinishedOrders }) => ({
        carts: carts.filter(({ customerId }) => customerId !== removedId),
        unfinishedOrders: unfinishedOrders.filter(isKept),
      }));
      filterOrdersInMemory(isKept);
    }

    wallet.subscribe(({ removedCustomerIds }, previous) => {
      for (const { customerId } of previous.people) {
        const isRemoved = removedCustomerIds.includes(customerId);
        // If the write fails, screens still leave the person out, and signing out erases them.
        if (isRemoved) enqueueRequest(() => erasePerson(customerId)).catch(() => {});
      }
    });

    async function requestOrder(
      method: 'GET' | 'POST',
      path: string,
      body?: object,
    ): Promise<Order> {
      const order = await api.sendRequest({ method, path, body, responseSchema: orderSchema });
      if (order.status === 'fulfilled') void wallet.getState().syncWithServer();
      await saveOrders([order]);
      return order;
    }

    function cancelOrder(orderId: string): Promise<Order> {
      return requestOrder('POST', `/orders/${orderId}/cancel`);
    }

    // Reusing the id of an unconfirmed request makes a retry idempotent.
    async function sendOrder(cart: Cart): Promise<Order> {
      const id = get().unconfirmedOrder?.id ?? services.generateUuid();
      await updateStored(() => ({ unconfirmedOrder: { id, wasNotFound: false } }));
      try {
        const body = { ...buildRequestBody(cart), id, expectedTotal: calculateTotal(cart.items) };
        return await requestOrder('POST', '/orders', body);
      } catch (error) {
        if (classifyFailure(error).reason === 'refused') {
          await updateStored(() => ({ unconfirmedOrder: null }));
          // The cause may be a price or a credential that this phone does not know of yet.
          await Promise.allSettled([get().fetchProducts(), wallet.getState().syncWithServer()]);
        }
        throw error;
      }
    }

    async function placeOrder(cart: Cart): Promise<Order> {
      let order = await sendOrder(cart);
      // An earlier attempt did arrive, and the buyer has changed the cart since.
      if (!isOutcomeOf(order, cart)) order = await cancelOrder(order.id);
      if (!isOutcomeOf(order, cart)) {
        await updateStored((stored) => confirmOrder(stored, order));
        order = await sendOrder(cart);
      }
      await updateStored((stored) => confirmOrder(stored, order));
      return order;
    }

    async function saveUnknownOrder(orderId: string, cause: { isLost: boolean }): Promise<void> {
      await updateStored((stored) => recordUnknownOrder(stored, orderId, cause));
      // Replaced in one update, or the order's screen would remount and close its dialog.
      const lostOrder = get().unfinishedOrders.find(({ id }) => id === orderId);
      if (lostOrder) set({ ordersById: new Map(get().ordersById).set(orderId, lostOrder) });
      else filterOrdersInMemory(({ id }) => id !== orderId);
    }

    async function refreshOrder(orderId: string): Promise<Order> {
      try {
        return await requestOrder('GET', `/orders/${encodeURIComponent(orderId)}`);
      } catch (error) {
        if (isOrderUnavailable(error)) {
          await saveUnknownOrder(orderId, { isLost: hasErrorCode(error, 'unknown_order') });
        }
        throw error;
      }
    }

    async function fetchOrders(): Promise<void> {
      const { orders } = await api.sendRequest({
        method: 'GET',
        path: '/orders',
        responseSchema: rawOrdersResponseSchema,
      });
      await saveOrders(parseItems(orderSchema, orders).items);
      await updateStored(() => ({ hasFetchedOrders: true }));
    }

    return {
      ...NO_STORED_ORDERS,
      loadStatus: 'loading',
      products: null,
      unknownProductCount: 0,
      ordersById: new Map(),
      loadFromStorage: () => saveOrders([]).catch(() => set({ loadStatus: 'failed' })),
      // An order that cannot be refreshed stays listed, and its screen shows the failure.
      syncWithServer: scheduler.addTask(async () => {
        const requests = [
          ...listUnsettledIds(get(), wallet.getState().credentials).map(get().refreshOrder),
          ...(get().hasFetchedOrders ? [] : [get().fetchOrders()]),
        ];
        if (requests.length === 0) return 'skipped';
        const results = await Promise.allSettled(requests);
        const rejection = results.find((result) => result.status === 'rejected');
        return rejection ? classifyFailure(rejection.reason) : 'succeeded';
      }, signal),
      eraseFromStorage: () =>
        enqueueRequest(() => enqueueStorageTask(() => deleteOrders(services.records, accountId))),
      fetchProducts: async () => {
        const response = await services.api.sendRequest({
          method: 'GET',
          path: '/products',
          responseSchema: rawProductsResponseSchema,
        });
        const { items: products, unknownItems } = parseItems(productSchema, response.products);
        set({ products, unknownProductCount: unknownItems.length });
      },
      fetchOrders: () => enqueueRequest(fetchOrders),
      checkEligibility: async (cart) => {
        const { refusals } = await api.sendRequest({
          method: 'POST',
          path: '/eligibility',
          body: buildRequestBody(cart),
          responseSchema: eligibilityResponseSchema,
        });
        const namesCredential = refusals.some(({ credentialId }) => credentialId !== undefined);
        if (namesCredential) await wallet.getState().syncWithServer();
        return refusals;
      },
      addToCart: (addition) =>
        updateStored((stored) => {
          const keptItems = addition.items.reduce(
            (items, item) => listKeptItems(item, items, clock.getState().today),
            findCart(stored, addition.customerId)?.items ?? [],
          );
          return replaceCart(stored, { ...addition, items: [...keptItems, ...addition.items] });
        }),
      removeFromCart: (customerId, itemIndex) =>
        updateStored((stored) =>
          changeCartItems(stored, customerId, (items) => omitItem(items, itemIndex)),
        ),
      placeOrder: (cart) => enqueueRequest(() => placeOrder(cart)),
      refreshOrder: (orderId) => enqueueRequest(() => refreshOrder(orderId)),
      cancelOrder: (orderId) => enqueueRequest(() => cancelOrder(orderId)),
      acknowledgeOrder: (order) =>
        updateStored((stored) => {
          if (order.id === stored.unconfirmedOrder?.id) return confirmOrder(stored, order);
          return isOrderAbandoned(order) ? { unfinishedOrders: omitOrder(stored, order.id) } : {};
        }),
      dismissOrder: (orderId) =>
        updateStored((stored) => ({ unfinishedOrders: omitOrder(stored, orderId) })),
      restoreCart: (order) =>
        updateStored((stored) => {
          const cart = findCart(stored, order.customerId);
          return replaceCart(stored, {
            customerId: order.customerId,
            items: [...order.items, ...omitOrderedItems(cart?.items ?? [], order)],
            declaration: mergeDeclarations(cart?.declaration, order.declaration),
          });
        }),
    };
  });
}
