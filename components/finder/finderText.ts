import { getAlaskaDayStart } from '@ptarmigan/domain/dates/alaskaDayStart';
import { formatAlaskaTime } from '@ptarmigan/domain/dates/alaskaTime';
import { addDays, formatMonthDay, type CalendarDate } from '@ptarmigan/domain/dates/calendarDate';
import type { PermitType } from '@ptarmigan/domain/finder/permitTypes';
import type { StatusSpan } from '@ptarmigan/domain/finder/statusSpans';
import type { Moment } from '@ptarmigan/domain/regulations/seasonStatus';
import type { SpecialArea } from '@ptarmigan/domain/regulations/specialArea';
import { getSpeciesName } from '@ptarmigan/domain/species/speciesTable';

import { capitalizeText, getHuntStatusChip } from '@/components/regulations/huntText';
import type { StatusChipProps } from '@/components/ui/Chip';

export const PERMIT_TYPE_LABELS: Record<PermitType, string> = {
  harvestTicket: 'Harvest ticket',
  registration: 'Registration permit',
  drawing: 'Drawing permit',
  other: 'Other permit',
  none: 'No permit',
};

const MAX_NAMED_AREA_COUNT = 2;

export function formatSpeciesName(speciesCode: string): string {
  return capitalizeText(getSpeciesName(speciesCode));
}

function isDayStart({ date, instant }: Moment): boolean {
  return instant.getTime() === getAlaskaDayStart(date).getTime();
}

/** Examples: `Open Sep 5 – Sep 15`, `Open today – Sep 10, 12:00 PM AKDT`. */
export function getSpanChip(
  { status, start, end }: StatusSpan,
  now: Moment,
): Required<StatusChipProps> {
  const formatDay = (date: CalendarDate): string =>
    date === now.date ? 'today' : formatMonthDay(date);
  const formatMoment = ({ date, instant }: Moment): string =>
    `${formatDay(date)}, ${formatAlaskaTime(instant)}`;
  const startText =
    isDayStart(start) || start.instant <= now.instant ? formatDay(start.date) : formatMoment(start);
  const endText = isDayStart(end) ? formatDay(addDays(end.date, -1)) : formatMoment(end);

  const chip = getHuntStatusChip(status);
  const period = startText === endText ? startText : `${startText} – ${endText}`;
  return { ...chip, label: `${chip.label} ${period}` };
}

/** Names the closed and the restricted ones of `specialAreas`. Empty if there are none. */
export function describeSpecialAreas(specialAreas: SpecialArea[]): string {
  return Object.entries({ closed: 'Closed in', restricted: 'Restricted in' })
    .flatMap(([effect, label]) => {
      const names = specialAreas.filter((area) => area.effect === effect).map(({ name }) => name);
      const otherCount = names.length - MAX_NAMED_AREA_COUNT;
      const suffix = otherCount > 0 ? ` and ${otherCount} more` : '';
      return names.length > 0
        ? `${label} ${names.slice(0, MAX_NAMED_AREA_COUNT).join(', ')}${suffix}.`
        : [];
    })
    .join(' ');
}
