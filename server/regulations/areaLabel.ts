import type { QueryExecutor } from '../database/connection';
import { OperatorError } from '../operatorError';
import { areas } from './tables';

export interface AreaLabel {
  unit: number;
  /** Null for a whole unit. */
  subunit: string | null;
}

const AREA_LABEL = /^(?:GMU|UNIT|SUBUNIT)?0?([1-9]\d?)(?:\.0+)?([A-Z])?$/;
// ADF&G codes a unit without subunits as "07Z".
const NO_SUBUNIT = 'Z';

/** Reads "20E", "01A", "07Z", "7", "7.0" or "Unit 1(A)". Returns null for any other text. */
export function parseAreaLabel(text: string): AreaLabel | null {
  const match = AREA_LABEL.exec(text.toUpperCase().replace(/[\s()]/g, ''));
  if (!match) return null;
  const [, unit, subunit = NO_SUBUNIT] = match;
  return { unit: Number(unit), subunit: subunit === NO_SUBUNIT ? null : subunit };
}

/** For a leaf area, the result is its id. */
export function formatAreaLabel({ unit, subunit }: AreaLabel): string {
  return `${unit}${subunit ?? ''}`;
}

export async function assertAreasAreImported(db: QueryExecutor): Promise<void> {
  if ((await db.$count(areas)) > 0) return;
  throw new OperatorError('There are no areas. Run first: npm run admin -- import areas FILE');
}

/** The labels that a hunt or an emergency order may name: each leaf area and each unit. */
export async function loadKnownLabels(db: QueryExecutor): Promise<Set<string>> {
  await assertAreasAreImported(db);
  const rows = await db.select({ id: areas.id, unit: areas.unit }).from(areas);
  return new Set(rows.flatMap(({ id, unit }) => [id, String(unit)]));
}
