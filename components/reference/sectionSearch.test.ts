import { expect, test } from 'vitest';

import { parseMarkdown } from '@/components/markdown/parseMarkdown';
import {
  containsTerm,
  createSearchText,
  parseSearchTerms,
  splitByMatches,
} from '@/components/markdown/searchTerms';

import { indexSection, searchSections } from './sectionSearch';

const BODIES_BY_TITLE = {
  Terms: [
    '- (1) “guide” means a resident with a guide license',
    '- (2) “resident alien” means a noncitizen living here',
    '- (3) “resident” means',
    '  - (A) a person domiciled here',
  ].join('\n'),
  Equipment: '## Big game\n\nYou may not use:\n\n- a drone\n- poison\n\nAsk in Utqiaġvik.',
};

const SECTIONS = Object.entries(BODIES_BY_TITLE).map(([title, bodyMd], index) =>
  indexSection(
    {
      id: title,
      category: 'definitions',
      title,
      bodyMd,
      citation: `5 AAC 92.08${index}`,
      regionId: null,
    },
    parseMarkdown(bodyMd),
  ),
);

/** The text of each block of each result. */
function searchTexts(query: string) {
  return searchSections(SECTIONS, parseSearchTerms(query)).map(({ passages }) =>
    passages
      .flatMap(({ blocks }) => blocks)
      .map(({ spans }) => spans.map(({ text }) => text).join('')),
  );
}

test('an empty query returns every section whole', () => {
  expect(searchTexts(' ').map((texts) => texts.length)).toEqual([4, 5]);
});

test('the definition of a word comes before longer terms and passing mentions', () => {
  expect(searchTexts('resident').map(([firstText]) => firstText)).toEqual([
    '“resident” means',
    '“resident alien” means a noncitizen living here',
    '“guide” means a resident with a guide license',
  ]);
});

test('a match in a nested item includes the item around it', () => {
  expect(searchTexts('domicile')).toEqual([['“resident” means', 'a person domiciled here']]);
});

test('a matching item keeps its heading and the introduction of its list', () => {
  expect(searchTexts('poison')).toEqual([['Big game', 'You may not use:', 'poison']]);
});

test.each(['equipment', '92.081'])(
  'the title or citation %s returns the whole section',
  (query) => {
    expect(searchTexts(query)).toEqual([searchTexts('')[1]]);
  },
);

test.each(['DRONES', 'licence', 'utqiagvik', 'game drone', '(poison'])(
  '%s has a match',
  (query) => {
    expect(searchTexts(query)).toHaveLength(1);
  },
);

test.each(['drone poison', 'oison'])('%s has no match', (query) => {
  expect(searchTexts(query)).toEqual([]);
});

test('highlighting marks whole words and keeps the text between them', () => {
  expect(splitByMatches('A “License”, or tag', parseSearchTerms('licences'))).toEqual([
    { text: 'A “', isMatch: false },
    { text: 'License', isMatch: true },
    { text: '”, or tag', isMatch: false },
  ]);
});

test('highlighting marks both halves of a compound', () => {
  expect(splitByMatches('Two dip nets only', parseSearchTerms('dipnet'))).toEqual([
    { text: 'Two ', isMatch: false },
    { text: 'dip nets', isMatch: true },
    { text: ' only', isMatch: false },
  ]);
});

test.each([
  ['waste', 'Wasting meat', true],
  ['wasti', 'Wasting meat', true],
  ['baiting', 'No bait', true],
  ['dipnet', 'Chitina dip net salmon', true],
  ['dipnetting', 'dip-nets', true],
  ['dip netting', 'a dipnet', true],
  ['snow machines', 'a snowmachine', true],
  ['flies', 'Flying and hunting', true],
  ['possession', 'may not possess', true],
  ['salvaging', 'must be salvaged', true],
  ['waste', 'it was taken', false],
  ['using', 'usual', false],
  ['baiting', 'bail', false],
])('"%s" matches "%s": %s', (query, text, isMatch) => {
  const searchText = createSearchText(text);
  expect(parseSearchTerms(query).every((term) => containsTerm(searchText, term))).toBe(isMatch);
});
