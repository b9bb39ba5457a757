import { isTransitionAllowed } from '@ptarmigan/domain/store/orderStatus';
import { eq } from 'drizzle-orm';

import type { Database, Transaction } from '../database/connection';
import { acquireLock } from '../database/locks';
import { orders, type OrderRow } from './tables';

/** Every change to a customer's orders holds this lock, so changes never interleave. */
export function lockCustomerOrders(transaction: Transaction, customerId: string): Promise<void> {
  return acquireLock(transaction, `orders:${customerId}`);
}

/** Reads the order again under its customer's lock, and runs `changeOrder` in that transaction. */
export function runOrderTransaction(
  db: Database,
  { id, customerId }: OrderRow,
  changeOrder: (transaction: Transaction, order: OrderRow) => Promise<OrderRow>,
): Promise<OrderRow> {
  return db.transaction(async (transaction) => {
    await lockCustomerOrders(transaction, customerId);
    const [order] = await transaction.select().from(orders).where(eq(orders.id, id));
    if (!order) throw new Error(`No order has id ${id}.`);
    return changeOrder(transaction, order);
  });
}

/** `order` must have been read under its customer's lock. */
export async function updateOrder(
  transaction: Transaction,
  order: OrderRow,
  changes: Partial<OrderRow>,
): Promise<OrderRow> {
  if (changes.status && !isTransitionAllowed(order, changes.status)) {
    throw new Error(`Order ${order.id} cannot change from ${order.status} to ${changes.status}.`);
  }
  await transaction.update(orders).set(changes).where(eq(orders.id, order.id));
  return { ...order, ...changes };
}
