import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import type { Environment } from '@ptarmigan/server/settings';

import { DEV_SIGNING_SECRET } from '@/dev/adminCommand';
import { API_PREFIX, PAYMENT_SECRET } from '@/dev/payments/fakeProcessor';

import { findFreePort, type TestBackend } from './testBackend';

interface ExitStatus {
  exitCode: number | null;
  signal: NodeJS.Signals | null;
  stderr: string;
}

export interface ServerProcess {
  url: string;
  /** Sends `signal` and waits for the process to exit. Safe to repeat. */
  stopProcess: (signal: NodeJS.Signals) => Promise<ExitStatus>;
}

interface ProcessOptions {
  /** Another program that listens on HOST and PORT, instead of the production server. */
  entryPath?: string;
  /** Receives the log, which is otherwise discarded. */
  logFileDescriptor?: number;
}

const SERVER_ENTRY_PATH = path.join(import.meta.dirname, '../../server/main.ts');
const HOST = '127.0.0.1';
const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 50;

export function isListening(url: string): Promise<boolean> {
  return fetch(url, { method: 'HEAD' }).then(
    () => true,
    () => false,
  );
}

function isRunning({ exitCode, signalCode }: ChildProcess): boolean {
  return exitCode === null && signalCode === null;
}

/**
 * Starts the production server as a child process, on a backend's database and fake processor.
 * Rejects with the process's stderr if it exits before it listens.
 */
export async function startServerProcess(
  { databaseUrl, toolsUrl }: TestBackend,
  settings: Environment = {},
  { entryPath = SERVER_ENTRY_PATH, logFileDescriptor }: ProcessOptions = {},
): Promise<ServerProcess> {
  const port = await findFreePort();
  const url = `http://${HOST}:${port}`;
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    stdio: ['ignore', logFileDescriptor ?? 'ignore', 'pipe'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST,
      PORT: String(port),
      PUBLIC_URL: url,
      SIGNING_SECRET: DEV_SIGNING_SECRET,
      AGENCY_NAME: 'Sample Wildlife Agency',
      // Nothing listens on this reserved port, so a receipt fails at once.
      SMTP_URL: `smtp://${HOST}:${await findFreePort()}`,
      MAIL_FROM: 'licences@example.test',
      PAYMENT_URL: toolsUrl + API_PREFIX,
      PAYMENT_SECRET,
      ...settings,
    },
  });
  const exit = Promise.all([text(child.stderr!), once(child, 'exit')]);

  async function stopProcess(signal: NodeJS.Signals): Promise<ExitStatus> {
    child.kill(signal);
    const [stderr] = await exit;
    return { exitCode: child.exitCode, signal: child.signalCode, stderr };
  }

  const startTimeout = AbortSignal.timeout(START_TIMEOUT_MS);
  while (isRunning(child) && !startTimeout.aborted) {
    if (await isListening(url)) return { url, stopProcess };
    await setTimeout(POLL_INTERVAL_MS);
  }
  const { exitCode, signal, stderr } = await stopProcess('SIGKILL');
  throw new Error(`The server exited with ${signal ?? `code ${exitCode}`}: ${stderr}`);
}
