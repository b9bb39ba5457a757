import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

export const SQL_STATES = {
  uniqueViolation: '23505',
  serializationFailure: '40001',
  undefinedTable: '42P01',
  invalidAuthorization: '28000',
  insufficientPrivilege: '42501',
} as const;

/** Removes Drizzle's wrapper, whose message repeats the query's parameters. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function getSqlState(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}
