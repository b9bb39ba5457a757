import { getAlaskaDayStart } from '../dates/alaskaDayStart';
import { getAlaskaDate } from '../dates/alaskaTime';
import type { CalendarDate } from '../dates/calendarDate';
import type { EmergencyOrderEffect } from './emergencyOrderEffects';
import {
  compareEmergencyOrderStarts,
  isEmergencyOrderInForce,
  roundUpToMinute,
} from './emergencyOrders';
import { mentionsAnnouncement } from './parseSeason';
import type { EmergencyOrder, HunterResidency, RegEntry } from './regulation';

/** What the published season and the emergency orders say, wherever the hunter stands. */
export type SeasonStatus =
  | { kind: 'open'; reason: 'season' | 'emergencyOrder' }
  /** Out of season, but an order opens a part, or opens it to some hunters. */
  | { kind: 'partlyOpen' }
  /** Otherwise open, but an order closes a part, or closes it to some hunters. */
  | { kind: 'partlyClosed' }
  | { kind: 'opensLater'; date: CalendarDate }
  | { kind: 'toBeAnnounced' }
  | { kind: 'closed'; reason: 'noOpenSeason' | 'seasonEnded' | 'emergencyOrder' }
  /** An order may change the status, and only its text can tell. */
  | { kind: 'seeOrder' }
  /** The entry's regulatory year is over, so it says nothing about today. */
  | { kind: 'rulesEnded' };

export interface StatusQuery {
  entry: RegEntry;
  effects: EmergencyOrderEffect[];
  /** The hunters that the status must be true for. */
  residencies: HunterResidency[];
}

/** `date` is Alaska's at `instant`. It is passed along because it is slow to derive at midnight. */
export interface Moment {
  instant: Date;
  date: CalendarDate;
}

function isOpenInAnyPart(status: SeasonStatus | null): boolean {
  return status !== null && ['open', 'partlyOpen', 'partlyClosed'].includes(status.kind);
}

/** Whether the order can make a hunt open, or put it in doubt, outside its published season. */
export function mayOpenOutOfSeason({ action }: EmergencyOrder): boolean {
  return action === 'opening' || action === 'unknown';
}

function applyOpenings(openings: EmergencyOrderEffect[], isInSeason: boolean): SeasonStatus | null {
  if (isInSeason) return { kind: 'open', reason: 'season' };
  if (openings.length === 0) return null;
  const certainOpenings = openings.filter(({ isCertain }) => isCertain);
  if (certainOpenings.length === 0) return { kind: 'seeOrder' };
  return certainOpenings.some(({ part }) => part === null)
    ? { kind: 'open', reason: 'emergencyOrder' }
    : { kind: 'partlyOpen' };
}

function hasLaterOpening(closure: EmergencyOrderEffect, openings: EmergencyOrderEffect[]): boolean {
  for (const { emergencyOrder } of openings) {
    if (compareEmergencyOrderStarts(emergencyOrder, closure.emergencyOrder) > 0) return true;
  }
  return false;
}

/** `effects` are those in force for one residency. Null means out of season, and not opened. */
function applyEffects(effects: EmergencyOrderEffect[], isInSeason: boolean): SeasonStatus | null {
  const openings: EmergencyOrderEffect[] = [];
  const closures: EmergencyOrderEffect[] = [];
  for (const effect of effects) {
    const { action } = effect.emergencyOrder;
    if (action === 'unknown') return { kind: 'seeOrder' };
    if (action === 'opening') openings.push(effect);
    if (action === 'closure') closures.push(effect);
  }
  const statusWithoutClosures = applyOpenings(openings, isInSeason);
  if (closures.length === 0) return statusWithoutClosures;

  // An opening that starts during a closure may replace it, or may have been cancelled by it.
  let isEveryClosureFinal = true;
  for (const closure of closures) {
    if (hasLaterOpening(closure, openings)) isEveryClosureFinal = false;
    else if (closure.part === null) return { kind: 'closed', reason: 'emergencyOrder' };
  }
  if (statusWithoutClosures === null) return null;
  return statusWithoutClosures.kind === 'open' && isEveryClosureFinal
    ? { kind: 'partlyClosed' }
    : { kind: 'seeOrder' };
}

function isDateInSeason(entry: RegEntry, date: CalendarDate): boolean {
  if (entry.seasonKind === 'alwaysOpen') return true;
  for (const { start, end } of entry.periods) if (start <= date && date <= end) return true;
  return false;
}

/** Returns null if the entry is out of season and no order says otherwise. */
export function getStatusInForce(
  { entry, effects, residencies }: StatusQuery,
  { instant, date }: Moment,
): SeasonStatus | null {
  if (date < entry.effectiveFrom) return null;
  if (date > entry.effectiveTo) return { kind: 'rulesEnded' };
  const isInSeason = isDateInSeason(entry, date);
  if (effects.length === 0) return applyOpenings(effects, isInSeason);
  const effectsInForce: EmergencyOrderEffect[] = [];
  let dependsOnResidency = false;
  for (const effect of effects) {
    if (!isEmergencyOrderInForce(effect.emergencyOrder, instant)) continue;
    effectsInForce.push(effect);
    dependsOnResidency ||= effect.emergencyOrder.residency !== null;
  }
  if (!dependsOnResidency) return applyEffects(effectsInForce, isInSeason);

  const statuses = residencies.map((residency) =>
    applyEffects(
      effectsInForce.filter(
        ({ emergencyOrder }) => (emergencyOrder.residency ?? residency) === residency,
      ),
      isInSeason,
    ),
  );
  const [firstStatus = null] = statuses;
  if (statuses.every((status) => status?.kind === firstStatus?.kind)) return firstStatus;
  if (statuses.some((status) => status?.kind === 'seeOrder')) return { kind: 'seeOrder' };
  if (!statuses.some(isOpenInAnyPart)) return null;
  return { kind: isInSeason ? 'partlyClosed' : 'partlyOpen' };
}

/** The minutes after `now` at which the entry may open, in order. */
function listUpcomingChanges({ entry, effects }: StatusQuery, now: Moment): Moment[] {
  const seasonStarts = [entry.effectiveFrom, ...entry.periods.map(({ start }) => start)]
    .filter((date) => date > now.date)
    .map((date) => ({ date, instant: getAlaskaDayStart(date) }));
  if (effects.length === 0) return seasonStarts;
  const emergencyOrderBoundaries = effects
    .flatMap(({ emergencyOrder }) => [emergencyOrder.startsAt, emergencyOrder.endsAt])
    .filter((timestamp) => timestamp !== null)
    .map(roundUpToMinute)
    .filter((instant) => instant > now.instant)
    .map((instant) => ({ instant, date: getAlaskaDate(instant) }));
  return [...seasonStarts, ...emergencyOrderBoundaries].sort(
    (left, right) => left.instant.getTime() - right.instant.getTime(),
  );
}

export function getSeasonStatus(query: StatusQuery, now: Moment): SeasonStatus {
  const statusInForce = getStatusInForce(query, now);
  if (statusInForce) return statusInForce;

  const changes = listUpcomingChanges(query, now);
  const nextOpening = changes.find((moment) => isOpenInAnyPart(getStatusInForce(query, moment)));
  if (nextOpening) return { kind: 'opensLater', date: nextOpening.date };

  const { seasonText, seasonKind, seasonEnd } = query.entry;
  if (mentionsAnnouncement(seasonText)) return { kind: 'toBeAnnounced' };
  if (seasonKind === 'closed') return { kind: 'closed', reason: 'noOpenSeason' };
  if (seasonEnd !== null && seasonEnd < now.date) return { kind: 'closed', reason: 'seasonEnded' };
  // A season that is still to come, yet never opens, is in doubt or has been cancelled.
  const isInDoubt = changes.some((moment) => getStatusInForce(query, moment)?.kind === 'seeOrder');
  return isInDoubt ? { kind: 'seeOrder' } : { kind: 'closed', reason: 'emergencyOrder' };
}
