import * as v from 'valibot';

import { resolveSpeciesName, resolveSpeciesNames } from '../species/resolveSpeciesName';
import { snapEmergencyOrderTime } from './emergencyOrders';
import {
  emergencyOrderSchema,
  entrySchema,
  type EmergencyOrder,
  type RegEntry,
} from './regulation';

export const entryV1Schema = v.omit(entrySchema, ['zones', 'speciesCodes']);

export const emergencyOrderV1Schema = v.pick(emergencyOrderSchema, [
  'number',
  'action',
  'areas',
  'huntCodes',
  'species',
  'startsAt',
  'endsAt',
  'text',
]);

export function upgradeEntry(entry: v.InferOutput<typeof entryV1Schema>): RegEntry {
  return { ...entry, zones: [], speciesCodes: resolveSpeciesName(entry.species) };
}

export function upgradeEmergencyOrder(
  emergencyOrder: v.InferOutput<typeof emergencyOrderV1Schema>,
): EmergencyOrder {
  const { action, species, startsAt, endsAt } = emergencyOrder;
  return {
    ...emergencyOrder,
    speciesCodes: resolveSpeciesNames(species),
    permitKinds: [],
    zones: [],
    residency: null,
    part: null,
    bagLimit: null,
    hasExactScope: false,
    startsAt: snapEmergencyOrderTime(new Date(startsAt), 'start', action).toISOString(),
    endsAt: endsAt && snapEmergencyOrderTime(new Date(endsAt), 'end', action).toISOString(),
  };
}
