import type { IndexedName, PlaceIndex } from './placeIndex';
import { COMMUNITY_KIND } from './placeNames';
import type { NameQuery } from './queryText';
import { collectMatches, createMatchSource, type PlaceMatch } from './searchPlaces';
import { ERROR_COST, measureSpellingCost } from './spellingCost';
import { isWithinUnit } from './unitLabel';
import { appendToGroup, findItemCosts, listWordJoinings } from './wordIndex';

/** Larger than any base score, which therefore only orders names of equal cost. */
const COST_WEIGHT = 1_000_000;
const MIN_SUGGESTION_LENGTH = 5;
const MAX_SUGGESTION_COUNT = 3;

/**
 * The best `limit` places whose names are spelled like the query. A community ranks as if it had
 * one error fewer.
 */
export function searchSimilarPlaces(
  index: PlaceIndex,
  { words, unit }: NameQuery,
  limit: number,
): PlaceMatch[] {
  const namesByScore = new Map<number, IndexedName[]>();
  // "Glen Allen" is Glennallen. Joining later words as well would cost more than a frame.
  for (const typedWords of listWordJoinings(words).slice(0, 2)) {
    findItemCosts(index.words, typedWords, 'fuzzy').forEach((cost, name) => {
      if (!isWithinUnit(name.unit, unit)) return;
      const kindCost = name.place.kind === COMMUNITY_KIND ? 0 : ERROR_COST;
      appendToGroup(namesByScore, (cost + kindCost) * COST_WEIGHT + name.baseScore, name);
    });
  }
  return collectMatches([createMatchSource(namesByScore)], limit);
}

/** The communities whose whole name differs from the query by exactly one error. */
export function searchSimilarCommunities(
  index: PlaceIndex,
  { words, unit }: NameQuery,
): PlaceMatch[] {
  const typedText = words.join('');
  if (typedText.length < MIN_SUGGESTION_LENGTH || unit !== null) return [];
  const names = (index.communitiesByInitial.get(typedText.charAt(0)) ?? []).filter(
    ({ compactText }) => measureSpellingCost(typedText, compactText, 1) === ERROR_COST,
  );
  return collectMatches([createMatchSource(new Map([[0, names]]))], MAX_SUGGESTION_COUNT);
}
