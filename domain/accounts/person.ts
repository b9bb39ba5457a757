import * as v from 'valibot';

import { calculateAge, calendarDateSchema, type CalendarDate } from '../dates/calendarDate';
import { residencySchema } from './user';

const ADULT_AGE = 18;
/** How many records an account can carry, its own included. */
export const MAX_PEOPLE = 8;

/** A record's one holder is the account that has it as its own. Other accounts are carriers. */
export type AccessRole = 'holder' | 'carrier';

/** A customer record that an account carries. */
export const personSchema = v.object({
  customerId: v.string(),
  /** Empty if the phone's list of people is damaged. */
  customerNumber: v.string(),
  name: v.string(),
  dob: calendarDateSchema,
  residency: residencySchema,
  /** The account is this record's holder. */
  isOwn: v.boolean(),
  /** Such a record can be corrected or dropped while it is empty. */
  isStartedInApp: v.optional(v.boolean(), false),
});
export type Person = v.InferOutput<typeof personSchema>;

/** An adult signs their own name, and is asked before another account carries their record. */
export function isAdult(dob: CalendarDate, today: CalendarDate): boolean {
  return calculateAge(dob, today) >= ADULT_AGE;
}

const carrierSchema = v.object({
  accountId: v.string(),
  email: v.string(),
  /** The name on the carrier's own record. */
  name: v.nullable(v.string()),
});
export type Carrier = v.InferOutput<typeof carrierSchema>;

export const carriersResponseSchema = v.object({ carriers: v.array(carrierSchema) });
