import type { CalendarDate } from '../dates/calendarDate';
import type { RegArea, RegEntry } from '../regulations/regulation';
import type { PlaceIndex } from './placeIndex';
import { searchHunts, type HuntIndex } from './searchHunts';
import { searchPlaces, type PlaceMatch } from './searchPlaces';
import { searchUnits, type UnitIndex } from './searchUnits';

/** More than the most repeated name, Bear Creek, has places. */
export const MAX_RESULT_COUNT = 100;

/** `places` and `hunts` have one index per package. */
export interface SearchIndex {
  units: UnitIndex;
  places: PlaceIndex[];
  hunts: HuntIndex[];
}

export type SearchResult =
  | { type: 'unit'; area: RegArea }
  | { type: 'hunt'; entry: RegEntry }
  | ({ type: 'place' } & PlaceMatch);

export interface SearchOutcome {
  /** Best first. */
  results: SearchResult[];
  /** Whether more than MAX_RESULT_COUNT matched. */
  isTruncated: boolean;
}

export function runSearch(index: SearchIndex, text: string, today: CalendarDate): SearchOutcome {
  const limit = MAX_RESULT_COUNT + 1;
  const units = searchUnits(index.units, text).map((area): SearchResult => ({
    type: 'unit',
    area,
  }));
  const hunts = searchHunts(index.hunts, text, today, limit).map((entry): SearchResult => ({
    type: 'hunt',
    entry,
  }));
  const places = searchPlaces(index.places, text, limit).map((match): SearchResult => ({
    type: 'place',
    ...match,
  }));

  // "de" is more often the start of Delta Junction than of hunt DE318.
  const results = /\d/.test(text)
    ? [...units, ...hunts, ...places]
    : [...units, ...places, ...hunts];
  return {
    results: results.slice(0, MAX_RESULT_COUNT),
    isTruncated: results.length > MAX_RESULT_COUNT,
  };
}
