import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoreDependencies, StoreLifecycle } from './lifecycle';

export type PackagesStore = StoreApi<StoreLifecycle>;

// UNIMPLEMENTED
export function createPackagesStore(_dependencies: StoreDependencies): PackagesStore {
  return createStore(() => ({ loadFromStorage: async () => {}, syncWithServer: async () => {} }));
}
