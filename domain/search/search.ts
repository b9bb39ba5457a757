import type { CalendarDate } from '../dates/calendarDate';
import type { RegArea, RegEntry } from '../regulations/regulation';
import type { SpecialArea } from '../regulations/specialArea';
import { COMMUNITY_KIND } from './placeNames';
import { parseNameQuery, type NameQuery } from './queryText';
import { searchCoordinates } from './searchCoordinates';
import { searchHuntAreas } from './searchHuntAreas';
import { searchHunts } from './searchHunts';
import type { SearchIndex } from './searchIndex';
import { searchPlaces, type PlaceMatch } from './searchPlaces';
import { searchRegions } from './searchRegions';
import { searchSimilarCommunities, searchSimilarPlaces } from './searchSimilarPlaces';
import { listUnitAreas, searchUnits } from './searchUnits';
import { parseSpeciesQuery, type SpeciesQuery } from './speciesQuery';
import { findItems, type MatchMode } from './wordIndex';

/** More than the most repeated name, Bear Creek, has places. */
export const MAX_RESULT_COUNT = 100;
/** One more than is shown, to tell whether there are more. */
const MATCH_LIMIT = MAX_RESULT_COUNT + 1;
const MAX_QUERY_LENGTH = 100;
const MIN_SPECIAL_AREA_QUERY_LENGTH = 3;
/** The last word, or all that follows a comma, unless it has a digit or is a subunit's letter. */
const TRAILING_WORDS_PATTERN = /,\D*$| [^\s\d]{2,}$/;

export type SearchResult =
  /** A region, unit or subunit. */
  | { type: 'area'; area: RegArea }
  /** The hunts of a species in a leaf area, a region or, if `area` is null, the whole state. */
  | { type: 'species'; speciesCode: string; area: RegArea | null }
  | { type: 'hunt'; entry: RegEntry }
  | { type: 'specialArea'; specialArea: SpecialArea }
  | ({ type: 'place' } & PlaceMatch);

export interface SearchOutcome {
  /** Best first. */
  results: SearchResult[];
  /** Whether more than MAX_RESULT_COUNT matched. */
  isTruncated: boolean;
  /** Whether nothing matched as typed, so that these are the closest matches. */
  isApproximate: boolean;
}

interface Attempt {
  text: string;
  mode: MatchMode;
  today: CalendarDate;
}

type Query = Attempt & NameQuery & SpeciesQuery;

function parseQuery(index: SearchIndex, attempt: Attempt): Query {
  const nameQuery = parseNameQuery(attempt.text);
  return { ...attempt, ...nameQuery, ...parseSpeciesQuery(index.species, nameQuery, attempt.mode) };
}

function isCommunity({ place }: PlaceMatch): boolean {
  return place.kind === COMMUNITY_KIND;
}

function createPlaceResult(match: PlaceMatch): SearchResult {
  return { type: 'place', ...match };
}

function createHuntResult(entry: RegEntry): SearchResult {
  return { type: 'hunt', entry };
}

function findSpeciesAreas(index: SearchIndex, query: Query): (RegArea | null)[] {
  const { otherWords, unit, mode } = query;
  if (otherWords.length > 0) return unit ? [] : searchRegions(index.regions, otherWords, mode);
  return unit ? listUnitAreas(index.units, unit).filter(({ isLeaf }) => isLeaf) : [null];
}

function findPlaces({ places }: SearchIndex, query: Query): PlaceMatch[] {
  const { text, mode, speciesCodes, otherWords, unit } = query;
  if (mode === 'fuzzy') {
    const matches = searchSimilarPlaces(places, query, MATCH_LIMIT);
    if (matches.length > 0 || speciesCodes.length === 0) return matches;
    return searchSimilarPlaces(places, { words: otherWords, unit }, MATCH_LIMIT).filter(
      isCommunity,
    );
  }

  const matches = searchPlaces(places, text, MATCH_LIMIT);
  if (matches.length > 0 || speciesCodes.length === 0 || unit !== null) return matches;
  // "moose near Tok" asks for Tok.
  return searchPlaces(places, otherWords.join(' '), MATCH_LIMIT).filter(isCommunity);
}

function findResults(index: SearchIndex, query: Query): SearchResult[] {
  const { text, words, unit, mode, today, speciesCodes } = query;
  const areas = [...searchUnits(index.units, query), ...searchRegions(index.regions, words, mode)];
  const specialAreas =
    unit === null && words.join('').length >= MIN_SPECIAL_AREA_QUERY_LENGTH
      ? findItems(index.specialAreas, words, mode)
      : [];
  const places = findPlaces(index, query);
  // "Haynes" is a cape, but more often a misspelling of Haines.
  const needsSuggestions = mode === 'exact' && places.length > 0 && !places.some(isCommunity);
  const suggestions = needsSuggestions ? searchSimilarCommunities(index.places, query) : [];
  const huntsByCode = searchHunts(index.hunts, text, today, MATCH_LIMIT).map(createHuntResult);
  // "de" is more often the start of Delta Junction than of hunt DE318.
  const isLikelyCode = /\d/.test(text);

  const speciesResults = speciesCodes.flatMap((speciesCode) =>
    findSpeciesAreas(index, query).map((area): SearchResult => ({
      type: 'species',
      speciesCode,
      area,
    })),
  );
  // "barow" is more often Barrow than the start of "brown bear".
  const isLikelySpecies = mode === 'exact' || unit !== null;

  return [
    ...areas.map((area): SearchResult => ({ type: 'area', area })),
    ...(isLikelySpecies ? speciesResults : []),
    ...(isLikelyCode ? huntsByCode : []),
    ...places.filter(isCommunity).map(createPlaceResult),
    ...(isLikelySpecies ? [] : speciesResults),
    ...specialAreas.map((specialArea): SearchResult => ({ type: 'specialArea', specialArea })),
    ...places.filter((match) => !isCommunity(match)).map(createPlaceResult),
    ...suggestions.map(createPlaceResult),
    ...searchHuntAreas(index.huntAreas, query, MATCH_LIMIT).map(createHuntResult),
    ...(isLikelyCode ? [] : huntsByCode),
  ];
}

export function runSearch(
  index: SearchIndex,
  typedText: string,
  today: CalendarDate,
): SearchOutcome {
  const text = typedText.slice(0, MAX_QUERY_LENGTH).trim();
  const positions = searchCoordinates(index.outlines, text);
  if (positions.length > 0) {
    const results = positions.map((place) => createPlaceResult({ place, altName: null }));
    return { results, isTruncated: false, isApproximate: false };
  }

  // "Tok Junction" and "Kenai River, Soldotna" say more than the name that is on file.
  const shorterText = text.replace(TRAILING_WORDS_PATTERN, '');
  const attempts: Attempt[] = [
    { text, mode: 'exact', today },
    { text, mode: 'fuzzy', today },
    { text: shorterText, mode: 'exact', today },
  ];
  for (const attempt of attempts) {
    const results = findResults(index, parseQuery(index, attempt));
    if (results.length === 0) continue;
    return {
      results: results.slice(0, MAX_RESULT_COUNT),
      isTruncated: results.length > MAX_RESULT_COUNT,
      isApproximate: attempt !== attempts[0],
    };
  }
  return { results: [], isTruncated: false, isApproximate: false };
}
