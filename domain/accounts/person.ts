import * as v from 'valibot';

import { calculateAge, calendarDateSchema, type CalendarDate } from '../dates/calendarDate';
import { residencySchema } from './user';

const ADULT_AGE = 18;

/** A customer record that an account carries. */
export const personSchema = v.object({
  customerId: v.string(),
  customerNumber: v.string(),
  name: v.string(),
  dob: calendarDateSchema,
  residency: residencySchema,
  /** The account is this record's holder. */
  isOwn: v.boolean(),
});
export type Person = v.InferOutput<typeof personSchema>;

/** An adult signs their own name, and is asked before another account carries their record. */
export function isAdult(dob: CalendarDate, today: CalendarDate): boolean {
  return calculateAge(dob, today) >= ADULT_AGE;
}
