import type { Place } from '../regulations/regulation';
import { foldText } from '../text/normalize';
import type { IndexedName, PlaceIndex } from './placeIndex';
import { getPlaceKey, splitAndExpandWords } from './placeNames';
import {
  compareAreaIds,
  compareText,
  isWithinUnit,
  parseUnitLabel,
  UNIT_WORD_PATTERN,
  type UnitLabel,
} from './unitLabel';

export interface PlaceMatch {
  place: Place;
  /** The other name that matched, or null if the main name did. */
  altName: string | null;
}

/** One reading of the user's query. */
interface PlaceQuery {
  spacedWords: string[];
  spacedText: string;
  compactText: string;
  isInScope: (place: Place) => boolean;
}

// The lowest score is best: by kind of place, then quality of match, main name first, then length.
const KIND_RANK_WEIGHT = 100_000;
const MATCH_SCORES = { exact: 0, leadingWords: 10_000, prefix: 20_000, anyWords: 30_000 } as const;
const ALT_NAME_SCORE = 1000;

const UNIT_SUFFIX_PATTERN = new RegExp(`^(.+?) ((?:${UNIT_WORD_PATTERN} ?)?\\d{1,2}(?: ?[a-z])?)$`);

function createUnitFilter(unit: UnitLabel): (place: Place) => boolean {
  const resultsByAreaId = new Map<string | null, boolean>();
  return ({ areaId }) => {
    if (!resultsByAreaId.has(areaId)) {
      resultsByAreaId.set(areaId, isWithinUnit(parseUnitLabel(foldText(areaId ?? '')), unit));
    }
    return resultsByAreaId.get(areaId) === true;
  };
}

function createQuery(words: string[], unit?: UnitLabel): PlaceQuery {
  return {
    spacedWords: [...new Set(words)].map((word) => ` ${word}`),
    spacedText: ` ${words.join(' ')} `,
    compactText: words.join(''),
    isInScope: unit ? createUnitFilter(unit) : () => true,
  };
}

/** "st" may be "saint" or the start of "stony", and "camp 6" a name or a camp in Unit 6. */
function parseQueries(foldedText: string): PlaceQuery[] {
  const expandedWords = splitAndExpandWords(foldedText);
  const queries = [createQuery(expandedWords)];
  if (expandedWords.join(' ') !== foldedText) queries.push(createQuery(foldedText.split(' ')));

  const [, nameText = '', unitText = ''] = UNIT_SUFFIX_PATTERN.exec(foldedText) ?? [];
  const unit = parseUnitLabel(unitText);
  if (unit) queries.push(createQuery(splitAndExpandWords(nameText), unit));
  return queries;
}

/** Null if `name` does not match. */
function scoreMatch({ spacedText, compactText }: IndexedName, query: PlaceQuery): number | null {
  if (compactText.startsWith(query.compactText)) {
    if (compactText === query.compactText) return MATCH_SCORES.exact;
    return spacedText.startsWith(query.spacedText)
      ? MATCH_SCORES.leadingWords
      : MATCH_SCORES.prefix;
  }
  for (const word of query.spacedWords) {
    if (!spacedText.includes(word)) return null;
  }
  return MATCH_SCORES.anyWords;
}

function groupMatchesByScore(
  indexes: readonly PlaceIndex[],
  queries: PlaceQuery[],
): Map<number, IndexedName[]> {
  const namesByScore = new Map<number, IndexedName[]>();

  function addIfMatching(name: IndexedName, query: PlaceQuery): void {
    const matchScore = scoreMatch(name, query);
    if (matchScore === null || !query.isInScope(name.place)) return;
    const nameScore = name.compactText.length + (name.altName === null ? 0 : ALT_NAME_SCORE);
    const score = name.kindRank * KIND_RANK_WEIGHT + matchScore + nameScore;
    const group = namesByScore.get(score);
    if (group) group.push(name);
    else namesByScore.set(score, [name]);
  }

  for (const query of queries) {
    for (const index of indexes) {
      index.get(query.compactText.charAt(0))?.forEach((name) => addIfMatching(name, query));
    }
  }
  return namesByScore;
}

function compareNames(left: IndexedName, right: IndexedName): number {
  return (
    compareText(left.spacedText, right.spacedText) ||
    compareAreaIds(left.place.areaId, right.place.areaId)
  );
}

/**
 * The best `limit` places, each once. A name matches if it starts with `text`, ignoring spaces, or
 * if each word of `text` starts one of its words.
 */
export function searchPlaces(
  indexes: readonly PlaceIndex[],
  text: string,
  limit: number,
): PlaceMatch[] {
  const foldedText = foldText(text);
  if (foldedText === '') return [];

  // One letter matches thousands of names, so only the groups that are returned get sorted.
  const groups = [...groupMatchesByScore(indexes, parseQueries(foldedText))];
  const matchesByKey = new Map<string, PlaceMatch>();
  for (const [, names] of groups.sort(([left], [right]) => left - right)) {
    for (const { place, altName } of names.sort(compareNames)) {
      const placeKey = getPlaceKey(place);
      if (!matchesByKey.has(placeKey)) matchesByKey.set(placeKey, { place, altName });
      if (matchesByKey.size === limit) return [...matchesByKey.values()];
    }
  }
  return [...matchesByKey.values()];
}
