import type { Place } from '../regulations/regulation';
import { isMainTown } from './mainCommunities';
import { COMMUNITY_KIND, getKindRank, listNameWords, listSpellings } from './placeNames';
import { getUnitLabel, type UnitLabel } from './unitLabel';
import { addToWordIndex, appendToGroup, createWordIndex, type WordIndex } from './wordIndex';

/** How many places a phone can index within one frame. */
export const PLACE_BATCH_SIZE = 500;
export const MAX_PREFIX_LENGTH = 2;

// The lowest score is best: by kind of place, then quality of match, then main names and main towns
// first, then length.
const KIND_RANK_WEIGHT = 100_000;
export const MATCH_SCORES = { exact: 0, leadingWords: 10_000, prefix: 20_000, anyWords: 30_000 };
const ALT_NAME_SCORE = 1000;
const MAIN_TOWN_SCORE = -100;

/** One spelling of one name of a place. */
export interface IndexedName {
  place: Place;
  unit: UnitLabel | null;
  /** Null for the place's main name. */
  altName: string | null;
  /** The part of the score that does not depend on the query. */
  baseScore: number;
  /** The folded words, each after a space: " bear creek". */
  spacedText: string;
  /** The folded words without spaces, so that "De Long" equals "DeLong". */
  compactText: string;
}

export interface WordBucket {
  nameCount: number;
  namesByBaseScore: Map<number, IndexedName[]>;
}

/** The prefix maps are keyed by every prefix of up to MAX_PREFIX_LENGTH characters. */
export interface PlaceIndex {
  byNamePrefix: Map<string, IndexedName[]>;
  byWordPrefix: Map<string, WordBucket>;
  /** For misspelled queries. */
  words: WordIndex<IndexedName>;
  communitiesByInitial: Map<string, IndexedName[]>;
}

function addToWordBucket({ byWordPrefix }: PlaceIndex, prefix: string, name: IndexedName): void {
  const bucket: WordBucket = byWordPrefix.get(prefix) ?? {
    nameCount: 0,
    namesByBaseScore: new Map(),
  };
  if (bucket.nameCount === 0) byWordPrefix.set(prefix, bucket);
  bucket.nameCount++;
  appendToGroup(bucket.namesByBaseScore, name.baseScore, name);
}

function addName(index: PlaceIndex, place: Place, altName: string | null): void {
  const rankScore = getKindRank(place) * KIND_RANK_WEIGHT + (altName === null ? 0 : ALT_NAME_SCORE);
  const unit = getUnitLabel(place.areaId);
  const isCommunity = place.kind === COMMUNITY_KIND;
  for (const spelling of listSpellings(altName ?? place.name)) {
    const words = listNameWords(spelling);
    const compactText = words.join('');
    const baseScore = rankScore + (isMainTown(place) ? MAIN_TOWN_SCORE : 0) + compactText.length;
    const name = {
      place,
      unit,
      altName,
      baseScore,
      compactText,
      spacedText: ` ${words.join(' ')}`,
    };

    for (let length = 1; length <= MAX_PREFIX_LENGTH; length++) {
      appendToGroup(index.byNamePrefix, compactText.slice(0, length), name);
      for (const word of words) addToWordBucket(index, word.slice(0, length), name);
    }
    if (isCommunity) appendToGroup(index.communitiesByInitial, compactText.charAt(0), name);
    // "Northpoll" is North Pole.
    const hasJoinedForm = isCommunity && words.length > 1;
    addToWordIndex(index.words, name, hasJoinedForm ? [...words, compactText] : words);
  }
}

/** Can be called in batches, so that a large index is built without blocking the screen. */
export function addPlacesToIndex(index: PlaceIndex, places: readonly Place[]): void {
  for (const place of places) {
    addName(index, place, null);
    for (const altName of place.altNames) addName(index, place, altName);
  }
}

export function buildPlaceIndex(places: readonly Place[]): PlaceIndex {
  const index: PlaceIndex = {
    byNamePrefix: new Map(),
    byWordPrefix: new Map(),
    words: createWordIndex(),
    communitiesByInitial: new Map(),
  };
  addPlacesToIndex(index, places);
  return index;
}
