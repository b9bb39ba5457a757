import { hash, randomBytes } from 'node:crypto';

import { addDays } from 'date-fns';
import { and, desc, eq, gt, inArray, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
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
const MAX_SESSIONS_PER_ACCOUNT = 20;

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

function getTokenHash(request: FastifyRequest): string {
  return hashToken(request.headers.authorization?.replace(/^Bearer /i, '') ?? '');
}

/**
 * Returns the new session's token, of which only the hash is stored. Past the account's limit, the
 * session that was extended longest ago ends.
 */
export async function createSession(
  db: QueryExecutor,
  accountId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = addDays(now, SESSION_LIFETIME_DAYS);
  const surplusSessions = db
    .select({ tokenHash: sessions.tokenHash })
    .from(sessions)
    .where(eq(sessions.accountId, accountId))
    .orderBy(desc(sessions.expiresAt))
    .offset(MAX_SESSIONS_PER_ACCOUNT - 1);
  await db.delete(sessions).where(inArray(sessions.tokenHash, surplusSessions));
  await db.insert(sessions).values({ tokenHash: hashToken(token), accountId, expiresAt });
  return token;
}

/** Restarts the lifetime of the session of `request`, which must have been authenticated. */
export async function extendSession(
  db: QueryExecutor,
  request: FastifyRequest,
  now: Date,
): Promise<void> {
  await db
    .update(sessions)
    .set({ expiresAt: addDays(now, SESSION_LIFETIME_DAYS) })
    .where(eq(sessions.tokenHash, getTokenHash(request)));
}

/** Ends the session whose token has the hex digest `tokenSha256`, or else that of `request`. */
export async function deleteSession(
  db: QueryExecutor,
  request: FastifyRequest,
  tokenSha256?: string,
): Promise<void> {
  const tokenHash = tokenSha256
    ? Buffer.from(tokenSha256, 'hex').toString('base64url')
    : getTokenHash(request);
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

/** Selects the account of a current session. Run a query on it with `executeAuthenticated`. */
export const principalSubquery = new QueryBuilder()
  .select({ accountId: sessions.accountId, customerId: accounts.customerId })
  .from(sessions)
  .innerJoin(accounts, eq(accounts.id, sessions.accountId))
  .where(
    and(
      eq(sessions.tokenHash, sql.placeholder('tokenHash')),
      gt(sessions.expiresAt, sql.placeholder('now')),
    ),
  )
  .as('principal');

/** Returns the row of a query on `principalSubquery` for the request's token, or throws a 401. */
export async function executeAuthenticated<Row>(
  query: { execute: (placeholders: Record<string, unknown>) => Promise<Row[]> },
  request: FastifyRequest,
  now: Date,
): Promise<Row> {
  const [row] = await query.execute({ tokenHash: getTokenHash(request), now });
  if (!row) throw new HttpError(401, 'sign_in_required', 'Sign in again to continue.');
  return row;
}

/** Returns a function that resolves a request's bearer token to its account, or throws a 401. */
export function createAuthenticator({
  db,
  clock,
}: ServerDependencies): (request: FastifyRequest) => Promise<Principal> {
  const principalQuery = db.select().from(principalSubquery).prepare('select_principal');
  return (request) => executeAuthenticated(principalQuery, request, clock.getTime());
}

export function requireCustomerId({ customerId }: Principal): string {
  if (customerId === null) {
    throw new HttpError(403, 'link_required', 'Link your customer record first.');
  }
  return customerId;
}
