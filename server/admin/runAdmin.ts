import { userInfo } from 'node:os';
import type { Writable } from 'node:stream';

import { Command, CommanderError } from 'commander';
import { DrizzleQueryError, eq } from 'drizzle-orm';

import { addAccountCommands } from '../accounts/commands';
import { addCredentialCommands } from '../credentials/commands';
import { closeDatabase, connectDatabase, type Database } from '../database/connection';
import { assertMigrated, migrateDatabase } from '../database/migrations';
import type { Clock } from '../dependencies';
import { addHarvestCommands } from '../harvests/commands';
import { OperatorError } from '../operatorError';
import { addPublishCommand } from '../packages/commands';
import { createProgressReporter } from '../progress';
import { addHuntCommands } from '../regulations/commands';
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

/** True if the reader of standard output, such as `head`, has exited. */
export function isBrokenPipe(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'EPIPE';
}

function getOperatorName(): string {
  try {
    return userInfo().username;
  } catch {
    // A container can run under a user id that has no name.
    return `uid ${process.getuid?.()}`;
  }
}

/** Rethrows an error that is a bug, so that its stack is printed. */
function describeFailure(error: unknown): string {
  if (error instanceof OperatorError) return error.message;
  // Drizzle's own message repeats the query's parameters, which can be thousands of customers.
  if (error instanceof DrizzleQueryError)
    return `A database query failed: ${error.cause?.message}.`;
  throw error;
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
      .values({ startedAt: clock.getTime(), operator: getOperatorName(), commandLine })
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
  addHuntCommands(program, context);

  try {
    await program.parseAsync(commandLine, { from: 'user' });
    succeeded = true;
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    if (!isBrokenPipe(error)) stderr.write(`${describeFailure(error)}\n`);
    return 1;
  } finally {
    if (db && auditId !== undefined) {
      await db
        .update(auditLog)
        .set({ succeeded })
        .where(eq(auditLog.id, auditId))
        .catch(() => stderr.write('The outcome could not be written to the audit log.\n'));
    }
    if (db) await closeDatabase(db);
  }
}
