import { addMinutes, differenceInSeconds, formatDistanceStrict } from 'date-fns';
import { eq, lte, sql } from 'drizzle-orm';

import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { attemptCounters } from './tables';

const ATTEMPT_LIMITS = {
  signInByEmail: { maxAttempts: 10, windowMinutes: 15 },
  codeRequestByEmail: { maxAttempts: 5, windowMinutes: 60 },
  codeCheckByEmail: { maxAttempts: 10, windowMinutes: 60 },
  linkByAccount: { maxAttempts: 5, windowMinutes: 60 },
  linkByNumber: { maxAttempts: 10, windowMinutes: 24 * 60 },
  // Harvest reports and validations together. Eight people back from ten days send fewer.
  reportsByAccount: { maxAttempts: 1000, windowMinutes: 24 * 60 },
  ordersByAccount: { maxAttempts: 100, windowMinutes: 24 * 60 },
};

type LimitName = keyof typeof ATTEMPT_LIMITS;

/**
 * Counts one attempt by `subject`, and throws a 429 past the limit. Call it before the check that
 * it guards and outside any transaction, so that concurrent and failed attempts all count.
 */
export async function recordAttempt(
  { db, clock }: ServerDependencies,
  limitName: LimitName,
  subject: string,
): Promise<void> {
  const { maxAttempts, windowMinutes } = ATTEMPT_LIMITS[limitName];
  const now = clock.getTime();
  const isExpired = lte(attemptCounters.expiresAt, now);
  const [counter] = await db
    .insert(attemptCounters)
    .values({ key: `${limitName}:${subject}`, count: 1, expiresAt: addMinutes(now, windowMinutes) })
    .onConflictDoUpdate({
      target: attemptCounters.key,
      set: {
        count: sql`case when ${isExpired} then 1 else ${attemptCounters.count} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at
          else ${attemptCounters.expiresAt} end`,
      },
    })
    .returning();

  if (counter && counter.count > maxAttempts) {
    const delay = formatDistanceStrict(counter.expiresAt, now, { roundingMethod: 'ceil' });
    throw new HttpError(429, 'too_many_attempts', `Too many attempts. Try again in ${delay}.`, {
      retryAfterSeconds: differenceInSeconds(counter.expiresAt, now, { roundingMethod: 'ceil' }),
    });
  }
}

export async function clearAttempts(
  { db }: ServerDependencies,
  limitName: LimitName,
  subject: string,
): Promise<void> {
  await db.delete(attemptCounters).where(eq(attemptCounters.key, `${limitName}:${subject}`));
}
