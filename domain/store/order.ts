import { z } from 'zod';

import { residencySchema } from '../accounts/user';
import { timestampSchema } from '../api';
import { calendarDateSchema, type CalendarDate } from '../dates/calendarDate';
import { ORDER_STATUSES } from './orderStatus';
import { productSchema, type Product } from './product';

/** What the buyer stated and signed. requests.ts validates it as input. */
export const declarationSchema = z.object({
  residency: residencySchema,
  residencyYears: z.number().nullish(),
  permanentId: z.string().nullish(),
  signature: z.string(),
});
export type Declaration = z.infer<typeof declarationSchema>;

/** One declaration covers a whole cart, so it keeps the answers that earlier items needed. */
export function mergeDeclarations(earlier: Declaration | null, later: Declaration): Declaration {
  return {
    ...later,
    residencyYears: later.residencyYears ?? earlier?.residencyYears,
    permanentId: later.permanentId ?? earlier?.permanentId,
  };
}

/** `startDate` is null unless the buyer chooses when the term starts. */
export const cartItemSchema = productSchema.extend({ startDate: calendarDateSchema.nullable() });
export type CartItem = z.infer<typeof cartItemSchema>;

export function createCartItem(product: Product, startDate: CalendarDate | null): CartItem {
  return { ...product, startDate: product.term.type === 'days' ? startDate : null };
}

export const orderSchema = z.object({
  id: z.string(),
  userId: z.string(),
  /** The products as they were when the order was placed. */
  items: z.array(cartItemSchema),
  total: z.int().describe('In cents.'),
  status: z.enum(ORDER_STATUSES),
  paymentRef: z.string().nullable(),
  /** The hosted payment page, while the order awaits payment. */
  paymentUrl: z.string().nullable(),
  /** Signed at `createdAt`. */
  declaration: declarationSchema,
  credentialIds: z.array(z.string()),
  createdAt: timestampSchema,
  paidAt: timestampSchema.nullable(),
});
export type Order = z.infer<typeof orderSchema>;

/** Why something cannot be ordered. */
const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** Absent if the refusal concerns the whole order. */
  itemIndex: z.int().optional(),
  /** The form field that the buyer can correct. */
  field: z.string().optional(),
  /** The credential or open order that the item would duplicate. */
  credentialId: z.string().optional(),
  orderId: z.string().optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;

export const eligibilityResponseSchema = z.object({
  eligible: z.boolean(),
  total: z.int().describe('In cents.'),
  refusals: z.array(refusalSchema),
});
