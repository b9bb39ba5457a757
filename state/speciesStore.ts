import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoreDependencies, StoreLifecycle } from './lifecycle';

export type SpeciesStore = StoreApi<StoreLifecycle>;

// UNIMPLEMENTED
export function createSpeciesStore(_dependencies: StoreDependencies): SpeciesStore {
  return createStore(() => ({ loadFromStorage: async () => {}, syncWithServer: async () => {} }));
}
