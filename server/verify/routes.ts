import { revocationListSchema } from '@ptarmigan/domain/credentials/verificationData';

import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/apiServer';
import { sendFile } from '../packages/sendFile';
import { PAGE_ASSETS } from './pageAssets';
import { createRevocationsLoader } from './revocationsFile';

// Replaces Helmet's policy, whose upgrade-insecure-requests breaks the page over plain HTTP.
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self'",
  "img-src 'self'",
  "connect-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

const PAGE_HEADERS = {
  'content-security-policy': CONTENT_SECURITY_POLICY,
  // The service worker checks each asset's hash, so a proxy must not rewrite it.
  'cache-control': 'no-cache, no-transform',
};

export function registerVerifyRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  const loadRevocationsFile = createRevocationsLoader(dependencies);
  server.get(
    '/revocations',
    {
      schema: {
        summary: 'List the serials of unexpired codes that are revoked, used or withdrawn',
        response: { 200: revocationListSchema },
      },
    },
    async (_request, reply) => sendFile(reply, await loadRevocationsFile(), 'no-store'),
  );

  for (const { url, contentType, loadBody } of PAGE_ASSETS) {
    server.get(url, { schema: { hide: true } }, async (_request, reply) => {
      const body = await loadBody();
      return reply.headers(PAGE_HEADERS).type(contentType).send(body);
    });
  }
  server.get('/verify/', { schema: { hide: true } }, (_request, reply) =>
    reply.redirect('/verify'),
  );
}
