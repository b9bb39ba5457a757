import { distance } from 'fastest-levenshtein';

import { normalizeKey } from './inputFile';

/** The sentence that offers the known name nearest to `name`, after a space. Empty if none is near. */
export function suggestName(name: string, knownNames: Iterable<string>): string {
  const key = normalizeKey(name);
  const [nearest] = [...new Set(knownNames)]
    .map((knownName) => ({ knownName, editCount: distance(key, normalizeKey(knownName)) }))
    .filter(({ editCount }) => editCount <= key.length / 2)
    .sort((left, right) => left.editCount - right.editCount);
  return nearest ? ` Did you mean "${nearest.knownName}"?` : '';
}
