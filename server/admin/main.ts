import { systemClock } from '../dependencies';
import { runAdmin } from './runAdmin';

process.exitCode = await runAdmin(process.argv.slice(2), {
  environment: process.env,
  clock: systemClock,
  stdout: process.stdout,
  stderr: process.stderr,
});
