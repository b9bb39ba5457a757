import type { Cart, CartItem, Order } from '@ptarmigan/domain/store/order';
import {
  isOrderAbandoned,
  isOrderFinished,
  isOrderOpen,
} from '@ptarmigan/domain/store/orderStatus';
import { compareText } from '@ptarmigan/domain/text/compareText';

import type { StoredOrders } from '@/services/storage/ordersStorage';

type HeldCredentials = readonly { id: string }[];

export function findCart({ carts }: StoredOrders, customerId: string): Cart | undefined {
  return carts.find((cart) => cart.customerId === customerId);
}

export function replaceCart({ carts }: StoredOrders, cart: Cart): Partial<StoredOrders> {
  return { carts: [...carts.filter(({ customerId }) => customerId !== cart.customerId), cart] };
}

export function changeCartItems(
  stored: StoredOrders,
  customerId: string,
  changeItems: (items: CartItem[]) => CartItem[],
): Partial<StoredOrders> {
  const cart = findCart(stored, customerId);
  return cart ? replaceCart(stored, { ...cart, items: changeItems(cart.items) }) : {};
}

export function omitOrderedItems(items: CartItem[], order: Order): CartItem[] {
  return items.filter((item) => !order.items.some(({ id }) => id === item.id));
}

/** False once the buyer knows of `order` and its credentials are in the wallet. */
export function needsAttention(
  { unconfirmedOrder }: StoredOrders,
  order: Order,
  credentials: HeldCredentials,
): boolean {
  return (
    order.id === unconfirmedOrder?.id ||
    isOrderAbandoned(order) ||
    !isOrderFinished(order, credentials)
  );
}

/** Updates the unfinished orders from `orders`, and adds those that are open or unconfirmed. */
export function mergeOrders(
  stored: StoredOrders,
  orders: Order[],
  credentials: HeldCredentials,
): Partial<StoredOrders> {
  const ordersById = new Map(stored.unfinishedOrders.map((order) => [order.id, order]));
  for (const order of orders) {
    const isKnown = ordersById.has(order.id) || order.id === stored.unconfirmedOrder?.id;
    if (isKnown || isOrderOpen(order)) ordersById.set(order.id, order);
  }
  const unfinishedOrders = [...ordersById.values()]
    .filter((order) => needsAttention(stored, order, credentials))
    .sort((left, right) => compareText(left.createdAt, right.createdAt));
  return { unfinishedOrders };
}

export function omitOrder({ unfinishedOrders }: StoredOrders, orderId: string): Order[] {
  return unfinishedOrders.filter(({ id }) => id !== orderId);
}

/** Takes `order` as the outcome of the unconfirmed request, which moves its items out of the cart. */
export function confirmOrder(stored: StoredOrders, order: Order): Partial<StoredOrders> {
  const changes = isOrderAbandoned(order)
    ? { unfinishedOrders: omitOrder(stored, order.id) }
    : changeCartItems(stored, order.customerId, (items) => omitOrderedItems(items, order));
  return { ...changes, unconfirmedOrder: null };
}

/** Drops an order that the server refuses, unless it is lost and is the buyer's proof of a payment. */
export function recordUnknownOrder(
  { unconfirmedOrder, unfinishedOrders }: StoredOrders,
  orderId: string,
  { isLost }: { isLost: boolean },
): Partial<StoredOrders> {
  // The next checkout can reuse the id only if no order on the server has it.
  const reusableOrder = isLost ? { id: orderId, wasNotFound: true } : null;
  return {
    unconfirmedOrder: unconfirmedOrder?.id === orderId ? reusableOrder : unconfirmedOrder,
    unfinishedOrders: unfinishedOrders
      .filter(({ id, paidAt }) => id !== orderId || (isLost && paidAt !== null))
      .map((order) => (order.id === orderId ? { ...order, isLost } : order)),
  };
}

/** The orders whose state on the server may differ from the stored one. */
export function listUnsettledIds(
  { unconfirmedOrder, unfinishedOrders }: StoredOrders,
  credentials: HeldCredentials,
): string[] {
  const orderIds = unfinishedOrders
    .filter(({ isLost }) => !isLost)
    .filter((order) => !isOrderFinished(order, credentials) || order.refundStatus === 'due')
    .map(({ id }) => id);
  const isUnanswered =
    unconfirmedOrder !== null &&
    !unconfirmedOrder.wasNotFound &&
    !unfinishedOrders.some(({ id }) => id === unconfirmedOrder.id);
  return isUnanswered ? [unconfirmedOrder.id, ...orderIds] : orderIds;
}
