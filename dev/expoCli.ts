import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const BROWSER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/browser');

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

/** Writes a production web build to `outputDirectory`. */
export async function exportWebBuild(
  outputDirectory: string,
  apiUrl: string,
  directory: string = BROWSER_DIRECTORY,
): Promise<void> {
  const commandLine = ['export', '--platform', 'web', '--output-dir', outputDirectory];
  const child = spawnExpo(commandLine, {
    directory,
    apiUrl,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await once(child, 'exit');
  if (child.exitCode !== 0) throw new Error(`expo export exited with code ${child.exitCode}.`);
}
