import { SERVER_TIME_HEADER } from '@ptarmigan/domain/api';
import type { onSendHookHandler } from 'fastify';
import helmet from 'helmet';

import type { Clock } from '../dependencies';

// @fastify/helmet would build its middleware again for every request.
const setPageSecurityHeaders = helmet();

// Only a page needs the headers that are turned off, which would double what a sync costs.
const setDataSecurityHeaders = helmet({
  contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: "'none'" } },
  crossOriginOpenerPolicy: false,
  crossOriginResourcePolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

/** A header that the route has set takes precedence. */
export function createDefaultHeadersHook(clock: Clock): onSendHookHandler {
  return (request, reply, _payload, done) => {
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    // A cached response would repeat its time, so only one that no cache may store carries it.
    if (reply.getHeader('cache-control') === 'no-store') {
      reply.header(SERVER_TIME_HEADER, clock.getTime().toISOString());
    }
    const isPage = String(reply.getHeader('content-type')).startsWith('text/html');
    const isNavigation = isPage || reply.hasHeader('location');
    const setSecurityHeaders = isNavigation ? setPageSecurityHeaders : setDataSecurityHeaders;
    setSecurityHeaders(request.raw, reply.raw, () => done());
  };
}
