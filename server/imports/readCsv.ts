import { parseDateText, type DateOrder } from '@ptarmigan/domain/dates/parseDateText';
import { CsvError } from 'csv-parse';
import { LRUCache } from 'lru-cache';

import { OperatorError } from '../operatorError';
import { CsvRow, type CsvFile } from './csvRow';
import { normalizeKey } from './inputFile';
import { listSourcesBySheet, type RecordSource } from './recordSources';
import { isLikelyMisspelling } from './suggestName';

export interface CsvLayout {
  requiredColumns: string[];
  optionalColumns?: string[];
  /** The columns that are read with `CsvRow.getDate`. */
  dateColumns?: string[];
  /** Other header names, each mapped to the column that it means. */
  aliases?: Record<string, string>;
}

interface CsvHeader {
  readRecords: RecordSource;
  rowNumber: number;
  cells: string[];
  /** The layout's name for each header cell; undefined where the layout does not know it. */
  columns: (string | undefined)[];
  missingColumns: string[];
}

const MAX_HEADER_ROW_NUMBER = 20;
const BATCH_ROW_COUNT = 2000;
const MAX_CACHED_DATE_COUNT = 50_000;

/** Finds the source and row with the most required columns, below any title rows. */
async function findClosestHeader(
  sources: RecordSource[],
  layout: CsvLayout,
): Promise<CsvHeader | undefined> {
  const { requiredColumns, optionalColumns = [], aliases = {} } = layout;
  const columnsByKey = new Map<string, string>();
  for (const name of [...requiredColumns, ...optionalColumns, ...Object.keys(aliases)]) {
    columnsByKey.set(normalizeKey(name), aliases[name] ?? name);
  }

  let closest: CsvHeader | undefined;
  for (const readRecords of sources) {
    let rowNumber = 0;
    for await (const cells of readRecords()) {
      rowNumber += 1;
      const columns = cells.map((cell) => columnsByKey.get(normalizeKey(cell)));
      const missingColumns = requiredColumns.filter((column) => !columns.includes(column));
      if (!closest || missingColumns.length < closest.missingColumns.length) {
        closest = { readRecords, rowNumber, cells, columns, missingColumns };
      }
      if (missingColumns.length === 0) return closest;
      if (rowNumber === MAX_HEADER_ROW_NUMBER) break;
    }
  }
  return closest;
}

/** Finds the header of the one sheet that has every required column. */
async function findHeader(filePath: string, layout: CsvLayout): Promise<CsvHeader> {
  const sheets = await listSourcesBySheet(filePath);
  const headers = await Promise.all(sheets.map((sources) => findClosestHeader(sources, layout)));
  const [header, nextHeader] = headers
    .filter((candidate) => candidate !== undefined)
    .sort((left, right) => left.missingColumns.length - right.missingColumns.length);

  if (!header || header.missingColumns.length > 0) {
    const names = (header?.missingColumns ?? layout.requiredColumns).join(', ');
    throw new OperatorError(`${filePath}: the header row lacks these columns: ${names}.`);
  }
  if (nextHeader?.missingColumns.length === 0) {
    throw new OperatorError(`${filePath}: several sheets have these columns; keep one in a file.`);
  }
  return header;
}

/** An unknown column is ignored, which would lose the values of a misspelled optional one. */
function assertColumnSpelling(filePath: string, header: CsvHeader, layout: CsvLayout): void {
  const unknownNames = header.cells.filter((_, index) => header.columns[index] === undefined);
  for (const column of layout.optionalColumns ?? []) {
    const name = unknownNames.find((unknownName) => isLikelyMisspelling(unknownName, column));
    if (name === undefined || header.columns.includes(column)) continue;
    throw new OperatorError(
      `${filePath}, row ${header.rowNumber}: "${name}" is not a known column. ` +
        `Rename it to ${column}, or remove it.`,
    );
  }
}

function indexColumns(filePath: string, header: CsvHeader): Map<string, number> {
  const columnIndexes = new Map<string, number>();
  for (const [index, column] of header.columns.entries()) {
    if (column === undefined) continue;
    if (columnIndexes.has(column)) {
      const location = `${filePath}, row ${header.rowNumber}`;
      throw new OperatorError(`${location}: column ${column} appears more than once.`);
    }
    columnIndexes.set(column, index);
  }
  return columnIndexes;
}

function listOrderDependentDates(cells: string[], dateIndexes: number[]): string[] {
  return dateIndexes.map((index) => cells[index] ?? '').filter((text) => /^\s*\d\d?\D/.test(text));
}

/** Reads until a date such as 04/23/1985 shows which order the file's dates are in. */
async function detectDateOrder(
  header: CsvHeader,
  dateIndexes: number[],
): Promise<DateOrder | null> {
  for await (const cells of header.readRecords()) {
    for (const text of listOrderDependentDates(cells, dateIndexes)) {
      const isMonthFirstValid = parseDateText(text, 'monthFirst') !== null;
      const isDayFirstValid = parseDateText(text, 'dayFirst') !== null;
      if (isMonthFirstValid !== isDayFirstValid)
        return isMonthFirstValid ? 'monthFirst' : 'dayFirst';
    }
  }
  return null;
}

async function* readFileRows(filePath: string, layout: CsvLayout): AsyncGenerator<CsvRow> {
  const header = await findHeader(filePath, layout);
  assertColumnSpelling(filePath, header, layout);
  const file: CsvFile = {
    path: filePath,
    columnIndexes: indexColumns(filePath, header),
    dateOrder: null,
    datesByText: new LRUCache({ max: MAX_CACHED_DATE_COUNT }),
  };
  const dateIndexes = (layout.dateColumns ?? []).map((column) => header.columns.indexOf(column));
  let hasScannedDates = false;

  let rowNumber = 0;
  let hasDataRows = false;
  for await (const cells of header.readRecords()) {
    rowNumber += 1;
    const cellCount = cells.findLastIndex((cell) => cell.trim() !== '') + 1;
    if (rowNumber <= header.rowNumber || cellCount === 0) continue;
    if (cellCount > header.columns.length) {
      throw new OperatorError(
        `${filePath}, row ${rowNumber}: the row has ${cellCount} cells but the header has ` +
          `${header.columns.length}; put quotes around text that contains the separator.`,
      );
    }
    if (!hasScannedDates && listOrderDependentDates(cells, dateIndexes).length > 0) {
      file.dateOrder = await detectDateOrder(header, dateIndexes);
      hasScannedDates = true;
    }
    hasDataRows = true;
    yield new CsvRow(file, rowNumber, cells);
  }
  if (!hasDataRows) throw new OperatorError(`${filePath}: there are no rows below the header.`);
}

/** Streams the data rows of `filePaths` in batches, so memory does not grow with the file. */
export async function* readCsvBatches(
  filePaths: string[],
  layout: CsvLayout,
  reportProgress?: (message: string) => void,
): AsyncGenerator<CsvRow[]> {
  for (const filePath of filePaths) {
    let batch: CsvRow[] = [];
    try {
      for await (const row of readFileRows(filePath, layout)) {
        batch.push(row);
        if (batch.length < BATCH_ROW_COUNT) continue;
        yield batch;
        batch = [];
        reportProgress?.(`${filePath}: row ${row.rowNumber}`);
      }
    } catch (error) {
      if (!(error instanceof CsvError)) throw error;
      throw new OperatorError(`${filePath}, row ${Number(error.records) + 1}: ${error.message}.`);
    }
    if (batch.length > 0) yield batch;
  }
}

export async function readCsvRows(filePaths: string[], layout: CsvLayout): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  for await (const batch of readCsvBatches(filePaths, layout)) rows.push(...batch);
  return rows;
}
