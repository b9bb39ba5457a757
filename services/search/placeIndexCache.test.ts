import type { Place } from '@ptarmigan/domain/regulations/regulation';
import { buildPlaceIndex, PLACE_BATCH_SIZE } from '@ptarmigan/domain/search/placeIndex';
import { expect, test, vi } from 'vitest';

import { yieldToEventLoop } from '../concurrency';
import { loadPlaceIndex } from './placeIndexCache';

function createPlaces(batchCount: number): Place[] {
  return Array.from({ length: batchCount * PLACE_BATCH_SIZE }, (_, index) => ({
    name: `Creek ${index}`,
    altNames: [],
    kind: 'stream',
    lat: 62,
    lon: -150,
    areaId: '13A',
  }));
}

test('an index built in batches equals one built at once', async () => {
  const places = createPlaces(2.5);
  expect(await loadPlaceIndex(places)).toEqual(buildPlaceIndex(places));
});

test('the event loop runs between batches', async () => {
  const onBuilt = vi.fn();
  const building = loadPlaceIndex(createPlaces(5)).then(onBuilt);
  for (let turn = 0; turn < 3; turn++) await yieldToEventLoop();
  expect(onBuilt).not.toHaveBeenCalled();
  await building;
});

test('a package is indexed once', async () => {
  const places = createPlaces(1);
  expect(await loadPlaceIndex(places)).toBe(await loadPlaceIndex(places));
});
