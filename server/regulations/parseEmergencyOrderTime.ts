import { formatAlaskaTime } from '@ptarmigan/domain/dates/alaskaTime';
import type { CalendarDate } from '@ptarmigan/domain/dates/calendarDate';
import { parseDateText } from '@ptarmigan/domain/dates/parseDateText';

import { OperatorError } from '../operatorError';

const ALASKA_OFFSETS = { AKST: '-09:00', AKDT: '-08:00' };
const OFFSETS_BY_ZONE: Record<string, string> = { ...ALASKA_OFFSETS, UTC: 'Z' };

const TIME_SUFFIX =
  /(?:T|,? (?:AT )?)(\d\d?):([0-5]\d)(:[0-5]\d(?:\.\d+)?)? ?(?:([AP])\.?M\.?)? ?(Z|UTC|AK[SD]T|[+-](?:0\d|1[0-4]):?[0-5]\d)?$/;

function parseEmergencyOrderDate(text: string, location: string): CalendarDate {
  // parseDateText ignores a trailing time, which here is one that TIME_SUFFIX rejected.
  const date = text.includes(':') ? null : parseDateText(text, 'monthFirst');
  if (date === null) {
    throw new OperatorError(`${location}: "${text}" is not a time such as "2026-10-02 11:59 PM".`);
  }
  if ((parseDateText(text, 'dayFirst') ?? date) !== date) {
    const cause = `"${text}" could have the month or the day first; write it as YYYY-MM-DD`;
    throw new OperatorError(`${location}: ${cause}.`);
  }
  return date;
}

/** `localTime` is `YYYY-MM-DDTHH:mm`, with optional seconds, on a clock in America/Anchorage. */
function convertFromAlaskaTime(localTime: string, location: string): Date {
  const [instant, secondInstant] = Object.entries(ALASKA_OFFSETS).flatMap(([zone, offset]) => {
    const candidate = new Date(`${localTime}${offset}`);
    return formatAlaskaTime(candidate).endsWith(zone) ? [candidate] : [];
  });
  if (instant && !secondInstant) return instant;
  const cause = `${localTime} is ${instant ? 'repeated' : 'skipped'} when Alaska's clocks change`;
  throw new OperatorError(`${location}: ${cause}; add AKST or AKDT.`);
}

function parseHour(hourText: string, meridiem: string | undefined, location: string): string {
  const hour = Number(hourText);
  const maxHour = meridiem ? 12 : 23;
  if (hour > maxHour) throw new OperatorError(`${location}: hour ${hour} is above ${maxHour}.`);
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'P' ? 12 : 0) : hour;
  return String(hourOfDay).padStart(2, '0');
}

/**
 * Reads the start or end of an emergency order. A time without a zone is Alaska time, and a date
 * without a time counts in full. `location` starts the error message.
 */
export function parseEmergencyOrderTime(
  text: string,
  boundary: 'start' | 'end',
  location: string,
): Date {
  const normalizedText = text.toUpperCase().replace(/\s+/g, ' ');
  const match = TIME_SUFFIX.exec(normalizedText);
  if (!match) {
    const time = boundary === 'start' ? '00:00' : '23:59:59.999';
    return convertFromAlaskaTime(`${parseEmergencyOrderDate(text, location)}T${time}`, location);
  }

  const [, hourText = '', minutes, seconds = '', meridiem, zone] = match;
  const date = parseEmergencyOrderDate(normalizedText.slice(0, match.index), location);
  const localTime = `${date}T${parseHour(hourText, meridiem, location)}:${minutes}${seconds}`;
  if (zone === undefined) return convertFromAlaskaTime(localTime, location);
  return new Date(`${localTime}${OFFSETS_BY_ZONE[zone] ?? zone}`);
}
