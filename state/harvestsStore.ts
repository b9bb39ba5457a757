import {
  type Harvest,
  type HarvestFields,
  type HarvestState,
} from '@ptarmigan/domain/harvests/harvest';
import { canTransition, isEditable } from '@ptarmigan/domain/harvests/transitions';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '@/services/concurrency';
import type { Failure } from '@/services/failure';
import { postHarvest } from '@/services/harvests/harvestApi';
import { createHistoryCache, type HarvestHistory } from '@/services/harvests/harvestHistory';
import { listPendingHarvests, sendRecords } from '@/services/harvests/harvestQueue';
import { createHarvestStorage, type LocalHarvests } from '@/services/harvests/harvestStorage';

import type { AccountStoreDependencies, AccountStoreLifecycle } from './lifecycle';
import type { WalletStore } from './walletStore';

/** State changes only after storage has. An action whose write fails rejects with the error. */
export interface HarvestsState extends LocalHarvests, AccountStoreLifecycle {
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** Null until it is needed, so that a long history does not slow the launch. */
  history: HarvestHistory | null;
  isUpdatingHistory: boolean;
  isSending: boolean;
  /** Why the last attempt left a harvest pending, or null. */
  sendFailure: Failure | null;
  loadHistory: () => Promise<void>;
  /** These three do nothing to a harvest that is pending or submitted. */
  saveDraft: (id: string, fields: HarvestFields) => Promise<void>;
  submitHarvest: (id: string, fields: HarvestFields) => Promise<void>;
  deleteHarvest: (id: string) => Promise<void>;
}

export type HarvestsStore = StoreApi<HarvestsState>;

export function createHarvestsStore(
  { accountId, api, clock, scheduler, services, signal }: AccountStoreDependencies,
  wallet: WalletStore,
): HarvestsStore {
  const storage = createHarvestStorage(services, accountId);
  const enqueueStorageTask = createTaskQueue();

  return createStore<HarvestsState>((set, get) => {
    const historyCache = createHistoryCache({
      files: services.files,
      api,
      accountId,
      onChange: (history) => set({ history }),
    });

    function getHarvestState(id: string): HarvestState {
      return get().localHarvests.find((harvest) => harvest.id === id)?.state ?? 'draft';
    }

    async function writeHarvest(harvest: Harvest): Promise<void> {
      await storage.writeHarvest(harvest);
      const otherHarvests = get().localHarvests.filter(({ id }) => id !== harvest.id);
      set({ localHarvests: [...otherHarvests, harvest] });
    }

    async function removeHarvest(id: string): Promise<void> {
      await storage.deleteHarvest(id);
      set({
        localHarvests: get().localHarvests.filter((harvest) => harvest.id !== id),
        unreadableIds: get().unreadableIds.filter((unreadableId) => unreadableId !== id),
      });
    }

    function saveFields(id: string, fields: HarvestFields, state: HarvestState): Promise<void> {
      return enqueueStorageTask(async () => {
        if (!canTransition(getHarvestState(id), state)) return;
        const updatedAt = clock.getState().getTime().toISOString();
        const metadata = { id, userId: accountId, state, serverId: null, error: null, updatedAt };
        await writeHarvest({ ...fields, ...metadata, disposition: 'accepted' });
      });
    }

    // A local record stays until the stored wallet shows its ticket as used.
    async function removeHarvestsInHistory(): Promise<void> {
      const localIds = new Set(get().localHarvests.map(({ id }) => id));
      const harvests = get().history?.harvests.filter(({ id }) => localIds.has(id)) ?? [];
      if (harvests.length === 0) return;
      // The history can be the first to tell of an acceptance whose response was lost.
      for (const harvest of harvests) await enqueueStorageTask(() => writeHarvest(harvest));
      await wallet.getState().syncWithServer();
      if (wallet.getState().syncFailure !== null) return;
      for (const { id } of harvests) await enqueueStorageTask(() => removeHarvest(id));
    }

    // After a failure, the next run resumes from the stored cursor.
    const updateHistory = scheduler.addTask(async () => {
      set({ isUpdatingHistory: true });
      try {
        const hasSubmitted = get().localHarvests.some(({ state }) => state === 'submitted');
        if (hasSubmitted) await historyCache.loadHistory();
        await historyCache.updateHistory();
        await removeHarvestsInHistory();
        return 'succeeded';
      } finally {
        set({ isUpdatingHistory: false });
      }
    }, signal);

    async function sendHarvest(pendingHarvest: Harvest): Promise<void> {
      const harvest = await postHarvest(api, pendingHarvest);
      await enqueueStorageTask(() => writeHarvest(harvest));
      // The form passed this harvest, so a rejection suggests that the wallet is outdated.
      if (harvest.state === 'rejected') void wallet.getState().syncWithServer();
    }

    const sendPendingHarvests = scheduler.addTask(async () => {
      if (get().loadStatus === 'failed') await loadFromStorage();
      const pendingHarvests = listPendingHarvests(get().localHarvests);
      if (pendingHarvests.length === 0) return 'skipped';
      set({ isSending: true, sendFailure: null });
      const sendFailure = await sendRecords(pendingHarvests, sendHarvest);
      set({ isSending: false, sendFailure });
      if (!sendFailure) void updateHistory();
      return sendFailure ?? 'succeeded';
    }, signal);

    function loadFromStorage(): Promise<void> {
      return enqueueStorageTask(async () => {
        try {
          set({ ...(await storage.readHarvests()), loadStatus: 'loaded' });
        } catch {
          set({ loadStatus: 'failed' });
        }
      });
    }

    async function syncWithServer(): Promise<void> {
      await sendPendingHarvests();
      await updateHistory();
    }

    return {
      localHarvests: [],
      unreadableIds: [],
      loadStatus: 'loading',
      history: null,
      isUpdatingHistory: false,
      isSending: false,
      sendFailure: null,
      loadFromStorage,
      syncWithServer,
      loadHistory: async () => {
        const { isComplete } = await historyCache.loadHistory();
        if (!isComplete) await updateHistory();
      },
      saveDraft: (id, fields) => saveFields(id, fields, 'draft'),
      submitHarvest: async (id, fields) => {
        await saveFields(id, fields, 'pending');
        void sendPendingHarvests();
      },
      deleteHarvest: (id) =>
        enqueueStorageTask(async () => {
          if (isEditable(getHarvestState(id))) await removeHarvest(id);
        }),
      eraseFromStorage: async () => {
        // Requests are cancelled by now, so this only waits for writes that are in progress.
        await syncWithServer();
        await historyCache.deleteHistory();
        for (const { id, state } of get().localHarvests) {
          if (state === 'submitted') await enqueueStorageTask(() => removeHarvest(id));
        }
      },
    };
  });
}
