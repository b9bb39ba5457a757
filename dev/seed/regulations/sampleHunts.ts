import { readFileSync } from 'node:fs';

import { parseAreaLabel } from '@ptarmigan/server/regulations/areaLabel';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';

/** hunts.csv lists several units and subunits in a row; an import file has a row for each. */
export function buildSampleHuntsCsv(): string {
  const source = readFileSync(new URL('hunts.csv', import.meta.url));
  const rows = parse<{ areas: string }>(source, { columns: true }).flatMap(({ areas, ...hunt }) =>
    areas.split(' ').map((label) => ({ ...parseAreaLabel(label), ...hunt })),
  );
  return stringify(rows, { header: true });
}
