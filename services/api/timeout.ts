import { FailureError } from '../failure';
import { NetworkError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Aborts `transfer` when `callerSignal` does, or `REQUEST_TIMEOUT_MS` after it started or last called
 * `restartTimer`. Rejects with a FailureError, and nothing else.
 */
export async function runWithTimeout<Result>(
  callerSignal: AbortSignal | undefined,
  transfer: (signal: AbortSignal, restartTimer: () => void) => Promise<Result>,
): Promise<Result> {
  if (callerSignal?.aborted) throw new NetworkError('cancelled');
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let timer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
  callerSignal?.addEventListener('abort', abortTransfer);

  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
  }

  function throwIfAborted(): void {
    if (!controller.signal.aborted) return;
    throw new NetworkError(callerSignal?.aborted ? 'cancelled' : 'timeout');
  }

  try {
    const result = await transfer(controller.signal, restartTimer);
    throwIfAborted();
    return result;
  } catch (error) {
    throwIfAborted();
    // Stops the download of a body that was refused before its end.
    abortTransfer();
    throw error instanceof FailureError ? error : new NetworkError('unreachable', { cause: error });
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', abortTransfer);
  }
}
