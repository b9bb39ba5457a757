import { buildWordIndex, findItems, listWordJoinings, type MatchMode } from '../search/wordIndex';
import { foldText } from '../text/normalize';
import type { Species } from './guide';

interface SpeciesGroup {
  title: string;
  species: Species[];
}

const MAX_QUERY_WORD_COUNT = 10;

function listSpeciesWords({ commonName, otherNames, scientificName }: Species): string[] {
  const words = [commonName, ...otherNames, scientificName]
    .map(foldText)
    .flatMap((name) => [...name.split(' '), name.replace(/ /g, '')]);
  // Anglers use plurals: kings, reds, humpies.
  return [...words, ...words.map((word) => `${word.replace(/y$/, 'ie')}s`)];
}

function findSpecies(allSpecies: Species[], query: string): Species[] {
  const foldedQuery = foldText(query);
  if (foldedQuery === '') return allSpecies;

  const index = buildWordIndex(allSpecies, listSpeciesWords);
  const wordLists = listWordJoinings(foldedQuery.split(' ', MAX_QUERY_WORD_COUNT));
  const findMatches = (mode: MatchMode): Species[] =>
    wordLists.flatMap((words) => findItems(index, words, mode));
  const exactMatches = findMatches('exact');
  const matches = exactMatches.length > 0 ? exactMatches : findMatches('fuzzy');
  return allSpecies.filter((species) => matches.includes(species));
}

/**
 * Groups the species whose names match every word of `query`, in the guide's order. If none does,
 * spelling errors are allowed.
 */
export function searchGuide(allSpecies: Species[], query: string): SpeciesGroup[] {
  const matches = findSpecies(allSpecies, query);
  const titles = [...new Set(matches.map(({ group }) => group))];
  return titles.map((title) => ({
    title,
    species: matches.filter(({ group }) => group === title),
  }));
}
