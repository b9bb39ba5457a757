import cors from '@fastify/cors';
import formbody from '@fastify/formbody';
import { SERVER_TIME_HEADER } from '@ptarmigan/domain/api';
import { buildServer } from '@ptarmigan/server/buildServer';
import { closeDatabase, connectDatabase } from '@ptarmigan/server/database/connection';
import type { Clock, ServerDependencies } from '@ptarmigan/server/dependencies';
import type { ApiServer } from '@ptarmigan/server/http/apiServer';
import Fastify from 'fastify';

import { DEV_SIGNING_SECRET } from './adminCommand';
import { registerFaultSwitch, type FaultSwitch } from './faultSwitch';
import { registerInbox, type Inbox } from './inbox';
import { registerFakeProcessor, type FakeProcessor } from './payments/fakeProcessor';

interface BackendOptions {
  databaseUrl: string;
  clock: Clock;
  apiPort: number;
  toolsPort: number;
  appUrl: string;
}

export interface Backend {
  apiUrl: string;
  /** Serves the inbox, the fake payment processor and the fault switch. */
  toolsUrl: string;
  apiServer: ApiServer;
  dependencies: ServerDependencies;
  inbox: Inbox;
  processor: FakeProcessor;
  faults: FaultSwitch;
  startListening: () => Promise<void>;
  closeBackend: () => Promise<void>;
}

const HOST = '127.0.0.1';

export function getLoopbackUrl(port: number): string {
  return `http://${HOST}:${port}`;
}

/** Builds the real server with fake mail and payments, for `npm run dev` and for tests. */
export async function buildBackend(options: BackendOptions): Promise<Backend> {
  const { databaseUrl, clock, apiPort, toolsPort, appUrl } = options;
  const apiUrl = getLoopbackUrl(apiPort);
  const toolsUrl = getLoopbackUrl(toolsPort);

  const toolsServer = Fastify({ forceCloseConnections: true });
  await toolsServer.register(formbody);
  toolsServer.get('/', (_request, reply) => reply.redirect('/inbox'));
  const inbox = registerInbox(toolsServer);
  const processor = registerFakeProcessor(toolsServer, { toolsUrl, clock });

  const dependencies: ServerDependencies = {
    db: await connectDatabase(databaseUrl),
    mailer: inbox,
    payments: processor.client,
    clock,
    signingSecret: DEV_SIGNING_SECRET,
    agencyName: 'Sample Wildlife Agency',
    agencyContact: '(907) 555-0142, licences@example.test',
    publicUrl: apiUrl,
    appUrl,
  };
  const apiServer = await buildServer(dependencies);
  // Only the browser build is cross-origin; a phone needs no CORS.
  await apiServer.register(cors, {
    origin: new URL(appUrl).origin,
    exposedHeaders: ['retry-after', SERVER_TIME_HEADER],
  });
  const faults = registerFaultSwitch(apiServer, toolsServer);

  return {
    apiUrl,
    toolsUrl,
    apiServer,
    dependencies,
    inbox,
    processor,
    faults,
    startListening: async () => {
      await toolsServer.listen({ host: HOST, port: toolsPort });
      await apiServer.listen({ host: HOST, port: apiPort });
    },
    closeBackend: async () => {
      // A delayed or stalled reply would otherwise keep the server open.
      apiServer.server.close();
      apiServer.server.closeAllConnections();
      await Promise.all([apiServer.close(), toolsServer.close()]);
      await closeDatabase(dependencies.db);
    },
  };
}
