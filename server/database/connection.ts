import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

import { OperatorError } from '../operatorError';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** For functions that work both inside and outside a transaction. */
export type QueryExecutor = Database | Transaction;

const CONNECTION_TIMEOUT_MS = 10_000;

/** Opens a pool and checks that PostgreSQL accepts a connection. */
export async function connectDatabase(databaseUrl: string): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An unhandled 'error' event ends the process. The query on a lost connection rejects by itself,
  // and the pool replaces the connection, so these listeners have nothing more to do.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot connect to PostgreSQL: ${message || code}.\n` +
        'Start PostgreSQL, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/DATABASE.',
      { cause: error },
    );
  }
  return drizzle(pool, { casing: 'snake_case' });
}

export function closeDatabase(db: Database): Promise<void> {
  return db.$client.end();
}
