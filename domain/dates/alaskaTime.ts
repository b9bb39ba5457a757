import { millisecondsInHour } from 'date-fns/constants';

import { createCalendarDate, formatDate, type CalendarDate } from './calendarDate';

interface AlaskaTime {
  date: CalendarDate;
  /** 0 to 23. */
  hour: number;
  zone: 'AKST' | 'AKDT';
}

const STANDARD_OFFSET_HOURS = 9;
const DAYLIGHT_OFFSET_HOURS = 8;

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

function getDateAtOffset(instant: Date, offsetHours: number): CalendarDate {
  return new Date(instant.getTime() - offsetHours * millisecondsInHour).toISOString().slice(0, 10);
}

/** The calendar date in America/Anchorage at `instant`, whatever the local time zone is. */
export function getAlaskaDate(instant: Date): CalendarDate {
  // Intl is slow to start, and is needed only in the hour when the two offsets give different dates.
  const standardDate = getDateAtOffset(instant, STANDARD_OFFSET_HOURS);
  if (standardDate === getDateAtOffset(instant, DAYLIGHT_OFFSET_HOURS)) return standardDate;
  return convertToAlaskaTime(instant).date;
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
