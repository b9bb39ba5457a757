import * as v from 'valibot';

import { timestampSchema } from '../api';
import { calendarDateSchema } from '../dates/calendarDate';
import { uuidSchema } from '../schemas';
import { dispositionSchema } from './reportTerms';

/** Marks a ticket, tag or hunt permit as filled, at the kill. The report follows separately. */
export const validationRequestSchema = v.object({
  /** Generated on the phone, and the idempotency key. */
  id: uuidSchema,
  credentialId: uuidSchema,
  /** The date of the kill. */
  date: calendarDateSchema,
  /** When the phone recorded it. */
  validatedAt: timestampSchema,
});
export type ValidationRequest = v.InferOutput<typeof validationRequestSchema>;

export const validationResponseSchema = v.object({
  ...validationRequestSchema.entries,
  customerId: v.string(),
  disposition: dispositionSchema,
});
export type ValidationResponse = v.InferOutput<typeof validationResponseSchema>;

/** A validation on the phone that made it. */
export const validationSchema = v.object({
  ...validationResponseSchema.entries,
  /** Identifies the credential to the user after it has left the wallet. */
  credentialName: v.string(),
  state: v.picklist(['pending', 'submitted', 'rejected']),
  /** The server's reason for a rejection. */
  error: v.nullable(v.string()),
  errorCode: v.optional(v.string()),
});
export type Validation = v.InferOutput<typeof validationSchema>;
