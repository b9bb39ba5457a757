import type { Residency } from '../accounts/user';
import { getAlaskaDate } from '../dates/alaskaTime';
import { formatMonthDay } from '../dates/calendarDate';
import { getSpeciesCoverage } from './coverage';
import {
  getEmergencyOrderEffects,
  listEntryResidencies,
  type EmergencyOrderEffect,
} from './emergencyOrderEffects';
import {
  doesEmergencyOrderReachArea,
  getUnexpiredEmergencyOrders,
  isEmergencyOrderInForce,
} from './emergencyOrders';
import type { EmergencyOrder, RegEntry } from './regulation';
import { getSeasonStatus, type SeasonStatus } from './seasonStatus';
import type { SpecialAreaMatch } from './specialArea';

export type HuntStatus =
  | SeasonStatus
  /** The position is inside a special area that is closed to the hunt. */
  | { kind: 'closedHere'; specialAreaName: string }
  /**
   * The position is within GPS error of such an area, or the area closes only some of its species.
   * `specialAreaName` is null if the phone does not hold the published special areas.
   */
  | { kind: 'mayBeClosedHere'; specialAreaName: string | null };

/** An entry as it stands at one instant. */
export interface Hunt {
  entry: RegEntry;
  status: HuntStatus;
  /** The orders in force or still to come that touch the entry for anyone, by start time. */
  effects: EmergencyOrderEffect[];
  /** Whom `status` and `bagLimit` are true for. An order can make it narrower than the entry's. */
  residency: RegEntry['residency'];
  /** The published bag limit, unless an order in force replaces it. */
  bagLimit: string;
}

/** What is known about the reader. */
interface Viewpoint {
  residency?: Residency | null;
  /** The special areas at the reader's position. Null if there is one, and they are unknown. */
  specialAreaMatches?: SpecialAreaMatch[] | null;
}

const STATUS_LABELS = {
  open: 'Open',
  partlyOpen: 'Partly open',
  partlyClosed: 'Partly closed',
  toBeAnnounced: 'To be announced',
  closed: 'Closed',
  closedHere: 'Closed here',
  mayBeClosedHere: 'May be closed here',
  seeOrder: 'See order',
  rulesEnded: 'Rules ended',
};

const POSSIBLY_OPEN_KINDS: HuntStatus['kind'][] = [
  'open',
  'partlyOpen',
  'partlyClosed',
  'seeOrder',
  'mayBeClosedHere',
];

export function formatHuntStatus(status: HuntStatus): string {
  if (status.kind === 'opensLater') return `Opens ${formatMonthDay(status.date)}`;
  return STATUS_LABELS[status.kind];
}

/** Includes a hunt that is open only in part or is in doubt, so that the reason is read. */
export function mayBeOpen({ status }: Pick<Hunt, 'status'>): boolean {
  return POSSIBLY_OPEN_KINDS.includes(status.kind);
}

function applyClosedAreas(
  status: SeasonStatus,
  entry: RegEntry,
  specialAreaMatches: SpecialAreaMatch[] | null,
): HuntStatus {
  if (specialAreaMatches === null) {
    return mayBeOpen({ status }) ? { kind: 'mayBeClosedHere', specialAreaName: null } : status;
  }
  let doubtfulStatus: HuntStatus | undefined;
  for (const { specialArea, isInside } of specialAreaMatches) {
    if (specialArea.effect !== 'closed') continue;
    const coverage = getSpeciesCoverage(specialArea.speciesCodes, entry.speciesCodes);
    const specialAreaName = specialArea.name;
    if (coverage === 'whole' && isInside) return { kind: 'closedHere', specialAreaName };
    if (coverage !== 'none') doubtfulStatus ??= { kind: 'mayBeClosedHere', specialAreaName };
  }
  return doubtfulStatus && mayBeOpen({ status }) ? doubtfulStatus : status;
}

/** An entry for everyone is read for one residency only if an order tells the two apart. */
export function narrowResidency(
  entry: RegEntry,
  effects: EmergencyOrderEffect[],
  residency: Residency | null,
): RegEntry['residency'] {
  const isDivided = effects.some(({ emergencyOrder }) => emergencyOrder.residency !== null);
  if (residency === null || !isDivided || listEntryResidencies(entry).length === 1) {
    return entry.residency;
  }
  return residency === 'resident' ? 'resident' : 'nonresident';
}

/** That of the latest order in force on the whole entry for all of `residency`, or the published. */
export function getBagLimit(
  { entry, effects, residency }: Pick<Hunt, 'entry' | 'effects' | 'residency'>,
  instant: Date,
): string {
  return effects.reduce((bagLimit, { emergencyOrder, part, isCertain }) => {
    if (emergencyOrder.bagLimit === null || part !== null || !isCertain) return bagLimit;
    const isForReader = (emergencyOrder.residency ?? residency) === residency;
    return isForReader && isEmergencyOrderInForce(emergencyOrder, instant)
      ? emergencyOrder.bagLimit
      : bagLimit;
  }, entry.bagLimit);
}

/** Works out each entry's status at `now`. `areaEntries` are all the entries of one leaf area. */
export function evaluateHunts(
  areaEntries: RegEntry[],
  emergencyOrders: EmergencyOrder[],
  now: Date,
  { residency: readerResidency = null, specialAreaMatches = [] }: Viewpoint = {},
): Hunt[] {
  const areaId = areaEntries[0]?.areaId ?? '';
  const areaEmergencyOrders = getUnexpiredEmergencyOrders(
    emergencyOrders.filter((emergencyOrder) => doesEmergencyOrderReachArea(emergencyOrder, areaId)),
    now,
  );
  const moment = { instant: now, date: getAlaskaDate(now) };

  return areaEntries.map((entry) => {
    const effects = getEmergencyOrderEffects(entry, areaEntries, areaEmergencyOrders);
    const residency = narrowResidency(entry, effects, readerResidency);
    const residencies = listEntryResidencies({ residency });
    const seasonStatus = getSeasonStatus({ entry, effects, residencies }, moment);
    return {
      entry,
      effects,
      residency,
      status: applyClosedAreas(seasonStatus, entry, specialAreaMatches),
      bagLimit: getBagLimit({ entry, effects, residency }, now),
    };
  });
}
