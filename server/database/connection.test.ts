import { sql } from 'drizzle-orm';
import { expect } from 'vitest';

import { test } from '@/test/support/backendTest';

import type { Database } from './connection';

const TERMINATE_OWN_CONNECTION = 'select pg_terminate_backend(pg_backend_pid())';

function countConnectionsInUse({ $client: pool }: Database) {
  return pool.totalCount - pool.idleCount;
}

test('a connection lost at BEGIN does not leak from the pool', async ({ backend: { db } }) => {
  db.$client.once('acquire', (client) => client.query(TERMINATE_OWN_CONNECTION, () => {}));

  await expect(db.transaction(async () => {})).rejects.toThrow('Failed query: begin');

  expect(countConnectionsInUse(db)).toBe(0);
});

test('a connection lost at ROLLBACK does not leak from the pool', async ({ backend: { db } }) => {
  await expect(
    db.transaction((transaction) => transaction.execute(TERMINATE_OWN_CONNECTION)),
  ).rejects.toThrow('Failed query: rollback');

  expect(countConnectionsInUse(db)).toBe(0);
});

test('the pool replaces a lost connection', async ({ backend: { db } }) => {
  await expect(db.execute(TERMINATE_OWN_CONNECTION)).rejects.toThrow();

  expect((await db.execute(sql`select 1 as value`)).rows).toEqual([{ value: 1 }]);
});
