import { randomInt } from 'node:crypto';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { migrateDatabase } from '@ptarmigan/server/database/migrations';
import getPort from 'get-port';

import { runAdminCommand } from '@/dev/adminCommand';
import { buildBackend } from '@/dev/backend';
import { APP_ORIGIN } from '@/dev/origins';
import { dropDatabase } from '@/dev/databases';

import { createTestDatabase } from './testDatabase';

// These ranges end below the ephemeral ports, which an outgoing connection could take first.
const FIRST_PORT = 11_000;
const PORTS_PER_WORKER = 320;
const MAX_WORKER_COUNT = 64;

/** Each test worker has its own range, so two cannot pick one port before either listens on it. */
export function findFreePort() {
  const workerIndex = Number(
    process.env.VITEST_POOL_ID ??
      process.env.JEST_WORKER_ID ??
      process.env.TEST_PARALLEL_INDEX ??
      0,
  );
  const firstPort = FIRST_PORT + (workerIndex % MAX_WORKER_COUNT) * PORTS_PER_WORKER;
  const candidates = Array.from({ length: 20 }, () => firstPort + randomInt(PORTS_PER_WORKER));
  return getPort({ port: candidates, reserve: true });
}

/** Runs at normal speed from the time last set. */
function createTestClock() {
  let offsetMs = 0;
  return {
    getTime: () => new Date(Date.now() + offsetMs),
    setTime: (time: string | Date) => {
      offsetMs = new Date(time).getTime() - Date.now();
    },
    advanceTime: (milliseconds: number) => {
      offsetMs += milliseconds;
    },
  };
}

/** Starts the real server on a throwaway database, with the fakes from dev/. */
export async function startTestBackend(options: { templateUrl?: string; apiPort?: number } = {}) {
  const databaseUrl = await createTestDatabase(
    options.templateUrl ?? process.env.TEST_TEMPLATE_URL,
  );
  const directory = await mkdtemp(path.join(tmpdir(), 'ptarmigan-test-'));
  const clock = createTestClock();
  const backend = await buildBackend({
    databaseUrl,
    clock,
    apiPort: options.apiPort ?? (await findFreePort()),
    toolsPort: await findFreePort(),
    appUrl: `${APP_ORIGIN}/`,
  });
  const { db } = backend.dependencies;
  await migrateDatabase(db);
  await backend.startListening();

  function runAdmin(...commandLine: string[]) {
    return runAdminCommand(databaseUrl, commandLine, clock);
  }

  async function writeTemporaryFile(relativePath: string, contents: string | Uint8Array) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, contents);
    return filePath;
  }

  return {
    ...backend,
    db,
    databaseUrl,
    clock,
    runAdmin,
    writeTemporaryFile,
    importText: async (kind: string, contents: string | Uint8Array, ...flags: string[]) =>
      runAdmin('import', kind, await writeTemporaryFile(kind, contents), ...flags),
    sendRequest: (
      method: 'GET' | 'POST',
      url: string,
      request: { token?: string; body?: object } = {},
    ) =>
      backend.apiServer.inject({
        method,
        url,
        body: request.body,
        headers: request.token ? { authorization: `Bearer ${request.token}` } : {},
      }),
    closeBackend: async () => {
      await backend.closeBackend();
      await dropDatabase(databaseUrl);
      await rm(directory, { recursive: true });
    },
  };
}

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;
