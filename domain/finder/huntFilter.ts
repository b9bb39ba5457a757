import * as v from 'valibot';

import { calendarDateSchema } from '../dates/calendarDate';
import { doesSpeciesCodeInclude } from '../regulations/coverage';
import { listEntryResidencies } from '../regulations/emergencyOrderEffects';
import type { RegEntry } from '../regulations/regulation';
import { PERMIT_TYPES } from './permitTypes';

/** What the user is looking for. Null means any, and for a date it means today. */
export const huntFilterSchema = v.object({
  speciesCode: v.nullable(v.string()),
  residency: v.nullable(v.picklist(['resident', 'nonresident'])),

  // Only a leaf area's page uses these.
  isOpenNow: v.boolean(),
  regulatoryYear: v.nullable(v.number()),

  // Only the statewide finder uses these.
  firstDate: v.nullable(calendarDateSchema),
  lastDate: v.nullable(calendarDateSchema),
  permitType: v.nullable(v.picklist(PERMIT_TYPES)),
  regionId: v.nullable(v.string()),
});
export type HuntFilter = v.InferOutput<typeof huntFilterSchema>;

export const EMPTY_HUNT_FILTER: HuntFilter = {
  speciesCode: null,
  residency: null,
  isOpenNow: false,
  regulatoryYear: null,
  firstDate: null,
  lastDate: null,
  permitType: null,
  regionId: null,
};

export function matchesSpeciesAndResidency(
  entry: RegEntry,
  { speciesCode, residency }: HuntFilter,
): boolean {
  return (
    (speciesCode === null ||
      entry.speciesCodes.some((code) => doesSpeciesCodeInclude(speciesCode, code))) &&
    (residency === null || listEntryResidencies(entry).includes(residency))
  );
}
