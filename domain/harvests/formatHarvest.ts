import { formatDate } from '../dates/calendarDate';
import { formatCoordinate } from '../geo/formatCoordinate';
import { getSpeciesName } from '../species/speciesTable';
import type { HarvestFields, HarvestLocation, Sex } from './harvest';
import type { NoHarvestOutcome } from './reportTerms';

const COORDINATE_DECIMAL_COUNT = 4;

export const SEX_LABELS: Record<Sex, string> = { m: 'Male', f: 'Female', unknown: 'Unknown' };

export const NO_HARVEST_LABELS: Record<NoHarvestOutcome, string> = {
  did_not_go: 'Did not go',
  took_nothing: 'Took nothing',
};

/** Example: `Moose harvest ticket 60418375`. */
export function formatCredentialName({ type, number }: { type: string; number: string }): string {
  return `${type} ${number}`;
}

/** Examples: `Moose`, `Pink salmon × 12`, `Did not go`. */
export function formatHarvestTitle({ outcome, species, count }: HarvestFields): string {
  if (outcome !== 'harvested') return NO_HARVEST_LABELS[outcome];
  if (species === '') return 'No species yet';
  const name = getSpeciesName(species);
  return count !== null && count > 1 ? `${name} ×\u00a0${count}` : name;
}

export function formatHarvestDate({ date }: HarvestFields): string {
  return date === null ? 'No date' : formatDate(date);
}

/** The unit and the coordinate, each on its own line. Null if the harvest has neither. */
export function formatHarvestLocation({ lat, lon, areaId }: HarvestLocation): string | null {
  const parts = areaId === null ? [] : [`Unit ${areaId}`];
  if (lat !== null && lon !== null) {
    parts.push(formatCoordinate({ lat, lon }, COORDINATE_DECIMAL_COUNT));
  }
  return parts.length > 0 ? parts.join('\n') : null;
}
