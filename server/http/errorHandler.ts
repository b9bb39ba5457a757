import type { ErrorResponse } from '@ptarmigan/domain/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

import { unwrapQueryError } from '../database/errors';
import { HttpError } from './httpError';

const MAX_REPORTED_FIELDS = 20;

function convertToHttpError(error: FastifyError): HttpError {
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields: Record<string, string> = {};
    for (const issue of error.validation.slice(0, MAX_REPORTED_FIELDS)) {
      fields[issue.instancePath.slice(1) || 'body'] ??= issue.message ?? 'Invalid value.';
    }
    return new HttpError(400, 'invalid_request', Object.values(fields).join(' '), { fields });
  }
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
