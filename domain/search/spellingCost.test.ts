import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createSpellingFilter, measureSpellingCost } from './spellingCost';

test('the spelling filter passes every word that has a finite cost', () => {
  const unit = fc.constantFrom(...'abc');
  const prefix = fc.string({ unit, maxLength: 35, size: 'max' });
  const suffix = fc.string({ unit, maxLength: 6 });
  const errorCount = fc.integer({ min: 0, max: 2 });
  fc.assert(
    fc.property(prefix, suffix, suffix, errorCount, (start, typedEnd, wordEnd, maxErrorCount) => {
      const [typedWord, word] = [start + typedEnd, start + wordEnd];
      fc.pre(measureSpellingCost(typedWord, word, maxErrorCount) < Infinity);
      expect(createSpellingFilter(typedWord, maxErrorCount)(word)).toBe(true);
    }),
    { numRuns: 1000, seed: 1 },
  );
});

test('the spelling filter rejects a word that has the typed letters in another order', () => {
  expect(createSpellingFilter('soldotna', 2)('antodlos')).toBe(false);
});
