import { getAlaskaDayEnd, getAlaskaDayStart } from '../dates/alaskaDayStart';
import type { CalendarDate } from '../dates/calendarDate';
import { listPermitTypes } from '../finder/permitTypes';
import { memoize } from '../memoize';
import { foldText, normalizeIdentifier } from '../text/normalize';
import { doSpeciesListsOverlap, getSpeciesCoverage, type Coverage } from './coverage';
import { doesEmergencyOrderReachArea, formatZones } from './emergencyOrders';
import { createOverlapTest, doHuntCodesOverlap, isHuntCodeCovered } from './huntCodes';
import type { EmergencyOrder, HunterResidency, RegEntry } from './regulation';

/** An emergency order as it bears on one entry. */
export interface EmergencyOrderEffect {
  emergencyOrder: EmergencyOrder;
  /** What the order is limited to, apart from a residency. Null if it covers the whole entry. */
  part: string | null;
  /** False if only the order's text can tell whether it applies to the entry. */
  isCertain: boolean;
}

export function listEntryResidencies({
  residency,
}: Pick<RegEntry, 'residency'>): HunterResidency[] {
  return residency === 'resident' || residency === 'nonresident'
    ? [residency]
    : ['resident', 'nonresident'];
}

export function getHuntCodeCoverage(huntCodes: string[], { huntCode }: RegEntry): Coverage {
  if (huntCodes.length === 0) return 'whole';
  if (huntCode === null) return 'none';
  for (const code of huntCodes) {
    if (!doHuntCodesOverlap(code, huntCode)) continue;
    return isHuntCodeCovered(huntCode, huntCodes) ? 'whole' : 'part';
  }
  return 'none';
}

/** An entry without zones may include any of them. */
export function getZoneCoverage(zones: string[], entry: RegEntry): Coverage {
  if (zones.length === 0) return 'whole';
  if (entry.zones.length === 0) return 'part';
  const foldedZones = zones.map(foldText);
  const coveredZones = entry.zones.filter((zone) => foldedZones.includes(foldText(zone)));
  if (coveredZones.length === 0) return 'none';
  return coveredZones.length === entry.zones.length ? 'whole' : 'part';
}

/** An entry's kind is free text: blank, "general season", or "harvest ticket or registration". */
export function getPermitKindCoverage(permitKinds: string[], entry: RegEntry): Coverage {
  const { permitKind } = entry;
  if (permitKinds.length === 0) return 'whole';
  if (permitKind === null) return 'part';
  if (permitKinds.includes(permitKind)) return 'whole';
  const permitTypes = listPermitTypes(entry).map(normalizeIdentifier);
  const hasWords = (text: string, words: string): boolean =>
    ` ${foldText(text)} `.includes(` ${foldText(words)} `);
  const isRelated = (kind: string): boolean =>
    hasWords(kind, permitKind) ||
    hasWords(permitKind, kind) ||
    permitTypes.includes(normalizeIdentifier(kind));
  return permitKinds.some(isRelated) ? 'part' : 'none';
}

function getEmergencyOrderSpeciesCoverage(
  emergencyOrder: EmergencyOrder,
  entry: RegEntry,
): Coverage {
  const { action, huntCodes, speciesCodes } = emergencyOrder;
  const coverage = getSpeciesCoverage(speciesCodes, entry.speciesCodes);
  if (coverage !== 'none' || action !== 'closure' || huntCodes.length === 0) return coverage;
  // A numbered code belongs to one species, so a misspelled species must not keep it open.
  return /\d/.test(entry.huntCode ?? '') ? 'whole' : 'none';
}

const getDayStartMs = memoize((date: CalendarDate): number => getAlaskaDayStart(date).getTime());
const getDayEndMs = memoize((date: CalendarDate): number => getAlaskaDayEnd(date).getTime());

function doesEmergencyOrderReachYear(
  { action, startsAt, endsAt }: EmergencyOrder,
  entry: RegEntry,
): boolean {
  const yearStart = getDayStartMs(entry.effectiveFrom);
  const yearEnd = getDayEndMs(entry.effectiveTo);
  if (Date.parse(startsAt) >= yearEnd) return false;
  if (endsAt !== null) return Date.parse(endsAt) > yearStart;
  // Until further notice: a closure carries into later regulatory years, and an opening does not.
  return action !== 'opening' || Date.parse(startsAt) >= yearStart;
}

export function doesEmergencyOrderMatch(emergencyOrder: EmergencyOrder, entry: RegEntry): boolean {
  const { residency, huntCodes, zones, permitKinds } = emergencyOrder;
  return (
    getHuntCodeCoverage(huntCodes, entry) !== 'none' &&
    getEmergencyOrderSpeciesCoverage(emergencyOrder, entry) !== 'none' &&
    doesEmergencyOrderReachArea(emergencyOrder, entry.areaId) &&
    getZoneCoverage(zones, entry) !== 'none' &&
    getPermitKindCoverage(permitKinds, entry) !== 'none' &&
    (residency === null || listEntryResidencies(entry).includes(residency)) &&
    doesEmergencyOrderReachYear(emergencyOrder, entry)
  );
}

/** A quick test that passes every entry that any of `emergencyOrders` matches, and few others. */
export function createEntryFilter(emergencyOrders: EmergencyOrder[]): (entry: RegEntry) => boolean {
  const overlapTests = emergencyOrders.flatMap(({ huntCodes }) => huntCodes.map(createOverlapTest));
  const uncodedEmergencyOrders = emergencyOrders.filter(({ huntCodes }) => huntCodes.length === 0);
  if (uncodedEmergencyOrders.some(({ speciesCodes }) => speciesCodes.length === 0))
    return () => true;
  const emergencyOrderSpeciesCodes = uncodedEmergencyOrders.flatMap(
    ({ speciesCodes }) => speciesCodes,
  );

  return ({ huntCode, speciesCodes }) => {
    if (doSpeciesListsOverlap(emergencyOrderSpeciesCodes, speciesCodes)) return true;
    if (huntCode === null) return false;
    for (const doesOverlap of overlapTests) if (doesOverlap(huntCode)) return true;
    return false;
  };
}

function describeCoveredPart(emergencyOrder: EmergencyOrder, entry: RegEntry): string | null {
  const { part, zones, huntCodes, permitKinds, species } = emergencyOrder;
  const limits: string[] = [];
  if (getEmergencyOrderSpeciesCoverage(emergencyOrder, entry) === 'part')
    limits.push(species.join(', '));
  if (getHuntCodeCoverage(huntCodes, entry) === 'part') limits.push(huntCodes.join(', '));
  if (getPermitKindCoverage(permitKinds, entry) === 'part') {
    limits.push(`${permitKinds.join(', ')} hunts`);
  }
  if (getZoneCoverage(zones, entry) === 'part') limits.push(formatZones(zones));
  if (part !== null) limits.push(part);
  return limits.length > 0 ? limits.join(', ') : null;
}

/** Example: `Zone 1, nonresidents`. Null if the effect is on the whole entry, for everyone. */
export function describeEffectLimits(
  { emergencyOrder: { residency }, part }: EmergencyOrderEffect,
  entry: RegEntry,
): string | null {
  if (residency === null || residency === entry.residency) return part;
  return part === null ? `${residency}s` : `${part}, ${residency}s`;
}

/** Whether two entries differ in no more than residency, bag limit and notes. */
function isSameHunt(left: RegEntry, right: RegEntry): boolean {
  return (
    left.species === right.species &&
    left.huntCode === right.huntCode &&
    left.permitKind === right.permitKind &&
    left.areaDescription === right.areaDescription &&
    left.zones.join() === right.zones.join() &&
    left.seasonText === right.seasonText
  );
}

/** Whether `opening` has no property with which it could have named `left` and not `right`. */
function areNamedTogether(opening: EmergencyOrder, left: RegEntry, right: RegEntry): boolean {
  return (
    (opening.species.length === 0 || left.species === right.species) &&
    (opening.huntCodes.length === 0 || left.huntCode === right.huntCode) &&
    (opening.zones.length === 0 || left.zones.join() === right.zones.join())
  );
}

/**
 * Whether `opening` is meant for `entry`, which it matches. It never opens an entry without an open
 * season, and by species alone it is certain only if all that it matches in the area is one hunt.
 */
function assessOpening(
  opening: EmergencyOrder,
  entry: RegEntry,
  areaEntries: RegEntry[],
): 'certain' | 'uncertain' | 'unrelated' {
  const candidates = areaEntries.filter(
    (other) =>
      other.effectiveFrom === entry.effectiveFrom &&
      other.seasonKind !== 'closed' &&
      doesEmergencyOrderMatch(opening, other),
  );
  if (entry.seasonKind === 'closed') {
    const isForOtherEntry = candidates.some((other) => areNamedTogether(opening, other, entry));
    return isForOtherEntry ? 'unrelated' : 'uncertain';
  }
  const { huntCodes, species, permitKinds, zones, hasExactScope } = opening;
  if (huntCodes.length === 0 && species.length === 0) return 'uncertain';
  // A herd's fall and winter hunts have the same zones.
  const isZoneShared = candidates.some(
    (other) => other.zones.length > 0 && other.huntCode !== entry.huntCode,
  );
  const isEntryNamed =
    huntCodes.length > 0 ||
    (permitKinds.length > 0 && entry.permitKind !== null) ||
    (zones.length > 0 && entry.zones.length > 0 && !isZoneShared);
  if (isEntryNamed && hasExactScope) return 'certain';
  return candidates.every((other) => isSameHunt(other, entry)) ? 'certain' : 'uncertain';
}

/** The effects of `emergencyOrders` on `entry`. `areaEntries` are all those of its leaf area. */
export function getEmergencyOrderEffects(
  entry: RegEntry,
  areaEntries: RegEntry[],
  emergencyOrders: EmergencyOrder[],
): EmergencyOrderEffect[] {
  const effects: EmergencyOrderEffect[] = [];
  for (const emergencyOrder of emergencyOrders) {
    if (!doesEmergencyOrderMatch(emergencyOrder, entry)) continue;
    const { action } = emergencyOrder;
    const assessment =
      action === 'opening' ? assessOpening(emergencyOrder, entry, areaEntries) : 'certain';
    if (assessment === 'unrelated') continue;
    const isCertain = assessment === 'certain' && action !== 'unknown';
    effects.push({ emergencyOrder, part: describeCoveredPart(emergencyOrder, entry), isCertain });
  }
  return effects;
}
