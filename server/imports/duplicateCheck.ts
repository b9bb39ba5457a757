import type { CsvFile, CsvRow } from './csvRow';

/** Returns a function that throws when it is given the same `key` a second time. */
export function createDuplicateCheck(column: string): (row: CsvRow, key: string) => void {
  const rowNumbersByFile = new Map<CsvFile, Map<string, number>>();
  return (row, key) => {
    for (const [file, rowNumbersByKey] of rowNumbersByFile) {
      const firstRowNumber = rowNumbersByKey.get(key);
      if (firstRowNumber === undefined) continue;
      const location = `row ${firstRowNumber}${file === row.file ? '' : ` of ${file.path}`}`;
      throw row.createError(column, `"${row.getText(column)}" repeats ${location}`);
    }
    const rowNumbersByKey = rowNumbersByFile.get(row.file) ?? new Map<string, number>();
    rowNumbersByFile.set(row.file, rowNumbersByKey.set(key, row.rowNumber));
  };
}
