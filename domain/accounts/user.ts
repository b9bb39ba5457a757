import * as v from 'valibot';

import { timestampSchema } from '../api';
import { calendarDateSchema } from '../dates/calendarDate';
import { uuidSchema } from '../schemas';

/** Signed codes store an index into this list: append to it, and never reorder it. */
export const RESIDENCIES = ['resident', 'nonresident', 'alien'] as const;
export const residencySchema = v.picklist(RESIDENCIES, 'Choose the residency.');
export type Residency = v.InferOutput<typeof residencySchema>;

export const RESIDENCY_LABELS: Record<Residency, string> = {
  resident: 'Resident',
  nonresident: 'Nonresident',
  alien: 'Nonresident alien',
};

/** Every field after `authSubject` (the e-mail address) is null until a customer is linked. */
export const userSchema = v.object({
  id: uuidSchema,
  authSubject: v.string(),
  customerId: v.nullable(v.string()),
  customerNumber: v.nullable(v.string()),
  name: v.nullable(v.string()),
  dob: v.nullable(calendarDateSchema),
  residency: v.nullable(residencySchema),
  linkedAt: v.nullable(timestampSchema),
});
export type User = v.InferOutput<typeof userSchema>;

export const userResponseSchema = v.object({ user: userSchema });

export const sessionResponseSchema = v.object({
  token: v.pipe(v.string(), v.minLength(1)),
  user: userSchema,
  /** Sent with later sign-ins, it exempts this phone from the limits that strangers can reach. */
  phoneKey: v.string(),
});
export type SessionResponse = v.InferOutput<typeof sessionResponseSchema>;
