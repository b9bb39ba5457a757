import type { FileStore } from '@/device/fileStore';

import { InsufficientSpaceError } from './errors';

/** Downloads leave this much free, so that harvests and the wallet can still be saved. */
const RESERVED_BYTES = 20_000_000;

/** Rejects with an InsufficientSpaceError unless `requiredBytes` fit beside the reserve. */
export async function checkFreeSpace(files: FileStore, requiredBytes: number): Promise<void> {
  const shortfallBytes = requiredBytes + RESERVED_BYTES - (await files.getFreeBytes());
  if (shortfallBytes > 0) throw new InsufficientSpaceError(shortfallBytes);
}
