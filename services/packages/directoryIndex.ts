import type { Part } from '@ptarmigan/domain/packages/parts';

import type { FileStore } from '@/device/fileStore';

/**
 * Makes `index`, which is keyed by SHA-256, match the file names in `directory`. It reads no file,
 * and keeps the entries that are added while the directory is being listed.
 */
export async function refreshIndex<Entry extends Part>(
  files: FileStore,
  directory: string,
  index: Map<string, Entry>,
  parseName: (name: string) => Entry | null,
): Promise<void> {
  const unlistedHashes = new Set(index.keys());
  for (const entry of (await files.listDirectory(directory)).map(parseName)) {
    if (entry && !unlistedHashes.delete(entry.sha256)) index.set(entry.sha256, entry);
  }
  for (const sha256 of unlistedHashes) index.delete(sha256);
}
