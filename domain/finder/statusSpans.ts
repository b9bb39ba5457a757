import { getAlaskaDayStart } from '../dates/alaskaDayStart';
import { getAlaskaDate } from '../dates/alaskaTime';
import { addDays, type CalendarDate } from '../dates/calendarDate';
import { memoize } from '../memoize';
import { roundUpToMinute } from '../regulations/emergencyOrders';
import { mayBeOpen } from '../regulations/huntStatus';
import type { EmergencyOrder, RegEntry } from '../regulations/regulation';
import {
  getStatusInForce,
  mayOpenOutOfSeason,
  type Moment,
  type SeasonStatus,
  type StatusQuery,
} from '../regulations/seasonStatus';

/** Both days are included. */
export interface DateRange {
  start: CalendarDate;
  end: CalendarDate;
}

/** From `start`, inclusive, to `end`, exclusive. */
interface Interval {
  start: Moment;
  end: Moment;
}

/** A time during which a hunt has one status. */
export interface StatusSpan extends Interval {
  status: SeasonStatus;
}

/** A published season on a timeline, before any order is applied. */
export interface Season {
  /** The whole timeline, split wherever the regulatory year or a period starts or ends. */
  intervals: Interval[];
  openSpans: StatusSpan[];
}

/** The time that is searched, with what every hunt's evaluation shares. */
export interface Timeline {
  range: DateRange;
  start: Moment;
  end: Moment;
  /** When each order starts and ends, if that is between `start` and `end`. */
  emergencyOrderChanges: Map<EmergencyOrder, Moment[]>;
  /** The cache of `getSeason`, by regulatory year and season text. */
  getSeasonCache: (effectiveFrom: CalendarDate) => Map<string, Season>;
}

const getDayStart = memoize((date: CalendarDate): Moment => ({
  date,
  instant: getAlaskaDayStart(date),
}));
const getDayEnd = memoize((date: CalendarDate): Moment => getDayStart(addDays(date, 1)));

/** `range` must not start before the day of `now`. */
export function createTimeline(
  range: DateRange,
  emergencyOrders: EmergencyOrder[],
  now: Date,
): Timeline {
  const dayStart = getDayStart(range.start);
  const start = dayStart.instant > now ? dayStart : { date: range.start, instant: now };
  const end = getDayEnd(range.end);
  const listChanges = ({ startsAt, endsAt }: EmergencyOrder): Moment[] =>
    [startsAt, endsAt]
      .filter((timestamp) => timestamp !== null)
      .map(roundUpToMinute)
      .filter((instant) => start.instant < instant && instant < end.instant)
      .map((instant) => ({ instant, date: getAlaskaDate(instant) }));
  const emergencyOrderChanges = new Map(
    emergencyOrders.map((order) => [order, listChanges(order)]),
  );
  const getSeasonCache = memoize<CalendarDate, Map<string, Season>>(() => new Map());
  return { range, start, end, emergencyOrderChanges, getSeasonCache };
}

function compareMoments(left: Moment, right: Moment): number {
  return left.instant.getTime() - right.instant.getTime();
}

function listSeasonIntervals(entry: RegEntry, timeline: Timeline): Interval[] {
  const { range } = timeline;
  const changes = [timeline.start];
  const addPeriod = ({ start, end }: DateRange): void => {
    if (range.start < start && start <= range.end) changes.push(getDayStart(start));
    if (range.start <= end && end < range.end) changes.push(getDayEnd(end));
  };
  addPeriod({ start: entry.effectiveFrom, end: entry.effectiveTo });
  for (const period of entry.periods) addPeriod(period);
  return changes
    .sort(compareMoments)
    .map((start, index) => ({ start, end: changes[index + 1] ?? timeline.end }));
}

/** Evaluates `query` at the start of each interval, and at each of the sorted `changes` in it. */
function collectOpenSpans(
  query: StatusQuery,
  intervals: Interval[],
  changes: Moment[],
): StatusSpan[] {
  const spans: StatusSpan[] = [];
  const addSpanIfOpen = (start: Moment, end: Moment): void => {
    const status = getStatusInForce(query, start);
    if (status === null || !mayBeOpen({ status })) return;
    const previous = spans.length > 0 ? spans[spans.length - 1] : undefined;
    if (previous?.end === start && previous.status.kind === status.kind) previous.end = end;
    else spans.push({ status, start, end });
  };
  for (const interval of intervals) {
    let { start } = interval;
    for (const change of changes) {
      if (compareMoments(change, start) <= 0 || compareMoments(change, interval.end) >= 0) continue;
      addSpanIfOpen(start, change);
      start = change;
    }
    addSpanIfOpen(start, interval.end);
  }
  return spans;
}

/** All the entries of a regulatory year that have one season text share the result. */
export function getSeason(entry: RegEntry, timeline: Timeline): Season {
  const seasonCache = timeline.getSeasonCache(entry.effectiveFrom);
  let season = seasonCache.get(entry.seasonText);
  if (season === undefined) {
    const intervals = listSeasonIntervals(entry, timeline);
    const openSpans = collectOpenSpans({ entry, effects: [], residencies: [] }, intervals, []);
    season = { intervals, openSpans };
    seasonCache.set(entry.seasonText, season);
  }
  return season;
}

/** The parts of `timeline` in which the hunt is open, open in part, or in doubt. */
export function listOpenSpans(
  query: StatusQuery,
  season: Season,
  timeline: Timeline,
): StatusSpan[] {
  let intervals: Interval[] = season.openSpans;
  const changes: Moment[] = [];
  for (const { emergencyOrder } of query.effects) {
    if (mayOpenOutOfSeason(emergencyOrder)) intervals = season.intervals;
    for (const change of timeline.emergencyOrderChanges.get(emergencyOrder) ?? [])
      changes.push(change);
  }
  if (query.effects.length > 1) changes.sort(compareMoments);
  return collectOpenSpans(query, intervals, changes);
}
