import { agencySchema, type Agency } from '@ptarmigan/domain/accounts/agency';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordFormat } from '@/services/storage/recordStore';

import type { StoreDependencies, StoreLifecycle } from './lifecycle';

interface AgencyState extends StoreLifecycle {
  agency: Agency | null;
}

export type AgencyStore = StoreApi<AgencyState>;

const AGENCY_KEY = 'agency';
const AGENCY_FORMAT: RecordFormat<Agency> = { version: 1, schema: agencySchema };

/** The agency's name and contact. They rarely change, so they are fetched once for each launch. */
export function createAgencyStore({ services, scheduler }: StoreDependencies): AgencyStore {
  const { api, records } = services;
  let isSaved = false;

  return createStore<AgencyState>((set) => ({
    agency: null,
    loadFromStorage: async () => {
      const record = await records.readRecord(AGENCY_KEY, AGENCY_FORMAT).catch(() => null);
      if (record?.status === 'found') set({ agency: record.value });
    },
    syncWithServer: scheduler.addTask(async () => {
      if (isSaved) return 'skipped';
      const agency = await api.sendRequest({
        method: 'GET',
        path: '/agency',
        responseSchema: agencySchema,
      });
      set({ agency });
      await records.writeRecord(AGENCY_KEY, AGENCY_FORMAT, agency);
      isSaved = true;
      return 'succeeded';
    }),
  }));
}
