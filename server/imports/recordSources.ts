import { createReadStream } from 'node:fs';
import path from 'node:path';

import { parse } from 'csv-parse';
import readWorkbook, { type CellValue } from 'read-excel-file/node';

import { OperatorError } from '../operatorError';
import { assertReadableFile } from './inputFile';

/** Reads the cells of every row, from the first row again on each call. */
export type RecordSource = () => AsyncIterable<string[]> | Iterable<string[]>;

const MAX_TEXT_MEGABYTES = 2000;
const MAX_WORKBOOK_MEGABYTES = 30;
const MAX_ROW_BYTES = 128_000;
const DELIMITERS = [',', ';', '\t', '|'];
const UNSUPPORTED_EXTENSIONS = ['.xls', '.xlsb', '.xlsm', '.ods', '.numbers'];
// A spreadsheet keeps 15 digits of a number, and replaces the rest with zeros.
const MIN_ROUNDED_NUMBER = 1e15;

function readTextRecords(filePath: string, delimiter: string): AsyncIterable<string[]> {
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

function formatCell(value: CellValue | null): string {
  if (value instanceof Date) return value.toISOString().slice(0, 'YYYY-MM-DD'.length);
  if (typeof value === 'number' && value >= MIN_ROUNDED_NUMBER) return value.toExponential();
  return String(value ?? '');
}

async function readSheets(filePath: string): Promise<string[][][]> {
  await assertReadableFile(filePath, MAX_WORKBOOK_MEGABYTES);
  try {
    const sheets = await readWorkbook(filePath);
    return sheets.map(({ data }) => data.map((row) => row.map(formatCell)));
  } catch (error) {
    throw new OperatorError(`${filePath}: the file is not a readable workbook. ${String(error)}`);
  }
}

/**
 * Returns, for each sheet of the file, the sources to try. A text file is one sheet, with a source
 * for each delimiter.
 */
export async function listSourcesBySheet(filePath: string): Promise<RecordSource[][]> {
  const extension = path.extname(filePath).toLowerCase();
  if (extension === '.xlsx') return (await readSheets(filePath)).map((records) => [() => records]);
  if (UNSUPPORTED_EXTENSIONS.includes(extension)) {
    throw new OperatorError(`${filePath}: save this ${extension} file as .xlsx or "CSV UTF-8".`);
  }
  await assertReadableFile(filePath, MAX_TEXT_MEGABYTES);
  return [DELIMITERS.map((delimiter) => () => readTextRecords(filePath, delimiter))];
}
