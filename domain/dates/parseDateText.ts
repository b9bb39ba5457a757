import { parse } from 'date-fns/parse';

import { createCalendarDate, isCalendarDate, type CalendarDate } from './calendarDate';

/** How to read an all-numeric date that ends with the year, such as `01/02/2027`. */
export type DateOrder = 'monthFirst' | 'dayFirst';

const NUMERIC_FORMATS: Record<DateOrder, string[]> = {
  monthFirst: ['M d yyyy', 'MMddyyyy'],
  dayFirst: ['d M yyyy', 'ddMMyyyy'],
};
const UNAMBIGUOUS_FORMATS = ['yyyy M d', 'MMMM d yyyy', 'd MMMM yyyy', 'yyyy MMMM d', 'yyyyMMdd'];

// Spreadsheets append a time to date cells. A non-midnight time with a zone is left in, and so
// refused, because it may fall on another date in Alaska.
const TIME_SUFFIX = /[T ]\s*(00:00(:00(\.0+)?)?Z|\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?\s*([AP]M)?)$/i;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;

function normalizeDateText(text: string): string {
  return text
    .trim()
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '')
    .replace(/(\d)(st|nd|rd|th)\b/i, '$1')
    .replace(/\bsept\b/i, 'sep')
    .replace(/[^a-z0-9]+/gi, ' ')
    .trim();
}

/** Reads a date as people type it. Returns null if it is not a real date with a four-digit year. */
export function parseDateText(text: string, order: DateOrder): CalendarDate | null {
  if (isCalendarDate(text)) return text;
  const normalizedText = normalizeDateText(text);
  // Without separators, only eight digits say where the month ends and the day begins.
  if (/^\d{1,7}$/.test(normalizedText)) return null;

  for (const format of [...NUMERIC_FORMATS[order], ...UNAMBIGUOUS_FORMATS]) {
    const parsed = parse(normalizedText, format, 0);
    if (Number.isNaN(parsed.getTime())) continue;
    const date = createCalendarDate(parsed.getFullYear(), parsed.getMonth() + 1, parsed.getDate());
    if (isCalendarDate(date)) return date;
  }
  return null;
}
