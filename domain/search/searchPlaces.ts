import type { Place } from '../regulations/regulation';
import { compareText } from '../text/compareText';
import {
  MATCH_SCORES,
  MAX_PREFIX_LENGTH,
  type IndexedName,
  type PlaceIndex,
  type WordBucket,
} from './placeIndex';
import { getPlaceKey } from './placeNames';
import { parsePlaceQueries, type PlaceQuery } from './placeQuery';
import { compareAreaIds, isWithinUnit } from './unitLabel';
import { appendToGroup } from './wordIndex';

export interface PlaceMatch {
  place: Place;
  /** The other name that matched, or null if the main name did. */
  altName: string | null;
}

/** The matches of one query by one method. */
interface MatchSource {
  /** Every score that a match may have. */
  scores: number[];
  listMatches: (score: number) => IndexedName[];
}

const EMPTY_BUCKET: WordBucket = { nameCount: 0, namesByBaseScore: new Map() };

export function createMatchSource(namesByScore: Map<number, IndexedName[]>): MatchSource {
  return {
    scores: [...namesByScore.keys()],
    listMatches: (score) => namesByScore.get(score) ?? [],
  };
}

function scorePrefixMatch({ spacedText, compactText }: IndexedName, query: PlaceQuery): number {
  if (compactText === query.compactText) return MATCH_SCORES.exact;
  return spacedText.startsWith(query.spacedText) ? MATCH_SCORES.leadingWords : MATCH_SCORES.prefix;
}

function findPrefixMatches(index: PlaceIndex, query: PlaceQuery): MatchSource {
  const namesByScore = new Map<number, IndexedName[]>();
  for (const name of index.byNamePrefix.get(query.compactText.slice(0, MAX_PREFIX_LENGTH)) ?? []) {
    if (name.compactText.startsWith(query.compactText) && isWithinUnit(name.unit, query.unit)) {
      appendToGroup(namesByScore, name.baseScore + scorePrefixMatch(name, query), name);
    }
  }
  return createMatchSource(namesByScore);
}

/** Thousands of names contain "creek", so a name is tested only when its score is asked for. */
function findWordMatches(index: PlaceIndex, { spacedWords, unit }: PlaceQuery): MatchSource {
  const { namesByBaseScore } = spacedWords
    .map((word) => index.byWordPrefix.get(word.trim().slice(0, MAX_PREFIX_LENGTH)) ?? EMPTY_BUCKET)
    .reduce((smallest, bucket) => (bucket.nameCount < smallest.nameCount ? bucket : smallest));
  // Most names fail on this word alone, which saves a slow call of `every`.
  const longestWord = spacedWords.reduce((longest, word) =>
    word.length > longest.length ? word : longest,
  );
  const hasAllWords = ({ spacedText }: IndexedName): boolean =>
    spacedWords.every((word) => spacedText.includes(word));

  function listMatches(score: number): IndexedName[] {
    const names: IndexedName[] = [];
    for (const name of namesByBaseScore.get(score - MATCH_SCORES.anyWords) ?? []) {
      if (
        isWithinUnit(name.unit, unit) &&
        name.spacedText.includes(longestWord) &&
        hasAllWords(name)
      ) {
        names.push(name);
      }
    }
    return names;
  }

  const scores = [...namesByBaseScore.keys()].map((baseScore) => baseScore + MATCH_SCORES.anyWords);
  return { scores, listMatches };
}

function compareNames(left: IndexedName, right: IndexedName): number {
  return (
    compareText(left.spacedText, right.spacedText) ||
    compareAreaIds(left.place.areaId, right.place.areaId)
  );
}

/** The `limit` places with the lowest scores, each once. */
export function collectMatches(sources: MatchSource[], limit: number): PlaceMatch[] {
  const scores = [...new Set(sources.flatMap((source) => source.scores))];

  const matchesByKey = new Map<string, PlaceMatch>();
  for (const score of scores.sort((left, right) => left - right)) {
    let names: IndexedName[] = [];
    for (const { listMatches } of sources) names = names.concat(listMatches(score));
    for (const { place, altName } of names.sort(compareNames)) {
      const placeKey = getPlaceKey(place);
      if (!matchesByKey.has(placeKey)) matchesByKey.set(placeKey, { place, altName });
      if (matchesByKey.size === limit) return [...matchesByKey.values()];
    }
  }
  return [...matchesByKey.values()];
}

/**
 * The best `limit` places, each once. A name matches if it starts with `text`, ignoring spaces, or
 * if each word of `text` starts one of its words.
 */
export function searchPlaces(index: PlaceIndex, text: string, limit: number): PlaceMatch[] {
  for (const queries of parsePlaceQueries(text)) {
    const sources = queries.flatMap((query) => [
      findPrefixMatches(index, query),
      findWordMatches(index, query),
    ]);
    const matches = collectMatches(sources, limit);
    if (matches.length > 0) return matches;
  }
  return [];
}
