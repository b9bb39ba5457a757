import * as v from 'valibot';

import { parseItems } from '../schemas';
import { emergencyOrderSchema, type EmergencyOrder } from './regulation';
import { emergencyOrderV1Schema, upgradeEmergencyOrder } from './version1';

const { entries } = emergencyOrderSchema;

// Strict, because a property that a newer server has added may limit whom the order is for.
const knownEmergencyOrderSchema = v.union([
  v.strictObject(entries),
  v.pipe(v.strictObject(emergencyOrderV1Schema.entries), v.transform(upgradeEmergencyOrder)),
]);

/** An unreadable property falls back to the value that touches the most hunts. */
const unknownEmergencyOrderSchema = v.object({
  number: v.fallback(v.nullable(entries.number), null),
  areas: v.fallback(v.array(v.pipe(v.string(), v.regex(/^\d+[A-Z]?$/))), []),
  huntCodes: v.fallback(entries.huntCodes, []),
  species: v.fallback(entries.species, []),
  speciesCodes: v.fallback(entries.speciesCodes, []),
  permitKinds: v.fallback(entries.permitKinds, []),
  zones: v.fallback(entries.zones, []),
  residency: v.fallback(entries.residency, null),
  part: v.fallback(entries.part, null),
  startsAt: v.fallback(entries.startsAt, '1970-01-01T00:00:00.000Z'),
  endsAt: v.fallback(entries.endsAt, null),
  text: v.fallback(entries.text, ''),
});

function readUnknownEmergencyOrder(input: unknown, index: number): EmergencyOrder {
  const fields = v.parse(unknownEmergencyOrderSchema, Object(input));
  const number = fields.number ?? `#${index + 1}`;
  return { ...fields, number, action: 'unknown', bagLimit: null, hasExactScope: false };
}

/** Reads the emergency orders of any server version. None is dropped, since it may be a closure. */
export function readEmergencyOrders(inputs: readonly unknown[]): EmergencyOrder[] {
  const { items, unknownItems } = parseItems(knownEmergencyOrderSchema, inputs);
  return [...items, ...unknownItems.map(readUnknownEmergencyOrder)];
}
