import type { Credential } from '../credentials/credential';
import { getSpeciesName } from '../species/speciesTable';
import { compareText } from '../text/compareText';
import { isInEffect, type Harvest } from './harvest';
import { coversHarvestType } from './harvestTypes';

export interface CatchRecord {
  /** Newest first. An entry whose `state` is not "submitted" has not reached the agency. */
  entries: Harvest[];
  /** By species name. */
  totals: { species: string; count: number }[];
}

export function hasCatchRecord(credential: Pick<Credential, 'kind' | 'speciesCodes'>): boolean {
  return coversHarvestType(credential, 'sport_fish') || coversHarvestType(credential, 'pu_fish');
}

/**
 * The fish recorded on a licence or personal use permit. A draft counts once it has its date,
 * species and count, because the law asks that a fish be written down, not that it be sent.
 */
export function buildCatchRecord(credentialId: string, harvests: readonly Harvest[]): CatchRecord {
  const entries = harvests
    .filter((harvest) => harvest.credentialId === credentialId && harvest.type !== 'hunt')
    .filter((harvest) => harvest.state !== 'submitted' || isInEffect(harvest))
    .filter(({ species, date, count }) => species !== '' && date !== null && (count ?? 0) > 0)
    .sort(
      (left, right) =>
        compareText(right.date ?? '', left.date ?? '') ||
        compareText(right.updatedAt, left.updatedAt),
    );

  const countsBySpecies = new Map<string, number>();
  for (const { species, count } of entries) {
    countsBySpecies.set(species, (countsBySpecies.get(species) ?? 0) + (count ?? 0));
  }
  const totals = [...countsBySpecies]
    .map(([species, count]) => ({ species, count }))
    .sort((left, right) =>
      compareText(getSpeciesName(left.species), getSpeciesName(right.species)),
    );
  return { entries, totals };
}
