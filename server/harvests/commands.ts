import { open } from 'node:fs/promises';
import { finished } from 'node:stream/promises';

import type { Command } from 'commander';

import type { AdminContext } from '../admin/context';
import type { Database } from '../database/connection';
import { OperatorError } from '../operatorError';
import { exportHarvests } from './exportHarvests';

async function exportToFile(db: Database, filePath: string): Promise<void> {
  const file = await open(filePath, 'w').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot write to --out "${filePath}": ${error.code}.`);
  });
  const fileStream = file.createWriteStream();
  try {
    await exportHarvests(db, fileStream);
  } finally {
    await finished(fileStream.end());
  }
}

export function addHarvestCommands(program: Command, context: AdminContext): void {
  program
    .command('export')
    .description('export data as CSV')
    .command('harvests')
    .description('export every accepted harvest as CSV')
    .option('--out <file>', 'write to this file instead of standard output')
    .action(async ({ out }: { out?: string }) => {
      const db = await context.getDatabase();
      if (out === undefined) return exportHarvests(db, context.output);
      await exportToFile(db, out);
      context.printLine(`Wrote ${out}.`);
    });
}
