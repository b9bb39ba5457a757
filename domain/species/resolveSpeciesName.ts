import pluralize from 'pluralize';

import { foldText } from '../text/normalize';
import { getSpeciesName, SPECIES_GROUPS } from './speciesTable';

interface KnownName {
  words: string[];
  codes: readonly string[];
}

const GAME_GROUPS = ['big-game', 'small-game', 'fur-animals', 'furbearers'] as const;

const ALIASES: Record<string, string[]> = {
  bear: ['black-bear', 'brown-bear'],
  'black-tailed deer': ['deer'],
  caribous: ['caribou'],
  fox: ['arctic-fox', 'red-fox'],
  'gray wolf': ['wolf'],
  grizzly: ['brown-bear'],
  'grizzly bear': ['brown-bear'],
  'land otter': ['river-otter'],
  'mt. goat': ['goat'],
  'musk ox': ['muskox'],
  muskoxen: ['muskox'],
  otter: ['river-otter'],
  'roosevelt elk': ['elk'],
  'sitka black-tailed deer': ['deer'],
  waterfowl: ['duck', 'goose'],
};

const IGNORED_WORDS = ['all', 'and', 'or'];

let knownNames: KnownName[] | undefined;

function listSingularWords(text: string): string[] {
  return foldText(text)
    .split(' ')
    .filter((word) => !IGNORED_WORDS.includes(word))
    .map((word) => pluralize.singular(word));
}

function buildKnownNames(): KnownName[] {
  const codesByName: Record<string, readonly string[]> = { ...ALIASES };
  for (const group of GAME_GROUPS) {
    codesByName[group] = SPECIES_GROUPS[group];
    for (const code of SPECIES_GROUPS[group]) {
      codesByName[code] = [code];
      codesByName[getSpeciesName(code)] = [code];
    }
  }
  return Object.entries(codesByName).map(([name, codes]) => ({
    words: listSingularWords(name),
    codes,
  }));
}

function includesAll(words: string[], expectedWords: string[]): boolean {
  for (const word of expectedWords) if (!words.includes(word)) return false;
  return true;
}

/** The known names in `words`, without those that are part of a longer one: "bear" in "black bear". */
function findKnownNames(words: string[]): KnownName[] {
  knownNames ??= buildKnownNames();
  const names = knownNames.filter((name) => includesAll(words, name.words));
  return names.filter(
    (name) =>
      !names.some(
        (other) => other.words.length > name.words.length && includesAll(other.words, name.words),
      ),
  );
}

/**
 * The codes of the game species that `name` stands for: "Dall's sheep" is `sheep`, and "bears" is
 * `black-bear` and `brown-bear`. Any other words become a qualifier, so "emperor geese" is
 * `goose:emperor`. A species outside the table is coded by its last word, as in `owl:snowy`.
 */
export function resolveSpeciesName(name: string): string[] {
  const words = listSingularWords(name);
  const names = findKnownNames(words);
  if (names.length === 0) names.push({ words: words.slice(-1), codes: words.slice(-1) });
  const qualifier = words.filter((word) => !names.some((known) => known.words.includes(word)));
  const suffix = qualifier.length > 0 ? `:${qualifier.join('-')}` : '';
  return [...new Set(names.flatMap(({ codes }) => codes))].map((code) => code + suffix);
}

export function resolveSpeciesNames(names: string[]): string[] {
  return [...new Set(names.flatMap(resolveSpeciesName))];
}

/** For use inside a sentence. Example: `dall sheep, emperor goose`. */
export function formatSpeciesCodes(codes: string[]): string {
  const names = codes.map((code) => {
    const [speciesCode = code, qualifier = ''] = code.split(':');
    return `${qualifier.replace(/-/g, ' ')} ${getSpeciesName(speciesCode)}`.trim();
  });
  return names.join(', ').toLowerCase();
}
