import { foldText } from '../text/normalize';
import type { Species } from './guide';

interface SpeciesGroup {
  title: string;
  species: Species[];
}

function matchesTerms(species: Species, terms: string[]): boolean {
  const names = [species.commonName, ...species.otherNames, species.scientificName];
  const words = foldText(names.join(' ')).split(' ');
  // Anglers use plurals: kings, reds, humpies.
  const plurals = words.map((word) => `${word.replace(/y$/, 'ie')}s`);
  return terms.every((term) => [...words, ...plurals].some((word) => word.startsWith(term)));
}

/** Groups the species whose names match every word of `query`, in the guide's order. */
export function searchGuide(allSpecies: Species[], query: string): SpeciesGroup[] {
  const terms = foldText(query).split(' ');
  const matches = allSpecies.filter((species) => matchesTerms(species, terms));
  const titles = [...new Set(matches.map(({ group }) => group))];
  return titles.map((title) => ({
    title,
    species: matches.filter(({ group }) => group === title),
  }));
}
