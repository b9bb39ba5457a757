import type { Place } from '../regulations/regulation';
import { foldText } from '../text/normalize';
import { splitAndExpandWords } from './placeNames';
import { parseNameQuery } from './queryText';
import { isWithinUnit, parseUnitLabel, type UnitLabel } from './unitLabel';

/** One interpretation of what the user typed. */
export interface PlaceQuery {
  /** Each word after a space, so that it matches only the start of a word. */
  spacedWords: string[];
  /** The words between spaces: " bear creek ". */
  spacedText: string;
  compactText: string;
  /** False if the query names a unit that `place` is not in. */
  isInScope: (place: Place) => boolean;
}

/** Tests whether a place or hunt is in `unit`. Everything passes if `unit` is null. */
export function createUnitFilter(unit: UnitLabel | null): (item: Pick<Place, 'areaId'>) => boolean {
  if (!unit) return () => true;
  const resultsByAreaId = new Map<string | null, boolean>();
  return ({ areaId }) => {
    let isInUnit = resultsByAreaId.get(areaId);
    if (isInUnit === undefined) {
      isInUnit = isWithinUnit(parseUnitLabel(foldText(areaId ?? '')), unit);
      resultsByAreaId.set(areaId, isInUnit);
    }
    return isInUnit;
  };
}

function createQuery(words: string[], unit: UnitLabel | null): PlaceQuery {
  return {
    spacedWords: [...new Set(words)].map((word) => ` ${word}`),
    spacedText: ` ${words.join(' ')} `,
    compactText: words.join(''),
    isInScope: createUnitFilter(unit),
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
