import { stemmer } from 'stemmer';

/** Equal for the forms of one English word: "waste", "wasted" and "wasting". */
export function stemWord(foldedWord: string): string {
  // Porter's algorithm gives "fly" for "flying", but "fli" for "flies".
  return stemmer(foldedWord).replace(/y$/, 'i');
}
