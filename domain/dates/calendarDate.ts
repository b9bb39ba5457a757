import * as v from 'valibot';

/** A `YYYY-MM-DD` string. Calendar dates compare correctly with `<` and `>`. */
export type CalendarDate = string;

const DATE_MESSAGE = 'Enter a real date.';

// `v.isoDate` accepts 31 days in every month. Date moves an excess day into the next month.
function isDayInMonth(date: CalendarDate): boolean {
  return new Date(date).getUTCDate() === Number(date.slice(8));
}

export const calendarDateSchema = v.pipe(
  v.string(DATE_MESSAGE),
  v.isoDate(DATE_MESSAGE),
  v.check(isDayInMonth, DATE_MESSAGE),
  v.check((date) => date >= '1900-01-01', 'Enter a date in 1900 or later.'),
);

export const MILLISECONDS_PER_DAY = 86_400_000;

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

export function isCalendarDate(value: unknown): value is CalendarDate {
  return v.is(calendarDateSchema, value);
}

/** `month` is 1 to 12. The result is not validated: check it with `isCalendarDate`. */
export function createCalendarDate(year: number, month: number, day: number): CalendarDate {
  const padNumber = (value: number, width: number): string => String(value).padStart(width, '0');
  return `${padNumber(year, 4)}-${padNumber(month, 2)}-${padNumber(day, 2)}`;
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

// Date.parse reads a date-only string as UTC, so this arithmetic never meets a clock change.
export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return (Date.parse(end) - Date.parse(start)) / MILLISECONDS_PER_DAY;
}

/** Age in whole years. Someone born on 29 February gains a year on 1 March in common years. */
export function calculateAge(birthDate: CalendarDate, today: CalendarDate): number {
  const hasHadBirthday = today.slice(5) >= birthDate.slice(5);
  return getYear(today) - getYear(birthDate) - (hasHadBirthday ? 0 : 1);
}

/** Example: `Jan 1`. */
export function formatMonthDay(date: CalendarDate): string {
  return `${MONTH_NAMES[Number(date.slice(5, 7)) - 1]} ${Number(date.slice(8, 10))}`;
}

/** Example: `Jan 1, 1975`. */
export function formatDate(date: CalendarDate): string {
  return `${formatMonthDay(date)}, ${getYear(date)}`;
}
