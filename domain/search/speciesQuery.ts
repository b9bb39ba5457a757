import { listSpeciesCodes } from '../finder/huntSpecies';
import type { RegEntry } from '../regulations/regulation';
import { resolveSpeciesName } from '../species/resolveSpeciesName';
import { getSpeciesName } from '../species/speciesTable';
import { listNameWords } from './placeNames';
import type { NameQuery } from './queryText';
import { buildWordIndex, findItems, type MatchMode, type WordIndex } from './wordIndex';

/** The species that have hunts. */
export interface SpeciesIndex {
  codes: string[];
  words: WordIndex<string>;
}

export interface SpeciesQuery {
  /** Empty if the query names no species. */
  speciesCodes: string[];
  otherWords: string[];
}

const MIN_PREFIX_LENGTH = 3;
const NAME_WORD_COUNTS = [2, 1];

export function buildSpeciesIndex(entries: readonly RegEntry[]): SpeciesIndex {
  const codes = listSpeciesCodes(entries);
  return { codes, words: buildWordIndex(codes, (code) => listNameWords(getSpeciesName(code))) };
}

/** Takes a species name off the start or the end of the query. */
export function parseSpeciesQuery(
  index: SpeciesIndex,
  { words, unit }: NameQuery,
  mode: MatchMode,
): SpeciesQuery {
  function findCodes(nameWords: string[]): string[] {
    const name = nameWords.join(' ').replace(/^mount /, 'mountain ');
    if (name.length < MIN_PREFIX_LENGTH) return [];
    const codes = resolveSpeciesName(name).filter((code) => index.codes.includes(code));
    // Without a unit, "mou" is more often the start of a place than of "mountain goat".
    if (codes.length > 0 || (unit === null && mode === 'exact')) return codes;
    return findItems(index.words, nameWords, mode);
  }

  const splits = NAME_WORD_COUNTS.filter((count) => count < words.length).flatMap((count) => [
    { nameWords: words.slice(0, count), otherWords: words.slice(count) },
    { nameWords: words.slice(-count), otherWords: words.slice(0, -count) },
  ]);
  for (const { nameWords, otherWords } of [{ nameWords: words, otherWords: [] }, ...splits]) {
    const speciesCodes = findCodes(nameWords);
    if (speciesCodes.length > 0) return { speciesCodes, otherWords };
  }
  return { speciesCodes: [], otherWords: words };
}
