import type { Harvest } from '@ptarmigan/domain/harvests/harvest';

import { ApiError, isUnauthorized } from '../api/errors';
import { coalesceCalls } from '../concurrency';
import { StorageError } from '../storage/recordStore';

const MAX_ATTEMPTS_PER_ROUND = 5;
const FIRST_RETRY_DELAY_MS = 30_000;

export interface QueueStatus {
  isSending: boolean;
  /** Why the last attempt left a harvest pending, or null. */
  sendFailure: 'unreachable' | 'serverError' | 'notSaved' | null;
}

interface HarvestQueueOptions {
  listHarvests: () => Harvest[];
  /** Stores the server's answer. Rejects if `harvest` is still pending. */
  sendHarvest: (harvest: Harvest) => Promise<void>;
  onStatusChange: (status: QueueStatus) => void;
  /** Must not reject. The next attempt does not wait for it. */
  onAttemptEnd: () => Promise<void>;
  /** Stops the queue permanently. */
  signal: AbortSignal;
}

interface HarvestQueue {
  /** Starts a new round of attempts, and resolves when its first attempt has ended. */
  startRound: () => Promise<void>;
}

function classifyFailure(error: unknown): QueueStatus['sendFailure'] {
  if (error instanceof StorageError) return 'notSaved';
  return error instanceof ApiError ? 'serverError' : 'unreachable';
}

function getRetryDelayMs(attemptCount: number, errors: unknown[]): number {
  const requestedDelaysMs = errors.map((error) =>
    error instanceof ApiError ? (error.retryAfterSeconds ?? 0) * 1000 : 0,
  );
  return Math.max(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), ...requestedDelaysMs);
}

/** An attempt sends every pending harvest once, oldest first. Attempts never overlap. */
export function createHarvestQueue(options: HarvestQueueOptions): HarvestQueue {
  const { listHarvests, sendHarvest, onStatusChange, onAttemptEnd, signal } = options;
  let attemptCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  /** Returns the errors of the harvests that are still pending. */
  async function sendHarvests(harvests: Harvest[]): Promise<unknown[]> {
    const errors: unknown[] = [];
    for (const harvest of harvests) {
      if (signal.aborted || errors.some(isUnauthorized)) break;
      await sendHarvest(harvest).catch((error: unknown) => errors.push(error));
    }
    return errors;
  }

  const sendPendingHarvests = coalesceCalls(async () => {
    clearTimeout(retryTimer);
    const pendingHarvests = listHarvests()
      .filter(({ state }) => state === 'pending')
      .sort((left, right) => Date.parse(left.updatedAt) - Date.parse(right.updatedAt));
    if (pendingHarvests.length === 0) return;

    attemptCount += 1;
    onStatusChange({ isSending: true, sendFailure: null });
    const errors = await sendHarvests(pendingHarvests);
    const hasFailed = errors.length > 0;
    onStatusChange({
      isSending: false,
      sendFailure: hasFailed ? classifyFailure(errors[0]) : null,
    });

    const isPaused = signal.aborted || errors.some(isUnauthorized);
    if (hasFailed && !isPaused && attemptCount < MAX_ATTEMPTS_PER_ROUND) {
      retryTimer = setTimeout(() => void runAttempt(), getRetryDelayMs(attemptCount, errors));
    }
  });

  async function runAttempt(): Promise<void> {
    await sendPendingHarvests();
    await onAttemptEnd();
  }

  return {
    startRound: () => {
      attemptCount = 0;
      return runAttempt();
    },
  };
}
