import { MAX_PART_BYTES } from '@ptarmigan/domain/packages/parts';
import { afterEach, expect, test, vi } from 'vitest';

import { runWithTimeout } from '../api/timeout';
import { yieldToEventLoop } from '../concurrency';
import { FailureError } from '../failure';
import { transferEach } from './transfers';

const BYTES_PER_SECOND = 32_000;
const HANDSHAKE_SECONDS = 2;

afterEach(() => void vi.useRealTimers());

/** Returns a function that transfers one whole part. Each cut silences the open connections. */
function createStallingLink(cutIntervalSeconds: number) {
  const receivers = new Set<(byteCount: number) => void>();
  setInterval(() => receivers.clear(), cutIntervalSeconds * 1000);
  setInterval(() => {
    const byteCount = BYTES_PER_SECOND / receivers.size;
    receivers.forEach((receiveBytes) => receiveBytes(byteCount));
  }, 1000);

  return (signal: AbortSignal, restartTimer: () => void) =>
    new Promise<void>((resolve, reject) => {
      const firstByteTimeMs = Date.now() + HANDSHAKE_SECONDS * 1000;
      let missingBytes = MAX_PART_BYTES;
      signal.addEventListener('abort', reject);
      receivers.add(function receiveBytes(byteCount) {
        if (Date.now() <= firstByteTimeMs) return;
        restartTimer();
        missingBytes -= byteCount;
        if (missingBytes > 0) return;
        receivers.delete(receiveBytes);
        resolve();
      });
    });
}

test.for([30, 45, 60])(
  'at 256 kbit/s with a silent cut every %i s, each run stores a part until none is missing',
  async (cutIntervalSeconds) => {
    vi.useFakeTimers();
    const transferPart = createStallingLink(cutIntervalSeconds);
    const missingParts = new Set(Array(12).keys());

    // A task starts again without backoff only after it has stored a part.
    async function runTask() {
      const initialCount = missingParts.size;
      await transferEach([...missingParts], async (part) => {
        await runWithTimeout(undefined, transferPart);
        missingParts.delete(part);
      }).catch(() => missingParts.size < initialCount && runTask());
    }
    void runTask();
    await vi.advanceTimersByTimeAsync(600_000);

    expect([...missingParts]).toEqual([]);
  },
);

test('the first retry that times out ends all transfers', async () => {
  const attemptedItems: number[] = [];

  const transfers = transferEach([1, 2, 3, 4], async (item) => {
    attemptedItems.push(item);
    await yieldToEventLoop();
    throw new FailureError('timeout');
  });

  await expect(transfers).rejects.toMatchObject({ reason: 'timeout' });
  expect(attemptedItems).toEqual([1, 2, 3, 1]);
});
