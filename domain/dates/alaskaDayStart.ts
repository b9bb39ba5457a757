import { millisecondsInHour } from 'date-fns/constants';

import { getMidnightOffsetHours } from './alaskaTime';
import { MILLISECONDS_PER_DAY, type CalendarDate } from './calendarDate';

function getMidnight(utcDayStart: number): Date {
  const offsetHours = getMidnightOffsetHours(utcDayStart / MILLISECONDS_PER_DAY);
  return new Date(utcDayStart + offsetHours * millisecondsInHour);
}

/** The instant of midnight in America/Anchorage at which `date` begins. */
export function getAlaskaDayStart(date: CalendarDate): Date {
  return getMidnight(Date.parse(date));
}

/** The instant at which the day after `date` begins. */
export function getAlaskaDayEnd(date: CalendarDate): Date {
  return getMidnight(Date.parse(date) + MILLISECONDS_PER_DAY);
}
