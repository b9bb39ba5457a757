import { millisecondsInHour } from 'date-fns/constants';

import { memoize } from '../memoize';
import {
  createCalendarDate,
  formatDate,
  MILLISECONDS_PER_DAY,
  type CalendarDate,
} from './calendarDate';

interface AlaskaTime {
  date: CalendarDate;
  /** 0 to 23. */
  hour: number;
  zone: 'AKST' | 'AKDT';
}

const STANDARD_OFFSET_HOURS = 9;
const DAYLIGHT_OFFSET_HOURS = 8;
/** A power of two that is less than the days between two clock changes. */
const OFFSET_INTERVAL_DAYS = 64;

let alaskaFormatter: Intl.DateTimeFormat | undefined;

// Only the digits are read, because punctuation and zone names differ between Intl implementations.
function convertToAlaskaTime(instant: Date): AlaskaTime {
  alaskaFormatter ??= new Intl.DateTimeFormat('en-US', {
    timeZone: 'America/Anchorage',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    hour12: false,
  });
  const formatted = alaskaFormatter.format(instant);
  const [month, day, year, hour] = (formatted.match(/\d+/g) ?? []).map(Number);
  if (month === undefined || day === undefined || year === undefined || hour === undefined) {
    throw new Error(`Expected month, day, year and hour from Intl, received "${formatted}".`);
  }
  const offsetHours = (instant.getUTCHours() - hour + 24) % 24;
  return {
    date: createCalendarDate(year, month, day),
    // With hour12: false, some implementations print midnight as 24.
    hour: hour % 24,
    zone: offsetHours === DAYLIGHT_OFFSET_HOURS ? 'AKDT' : 'AKST',
  };
}

const readMidnightOffsetHours = memoize((epochDay: number): number => {
  const time = epochDay * MILLISECONDS_PER_DAY + STANDARD_OFFSET_HOURS * millisecondsInHour;
  const { zone } = convertToAlaskaTime(new Date(time));
  return zone === 'AKDT' ? DAYLIGHT_OFFSET_HOURS : STANDARD_OFFSET_HOURS;
});

function findOffsetHours(epochDay: number, intervalDays: number): number {
  const firstDay = Math.floor(epochDay / intervalDays) * intervalDays;
  const offsetHours = readMidnightOffsetHours(firstDay);
  return firstDay === epochDay || offsetHours === readMidnightOffsetHours(firstDay + intervalDays)
    ? offsetHours
    : findOffsetHours(epochDay, intervalDays / 2);
}

/**
 * The hours that Alaska is behind UTC as `epochDay` (days since 1970) begins there. Intl is slow on
 * a phone, so it is read at the ends of an interval, which is halved only around a clock change.
 */
export function getMidnightOffsetHours(epochDay: number): number {
  return findOffsetHours(epochDay, OFFSET_INTERVAL_DAYS);
}

function getEpochDay(instant: Date, offsetHours: number): number {
  return Math.floor((instant.getTime() - offsetHours * millisecondsInHour) / MILLISECONDS_PER_DAY);
}

/** The calendar date in America/Anchorage at `instant`, whatever the local time zone is. */
export function getAlaskaDate(instant: Date): CalendarDate {
  // Intl is slow to start, and is needed only in the hour when the two offsets give different dates.
  const daylightDay = getEpochDay(instant, DAYLIGHT_OFFSET_HOURS);
  const epochDay =
    daylightDay === getEpochDay(instant, STANDARD_OFFSET_HOURS)
      ? daylightDay
      : getEpochDay(instant, getMidnightOffsetHours(daylightDay));
  return new Date(epochDay * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Examples: `11:59 PM AKDT`, or `11:59:07 PM AKDT` with `includeSeconds`. */
export function formatAlaskaTime(instant: Date, { includeSeconds = false } = {}): string {
  const { hour, zone } = convertToAlaskaTime(instant);
  // Alaska's offset is a whole number of hours, so minutes and seconds equal those of UTC.
  const minutesAndSeconds = instant.toISOString().slice(14, includeSeconds ? 19 : 16);
  return `${hour % 12 || 12}:${minutesAndSeconds} ${hour < 12 ? 'AM' : 'PM'} ${zone}`;
}

/** Example: `Oct 2, 2026, 11:59 PM AKDT`. */
export function formatAlaskaDateTime(instant: Date): string {
  return `${formatDate(getAlaskaDate(instant))}, ${formatAlaskaTime(instant)}`;
}
