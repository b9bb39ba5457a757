import fc from 'fast-check';
import { expect, test } from 'vitest';

import { hasSameSurname, isSameName, isSignatureOf } from './names';

test.each([
  ['Ada Sorensen', 'ADA SORENSEN', true],
  ['Ada Sorensen', 'Sorensen, Ada', true],
  ['Ada Sorensen', 'Ada M. Sörensen', true],
  ['MaryAnn McDonald', 'Mary Ann Mc Donald', true],
  ['Ada Sorensen', 'Eva Sorensen', false],
  ['X', 'Eva Sorensen', false],
  ['李 明', 'Eva Sorensen', false],
])('isSameName(%j, %j) is %s', (left, right, expected) => {
  expect(isSameName(left, right)).toBe(expected);
});

test.each([
  ['Robert Lee', 'Bob Lee', true],
  ['LEE, Robert', 'Bob Lee Jr.', true],
  ['Robert Lee, Jr.', 'Bob Lee', true],
  ['Ann Lee', 'Annie Lee-Moss', true],
  ['Ann Lee', 'Ann Moss', false],
  ['Bo Lee Jr', 'Al Moss Jr', false],
])('hasSameSurname(%j, %j) is %s', (left, right, expected) => {
  expect(hasSameSurname(left, right)).toBe(expected);
});

test.each([isSameName, hasSameSurname])('$name is symmetric', (compareNames) => {
  const word = fc.constantFrom('Ann', 'Lee', 'Lee,', 'M.', 'Jr', 'Mc', 'Donald', 'McDonald');
  const name = fc.array(word, { minLength: 1, maxLength: 4 }).map((words) => words.join(' '));
  fc.assert(
    fc.property(name, name, (left, right) => {
      expect(compareNames(left, right)).toBe(compareNames(right, left));
    }),
  );
});

test.each([
  ['ada sorensen', 'Ada Marie Sörensen', true],
  ['Ada M. Sorensen', 'SORENSEN, Ada Marie', true],
  ['Bo Lee', 'Bo Lee, Jr.', true],
  ['Ann Mc Donald', 'Ann McDonald', true],
  ['李 明', '李 明', true],
  ['Erik Sorensen', 'Ada Sorensen', false],
  ['E. Sorensen', 'Ada Sorensen', false],
  ['Marie Sorensen', 'Ada Marie Sorensen', false],
  ['Ada', 'Ada Sorensen', false],
])('isSignatureOf(%j, %j) is %s', (signature, name, expected) => {
  expect(isSignatureOf(signature, name)).toBe(expected);
});
