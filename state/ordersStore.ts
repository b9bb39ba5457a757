import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountStoreDependencies, AccountStoreLifecycle } from './lifecycle';
import type { WalletStore } from './walletStore';

export type OrdersStore = StoreApi<AccountStoreLifecycle>;

// UNIMPLEMENTED
export function createOrdersStore(
  _dependencies: AccountStoreDependencies,
  _wallet: WalletStore,
): OrdersStore {
  return createStore(() => ({
    loadFromStorage: async () => {},
    syncWithServer: async () => {},
    eraseFromStorage: async () => {},
  }));
}
