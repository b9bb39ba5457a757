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

/** A line for each entry that `row` touches, with its status before and after the order starts. */
function listChanges(
  row: EmergencyOrderRow,
  unexpiredEmergencyOrders: EmergencyOrder[],
  entries: RegEntry[],
  now: Date,
): string[] {
  const emergencyOrder = convertEmergencyOrderRow(row);
  const otherEmergencyOrders = unexpiredEmergencyOrders.filter(
    ({ number }) => number !== row.number,
  );
  const instant = max([now, roundUpToMinute(emergencyOrder.startsAt)]);
  const areaIds = entries
    .filter((entry) => doesEmergencyOrderMatch(emergencyOrder, entry))
    .map(({ areaId }) => areaId);

  return [...new Set(areaIds)].flatMap((areaId) => {
    const areaEntries = entries.filter((entry) => entry.areaId === areaId);
    const huntsWithout = evaluateHunts(areaEntries, otherEmergencyOrders, instant);
    const huntsWith = evaluateHunts(
      areaEntries,
      [...otherEmergencyOrders, emergencyOrder],
      instant,
    );
    return huntsWith.flatMap((huntWith, index) => {
      const huntWithout = huntsWithout[index];
      const effect = huntWith.effects.find((each) => each.emergencyOrder === emergencyOrder);
      if (!effect || !huntWithout) return [];
      return row.rescinded
        ? describeChange(huntWith, huntWithout, null)
        : describeChange(huntWithout, huntWith, describeEffectLimits(effect, huntWith.entry));
    });
  });
}

/** The lines that let an operator confirm how `row` was read, and what it does. */
export function reportEmergencyOrder(
  row: EmergencyOrderRow,
  unexpiredEmergencyOrders: EmergencyOrder[],
  entries: { published: RegEntry[]; imported: RegEntry[] },
  now: Date,
): string[] {
  const end = row.endsAt === null ? 'further notice' : formatAlaskaDateTime(row.endsAt);
  const times = `from ${formatAlaskaDateTime(row.startsAt)} until ${end}`;
  const heading = `${row.number}: ${row.action} ${row.rescinded ? 'rescinded' : times}.`;
  if (row.endsAt !== null && row.endsAt <= now) return [heading, '  It has already ended.'];

  const changes = listChanges(row, unexpiredEmergencyOrders, entries.published, now);
  const laterChanges = listChanges(row, unexpiredEmergencyOrders, entries.imported, now).filter(
    (line) => !changes.includes(line),
  );
  return [
    heading,
    ...(changes.length > 0 ? changes : ['  It touches no published hunt.']),
    ...(laterChanges.length > 0 ? ['  After the next publish:', ...laterChanges] : []),
  ];
}
