import { addMinutes, differenceInSeconds, formatDistanceStrict } from 'date-fns';
import { inArray, lte, sql } from 'drizzle-orm';

import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { attemptCounters } from './tables';

interface AttemptLimit {
  maxAttempts: number;
  windowMinutes: number;
  /** Ends the refusal's sentence with a way in that the limit does not block. */
  alternative?: string;
}

const RESET_ALTERNATIVE = ', or choose “Forgot password” to get in now with an emailed code';

// Each shared guessing limit has a smaller one for a single source, which cannot use it up alone.
const ATTEMPT_LIMITS = {
  signInByKnownPhone: { maxAttempts: 10, windowMinutes: 15, alternative: RESET_ALTERNATIVE },
  signInByEmailAndClient: { maxAttempts: 10, windowMinutes: 60, alternative: RESET_ALTERNATIVE },
  signInByEmail: { maxAttempts: 40, windowMinutes: 60, alternative: RESET_ALTERNATIVE },
  linkByAccount: { maxAttempts: 5, windowMinutes: 60 },
  linkByNumberAndAccount: { maxAttempts: 5, windowMinutes: 24 * 60 },
  linkByNumber: { maxAttempts: 10, windowMinutes: 24 * 60 },
  // The refusal of a duplicate record confirms a birth date, so each attempt is also a guess.
  newRecordsByAccount: { maxAttempts: 30, windowMinutes: 24 * 60 },
  newRecordsByClient: { maxAttempts: 300, windowMinutes: 60 },
  // Harvest reports and validations together. Eight people back from ten days send fewer.
  reportsByAccount: { maxAttempts: 1000, windowMinutes: 24 * 60 },
  ordersByAccount: { maxAttempts: 100, windowMinutes: 24 * 60 },
} satisfies Record<string, AttemptLimit>;

type LimitName = keyof typeof ATTEMPT_LIMITS;
export type AttemptCounter = [limitName: LimitName, subject: string];

function getCounterKey(counter: AttemptCounter): string {
  return counter.join(':');
}

/**
 * Counts one attempt by `subject`, and throws a 429 past the limit. Call it before the check that
 * it guards and outside any transaction, so that concurrent and failed attempts all count.
 */
export async function recordAttempt(
  { db, clock }: ServerDependencies,
  limitName: LimitName,
  subject: string,
): Promise<void> {
  const { maxAttempts, windowMinutes, alternative = '' }: AttemptLimit = ATTEMPT_LIMITS[limitName];
  const now = clock.getTime();
  const isExpired = lte(attemptCounters.expiresAt, now);
  const [counter] = await db
    .insert(attemptCounters)
    .values({
      key: getCounterKey([limitName, subject]),
      count: 1,
      expiresAt: addMinutes(now, windowMinutes),
    })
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
    const message = `Too many attempts. Try again in ${delay}${alternative}.`;
    throw new HttpError(429, 'too_many_attempts', message, {
      retryAfterSeconds: differenceInSeconds(counter.expiresAt, now, { roundingMethod: 'ceil' }),
    });
  }
}

/**
 * Runs `checkGuess` under each of `counters`, in order. It throws for a wrong guess, and only those
 * stay counted.
 */
export async function limitWrongGuesses<Result>(
  dependencies: ServerDependencies,
  counters: AttemptCounter[],
  checkGuess: () => Promise<Result>,
): Promise<Result> {
  for (const counter of counters) await recordAttempt(dependencies, ...counter);
  const result = await checkGuess();
  await dependencies.db
    .update(attemptCounters)
    .set({ count: sql`greatest(${attemptCounters.count} - 1, 0)` })
    .where(inArray(attemptCounters.key, counters.map(getCounterKey)));
  return result;
}
