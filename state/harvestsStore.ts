import type { CalendarDate } from '@ptarmigan/domain/dates/calendarDate';
import { addCredentialUse, canValidate } from '@ptarmigan/domain/harvests/credentialUse';
import { formatCredentialName } from '@ptarmigan/domain/harvests/formatHarvest';
import type { HarvestFields, HarvestState } from '@ptarmigan/domain/harvests/harvest';
import { canTransition, isDeletable } from '@ptarmigan/domain/harvests/transitions';
import type { Validation } from '@ptarmigan/domain/harvests/validation';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Failure } from '@/services/failure';
import type { HarvestHistory } from '@/services/harvests/harvestHistory';
import { NO_LOCAL_HARVESTS, type LocalHarvests } from '@/services/harvests/harvestStorage';

import { createHarvestRecords } from './harvestRecords';
import { createHarvestSync } from './harvestSync';
import type { AccountStoreDependencies, AccountStoreLifecycle } from './lifecycle';
import type { WalletStore } from './walletStore';

/** State changes only after storage has. An action whose write fails rejects with the error. */
export interface HarvestsState extends LocalHarvests, AccountStoreLifecycle {
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** Null until it is needed, so that a long history does not slow the launch. */
  history: HarvestHistory | null;
  isUpdatingHistory: boolean;
  isSending: boolean;
  /** Why the last attempt left a record pending, or null. */
  sendFailure: Failure | null;
  loadHistory: () => Promise<void>;
  /** Does nothing unless `canValidate` holds, so a repeat makes no second validation. */
  validateCredential: (credentialId: string, date: CalendarDate) => Promise<void>;
  /** These two do nothing to a harvest that is pending or submitted. */
  saveDraft: (id: string, fields: HarvestFields) => Promise<void>;
  /** Also validates the ticket and the tag of a kill, if nothing has. */
  submitHarvest: (id: string, fields: HarvestFields) => Promise<void>;
  /** Does nothing to a harvest or validation that is pending or accepted. */
  deleteRecord: (id: string) => Promise<void>;
}

export type HarvestsStore = StoreApi<HarvestsState>;

export function createHarvestsStore(
  dependencies: AccountStoreDependencies,
  wallet: WalletStore,
): HarvestsStore {
  const { accountId, clock, services } = dependencies;
  const getTimestamp = (): string => clock.getState().getTime().toISOString();

  return createStore<HarvestsState>((_set, get, store) => {
    const records = createHarvestRecords(dependencies, store);
    const sync = createHarvestSync(dependencies, store, records, wallet);

    // Release 1 stored no customer. A recovered draft is left for its user to check.
    async function assignMissingCustomers(customerId: string): Promise<void> {
      for (const { id } of get().localHarvests) {
        await records.updateHarvest(id, (current) =>
          current?.customerId === null && !current.corruptFields
            ? { ...current, customerId }
            : undefined,
        );
      }
    }

    wallet.subscribe(({ lastSync }, previous) => {
      // If the write fails, the wallet's next synchronization repeats it.
      if (lastSync?.customerId && lastSync !== previous.lastSync) {
        assignMissingCustomers(lastSync.customerId).catch(() => {});
      }
    });

    function saveFields(id: string, fields: HarvestFields, state: HarvestState): Promise<void> {
      return records.updateHarvest(id, (current) => {
        if (!canTransition(current?.state ?? 'draft', state)) return undefined;
        return {
          ...fields,
          id,
          userId: accountId,
          state,
          disposition: 'accepted',
          serverId: current?.serverId ?? null,
          error: null,
          updatedAt: getTimestamp(),
        };
      });
    }

    function validateCredential(credentialId: string, date: CalendarDate): Promise<void> {
      const id = services.generateUuid();
      return records.updateValidation(id, (): Validation | undefined => {
        const { localHarvests: harvests, validations } = get();
        const credential = wallet.getState().credentials.find((item) => item.id === credentialId);
        if (!credential) return undefined;
        if (!canValidate(addCredentialUse(credential, { harvests, validations }), date))
          return undefined;
        return {
          id,
          customerId: credential.customerId,
          credentialId,
          credentialName: formatCredentialName(credential),
          date,
          validatedAt: getTimestamp(),
          state: 'pending',
          disposition: 'accepted',
          error: null,
        };
      });
    }

    async function syncWithServer(): Promise<void> {
      await sync.sendPendingRecords();
      await sync.updateHistory();
    }

    return {
      ...NO_LOCAL_HARVESTS,
      loadStatus: 'loading',
      history: null,
      isUpdatingHistory: false,
      isSending: false,
      sendFailure: null,
      loadFromStorage: records.loadRecords,
      syncWithServer,
      loadHistory: sync.loadHistory,
      validateCredential: async (credentialId, date) => {
        await validateCredential(credentialId, date);
        void sync.sendPendingRecords();
      },
      saveDraft: (id, fields) => saveFields(id, fields, 'draft'),
      submitHarvest: async (id, fields) => {
        const { outcome, date, credentialId, lockingTagId } = fields;
        for (const namedId of [credentialId, lockingTagId]) {
          if (outcome === 'harvested' && namedId && date) await validateCredential(namedId, date);
        }
        await saveFields(id, fields, 'pending');
        void sync.sendPendingRecords();
      },
      deleteRecord: (id) => records.deleteRecord(id, isDeletable),
      eraseFromStorage: async () => {
        // Requests are cancelled by now, so this only waits for writes that are in progress.
        await syncWithServer();
        await sync.deleteHistory();
        for (const { id, state } of [...get().localHarvests, ...get().validations]) {
          if (state === 'submitted') await records.deleteRecord(id);
        }
      },
    };
  });
}
