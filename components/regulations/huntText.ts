import { formatDate, formatMonthDay, getYear } from '@ptarmigan/domain/dates/calendarDate';
import { formatZones } from '@ptarmigan/domain/regulations/emergencyOrders';
import { formatHuntStatus, type HuntStatus } from '@ptarmigan/domain/regulations/huntStatus';
import { mentionsAnnouncement } from '@ptarmigan/domain/regulations/parseSeason';
import type { RegEntry } from '@ptarmigan/domain/regulations/regulation';

import type { StatusChipProps } from '@/components/ui/Chip';

export const HUNT_RESIDENCY_LABELS: Record<RegEntry['residency'], string> = {
  resident: 'Residents',
  nonresident: 'Nonresidents',
  both: 'Residents and nonresidents',
  notStated: 'Residency not stated',
};

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Example: `2026–27`. */
export function formatRegulatoryYear(regulatoryYear: number): string {
  return `${regulatoryYear}–${String(regulatoryYear + 1).slice(-2)}`;
}

/** Examples: `Sep 1 – Sep 25, 2026`, `Oct 27, 2026 – Mar 31, 2027`. */
export function formatPeriod({ start, end }: RegEntry['periods'][number]): string {
  if (start === end) return formatDate(end);
  const startText = getYear(start) === getYear(end) ? formatMonthDay(start) : formatDate(start);
  return `${startText} – ${formatDate(end)}`;
}

/** One line for each period, or the published wording if it says more than its dates do. */
export function listSeasonLines(entry: RegEntry): string[] {
  const hasQualifier = mentionsAnnouncement(entry.seasonText) || entry.seasonText.includes('(');
  if (entry.periods.length === 0 || hasQualifier) return [capitalizeText(entry.seasonText)];
  return entry.periods.map(formatPeriod);
}

/** Where the hunt is: its written area and its zones, or else its whole leaf area. */
export function describeHuntArea({ areaId, areaDescription, zones }: RegEntry): string {
  if (zones.length === 0) return areaDescription ?? `Unit ${areaId}`;
  const zonesText = formatZones(zones);
  if (areaDescription === null) return zonesText;
  const hasZones = areaDescription.toLowerCase().includes(zonesText.toLowerCase());
  return hasZones ? areaDescription : `${zonesText}: ${areaDescription}`;
}

const STATUS_APPEARANCES: Record<HuntStatus['kind'], Required<Omit<StatusChipProps, 'label'>>> = {
  open: { tone: 'green', icon: 'check-circle' },
  partlyOpen: { tone: 'amber', icon: 'alert-circle-outline' },
  partlyClosed: { tone: 'amber', icon: 'alert-octagon-outline' },
  opensLater: { tone: 'blue', icon: 'calendar-clock-outline' },
  toBeAnnounced: { tone: 'violet', icon: 'bullhorn-outline' },
  closed: { tone: 'red', icon: 'close-circle' },
  closedHere: { tone: 'red', icon: 'cancel' },
  mayBeClosedHere: { tone: 'amber', icon: 'map-marker-question-outline' },
  seeOrder: { tone: 'amber', icon: 'alert-outline' },
  rulesEnded: { tone: 'supporting', icon: 'calendar-remove-outline' },
};

export function getHuntStatusChip(status: HuntStatus): Required<StatusChipProps> {
  return { label: formatHuntStatus(status), ...STATUS_APPEARANCES[status.kind] };
}

const CLOSED_EXPLANATIONS = {
  noOpenSeason: 'There is no open season.',
  seasonEnded: 'The season is over for this regulatory year.',
  emergencyOrder: 'An emergency order closes this hunt, whatever its dates say.',
};

export function explainHuntStatus(status: HuntStatus): string {
  switch (status.kind) {
    case 'open':
      return status.reason === 'emergencyOrder'
        ? 'An emergency order has opened this hunt. Read it for its limits.'
        : 'Today is in the published season.';
    case 'partlyOpen':
      return 'An emergency order has opened this hunt only in part, or only for some hunters.';
    case 'partlyClosed':
      return 'An emergency order closes this hunt in part, or for some hunters.';
    case 'closedHere':
      return `This spot is in ${status.specialAreaName}, which is closed to this hunt.`;
    case 'mayBeClosedHere':
      return status.specialAreaName === null
        ? 'This phone cannot tell yet whether this spot is in an area that is closed to this hunt.'
        : `This spot is in or near ${status.specialAreaName}, which may be closed to this hunt.`;
    case 'opensLater':
      return `Not open now. It opens on ${formatDate(status.date)}.`;
    case 'toBeAnnounced':
      return 'Not open unless a season is announced.';
    case 'closed':
      return CLOSED_EXPLANATIONS[status.reason];
    case 'seeOrder':
      return 'An emergency order may open or close this hunt, or part of it. Only its text can tell you.';
    case 'rulesEnded':
      return 'These rules are for a past regulatory year, and do not say what is open today.';
  }
}
