import type { CsvRow } from './csvRow';

/** Returns a function that throws when it is given the same `key` a second time. */
export function createDuplicateCheck(column: string): (row: CsvRow, key: string) => void {
  const rowNumbersByKey = new Map<string, number>();
  return (row, key) => {
    const firstRowNumber = rowNumbersByKey.get(key);
    if (firstRowNumber !== undefined) {
      throw row.createError(column, `"${row.getText(column)}" repeats row ${firstRowNumber}`);
    }
    rowNumbersByKey.set(key, row.rowNumber);
  };
}
