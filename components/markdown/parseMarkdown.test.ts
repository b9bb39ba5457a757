import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseMarkdown } from './parseMarkdown';

function parseBlocks(source: string) {
  return parseMarkdown(source).flatMap(({ blocks }) => blocks);
}

function parseTexts(source: string) {
  return parseBlocks(source).map(({ spans }) => spans.map(({ text }) => text).join(''));
}

test('an item and its nested items form one passage', () => {
  const passages = parseMarkdown('In this chapter,\n- one\n  - inner\n    - innermost\n- two');
  const depths = passages.map(({ blocks }) => blocks.map(({ depth }) => depth));
  expect(depths).toEqual([[0], [1, 2, 3], [1]]);
});

test('the numbers of a statute replace bullets', () => {
  const blocks = parseBlocks(
    '- (12) first\n  - (A) second\n    - (iv) third\n- (see below) fourth',
  );
  expect(blocks.map(({ marker }) => marker)).toEqual(['(12)', '(A)', '(iv)', '•']);
});

test('an ordered list counts from its first number', () => {
  expect(parseBlocks('3. one\n4. two').map(({ marker }) => marker)).toEqual(['3.', '4.']);
});

test('a defined term is bold', () => {
  expect(parseBlocks('- (1) “bull” means a male')[0].spans).toEqual([
    { text: '“bull”', isBold: true },
    { text: ' means a male' },
  ]);
});

test('nested emphasis keeps both styles', () => {
  expect(parseBlocks('**one *bull***')[0].spans).toEqual([
    { text: 'one ', isBold: true },
    { text: 'bull', isBold: true, isItalic: true },
  ]);
});

test.each(['<script>alert(1)</script>', 'One <b>bull</b> only', 'Fish & game < 50" wide'])(
  '%s stays text',
  (source) => {
    expect(parseTexts(source)).toEqual([source]);
  },
);

test('a link shows its address', () => {
  expect(parseTexts('[Map](https://example.test/map)')).toEqual(['Map (https://example.test/map)']);
});

test('a table row labels each cell with its header', () => {
  const source = '| Species | Draw |\n|---|---|\n| Moose | 50 lb |';
  expect(parseTexts(source)).toEqual(['Species: Moose\nDraw: 50 lb']);
});

test('no word is lost or reordered, however blocks are nested', () => {
  const prefixArbitrary = fc.constantFrom(
    '',
    '- ',
    '  - ',
    '    ',
    '1. ',
    '> ',
    '## ',
    '\n',
    '- - ',
  );
  const wrapperArbitrary = fc.constantFrom('', '*', '**', '`', '~~');
  fc.assert(
    fc.property(fc.array(fc.tuple(prefixArbitrary, wrapperArbitrary)), (lines) => {
      const source = lines
        .map(([prefix, wrapper], index) => `${prefix}${wrapper}word${index}${wrapper}`)
        .join('\n');
      expect(
        parseTexts(source)
          .join(' ')
          .match(/word\d+/g),
      ).toEqual(source.match(/word\d+/g));
    }),
  );
});
