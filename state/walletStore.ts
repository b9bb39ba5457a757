import {
  credentialsResponseSchema,
  type CredentialsResponse,
} from '@ptarmigan/domain/credentials/credential';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isUnauthorized } from '@/services/api/errors';
import { coalesceCalls } from '@/services/concurrency';
import { deleteWalletBackup, writeWalletBackup } from '@/services/storage/walletBackup';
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

export function createWalletStore(dependencies: AccountStoreDependencies): WalletStore {
  const { accountId, api, clock } = dependencies;
  const { records, files } = dependencies.services;
  let unsavedResponse: CredentialsResponse | null = null;

  return createStore<WalletState>((set, get) => {
    async function loadFromStorage(): Promise<void> {
      try {
        set({ ...(await readWallet(records, accountId)), loadStatus: 'loaded' });
      } catch {
        set({ loadStatus: 'failed' });
      }
    }

    async function fetchWallet(): Promise<SyncFailure | null> {
      try {
        const response = await api.sendRequest({
          method: 'GET',
          path: '/credentials',
          responseSchema: credentialsResponseSchema,
        });
        const wallet = convertToWallet(response);
        if (response.userId !== accountId || wallet.damagedCount > 0) return 'unreachable';
        set({ ...wallet, loadStatus: 'loaded' });
        unsavedResponse = response;
        await clock.getState().recordServerTime(response.serverTime);
        return null;
      } catch (error) {
        return isUnauthorized(error) ? 'unauthorized' : 'unreachable';
      }
    }

    // This also runs after a failed request, so an earlier response can still be saved offline.
    async function saveWallet(): Promise<SyncFailure | null> {
      if (!unsavedResponse) return null;
      try {
        await writeWallet(records, unsavedResponse);
      } catch {
        return 'notSaved';
      }
      await writeWalletBackup(files, unsavedResponse);
      unsavedResponse = null;
      return null;
    }

    const syncWithServer = coalesceCalls(async () => {
      set({ isSyncing: true });
      if (get().loadStatus === 'failed') await loadFromStorage();
      const fetchFailure = await fetchWallet();
      const saveFailure = await saveWallet();
      set({ isSyncing: false, syncFailure: saveFailure ?? fetchFailure });
    });

    return {
      credentials: [],
      damagedCount: 0,
      lastSync: null,
      loadStatus: 'loading',
      isSyncing: false,
      syncFailure: null,
      loadFromStorage,
      syncWithServer,
      eraseFromStorage: async () => {
        // Requests are cancelled by now, so this only waits for a write that is in progress.
        await syncWithServer();
        await deleteWalletBackup(files);
        await deleteWallet(records, accountId);
      },
    };
  });
}
