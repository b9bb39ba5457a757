import { formatAlaskaDateTime } from '@ptarmigan/domain/dates/alaskaTime';
import { getRegulatoryYear } from '@ptarmigan/domain/dates/regulatoryYear';
import {
  describeEffectLimits,
  doesEmergencyOrderMatch,
} from '@ptarmigan/domain/regulations/emergencyOrderEffects';
import { formatZones, roundUpToMinute } from '@ptarmigan/domain/regulations/emergencyOrders';
import {
  evaluateHunts,
  formatHuntStatus,
  type Hunt,
} from '@ptarmigan/domain/regulations/huntStatus';
import type { EmergencyOrder, RegEntry } from '@ptarmigan/domain/regulations/regulation';
import { max } from 'date-fns/max';

import { convertEmergencyOrderRow } from './emergencyOrderQueries';
import type { EmergencyOrderRow } from './tables';

const RESIDENCY_NAMES: Record<RegEntry['residency'], string> = {
  resident: 'residents',
  nonresident: 'nonresidents',
  both: 'everyone',
  notStated: 'everyone',
};

/** Example: `18 moose (2026), RM615, Zone 1, residents`. */
function describeEntry(entry: RegEntry): string {
  const parts = [
    `${entry.areaId} ${entry.species} (${getRegulatoryYear(entry.effectiveFrom)})`,
    entry.huntCode ?? entry.permitKind,
    entry.zones.length > 0 ? formatZones(entry.zones) : entry.areaDescription,
    RESIDENCY_NAMES[entry.residency],
  ];
  return parts.filter((part) => part !== null).join(', ');
}

function describeChange(before: Hunt, after: Hunt, limits: string | null): string {
  const statuses = `${formatHuntStatus(before.status)} -> ${formatHuntStatus(after.status)}`;
  const bagLimit = after.bagLimit === before.bagLimit ? '' : `, bag limit "${after.bagLimit}"`;
  return `  ${describeEntry(after.entry)}: ${statuses}${limits ? ` (${limits})` : ''}${bagLimit}`;
}

/**
 * The lines that let an operator confirm what `row` does: its times as they were read, and each
 * hunt that it touches, with the status before and after, once the order is in force.
 */
export function reportEmergencyOrder(
  row: EmergencyOrderRow,
  unexpiredOrders: EmergencyOrder[],
  entries: RegEntry[],
  now: Date,
): string[] {
  const emergencyOrder = convertEmergencyOrderRow(row);
  const otherOrders = unexpiredOrders.filter(({ number }) => number !== row.number);
  const instant = max([now, roundUpToMinute(emergencyOrder.startsAt)]);
  const areaIds = entries
    .filter((entry) => doesEmergencyOrderMatch(emergencyOrder, entry))
    .map(({ areaId }) => areaId);

  const huntLines = [...new Set(areaIds)].flatMap((areaId) => {
    const areaEntries = entries.filter((entry) => entry.areaId === areaId);
    const huntsWithout = evaluateHunts(areaEntries, otherOrders, instant);
    const huntsWith = evaluateHunts(areaEntries, [...otherOrders, emergencyOrder], instant);
    return huntsWith.flatMap((huntWith, index) => {
      const huntWithout = huntsWithout[index];
      const effect = huntWith.effects.find((each) => each.emergencyOrder === emergencyOrder);
      if (!effect || !huntWithout) return [];
      return row.rescinded
        ? describeChange(huntWith, huntWithout, null)
        : describeChange(huntWithout, huntWith, describeEffectLimits(effect, huntWith.entry));
    });
  });

  const end = row.endsAt === null ? 'further notice' : formatAlaskaDateTime(row.endsAt);
  const times = `from ${formatAlaskaDateTime(row.startsAt)} until ${end}`;
  return [
    `${row.number}: ${row.action} ${row.rescinded ? 'rescinded' : times}.`,
    ...(huntLines.length > 0 ? huntLines : ['  It has ended, or touches no hunt.']),
  ];
}
