import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildWordIndex, findItems } from './wordIndex';

function findWords(words: string[], typedWord: string) {
  return findItems(
    buildWordIndex(words, (word) => [word]),
    [typedWord],
    'fuzzy',
  );
}

test('a word is found with any one letter wrong, missing, extra or swapped', () => {
  const letter = fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz');
  const word = fc.string({ unit: letter, minLength: 5, maxLength: 12 });
  fc.assert(
    fc.property(word, letter, fc.nat(), (text, otherLetter, offset) => {
      const index = offset % text.length;
      const [head, rest] = [text.slice(0, index), text.slice(index + 1)];
      for (const typedWord of [
        head + otherLetter + rest,
        head + rest,
        head + otherLetter + text[index] + rest,
        head + rest.charAt(0) + text[index] + rest.slice(1),
      ]) {
        expect(findWords([text], typedWord)).toEqual([text]);
      }
    }),
    { numRuns: 500 },
  );
});

test('fewer errors rank first, and a whole word before a longer one', () => {
  const expectedWords = ['soldatna', 'soldotna', 'soldotnas', 'saldotna'];
  expect(findWords(expectedWords.toReversed(), 'soldatna')).toEqual(expectedWords);
});

test.each([
  ['tak', 'tok'],
  ['hamar', 'homer'],
  ['zone2', 'zone1'],
])('"%s" has too many errors for its kind to be "%s"', (typedWord, word) => {
  expect(findWords([word], typedWord)).toEqual([]);
});
