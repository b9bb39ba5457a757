import { sql } from 'drizzle-orm';

import type { Database, Transaction } from '../database/connection';

export interface StagedChanges<Change> {
  addChanges: (changes: Change[]) => Promise<void>;
  /** Calls `saveBatch` for each batch in turn, in a transaction of its own. */
  saveBatches: (
    db: Database,
    saveBatch: (transaction: Transaction, changes: Change[]) => Promise<void>,
  ) => Promise<void>;
}

export const SAVE_BATCH_SIZE = 500;

/**
 * Holds changes to rows that requests lock, until the whole import has been checked. Saved in one
 * transaction, they would block those requests until the pool had no connection left. The changes
 * must be JSON, and are kept in a temporary table because they can exceed memory.
 */
export async function createStagedChanges<Change>(
  transaction: Transaction,
  reportProgress: (message: string) => void,
): Promise<StagedChanges<Change>> {
  await transaction.execute(sql`
    create temporary table staged_batches (batch_index integer primary key, changes json)
    on commit drop`);
  let batchCount = 0;

  return {
    addChanges: async (changes) => {
      for (let offset = 0; offset < changes.length; offset += SAVE_BATCH_SIZE) {
        const batchJson = JSON.stringify(changes.slice(offset, offset + SAVE_BATCH_SIZE));
        await transaction.execute(
          sql`insert into staged_batches values (${batchCount}, ${batchJson})`,
        );
        batchCount += 1;
      }
    },
    saveBatches: async (db, saveBatch) => {
      for (let batchIndex = 0; batchIndex < batchCount; batchIndex += 1) {
        const { rows } = await transaction.execute<{ changes: Change[] }>(
          sql`select changes from staged_batches where batch_index = ${batchIndex}`,
        );
        const changes = rows.flatMap((row) => row.changes);
        await db.transaction((batchTransaction) => saveBatch(batchTransaction, changes));
        reportProgress(`Saved batch ${batchIndex + 1} of ${batchCount}`);
      }
    },
  };
}
