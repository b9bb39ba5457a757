import { formatDate } from '../dates/calendarDate';
import { getSpeciesName } from '../species/speciesTable';
import type { HarvestFields, HarvestLocation, Sex } from './harvest';

export const SEX_LABELS: Record<Sex, string> = { m: 'Male', f: 'Female', unknown: 'Unknown' };

/** Examples: `Moose`, `Pink salmon × 12`. */
export function formatHarvestTitle({ species, count }: HarvestFields): string {
  if (species === '') return 'No species yet';
  const name = getSpeciesName(species);
  return count !== null && count > 1 ? `${name} × ${count}` : name;
}

export function formatHarvestDate({ date }: HarvestFields): string {
  return date === null ? 'No date' : formatDate(date);
}

/** The unit and the coordinate, each on its own line. Null if the harvest has neither. */
export function formatHarvestLocation({ lat, lon, areaId }: HarvestLocation): string | null {
  const parts = areaId === null ? [] : [`Unit ${areaId}`];
  if (lat !== null && lon !== null) {
    const latitude = `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}`;
    const longitude = `${Math.abs(lon).toFixed(4)}° ${lon < 0 ? 'W' : 'E'}`;
    parts.push(`${latitude}, ${longitude}`);
  }
  return parts.length > 0 ? parts.join('\n') : null;
}
