import { foldText } from '@ptarmigan/domain/text/normalize';

interface TextSegment {
  text: string;
  isMatch: boolean;
}

const WORD_SEPARATOR_PATTERN = /([\s,;:.()“”"]+)/;

/** Folds `text`, with a space before each word. The app spells "licence"; statutes do not. */
export function createSearchText(text: string): string {
  return ` ${foldText(text).replace(/licenc/g, 'licens')}`;
}

/** Drops the "s" of a plural, so that "drones" finds "drone". */
export function parseSearchTerms(query: string): string[] {
  return createSearchText(query)
    .split(' ')
    .filter((word) => word !== '')
    .map((word) => word.replace(/^(.{2,}[^s])s$/, '$1'));
}

/** Whether a word of `searchText` begins with `term`. */
export function containsTerm(searchText: string, term: string): boolean {
  return searchText.includes(` ${term}`);
}

/** Splits `text` into the words that match one of `terms` and the text between them. */
export function splitByMatches(text: string, terms: string[]): TextSegment[] {
  if (terms.length === 0) return [{ text, isMatch: false }];
  const segments: TextSegment[] = [];
  for (const part of text.split(WORD_SEPARATOR_PATTERN)) {
    const searchText = createSearchText(part);
    const isMatch = terms.some((term) => containsTerm(searchText, term));
    const previous = segments.at(-1);
    if (previous?.isMatch === isMatch) previous.text += part;
    else segments.push({ text: part, isMatch });
  }
  return segments;
}
