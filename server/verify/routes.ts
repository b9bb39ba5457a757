import {
  revocationUpdateSchema,
  serialListsSchema,
  type RevocationList,
  type SerialGroup,
  type SerialLists,
} from '@ptarmigan/domain/credentials/revocationList';
import { uuidSchema } from '@ptarmigan/domain/schemas';
import * as v from 'valibot';

import type { ServerDependencies } from '../dependencies';
import type { ApiServer } from '../http/apiServer';
import { sendFile } from '../packages/sendFile';
import { PAGE_ASSETS } from './pageAssets';
import { listRevocationChanges } from './revocationQueries';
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

function convertToSerialLists({ issuer, serverTime, groups }: RevocationList): SerialLists {
  const listSerials = (status: SerialGroup['status']): string[] =>
    groups.filter((group) => group.status === status).flatMap(({ serials }) => serials);
  return {
    issuer,
    serverTime,
    revoked: listSerials('revoked'),
    used: listSerials('used'),
    withdrawn: listSerials('withdrawn'),
  };
}

function registerRevocationRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  const { db, clock, agencyName } = dependencies;
  const loadSerialLists = createRevocationsLoader(dependencies, convertToSerialLists);
  const loadCompleteUpdate = createRevocationsLoader(dependencies);

  server.get(
    '/revocations',
    {
      schema: {
        summary: 'List the serials of unexpired codes that are revoked, used or withdrawn',
        response: { 200: serialListsSchema },
      },
    },
    async (_request, reply) => sendFile(reply, await loadSerialLists(), 'no-store'),
  );

  server.get(
    '/revocations/changes',
    {
      schema: {
        summary: 'List the changes to the revocation list after a cursor, with validation dates',
        querystring: v.object({ since: v.optional(uuidSchema) }),
        response: { 200: revocationUpdateSchema },
      },
    },
    async ({ query: { since } }, reply) => {
      const changes = since && (await listRevocationChanges(db, clock.getTime(), since));
      if (changes) return { issuer: agencyName, ...changes };
      return sendFile(reply, await loadCompleteUpdate(), 'no-store');
    },
  );
}

export function registerVerifyRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  registerRevocationRoutes(server, dependencies);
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
