import type { FastifyRequest } from 'fastify';

import { HttpError } from './httpError';

export const MAX_BODY_BYTES = 64 * 1024;
const MAX_NESTING_DEPTH = 8;

// PostgreSQL rejects NUL in text, and unpaired surrogates in JSON.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

function assertStorable(value: unknown, depth: number): void {
  if (typeof value === 'string' && UNSTORABLE_CHARACTER.test(value)) {
    throw new HttpError(400, 'invalid_request', 'The text has a character that cannot be saved.');
  }
  if (typeof value !== 'object' || value === null || value instanceof Uint8Array) return;
  if (depth > MAX_NESTING_DEPTH) {
    const message = `The request is nested more than ${MAX_NESTING_DEPTH} levels deep.`;
    throw new HttpError(400, 'invalid_request', message);
  }
  for (const child of Object.values(value)) assertStorable(child, depth + 1);
}

export async function enforceInputLimits(request: FastifyRequest): Promise<void> {
  for (const input of [request.body, request.params, request.query]) assertStorable(input, 1);
}
