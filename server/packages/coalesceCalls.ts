import { setImmediate } from 'node:timers/promises';

/**
 * Calls made in one event loop iteration share one run of `load`. The run starts after the last of
 * them, so unlike a cached result it is never older than a call that receives it.
 */
export function coalesceCalls<Result>(load: () => Promise<Result>): () => Promise<Result> {
  let scheduledRun: Promise<Result> | null = null;

  async function scheduleRun(): Promise<Result> {
    await setImmediate();
    scheduledRun = null;
    return load();
  }

  return () => (scheduledRun ??= scheduleRun());
}
