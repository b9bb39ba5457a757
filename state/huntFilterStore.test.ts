import { expect, test } from 'vitest';

import { createRecordStore } from '@/services/storage/recordStore';
import { createMemoryStorage } from '@/test/support/memoryStorage';

import { createHuntFilterStore, resolveFilter } from './huntFilterStore';

/** The choice that a new launch reads, after a resident has made `change`. */
async function reloadChoice(change) {
  const records = createRecordStore(createMemoryStorage());
  createHuntFilterStore(records).getState().updateFilter('resident', change);
  const store = createHuntFilterStore(records);
  await store.getState().loadFromStorage();
  return store.getState().choice;
}

test.each([
  ['resident', 'resident'],
  ['alien', 'nonresident'],
  [null, null],
])('the filter of a user whose residency is %s starts as %s', (userResidency, expected) => {
  expect(resolveFilter(null, userResidency).residency).toBe(expected);
});

test('a restart keeps the filter, except for its regulatory year', async () => {
  const choice = await reloadChoice({
    speciesCode: 'moose',
    residency: null,
    regulatoryYear: 2027,
  });
  expect(resolveFilter(choice, 'resident')).toMatchObject({
    speciesCode: 'moose',
    residency: null,
    regulatoryYear: null,
  });
});

test("a nonresident who signs in next does not inherit a resident's seasons", async () => {
  const choice = await reloadChoice({ speciesCode: 'moose' });
  expect(resolveFilter(choice, 'nonresident').residency).toBe('nonresident');
});
