import type { CalendarDate } from '@ptarmigan/domain/dates/calendarDate';
import { parseItems } from '@ptarmigan/domain/schemas';
import {
  createCartItem,
  eligibilityResponseSchema,
  mergeDeclarations,
  orderSchema,
  type CartItem,
  type Declaration,
  type Order,
  type Refusal,
} from '@ptarmigan/domain/store/order';
import { isOrderFinished } from '@ptarmigan/domain/store/orderStatus';
import {
  productSchema,
  rawProductsResponseSchema,
  type Product,
} from '@ptarmigan/domain/store/product';
import type { EligibilityRequest } from '@ptarmigan/domain/store/requests';
import { getValidityPeriod } from '@ptarmigan/domain/store/term';
import { compareText } from '@ptarmigan/domain/text/compareText';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '@/services/api/errors';
import { createTaskQueue } from '@/services/concurrency';
import { classifyFailure } from '@/services/failure';
import {
  deleteOrders,
  NO_STORED_ORDERS,
  readOrders,
  writeOrders,
  type StoredOrders,
} from '@/services/storage/ordersStorage';

import type { AccountStoreDependencies, AccountStoreLifecycle } from './lifecycle';
import type { WalletStore } from './walletStore';

/** Actions reject with the error to show. */
export interface OrdersState extends StoredOrders, AccountStoreLifecycle {
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** Null until fetched. Not stored, because nothing can be bought offline. */
  products: Product[] | null;
  /** How many more products are on sale that only a newer version of the app can read. */
  unknownProductCount: number;
  /** `unfinishedOrders`, and every order that the server has returned since launch. */
  ordersById: ReadonlyMap<string, Order>;
  /** Also updates the cart's copies of the products. */
  fetchProducts: () => Promise<void>;
  checkEligibility: (items: CartItem[], declaration: Declaration) => Promise<Refusal[]>;
  addToCart: (items: CartItem[], declaration: Declaration) => Promise<void>;
  setCartItems: (cartItems: CartItem[]) => Promise<void>;
  /** Resolves to an earlier open order instead, if one has any of the same products. */
  placeOrder: (items: CartItem[], declaration: Declaration) => Promise<Order>;
  refreshOrder: (orderId: string) => Promise<Order>;
  cancelOrder: (orderId: string) => Promise<Order>;
  /** Puts the items of a failed or cancelled order back in the cart. */
  restoreCart: (order: Order) => Promise<void>;
}

export type OrdersStore = StoreApi<OrdersState>;

export function isUnknownOrder(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'unknown_order';
}

function buildRequestBody(items: CartItem[], declaration: Declaration): EligibilityRequest {
  return {
    ...declaration,
    items: items.map(({ id, startDate }) => ({ productId: id, startDate })),
  };
}

// A start date that has passed in the cart is shown as today, so it is also ordered as today.
function updateStartDate(item: CartItem, today: CalendarDate): CartItem {
  return createCartItem(item, getValidityPeriod(item.term, today, item.startDate).validFrom);
}

function omitOrderedItems(cartItems: CartItem[], order: Order): CartItem[] {
  return cartItems.filter((cartItem) => !order.items.some(({ id }) => id === cartItem.id));
}

function getStoredChanges(
  stored: StoredOrders,
  requestedId: string,
  order: Order,
  isFinished: boolean,
): Partial<StoredOrders> {
  const otherOrders = stored.unfinishedOrders.filter(({ id }) => id !== order.id);
  const unfinishedOrders = isFinished
    ? otherOrders
    : [...otherOrders, order].sort((left, right) => compareText(left.createdAt, right.createdAt));
  if (stored.unconfirmedOrderId !== requestedId) return { unfinishedOrders };
  const cartItems = omitOrderedItems(stored.cartItems, order);
  return { unfinishedOrders, cartItems, unconfirmedOrderId: null };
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
        const stored = await readOrders(services.records, accountId);
        const updated = { ...stored, ...getChanges(stored) };
        const hasChanged = JSON.stringify(updated) !== JSON.stringify(stored);
        if (hasChanged) await writeOrders(services.records, accountId, updated);
        const storedEntries = updated.unfinishedOrders.map((order) => [order.id, order] as const);
        const ordersById = new Map([...storedEntries, ...get().ordersById]);
        set({ ...updated, ordersById, loadStatus: 'loaded' });
      });
    }

    async function requestOrder(
      orderId: string,
      request: { method: 'GET' | 'POST'; path: string; body?: unknown },
    ): Promise<Order> {
      const order = await api.sendRequest({ ...request, responseSchema: orderSchema });
      if (order.status === 'fulfilled') void wallet.getState().syncWithServer();
      set({ ordersById: new Map(get().ordersById).set(order.id, order) });
      const isFinished = isOrderFinished(order, wallet.getState().credentials);
      await updateStored((stored) => getStoredChanges(stored, orderId, order, isFinished));
      return order;
    }

    async function sendOrder(
      id: string,
      items: CartItem[],
      declaration: Declaration,
    ): Promise<Order> {
      await updateStored(() => ({ unconfirmedOrderId: id, declaration }));
      const datedItems = items.map((item) => updateStartDate(item, clock.getState().today));
      const body = { id, ...buildRequestBody(datedItems, declaration) };
      return requestOrder(id, { method: 'POST', path: '/orders', body });
    }

    async function placeOrder(items: CartItem[], declaration: Declaration): Promise<Order> {
      const { unconfirmedOrderId } = get();
      if (unconfirmedOrderId !== null) {
        // Reusing the id of an unanswered request makes a retry idempotent. If that request was
        // for other products and did arrive, the server returns its order, and `items` need a new id.
        const order = await sendOrder(unconfirmedOrderId, items, declaration);
        if (omitOrderedItems(items, order).length < items.length) return order;
      }
      return sendOrder(services.generateUuid(), items, declaration);
    }

    async function refreshOrder(orderId: string): Promise<Order> {
      try {
        const path = `/orders/${encodeURIComponent(orderId)}`;
        return await requestOrder(orderId, { method: 'GET', path });
      } catch (error) {
        if (isUnknownOrder(error)) {
          await updateStored(({ unconfirmedOrderId, unfinishedOrders }) => ({
            unconfirmedOrderId: unconfirmedOrderId === orderId ? null : unconfirmedOrderId,
            unfinishedOrders: unfinishedOrders.filter(({ id }) => id !== orderId),
          }));
          set({ ordersById: new Map([...get().ordersById].filter(([id]) => id !== orderId)) });
        }
        throw error;
      }
    }

    return {
      ...NO_STORED_ORDERS,
      loadStatus: 'loading',
      products: null,
      unknownProductCount: 0,
      ordersById: new Map(),
      loadFromStorage: () => updateStored(() => ({})).catch(() => set({ loadStatus: 'failed' })),
      // An order that cannot be refreshed stays listed, and its screen shows the failure.
      syncWithServer: scheduler.addTask(async () => {
        const orderIds = [get().unconfirmedOrderId, ...get().unfinishedOrders.map(({ id }) => id)];
        const requests = orderIds.filter((id) => id !== null).map(get().refreshOrder);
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
        await updateStored(({ cartItems }) => ({
          cartItems: cartItems.map((item) =>
            createCartItem(products.find(({ id }) => id === item.id) ?? item, item.startDate),
          ),
        }));
      },
      checkEligibility: async (items, declaration) => {
        const { refusals } = await api.sendRequest({
          method: 'POST',
          path: '/eligibility',
          body: buildRequestBody(items, declaration),
          responseSchema: eligibilityResponseSchema,
        });
        return refusals;
      },
      addToCart: (items, declaration) =>
        updateStored(({ cartItems }) => ({ cartItems: [...cartItems, ...items], declaration })),
      setCartItems: (cartItems) => updateStored(() => ({ cartItems })),
      placeOrder: (items, declaration) => enqueueRequest(() => placeOrder(items, declaration)),
      refreshOrder: (orderId) => enqueueRequest(() => refreshOrder(orderId)),
      cancelOrder: (orderId) =>
        enqueueRequest(() =>
          requestOrder(orderId, { method: 'POST', path: `/orders/${orderId}/cancel` }),
        ),
      restoreCart: (order) =>
        updateStored(({ cartItems, declaration }) => ({
          cartItems: [...order.items, ...omitOrderedItems(cartItems, order)],
          declaration: mergeDeclarations(declaration, order.declaration),
        })),
    };
  });
}
