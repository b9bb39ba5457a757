import pluralize from 'pluralize';
import { expect, test } from 'vitest';

import { resolveSpeciesName } from './resolveSpeciesName';
import { getSpeciesName, SPECIES_GROUPS } from './speciesTable';

test.each([
  ['Dall’s sheep', ['sheep']],
  ['Mt. goats', ['goat']],
  ['grizzlies', ['brown-bear']],
  ['Brown (grizzly) bears', ['brown-bear']],
  ['bear, black', ['black-bear']],
  ['bears', ['black-bear', 'brown-bear']],
  ['black and brown bears', ['black-bear', 'brown-bear']],
  ['muskoxen', ['muskox']],
  ['musk-oxen', ['muskox']],
  ['Sitka black-tailed deer', ['deer']],
  ['waterfowl', ['duck', 'goose']],
  ['all big game', SPECIES_GROUPS['big-game']],
  ['emperor geese', ['goose:emperor']],
  ['rock and willow ptarmigan', ['ptarmigan:rock-willow']],
  ['snowy owls', ['owl:snowy']],
])('"%s" is %j', (name, expectedCodes) => {
  expect(resolveSpeciesName(name)).toEqual(expectedCodes);
});

test('each game species is found by its code, its name and its plural', () => {
  const { furbearers, ...groups } = SPECIES_GROUPS;
  for (const code of [...groups['big-game'], ...groups['small-game'], ...furbearers]) {
    const names = [code, getSpeciesName(code), pluralize(getSpeciesName(code))];
    expect(names.map(resolveSpeciesName)).toEqual([[code], [code], [code]]);
  }
});
