import { cartItemSchema, declarationSchema, orderSchema } from '@ptarmigan/domain/store/order';
import * as v from 'valibot';

import { getAccountKey } from './accountKeys';
import type { RecordFormat, RecordStore } from './recordStore';

const storedOrdersSchema = v.object({
  cartItems: v.array(cartItemSchema),
  /** What the buyer last stated and signed. */
  declaration: v.nullable(declarationSchema),
  /** The id of an order that was sent but not answered. The server may or may not have it. */
  unconfirmedOrderId: v.nullable(v.string()),
  /** As last answered, so that a payment can be shown offline until its credentials arrive. */
  unfinishedOrders: v.array(orderSchema),
});
export type StoredOrders = v.InferOutput<typeof storedOrdersSchema>;

export const NO_STORED_ORDERS: StoredOrders = {
  cartItems: [],
  declaration: null,
  unconfirmedOrderId: null,
  unfinishedOrders: [],
};

// One record, so that items move from the cart to an order in a single write.
const ORDERS_FORMAT: RecordFormat<StoredOrders> = { version: 1, schema: storedOrdersSchema };

function getOrdersKey(accountId: string): string {
  return getAccountKey(accountId, 'orders');
}

/** A corrupt record costs only the cart: the server finishes open orders by itself. */
export async function readOrders(records: RecordStore, accountId: string): Promise<StoredOrders> {
  const record = await records.readRecord(getOrdersKey(accountId), ORDERS_FORMAT);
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
