import { distance } from 'fastest-levenshtein';

import { normalizeKey } from './inputFile';

const LETTERS_PER_EDIT = 6;

/** Short names must be equal, because one edit often makes another word of them. */
export function isLikelyMisspelling(name: string, knownName: string): boolean {
  const knownKey = normalizeKey(knownName);
  return distance(normalizeKey(name), knownKey) <= knownKey.length / LETTERS_PER_EDIT;
}

/** The sentence that offers the known name nearest to `name`, after a space. Empty if none is near. */
export function suggestName(name: string, knownNames: Iterable<string>): string {
  const key = normalizeKey(name);
  const [nearest] = [...new Set(knownNames)]
    .map((knownName) => ({ knownName, editCount: distance(key, normalizeKey(knownName)) }))
    .filter(({ editCount }) => editCount <= key.length / 2)
    .sort((left, right) => left.editCount - right.editCount);
  return nearest ? ` Did you mean "${nearest.knownName}"?` : '';
}
