import { lte } from 'drizzle-orm';

import type { ServerDependencies } from '../dependencies';
import { attemptCounters, emailCodes, sessions } from './tables';

export async function deleteExpiredRows({ db, clock }: ServerDependencies): Promise<void> {
  for (const table of [sessions, emailCodes, attemptCounters]) {
    await db.delete(table).where(lte(table.expiresAt, clock.getTime()));
  }
}
