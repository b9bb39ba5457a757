import {
  createLetterMask,
  createSpellingFilter,
  getMaxErrorCount,
  hasAtMostBits,
  measureSpellingCost,
} from './spellingCost';

interface IndexedWord {
  text: string;
  letterMask: number;
  itemIds: number[];
}

/** Finds items by their words. Each distinct word is compared once, however many items have it. */
export interface WordIndex<Item> {
  /** An item's id is its index in this array. */
  items: Item[];
  wordsByText: Map<string, IndexedWord>;
  wordsByInitial: Map<string, IndexedWord[]>;
}

/** Whether typed words may contain spelling errors. They may be unfinished in both modes. */
export type MatchMode = 'exact' | 'fuzzy';

/** The indexed words that one typed word may stand for. */
interface WordMatches {
  words: { itemIds: number[]; cost: number }[];
  itemCount: number;
}

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

export function appendToGroup<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

export function createWordIndex<Item>(): WordIndex<Item> {
  return { items: [], wordsByText: new Map(), wordsByInitial: new Map() };
}

export function addToWordIndex<Item>(index: WordIndex<Item>, item: Item, words: string[]): void {
  const itemId = index.items.length;
  index.items.push(item);
  for (const text of words) {
    const indexedWord = index.wordsByText.get(text);
    if (indexedWord) {
      indexedWord.itemIds.push(itemId);
    } else {
      const newWord = { text, letterMask: createLetterMask(text), itemIds: [itemId] };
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

/** The indexed words that differ from `typedWord` by one error in the first letter. */
function findInitialCorrections(index: WordIndex<unknown>, typedWord: string): IndexedWord[] {
  const rest = typedWord.slice(1);
  const texts = [rest, rest.charAt(0) + typedWord.charAt(0) + rest.slice(1)];
  for (const letter of ALPHABET) {
    if (index.wordsByInitial.has(letter)) texts.push(letter + rest, letter + typedWord);
  }
  return texts.map((text) => index.wordsByText.get(text)).filter((word) => word !== undefined);
}

function findWordMatches(
  index: WordIndex<unknown>,
  typedWord: string,
  mode: MatchMode,
): WordMatches {
  const maxErrorCount = mode === 'fuzzy' ? getMaxErrorCount(typedWord) : 0;
  const corrections = maxErrorCount > 0 ? findInitialCorrections(index, typedWord) : [];
  const candidates = corrections.concat(index.wordsByInitial.get(typedWord.charAt(0)) ?? []);

  const typedMask = createLetterMask(typedWord);
  const mayMatch = createSpellingFilter(typedWord, maxErrorCount);
  const matches: WordMatches = { words: [], itemCount: 0 };
  for (const word of candidates) {
    // Each typed letter that the word lacks is an error, which rules most words out cheaply.
    if (!hasAtMostBits(typedMask & ~word.letterMask, maxErrorCount)) continue;
    const { text, itemIds } = word;
    if (!mayMatch(text)) continue;
    const cost = measureSpellingCost(typedWord, text, maxErrorCount);
    if (cost === Infinity) continue;
    matches.words.push({ itemIds, cost });
    matches.itemCount += itemIds.length;
  }
  return matches;
}

/** The items that have a word for each of `typedWords`, with their total spelling cost. */
export function findItemCosts<Item>(
  index: WordIndex<Item>,
  typedWords: string[],
  mode: MatchMode,
): Map<Item, number> {
  const matchLists: WordMatches[] = [];
  for (const typedWord of typedWords) {
    const matches = findWordMatches(index, typedWord, mode);
    if (matches.itemCount === 0) return new Map();
    matchLists.push(matches);
  }
  // The rarest word goes first, so that the maps stay small.
  matchLists.sort((left, right) => left.itemCount - right.itemCount);

  // By item id. Thousands of names contain "creek", and an array rejects them faster than a Map.
  const matchedWordCounts = new Uint16Array(index.items.length);
  let costs = new Map<Item, number>();
  matchLists.forEach(({ words }, previousWordCount) => {
    const nextCosts = new Map<Item, number>();
    for (const { itemIds, cost } of words) {
      for (const itemId of itemIds) {
        if ((matchedWordCounts[itemId] ?? 0) < previousWordCount) continue;
        matchedWordCounts[itemId] = previousWordCount + 1;
        const item = index.items[itemId] as Item;
        nextCosts.set(
          item,
          Math.min((costs.get(item) ?? 0) + cost, nextCosts.get(item) ?? Infinity),
        );
      }
    }
    costs = nextCosts;
  });
  return costs;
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
