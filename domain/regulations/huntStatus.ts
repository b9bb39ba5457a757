import { millisecondsInMinute } from 'date-fns/constants';

import { getAlaskaDayStart } from '../dates/alaskaDayStart';
import { getAlaskaDate } from '../dates/alaskaTime';
import type { CalendarDate } from '../dates/calendarDate';
import {
  compareOrderStarts,
  getOrderEffects,
  getUnexpiredOrders,
  isOrderInForce,
  type OrderEffect,
} from './emergencyOrders';
import { mentionsAnnouncement } from './parseSeason';
import type { EmergencyOrder, RegEntry } from './regulation';

export type HuntStatus =
  | { kind: 'open'; reason: 'season' | 'order' }
  | { kind: 'opensLater'; date: CalendarDate }
  | { kind: 'toBeAnnounced' }
  | { kind: 'closed'; reason: 'noOpenSeason' | 'seasonEnded' | 'order' }
  /** An order in force may change the status, and only its text can tell. */
  | { kind: 'seeOrder' }
  /** The entry's regulatory year is over, so it says nothing about today. */
  | { kind: 'rulesEnded' };

/** An entry as it stands at one instant. */
export interface Hunt {
  entry: RegEntry;
  status: HuntStatus;
  /** The orders in force or still to come that touch the entry, by start time. */
  effects: OrderEffect[];
}

/** The status that the orders in force at `instant` impose, or null if they change nothing. */
function getOrderStatus(
  effects: OrderEffect[],
  instant: Date,
  isInSeason: boolean,
): HuntStatus | null {
  const activeEffects = effects.filter(({ order }) => isOrderInForce(order, instant));
  const openings = activeEffects.filter(({ order }) => order.action === 'opening');
  const closures = activeEffects.filter(({ order }) => order.action === 'closure');

  // An opening that starts during a closure may replace it, or may have been cancelled by it.
  const isClosed = closures.some(
    (closure) =>
      closure.isCertain &&
      openings.every((opening) => compareOrderStarts(opening.order, closure.order) <= 0),
  );
  if (isClosed) return { kind: 'closed', reason: 'order' };
  if (closures.length > 0) return isInSeason || openings.length > 0 ? { kind: 'seeOrder' } : null;
  if (isInSeason || openings.length === 0) return null;
  return openings.some(({ isCertain }) => isCertain)
    ? { kind: 'open', reason: 'order' }
    : { kind: 'seeOrder' };
}

function isDateInSeason(entry: RegEntry, date: CalendarDate): boolean {
  if (entry.seasonKind === 'alwaysOpen') return true;
  return entry.periods.some(({ start, end }) => start <= date && date <= end);
}

/** Returns null if the entry is out of season at `instant` and no order says otherwise. */
function getStatusInForce(
  entry: RegEntry,
  effects: OrderEffect[],
  instant: Date,
): HuntStatus | null {
  const date = getAlaskaDate(instant);
  if (date < entry.effectiveFrom) return null;
  if (date > entry.effectiveTo) return { kind: 'rulesEnded' };
  const isInSeason = isDateInSeason(entry, date);
  const orderStatus = getOrderStatus(effects, instant, isInSeason);
  return orderStatus ?? (isInSeason ? { kind: 'open', reason: 'season' } : null);
}

// An order that lasts through a day ends at 23:59:59.999, which is the next day to the minute.
function roundUpToMinute(timestamp: string): Date {
  return new Date(Math.ceil(Date.parse(timestamp) / millisecondsInMinute) * millisecondsInMinute);
}

/** The first minute after `now` at which the entry is open. */
function findNextOpening(entry: RegEntry, effects: OrderEffect[], now: Date): Date | undefined {
  const seasonStarts = [entry.effectiveFrom, ...entry.periods.map(({ start }) => start)];
  const orderBoundaries = effects
    .flatMap(({ order }) => [order.startsAt, order.endsAt])
    .filter((timestamp) => timestamp !== null)
    .map(roundUpToMinute);
  return [...seasonStarts.map(getAlaskaDayStart), ...orderBoundaries]
    .filter((instant) => instant > now)
    .sort((left, right) => left.getTime() - right.getTime())
    .find((instant) => getStatusInForce(entry, effects, instant)?.kind === 'open');
}

function getHuntStatus(entry: RegEntry, effects: OrderEffect[], now: Date): HuntStatus {
  const statusInForce = getStatusInForce(entry, effects, now);
  if (statusInForce) return statusInForce;

  const nextOpening = findNextOpening(entry, effects, now);
  if (nextOpening) return { kind: 'opensLater', date: getAlaskaDate(nextOpening) };
  if (mentionsAnnouncement(entry.seasonText)) return { kind: 'toBeAnnounced' };
  if (entry.seasonKind === 'closed') return { kind: 'closed', reason: 'noOpenSeason' };

  // A season that is still to come, yet never opens, has been cancelled by a closure.
  const hasSeasonEnded = entry.seasonEnd !== null && entry.seasonEnd < getAlaskaDate(now);
  return { kind: 'closed', reason: hasSeasonEnded ? 'seasonEnded' : 'order' };
}

/** Works out each entry's status at `now`. `areaEntries` are all the entries of one leaf area. */
export function evaluateHunts(
  areaEntries: RegEntry[],
  orders: EmergencyOrder[],
  now: Date,
): Hunt[] {
  const unexpiredOrders = getUnexpiredOrders(orders, now);
  return areaEntries.map((entry) => {
    const effects = getOrderEffects(entry, areaEntries, unexpiredOrders);
    return { entry, effects, status: getHuntStatus(entry, effects, now) };
  });
}
