import { sql } from 'drizzle-orm';
import { vi } from 'vitest';

import { startServerProcess, type ServerProcess } from './serverProcess';
import type { TestBackend } from './testBackend';

const APPLICATION_NAME = 'ptarmigan-fault-test';
const RESPONSES_BETWEEN_DISCONNECTS = 50;
export const RETRY_OPTIONS = { timeout: 180_000, interval: 100 };

/**
 * Two server processes on the database of `backend`, and a client that alternates between them.
 * Faults are scheduled by the count of responses, so a slow machine gets as many as a fast one.
 */
export async function startFaultyCluster(backend: TestBackend) {
  const settings = { PGAPPNAME: APPLICATION_NAME };
  const stableServer = await startServerProcess(backend, settings);
  let unstableServer: ServerProcess | undefined;
  let attemptCount = 0;
  let responseCount = 0;
  let killResponseCount = 0;
  const faultCounts = { kills: 0, lostResponses: 0, terminatedConnections: 0, serverErrors: 0 };

  async function killUnstableServer() {
    const server = unstableServer;
    unstableServer = undefined;
    const exitStatus = await server?.stopProcess('SIGKILL');
    if (exitStatus?.signal === 'SIGKILL') faultCounts.kills += 1;
  }

  async function terminateConnections() {
    const { rows } = await backend.db.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = ${APPLICATION_NAME}`);
    faultCounts.terminatedConnections += rows.length;
  }

  async function injectScheduledFaults() {
    responseCount += 1;
    await Promise.all([
      responseCount === killResponseCount && killUnstableServer(),
      responseCount % RESPONSES_BETWEEN_DISCONNECTS === 0 && terminateConnections(),
    ]);
  }

  /** Resolves to the response body, or to null after a failure that the app would retry. */
  async function attemptRequest(path: string, request: RequestInit) {
    attemptCount += 1;
    const server = (attemptCount % 2 === 0 && unstableServer) || stableServer;
    let response: Response;
    let body: string;
    try {
      response = await fetch(server.url + path, request);
      body = await response.text();
    } catch (error) {
      if (server === stableServer) throw error;
      faultCounts.lostResponses += 1;
      return null;
    }
    if (response.status >= 500) {
      faultCounts.serverErrors += 1;
      return null;
    }
    if (!response.ok) throw new Error(`${path} returned status ${response.status}: ${body}`);
    await injectScheduledFaults();
    return body;
  }

  return {
    stableServer,
    faultCounts,
    /** Starts the second process, which is killed after the next `lifetimeResponses` responses. */
    startUnstableServer: async (lifetimeResponses: number) => {
      unstableServer = await startServerProcess(backend, settings);
      killResponseCount = responseCount + lifetimeResponses;
    },
    /** Repeats a GET, or with `body` a POST, until it succeeds. Resolves to the response body. */
    sendRequest: (path: string, token: string, body?: object) => {
      const request = {
        method: body ? 'POST' : 'GET',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify(body),
      };
      return vi.waitUntil(() => attemptRequest(path, request), RETRY_OPTIONS);
    },
    stopCluster: () => Promise.all([killUnstableServer(), stableServer.stopProcess('SIGKILL')]),
  };
}

export type FaultyCluster = Awaited<ReturnType<typeof startFaultyCluster>>;
