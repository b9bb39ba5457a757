import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountStoreDependencies, AccountStoreLifecycle } from './lifecycle';
import type { WalletStore } from './walletStore';

export type HarvestsStore = StoreApi<AccountStoreLifecycle>;

// UNIMPLEMENTED
export function createHarvestsStore(
  _dependencies: AccountStoreDependencies,
  _wallet: WalletStore,
): HarvestsStore {
  return createStore(() => ({
    loadFromStorage: async () => {},
    syncWithServer: async () => {},
    eraseFromStorage: async () => {},
  }));
}
