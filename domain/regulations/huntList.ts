import type { CalendarDate } from '../dates/calendarDate';
import { getRegulatoryYear } from '../dates/regulatoryYear';
import { matchesSpeciesAndResidency, type HuntFilter } from '../finder/huntFilter';
import { getSpeciesRank, isBigGame } from '../finder/huntSpecies';
import { doesEmergencyOrderReachArea } from './emergencyOrders';
import { mayBeOpen, type Hunt } from './huntStatus';
import { STATEWIDE_AREA, type EmergencyOrder, type RegEntry } from './regulation';

export type HuntListItem =
  | { type: 'emergencyOrder'; key: string; emergencyOrder: EmergencyOrder }
  | { type: 'species'; key: string; species: string; huntCount: number }
  | { type: 'hunt'; key: string; hunt: Hunt };

/**
 * The regulatory years worth reading on `today`, in order; the first is the default. A year that
 * has ended is listed only if nothing newer is published.
 */
export function listReadableYears(entries: RegEntry[], today: CalendarDate): number[] {
  const years = [...new Set(entries.map((entry) => getRegulatoryYear(entry.effectiveFrom)))];
  years.sort((left, right) => left - right);
  const unendedYears = years.filter((year) => year >= getRegulatoryYear(today));
  return unendedYears.length > 0 ? unendedYears : years.slice(-1);
}

export function getHuntsOfYear(hunts: Hunt[], regulatoryYear: number): Hunt[] {
  return hunts.filter(({ entry }) => getRegulatoryYear(entry.effectiveFrom) === regulatoryYear);
}

export function filterHunts(hunts: Hunt[], filter: HuntFilter): Hunt[] {
  return hunts.filter(
    (hunt) =>
      (!filter.isOpenNow || mayBeOpen(hunt)) && matchesSpeciesAndResidency(hunt.entry, filter),
  );
}

function listSpecies(hunts: Hunt[]): string[] {
  return [...new Set(hunts.map(({ entry }) => entry.species))].sort();
}

function listEmergencyOrders(hunts: Hunt[]): EmergencyOrder[] {
  return [
    ...new Set(hunts.flatMap(({ effects }) => effects.map(({ emergencyOrder }) => emergencyOrder))),
  ];
}

/**
 * The orders that concern the leaf area `areaId` but touch none of its `hunts`, such as a closure
 * of a species that has no published hunt there.
 */
export function findUnmatchedEmergencyOrders(
  emergencyOrders: EmergencyOrder[],
  areaId: string,
  hunts: Hunt[],
): EmergencyOrder[] {
  const matchedEmergencyOrders = listEmergencyOrders(hunts);
  return emergencyOrders.filter((emergencyOrder) => {
    if (matchedEmergencyOrders.includes(emergencyOrder)) return false;
    const { areas, huntCodes, species } = emergencyOrder;
    // With hunt codes, a whole unit or the whole state means only the areas that have those hunts.
    if (huntCodes.length > 0) return areas.includes(areaId);
    if (areas.includes(STATEWIDE_AREA)) return species.length === 0;
    return doesEmergencyOrderReachArea(emergencyOrder, areaId);
  });
}

/** Species under an order come first, then big game, and within each those with an open hunt. */
function compareSpeciesHunts(left: Hunt[], right: Hunt[]): number {
  const compareBy = (isPreferred: (hunt: Hunt) => boolean): number =>
    Number(right.some(isPreferred)) - Number(left.some(isPreferred));
  const getRank = ([hunt]: Hunt[]): number => getSpeciesRank(hunt?.entry.speciesCodes[0] ?? '');
  return (
    compareBy(({ effects }) => effects.length > 0) ||
    compareBy(({ entry }) => entry.speciesCodes.some(isBigGame)) ||
    compareBy(mayBeOpen) ||
    getRank(left) - getRank(right)
  );
}

/**
 * Groups `hunts` by species. An order precedes the first hunt that it touches, or the whole list if
 * it touches several species. Hunts keep their published order within a species, because
 * "remainder" refers to the entries before it.
 */
export function buildHuntList(
  hunts: Hunt[],
  unmatchedEmergencyOrders: EmergencyOrder[],
): HuntListItem[] {
  const groups = listSpecies(hunts)
    .map((species) => {
      const speciesHunts = hunts.filter(({ entry }) => entry.species === species);
      return { species, hunts: speciesHunts, orders: listEmergencyOrders(speciesHunts) };
    })
    .sort((left, right) => compareSpeciesHunts(left.hunts, right.hunts));
  const sharedEmergencyOrders = listEmergencyOrders(hunts).filter(
    (order) => groups.filter(({ orders }) => orders.includes(order)).length > 1,
  );

  const items = [...sharedEmergencyOrders, ...unmatchedEmergencyOrders].map(
    createEmergencyOrderItem,
  );
  const listedEmergencyOrders = [...sharedEmergencyOrders];
  for (const { species, hunts: speciesHunts } of groups) {
    items.push({
      type: 'species',
      key: `species:${species}`,
      species,
      huntCount: speciesHunts.length,
    });
    for (const hunt of speciesHunts) {
      const newEmergencyOrders = listEmergencyOrders([hunt]).filter(
        (order) => !listedEmergencyOrders.includes(order),
      );
      listedEmergencyOrders.push(...newEmergencyOrders);
      items.push(...newEmergencyOrders.map(createEmergencyOrderItem), {
        type: 'hunt',
        key: `hunt:${hunt.entry.id}`,
        hunt,
      });
    }
  }
  return items;
}

function createEmergencyOrderItem(emergencyOrder: EmergencyOrder): HuntListItem {
  return { type: 'emergencyOrder', key: `order:${emergencyOrder.number}`, emergencyOrder };
}
