import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import {
  closeDatabase,
  connectDatabase,
  type Database,
} from '@ptarmigan/server/database/connection';
import { getSqlState, SQL_STATES } from '@ptarmigan/server/database/errors';
import { OperatorError } from '@ptarmigan/server/operatorError';
import { sql } from 'drizzle-orm';

// Linux packages trust the current user only over this socket; macOS builds also do over TCP.
const SOCKET_DIRECTORY = '/var/run/postgresql';

/** DATABASE_URL, or by default the local server as the current user. */
export function getDevDatabaseUrl(): string {
  const user = encodeURIComponent(userInfo().username);
  const query = existsSync(SOCKET_DIRECTORY) ? `?host=${SOCKET_DIRECTORY}` : '';
  return process.env.DATABASE_URL || `postgres://${user}@localhost/ptarmigan_dev${query}`;
}

/** The URL of the database `name` on the same server as `getDevDatabaseUrl`. */
export function getSiblingDatabaseUrl(name: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = `/${name}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function explainRoleError(error: unknown): never {
  const sqlState = getSqlState(error instanceof OperatorError ? error.cause : error);
  if (
    sqlState !== SQL_STATES.invalidAuthorization &&
    sqlState !== SQL_STATES.insufficientPrivilege
  ) {
    throw error;
  }
  throw new OperatorError(
    'PostgreSQL is running, but has no role for you that may create databases.\n' +
      'Run `sudo -u postgres createuser --createdb "$USER"`, or set DATABASE_URL to a role that may.',
  );
}

export async function runWithDatabase(
  databaseUrl: string,
  action: (db: Database) => Promise<unknown>,
): Promise<void> {
  const db = await connectDatabase(databaseUrl);
  try {
    await action(db);
  } finally {
    await closeDatabase(db);
  }
}

function runOnServer(action: (db: Database) => Promise<unknown>): Promise<void> {
  return runWithDatabase(getSiblingDatabaseUrl('postgres'), action).catch(explainRoleError);
}

export function createDatabaseIfMissing(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const template = templateUrl === undefined ? 'template0' : getDatabaseName(templateUrl);
  return runOnServer(async (db) => {
    const { rowCount } = await db.execute(sql`select from pg_database where datname = ${name}`);
    if (rowCount !== 0) return;
    await db.execute(
      sql`create database ${sql.identifier(name)} template ${sql.identifier(template)} encoding 'UTF8'`,
    );
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = sql.identifier(getDatabaseName(databaseUrl));
  return runOnServer(async (db) => {
    try {
      await db.execute(sql`drop database if exists ${name} with (force)`);
    } catch (error) {
      // An ordinary role may not force out an autovacuum worker, but a plain DROP stops it.
      if (getSqlState(error) !== SQL_STATES.insufficientPrivilege) throw error;
      await db.execute(sql`drop database if exists ${name}`);
    }
  });
}
