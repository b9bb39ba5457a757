import {
  EMAIL_CODE_PURPOSES,
  type ConfirmEmailCodeRequest,
  type EmailCodePurpose,
} from '@ptarmigan/domain/accounts/requests';
import type { SessionResponse } from '@ptarmigan/domain/accounts/user';
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { v5 as deriveUuid, NIL } from 'uuid';

import type { Transaction } from '../database/connection';
import { acquireLock } from '../database/locks';
import type { ServerDependencies } from '../dependencies';
import { consumeCode, createCodeError, findCode, sendCode, type EmailCode } from './emailCodes';
import { composePasswordCodeMail, WRONG_FLOW_MAILS } from './messages';
import { computeMac, hashSecret } from './secrets';
import { startSession, verifyPassword } from './signIn';
import { accounts, emailCodes, sessions, type Account } from './tables';
import { findAccount } from './users';

/** Does the same work, and sends one mail, whether or not `email` has an account. */
export async function sendPasswordCode(
  dependencies: ServerDependencies,
  purpose: EmailCodePurpose,
  email: string,
  logger: FastifyBaseLogger,
): Promise<void> {
  const applicablePurpose = (await findAccount(dependencies.db, email)) ? 'reset' : 'register';
  await sendCode(
    dependencies,
    {
      email,
      purpose,
      composeMail: (code) =>
        purpose === applicablePurpose
          ? composePasswordCodeMail(purpose, code)
          : WRONG_FLOW_MAILS[purpose],
    },
    logger,
  );
}

/**
 * A phone keeps its records under this id, so an account lost in a restore must get it again. Other
 * carriers see the id, and `signingSecret` keeps them from testing addresses against it.
 */
export function deriveAccountId(signingSecret: string, email: string): string {
  return deriveUuid(computeMac(signingSecret, 'account-id', email), NIL);
}

/**
 * Creates the account or replaces its password, and ends its sessions and its other codes. Returns
 * undefined if the code has been used.
 */
async function savePassword(
  transaction: Transaction,
  signingSecret: string,
  code: EmailCode,
  passwordHash: string,
): Promise<Account | undefined> {
  const { email, purpose, codeHash } = code;
  await acquireLock(transaction, `password:${email}`);
  if (!(await consumeCode(transaction, code))) return undefined;

  const query =
    purpose === 'register'
      ? transaction
          .insert(accounts)
          .values({ id: deriveAccountId(signingSecret, email), email, passwordHash })
          .onConflictDoNothing()
      : transaction.update(accounts).set({ passwordHash }).where(eq(accounts.email, email));
  const [account] = await query.returning();
  if (!account) throw createCodeError();

  await transaction.delete(sessions).where(eq(sessions.accountId, account.id));
  await transaction
    .delete(emailCodes)
    .where(
      and(
        eq(emailCodes.email, email),
        inArray(emailCodes.purpose, EMAIL_CODE_PURPOSES),
        ne(emailCodes.codeHash, codeHash),
      ),
    );
  return account;
}

/** The password arrives with the code, so nobody can preset one for an address they do not own. */
export async function confirmPasswordCode(
  dependencies: ServerDependencies,
  purpose: EmailCodePurpose,
  { email, code, password }: ConfirmEmailCodeRequest,
): Promise<SessionResponse> {
  const { db, signingSecret } = dependencies;
  const storedCode = await findCode(dependencies, purpose, code);
  if (storedCode?.email !== email) throw createCodeError();

  const passwordHash = await hashSecret(password);
  const savedAccount = await db.transaction((transaction) =>
    savePassword(transaction, signingSecret, storedCode, passwordHash),
  );
  // A used code sets nothing. With the password that it set, it is a retry after a lost reply.
  const account =
    savedAccount ??
    (await verifyPassword(dependencies, await findAccount(db, email), password, {
      counters: [['signInByKnownPhone', email]],
      mismatchError: createCodeError(
        'That code has already set another password. Enter that password, or send a new code.',
      ),
    }));
  return startSession(dependencies, account);
}
