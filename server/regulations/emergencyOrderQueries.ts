import type { EmergencyOrder } from '@ptarmigan/domain/regulations/regulation';
import { upgradeEmergencyOrder } from '@ptarmigan/domain/regulations/version1';
import { and, gt, isNull, not, or, sql } from 'drizzle-orm';

import type { QueryExecutor } from '../database/connection';
import { emergencyOrders, type EmergencyOrderRow } from './tables';

export function convertEmergencyOrderRow(row: EmergencyOrderRow): EmergencyOrder {
  const { number, action, areas, huntCodes, species, text } = row;
  const times = { startsAt: row.startsAt.toISOString(), endsAt: row.endsAt?.toISOString() ?? null };
  const version1Fields = { number, action, areas, huntCodes, species, text, ...times };

  const { speciesCodes, permitKinds, zones, residency, part, bagLimit } = row;
  if (speciesCodes === null) return upgradeEmergencyOrder(version1Fields);
  const scope = { speciesCodes, permitKinds, zones, residency, part, hasExactScope: true };
  return { ...version1Fields, ...scope, bagLimit };
}

/** Returns a query for the orders that are in force at `now` or start later. */
export function prepareEmergencyOrdersQuery(
  db: QueryExecutor,
): (now: Date) => Promise<EmergencyOrder[]> {
  const { number, startsAt, endsAt, rescinded } = emergencyOrders;
  const query = db
    .select()
    .from(emergencyOrders)
    .where(and(not(rescinded), or(isNull(endsAt), gt(endsAt, sql.placeholder('now')))))
    .orderBy(startsAt, number)
    .prepare('select_emergency_orders');
  return async (now) => (await query.execute({ now })).map(convertEmergencyOrderRow);
}
