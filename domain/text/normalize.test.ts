import fc from 'fast-check';
import { expect, test } from 'vitest';

import { foldText } from './normalize';

test.each([
  [' Bear  Creek ', 'bear creek'],
  ['St. Mary’s', 'st marys'],
  ["Vashrąįį K'ǫǫ", 'vashraii koo'],
  ["Łiteet'aii", 'liteetaii'],
  ['Iñuŋŋuaq', 'inungnguaq'],
])('"%s" folds to "%s"', (text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});

test('text that takes the fast path folds as it would on the full path', () => {
  // An apostrophe forces the full path and is then removed.
  fc.assert(fc.property(fc.string(), (text) => foldText(text) === foldText(`${text}'`)));
});
