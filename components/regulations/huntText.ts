import { formatDate, formatMonthDay, getYear } from '@ptarmigan/domain/dates/calendarDate';
import type { HuntStatus } from '@ptarmigan/domain/regulations/huntStatus';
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

export function getHuntStatusChip(status: HuntStatus): Required<StatusChipProps> {
  switch (status.kind) {
    case 'open':
      return { label: 'Open', tone: 'green', icon: 'check-circle' };
    case 'opensLater':
      return {
        label: `Opens ${formatMonthDay(status.date)}`,
        tone: 'blue',
        icon: 'calendar-clock-outline',
      };
    case 'toBeAnnounced':
      return { label: 'To be announced', tone: 'violet', icon: 'bullhorn-outline' };
    case 'closed':
      return { label: 'Closed', tone: 'red', icon: 'close-circle' };
    case 'seeOrder':
      return { label: 'See order', tone: 'amber', icon: 'alert-outline' };
    case 'rulesEnded':
      return { label: 'Rules ended', tone: 'supporting', icon: 'calendar-remove-outline' };
  }
}

const CLOSED_EXPLANATIONS = {
  noOpenSeason: 'There is no open season.',
  seasonEnded: 'The season is over for this regulatory year.',
  order: 'An emergency order closes this hunt, whatever its dates say.',
};

export function explainHuntStatus(status: HuntStatus): string {
  switch (status.kind) {
    case 'open':
      return status.reason === 'order'
        ? 'An emergency order has opened this hunt. Read it for its limits.'
        : 'Today is in the published season.';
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
