import { randomInt } from 'node:crypto';

// No vowels, no 0 or 1, and no letter that resembles a digit, so a number is easy to read and
// spells no word.
const ALPHABET = '23456789CDFHJKMNPQRTVWXY';
const LOOK_ALIKE_REPLACEMENTS: Record<string, string> = { B: '8', G: '6', S: '5', U: 'V', Z: '2' };

function generateGroup(): string {
  return Array.from({ length: 4 }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');
}

/** A random number such as `7K3M-9Q2X-WD4C`. Its 55 bits make a collision negligible. */
export function generateReferenceNumber(): string {
  return Array.from({ length: 3 }, generateGroup).join('-');
}

/** Replaces each capital letter that is a misreading of a character of `ALPHABET`. */
export function replaceLookAlikes(number: string): string {
  return number.replace(/[A-Z]/g, (letter) => LOOK_ALIKE_REPLACEMENTS[letter] ?? letter);
}
