import type { Place } from '@ptarmigan/domain/regulations/regulation';
import {
  addPlacesToIndex,
  buildPlaceIndex,
  PLACE_BATCH_SIZE,
  type PlaceIndex,
} from '@ptarmigan/domain/search/placeIndex';

import { createTaskQueue, yieldToEventLoop } from '../concurrency';

// An index lives only as long as the package that it was built from.
const cache = new WeakMap<Place[], Promise<PlaceIndex>>();
// Concurrent builds would run several batches between two frames.
const enqueueBuild = createTaskQueue();

async function buildInBatches(places: Place[]): Promise<PlaceIndex> {
  const index = buildPlaceIndex([]);
  for (let offset = 0; offset < places.length; offset += PLACE_BATCH_SIZE) {
    await yieldToEventLoop();
    addPlacesToIndex(index, places.slice(offset, offset + PLACE_BATCH_SIZE));
  }
  return index;
}

/** The index over `places`, built on first use without blocking rendering or input. */
export function loadPlaceIndex(places: Place[]): Promise<PlaceIndex> {
  const building = cache.get(places) ?? enqueueBuild(() => buildInBatches(places));
  cache.set(places, building);
  return building;
}
