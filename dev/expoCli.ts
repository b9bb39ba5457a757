import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const BROWSER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/browser');

const RETRY_INTERVAL_MS = 250;

interface ExpoOptions {
  /** The directory of the Expo project. */
  directory: string;
  apiUrl: string;
  stdio: StdioOptions;
}

export function spawnExpo(commandLine: string[], options: ExpoOptions): ChildProcess {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, ...commandLine], {
    cwd: options.directory,
    stdio: options.stdio,
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: options.apiUrl,
      // Bundling needs neither an Expo account nor a network.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
    },
  });
}

/** Resolves once the development server at `appUrl` has built the bundle that its page loads. */
export async function waitForWebBundle(appUrl: string): Promise<void> {
  let page: Response | null = null;
  while (!page) {
    await delay(RETRY_INTERVAL_MS);
    page = await fetch(appUrl, { headers: { accept: 'text/html' } }).catch(() => null);
  }
  const [, bundlePath] = /<script src="([^"]+)"/.exec(await page.text()) ?? [];
  if (!bundlePath) throw new Error(`The page at ${appUrl} has no script element.`);
  await (await fetch(new URL(bundlePath, appUrl))).arrayBuffer();
}

/** Writes a production build of the Expo project in `directory`. */
export async function exportProject(
  directory: string,
  outputDirectory: string,
  apiUrl: string,
  flags: string[] = [],
): Promise<void> {
  const commandLine = ['export', '--output-dir', outputDirectory, ...flags];
  const child = spawnExpo(commandLine, {
    directory,
    apiUrl,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await once(child, 'exit');
  if (child.exitCode !== 0) throw new Error(`expo export exited with code ${child.exitCode}.`);
}
