import { accounts } from '@ptarmigan/server/accounts/tables';
import type { Database } from '@ptarmigan/server/database/connection';
import { migrateDatabase } from '@ptarmigan/server/database/migrations';
import { OperatorError } from '@ptarmigan/server/operatorError';
import { sql } from 'drizzle-orm';

import { createDatabaseIfMissing, dropDatabase, runWithDatabase } from './databases';
import { seedDatabase } from './seed/seedDatabase';

const MARKER_SCHEMA = 'ptarmigan_development';

async function markAsDevelopment(db: Database): Promise<void> {
  const markers = await db.execute(sql`select from pg_namespace where nspname = ${MARKER_SCHEMA}`);
  if (markers.rowCount !== 0) return;
  const tables = await db.execute(sql`select from pg_stat_user_tables`);
  if (tables.rowCount !== 0) {
    throw new OperatorError(
      'DATABASE_URL names a database with tables that `npm run dev` did not create.\n' +
        'Unset DATABASE_URL, or name a new or empty database in it.',
    );
  }
  await db.execute(sql`create schema ${sql.identifier(MARKER_SCHEMA)}`);
}

/** Refuses a database that holds other data, which must neither get test logins nor be dropped. */
export async function claimDevDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  await runWithDatabase(databaseUrl, markAsDevelopment);
}

export async function resetDevDatabase(databaseUrl: string): Promise<void> {
  await claimDevDatabase(databaseUrl);
  await dropDatabase(databaseUrl);
}

export async function migrateAndSeedOnce(databaseUrl: string): Promise<void> {
  await runWithDatabase(databaseUrl, async (db) => {
    await migrateDatabase(db);
    // Accounts are seeded last, and every earlier step is safe to repeat.
    if ((await db.$count(accounts)) === 0) await seedDatabase(databaseUrl, console.log);
  });
}
