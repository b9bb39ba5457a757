import { getAlaskaDayStart } from '../dates/alaskaDayStart';
import { getAlaskaDate } from '../dates/alaskaTime';
import { addDays, type CalendarDate } from '../dates/calendarDate';
import { memoize } from '../memoize';
import { roundUpToMinute } from '../regulations/emergencyOrders';
import { mayBeOpen } from '../regulations/huntStatus';
import type { EmergencyOrder, RegEntry } from '../regulations/regulation';
import {
  getStatusInForce,
  type Moment,
  type SeasonStatus,
  type StatusQuery,
} from '../regulations/seasonStatus';

/** Both days are included. */
export interface DateRange {
  start: CalendarDate;
  end: CalendarDate;
}

/** A time during which a hunt has one status, from `start`, inclusive, to `end`, exclusive. */
export interface StatusSpan {
  status: SeasonStatus;
  start: Moment;
  end: Moment;
}

/** The time that is searched, with what every hunt's evaluation shares. */
export interface Timeline {
  range: DateRange;
  start: Moment;
  end: Moment;
  /** When each order starts and ends, if that is between `start` and `end`. */
  orderChanges: Map<EmergencyOrder, Moment[]>;
  /** The cache of `listSeasonSpans`, by regulatory year and season text. */
  getSpanCache: (effectiveFrom: CalendarDate) => Map<string, StatusSpan[]>;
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
  const orderChanges = new Map(emergencyOrders.map((order) => [order, listChanges(order)]));
  const getSpanCache = memoize<CalendarDate, Map<string, StatusSpan[]>>(() => new Map());
  return { range, start, end, orderChanges, getSpanCache };
}

/** The start of `timeline`, and each later moment at which the status may change, in order. */
function listChanges({ entry, effects }: StatusQuery, timeline: Timeline): Moment[] {
  const { range, orderChanges } = timeline;
  const changes = [timeline.start];
  const addPeriod = ({ start, end }: DateRange): void => {
    if (range.start < start && start <= range.end) changes.push(getDayStart(start));
    if (range.start <= end && end < range.end) changes.push(getDayEnd(end));
  };
  addPeriod({ start: entry.effectiveFrom, end: entry.effectiveTo });
  entry.periods.forEach(addPeriod);
  effects.forEach(({ emergencyOrder }) => {
    orderChanges.get(emergencyOrder)?.forEach((moment) => changes.push(moment));
  });
  return changes.sort((left, right) => left.instant.getTime() - right.instant.getTime());
}

/** The parts of `timeline` in which the hunt is open, open in part, or in doubt. */
export function listOpenSpans(query: StatusQuery, timeline: Timeline): StatusSpan[] {
  const spans: StatusSpan[] = [];
  listChanges(query, timeline).forEach((start, index, changes) => {
    const status = getStatusInForce(query, start);
    if (status === null || !mayBeOpen({ status })) return;
    const end = changes[index + 1] ?? timeline.end;
    const previous = spans[spans.length - 1];
    if (previous?.end === start && previous.status.kind === status.kind) previous.end = end;
    else spans.push({ status, start, end });
  });
  return spans;
}

/** The open spans of an entry that no order touches, which all those with its season share. */
export function listSeasonSpans(entry: RegEntry, timeline: Timeline): StatusSpan[] {
  const spanCache = timeline.getSpanCache(entry.effectiveFrom);
  let spans = spanCache.get(entry.seasonText);
  if (spans === undefined) {
    spans = listOpenSpans({ entry, effects: [], residencies: [] }, timeline);
    spanCache.set(entry.seasonText, spans);
  }
  return spans;
}
