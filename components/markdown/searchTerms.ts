import { foldText } from '@ptarmigan/domain/text/normalize';
import { stemWord } from '@ptarmigan/domain/text/stemWord';

/** One typed word. */
export interface SearchTerm {
  word: string;
  /** Of the word, and of the word joined to each neighbour: "cross bow" finds "crossbow". */
  stems: Stem[];
}

interface Stem {
  text: string;
  /** Finds the few words that are worth stemming, also if written apart: "dip nets". */
  candidatePattern: RegExp;
}

interface TextSegment {
  text: string;
  isMatch: boolean;
}

const WORD_SEPARATOR_PATTERN = /([\s,;:.()“”"]+)/;
const MAX_QUERY_LENGTH = 100;

/** Folds `text`, with a space before each word. The app spells "licence"; statutes do not. */
export function createSearchText(text: string): string {
  return ` ${foldText(text).replace(/licenc/g, 'licens')}`;
}

function createStem(word: string): Stem {
  const text = stemWord(word);
  // Only the last letter of a stem can differ from its word: "day" becomes "dai".
  const letters = [...text.slice(0, Math.max(text.length - 1, 1))];
  return { text, candidatePattern: new RegExp(` ${letters.join(' ?')}[a-z]*`, 'g') };
}

export function parseSearchTerms(query: string): SearchTerm[] {
  const words = createSearchText(query.slice(0, MAX_QUERY_LENGTH))
    .split(' ')
    .filter((word) => word !== '');
  return words.map((word, index) => {
    const forms = [word, (words[index - 1] ?? '') + word, word + (words[index + 1] ?? '')];
    return { word, stems: [...new Set(forms)].map(createStem) };
  });
}

function containsStem(searchText: string, { stems }: SearchTerm): boolean {
  return stems.some(({ text, candidatePattern }) =>
    searchText.match(candidatePattern)?.some((words) => stemWord(words.replace(/ /g, '')) === text),
  );
}

/** Whether a word of `searchText` begins with the term, or is another form of it. */
export function containsTerm(searchText: string, term: SearchTerm): boolean {
  return searchText.includes(` ${term.word}`) || containsStem(searchText, term);
}

/** Splits `text` into the words that match one of `terms` and the text between them. */
export function splitByMatches(text: string, terms: SearchTerm[]): TextSegment[] {
  if (terms.length === 0) return [{ text, isMatch: false }];
  // Words are at even indexes, and separators at odd ones.
  const parts = text.split(WORD_SEPARATOR_PATTERN);
  const compoundStarts = parts.map((part, index) => {
    const nextWord = parts[index + 2];
    if (index % 2 === 1 || part === '' || !nextWord) return false;
    return terms.some((term) =>
      containsStem(` ${foldText(part + nextWord).replace(/ /g, '')}`, term),
    );
  });

  const segments: TextSegment[] = [];
  for (const [index, part] of parts.entries()) {
    const isMatch =
      compoundStarts.slice(Math.max(index - 2, 0), index + 1).includes(true) ||
      terms.some((term) => containsTerm(createSearchText(part), term));
    const previous = segments.at(-1);
    if (previous?.isMatch === isMatch) previous.text += part;
    else segments.push({ text: part, isMatch });
  }
  return segments;
}
