import { coalesceCalls } from './concurrency';
import { classifyFailure, type Failure } from './failure';

/** `skipped` means that there was nothing to ask, which says nothing about the connection. */
export type SyncOutcome = 'succeeded' | 'skipped' | Failure;

/** Decides when each store asks the server. It has no timer: the app calls `runDueTasks`. */
export interface SyncScheduler {
  /**
   * Schedules `synchronize` until `signal` aborts. A rejection counts as a failure. Returns a function
   * that restarts its backoff and runs it at once, even within a Retry-After. That function never
   * rejects, and runs never overlap.
   */
  addTask: (synchronize: () => Promise<SyncOutcome>, signal?: AbortSignal) => () => Promise<void>;
  /** For launch, foreground and a network change. Also restarts each task's backoff. */
  runAllTasks: () => Promise<void>;
  /** Runs the tasks that last ran over a minute ago. */
  runStaleTasks: () => Promise<void>;
  /** Runs the tasks whose interval or backoff has passed. */
  runDueTasks: () => Promise<void>;
}

interface Task {
  runTask: () => Promise<void>;
  isRunning: boolean;
  endTimeMs: number;
  /** Consecutive failures. */
  failureCount: number;
  retryAfterMs: number;
}

const SYNC_INTERVAL_MS = 5 * 60_000;
const STALE_AFTER_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 30_000;

function getDelayMs({ failureCount }: Task): number {
  if (failureCount === 0) return SYNC_INTERVAL_MS;
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), SYNC_INTERVAL_MS);
}

// The absolute value makes a task due when the clock is set back, instead of suspending it.
function hasWaited({ endTimeMs }: Task, delayMs: number): boolean {
  return Math.abs(Date.now() - endTimeMs) >= delayMs;
}

export function createSyncScheduler(): SyncScheduler {
  const tasks = new Set<Task>();

  async function runTasks(selectedTasks: Task[]): Promise<void> {
    const permittedTasks = selectedTasks.filter((task) => hasWaited(task, task.retryAfterMs));
    await Promise.all(permittedTasks.map(({ runTask }) => runTask()));
  }

  function restartTasks(selectedTasks: Task[]): Promise<void> {
    for (const task of selectedTasks) {
      if (hasWaited(task, task.retryAfterMs)) task.failureCount = 0;
    }
    return runTasks(selectedTasks);
  }

  function filterIdleTasks(predicate: (task: Task) => boolean): Task[] {
    return [...tasks].filter((task) => !task.isRunning && predicate(task));
  }

  async function executeTask(task: Task, synchronize: () => Promise<SyncOutcome>): Promise<void> {
    const startTimeMs = Date.now();
    task.isRunning = true;
    const outcome = await synchronize().catch(classifyFailure);
    const failure = typeof outcome === 'string' ? null : outcome;
    task.isRunning = false;
    task.endTimeMs = Date.now();
    task.failureCount = failure ? task.failureCount + 1 : 0;
    task.retryAfterMs = (failure?.retryAfterSeconds ?? 0) * 1000;
    if (outcome !== 'succeeded') return;

    // The server is reachable, so what failed before this run need not wait for its backoff.
    void restartTasks(
      filterIdleTasks(({ failureCount, endTimeMs }) => failureCount > 0 && endTimeMs < startTimeMs),
    );
  }

  return {
    addTask: (synchronize, signal) => {
      const task: Task = {
        runTask: coalesceCalls(() => executeTask(task, synchronize)),
        isRunning: false,
        endTimeMs: Date.now(),
        failureCount: 0,
        retryAfterMs: 0,
      };
      tasks.add(task);
      signal?.addEventListener('abort', () => tasks.delete(task));
      return () => {
        task.failureCount = 0;
        return task.runTask();
      };
    },
    runAllTasks: () => restartTasks([...tasks]),
    runStaleTasks: () => runTasks(filterIdleTasks((task) => hasWaited(task, STALE_AFTER_MS))),
    runDueTasks: () => runTasks(filterIdleTasks((task) => hasWaited(task, getDelayMs(task)))),
  };
}
