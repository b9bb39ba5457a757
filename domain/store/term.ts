import * as v from 'valibot';

import {
  addDays,
  createCalendarDate,
  formatDate,
  formatMonthDay,
  getYear,
  type CalendarDate,
} from '../dates/calendarDate';
import { getRegulatoryYear, getRegulatoryYearEnd } from '../dates/regulatoryYear';
import { integerSchema } from '../schemas';
import { formatCount } from '../text/formatCount';

export const MAX_TERM_DAYS = 14;

export const termSchema = v.variant('type', [
  v.object({ type: v.picklist(['calendarYear', 'regulatoryYear', 'trappingYear', 'permanent']) }),
  v.object({
    type: v.literal('days'),
    dayCount: v.pipe(integerSchema, v.minValue(1), v.maxValue(MAX_TERM_DAYS)),
  }),
]);
export type Term = v.InferOutput<typeof termSchema>;

/** Both dates count in full. `validTo` is null if the period has no end. */
export interface ValidityPeriod {
  validFrom: CalendarDate;
  validTo: CalendarDate | null;
}

/** From 1 November, the first day of next year's annual products. Null before then. */
export function getAdvanceStartDate(today: CalendarDate): CalendarDate | null {
  const year = getYear(today);
  return today >= createCalendarDate(year, 11, 1) ? createCalendarDate(year + 1, 1, 1) : null;
}

/** The period of a product issued `today`. It never starts earlier, whatever `startDate` is. */
export function getValidityPeriod(
  term: Term,
  today: CalendarDate,
  startDate: CalendarDate | null = null,
): ValidityPeriod {
  const validFrom = startDate !== null && startDate > today ? startDate : today;
  switch (term.type) {
    case 'calendarYear':
      return { validFrom, validTo: createCalendarDate(getYear(validFrom), 12, 31) };
    case 'regulatoryYear':
      return { validFrom: today, validTo: getRegulatoryYearEnd(getRegulatoryYear(today)) };
    case 'trappingYear':
      return { validFrom: today, validTo: createCalendarDate(getYear(today) + 1, 9, 30) };
    case 'permanent':
      return { validFrom: today, validTo: null };
    case 'days':
      return { validFrom, validTo: addDays(validFrom, term.dayCount - 1) };
  }
}

export function containsDate({ validFrom, validTo }: ValidityPeriod, date: CalendarDate): boolean {
  return validFrom <= date && (validTo === null || date <= validTo);
}

export function containsPeriod(outer: ValidityPeriod, inner: ValidityPeriod): boolean {
  if (!containsDate(outer, inner.validFrom)) return false;
  return inner.validTo === null ? outer.validTo === null : containsDate(outer, inner.validTo);
}

export function overlapsPeriod(left: ValidityPeriod, right: ValidityPeriod): boolean {
  return containsDate(left, right.validFrom) || containsDate(right, left.validFrom);
}

/** True if each day of `inner` is in one of `periods`. */
export function coversPeriod(periods: ValidityPeriod[], inner: ValidityPeriod): boolean {
  // A gap can begin only on the first day, or on the day after one of `periods` ends.
  const gapDates = periods.flatMap(({ validTo }) => (validTo === null ? [] : addDays(validTo, 1)));
  return [inner.validFrom, ...gapDates]
    .filter((date) => containsDate(inner, date))
    .every((date) => periods.some((period) => containsDate(period, date)));
}

/** Examples: `Jul 10 – Jul 16, 2027`, `Jul 10, 2027`, `No expiry`. */
export function formatPeriod({ validFrom, validTo }: ValidityPeriod): string {
  if (validTo === null) return 'No expiry';
  if (validFrom === validTo) return formatDate(validTo);
  const formatStart = getYear(validFrom) === getYear(validTo) ? formatMonthDay : formatDate;
  return `${formatStart(validFrom)} – ${formatDate(validTo)}`;
}

/** Examples: `Until Dec 31, 2027`, `7 days, you pick the start`, `Jul 10 – Jul 16, 2027`. */
export function formatTerm(
  term: Term,
  today: CalendarDate,
  startDate: CalendarDate | null = null,
): string {
  const period = getValidityPeriod(term, today, startDate);
  if (startDate !== null || period.validTo === null) return formatPeriod(period);
  if (term.type === 'days') return `${formatCount(term.dayCount, 'day')}, you pick the start`;
  return `Until ${formatDate(period.validTo)}`;
}

/** Every term that can be chosen. Example: `Until Dec 31, 2027, or all of 2028`. */
export function formatOfferedTerms(term: Term, today: CalendarDate): string {
  const isNextYearOffered = term.type === 'calendarYear' && getAdvanceStartDate(today) !== null;
  return formatTerm(term, today) + (isNextYearOffered ? `, or all of ${getYear(today) + 1}` : '');
}
