import type { Place } from '../regulations/regulation';
import { foldText } from '../text/normalize';
import { getKindRank, listSpellings, splitAndExpandWords } from './placeNames';

/** How many places a phone can index within one frame. */
export const PLACE_BATCH_SIZE = 500;

/** One spelling of one name of a place. */
export interface IndexedName {
  place: Place;
  /** Null for the place's main name. */
  altName: string | null;
  kindRank: number;
  /** The folded words, each after a space: " bear creek". */
  spacedText: string;
  /** The folded words without spaces, so that "De Long" equals "DeLong". */
  compactText: string;
}

/** Names by the first character of each of their words. */
export type PlaceIndex = Map<string, IndexedName[]>;

function addName(index: PlaceIndex, place: Place, altName: string | null): void {
  for (const spelling of listSpellings(altName ?? place.name)) {
    const words = splitAndExpandWords(foldText(spelling));
    const indexedName: IndexedName = {
      place,
      altName,
      kindRank: getKindRank(place),
      spacedText: ` ${words.join(' ')}`,
      compactText: words.join(''),
    };
    for (const word of words) {
      const bucket = index.get(word.charAt(0));
      if (!bucket) index.set(word.charAt(0), [indexedName]);
      else if (bucket[bucket.length - 1] !== indexedName) bucket.push(indexedName);
    }
  }
}

/** Can be called in batches, so that a large index is built without blocking the screen. */
export function addPlacesToIndex(index: PlaceIndex, places: readonly Place[]): void {
  for (const place of places) {
    addName(index, place, null);
    for (const altName of place.altNames) addName(index, place, altName);
  }
}
