import type { Harvest } from '@ptarmigan/domain/harvests/harvest';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { buildHarvest } from '@/test/support/harvestFixtures';

import { ApiError, NetworkError } from '../api/errors';
import { createHarvestQueue } from './harvestQueue';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

/** A queue in which every send fails with `error`. */
function createFailingQueue(error: Error, harvests = [buildHarvest({ state: 'pending' })]) {
  const controller = new AbortController();
  const sendTimesSeconds: number[] = [];
  const sendHarvest = vi.fn(async (_harvest: Harvest): Promise<void> => {
    sendTimesSeconds.push(Date.now() / 1000);
    throw error;
  });
  const { startRound } = createHarvestQueue({
    listHarvests: () => harvests,
    sendHarvest,
    onStatusChange: () => {},
    onAttemptEnd: async () => {},
    signal: controller.signal,
  });
  return { startRound, sendHarvest, sendTimesSeconds, controller };
}

test('a round is five attempts, with backoff doubling from 30 s', async () => {
  const { startRound, sendTimesSeconds } = createFailingQueue(new NetworkError('unreachable'));

  await startRound();
  await vi.runAllTimersAsync();

  expect(sendTimesSeconds).toEqual([0, 30, 90, 210, 450]);
});

test('a new round replaces the one that is waiting', async () => {
  const { startRound, sendTimesSeconds } = createFailingQueue(new NetworkError('unreachable'));
  await startRound();
  await vi.advanceTimersByTimeAsync(40_000);

  await startRound();
  await vi.runAllTimersAsync();

  expect(sendTimesSeconds).toEqual([0, 30, 40, 70, 130, 250, 490]);
});

test('Retry-After lengthens the backoff', async () => {
  const error = new ApiError(429, 'rate_limited', 'Wait.', {}, 100);
  const { startRound, sendTimesSeconds } = createFailingQueue(error);

  await startRound();
  await vi.runAllTimersAsync();

  expect(sendTimesSeconds).toEqual([0, 100, 200, 320, 560]);
});

test('pending harvests go oldest first, and a failure does not block the rest', async () => {
  const { startRound, sendHarvest } = createFailingQueue(new NetworkError('timeout'), [
    buildHarvest({ id: 'newer', state: 'pending', updatedAt: '2026-09-02T00:00:00.000Z' }),
    buildHarvest({ id: 'draft', state: 'draft' }),
    buildHarvest({ id: 'older', state: 'pending', updatedAt: '2026-09-01T00:00:00.000Z' }),
  ]);

  await startRound();

  expect(sendHarvest.mock.calls.map(([{ id }]) => id)).toEqual(['older', 'newer']);
});

test('a 401 pauses the queue', async () => {
  const harvests = [buildHarvest({ state: 'pending' }), buildHarvest({ state: 'pending' })];
  const error = new ApiError(401, 'sign_in_required', 'Sign in.');
  const { startRound, sendHarvest } = createFailingQueue(error, harvests);

  await startRound();
  await vi.runAllTimersAsync();

  expect(sendHarvest).toHaveBeenCalledOnce();
});

test('a round does not start while a send is in progress', async () => {
  const { startRound, sendHarvest } = createFailingQueue(new NetworkError('timeout'));
  sendHarvest.mockReturnValue(new Promise(() => {}));
  void startRound();
  await vi.advanceTimersByTimeAsync(1000);

  void startRound();
  await vi.advanceTimersByTimeAsync(1000);

  expect(sendHarvest).toHaveBeenCalledOnce();
});

test('aborting cancels the scheduled retry', async () => {
  const { startRound, controller } = createFailingQueue(new NetworkError('unreachable'));
  await startRound();

  controller.abort();

  expect(vi.getTimerCount()).toBe(0);
});
