import { open } from 'node:fs/promises';
import type { Writable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';

import type { Command } from 'commander';
import { stringify } from 'csv-stringify';

import type { Database, Transaction } from '../database/connection';
import { OperatorError } from '../operatorError';
import type { AdminContext } from './context';

export interface CsvExport {
  columnNames: string[];
  readRows: (transaction: Transaction) => AsyncIterable<object>;
}

/** Streams one snapshot of the rows to `output`, and leaves `output` open. */
async function writeCsv(db: Database, csvExport: CsvExport, output: Writable): Promise<void> {
  const csvStream = stringify({
    header: true,
    columns: csvExport.columnNames,
    // Without a byte order mark, Excel does not read the file as UTF-8.
    bom: true,
    escape_formulas: true,
    // A spreadsheet starts a new row at an unquoted carriage return.
    quoted_match: /\r/,
    cast: { date: (time) => time.toISOString() },
  });
  await db.transaction(
    (transaction) => pipeline(csvExport.readRows(transaction), csvStream, output, { end: false }),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

async function writeCsvFile(db: Database, csvExport: CsvExport, filePath: string): Promise<void> {
  const file = await open(filePath, 'w').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot write to --out "${filePath}": ${error.code}.`);
  });
  const fileStream = file.createWriteStream();
  try {
    await writeCsv(db, csvExport, fileStream);
  } finally {
    await finished(fileStream.end());
  }
}

/** Adds `export NAME [--out FILE]`. The caller adds its description and any further `Options`. */
export function addExportCommand<Options>(
  program: Command,
  context: AdminContext,
  name: string,
  createExport: (options: Options) => CsvExport,
): Command {
  const parent =
    program.commands.find((command) => command.name() === 'export') ??
    program.command('export').description('export data as CSV');
  return parent
    .command(name)
    .option('--out <file>', 'write to this file instead of standard output')
    .action(async (options: Options & { out?: string }) => {
      const db = await context.getDatabase();
      if (options.out === undefined) return writeCsv(db, createExport(options), context.output);
      await writeCsvFile(db, createExport(options), options.out);
      context.printLine(`Wrote ${options.out}.`);
    });
}
