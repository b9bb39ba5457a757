import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';

import { runAdmin } from '@ptarmigan/server/admin/runAdmin';
import { systemClock, type Clock } from '@ptarmigan/server/dependencies';

export const DEV_SIGNING_SECRET = 'development-only-signing-secret-0001';

export interface CommandResult {
  exitCode: number;
  stdout: string;
  stderr: string;
}

/** Runs an operator command in this process, and collects its output. */
export async function runAdminCommand(
  databaseUrl: string,
  commandLine: string[],
  clock: Clock = systemClock,
): Promise<CommandResult> {
  const stdout = new PassThrough();
  const stderr = new PassThrough();
  const stdoutText = text(stdout);
  const stderrText = text(stderr);
  const environment = { DATABASE_URL: databaseUrl, SIGNING_SECRET: DEV_SIGNING_SECRET };

  const exitCode = await runAdmin(commandLine, { environment, clock, stdout, stderr });
  stdout.end();
  stderr.end();
  return { exitCode, stdout: await stdoutText, stderr: await stderrText };
}
