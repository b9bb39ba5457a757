import { getMaxErrorCount, measureSpellingCost } from './spellingCost';

interface IndexedWord<Item> {
  text: string;
  letterMask: number;
  items: Item[];
}

/** Finds items by their words. Each distinct word is compared once, however many items have it. */
export interface WordIndex<Item> {
  wordsByText: Map<string, IndexedWord<Item>>;
  wordsByInitial: Map<string, IndexedWord<Item>[]>;
}

/** Whether typed words may contain spelling errors. They may be unfinished in both modes. */
export type MatchMode = 'exact' | 'fuzzy';

interface WordMatch<Item> {
  items: Item[];
  cost: number;
}

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

export function appendToGroup<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

/** One bit for each distinct letter of `word`. */
function createLetterMask(word: string): number {
  let mask = 0;
  for (let index = 0; index < word.length; index++) mask |= 1 << (word.charCodeAt(index) % 31);
  return mask;
}

export function createWordIndex<Item>(): WordIndex<Item> {
  return { wordsByText: new Map(), wordsByInitial: new Map() };
}

export function addToWordIndex<Item>(index: WordIndex<Item>, item: Item, words: string[]): void {
  for (const text of words) {
    const indexedWord = index.wordsByText.get(text);
    if (indexedWord) {
      indexedWord.items.push(item);
    } else {
      const newWord = { text, letterMask: createLetterMask(text), items: [item] };
      index.wordsByText.set(text, newWord);
      appendToGroup(index.wordsByInitial, text.charAt(0), newWord);
    }
  }
}

export function buildWordIndex<Item>(
  items: readonly Item[],
  listWords: (item: Item) => string[],
): WordIndex<Item> {
  const index = createWordIndex<Item>();
  for (const item of items) addToWordIndex(index, item, listWords(item));
  return index;
}

/** The words that differ from `typedWord` by one error in the first letter. */
function listInitialCorrections(typedWord: string): string[] {
  const rest = typedWord.slice(1);
  return [
    rest,
    rest.charAt(0) + typedWord.charAt(0) + rest.slice(1),
    ...ALPHABET.flatMap((letter) => [letter + rest, letter + typedWord]),
  ];
}

function findWordMatches<Item>(
  index: WordIndex<Item>,
  typedWord: string,
  mode: MatchMode,
): WordMatch<Item>[] {
  const maxErrorCount = mode === 'fuzzy' ? getMaxErrorCount(typedWord) : 0;
  const corrections = maxErrorCount > 0 ? listInitialCorrections(typedWord) : [];
  const candidates = corrections
    .flatMap((text) => index.wordsByText.get(text) ?? [])
    .concat(index.wordsByInitial.get(typedWord.charAt(0)) ?? []);

  const typedMask = createLetterMask(typedWord);
  const matches: WordMatch<Item>[] = [];
  for (const { text, letterMask, items } of candidates) {
    // Each typed letter that the word lacks is an error, which rules most words out cheaply.
    let missingMask = typedMask & ~letterMask;
    for (let count = 0; count < maxErrorCount; count++) missingMask &= missingMask - 1;
    if (missingMask !== 0) continue;
    const cost = measureSpellingCost(typedWord, text, maxErrorCount);
    if (cost < Infinity) matches.push({ items, cost });
  }
  return matches;
}

function countItems<Item>(matches: WordMatch<Item>[]): number {
  return matches.reduce((count, { items }) => count + items.length, 0);
}

/** The items that have a word for each of `typedWords`, with their total spelling cost. */
export function findItemCosts<Item>(
  index: WordIndex<Item>,
  typedWords: string[],
  mode: MatchMode,
): Map<Item, number> {
  // The rarest word goes first, so that the maps stay small.
  const matchLists = typedWords
    .map((typedWord) => findWordMatches(index, typedWord, mode))
    .sort((left, right) => countItems(left) - countItems(right));

  let costs: Map<Item, number> | null = null;
  for (const matches of matchLists) {
    if (costs?.size === 0) break;
    const nextCosts = new Map<Item, number>();
    for (const { items, cost } of matches) {
      for (const item of items) {
        const previousCost: number | undefined = costs ? costs.get(item) : 0;
        if (previousCost === undefined) continue;
        nextCosts.set(item, Math.min(previousCost + cost, nextCosts.get(item) ?? Infinity));
      }
    }
    costs = nextCosts;
  }
  return costs ?? new Map<Item, number>();
}

/** The items that have a word for each of `typedWords`, the closest spelling first. */
export function findItems<Item>(
  index: WordIndex<Item>,
  typedWords: string[],
  mode: MatchMode,
): Item[] {
  return [...findItemCosts(index, typedWords, mode)]
    .sort((left, right) => left[1] - right[1])
    .map(([item]) => item);
}

/** `words`, and then `words` with each pair of neighbours joined: "ling cod" is also "lingcod". */
export function listWordJoinings(words: string[]): string[][] {
  const joinings = words
    .slice(1)
    .map((word, index) => [
      ...words.slice(0, index),
      words[index] + word,
      ...words.slice(index + 2),
    ]);
  return [words, ...joinings];
}
