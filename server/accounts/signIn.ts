import type { SignInRequest } from '@ptarmigan/domain/accounts/requests';
import type { SessionResponse } from '@ptarmigan/domain/accounts/user';
import { and, eq } from 'drizzle-orm';

import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { limitWrongGuesses, type AttemptCounter } from './attemptLimits';
import { computeMac, verifySecret } from './secrets';
import { createSession, hashToken } from './sessions';
import { accounts, type Account } from './tables';
import { findAccount, loadUser } from './users';

function createMismatchError(): HttpError {
  return new HttpError(401, 'wrong_password', 'That email and password do not match.');
}

/** Only a phone that has signed in with the current password can know this. */
function computePhoneKey(signingSecret: string, { id, passwordHash }: Account): string {
  return computeMac(signingSecret, 'phone-key', id, passwordHash);
}

/** Returns `account` if `password` is its password, and otherwise throws `mismatchError`. */
export function verifyPassword(
  dependencies: ServerDependencies,
  account: Account | undefined,
  password: string,
  { counters, mismatchError }: { counters: AttemptCounter[]; mismatchError: HttpError },
): Promise<Account> {
  return limitWrongGuesses(dependencies, counters, async () => {
    const isCorrect = await verifySecret(account?.passwordHash, password);
    if (!account || !isCorrect) throw mismatchError;
    return account;
  });
}

export async function startSession(
  { db, clock, signingSecret }: ServerDependencies,
  account: Account,
): Promise<SessionResponse> {
  const token = await db.transaction(async (transaction) => {
    // A reset that ran while the hash was being checked must not leave this session behind. The
    // lock also keeps concurrent sign-ins within the limit on sessions.
    const unchangedAccounts = await transaction
      .select({ id: accounts.id })
      .from(accounts)
      .where(and(eq(accounts.id, account.id), eq(accounts.passwordHash, account.passwordHash)))
      .for('no key update');
    if (unchangedAccounts.length === 0) throw createMismatchError();
    return createSession(transaction, account.id, clock.getTime());
  });
  const phoneKey = computePhoneKey(signingSecret, account);
  return { token, phoneKey, user: await loadUser(db, account.id) };
}

export async function signIn(
  dependencies: ServerDependencies,
  { email, password, phoneKey = '' }: SignInRequest,
  clientAddress: string,
): Promise<SessionResponse> {
  const account = await findAccount(dependencies.db, email);
  // Hashes are compared, so that the time taken says nothing of the key.
  const isKnownPhone =
    account &&
    hashToken(phoneKey) === hashToken(computePhoneKey(dependencies.signingSecret, account));
  const counters: AttemptCounter[] = isKnownPhone
    ? [['signInByKnownPhone', email]]
    : [
        ['signInByEmailAndClient', `${email} ${clientAddress}`],
        ['signInByEmail', email],
      ];
  const options = { counters, mismatchError: createMismatchError() };
  return startSession(dependencies, await verifyPassword(dependencies, account, password, options));
}
