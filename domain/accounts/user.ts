import { z } from 'zod';

import { timestampSchema } from '../api';
import { calendarDateSchema } from '../dates/calendarDate';

/** Signed codes store an index into this list: append to it, and never reorder it. */
export const RESIDENCIES = ['resident', 'nonresident', 'alien'] as const;
export const residencySchema = z.enum(RESIDENCIES, 'Choose your residency.');
export type Residency = z.infer<typeof residencySchema>;

export const RESIDENCY_LABELS: Record<Residency, string> = {
  resident: 'Resident',
  nonresident: 'Nonresident',
  alien: 'Nonresident alien',
};

/** Every field after `authSubject` (the e-mail address) is null until a customer is linked. */
export const userSchema = z.object({
  id: z.uuid(),
  authSubject: z.string(),
  customerId: z.string().nullable(),
  customerNumber: z.string().nullable(),
  name: z.string().nullable(),
  dob: calendarDateSchema.nullable(),
  residency: residencySchema.nullable(),
  linkedAt: timestampSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const userResponseSchema = z.object({ user: userSchema });

export const sessionResponseSchema = z.object({ token: z.string().min(1), user: userSchema });
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
