/** One letter that is wrong, missing, extra, or swapped with the next. */
export const ERROR_COST = 2;
/** The word has more letters than were typed. */
const UNFINISHED_COST = 1;

const MIN_LENGTH_FOR_ONE_ERROR = 4;
const MIN_LENGTH_FOR_TWO_ERRORS = 7;
/** The bits of a non-negative 32-bit integer. */
const MASK_BIT_COUNT = 31;

/** A short word or a number with one error is more likely another word or number. */
export function getMaxErrorCount(typedWord: string): number {
  if (typedWord.length < MIN_LENGTH_FOR_ONE_ERROR || /\d/.test(typedWord)) return 0;
  return typedWord.length < MIN_LENGTH_FOR_TWO_ERRORS ? 1 : 2;
}

/** One bit for each distinct letter of `word`. */
export function createLetterMask(word: string): number {
  let mask = 0;
  for (let index = 0; index < word.length; index++) {
    mask |= 1 << (word.charCodeAt(index) % MASK_BIT_COUNT);
  }
  return mask;
}

export function hasAtMostBits(mask: number, maxBitCount: number): boolean {
  let remainingMask = mask;
  for (let count = 0; count < maxBitCount; count++) remainingMask &= remainingMask - 1;
  return remainingMask === 0;
}

/**
 * A quick test that passes every word with a finite `measureSpellingCost`, and few others. Each
 * typed letter outside the longest common subsequence (LCS) of the two words is an error.
 */
export function createSpellingFilter(
  typedWord: string,
  maxErrorCount: number,
): (word: string) => boolean {
  if (maxErrorCount === 0) return () => true;
  const positionMasks = new Array<number>(MASK_BIT_COUNT).fill(0);
  let typedMask = 0;
  for (let index = 0; index < typedWord.length && index < MASK_BIT_COUNT; index++) {
    const letter = typedWord.charCodeAt(index) % MASK_BIT_COUNT;
    positionMasks[letter] = (positionMasks[letter] ?? 0) | (1 << index);
    typedMask |= 1 << index;
  }

  return (word) => {
    // The bit-parallel LCS recurrence, which clears one bit for each letter of the LCS.
    let unmatchedMask = typedMask;
    const { length } = word;
    for (let index = 0; index < length; index++) {
      const matchMask =
        unmatchedMask & (positionMasks[word.charCodeAt(index) % MASK_BIT_COUNT] ?? 0);
      unmatchedMask = ((unmatchedMask + matchMask) | (unmatchedMask - matchMask)) & typedMask;
    }
    return hasAtMostBits(unmatchedMask, maxErrorCount);
  };
}

/**
 * The lowest cost of reading `typedWord` as `word` or its start, from the given offsets on.
 * Infinity if that takes more than `maxErrorCount` errors.
 */
export function measureSpellingCost(
  typedWord: string,
  word: string,
  maxErrorCount: number,
  typedOffset = 0,
  wordOffset = 0,
): number {
  let typedIndex = typedOffset;
  let wordIndex = wordOffset;
  while (typedIndex < typedWord.length && typedWord[typedIndex] === word[wordIndex]) {
    typedIndex++;
    wordIndex++;
  }
  if (typedIndex >= typedWord.length) return wordIndex < word.length ? UNFINISHED_COST : 0;
  if (maxErrorCount === 0) return Infinity;

  const errorCount = maxErrorCount - 1;
  const isSwapped =
    typedWord[typedIndex] === word[wordIndex + 1] && typedWord[typedIndex + 1] === word[wordIndex];
  const remainingCost = Math.min(
    measureSpellingCost(typedWord, word, errorCount, typedIndex + 1, wordIndex + 1),
    measureSpellingCost(typedWord, word, errorCount, typedIndex + 1, wordIndex),
    measureSpellingCost(typedWord, word, errorCount, typedIndex, wordIndex + 1),
    isSwapped
      ? measureSpellingCost(typedWord, word, errorCount, typedIndex + 2, wordIndex + 2)
      : Infinity,
  );
  return ERROR_COST + remainingCost;
}
