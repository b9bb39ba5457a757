import { normalizeIdentifier } from '@ptarmigan/domain/text/normalize';
import { addMinutes } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';

import type { Transaction } from '../database/connection';
import { acquireLock } from '../database/locks';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { generateReferenceNumber, replaceLookAlikes } from '../referenceNumber';
import { CODE_LIFETIME_MINUTES, type MailContent } from './messages';
import { computeMac } from './secrets';
import { emailCodes } from './tables';

export type EmailCode = typeof emailCodes.$inferSelect;

interface CodeRequest extends Pick<EmailCode, 'email' | 'purpose'> {
  composeMail: (code: string) => MailContent;
}

// Bounds the mail that one client address can cause, whichever recipients it names.
export const MAIL_RATE_LIMIT = { max: 300, timeWindow: '1 hour' };

// This limits mail without locking anyone out: while it refuses, the mailbox holds a working code.
const MAX_CURRENT_CODES = 5;

export function createCodeError(
  message = 'That code is wrong or has expired. Check it, or send a new one.',
): HttpError {
  return new HttpError(422, 'wrong_code', message, { fields: { code: message } });
}

function hashCode(signingSecret: string, purpose: string, code: string): string {
  const normalizedCode = replaceLookAlikes(normalizeIdentifier(code));
  return computeMac(signingSecret, 'email-code', purpose, normalizedCode);
}

/** Mails a new code. Earlier codes keep working, and a mail that fails leaves no trace. */
export async function sendCode(
  { db, clock, mailer, signingSecret }: ServerDependencies,
  { email, purpose, composeMail }: CodeRequest,
  logger: FastifyBaseLogger,
): Promise<void> {
  const now = clock.getTime();
  const code = generateReferenceNumber();
  const codeHash = hashCode(signingSecret, purpose, code);
  await db.transaction(async (transaction) => {
    await acquireLock(transaction, `email-codes:${email}`);
    const currentCount = await transaction.$count(
      emailCodes,
      and(
        eq(emailCodes.email, email),
        eq(emailCodes.purpose, purpose),
        gt(emailCodes.expiresAt, now),
      ),
    );
    if (currentCount >= MAX_CURRENT_CODES) {
      const message = `We have already sent ${MAX_CURRENT_CODES} emails for this. Use the code in the newest one.`;
      throw new HttpError(429, 'code_required', message);
    }
    const expiresAt = addMinutes(now, CODE_LIFETIME_MINUTES);
    await transaction.insert(emailCodes).values({ codeHash, email, purpose, expiresAt });
  });

  try {
    await mailer.sendMail({ to: email, ...composeMail(code) });
  } catch (error) {
    logger.error({ cause: String(error) }, 'Sending an e-mail code failed');
    await db.delete(emailCodes).where(eq(emailCodes.codeHash, codeHash));
    throw new HttpError(503, 'mail_failed', 'The email could not be sent. Try again soon.');
  }
}

/**
 * Finds an unexpired code, used or not. Guesses are not counted, because a stranger could use up a
 * count; the code's 55 bits protect it instead.
 */
export async function findCode(
  { db, clock, signingSecret }: ServerDependencies,
  purpose: string,
  code: string,
): Promise<EmailCode | undefined> {
  const codeHash = hashCode(signingSecret, purpose, code);
  const [storedCode] = await db
    .select()
    .from(emailCodes)
    .where(and(eq(emailCodes.codeHash, codeHash), gt(emailCodes.expiresAt, clock.getTime())));
  return storedCode;
}

/** Marks the code as used. Returns false if it already was. */
export async function consumeCode(
  transaction: Transaction,
  { codeHash }: EmailCode,
): Promise<boolean> {
  const consumedCodes = await transaction
    .update(emailCodes)
    .set({ isUsed: true })
    .where(and(eq(emailCodes.codeHash, codeHash), eq(emailCodes.isUsed, false)))
    .returning();
  return consumedCodes.length > 0;
}
