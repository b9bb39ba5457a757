import { hash } from 'node:crypto';

import type { PackageDocument } from '@ptarmigan/domain/packages/parts';

/** A `savePart` that keeps parts in memory, and a reader that decodes each part on its own. */
export function createMemoryParts() {
  const textsByHash = new Map<string, string>();
  return {
    savePart: async (content: Uint8Array) => {
      const sha256 = hash('sha256', content);
      textsByHash.set(sha256, Buffer.from(content).toString());
      return { sha256, sizeBytes: content.length };
    },
    readDocument: (document: PackageDocument) =>
      JSON.parse(document.map(({ sha256 }) => textsByHash.get(sha256)).join('')),
  };
}
