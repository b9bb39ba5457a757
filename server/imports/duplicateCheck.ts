import { sql } from 'drizzle-orm';

import type { Transaction } from '../database/connection';
import type { CsvFile, CsvRow } from './csvRow';

type KeyLocation = { key: string; fileIndex: number; rowNumber: number };

/**
 * Returns a function that throws for a row whose key an earlier row of the import had. The keys are
 * in a temporary table, because a file can have more rows than a Map can hold.
 */
export async function createDuplicateCheck(
  transaction: Transaction,
  column: string,
): Promise<(keysByRow: Map<CsvRow, string>) => Promise<void>> {
  await transaction.execute(sql`
    create temporary table import_keys (
      key text collate "C" primary key, file_index integer, row_number integer
    ) on commit drop`);
  const files: CsvFile[] = [];

  async function insertNewKeys(rows: CsvRow[], keys: string[]): Promise<number | null> {
    const { rowCount } = await transaction.execute(sql`
      insert into import_keys
      select * from unnest(
        ${sql.param(keys)}::text[],
        ${sql.param(rows.map((row) => files.indexOf(row.file)))}::integer[],
        ${sql.param(rows.map((row) => row.rowNumber))}::integer[]
      )
      on conflict do nothing`);
    return rowCount;
  }

  async function loadFirstLocations(keys: string[]): Promise<Map<string, KeyLocation>> {
    const result = await transaction.execute<KeyLocation>(sql`
      select key, file_index as "fileIndex", row_number as "rowNumber"
      from import_keys where key = any(${sql.param(keys)})`);
    return new Map(result.rows.map((location) => [location.key, location]));
  }

  return async (keysByRow) => {
    const rows = [...keysByRow.keys()];
    const keys = [...keysByRow.values()];
    for (const { file } of rows) if (!files.includes(file)) files.push(file);
    if ((await insertNewKeys(rows, keys)) === rows.length) return;

    const firstLocations = await loadFirstLocations(keys);
    for (const [row, key] of keysByRow) {
      const first = firstLocations.get(key);
      const firstFile = first && files[first.fileIndex];
      if (!firstFile || (firstFile === row.file && first.rowNumber === row.rowNumber)) continue;
      const fileSuffix = firstFile === row.file ? '' : ` of ${firstFile.path}`;
      const cause = `"${row.getText(column)}" repeats row ${first.rowNumber}${fileSuffix}`;
      throw row.createError(column, cause);
    }
  };
}
