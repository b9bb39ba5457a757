import { createCalendarDate, getYear, type CalendarDate } from './calendarDate';

/** Regulatory year 2026 runs from 1 July 2026 to 30 June 2027. */
export function getRegulatoryYear(date: CalendarDate): number {
  const year = getYear(date);
  return date >= getRegulatoryYearStart(year) ? year : year - 1;
}

export function getRegulatoryYearStart(regulatoryYear: number): CalendarDate {
  return createCalendarDate(regulatoryYear, 7, 1);
}

export function getRegulatoryYearEnd(regulatoryYear: number): CalendarDate {
  return createCalendarDate(regulatoryYear + 1, 6, 30);
}
