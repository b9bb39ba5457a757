import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { accounts } from '@ptarmigan/server/accounts/tables';
import { loadSigner } from '@ptarmigan/server/credentials/signingKeys';
import { closeDatabase, connectDatabase } from '@ptarmigan/server/database/connection';
import { migrateDatabase } from '@ptarmigan/server/database/migrations';
import { OperatorError } from '@ptarmigan/server/operatorError';

import { DEV_SIGNING_SECRET, runAdminCommand } from '../adminCommand';
import { seedRegulations } from './regulations/seedRegulations';
import { seedAccounts, seedCustomers } from './seedAccounts';
import { seedCatalogue } from './seedCatalogue';
import type { SeedContext } from './seedContext';
import { seedCredentials } from './seedCredentials';
import { seedSpecies } from './seedSpecies';

/** Migrates the database. Throws if it belongs to a real deployment, which must get no test logins. */
export async function getSeedStatus(databaseUrl: string): Promise<'seeded' | 'unseeded'> {
  const db = await connectDatabase(databaseUrl);
  try {
    await migrateDatabase(db);
    await db.transaction((transaction) => loadSigner(transaction, DEV_SIGNING_SECRET));
    // Accounts are seeded last, and every earlier step is safe to repeat.
    return (await db.$count(accounts)) > 0 ? 'seeded' : 'unseeded';
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    throw new OperatorError(
      'DATABASE_URL names a database whose signing key is not a development key.\n' +
        'Unset DATABASE_URL, or point it at a database that only development uses.',
    );
  } finally {
    await closeDatabase(db);
  }
}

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
