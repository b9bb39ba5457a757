import pLimit from 'p-limit';

/** Lets rendering and input run before the caller continues. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns a function that runs the tasks given to it one at a time, in order. */
export function createTaskQueue(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  return pLimit(1);
}

/**
 * Wraps `task` so that it never runs twice at once. Calls made during a run share one further run,
 * because the current one may have started before the change that they want to see.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const enqueueTask = createTaskQueue();
  let queuedRun: Promise<void> | null = null;
  return () => {
    queuedRun ??= enqueueTask(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
