import * as v from 'valibot';

import { residencySchema } from '../accounts/user';
import { timestampSchema } from '../api';
import { calendarDateSchema, type CalendarDate } from '../dates/calendarDate';
import { finiteNumberSchema, integerSchema } from '../schemas';
import { ORDER_STATUSES } from './orderStatus';
import { productSchema, type Product } from './product';

/** What the buyer stated and signed. requests.ts validates it as input. */
export const declarationSchema = v.object({
  residency: residencySchema,
  residencyYears: v.nullish(finiteNumberSchema),
  permanentId: v.nullish(v.string()),
  signature: v.string(),
});
export type Declaration = v.InferOutput<typeof declarationSchema>;

/** One declaration covers a whole cart, so it keeps the answers that earlier items needed. */
export function mergeDeclarations(earlier: Declaration | null, later: Declaration): Declaration {
  return {
    ...later,
    residencyYears: later.residencyYears ?? earlier?.residencyYears,
    permanentId: later.permanentId ?? earlier?.permanentId,
  };
}

/** `startDate` is null unless the buyer chooses when the term starts. */
export const cartItemSchema = v.object({
  ...productSchema.entries,
  startDate: v.nullable(calendarDateSchema),
});
export type CartItem = v.InferOutput<typeof cartItemSchema>;

export function createCartItem(product: Product, startDate: CalendarDate | null): CartItem {
  return { ...product, startDate: product.term.type === 'days' ? startDate : null };
}

export const orderSchema = v.object({
  id: v.string(),
  userId: v.string(),
  /** The products as they were when the order was placed. */
  items: v.array(cartItemSchema),
  total: v.pipe(integerSchema, v.description('In cents.')),
  status: v.picklist(ORDER_STATUSES),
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
});
export type Refusal = v.InferOutput<typeof refusalSchema>;

export const eligibilityResponseSchema = v.object({
  eligible: v.boolean(),
  total: v.pipe(integerSchema, v.description('In cents.')),
  refusals: v.array(refusalSchema),
});
