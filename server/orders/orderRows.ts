import { isTransitionAllowed } from '@ptarmigan/domain/store/orderStatus';
import { eq, inArray, type SQL } from 'drizzle-orm';

import { selectCarriedIds } from '../accounts/access';
import { customers } from '../customers/tables';
import type { Database, Transaction } from '../database/connection';
import { acquireLock } from '../database/locks';
import { orders, type OrderRow } from './tables';

/** An order belongs to its customer, so every account that carries them has access to it. */
export function isCarriedOrder(accountId: string): SQL {
  return inArray(orders.customerId, selectCarriedIds(accountId));
}

export async function loadCustomerName(db: Database, customerId: string): Promise<string> {
  const [customer] = await db
    .select({ name: customers.name })
    .from(customers)
    .where(eq(customers.id, customerId));
  if (!customer) throw new Error(`No customer has id ${customerId}.`);
  return customer.name;
}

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
