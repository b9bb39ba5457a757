import { expect, test } from 'vitest';

import { getSpeciesName, isSpeciesCode, resolveSpeciesCodes, SPECIES_GROUPS } from './speciesTable';

test('every group member is a species code', () => {
  const members = Object.values(SPECIES_GROUPS).flat();
  expect(members.filter((code) => !isSpeciesCode(code))).toEqual([]);
});

test('a group name resolves to its species', () => {
  expect(resolveSpeciesCodes('salmon')).toHaveLength(5);
});

test('a species code resolves to itself', () => {
  expect(resolveSpeciesCodes('moose')).toEqual(['moose']);
});

test.each(['unicorn', 'constructor', ''])('"%s" does not resolve', (text) => {
  expect(resolveSpeciesCodes(text)).toBeNull();
});

test('an unknown code is its own name', () => {
  expect(getSpeciesName('sablefish')).toBe('sablefish');
});
