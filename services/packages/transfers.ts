import type { Part } from '@ptarmigan/domain/packages/parts';
import pLimit from 'p-limit';

import { classifyFailure, FailureError } from '../failure';
import type { Services } from '../services';

/** Hides a long round trip, yet three whole parts take under 30 s at 256 kbit/s. */
const CONCURRENT_TRANSFER_COUNT = 3;
const MAX_ATTEMPT_COUNT = 3;

/** Repeats `transfer` at once if its connection drops or its body arrives damaged. */
export async function retryTransfer<Result>(transfer: () => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await transfer();
    } catch (error) {
      const isRetryable = ['unreachable', 'damaged'].includes(classifyFailure(error).reason);
      if (!isRetryable || attempt === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

/** Resolves only to bytes that have the part's size and SHA-256. */
export function fetchPart(
  { api, computeSha256 }: Services,
  { sha256, sizeBytes }: Part,
  { path = `/packages/bundles/${sha256}`, signal }: { path?: string; signal?: AbortSignal },
): Promise<Uint8Array<ArrayBuffer>> {
  return retryTransfer(async () => {
    const bytes = await api.fetchBytes({ path, sizeBytes, signal });
    if ((await computeSha256(bytes)) !== sha256) throw new FailureError('damaged');
    return bytes;
  });
}

/**
 * Repeats the transfers that time out, once and one at a time. After any other failure it starts no
 * further transfer, and rejects once those in progress have ended.
 */
export async function transferEach<Item>(
  items: Item[],
  transfer: (item: Item) => Promise<void>,
  concurrency = CONCURRENT_TRANSFER_COUNT,
): Promise<void> {
  const errors: unknown[] = [];
  const enqueueRetry = pLimit(1);

  async function attemptTransfer(item: Item, isRetry: boolean): Promise<void> {
    try {
      if (errors.length === 0) await transfer(item);
    } catch (error) {
      // After a silent cut, the timeout leaves too little time for three parts before the next.
      if (isRetry || classifyFailure(error).reason !== 'timeout') errors.push(error);
      else await enqueueRetry(() => attemptTransfer(item, true));
    }
  }

  await pLimit(concurrency).map(items, (item) => attemptTransfer(item, false));
  if (errors.length > 0) throw errors[0];
}
