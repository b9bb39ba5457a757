import type { RegArea } from '../regulations/regulation';
import { compareText } from '../text/compareText';
import { foldText } from '../text/normalize';
import { isWithinUnit, parseUnitLabel, UNIT_WORD_PATTERN, type UnitLabel } from './unitLabel';

/** Units and subunits in numerical order. A unit that spans two regions appears twice. */
export type UnitIndex = { area: RegArea; label: UnitLabel }[];

const UNIT_WORD_ONLY_PATTERN = new RegExp(`^${UNIT_WORD_PATTERN}$`);

export function buildUnitIndex(areas: readonly RegArea[]): UnitIndex {
  return areas
    .flatMap((area) => {
      const label = area.level === 'region' ? null : parseUnitLabel(foldText(area.name));
      return label ? [{ area, label }] : [];
    })
    .sort(
      ({ label: left }, { label: right }) =>
        left.number - right.number || compareText(left.letter, right.letter),
    );
}

/** The subunit that `text` names, or the unit and then its subunits. "unit" alone lists them all. */
export function searchUnits(index: UnitIndex, text: string): RegArea[] {
  const foldedText = foldText(text);
  if (UNIT_WORD_ONLY_PATTERN.test(foldedText)) {
    return index.map(({ area }) => area).filter(({ level }) => level === 'unit');
  }
  const queryLabel = parseUnitLabel(foldedText);
  if (!queryLabel) return [];
  return index.filter(({ label }) => isWithinUnit(label, queryLabel)).map(({ area }) => area);
}
