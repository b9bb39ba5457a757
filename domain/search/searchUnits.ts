import type { RegArea } from '../regulations/regulation';
import { compareText } from '../text/compareText';
import { foldText } from '../text/normalize';
import type { NameQuery } from './queryText';
import { isWithinUnit, parseUnitLabel, UNIT_WORD_PATTERN, type UnitLabel } from './unitLabel';

/** Units and subunits in numerical order. */
export type UnitIndex = { area: RegArea; label: UnitLabel }[];

const UNIT_WORD_ONLY_PATTERN = new RegExp(`^${UNIT_WORD_PATTERN}$`);

/** A unit that spans regions has a node in each. The page of its first node lists them all. */
export function buildUnitIndex(areas: readonly RegArea[]): UnitIndex {
  return areas
    .filter((area) => areas.find(({ name }) => name === area.name) === area)
    .flatMap((area) => {
      const label = area.level === 'region' ? null : parseUnitLabel(foldText(area.name));
      return label ? [{ area, label }] : [];
    })
    .sort(
      ({ label: left }, { label: right }) =>
        left.number - right.number || compareText(left.letter, right.letter),
    );
}

/** The subunit `unit`, or the unit and then its subunits. */
export function listUnitAreas(index: UnitIndex, unit: UnitLabel): RegArea[] {
  return index.filter(({ label }) => isWithinUnit(label, unit)).map(({ area }) => area);
}

/** The areas of a query that names only a unit. "unit" alone lists them all. */
export function searchUnits(index: UnitIndex, { words, unit }: NameQuery): RegArea[] {
  if (unit) return words.length === 0 ? listUnitAreas(index, unit) : [];
  if (!UNIT_WORD_ONLY_PATTERN.test(words.join(' '))) return [];
  return index.map(({ area }) => area).filter(({ level }) => level === 'unit');
}
