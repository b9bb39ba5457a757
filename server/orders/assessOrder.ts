import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import type { CalendarDate } from '@ptarmigan/domain/dates/calendarDate';
import { checkDeclaration } from '@ptarmigan/domain/store/checkDeclaration';
import { checkCart } from '@ptarmigan/domain/store/eligibility';
import {
  convertCredentialToHolding,
  convertItemToHolding,
  type Holding,
} from '@ptarmigan/domain/store/holdings';
import { createCartItem, type CartItem, type Refusal } from '@ptarmigan/domain/store/order';
import { OPEN_ORDER_STATUSES } from '@ptarmigan/domain/store/orderStatus';
import { calculateTotal, formatPrice } from '@ptarmigan/domain/store/price';
import type { EligibilityRequest } from '@ptarmigan/domain/store/requests';
import { and, eq, inArray } from 'drizzle-orm';

import { listProductsOnSale } from '../catalogue/products';
import { products } from '../catalogue/tables';
import { credentials } from '../credentials/tables';
import { lockCustomer } from '../customers/lockCustomer';
import type { Transaction } from '../database/connection';
import type { ServerDependencies } from '../dependencies';
import { orders, type OrderRow } from './tables';

export interface Buyer {
  accountId: string;
  /** The name on the account's own record, if it has one. */
  accountHolderName: string | undefined;
  /** The person to buy for, whom the account carries. */
  customerId: string;
}

interface Assessment {
  /** Empty if any requested product is not on sale. */
  items: CartItem[];
  total: number;
  refusals: Refusal[];
}

const PAYMENTS_UNAVAILABLE: Refusal = {
  code: 'payments_unavailable',
  message: 'This store does not take card payments yet. You can still get the free items.',
};

export function listOpenOrders(transaction: Transaction, customerId: string): Promise<OrderRow[]> {
  return transaction
    .select()
    .from(orders)
    .where(and(eq(orders.customerId, customerId), inArray(orders.status, OPEN_ORDER_STATUSES)));
}

async function loadHoldings(
  transaction: Transaction,
  customerId: string,
  today: CalendarDate,
): Promise<Holding[]> {
  const openOrders = await listOpenOrders(transaction, customerId);
  const credentialRows = await transaction
    .select({ credential: credentials, privileges: products.privileges })
    .from(credentials)
    .leftJoin(products, eq(products.code, credentials.productCode))
    .where(eq(credentials.customerId, customerId));
  return [
    ...credentialRows.map(({ credential, privileges }) =>
      convertCredentialToHolding({ ...credential, code: credential.productCode }, privileges),
    ),
    ...openOrders.flatMap(({ id, items }) =>
      items.map((item) => convertItemToHolding(item, today, id)),
    ),
  ];
}

/** Prices `request` from the catalogue, and lists every reason to refuse it. */
export async function assessOrder(
  { clock, payments }: ServerDependencies,
  transaction: Transaction,
  { customerId, accountHolderName }: Buyer,
  request: EligibilityRequest,
): Promise<Assessment> {
  const today = getAlaskaDate(clock.getTime());
  const productsOnSale = await listProductsOnSale(transaction, today);

  const items: CartItem[] = [];
  for (const [itemIndex, { productId, startDate }] of request.items.entries()) {
    const product = productsOnSale.find(({ id }) => id === productId);
    if (!product) {
      const message = `Item ${itemIndex + 1} in the cart is no longer on sale. Remove it to continue.`;
      return { items: [], total: 0, refusals: [{ code: 'not_on_sale', message, itemIndex }] };
    }
    items.push(createCartItem(product, startDate ?? null));
  }

  const customer = await lockCustomer(transaction, customerId, 'share');
  const holdings = await loadHoldings(transaction, customerId, today);
  const total = calculateTotal(items);
  const refusals = [
    ...checkCart(items, { ...customer, holdings, productsOnSale, today }),
    ...checkDeclaration(request, items, { customer, accountHolderName, today }),
  ];
  if (total !== (request.expectedTotal ?? total)) {
    const message = `A price has changed, and the total is now ${formatPrice(total)}.`;
    refusals.push({ code: 'price_changed', message });
  }
  if (total > 0 && payments === null) refusals.push(PAYMENTS_UNAVAILABLE);
  return { items, total, refusals };
}
