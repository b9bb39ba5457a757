import { sql } from 'drizzle-orm';
import { expect } from 'vitest';

import type { TestBackend } from './testBackend';

async function countBlockedQueries({ db }: TestBackend) {
  const { rows } = await db.execute(
    sql`select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rows.length;
}

export async function waitForBlockedQuery(backend: TestBackend) {
  await expect.poll(() => countBlockedQueries(backend), { timeout: 30_000 }).toBe(1);
}
