import { getAlaskaDate } from './alaskaTime';
import type { CalendarDate } from './calendarDate';

/** The instant of midnight in America/Anchorage at which `date` begins. */
export function getAlaskaDayStart(date: CalendarDate): Date {
  const daylightMidnight = new Date(`${date}T08:00:00Z`);
  const standardMidnight = new Date(`${date}T09:00:00Z`);
  return getAlaskaDate(daylightMidnight) === date ? daylightMidnight : standardMidnight;
}
