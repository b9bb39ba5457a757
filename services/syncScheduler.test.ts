import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { ApiError, NetworkError } from './api/errors';
import { createSyncScheduler, type SyncOutcome, type SyncScheduler } from './syncScheduler';

const OFFLINE = new NetworkError('unreachable');
const RETRY_AFTER_100 = new ApiError(429, 'rate_limited', 'Wait.', {}, 100);

let scheduler: SyncScheduler;

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  scheduler = createSyncScheduler();
  setInterval(scheduler.runDueTasks, 1000);
});
afterEach(() => void vi.useRealTimers());

function addTask(outcome: SyncOutcome, signal?: AbortSignal) {
  const runTimesSeconds: number[] = [];
  const runTask = scheduler.addTask(async () => {
    runTimesSeconds.push(Date.now() / 1000);
    return outcome;
  }, signal);
  return { runTask, runTimesSeconds };
}

function advanceSeconds(seconds: number) {
  return vi.advanceTimersByTimeAsync(seconds * 1000);
}

test.for([
  ['a success is repeated every five minutes', 'succeeded', [0, 300, 600]],
  ['a failure backs off from 30 s to five minutes', OFFLINE, [0, 30, 90, 210, 450, 750]],
  ['Retry-After lengthens the backoff', RETRY_AFTER_100, [0, 100, 200, 320, 560]],
] as const)('%s', async ([, outcome, expectedTimesSeconds]) => {
  const { runTimesSeconds } = addTask(outcome);
  await scheduler.runAllTasks();
  await advanceSeconds(800);
  expect(runTimesSeconds).toEqual(expectedTimesSeconds);
});

test('a rejection is retried like a failure', async () => {
  const synchronize = vi.fn().mockRejectedValue(new TypeError('Unexpected'));
  await scheduler.addTask(synchronize)();
  await advanceSeconds(30);
  expect(synchronize).toHaveBeenCalledTimes(2);
});

test('a reconnection restarts the backoff', async () => {
  const { runTimesSeconds } = addTask(OFFLINE);
  await scheduler.runAllTasks();
  await advanceSeconds(40);
  await scheduler.runAllTasks();
  await advanceSeconds(100);
  expect(runTimesSeconds).toEqual([0, 30, 40, 70, 130]);
});

test('a direct call restarts the backoff', async () => {
  const { runTask, runTimesSeconds } = addTask(OFFLINE);
  await runTask();
  await advanceSeconds(40);
  await runTask();
  await advanceSeconds(100);
  expect(runTimesSeconds).toEqual([0, 30, 40, 70, 130]);
});

test("another task's success retries a failed task at once, and restarts its backoff", async () => {
  const failing = addTask(OFFLINE);
  await failing.runTask();
  await advanceSeconds(40);
  await addTask('succeeded').runTask();
  await advanceSeconds(100);
  expect(failing.runTimesSeconds).toEqual([0, 30, 40, 70, 130]);
});

test('a skipped task retries no other', async () => {
  const failing = addTask(OFFLINE);
  await failing.runTask();
  await advanceSeconds(10);
  await addTask('skipped').runTask();
  await advanceSeconds(10);
  expect(failing.runTimesSeconds).toEqual([0]);
});

test('within Retry-After, only a direct call runs the task', async () => {
  const { runTask, runTimesSeconds } = addTask(RETRY_AFTER_100);
  await runTask();
  await advanceSeconds(70);
  await scheduler.runAllTasks();
  await scheduler.runStaleTasks();
  await addTask('succeeded').runTask();
  await advanceSeconds(10);
  await runTask();
  expect(runTimesSeconds).toEqual([0, 80]);
});

test('a task is stale a minute after it ran', async () => {
  const { runTask, runTimesSeconds } = addTask('succeeded');
  await runTask();
  await advanceSeconds(59);
  await scheduler.runStaleTasks();
  await advanceSeconds(2);
  await scheduler.runStaleTasks();
  expect(runTimesSeconds).toEqual([0, 61]);
});

test('a task that is running is not started again, and delays no other', async () => {
  const synchronize = vi.fn(() => new Promise<SyncOutcome>(() => {}));
  scheduler.addTask(synchronize);
  const { runTimesSeconds } = addTask('succeeded');
  void scheduler.runAllTasks();
  await advanceSeconds(300);

  expect(synchronize).toHaveBeenCalledOnce();
  expect(runTimesSeconds).toEqual([0, 300]);
});

test('setting the clock back does not suspend a task', async () => {
  vi.setSystemTime('2027-07-18');
  const { runTimesSeconds } = addTask('succeeded');
  vi.setSystemTime('2027-07-12');
  await advanceSeconds(1);
  expect(runTimesSeconds).toHaveLength(1);
});

test('an aborted task is no longer scheduled', async () => {
  const controller = new AbortController();
  const { runTimesSeconds } = addTask('succeeded', controller.signal);
  controller.abort();
  await scheduler.runAllTasks();
  expect(runTimesSeconds).toEqual([]);
});
