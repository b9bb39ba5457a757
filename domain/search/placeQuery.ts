import type { Place } from '../regulations/regulation';
import { foldText } from '../text/normalize';
import { splitAndExpandWords } from './placeNames';
import { isWithinUnit, parseUnitLabel, UNIT_WORD_PATTERN, type UnitLabel } from './unitLabel';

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

const UNIT_SUFFIX_PATTERN = new RegExp(`^(.+?) ((?:${UNIT_WORD_PATTERN} ?)?\\d{1,2}(?: ?[a-z])?)$`);

function createUnitFilter(unit: UnitLabel): (place: Place) => boolean {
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

function createQuery(words: string[], unit?: UnitLabel): PlaceQuery {
  return {
    spacedWords: [...new Set(words)].map((word) => ` ${word}`),
    spacedText: ` ${words.join(' ')} `,
    compactText: words.join(''),
    isInScope: unit ? createUnitFilter(unit) : () => true,
  };
}

/** "st" may be "saint" or the start of "stony", and "camp 6" a name or a camp in Unit 6. */
export function parsePlaceQueries(text: string): PlaceQuery[] {
  const foldedText = foldText(text);
  if (foldedText === '') return [];

  const expandedWords = splitAndExpandWords(foldedText);
  const queries = [createQuery(expandedWords)];
  if (expandedWords.join(' ') !== foldedText) queries.push(createQuery(foldedText.split(' ')));

  const [, nameText = '', unitText = ''] = UNIT_SUFFIX_PATTERN.exec(foldedText) ?? [];
  const unit = parseUnitLabel(unitText);
  if (unit) queries.push(createQuery(splitAndExpandWords(nameText), unit));
  return queries;
}
