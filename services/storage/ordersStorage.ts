import type { Person } from '@ptarmigan/domain/accounts/person';
import { cartSchema, orderSchema } from '@ptarmigan/domain/store/order';
import * as v from 'valibot';

import { getAccountKey } from './accountKeys';
import type { RecordFormat, RecordStore } from './recordStore';

const knownOrderSchema = v.object({
  ...orderSchema.entries,
  /** It was paid, and the server no longer has it. */
  isLost: v.optional(v.boolean()),
});
export type KnownOrder = v.InferOutput<typeof knownOrderSchema>;

const storedOrdersSchema = v.object({
  /** One for each person. An emptied cart stays, so that its answers can be offered again. */
  carts: v.array(cartSchema),
  /**
   * An order that was sent, and whose outcome the buyer has not seen. The next request reuses its
   * id even if it `wasNotFound`, because a slow request can still arrive.
   */
  unconfirmedOrder: v.nullable(v.object({ id: v.string(), wasNotFound: v.boolean() })),
  /** As last answered, until its credentials arrive or the buyer has seen that it failed. */
  unfinishedOrders: v.array(knownOrderSchema),
  /** False until the orders from before this sign-in have been fetched. */
  hasFetchedOrders: v.boolean(),
});
export type StoredOrders = v.InferOutput<typeof storedOrdersSchema>;

export const NO_STORED_ORDERS: StoredOrders = {
  carts: [],
  unconfirmedOrder: null,
  unfinishedOrders: [],
  hasFetchedOrders: false,
};

// One record, so that items move from a cart to an order in a single write.
const ORDERS_FORMAT: RecordFormat<StoredOrders> = { version: 2, schema: storedOrdersSchema };

const version1Schema = v.object({
  cartItems: v.array(v.unknown()),
  declaration: v.unknown(),
  unconfirmedOrderId: v.nullable(v.string()),
  unfinishedOrders: v.array(v.looseObject({})),
});

/** In version 1, the cart and every order were those of the account's own record. */
function createMigration(accountHolder: Person | undefined): v.GenericSchema<unknown, unknown> {
  const { customerId = '', name: customerName = '' } = accountHolder ?? {};
  return v.pipe(
    version1Schema,
    v.transform(({ cartItems, declaration, unconfirmedOrderId, unfinishedOrders }) => ({
      ...NO_STORED_ORDERS,
      carts: declaration ? [{ customerId, items: cartItems, declaration }] : [],
      unconfirmedOrder: unconfirmedOrderId && { id: unconfirmedOrderId, wasNotFound: false },
      unfinishedOrders: unfinishedOrders.map((order) => ({
        ...order,
        customerId,
        customerName,
        refundStatus: null,
      })),
    })),
  );
}

function getOrdersKey(accountId: string): string {
  return getAccountKey(accountId, 'orders');
}

/** A corrupt record costs only the carts: the server finishes open orders by itself. */
export async function readOrders(
  records: RecordStore,
  accountId: string,
  accountHolder: Person | undefined,
): Promise<StoredOrders> {
  const format = { ...ORDERS_FORMAT, migrations: { 1: createMigration(accountHolder) } };
  const record = await records.readRecord(getOrdersKey(accountId), format);
  return record.status === 'found' ? record.value : NO_STORED_ORDERS;
}

export function writeOrders(
  records: RecordStore,
  accountId: string,
  storedOrders: StoredOrders,
): Promise<void> {
  return records.writeRecord(getOrdersKey(accountId), ORDERS_FORMAT, storedOrders);
}

export function deleteOrders(records: RecordStore, accountId: string): Promise<void> {
  return records.deleteRecords([getOrdersKey(accountId)]);
}
