import { memoize } from '../memoize';
import { compareText } from '../text/compareText';
import { foldText } from '../text/normalize';

/** "13A" is `{ number: 13, letter: 'a' }`. A whole unit has an empty letter. */
export interface UnitLabel {
  number: number;
  letter: string;
}

export const UNIT_WORD_PATTERN = '(?:game management unit|g ?m ?u|(?:sub ?)?unit)s?';

const UNIT_LABEL_PATTERN = new RegExp(
  `^(?:${UNIT_WORD_PATTERN} ?)*0?(\\d{1,2}) ?(?:sub ?unit )?([a-z]?)$`,
);

/** Reads folded text such as "13a", "gmu 13 a", "unit 13" or "07z". Null for any other text. */
export function parseUnitLabel(foldedText: string): UnitLabel | null {
  const [, digits, letter = ''] = UNIT_LABEL_PATTERN.exec(foldedText) ?? [];
  if (digits === undefined) return null;
  // The agency's data gives the letter Z to a unit without subunits.
  return { number: Number(digits), letter: letter === 'z' ? '' : letter };
}

/** The label of a leaf area. */
export const getUnitLabel = memoize((areaId: string | null): UnitLabel | null =>
  parseUnitLabel(foldText(areaId ?? '')),
);

/** Whether `label` is `outerLabel` or one of its subunits. A null `outerLabel` is the state. */
export function isWithinUnit(label: UnitLabel | null, outerLabel: UnitLabel | null): boolean {
  if (outerLabel === null) return true;
  return label?.number === outerLabel.number && label.letter.startsWith(outerLabel.letter);
}

/** Orders leaf area ids as "2", "13A", "13B", and then null. */
export function compareAreaIds(left: string | null, right: string | null): number {
  if (left === null || right === null) return Number(left === null) - Number(right === null);
  return parseInt(left, 10) - parseInt(right, 10) || compareText(left, right);
}
