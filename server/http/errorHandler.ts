import type { ErrorResponse } from '@ptarmigan/domain/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { unwrapQueryError } from '../database/errors';
import { HttpError } from './httpError';

function convertToHttpError(error: FastifyError): HttpError {
  if (error.statusCode !== undefined && error.statusCode >= 400 && error.statusCode < 500) {
    return new HttpError(error.statusCode, 'invalid_request', error.message);
  }
  return new HttpError(500, 'server_error', 'Something went wrong on our side. Try again soon.');
}

/** Sends every failure in the shape of `errorResponseSchema`. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, details } =
    error instanceof HttpError ? error : convertToHttpError(error);

  if (statusCode >= 500) {
    // Only the stack is logged: the other properties of database errors can hold row values.
    const cause = unwrapQueryError(error);
    request.log.error(
      { stack: cause instanceof Error ? cause.stack : undefined },
      'Request failed',
    );
  }
  if (details.retryAfterSeconds !== undefined) {
    reply.header('retry-after', details.retryAfterSeconds);
  }
  const body: ErrorResponse = { error: { code, message, fields: details.fields } };
  reply.status(statusCode).header('cache-control', 'no-store').send(body);
}
