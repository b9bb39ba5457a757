import { getAlaskaDate } from '../dates/alaskaTime';
import { foldText } from '../text/normalize';
import { getUnitNumber } from './areaTree';
import { doHuntCodesOverlap, isHuntCodeCovered } from './huntCodes';
import type { EmergencyOrder, RegEntry } from './regulation';

/** An emergency order as it bears on one entry. */
export interface OrderEffect {
  order: EmergencyOrder;
  /** False if only the order's text can tell whether it applies to the whole entry. */
  isCertain: boolean;
}

export function hasOrderStarted(order: EmergencyOrder, instant: Date): boolean {
  return Date.parse(order.startsAt) <= instant.getTime();
}

function hasOrderEnded(order: EmergencyOrder, instant: Date): boolean {
  return order.endsAt !== null && Date.parse(order.endsAt) <= instant.getTime();
}

/** An order is in force from `startsAt`, inclusive, to `endsAt`, exclusive. */
export function isOrderInForce(order: EmergencyOrder, instant: Date): boolean {
  return hasOrderStarted(order, instant) && !hasOrderEnded(order, instant);
}

export function compareOrderStarts(left: EmergencyOrder, right: EmergencyOrder): number {
  return Date.parse(left.startsAt) - Date.parse(right.startsAt);
}

/** The orders that are in force or still to come, by start time. */
export function getUnexpiredOrders(orders: EmergencyOrder[], now: Date): EmergencyOrder[] {
  return orders.filter((order) => !hasOrderEnded(order, now)).sort(compareOrderStarts);
}

/** Whether `order.areas` lists the leaf area `areaId` or its unit. */
export function doesOrderNameArea(order: EmergencyOrder, areaId: string): boolean {
  return order.areas.some((name) => name === areaId || name === getUnitNumber(areaId));
}

/** The words of a species name without plural endings. A grizzly is a brown bear. */
function listSpeciesStems(name: string): string[] {
  return foldText(name)
    .replace(/grizzl(y|ies)/, 'brown')
    .replace('wolves', 'wolf')
    .split(' ')
    .map((word) => word.replace(/e?s?$/, ''));
}

/** "Goats" overlaps "mountain goat", so that a closure is not missed for its wording. */
function doSpeciesOverlap(first: string, second: string): boolean {
  const firstWords = listSpeciesStems(first);
  const secondWords = listSpeciesStems(second);
  return (
    firstWords.every((word) => secondWords.includes(word)) ||
    secondWords.every((word) => firstWords.includes(word))
  );
}

function doesOrderMatchEntry(order: EmergencyOrder, entry: RegEntry): boolean {
  const { areas, huntCodes, species } = order;
  const { huntCode } = entry;
  if (areas.length > 0 && !doesOrderNameArea(order, entry.areaId)) return false;
  if (huntCodes.length > 0) {
    if (huntCode === null || !huntCodes.some((code) => doHuntCodesOverlap(code, huntCode))) {
      return false;
    }
    // A numbered code belongs to one species, so a misspelled `species` must not keep it open.
    if (order.action === 'closure' && /\d/.test(huntCode)) return true;
  }
  return species.length === 0 || species.some((name) => doSpeciesOverlap(name, entry.species));
}

function doesOrderReachYear(order: EmergencyOrder, entry: RegEntry): boolean {
  const firstDay = getAlaskaDate(new Date(order.startsAt));
  if (firstDay > entry.effectiveTo) return false;
  if (order.endsAt !== null) return getAlaskaDate(new Date(order.endsAt)) >= entry.effectiveFrom;
  // Until further notice: a closure carries into later regulatory years, and an opening does not.
  return order.action === 'closure' || firstDay >= entry.effectiveFrom;
}

/** Whether two entries differ in no more than residency, bag limit and notes. */
function isSameHunt(left: RegEntry, right: RegEntry): boolean {
  return (
    left.species === right.species &&
    left.huntCode === right.huntCode &&
    left.permitKind === right.permitKind &&
    left.areaDescription === right.areaDescription &&
    left.seasonText === right.seasonText
  );
}

/**
 * An order has no field for a zone or a residency, so an opening is certain only if everything that
 * it matches in the area is one hunt. It never opens an entry that has no open season.
 */
function getOpeningEffect(
  order: EmergencyOrder,
  entry: RegEntry,
  areaEntries: RegEntry[],
): OrderEffect | null {
  const candidates = areaEntries.filter(
    (other) =>
      other.effectiveFrom === entry.effectiveFrom &&
      other.seasonKind !== 'closed' &&
      doesOrderMatchEntry(order, other),
  );
  if (entry.seasonKind === 'closed') {
    return candidates.length > 0 ? null : { order, isCertain: false };
  }
  const namesHunt = order.huntCodes.length > 0 || order.species.includes(entry.species);
  const isUnambiguous = candidates.every((other) => isSameHunt(other, entry));
  return { order, isCertain: namesHunt && isUnambiguous && coversAllCodes(order, entry) };
}

function coversAllCodes({ huntCodes }: EmergencyOrder, { huntCode }: RegEntry): boolean {
  return huntCodes.length === 0 || (huntCode !== null && isHuntCodeCovered(huntCode, huntCodes));
}

/** The effects of `orders` on `entry`. `areaEntries` are all the entries of its leaf area. */
export function getOrderEffects(
  entry: RegEntry,
  areaEntries: RegEntry[],
  orders: EmergencyOrder[],
): OrderEffect[] {
  return orders
    .filter((order) => doesOrderMatchEntry(order, entry) && doesOrderReachYear(order, entry))
    .map((order) =>
      order.action === 'opening'
        ? getOpeningEffect(order, entry, areaEntries)
        : { order, isCertain: coversAllCodes(order, entry) },
    )
    .filter((effect) => effect !== null);
}
