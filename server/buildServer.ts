import { hash } from 'node:crypto';

import compress from '@fastify/compress';
import etag from '@fastify/etag';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { ETAG_LENGTH } from '@ptarmigan/domain/api';
import Fastify from 'fastify';

import { registerAccountRoutes } from './accounts/routes';
import { registerCatalogueRoutes } from './catalogue/routes';
import { registerCredentialRoutes } from './credentials/routes';
import type { ServerDependencies } from './dependencies';
import { registerHarvestRoutes } from './harvests/routes';
import { registerHealthRoutes } from './health/routes';
import type { ApiServer } from './http/apiServer';
import { createDefaultHeadersHook } from './http/defaultHeaders';
import { handleError } from './http/errorHandler';
import { HttpError } from './http/httpError';
import { enforceInputLimits, MAX_BODY_BYTES } from './http/inputLimits';
import { RequestLogController } from './http/requestLog';
import {
  compileSerializer,
  compileValidator,
  convertRouteToOpenApi,
  type ValibotTypeProvider,
} from './http/routeSchemas';
import { isPrivatePeer } from './http/trustedProxy';
import { registerOrderRoutes } from './orders/routes';
import { registerPackageRoutes } from './packages/routes';
import { registerPaymentRoutes } from './payments/routes';
import { registerSpeciesRoutes } from './species/routes';
import { registerVerifyRoutes } from './verify/routes';

interface ServerOptions extends ServerDependencies {
  /** Receives JSON log lines. Without it, nothing is logged. */
  logStream?: { write: (line: string) => void };
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies?: string;
  /** The limit for one client address on one instance. */
  requestsPerMinute?: number;
}

// A village can share one address, and panning the map fetches many tiles.
const DEFAULT_REQUESTS_PER_MINUTE = 12_000;
const REQUEST_TIMEOUT_MS = 60_000;

export async function buildServer(options: ServerOptions): Promise<ApiServer> {
  const { logStream, trustedProxies, requestsPerMinute, ...dependencies } = options;
  const server = Fastify({
    logger: logStream ? { stream: logStream } : false,
    logController: new RequestLogController(),
    trustProxy: trustedProxies ?? isPrivatePeer,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    // The database closes after the server, so a request during shutdown can still be served.
    return503OnClosing: false,
  }).withTypeProvider<ValibotTypeProvider>();

  server.setValidatorCompiler(compileValidator);
  server.setSerializerCompiler(compileSerializer);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new HttpError(404, 'unknown_route', 'There is nothing at this address.');
  });
  server.addHook('preValidation', enforceInputLimits);
  server.addHook('onSend', createDefaultHeadersHook(dependencies.clock));

  // The app computes If-None-Match from its copy of a body, so this format is part of the API.
  await server.register(etag, {
    weak: true,
    hashFn: (body) => hash('sha256', body).slice(0, ETAG_LENGTH),
  });
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await server.register(rateLimit, {
    max: requestsPerMinute ?? DEFAULT_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    // The app reads only Retry-After, and pays for every header.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, { after }) =>
      new HttpError(429, 'rate_limited', `Too many requests. Try again in ${after}.`),
  });
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Ptarmigan API', version: '2.0.0' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: convertRouteToOpenApi,
  });
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());

  registerHealthRoutes(server, dependencies);
  registerAccountRoutes(server, dependencies);
  registerCredentialRoutes(server, dependencies);
  registerCatalogueRoutes(server, dependencies);
  registerOrderRoutes(server, dependencies);
  registerPaymentRoutes(server, dependencies);
  registerPackageRoutes(server, dependencies);
  registerHarvestRoutes(server, dependencies);
  registerSpeciesRoutes(server, dependencies);
  registerVerifyRoutes(server, dependencies);
  return server;
}
