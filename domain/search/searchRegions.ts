import type { RegArea } from '../regulations/regulation';
import { listNameWords } from './placeNames';
import {
  buildWordIndex,
  findItems,
  listWordJoinings,
  type MatchMode,
  type WordIndex,
} from './wordIndex';

const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v'];
const MIN_QUERY_LENGTH = 4;

/** `parseNameQuery` joins "region 3" into one word, which keeps it apart from Unit 3. */
export function buildRegionIndex(areas: readonly RegArea[]): WordIndex<RegArea> {
  return buildWordIndex(
    areas.filter(({ level }) => level === 'region'),
    ({ name, packageId }) => [...listNameWords(name), `region${packageId}`],
  );
}

export function joinRegionNumber(foldedText: string): string {
  return foldedText.replace(
    /\bregion ?(\d|i{1,3}|iv|v)\b/,
    (_, number: string) => `region${ROMAN_NUMERALS.indexOf(number) + 1 || number}`,
  );
}

export function searchRegions(
  index: WordIndex<RegArea>,
  words: string[],
  mode: MatchMode,
): RegArea[] {
  if (words.join('').length < MIN_QUERY_LENGTH) return [];
  // Joined words go first: "south central" is Southcentral, rather than Central and Southwest.
  const matchLists = listWordJoinings(words).map((list) => findItems(index, list, mode));
  return matchLists.reverse().find((regions) => regions.length > 0) ?? [];
}
