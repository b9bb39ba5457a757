import * as v from 'valibot';

import { residencySchema } from '../accounts/user';
import { timestampSchema } from '../api';
import { calendarDateSchema, getYear, type CalendarDate } from '../dates/calendarDate';
import { finiteNumberSchema, integerSchema } from '../schemas';
import { ORDER_STATUSES, REFUND_STATUSES } from './orderStatus';
import { productSchema, type Product } from './product';

/** What the buyer stated and signed. requests.ts validates it as input. */
const declarationSchema = v.object({
  residency: residencySchema,
  residencyYears: v.nullish(finiteNumberSchema),
  permanentId: v.nullish(v.string()),
  signature: v.string(),
});
export type Declaration = v.InferOutput<typeof declarationSchema>;

/** One declaration covers a whole cart, so it keeps the answers that earlier items needed. */
export function mergeDeclarations(
  earlier: Declaration | undefined,
  later: Declaration,
): Declaration {
  return {
    ...later,
    residencyYears: later.residencyYears ?? earlier?.residencyYears,
    permanentId: later.permanentId ?? earlier?.permanentId,
  };
}

/** `startDate` is null, except for a short term and for next year's annual product. */
const cartItemSchema = v.object({
  ...productSchema.entries,
  startDate: v.nullable(calendarDateSchema),
});
export type CartItem = v.InferOutput<typeof cartItemSchema>;

/** An annual product takes only the year from `startDate`. */
export function createCartItem(product: Product, startDate: CalendarDate | null): CartItem {
  if (product.term.type === 'days') return { ...product, startDate };
  const year = startDate === null ? product.year : getYear(startDate);
  const isInAdvance = product.term.type === 'calendarYear' && year > product.year;
  return { ...product, startDate: isInAdvance ? `${year}-01-01` : null };
}

type ItemChoice = Pick<CartItem, 'id' | 'startDate'>;

/** Compares the products, their quantities and their start dates. */
export function hasSameItems(left: ItemChoice[], right: ItemChoice[]): boolean {
  const serializeItems = (items: ItemChoice[]): string =>
    JSON.stringify(items.map(({ id, startDate }) => `${id} ${startDate}`).sort());
  return serializeItems(left) === serializeItems(right);
}

/** What will become one order, for one person. */
export const cartSchema = v.object({
  customerId: v.string(),
  /** The products as they were when the buyer chose them. */
  items: v.array(cartItemSchema),
  declaration: declarationSchema,
});
export type Cart = v.InferOutput<typeof cartSchema>;

export const orderSchema = v.object({
  id: v.string(),
  /** The account that placed it. */
  userId: v.string(),
  /** The person whose order it is. */
  customerId: v.string(),
  customerName: v.string(),
  /** The products as they were when the order was placed. */
  items: v.array(cartItemSchema),
  total: v.pipe(integerSchema, v.description('In cents.')),
  status: v.picklist(ORDER_STATUSES),
  refundStatus: v.nullable(v.picklist(REFUND_STATUSES)),
  paymentRef: v.nullable(v.string()),
  /** The hosted payment page, while the order awaits payment. */
  paymentUrl: v.nullable(v.string()),
  /** Signed at `createdAt`. */
  declaration: declarationSchema,
  credentialIds: v.array(v.string()),
  createdAt: timestampSchema,
  paidAt: v.nullable(timestampSchema),
});
export type Order = v.InferOutput<typeof orderSchema>;

export const ordersResponseSchema = v.object({ orders: v.array(orderSchema) });

/** The response as the phone reads it: each order is parsed later, by itself. */
export const rawOrdersResponseSchema = v.object({ orders: v.array(v.unknown()) });

/** Why something cannot be ordered. */
const refusalSchema = v.object({
  code: v.string(),
  message: v.string(),
  /** Absent if the refusal concerns the whole order. */
  itemIndex: v.optional(integerSchema),
  /** The form field that the buyer can correct. */
  field: v.optional(v.string()),
  /** The credential or open order that the item would duplicate. */
  credentialId: v.optional(v.string()),
  orderId: v.optional(v.string()),
  /** The product to get instead. */
  productId: v.optional(v.string()),
});
export type Refusal = v.InferOutput<typeof refusalSchema>;

export const eligibilityResponseSchema = v.object({
  eligible: v.boolean(),
  total: v.pipe(integerSchema, v.description('In cents.')),
  refusals: v.array(refusalSchema),
});
