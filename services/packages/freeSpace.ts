import { formatBytes } from '@ptarmigan/domain/text/formatBytes';

import type { FileStore } from '@/device/fileStore';

import { FailureError } from '../failure';
import { TEMPORARY_DIRECTORY } from './partStore';

/** Downloads leave this much free, so that rules, harvests and the wallet can still be saved. */
const RESERVED_BYTES = 20_000_000;
const RESERVE_PATH = `${TEMPORARY_DIRECTORY}/reserve`;

export class LowSpaceError extends FailureError {}

/** Rejects with a LowSpaceError unless `requiredBytes` fit beside the reserve. */
export async function checkFreeSpace(files: FileStore, requiredBytes: number): Promise<void> {
  const shortfallBytes = requiredBytes + RESERVED_BYTES - (await files.getFreeBytes());
  if (shortfallBytes <= 0) return;
  const message =
    `Not enough space. Free ${formatBytes(shortfallBytes)} on this phone and try again. ` +
    `A download leaves ${RESERVED_BYTES / 1e6} MB free for your licences and reports.`;
  throw new LowSpaceError('storageWrite', { message });
}

/** Occupies the reserve with a file while `task` runs, so that `task` may fill the disk. */
export async function holdReserve(files: FileStore, task: () => Promise<void>): Promise<void> {
  try {
    await files.writeFile(RESERVE_PATH, new Uint8Array(RESERVED_BYTES));
    await task();
  } finally {
    await files.deletePath(RESERVE_PATH);
  }
}
