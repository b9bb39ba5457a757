import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

import type { PublishedFile } from './publishedFiles';

export function sendFile(
  reply: FastifyReply,
  file: PublishedFile,
  cacheControl: string,
): FastifyReply {
  const { headers } = reply.request;
  // Weak, because the gzipped and the plain response share it.
  const etag = `W/"${file.sha256}"`;
  reply.header('cache-control', cacheControl).header('etag', etag);
  if (file.gzippedContent) reply.header('vary', 'accept-encoding');
  if (headers['if-none-match']?.includes(file.sha256)) return reply.status(304).send();

  reply.type(file.contentType);
  if (file.gzippedContent && negotiate(headers['accept-encoding'] ?? '', ['gzip'])) {
    return reply.header('content-encoding', 'gzip').send(file.gzippedContent);
  }
  return reply.send(file.content);
}
