import { userInfo } from 'node:os';
import type { Writable } from 'node:stream';

import { Command, CommanderError } from 'commander';
import { eq } from 'drizzle-orm';

import { addAccountCommands } from '../accounts/commands';
import { addCredentialCommands } from '../credentials/commands';
import { closeDatabase, connectDatabase, type Database } from '../database/connection';
import { assertMigrated, migrateDatabase } from '../database/migrations';
import type { Clock } from '../dependencies';
import { addHarvestCommands } from '../harvests/commands';
import { OperatorError } from '../operatorError';
import { addPublishCommand } from '../packages/commands';
import { createProgressReporter } from '../progress';
import {
  databaseSettingsSchema,
  readSettings,
  signingSettingsSchema,
  type Environment,
} from '../settings';
import type { AdminContext } from './context';
import { addImportCommand } from './importCommand';
import { auditLog } from './tables';

interface AdminOptions {
  environment: Environment;
  clock: Clock;
  stdout: Writable;
  stderr: Writable;
}

/** Runs one operator command line, records it in the audit log, and returns its exit code. */
export async function runAdmin(commandLine: string[], options: AdminOptions): Promise<number> {
  const { environment, clock, stdout, stderr } = options;
  let db: Database | undefined;
  let auditId: number | undefined;
  let succeeded = false;

  async function openDatabase(prepareSchema: (db: Database) => Promise<void>): Promise<Database> {
    db = await connectDatabase(readSettings(databaseSettingsSchema, environment).DATABASE_URL);
    await prepareSchema(db);
    const [auditRow] = await db
      .insert(auditLog)
      .values({ startedAt: clock.getTime(), operator: userInfo().username, commandLine })
      .returning();
    auditId = auditRow?.id;
    return db;
  }

  const context: AdminContext = {
    clock,
    getDatabase: async () => db ?? openDatabase(assertMigrated),
    getSigningSecret: () => readSettings(signingSettingsSchema, environment).SIGNING_SECRET,
    output: stdout,
    printLine: (line) => stdout.write(`${line}\n`),
    reportProgress: createProgressReporter(stderr),
  };

  const program = new Command('npm run admin --').exitOverride().configureOutput({
    writeOut: (text) => stdout.write(text),
    writeErr: (text) => stderr.write(text),
  });
  program
    .command('migrate')
    .description('create or upgrade the database schema')
    .action(async () => {
      await openDatabase(migrateDatabase);
      context.printLine('The database schema is current.');
    });
  addImportCommand(program, context);
  addPublishCommand(program, context);
  addCredentialCommands(program, context);
  addAccountCommands(program, context);
  addHarvestCommands(program, context);

  try {
    await program.parseAsync(commandLine, { from: 'user' });
    succeeded = true;
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    if (!(error instanceof OperatorError)) throw error;
    stderr.write(`${error.message}\n`);
    return 1;
  } finally {
    if (db && auditId !== undefined) {
      await db.update(auditLog).set({ succeeded }).where(eq(auditLog.id, auditId));
    }
    if (db) await closeDatabase(db);
  }
}
