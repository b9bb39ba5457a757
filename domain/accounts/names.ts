import { foldText } from '../text/normalize';

const NAME_SUFFIXES = ['jr', 'sr', 'ii', 'iii', 'iv'];

function listWordsWithoutInitials(name: string): string[] {
  return foldText(name)
    .split(' ')
    .filter((word) => !/^[a-z]$/.test(word));
}

/** Matches "Mc Donald" with "McDonald", and "Ann M. Lee" with "LEE, Ann Marie". */
export function isSameName(left: string, right: string): boolean {
  if (foldText(left).replaceAll(' ', '') === foldText(right).replaceAll(' ', '')) return true;
  const leftWords = listWordsWithoutInitials(left);
  const rightWords = listWordsWithoutInitials(right);
  const hasAllWords = (words: string[], otherWords: string[]): boolean =>
    otherWords.length > 0 && otherWords.every((word) => words.includes(word));
  return hasAllWords(leftWords, rightWords) || hasAllWords(rightWords, leftWords);
}

/** The last word before any comma: "lee" for "Ann Lee", "LEE, Ann" and "Bo Lee, Jr.". */
function getSurname(name: string): string | undefined {
  const [beforeComma = ''] = name.split(',');
  return listWordsWithoutInitials(beforeComma)
    .filter((word) => !NAME_SUFFIXES.includes(word))
    .at(-1);
}

/** Also matches one part of a double surname: "Ann Lee" and "Annie Lee-Moss". */
export function hasSameSurname(left: string, right: string): boolean {
  const hasSurnameOf = (name: string, otherName: string): boolean =>
    listWordsWithoutInitials(name).some((word) => word === getSurname(otherName));
  return hasSurnameOf(left, right) || hasSurnameOf(right, left);
}

/** The first word after any comma: "ann" for "Ann Lee", "LEE, Ann Marie" and "Ann Lee, Jr.". */
function getFirstName(name: string): string | undefined {
  const [beforeComma, ...afterComma] = name.split(',');
  return listWordsWithoutInitials([...afterComma, beforeComma].join(' ')).find(
    (word) => !NAME_SUFFIXES.includes(word),
  );
}

/** Stricter than `isSameName`: a relative shares the surname, and often a middle name. */
export function isSignatureOf(signature: string, name: string): boolean {
  const letters = foldText(signature).replaceAll(' ', '');
  return (
    isSameName(signature, name) &&
    getFirstName(signature) === getFirstName(name) &&
    letters.includes(getSurname(name) ?? '')
  );
}
