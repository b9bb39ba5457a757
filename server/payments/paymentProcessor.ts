import type { IncomingHttpHeaders } from 'node:http';

import { z } from 'zod';

export const paymentSchema = z.object({
  /** The processor's own identifier. */
  reference: z.string().min(1).max(200),
  orderId: z.uuid(),
  /** In cents. */
  amount: z.int(),
  currency: z.string(),
  status: z.enum(['pending', 'paid', 'declined', 'cancelled', 'refunded']),
  /** Where the payment page posts the card. */
  formUrl: z.url({ protocol: /^https?$/ }),
  /** A sentence for the payment page, such as which cards are accepted. */
  instructions: z.string().optional(),
});
export type Payment = z.infer<typeof paymentSchema>;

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
