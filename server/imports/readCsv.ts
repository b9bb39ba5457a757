import { createReadStream } from 'node:fs';

import { parseDateText, type DateOrder } from '@ptarmigan/domain/dates/parseDateText';
import { CsvError, parse } from 'csv-parse';
import { LRUCache } from 'lru-cache';

import { OperatorError } from '../operatorError';
import { CsvRow, type CsvFile } from './csvRow';
import { assertReadableFile, normalizeKey } from './inputFile';

export interface CsvLayout {
  requiredColumns: string[];
  optionalColumns?: string[];
  /** The columns that are read with `CsvRow.getDate`. */
  dateColumns?: string[];
  /** Other header names, each mapped to the column that it means. */
  aliases?: Record<string, string>;
}

interface CsvHeader {
  delimiter: string;
  rowNumber: number;
  /** The layout's name for each header cell; undefined where the layout does not know it. */
  columns: (string | undefined)[];
}

const MAX_FILE_MEGABYTES = 2000;
const MAX_ROW_BYTES = 128_000;
const MAX_HEADER_ROW_NUMBER = 20;
const BATCH_ROW_COUNT = 2000;
const MAX_CACHED_DATE_COUNT = 50_000;
const DELIMITERS = [',', ';', '\t', '|'];

function readRecords(filePath: string, delimiter: string): AsyncIterable<string[]> {
  const source = createReadStream(filePath);
  const parser = parse({
    delimiter,
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: delimiter !== '\t',
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: MAX_ROW_BYTES,
  });
  source.on('error', (error) => parser.destroy(error));
  parser.on('close', () => source.destroy());
  return source.pipe(parser);
}

/** Finds the row and delimiter that give every required column, below any title rows. */
async function findHeader(filePath: string, layout: CsvLayout): Promise<CsvHeader> {
  const { requiredColumns, optionalColumns = [], aliases = {} } = layout;
  const columnsByKey = new Map<string, string>();
  for (const name of [...requiredColumns, ...optionalColumns, ...Object.keys(aliases)]) {
    columnsByKey.set(normalizeKey(name), aliases[name] ?? name);
  }

  let fewestMissingColumns = requiredColumns;
  for (const delimiter of DELIMITERS) {
    let rowNumber = 0;
    for await (const cells of readRecords(filePath, delimiter)) {
      rowNumber += 1;
      const columns = cells.map((cell) => columnsByKey.get(normalizeKey(cell)));
      const missingColumns = requiredColumns.filter((column) => !columns.includes(column));
      if (missingColumns.length === 0) return { delimiter, rowNumber, columns };
      if (missingColumns.length < fewestMissingColumns.length)
        fewestMissingColumns = missingColumns;
      if (rowNumber === MAX_HEADER_ROW_NUMBER) break;
    }
  }
  const names = fewestMissingColumns.join(', ');
  throw new OperatorError(`${filePath}: the header row lacks these columns: ${names}.`);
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
  filePath: string,
  header: CsvHeader,
  dateIndexes: number[],
): Promise<DateOrder | null> {
  for await (const cells of readRecords(filePath, header.delimiter)) {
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
  await assertReadableFile(filePath, MAX_FILE_MEGABYTES);
  const header = await findHeader(filePath, layout);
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
  for await (const cells of readRecords(filePath, header.delimiter)) {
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
      file.dateOrder = await detectDateOrder(filePath, header, dateIndexes);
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
