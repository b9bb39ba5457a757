import { randomInt } from 'node:crypto';

import {
  EMAIL_CODE_LENGTH,
  type ConfirmEmailCodeRequest,
  type EmailCodePurpose,
} from '@ptarmigan/domain/accounts/requests';
import type { SessionResponse } from '@ptarmigan/domain/accounts/user';
import { addMinutes } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';

import type { Transaction } from '../database/connection';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { clearAttempts, recordAttempt } from './attemptLimits';
import { composeCodeMail, WRONG_FLOW_MAILS } from './messages';
import { hashSecret, verifySecret } from './secrets';
import { createSession } from './sessions';
import { accounts, emailCodes, sessions } from './tables';
import { loadUser } from './users';

const CODE_LIFETIME_MINUTES = 15;

function createWrongCodeError(): HttpError {
  const message = 'That code is wrong or has expired. Check it, or send a new one.';
  return new HttpError(422, 'wrong_code', message, { fields: { code: message } });
}

/** Does the same work, and sends one mail, whether or not `email` has an account. */
export async function sendEmailCode(
  dependencies: ServerDependencies,
  purpose: EmailCodePurpose,
  email: string,
  logger: FastifyBaseLogger,
): Promise<void> {
  const { db, clock, mailer } = dependencies;
  await recordAttempt(dependencies, 'codeRequestByEmail', email);

  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const values = {
    codeHash: await hashSecret(code),
    expiresAt: addMinutes(clock.getTime(), CODE_LIFETIME_MINUTES),
  };
  await db
    .insert(emailCodes)
    .values({ email, purpose, ...values })
    .onConflictDoUpdate({ target: [emailCodes.email, emailCodes.purpose], set: values });

  const hasAccount = (await db.$count(accounts, eq(accounts.email, email))) > 0;
  const applicablePurpose: EmailCodePurpose = hasAccount ? 'reset' : 'register';
  const content =
    purpose === applicablePurpose
      ? composeCodeMail(purpose, code, CODE_LIFETIME_MINUTES)
      : WRONG_FLOW_MAILS[purpose];
  try {
    await mailer.sendMail({ to: email, ...content });
  } catch (error) {
    logger.error({ cause: String(error) }, 'Sending an e-mail code failed');
    throw new HttpError(503, 'mail_failed', 'The email could not be sent. Try again soon.');
  }
}

/** Creates the account or replaces its password. Returns the account id, or null if neither fits. */
async function savePassword(
  transaction: Transaction,
  purpose: EmailCodePurpose,
  email: string,
  passwordHash: string,
): Promise<string | null> {
  const query =
    purpose === 'register'
      ? transaction.insert(accounts).values({ email, passwordHash }).onConflictDoNothing()
      : transaction.update(accounts).set({ passwordHash }).where(eq(accounts.email, email));
  const [account] = await query.returning();
  return account?.id ?? null;
}

/** The password arrives with the code, so nobody can preset one for an address they do not own. */
export async function confirmEmailCode(
  dependencies: ServerDependencies,
  purpose: EmailCodePurpose,
  { email, code, password }: ConfirmEmailCodeRequest,
): Promise<SessionResponse> {
  const { db, clock } = dependencies;
  const now = clock.getTime();
  await recordAttempt(dependencies, 'codeCheckByEmail', email);

  const isCurrentCode = and(
    eq(emailCodes.email, email),
    eq(emailCodes.purpose, purpose),
    gt(emailCodes.expiresAt, now),
  );
  const [stored] = await db.select().from(emailCodes).where(isCurrentCode);
  const isCorrect = await verifySecret(stored?.codeHash, code);
  if (!stored || !isCorrect) throw createWrongCodeError();

  const passwordHash = await hashSecret(password);
  const response = await db.transaction(async (transaction) => {
    const consumedCodes = await transaction
      .delete(emailCodes)
      .where(and(isCurrentCode, eq(emailCodes.codeHash, stored.codeHash)))
      .returning();
    if (consumedCodes.length === 0) throw createWrongCodeError();

    const accountId = await savePassword(transaction, purpose, email, passwordHash);
    if (accountId === null) throw createWrongCodeError();
    await transaction.delete(sessions).where(eq(sessions.accountId, accountId));
    const token = await createSession(transaction, accountId, now);
    return { token, user: await loadUser(transaction, accountId) };
  });
  await clearAttempts(dependencies, 'signInByEmail', email);
  return response;
}
