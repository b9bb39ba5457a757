import type { IncomingHttpHeaders } from 'node:http';

import { integerSchema, uuidSchema } from '@ptarmigan/domain/schemas';
import * as v from 'valibot';

export const paymentSchema = v.object({
  /** The processor's own identifier. */
  reference: v.pipe(v.string(), v.minLength(1), v.maxLength(200)),
  orderId: uuidSchema,
  /** In cents. */
  amount: integerSchema,
  currency: v.string(),
  status: v.picklist(['pending', 'paid', 'declined', 'cancelled', 'refunded']),
  /** Where the payment page posts the card. */
  formUrl: v.pipe(v.string(), v.url(), v.regex(/^https?:\/\//i)),
  /** A sentence for the payment page, such as which cards are accepted. */
  instructions: v.optional(v.string()),
});
export type Payment = v.InferOutput<typeof paymentSchema>;

export interface PaymentRequest extends Pick<Payment, 'orderId' | 'amount' | 'currency'> {
  returnUrl: string;
  noticeUrl: string;
}

/** The processor gave no usable answer. It may or may not have acted. */
export class ProcessorError extends Error {}

/**
 * An order has at most one payment. Every call is idempotent, resolves to the payment as it then
 * stands, and rejects only with a ProcessorError.
 */
export interface PaymentProcessor {
  createPayment: (request: PaymentRequest) => Promise<Payment>;
  getPayment: (orderId: string) => Promise<Payment>;
  /** Changes only a pending payment. */
  cancelPayment: (orderId: string) => Promise<Payment>;
  /** Changes only a paid payment. */
  refundPayment: (orderId: string) => Promise<Payment>;
  /** Returns null unless the notice is well formed and signed by the processor. */
  verifyNotice: (body: Buffer, headers: IncomingHttpHeaders) => Payment | null;
}
