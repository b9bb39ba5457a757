import { residencySchema, type Residency } from '@ptarmigan/domain/accounts/user';
import {
  EMPTY_HUNT_FILTER,
  huntFilterSchema,
  type HuntFilter,
} from '@ptarmigan/domain/finder/huntFilter';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordStore } from '@/services/storage/recordStore';

/** The filter, and the residency of the account when it last changed. */
const choiceSchema = v.object({
  userResidency: v.nullable(residencySchema),
  filter: huntFilterSchema,
});
type FilterChoice = v.InferOutput<typeof choiceSchema>;

const STORAGE_KEY = 'huntFilter';
const FORMAT = { version: 1, schema: choiceSchema };

interface HuntFilterState {
  choice: FilterChoice | null;
  loadFromStorage: () => Promise<void>;
  updateFilter: (userResidency: Residency | null, change: Partial<HuntFilter>) => void;
}

export type HuntFilterStore = StoreApi<HuntFilterState>;

/** The filter's residency starts as `userResidency`, and starts again whenever that changes. */
export function resolveFilter(
  choice: FilterChoice | null,
  userResidency: Residency | null,
): HuntFilter {
  if (choice?.userResidency === userResidency) return choice.filter;
  const residency = userResidency === 'alien' ? 'nonresident' : userResidency;
  return { ...(choice?.filter ?? EMPTY_HUNT_FILTER), residency };
}

// A storage failure is ignored, because the filter still works until the app closes.
export function createHuntFilterStore(records: RecordStore): HuntFilterStore {
  return createStore<HuntFilterState>((set, get) => ({
    choice: null,

    loadFromStorage: async () => {
      const record = await records.readRecord(STORAGE_KEY, FORMAT).catch(() => null);
      if (record?.status !== 'found' || get().choice !== null) return;
      // Every launch starts with the rules that are in force.
      set({
        choice: { ...record.value, filter: { ...record.value.filter, regulatoryYear: null } },
      });
    },

    updateFilter: (userResidency, change) => {
      const filter = { ...resolveFilter(get().choice, userResidency), ...change };
      const choice = { userResidency, filter };
      set({ choice });
      records.writeRecord(STORAGE_KEY, FORMAT, choice).catch(() => undefined);
    },
  }));
}
