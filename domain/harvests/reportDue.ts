import * as v from 'valibot';

import {
  addDays,
  calendarDateSchema,
  createCalendarDate,
  getYear,
  type CalendarDate,
} from '../dates/calendarDate';
import { integerSchema } from '../schemas';

/** When a credential's report is due. */
export const reportDueSchema = v.variant('type', [
  v.object({ type: v.literal('daysAfterKill'), dayCount: integerSchema }),
  v.object({ type: v.literal('date'), date: calendarDateSchema }),
]);
export type ReportDue = v.InferOutput<typeof reportDueSchema>;

/** A product is sold year after year, so its rule can also name a day of each year. */
export const reportDueRuleSchema = v.variant('type', [
  ...reportDueSchema.options,
  v.object({ type: v.literal('annual'), month: integerSchema, day: integerSchema }),
]);
export type ReportDueRule = v.InferOutput<typeof reportDueRuleSchema>;

/** The deadline of a credential that starts on `validFrom`. It is never before that day. */
export function resolveReportDue(
  rule: ReportDueRule | null | undefined,
  validFrom: CalendarDate,
): ReportDue | null {
  if (!rule || (rule.type === 'date' && rule.date < validFrom)) return null;
  if (rule.type !== 'annual') return rule;
  const year = getYear(validFrom);
  const hasPassed = createCalendarDate(year, rule.month, rule.day) < validFrom;
  return {
    type: 'date',
    date: createCalendarDate(hasPassed ? year + 1 : year, rule.month, rule.day),
  };
}

/** Null if the deadline runs from a kill, and `killDate` is null. */
export function getReportDueDate(
  due: ReportDue,
  killDate: CalendarDate | null,
): CalendarDate | null {
  if (due.type === 'date') return due.date;
  return killDate === null ? null : addDays(killDate, due.dayCount);
}
