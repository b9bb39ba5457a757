import fc from 'fast-check';
import { expect, test } from 'vitest';

import { doHuntCodesOverlap, isHuntCodeCovered } from './huntCodes';

test.each([
  ['RC867', 'rc 867'],
  ['RG331-RG352', 'RG331'],
  ['RG331-RG352', 'RG352'],
  ['RG331 – RG352', 'rg340'],
  ['RG331-352', 'RG340'],
  ['RG331-52', 'RG340'],
  ['RG331-RG352', 'RG350-RG360'],
  ['DM041, DM047', 'DM047'],
  ['DM827/829', 'DM829'],
  ['DM827, 829 or 831-833', 'DM832'],
  ['HT', 'ht'],
])('%s overlaps %s', (first, second) => {
  expect(doHuntCodesOverlap(first, second)).toBe(true);
});

test.each([
  ['RC867', 'RC86'],
  ['RG331-RG352', 'RG330'],
  ['RG331-RG352', 'RG353'],
  ['RG331-RG352', 'DG340'],
  ['RG331-52', 'RG100'],
  ['DM041, DM047', 'DM044'],
  ['DM827/829', 'DM828'],
  ['HT', 'RC867'],
])('%s does not overlap %s', (first, second) => {
  expect(doHuntCodesOverlap(first, second)).toBe(false);
});

const rangeArbitrary = fc
  .tuple(fc.integer({ min: 300, max: 320 }), fc.nat(10))
  .map(([first, extraCount]) => ({
    text: extraCount === 0 ? `RG${first}` : `RG${first}-RG${first + extraCount}`,
    numbers: Array.from({ length: extraCount + 1 }, (_, offset) => first + offset),
  }));

test('two ranges overlap exactly when they share a number', () => {
  fc.assert(
    fc.property(rangeArbitrary, rangeArbitrary, (first, second) => {
      const expected = first.numbers.some((number) => second.numbers.includes(number));
      expect(doHuntCodesOverlap(first.text, second.text)).toBe(expected);
    }),
  );
});

test('a range is covered exactly when each of its numbers is', () => {
  fc.assert(
    fc.property(rangeArbitrary, fc.array(rangeArbitrary), (range, coveringRanges) => {
      const coveredNumbers = coveringRanges.flatMap(({ numbers }) => numbers);
      const coveringCodes = coveringRanges.map(({ text }) => text);
      const expected = range.numbers.every((number) => coveredNumbers.includes(number));
      expect(isHuntCodeCovered(range.text, coveringCodes)).toBe(expected);
    }),
  );
});
