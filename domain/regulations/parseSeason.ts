import { createCalendarDate, isCalendarDate, type CalendarDate } from '../dates/calendarDate';
import type { RegEntry } from './regulation';

export type Season = Pick<RegEntry, 'seasonKind' | 'periods' | 'seasonStart' | 'seasonEnd'>;
type Period = Season['periods'][number];

/** `message` is the cause, written to follow the wording that it is about. */
export class SeasonTextError extends Error {}

/** One end of a period. "Nov. 1-30" gives its second date no month. */
interface PartialDate {
  year?: number;
  month?: number;
  day: number;
}

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const FIRST_REGULATORY_MONTH = 7;

const CLOSED = /^(no open season|no season|closed|season closed)$/;
const ALWAYS_OPEN = /^(no closed season|(open )?(all year|year[- ]round))$/;
const ANNOUNCEMENT =
  /\b(announced|tba|tbd|to be determined)\b|^(opened |opens? )?(only )?by emergency order|^up to (an? )?\d+[- ]days?\b/;
const ADDITIONAL_SEASON = /^(an? )?(winter|spring|summer|fall|additional|another|second|later) /;
const DATE_RANGE =
  /\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]* \d+(-| (and|to|thru|through) )/;
const WINDOW_ANNOUNCEMENT =
  /(\d,? | \()((season |dates )?(to|may) be announced|tba|tbd)\b| \(up to /;

const NAMED_DATE = /^(?:([a-z]+) (\d\d?)|(\d\d?)(?: ([a-z]+))?)(?: (\d{4}))?$/;
const NUMERIC_DATE = /^(\d\d?)\/(\d\d?)\/(\d{4})$/;

function normalizeSeasonText(text: string): string {
  return text
    .toLowerCase()
    .replace(/(\d{4})-(\d\d)-(\d\d)/g, '$2/$3/$1')
    .replace(/\((general|subsistence) hunt only\)/g, '')
    .replace(/(\d)(st|nd|rd|th)\b/g, '$1')
    .replace(/([a-z])(\d)/g, '$1 $2')
    .replace(/[.\s]*[-\u2010-\u2015\u2212]\s*/g, '-')
    .replace(/\s+\(/g, ' (')
    .replace(/\n/g, ';')
    .replace(/[.\s]+/g, ' ')
    .replace(/, ?(\d{4})/g, ' $1')
    .replace(/(the )?last day of feb(ruary)?|feb(ruary)? 28\/29/g, 'feb 29');
}

function splitClauses(text: string): string[] {
  return normalizeSeasonText(text)
    .split(';')
    .map((clause) => clause.trim().replace(/^and /, ''))
    .filter((clause) => clause !== '');
}

function findMonth(name: string): number | undefined {
  const index = MONTH_NAMES.findIndex((month) => name.length >= 3 && month.startsWith(name));
  return index === -1 ? undefined : index + 1;
}

function parsePartialDate(text: string): PartialDate {
  const numeric = NUMERIC_DATE.exec(text);
  if (numeric) {
    return { month: Number(numeric[1]), day: Number(numeric[2]), year: Number(numeric[3]) };
  }
  const named = NAMED_DATE.exec(text);
  if (!named) throw new SeasonTextError(`"${text}" is not a month and a day`);

  const [, leadingMonth, trailingDay, leadingDay, trailingMonth, year] = named;
  const monthName = leadingMonth ?? trailingMonth;
  const month = monthName ? findMonth(monthName) : undefined;
  if (monthName && !month) throw new SeasonTextError(`"${monthName}" is not a month`);
  return { month, day: Number(trailingDay ?? leadingDay), year: year ? Number(year) : undefined };
}

/** The result may be a day that does not exist, such as 31 September. */
function resolveDate({ year, month, day }: PartialDate, regulatoryYear: number): CalendarDate {
  if (month === undefined) throw new SeasonTextError(`day ${day} has no month`);
  const expectedYear = month >= FIRST_REGULATORY_MONTH ? regulatoryYear : regulatoryYear + 1;
  const date = createCalendarDate(year ?? expectedYear, month, day);
  if (year !== undefined && year !== expectedYear) {
    throw new SeasonTextError(`${date} is outside regulatory year ${regulatoryYear}`);
  }
  return date;
}

function parsePeriod(text: string, regulatoryYear: number): Period {
  const [startText = '', endText = startText, ...extraTexts] =
    text.split(/-| (?:to|thru|through) /);
  if (extraTexts.length > 0) throw new SeasonTextError(`"${text}" has more than two dates`);
  const first = parsePartialDate(startText);
  const last = parsePartialDate(endText);

  const start = resolveDate({ ...first, month: first.month ?? last.month }, regulatoryYear);
  const writtenEnd = resolveDate({ ...last, month: last.month ?? first.month }, regulatoryYear);
  const hasLeapDay = isCalendarDate(createCalendarDate(regulatoryYear + 1, 2, 29));
  const end = hasLeapDay ? writtenEnd : writtenEnd.replace('-02-29', '-02-28');

  const invalidDate = [start, end].find((date): boolean => !isCalendarDate(date));
  if (invalidDate) throw new SeasonTextError(`${invalidDate} is not a real date`);
  // Wrapping around the year would read a typing error as a season that is open for eleven months.
  if (end < start) {
    throw new SeasonTextError(
      `it ends (${end}) before it starts (${start}); ` +
        'write a season that spans 1 July as two periods',
    );
  }
  return { start, end };
}

function parsePeriods(clause: string, regulatoryYear: number): Period[] {
  return clause.split(/,? and | ?[,&] ?/).map((text) => parsePeriod(text, regulatoryYear));
}

function startsWithDate(clause: string): boolean {
  const monthName = /^([a-z]+) \d/.exec(clause)?.[1] ?? /^[\d-]+ ([a-z]+)/.exec(clause)?.[1];
  return /^\d+\//.test(clause) || (monthName !== undefined && findMonth(monthName) !== undefined);
}

function isDatedClause(clause: string): boolean {
  return !ANNOUNCEMENT.test(clause);
}

/**
 * Dates in an announcement are the window in which it may come, and are not open days. In wording
 * such as "Dec. 1-31; may be announced" or "Dec. 1-31, quota to be announced", they could be either.
 */
function isAmbiguousAnnouncement(clause: string, index: number, clauses: string[]): boolean {
  if (isDatedClause(clause)) return false;
  if (startsWithDate(clause)) return !WINDOW_ANNOUNCEMENT.test(clause);
  if (!clauses.some(isDatedClause) || DATE_RANGE.test(clause)) return false;
  return !ADDITIONAL_SEASON.test(clause) || clauses.slice(index).some(isDatedClause);
}

function createUndatedSeason(seasonKind: Season['seasonKind']): Season {
  return { seasonKind, periods: [], seasonStart: null, seasonEnd: null };
}

/** Reads a season as the agency words it. Throws a SeasonTextError rather than guess. */
export function parseSeason(text: string, regulatoryYear: number): Season {
  const clauses = splitClauses(text);
  if (clauses.length === 0) throw new SeasonTextError('it has no dates');
  if (clauses.every((clause) => CLOSED.test(clause))) return createUndatedSeason('closed');
  if (clauses.every((clause) => ALWAYS_OPEN.test(clause))) return createUndatedSeason('alwaysOpen');

  const datedClauses = clauses.filter(isDatedClause);
  if (clauses.some(isAmbiguousAnnouncement)) {
    throw new SeasonTextError(
      'its dates could be open days or the window for an announcement; write ' +
        '"Sept. 1-30; winter season may be announced" or "Dec. 1-31 (may be announced)"',
    );
  }
  if (datedClauses.length === 0) return createUndatedSeason('toBeAnnounced');

  const periods = datedClauses
    .flatMap((clause) => parsePeriods(clause, regulatoryYear))
    .sort((left, right) => left.start.localeCompare(right.start));
  const dates = periods.flatMap(({ start, end }) => [start, end]).sort();
  return {
    seasonKind: 'dated',
    periods,
    seasonStart: dates[0] ?? null,
    seasonEnd: dates.at(-1) ?? null,
  };
}

/** True also for a dated season such as "Sept. 1-30; winter season may be announced". */
export function mentionsAnnouncement(text: string): boolean {
  return splitClauses(text).some((clause) => ANNOUNCEMENT.test(clause));
}
