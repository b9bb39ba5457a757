import { memoize } from '../memoize';
import type { RegEntry } from '../regulations/regulation';
import { SPECIES_GROUPS } from '../species/speciesTable';
import { compareText } from '../text/compareText';

const MOST_HUNTED_CODES = ['moose', 'caribou', 'deer', 'sheep', 'goat', 'black-bear', 'brown-bear'];
const RANKED_CODES = [
  ...new Set([
    ...MOST_HUNTED_CODES,
    ...SPECIES_GROUPS['big-game'],
    ...SPECIES_GROUPS['small-game'],
  ]),
];

/** `goose` for `goose:emperor`. */
export const getBaseSpeciesCode = memoize((speciesCode: string): string =>
  speciesCode.replace(/:.*/, ''),
);

export function isBigGame(speciesCode: string): boolean {
  return SPECIES_GROUPS['big-game'].includes(getBaseSpeciesCode(speciesCode));
}

/** Lowest for the most hunted big game, then other big game, small game, and the rest. */
export const getSpeciesRank = memoize((speciesCode: string): number => {
  const rank = RANKED_CODES.indexOf(getBaseSpeciesCode(speciesCode));
  return rank === -1 ? RANKED_CODES.length : rank;
});

/** The base codes of the species of `entries`, by rank. */
export function listSpeciesCodes(entries: readonly RegEntry[]): string[] {
  const codes = new Set(
    entries.flatMap(({ speciesCodes }) => speciesCodes).map(getBaseSpeciesCode),
  );
  return [...codes].sort(
    (left, right) => getSpeciesRank(left) - getSpeciesRank(right) || compareText(left, right),
  );
}
