import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createMemoryParts } from '@/test/support/memoryParts';

import { MAX_PART_BYTES, saveDocument } from './parts';

const longTextArbitrary = fc
  .tuple(fc.string(), fc.constantFrom('a', 'ġ', '“', '🦌', 'Utqiaġvik'))
  .map(([prefix, unit]) => prefix + unit.repeat(MAX_PART_BYTES / unit.length));

test('a document survives the separate decoding of its parts', async () => {
  await fc.assert(
    fc.asyncProperty(longTextArbitrary, async (text) => {
      const { savePart, readDocument } = createMemoryParts();
      expect(readDocument(await saveDocument(text, savePart)) === text).toBe(true);
    }),
    { numRuns: 30 },
  );
});

test('no part exceeds MAX_PART_BYTES', async () => {
  const parts = await saveDocument('ġ'.repeat(MAX_PART_BYTES), createMemoryParts().savePart);
  expect(parts.map(({ sizeBytes }) => sizeBytes)).toEqual([255_999, 256_000, 3]);
});
