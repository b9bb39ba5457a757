import { listFormerPeople } from '@ptarmigan/domain/accounts/formerPeople';
import {
  rawCredentialsResponseSchema,
  type WalletSnapshot,
} from '@ptarmigan/domain/credentials/credential';
import { listMissingCredentials } from '@ptarmigan/domain/credentials/missingCredentials';
import { listNewlyRevokedIds } from '@ptarmigan/domain/credentials/newRevocations';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { NetworkError } from '@/services/api/errors';
import { coalesceCalls } from '@/services/concurrency';
import { classifyFailure, type Failure } from '@/services/failure';
import { addSignedFieldsCache } from '@/services/storage/signedFieldsCache';
import {
  deleteWalletFiles,
  WALLET_CACHE_PATH,
  writeWalletBackup,
} from '@/services/storage/walletBackup';
import {
  convertToWallet,
  deleteWallet,
  readWallet,
  writeLastSync,
  writeWallet,
  type Wallet,
} from '@/services/storage/walletStorage';

import type { AccountStoreDependencies, AccountStoreLifecycle } from './lifecycle';

export interface WalletState extends Wallet, AccountStoreLifecycle {
  loadStatus: 'loading' | 'loaded' | 'failed';
  isSyncing: boolean;
  /** Why the last synchronization failed, or null. */
  syncFailure: Failure | null;
  /** From the last response since launch. */
  removedCustomerIds: string[];
  dismissMissingCredentials: () => Promise<void>;
  dismissRevocations: () => Promise<void>;
  dismissFormerPerson: (customerId: string) => Promise<void>;
}

type Notices = Pick<Wallet, 'missingCredentials' | 'newlyRevokedIds' | 'formerPeople'>;

export type WalletStore = StoreApi<WalletState>;

export function createWalletStore(dependencies: AccountStoreDependencies): WalletStore {
  const { accountId, storedUser, api, scheduler, signal } = dependencies;
  const { records, files } = dependencies.services;
  let unsavedSnapshot: WalletSnapshot | null = null;
  let unsavedDismissal: Partial<Notices> | null = null;

  return createStore<WalletState>((set, get) => {
    async function loadFromStorage(): Promise<void> {
      try {
        set({ ...(await readWallet(records, accountId, storedUser)), loadStatus: 'loaded' });
      } catch {
        set({ loadStatus: 'failed' });
      }
    }

    async function fetchWallet(): Promise<void> {
      const { body, serverTime } = await api.fetchSnapshot({
        path: '/credentials',
        responseSchema: rawCredentialsResponseSchema,
        cachePath: WALLET_CACHE_PATH,
      });
      if (body.userId !== accountId) throw new NetworkError('invalidResponse');
      const credentials = body.credentials.map(addSignedFieldsCache);
      unsavedSnapshot = { ...body, credentials, serverTime };
      const wallet = convertToWallet(unsavedSnapshot);
      const removedIds = body.removedCustomerIds;
      const knownPeople = [...get().formerPeople, ...get().people];
      const formerPeople = listFormerPeople(knownPeople, wallet.people, removedIds);
      const knownCredentials = [...get().missingCredentials, ...get().credentials];
      const missingCredentials = listMissingCredentials(knownCredentials, wallet, removedIds);
      const newlyRevokedIds = listNewlyRevokedIds(get(), wallet.credentials);
      set({
        ...wallet,
        missingCredentials,
        newlyRevokedIds,
        formerPeople,
        removedCustomerIds: removedIds,
        loadStatus: 'loaded',
      });
    }

    // This also runs after a failed request, so an earlier response can still be saved offline.
    const saveWallet = coalesceCalls(async () => {
      const { lastSync, missingCredentials, newlyRevokedIds, formerPeople } = get();
      const notices: Notices = { missingCredentials, newlyRevokedIds, formerPeople };
      const snapshot = unsavedSnapshot;
      const dismissal = unsavedDismissal;
      if (snapshot) {
        await writeWallet(records, { ...snapshot, ...notices });
        await writeWalletBackup(files, { ...snapshot, ...notices });
      } else if (dismissal && lastSync) {
        await writeLastSync(records, accountId, { ...lastSync, ...notices });
      }
      // A response or dismissal that arrived during the write is left for the next run.
      if (unsavedSnapshot === snapshot) unsavedSnapshot = null;
      if (unsavedDismissal === dismissal) unsavedDismissal = null;
    });

    const syncWithServer = scheduler.addTask(async () => {
      set({ isSyncing: true });
      if (get().loadStatus === 'failed') await loadFromStorage();
      const fetchFailure = await fetchWallet().then(() => null, classifyFailure);
      const saveFailure = await saveWallet().then(() => null, classifyFailure);
      const syncFailure = saveFailure ?? fetchFailure;
      set({ isSyncing: false, syncFailure });
      return syncFailure ?? 'succeeded';
    }, signal);

    async function dismissNotices(notices: Partial<Notices>): Promise<void> {
      set(notices);
      unsavedDismissal = notices;
      // The sync rewrites the backup, and retries and reports a save that fails.
      await Promise.allSettled([saveWallet(), syncWithServer()]);
    }

    return {
      people: [],
      credentials: [],
      unknownCredentials: [],
      missingCredentials: [],
      newlyRevokedIds: [],
      formerPeople: [],
      damagedCount: 0,
      lastSync: null,
      loadStatus: 'loading',
      isSyncing: false,
      syncFailure: null,
      removedCustomerIds: [],
      loadFromStorage,
      syncWithServer,
      dismissMissingCredentials: () => dismissNotices({ missingCredentials: [] }),
      dismissRevocations: () => dismissNotices({ newlyRevokedIds: [] }),
      dismissFormerPerson: (customerId) =>
        dismissNotices({
          formerPeople: get().formerPeople.filter((person) => person.customerId !== customerId),
        }),
      eraseFromStorage: async () => {
        // Requests are cancelled by now, so this only waits for a write that is in progress.
        await syncWithServer();
        await deleteWalletFiles(files);
        await deleteWallet(records, accountId);
      },
    };
  });
}
