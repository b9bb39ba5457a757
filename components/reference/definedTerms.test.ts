import { expect, test } from 'vitest';

import { findUsedDefinitions, listDefinitions } from './definedTerms';

const STATUTE = [
  '- (1) “brow tine” means a tine on the front palm',
  '- (2) “50-inch antlers” means a spread of 50 inches',
  '- (3) “spike-fork antlers” means one or two tines',
  '- (4) “ram” means a male sheep',
].join('\n');

const SECTIONS = [
  { title: 'Definitions', bodyMd: STATUTE },
  { title: 'Regulatory year', bodyMd: 'July 1 to June 30.' },
  { title: 'Horns', bodyMd: '**Full-curl horn:** a horn that has\n\n- a full circle\n- 8 rings' },
  { title: 'Buck', bodyMd: 'A male deer.', regionId: '1' },
  { title: 'Bear', bodyMd: 'Salvage the hide.', category: 'prohibited' },
].map((section) => ({ category: 'definitions', citation: null, regionId: null, ...section }));

function findDefinitions(text: string, regionId = '3') {
  return findUsedDefinitions(listDefinitions(SECTIONS, regionId), text);
}

test.each([
  [
    'One bull with spike-fork or 50 inch antlers, or 4 Brow Tines',
    ['spike-fork antlers', '50-inch antlers', 'brow tine'],
  ],
  ['One bear every four regulatory years', ['Regulatory year']],
  ['One ram with full curl or larger', ['ram', 'Full-curl horn']],
  ['One buck near Rampart', []],
  ['', []],
])('"%s" uses %j', (text, expectedTerms) => {
  expect(findDefinitions(text).map(({ term }) => term)).toEqual(expectedTerms);
});

test('a regional definition applies in its region', () => {
  expect(findDefinitions('Two bucks', '1')).toMatchObject([{ term: 'Buck' }]);
});

test('a definition includes the list that its paragraph introduces', () => {
  expect(findDefinitions('full-curl horn')[0].passages).toHaveLength(3);
});
