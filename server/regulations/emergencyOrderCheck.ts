import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { doesSpeciesCodeInclude } from '@ptarmigan/domain/regulations/coverage';
import {
  doesEmergencyOrderMatch,
  getHuntCodeCoverage,
  getPermitKindCoverage,
  getZoneCoverage,
} from '@ptarmigan/domain/regulations/emergencyOrderEffects';
import {
  STATEWIDE_AREA,
  type EmergencyOrder,
  type RegEntry,
} from '@ptarmigan/domain/regulations/regulation';
import { resolveSpeciesName } from '@ptarmigan/domain/species/resolveSpeciesName';

import type { Transaction } from '../database/connection';
import { suggestName } from '../imports/suggestName';
import { OperatorError } from '../operatorError';
import { loadKnownLabels } from './areaLabel';
import { prepareEmergencyOrdersQuery } from './emergencyOrderQueries';

/** A property that selects hunts by a list of names. */
interface Selector {
  property: 'huntCodes' | 'species' | 'permitKinds' | 'zones';
  isNameIn: (name: string, entries: RegEntry[]) => boolean;
  listNames: (entry: RegEntry) => string | string[];
}

/** What an emergency order is checked against. */
export interface KnownRules {
  entries: RegEntry[];
  /** The ids of the leaf areas, and the numbers of the units. */
  areaLabels: Set<string>;
}

function isSpeciesIn(name: string, entries: RegEntry[]): boolean {
  const entryCodes = entries.flatMap(({ speciesCodes }) => speciesCodes);
  return resolveSpeciesName(name).some((code) =>
    entryCodes.some((entryCode) => doesSpeciesCodeInclude(code, entryCode)),
  );
}

/** An entry without zones may hold any zone, unless others in its subunit list theirs. */
function isZoneIn(zone: string, entries: RegEntry[]): boolean {
  const zonedEntries = entries.filter(({ zones }) => zones.length > 0);
  const zonedAreaIds = new Set(zonedEntries.map(({ areaId }) => areaId));
  return (
    zonedEntries.some((entry) => getZoneCoverage([zone], entry) !== 'none') ||
    entries.some(({ areaId }) => !zonedAreaIds.has(areaId))
  );
}

const SELECTORS: Selector[] = [
  {
    property: 'huntCodes',
    isNameIn: (code, entries) =>
      entries.some((entry) => getHuntCodeCoverage([code], entry) !== 'none'),
    listNames: ({ huntCode }) => huntCode ?? [],
  },
  { property: 'species', isNameIn: isSpeciesIn, listNames: ({ species }) => species },
  {
    property: 'permitKinds',
    isNameIn: (kind, entries) =>
      entries.some(
        (entry) => entry.permitKind !== null && getPermitKindCoverage([kind], entry) !== 'none',
      ),
    listNames: ({ permitKind }) => permitKind ?? [],
  },
  { property: 'zones', isNameIn: isZoneIn, listNames: ({ zones }) => zones },
];

/** The entries that the order would match without `ignoredSelectors`. */
function selectEntries(
  emergencyOrder: EmergencyOrder,
  ignoredSelectors: Selector[],
  entries: RegEntry[],
): RegEntry[] {
  const widenedEmergencyOrder = { ...emergencyOrder };
  for (const { property } of ignoredSelectors) {
    widenedEmergencyOrder[property === 'species' ? 'speciesCodes' : property] = [];
  }
  return entries.filter((entry) => doesEmergencyOrderMatch(widenedEmergencyOrder, entry));
}

/**
 * Describes a name in `emergencyOrder` that selects no hunt, or returns null. An order that
 * names only areas needs no hunt, because their pages show it in any case.
 */
export function findEmergencyOrderMismatch(
  emergencyOrder: EmergencyOrder,
  { entries, areaLabels }: KnownRules,
  now: Date,
): string | null {
  const label = emergencyOrder.areas.find(
    (area) => area !== STATEWIDE_AREA && !areaLabels.has(area),
  );
  if (label !== undefined) return `property areas: ${label} is not an imported area.`;

  const today = getAlaskaDate(now);
  const currentEntries = entries.filter(({ effectiveTo }) => effectiveTo >= today);
  const selectors = SELECTORS.filter(({ property }) => emergencyOrder[property].length > 0);
  // One wrong name leaves every property without a match, so they are first applied one by one.
  const checks = [
    ...selectors.map((selector, index) => ({ selector, ignoredSelectors: selectors.slice(index) })),
    ...selectors.map((selector) => ({ selector, ignoredSelectors: [selector] })),
  ];
  for (const { selector, ignoredSelectors } of checks) {
    const { property, isNameIn, listNames } = selector;
    const candidates = selectEntries(emergencyOrder, ignoredSelectors, currentEntries);
    const name = emergencyOrder[property].find((candidate) => !isNameIn(candidate, candidates));
    if (name === undefined) continue;
    const cause = `"${name}" matches no hunt that fits the order's dates and other properties`;
    return `property ${property}: ${cause}.${suggestName(name, candidates.flatMap(listNames))}`;
  }
  return null;
}

/** Stops a publication of `entries` under which an unexpired order would miss its hunts. */
export async function assertEmergencyOrdersMatch(
  transaction: Transaction,
  entries: RegEntry[],
  now: Date,
): Promise<void> {
  const rules = { entries, areaLabels: await loadKnownLabels(transaction) };
  const emergencyOrders = await prepareEmergencyOrdersQuery(transaction)(now);
  const mismatches = emergencyOrders.flatMap((emergencyOrder) => {
    const mismatch = findEmergencyOrderMismatch(emergencyOrder, rules, now);
    return mismatch === null ? [] : `Emergency order ${emergencyOrder.number}, ${mismatch}`;
  });
  if (mismatches.length === 0) return;
  const advice =
    'Nothing was published. Correct the hunts, or import each order again, corrected or rescinded.';
  throw new OperatorError([...mismatches, advice].join('\n'));
}
