/** One letter that is wrong, missing, extra, or swapped with the next. */
export const ERROR_COST = 2;
/** The word has more letters than were typed. */
const UNFINISHED_COST = 1;

const MIN_LENGTH_FOR_ONE_ERROR = 4;
const MIN_LENGTH_FOR_TWO_ERRORS = 7;

/** A short word or a number with one error is more likely another word or number. */
export function getMaxErrorCount(typedWord: string): number {
  if (typedWord.length < MIN_LENGTH_FOR_ONE_ERROR || /\d/.test(typedWord)) return 0;
  return typedWord.length < MIN_LENGTH_FOR_TWO_ERRORS ? 1 : 2;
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
