import type { SignInRequest } from '@ptarmigan/domain/accounts/requests';
import type { SessionResponse } from '@ptarmigan/domain/accounts/user';
import { and, eq } from 'drizzle-orm';

import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { clearAttempts, recordAttempt } from './attemptLimits';
import { verifySecret } from './secrets';
import { createSession } from './sessions';
import { accounts } from './tables';
import { loadUser } from './users';

function createMismatchError(): HttpError {
  return new HttpError(401, 'wrong_password', 'That email and password do not match.');
}

export async function signIn(
  dependencies: ServerDependencies,
  { email, password }: SignInRequest,
): Promise<SessionResponse> {
  const { db, clock } = dependencies;
  await recordAttempt(dependencies, 'signInByEmail', email);
  const [account] = await db.select().from(accounts).where(eq(accounts.email, email));
  const isCorrect = await verifySecret(account?.passwordHash, password);
  if (!account || !isCorrect) throw createMismatchError();

  const token = await db.transaction(async (transaction) => {
    // A reset that ran while the hash was being checked must not leave this session behind.
    const unchangedAccounts = await transaction
      .select({ id: accounts.id })
      .from(accounts)
      .where(and(eq(accounts.id, account.id), eq(accounts.passwordHash, account.passwordHash)))
      .for('share');
    if (unchangedAccounts.length === 0) throw createMismatchError();
    return createSession(transaction, account.id, clock.getTime());
  });
  await clearAttempts(dependencies, 'signInByEmail', email);
  return { token, user: await loadUser(db, account.id) };
}
