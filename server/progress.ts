import type { Writable } from 'node:stream';

const PROGRESS_INTERVAL_MS = 2000;

/** Returns a function that writes its message to `stream`, at most once in each interval. */
export function createProgressReporter(stream: Writable): (message: string) => void {
  let lastReportTime = performance.now();
  return (message) => {
    if (performance.now() - lastReportTime < PROGRESS_INTERVAL_MS) return;
    lastReportTime = performance.now();
    stream.write(`${message}\n`);
  };
}
