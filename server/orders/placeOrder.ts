import { randomBytes } from 'node:crypto';

import { hasSameItems, type CartItem, type Refusal } from '@ptarmigan/domain/store/order';
import type { OrderRequest } from '@ptarmigan/domain/store/requests';
import { and, eq } from 'drizzle-orm';

import type { Transaction } from '../database/connection';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { assessOrder, listOpenOrders, type Buyer } from './assessOrder';
import { fulfilOrder } from './fulfilOrder';
import { isCarriedOrder, lockCustomerOrders, updateOrder } from './orderRows';
import { orders, type OrderRow } from './tables';

const PAYMENT_TOKEN_BYTE_COUNT = 32;

function createRefusalError(
  { code, message, itemIndex, field }: Refusal,
  items: CartItem[],
): HttpError {
  const item = itemIndex !== undefined && items.length > 1 ? items[itemIndex] : undefined;
  const fields = field === undefined ? undefined : { [field]: message };
  return new HttpError(422, code, item ? `${item.name}: ${message}` : message, { fields });
}

/** The account's order with the same id, or else its open order for exactly the same items. */
async function findRepeatedOrder(
  transaction: Transaction,
  { accountId, customerId }: Buyer,
  request: OrderRequest,
): Promise<OrderRow | undefined> {
  const [sameIdOrder] = await transaction
    .select()
    .from(orders)
    .where(
      and(eq(orders.id, request.id), eq(orders.accountId, accountId), isCarriedOrder(accountId)),
    );
  if (sameIdOrder) return sameIdOrder;

  const items = request.items.map(({ productId, startDate = null }) => ({
    id: productId,
    startDate,
  }));
  const openOrders = await listOpenOrders(transaction, customerId);
  return openOrders.find(
    (order) => order.accountId === accountId && hasSameItems(order.items, items),
  );
}

/** Does not call the processor: the payment page creates the payment. */
export function placeOrder(
  dependencies: ServerDependencies,
  buyer: Buyer,
  request: OrderRequest,
): Promise<OrderRow> {
  const { accountId, customerId } = buyer;
  const { id, residency, residencyYears, permanentId, signature } = request;

  return dependencies.db.transaction(async (transaction) => {
    await lockCustomerOrders(transaction, customerId);
    const repeatedOrder = await findRepeatedOrder(transaction, buyer, request);
    if (repeatedOrder) return repeatedOrder;

    const { items, total, refusals } = await assessOrder(dependencies, transaction, buyer, request);
    if (refusals[0]) throw createRefusalError(refusals[0], items);

    const now = dependencies.clock.getTime();
    const [order] = await transaction
      .insert(orders)
      .values({
        id,
        accountId,
        customerId,
        status: 'created',
        items,
        total,
        declaration: { residency, residencyYears, permanentId, signature },
        paymentToken: randomBytes(PAYMENT_TOKEN_BYTE_COUNT).toString('base64url'),
        credentialIds: [],
        createdAt: now,
        sweptAt: now,
      })
      .onConflictDoNothing({ target: orders.id })
      .returning();
    if (!order) throw new HttpError(409, 'order_id_in_use', 'That order id is in use. Try again.');

    return total === 0
      ? fulfilOrder(dependencies, transaction, order)
      : updateOrder(transaction, order, { status: 'awaiting_payment' });
  });
}
