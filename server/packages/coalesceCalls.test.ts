import { expect, test, vi } from 'vitest';

import { coalesceCalls } from './coalesceCalls';

test('simultaneous calls share one run', async () => {
  const load = coalesceCalls(vi.fn().mockResolvedValueOnce('first').mockResolvedValue('second'));
  expect(await Promise.all([load(), load()])).toEqual(['first', 'first']);
});

test('a call does not share a run that has already started', async () => {
  const runQuery = vi
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue('second');
  const load = coalesceCalls(runQuery);
  void load();
  await vi.waitUntil(() => runQuery.mock.calls.length === 1);
  expect(await load()).toBe('second');
});

test('a failed run does not affect the next call', async () => {
  const load = coalesceCalls(
    vi.fn().mockRejectedValueOnce(new Error('timeout')).mockResolvedValue('second'),
  );
  await expect(load()).rejects.toThrow('timeout');
  expect(await load()).toBe('second');
});
