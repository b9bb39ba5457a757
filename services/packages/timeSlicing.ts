import { yieldToEventLoop } from '../concurrency';

const TIME_SLICE_MS = 8;

/**
 * Returns a function for a loop to await, which yields once `TIME_SLICE_MS` have passed. File
 * writes are synchronous on a phone, so awaiting them does not let a frame render.
 */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
    await yieldToEventLoop();
    sliceStartMs = performance.now();
  };
}
