import { Socket } from 'node:net';

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

import { OperatorError } from '../operatorError';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** For functions that work both inside and outside a transaction. */
export type QueryExecutor = Database | Transaction;

interface DatabaseOptions extends pg.PoolConfig {
  /** Destroys a connection without traffic for this long. Must exceed `statement_timeout`. */
  socketTimeoutMs?: number;
}

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

/**
 * Given a pool, Drizzle 0.45 never releases a connection whose BEGIN fails, so a few database
 * restarts would exhaust the pool. Each transaction therefore gets a connection checked out here.
 */
function createDatabase(pool: pg.Pool): Database {
  const db = drizzle(pool, DRIZZLE_CONFIG);
  db.transaction = async (runQueries, transactionConfig) => {
    const client = await pool.connect();
    try {
      return await drizzle(client, DRIZZLE_CONFIG).transaction(runQueries, transactionConfig);
    } finally {
      client.release();
    }
  };
  return db;
}

/**
 * pg's own `query_timeout` rejects a query but keeps its connection, which a transaction would then
 * return to the pool. A `timeoutMs` of 0 sets no timeout.
 */
function createSocket(timeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () =>
    socket.destroy(new Error(`The database connection had no traffic for ${timeoutMs} ms.`)),
  );
}

/** Opens a pool and checks that PostgreSQL accepts a connection. */
export async function connectDatabase(
  databaseUrl: string,
  { socketTimeoutMs = 0, ...poolConfig }: DatabaseOptions = {},
): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // An operator's query can run for minutes, so only TCP probes can tell that its host is gone.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    stream: () => createSocket(socketTimeoutMs),
    ...poolConfig,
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
  return createDatabase(pool);
}

export function closeDatabase(db: Database): Promise<void> {
  return db.$client.end();
}
