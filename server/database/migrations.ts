import { fileURLToPath } from 'node:url';

import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { OperatorError } from '../operatorError';
import { convertPackages, hasUnconvertedPackages } from '../packages/convertPackages';
import type { Database } from './connection';
import { getSqlState, SQL_STATES } from './errors';

const migrationsFolder = fileURLToPath(new URL('../migrations', import.meta.url));

export async function migrateDatabase(db: Database): Promise<void> {
  await migrate(db, { migrationsFolder });
  await convertPackages(db);
}

async function countAppliedMigrations(db: Database): Promise<number> {
  try {
    const { rows } = await db.execute(sql`select id from drizzle.__drizzle_migrations`);
    return rows.length;
  } catch (error) {
    if (getSqlState(error) === SQL_STATES.undefinedTable) return 0;
    throw error;
  }
}

export async function assertMigrated(db: Database): Promise<void> {
  const migrationCount = readMigrationFiles({ migrationsFolder }).length;
  if ((await countAppliedMigrations(db)) < migrationCount || (await hasUnconvertedPackages(db))) {
    throw new OperatorError('The database schema is not current. Run: npm run admin -- migrate');
  }
}
