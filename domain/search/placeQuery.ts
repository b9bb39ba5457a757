import { foldText } from '../text/normalize';
import { splitAndExpandWords } from './placeNames';
import { parseNameQuery } from './queryText';
import type { UnitLabel } from './unitLabel';

/** One interpretation of what the user typed. */
export interface PlaceQuery {
  /** Each word after a space, so that it matches only the start of a word. */
  spacedWords: string[];
  /** The words between spaces: " bear creek ". */
  spacedText: string;
  compactText: string;
  /** The unit that a place must be in, or null for any. */
  unit: UnitLabel | null;
}

function createQuery(words: string[], unit: UnitLabel | null): PlaceQuery {
  return {
    spacedWords: [...new Set(words)].map((word) => ` ${word}`),
    spacedText: ` ${words.join(' ')} `,
    compactText: words.join(''),
    unit,
  };
}

/**
 * Groups of interpretations, of which the first that has a match is used. "st" may be "saint" or
 * the start of "stony", and "camp 6" a name or a camp in Unit 6.
 */
export function parsePlaceQueries(text: string): PlaceQuery[][] {
  const foldedText = foldText(text);
  const typedWords = foldedText.split(' ');
  const literalQueries = [
    splitAndExpandWords(foldedText),
    splitAndExpandWords(foldedText.replace(/\bpt\b/, 'port')),
    typedWords,
  ].map((words) => createQuery(words, null));
  const { words, unit } = parseNameQuery(text);
  const cleanedQuery = createQuery(words, unit);

  const queries = [...literalQueries, cleanedQuery].filter(
    ({ compactText, spacedText }, index, all) =>
      compactText !== '' && all.findIndex((other) => other.spacedText === spacedText) === index,
  );
  // "Near Island" is a name, and must not list every island.
  const hasDroppedWords = unit === null && words.length < typedWords.length;
  const isFallback = (query: PlaceQuery): boolean => hasDroppedWords && query === cleanedQuery;
  return [queries.filter((query) => !isFallback(query)), queries.filter(isFallback)];
}
