import { getAlaskaDate } from '../dates/alaskaTime';
import type { CalendarDate } from '../dates/calendarDate';
import type { Rules } from '../downloads/rules';
import {
  createEntryFilter,
  getEmergencyOrderEffects,
  listEntryResidencies,
  type EmergencyOrderEffect,
} from '../regulations/emergencyOrderEffects';
import {
  doesEmergencyOrderReachArea,
  getUnexpiredEmergencyOrders,
} from '../regulations/emergencyOrders';
import { getBagLimit, narrowResidency, type Hunt } from '../regulations/huntStatus';
import type { EmergencyOrder, RegArea, RegEntry } from '../regulations/regulation';
import { mayOpenOutOfSeason } from '../regulations/seasonStatus';
import { compareAreaIds } from '../search/unitLabel';
import { matchesSpeciesAndResidency, type HuntFilter } from './huntFilter';
import { getSpeciesRank } from './huntSpecies';
import { listPermitTypes } from './permitTypes';
import {
  createTimeline,
  getSeason,
  listOpenSpans,
  type DateRange,
  type Season,
  type StatusSpan,
  type Timeline,
} from './statusSpans';

/** `status` and `bagLimit` are those at the start of the first span. */
export interface FoundHunt extends Hunt {
  /** Never empty. */
  spans: StatusSpan[];
}

export interface AreaHunts {
  area: RegArea;
  /** Big game first, and in the published order within a species. */
  hunts: FoundHunt[];
}

/** The filter's dates, from `today` on: a phone does not hold the orders that have ended. */
export function getDateRange({ firstDate, lastDate }: HuntFilter, today: CalendarDate): DateRange {
  const start = firstDate !== null && firstDate > today ? firstDate : today;
  return { start, end: lastDate !== null && lastDate > start ? lastDate : start };
}

/** The last day that any of `entries` covers, or null if there is none. */
export function getLastPublishedDate(entries: RegEntry[]): CalendarDate | null {
  return entries.reduce<CalendarDate | null>(
    (lastDate, { effectiveTo }) =>
      lastDate !== null && lastDate > effectiveTo ? lastDate : effectiveTo,
    null,
  );
}

function isCandidate(entry: RegEntry, filter: HuntFilter, { start, end }: DateRange): boolean {
  return (
    entry.effectiveFrom <= end &&
    entry.effectiveTo >= start &&
    matchesSpeciesAndResidency(entry, filter) &&
    (filter.permitType === null || listPermitTypes(entry).includes(filter.permitType))
  );
}

/** Null if `entry` cannot be open at any time of `timeline`. */
function evaluateEntry(
  entry: RegEntry,
  season: Season,
  effects: EmergencyOrderEffect[],
  filter: HuntFilter,
  timeline: Timeline,
): FoundHunt | null {
  const hasEffects = effects.length > 0;
  const residency = hasEffects
    ? narrowResidency(entry, effects, filter.residency)
    : entry.residency;
  const spans = hasEffects
    ? listOpenSpans(
        { entry, effects, residencies: listEntryResidencies({ residency }) },
        season,
        timeline,
      )
    : season.openSpans;
  const firstSpan = spans[0];
  if (!firstSpan) return null;
  const bagLimit = hasEffects
    ? getBagLimit({ entry, effects, residency }, firstSpan.start.instant)
    : entry.bagLimit;
  return { entry, effects, residency, bagLimit, status: firstSpan.status, spans };
}

function findAreaHunts(
  areaEntries: RegEntry[],
  areaEmergencyOrders: EmergencyOrder[],
  filter: HuntFilter,
  timeline: Timeline,
): FoundHunt[] {
  const mayOpenAnyHunt = areaEmergencyOrders.some(mayOpenOutOfSeason);
  const mayHaveEffects = createEntryFilter(areaEmergencyOrders);
  // Indexed by species rank, which sorts the hunts without comparing them.
  const huntsByRank: FoundHunt[][] = [];
  for (const entry of areaEntries) {
    if (!isCandidate(entry, filter, timeline.range)) continue;
    const season = getSeason(entry, timeline);
    if (!mayOpenAnyHunt && season.openSpans.length === 0) continue;
    const effects = mayHaveEffects(entry)
      ? getEmergencyOrderEffects(entry, areaEntries, areaEmergencyOrders)
      : [];
    const hunt = evaluateEntry(entry, season, effects, filter, timeline);
    if (hunt) (huntsByRank[getSpeciesRank(entry.speciesCodes[0] ?? '')] ??= []).push(hunt);
  }
  // `flat` is slower on Hermes.
  return huntsByRank.reduce((allHunts, hunts) => allHunts.concat(hunts), []);
}

/** The hunts that match `filter` and may be open on any of its dates, by leaf area. */
export function findHunts(
  { areas, entriesByAreaId }: Pick<Rules, 'areas' | 'entriesByAreaId'>,
  emergencyOrders: EmergencyOrder[],
  filter: HuntFilter,
  now: Date,
): AreaHunts[] {
  const timeline = createTimeline(getDateRange(filter, getAlaskaDate(now)), emergencyOrders, now);
  const orders = getUnexpiredEmergencyOrders(emergencyOrders, timeline.start.instant).filter(
    ({ startsAt }) => new Date(startsAt) < timeline.end.instant,
  );
  return areas
    .filter(({ isLeaf, packageId }) => isLeaf && (filter.regionId ?? packageId) === packageId)
    .sort((left, right) => compareAreaIds(left.id, right.id))
    .map((area) => {
      const areaEntries = entriesByAreaId.get(area.id) ?? [];
      const areaEmergencyOrders = orders.filter((order) =>
        doesEmergencyOrderReachArea(order, area.id),
      );
      return { area, hunts: findAreaHunts(areaEntries, areaEmergencyOrders, filter, timeline) };
    })
    .filter(({ hunts }) => hunts.length > 0);
}
