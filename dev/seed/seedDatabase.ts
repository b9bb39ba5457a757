import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { closeDatabase, connectDatabase } from '@ptarmigan/server/database/connection';

import { runAdminCommand } from '../adminCommand';
import { seedRegulations } from './regulations/seedRegulations';
import { seedAccounts, seedCustomers } from './seedAccounts';
import { seedCatalogue } from './seedCatalogue';
import type { SeedContext } from './seedContext';
import { seedCredentials } from './seedCredentials';
import { seedSpecies } from './seedSpecies';

/** Loads the sample data through the operator's commands, dated relative to today. */
export async function seedDatabase(
  databaseUrl: string,
  printLine: (line: string) => void,
): Promise<void> {
  const db = await connectDatabase(databaseUrl);
  const directory = await mkdtemp(path.join(tmpdir(), 'ptarmigan-seed-'));

  async function runCommand(commandLine: string[]): Promise<void> {
    const { exitCode, stdout, stderr } = await runAdminCommand(databaseUrl, commandLine);
    if (exitCode !== 0) throw new Error(`"${commandLine.join(' ')}" failed: ${stderr}`);
    printLine(stdout.trimEnd());
  }

  async function importText(kind: string, contents: string, options: string[] = []): Promise<void> {
    const filePath = path.join(directory, kind);
    await writeFile(filePath, contents);
    await runCommand(['import', kind, filePath, ...options]);
  }

  const today = getAlaskaDate(new Date());
  const context: SeedContext = { db, today, runCommand, importText, printLine };
  try {
    await runCommand(['migrate']);
    await seedCatalogue(context);
    await seedSpecies(context);
    await seedRegulations(context);
    await seedCustomers(context);
    await seedCredentials(context);
    await seedAccounts(context);
  } finally {
    await rm(directory, { recursive: true });
    await closeDatabase(db);
  }
}
