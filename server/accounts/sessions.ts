import { hash, randomBytes } from 'node:crypto';

import { addDays } from 'date-fns';
import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import type { QueryExecutor } from '../database/connection';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { accounts, sessions } from './tables';

export interface Principal {
  accountId: string;
  customerId: string | null;
}

/** Marks a route in OpenAPI as needing a session token. */
export const SESSION_SECURITY = [{ session: [] }];
const SESSION_LIFETIME_DAYS = 30;

function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

function getTokenHash(request: FastifyRequest): string {
  return hashToken(request.headers.authorization?.replace(/^Bearer /i, '') ?? '');
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(
  db: QueryExecutor,
  accountId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = addDays(now, SESSION_LIFETIME_DAYS);
  await db.insert(sessions).values({ tokenHash: hashToken(token), accountId, expiresAt });
  return token;
}

export async function deleteSession(db: QueryExecutor, request: FastifyRequest): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, getTokenHash(request)));
}

/** Returns a function that resolves a request's bearer token to its account, or throws a 401. */
export function createAuthenticator({
  db,
  clock,
}: ServerDependencies): (request: FastifyRequest) => Promise<Principal> {
  const sessionQuery = db
    .select({
      accountId: accounts.id,
      customerId: accounts.customerId,
      expiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('select_session');

  return async (request) => {
    const [session] = await sessionQuery.execute({ tokenHash: getTokenHash(request) });
    if (!session || session.expiresAt <= clock.getTime()) {
      throw new HttpError(401, 'sign_in_required', 'Sign in again to continue.');
    }
    return { accountId: session.accountId, customerId: session.customerId };
  };
}

export function requireCustomerId({ customerId }: Principal): string {
  if (customerId === null) {
    throw new HttpError(403, 'link_required', 'Link your customer record first.');
  }
  return customerId;
}
