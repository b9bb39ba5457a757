import { sql } from 'drizzle-orm';

import type { Transaction } from './connection';

/** Takes the advisory lock `name` until `transaction` ends, across all server instances. */
export async function acquireLock(transaction: Transaction, name: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}

/** Like `acquireLock`, but excludes only holders of the exclusive lock. */
export async function acquireSharedLock(transaction: Transaction, name: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock_shared(hashtextextended(${name}, 0))`);
}
