import { randomInt } from 'node:crypto';

// No vowels, and none of 0, 1, I, L or O, so a number is easy to read aloud and spells no word.
const ALPHABET = '23456789BCDFGHJKMNPQRSTVWXYZ';

function generateGroup(): string {
  return Array.from({ length: 4 }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');
}

/** A random number such as `7K3M-9Q2X-WD4B`. Its 57 bits make a collision negligible. */
export function generateReferenceNumber(): string {
  return Array.from({ length: 3 }, generateGroup).join('-');
}
