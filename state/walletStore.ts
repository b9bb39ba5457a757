import { credentialsResponseSchema } from '@ptarmigan/domain/credentials/credential';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isUnauthorized, NetworkError } from '@/services/api/errors';
import { coalesceCalls } from '@/services/concurrency';
import { StorageError } from '@/services/storage/recordStore';
import {
  convertToWallet,
  deleteWallet,
  readWallet,
  writeWallet,
  type Wallet,
} from '@/services/storage/walletStorage';

import type { AccountStoreDependencies, AccountStoreLifecycle } from './lifecycle';

type SyncFailure = 'unreachable' | 'unauthorized' | 'notSaved';

export interface WalletState extends Wallet, AccountStoreLifecycle {
  loadStatus: 'loading' | 'loaded' | 'failed';
  isSyncing: boolean;
  /** Why the last synchronization failed, or null. */
  syncFailure: SyncFailure | null;
}

export type WalletStore = StoreApi<WalletState>;

function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof StorageError) return 'notSaved';
  return isUnauthorized(error) ? 'unauthorized' : 'unreachable';
}

export function createWalletStore(dependencies: AccountStoreDependencies): WalletStore {
  const { accountId, api, clock } = dependencies;
  const { records } = dependencies.services;

  return createStore<WalletState>((set) => {
    const syncWithServer = coalesceCalls(async () => {
      set({ isSyncing: true });
      try {
        const response = await api.sendRequest({
          method: 'GET',
          path: '/credentials',
          responseSchema: credentialsResponseSchema,
        });
        if (response.userId !== accountId) throw new NetworkError('invalidResponse');
        // The screen shows the server's answer even if it cannot be saved.
        set({ ...convertToWallet(response), loadStatus: 'loaded' });
        await clock.getState().recordServerTime(response.serverTime);
        await writeWallet(records, response);
        set({ isSyncing: false, syncFailure: null });
      } catch (error) {
        set({ isSyncing: false, syncFailure: classifyFailure(error) });
      }
    });

    return {
      credentials: [],
      damagedCount: 0,
      lastSync: null,
      loadStatus: 'loading',
      isSyncing: false,
      syncFailure: null,
      loadFromStorage: async () => {
        try {
          set({ ...(await readWallet(records, accountId)), loadStatus: 'loaded' });
        } catch {
          set({ loadStatus: 'failed' });
        }
      },
      syncWithServer,
      eraseFromStorage: async () => {
        // Requests are cancelled by now, so this only waits for a write that is in progress.
        await syncWithServer();
        await deleteWallet(records, accountId);
      },
    };
  });
}
