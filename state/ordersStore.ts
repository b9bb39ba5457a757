import {
  eligibilityResponseSchema,
  mergeDeclarations,
  orderSchema,
  type CartItem,
  type Declaration,
  type Order,
  type Refusal,
} from '@ptarmigan/domain/store/order';
import { isOrderOpen } from '@ptarmigan/domain/store/orderStatus';
import { productsResponseSchema, type Product } from '@ptarmigan/domain/store/product';
import type { EligibilityRequest } from '@ptarmigan/domain/store/requests';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '@/services/api/errors';
import { createTaskQueue } from '@/services/concurrency';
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
  /** The orders that the server has returned since launch. */
  ordersById: ReadonlyMap<string, Order>;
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

function omitOrderedItems(cartItems: CartItem[], order: Order): CartItem[] {
  return cartItems.filter((cartItem) => !order.items.some(({ id }) => id === cartItem.id));
}

function getStoredChanges(
  stored: StoredOrders,
  requestedId: string,
  order: Order,
): Partial<StoredOrders> {
  const otherIds = stored.openOrderIds.filter((id) => id !== order.id);
  const openOrderIds = isOrderOpen(order) ? [...otherIds, order.id].sort() : otherIds;
  if (stored.unconfirmedOrderId !== requestedId) return { openOrderIds };
  const cartItems = omitOrderedItems(stored.cartItems, order);
  return { openOrderIds, cartItems, unconfirmedOrderId: null };
}

export function createOrdersStore(
  { services, accountId, api }: AccountStoreDependencies,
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
        set({ ...updated, loadStatus: 'loaded' });
      });
    }

    async function requestOrder(
      orderId: string,
      request: { method: 'GET' | 'POST'; path: string; body?: unknown },
    ): Promise<Order> {
      const order = await api.sendRequest({ ...request, responseSchema: orderSchema });
      if (order.status === 'fulfilled') void wallet.getState().syncWithServer();
      set({ ordersById: new Map(get().ordersById).set(order.id, order) });
      await updateStored((stored) => getStoredChanges(stored, orderId, order));
      return order;
    }

    async function placeOrder(items: CartItem[], declaration: Declaration): Promise<Order> {
      // Reusing the id of an unanswered request makes the retry idempotent.
      const id = get().unconfirmedOrderId ?? services.generateUuid();
      await updateStored(() => ({ unconfirmedOrderId: id, declaration }));
      const body = { id, ...buildRequestBody(items, declaration) };
      return requestOrder(id, { method: 'POST', path: '/orders', body });
    }

    async function refreshOrder(orderId: string): Promise<Order> {
      try {
        const path = `/orders/${encodeURIComponent(orderId)}`;
        return await requestOrder(orderId, { method: 'GET', path });
      } catch (error) {
        if (isUnknownOrder(error)) {
          await updateStored(({ unconfirmedOrderId, openOrderIds }) => ({
            unconfirmedOrderId: unconfirmedOrderId === orderId ? null : unconfirmedOrderId,
            openOrderIds: openOrderIds.filter((id) => id !== orderId),
          }));
        }
        throw error;
      }
    }

    return {
      ...NO_STORED_ORDERS,
      loadStatus: 'loading',
      products: null,
      ordersById: new Map(),
      loadFromStorage: () =>
        enqueueStorageTask(async () => {
          set({ ...(await readOrders(services.records, accountId)), loadStatus: 'loaded' });
        }).catch(() => set({ loadStatus: 'failed' })),
      syncWithServer: async () => {
        const orderIds = [get().unconfirmedOrderId, ...get().openOrderIds];
        // An order that cannot be refreshed stays listed, and its screen shows the failure.
        await Promise.allSettled(orderIds.filter((id) => id !== null).map(get().refreshOrder));
      },
      eraseFromStorage: () =>
        enqueueRequest(() => enqueueStorageTask(() => deleteOrders(services.records, accountId))),
      fetchProducts: async () => {
        const { products } = await services.api.sendRequest({
          method: 'GET',
          path: '/products',
          responseSchema: productsResponseSchema,
        });
        set({ products });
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
