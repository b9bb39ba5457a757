import { expect, test } from 'vitest';

import type { Species } from './guide';
import { searchGuide } from './searchGuide';

const ALL_SPECIES = [
  {
    id: 'chinook',
    group: 'Salmon',
    commonName: 'Chinook salmon',
    otherNames: ['King'],
    scientificName: 'Oncorhynchus tshawytscha',
  },
  { id: 'burbot', group: 'Cod', commonName: 'Burbot', otherNames: [], scientificName: 'Lota lota' },
  {
    id: 'pink',
    group: 'Salmon',
    commonName: 'Pink salmon',
    otherNames: ['Humpy'],
    scientificName: 'Oncorhynchus gorbuscha',
  },
  {
    id: 'lingcod',
    group: 'Cod',
    commonName: 'Lingcod',
    otherNames: [],
    scientificName: 'Ophiodon',
  },
] as Species[];

test('a blank query lists every species under its group', () => {
  expect(searchGuide(ALL_SPECIES, ' ')).toMatchObject([
    { title: 'Salmon', species: [{ id: 'chinook' }, { id: 'pink' }] },
    { title: 'Cod', species: [{ id: 'burbot' }, { id: 'lingcod' }] },
  ]);
});

test.each([
  ['KING  salmon', ['chinook']],
  ['kings', ['chinook']],
  ['humpies', ['pink']],
  ['lot', ['burbot']],
  ['ling cod', ['lingcod']],
  ['Ling-Cod', ['lingcod']],
  ['pinksalmon', ['pink']],
  ['chinok samon', ['chinook']],
  ['king', ['chinook']],
  ['king burbot', []],
])('"%s" finds %j', (query, expectedIds) => {
  const matches = searchGuide(ALL_SPECIES, query).flatMap(({ species }) => species);
  expect(matches.map(({ id }) => id)).toEqual(expectedIds);
});
