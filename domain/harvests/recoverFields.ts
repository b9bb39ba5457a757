import * as v from 'valibot';

import { parseOrNull } from '../schemas';
import {
  HARVEST_FIELD_NAMES,
  HARVEST_TYPES,
  harvestFieldsSchema,
  type HarvestFieldName,
  type HarvestFields,
} from './harvest';
import { HARVEST_TYPE_DEFINITIONS } from './harvestTypes';

interface RecoveredFields {
  fields: HarvestFields;
  /** The fields whose stored values were unusable, and which now hold defaults. */
  corruptFields: HarvestFieldName[];
}

/** Keeps every usable field of a corrupt record. Returns null if `data` is not an object. */
export function recoverFields(data: unknown): RecoveredFields | null {
  const values = parseOrNull(v.record(v.string(), v.unknown()), data);
  if (!values || Array.isArray(data)) return null;

  const isUsable = (name: HarvestFieldName): boolean =>
    v.is(harvestFieldsSchema.entries[name], values[name]);
  const usableValues = Object.fromEntries(
    HARVEST_FIELD_NAMES.filter(isUsable).map((name) => [name, values[name]]),
  );
  const species = typeof values.species === 'string' ? values.species : '';
  const inferredType = HARVEST_TYPES.find((type) =>
    HARVEST_TYPE_DEFINITIONS[type].speciesCodes.has(species),
  );
  return {
    fields: v.parse(harvestFieldsSchema, { type: inferredType ?? 'hunt', ...usableValues }),
    corruptFields: HARVEST_FIELD_NAMES.filter((name) => !isUsable(name)),
  };
}
