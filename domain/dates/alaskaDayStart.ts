import { getAlaskaDate } from './alaskaTime';
import type { CalendarDate } from './calendarDate';

// Each new date costs a call to Intl, and a statewide query asks for the same few many times.
const timesByDate = new Map<CalendarDate, number>();

function computeDayStartTime(date: CalendarDate): number {
  const daylightMidnight = new Date(`${date}T08:00:00Z`);
  const standardMidnight = new Date(`${date}T09:00:00Z`);
  return (getAlaskaDate(daylightMidnight) === date ? daylightMidnight : standardMidnight).getTime();
}

/** The instant of midnight in America/Anchorage at which `date` begins. */
export function getAlaskaDayStart(date: CalendarDate): Date {
  const time = timesByDate.get(date) ?? computeDayStartTime(date);
  timesByDate.set(date, time);
  return new Date(time);
}
