import { expect, test } from 'vitest';

import { mergePlaces } from './mergePlaces';

function createRecord(name: string, { filePath = 'a.csv', population = 0, ...overrides } = {}) {
  const place = { name, altNames: [], kind: 'community', lat: 62, lon: -163, ...overrides };
  return { place, filePath, population };
}

test('a town that two files spell differently is listed once, with every other name', () => {
  const records = [
    createRecord('Saint Marys'),
    createRecord("St. Mary's", { filePath: 'b.csv', altNames: ['Negeqliq'], lat: 62.02 }),
  ];
  expect(mergePlaces(records)).toMatchObject([{ name: 'Saint Marys', altNames: ['Negeqliq'] }]);
});

test("a community absorbs an older gazetteer's record under its former name", () => {
  const records = [
    createRecord('Barrow', { kind: 'ppl' }),
    createRecord('Utqiaġvik', { filePath: 'b.csv', altNames: ['Barrow'] }),
  ];
  expect(mergePlaces(records)).toMatchObject([{ name: 'Utqiaġvik', kind: 'community' }]);
});

test('distant towns of one name are both kept', () => {
  expect(mergePlaces([createRecord('Eureka'), createRecord('Eureka', { lat: 65 })])).toHaveLength(
    2,
  );
});

test.each([
  ['a.csv', 2],
  ['b.csv', 1],
])('a creek of a.csv and one beside it in %s give %d places', (filePath, expectedCount) => {
  const records = ['a.csv', filePath].map((path) =>
    createRecord('Bear Creek', { kind: 'stream', filePath: path }),
  );
  expect(mergePlaces(records)).toHaveLength(expectedCount);
});

test('communities are ordered by population, then as cities, census places and the rest', () => {
  const records = [
    ...['Aurora', 'Ester', 'Nenana'].map((name) => createRecord(name)),
    createRecord('Ester Census Designated Place', { kind: 'census' }),
    createRecord('City of Nenana', { kind: 'civil' }),
    createRecord('Salcha', { population: 977 }),
  ];
  const names = mergePlaces(records).map(({ name }) => name);
  expect(names).toEqual(['Salcha', 'Nenana', 'Ester', 'Aurora']);
});
