import { createStore, type StoreApi } from 'zustand/vanilla';

export type LocationStore = StoreApi<object>;

// UNIMPLEMENTED
export function createLocationStore(): LocationStore {
  return createStore(() => ({}));
}
