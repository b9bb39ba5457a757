import type { FastifyReply, FastifyRequest } from 'fastify';
import helmet from 'helmet';

// @fastify/helmet would build this middleware again for every request.
const setSecurityHeaders = helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } });

/** An `onRequest` hook. A route can replace any of the headers. */
export function setDefaultHeaders(
  request: FastifyRequest,
  reply: FastifyReply,
  done: () => void,
): void {
  reply.header('cache-control', 'no-store');
  setSecurityHeaders(request.raw, reply.raw, done);
}
