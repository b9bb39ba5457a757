import type { Harvest } from '@ptarmigan/domain/harvests/harvest';
import type { Validation } from '@ptarmigan/domain/harvests/validation';

import { classifyFailure, type Failure } from '../failure';
import type { LocalHarvests } from './harvestStorage';

function getQueueTimeMs(record: Harvest | Validation): number {
  return Date.parse('validatedAt' in record ? record.validatedAt : record.updatedAt);
}

/** Oldest first. */
export function listPendingRecords({
  validations,
  localHarvests,
}: Omit<LocalHarvests, 'unreadableIds'>): (Harvest | Validation)[] {
  return [...validations, ...localHarvests]
    .filter(({ state }) => state === 'pending')
    .sort((left, right) => getQueueTimeMs(left) - getQueueTimeMs(right));
}

/**
 * Sends each of `records` once, in order. A failure does not block the rest, unless it applies to
 * them too: a 401 or a Retry-After. Resolves to that failure, or else to the first, or to null.
 */
export async function sendRecords<Item>(
  records: Item[],
  sendRecord: (record: Item) => Promise<void>,
): Promise<Failure | null> {
  let firstFailure: Failure | null = null;
  for (const record of records) {
    try {
      await sendRecord(record);
    } catch (error) {
      const failure = classifyFailure(error);
      if (failure.reason === 'unauthorized' || failure.retryAfterSeconds !== null) return failure;
      firstFailure ??= failure;
    }
  }
  return firstFailure;
}
