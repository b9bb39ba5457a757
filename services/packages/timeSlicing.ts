import { yieldToEventLoop } from '../concurrency';

const TIME_SLICE_MS = 8;
let sliceStartMs = 0;

/** For loops over files. Writes are synchronous on a phone, so awaiting one renders no frame. */
export async function yieldIfDue(): Promise<void> {
  if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
  await yieldToEventLoop();
  sliceStartMs = performance.now();
}
