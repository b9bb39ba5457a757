import { setTimeout as delay } from 'node:timers/promises';

import { numberTextSchema } from '@ptarmigan/domain/schemas';
import type { ApiServer } from '@ptarmigan/server/http/apiServer';
import { HttpError } from '@ptarmigan/server/http/httpError';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as v from 'valibot';

import { sendPage } from './renderPage';

const FAULT_DESCRIPTIONS = {
  none: 'No fault',
  delay: 'Handle the request, then delay the reply',
  unauthorized: 'Answer 401',
  rateLimited: 'Answer 429 with Retry-After',
  serverError: 'Answer 503 with Retry-After',
  badGateway: 'Answer 502 with HTML, like a proxy whose server is down',
  droppedReply: 'Handle the request, then drop the connection',
  htmlPage: 'Answer 200 with HTML, like a Wi-Fi sign-in page',
};

const faultSchema = v.object({
  kind: v.picklist(Object.keys(FAULT_DESCRIPTIONS) as (keyof typeof FAULT_DESCRIPTIONS)[]),
  /** The fault applies to URLs that start with this. */
  pathPrefix: v.optional(v.string(), '/'),
  delayMs: v.optional(v.union([v.number(), numberTextSchema]), 20_000),
});
type Fault = v.InferOutput<typeof faultSchema>;

export interface FaultSwitch {
  /** Applies to requests that arrive from now on. */
  setFault: (fault: v.InferInput<typeof faultSchema>) => void;
  /** Ends the fault, and sends every reply that it is delaying. */
  releaseReplies: () => void;
}

const RETRY_AFTER = { retryAfterSeconds: 30 };

const PAGE = `
<form method="post">
  {{#options}}
  <label><input type="radio" name="kind" value="{{kind}}" {{#checked}}checked{{/checked}} /> {{label}}</label>
  {{/options}}
  <label>For paths that start with <input name="pathPrefix" value="{{pathPrefix}}" /></label>
  <label>Delay in milliseconds <input name="delayMs" type="number" value="{{delayMs}}" /></label>
  <button>Apply</button>
</form>`;

/** Injects faults into `apiServer`, and serves the form that chooses them at `/faults`. */
export function registerFaultSwitch(
  apiServer: ApiServer,
  toolsServer: FastifyInstance,
): FaultSwitch {
  let currentFault = v.parse(faultSchema, { kind: 'none' });
  let delayController = new AbortController();
  const faultsByRequest = new WeakMap<FastifyRequest, Fault & { signal: AbortSignal }>();

  apiServer.addHook('onRequest', async (request, reply) => {
    if (!request.url.startsWith(currentFault.pathPrefix)) return;
    faultsByRequest.set(request, { ...currentFault, signal: delayController.signal });
    switch (currentFault.kind) {
      case 'unauthorized':
        throw new HttpError(401, 'sign_in_required', 'Sign in again to continue.');
      case 'rateLimited':
        throw new HttpError(429, 'rate_limited', 'Too many requests. Try again soon.', RETRY_AFTER);
      case 'serverError':
        throw new HttpError(
          503,
          'server_error',
          'The server is busy. Try again soon.',
          RETRY_AFTER,
        );
      case 'badGateway':
        return reply.status(502).type('text/html').send('<!doctype html><h1>Bad Gateway</h1>');
      case 'htmlPage':
        return reply.type('text/html').send('<!doctype html><h1>Sign in to the lodge Wi-Fi</h1>');
    }
  });

  apiServer.addHook('onSend', async (request) => {
    const fault = faultsByRequest.get(request);
    if (fault?.kind === 'delay') {
      // Rejects only when `releaseReplies` aborts it.
      await delay(fault.delayMs, undefined, { ref: false, signal: fault.signal }).catch(() => {});
    }
    if (fault?.kind === 'droppedReply') request.socket.destroy();
  });

  toolsServer.get('/faults', (_request, reply) => {
    const options = Object.entries(FAULT_DESCRIPTIONS).map(([kind, label]) => ({
      kind,
      label,
      checked: kind === currentFault.kind,
    }));
    return sendPage(reply, 'Faults', PAGE, { ...currentFault, options });
  });
  toolsServer.post('/faults', (request, reply) => {
    currentFault = v.parse(faultSchema, request.body);
    return reply.redirect('/faults', 303);
  });

  return {
    setFault: (fault) => {
      currentFault = v.parse(faultSchema, fault);
    },
    releaseReplies: () => {
      currentFault = v.parse(faultSchema, { kind: 'none' });
      delayController.abort();
      delayController = new AbortController();
    },
  };
}
