import { systemClock } from '../dependencies';
import { isBrokenPipe, runAdmin } from './runAdmin';

process.stdout.on('error', (error) => {
  if (!isBrokenPipe(error)) throw error;
});

process.exitCode = await runAdmin(process.argv.slice(2), {
  environment: process.env,
  clock: systemClock,
  stdout: process.stdout,
  stderr: process.stderr,
});
