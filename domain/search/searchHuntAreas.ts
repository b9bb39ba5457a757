import type { CalendarDate } from '../dates/calendarDate';
import { getSpeciesCoverage } from '../regulations/coverage';
import type { RegEntry } from '../regulations/regulation';
import { compareText } from '../text/compareText';
import { listNameWords } from './placeNames';
import { excludeEndedEntries } from './searchHunts';
import type { SpeciesQuery } from './speciesQuery';
import { getUnitLabel, isWithinUnit, type UnitLabel } from './unitLabel';
import {
  appendToGroup,
  buildWordIndex,
  findItems,
  type MatchMode,
  type WordIndex,
} from './wordIndex';

/** Each item is the entries that share one area description. */
export type HuntAreaIndex = WordIndex<RegEntry[]>;

interface HuntAreaQuery extends SpeciesQuery {
  unit: UnitLabel | null;
  mode: MatchMode;
  today: CalendarDate;
}

const MIN_QUERY_LENGTH = 3;

export function buildHuntAreaIndex(entries: readonly RegEntry[]): HuntAreaIndex {
  const entriesByDescription = new Map<string, RegEntry[]>();
  for (const entry of entries) {
    if (entry.areaDescription) appendToGroup(entriesByDescription, entry.areaDescription, entry);
  }
  return buildWordIndex([...entriesByDescription.values()], ([entry]) =>
    listNameWords(entry?.areaDescription ?? ''),
  );
}

/** At most `limit` entries whose area description has each of `otherWords`. */
export function searchHuntAreas(
  index: HuntAreaIndex,
  { otherWords, speciesCodes, unit, mode, today }: HuntAreaQuery,
  limit: number,
): RegEntry[] {
  if (otherWords.join('').length < MIN_QUERY_LENGTH) return [];
  const entries = findItems(index, otherWords, mode)
    .flat()
    .filter(({ areaId }) => isWithinUnit(getUnitLabel(areaId), unit))
    .filter((entry) => getSpeciesCoverage(speciesCodes, entry.speciesCodes) !== 'none');
  return excludeEndedEntries(entries, today)
    .slice(0, limit)
    .sort((left, right) => compareText(left.effectiveFrom, right.effectiveFrom));
}
