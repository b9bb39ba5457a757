import { parseDateText } from '@ptarmigan/domain/dates/parseDateText';
import type { ReportDueRule } from '@ptarmigan/domain/harvests/reportDue';

import type { CsvRow } from '../imports/csvRow';

// Not a leap year, so that a day which passes exists in every year.
const SAMPLE_YEAR = 2001;

/** Reads days after the kill ("15 days"), a day of each year ("Aug 15") or a date. */
export function parseReportDue(row: CsvRow, column: string): ReportDueRule {
  const text = row.getText(column);
  const dayCountText = /^(\d{1,3})(?:[.,]0+)?(?:[\s-]*days?)?$/i.exec(text)?.[1];
  if (dayCountText !== undefined) return { type: 'daysAfterKill', dayCount: Number(dayCountText) };
  if (/\d{4}/.test(text)) return { type: 'date', date: row.getDate(column) };

  const hasMonthName = /[a-z]{3}/i.test(text);
  const date = hasMonthName ? parseDateText(`${text} ${SAMPLE_YEAR}`, 'monthFirst') : null;
  if (date === null) {
    throw row.createError(column, `"${text}" is not like "15 days", "Aug 15" or "2027-08-15"`);
  }
  return { type: 'annual', month: Number(date.slice(5, 7)), day: Number(date.slice(8)) };
}
