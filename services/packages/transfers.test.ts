import { expect, test } from 'vitest';

import { yieldToEventLoop } from '../concurrency';
import { FailureError } from '../failure';
import { transferEach } from './transfers';

test('transfers that time out whenever they share the connection finish one at a time', async () => {
  const finishedItems: number[] = [];
  const sharingItems = new Set<number>();
  const runningItems = new Set<number>();

  await transferEach([1, 2, 3], async (item) => {
    runningItems.add(item);
    if (runningItems.size > 1) runningItems.forEach((running) => sharingItems.add(running));
    await Promise.resolve();
    runningItems.delete(item);
    if (sharingItems.delete(item)) throw new FailureError('timeout');
    finishedItems.push(item);
  });

  expect(finishedItems).toEqual([1, 2, 3]);
});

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
