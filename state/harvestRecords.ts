import type { Harvest } from '@ptarmigan/domain/harvests/harvest';
import type { Validation } from '@ptarmigan/domain/harvests/validation';

import { createTaskQueue } from '@/services/concurrency';
import { createHarvestStorage, type LocalHarvest } from '@/services/harvests/harvestStorage';

import type { HarvestsStore } from './harvestsStore';
import type { AccountStoreDependencies } from './lifecycle';

/** Returns the record to write, or nothing to leave storage as it is. */
type Update<Item> = (current: Item | undefined) => Item | undefined;

/**
 * Changes storage and then the store's state, one call at a time, so that each callback sees the
 * result of every earlier call. A function whose write fails rejects with the error.
 */
export interface HarvestRecords {
  /** Never rejects: a failure becomes `loadStatus`. */
  loadRecords: () => Promise<void>;
  updateHarvest: (id: string, update: Update<LocalHarvest>) => Promise<void>;
  updateValidation: (id: string, update: Update<Validation>) => Promise<void>;
  /** `isDeletable` is not asked about an unreadable record. */
  deleteRecord: (
    id: string,
    isDeletable?: (record: Harvest | Validation) => boolean,
  ) => Promise<void>;
}

function omitRecord<Item extends { id: string }>(records: Item[], id: string): Item[] {
  return records.filter((record) => record.id !== id);
}

export function createHarvestRecords(
  { services, accountId }: AccountStoreDependencies,
  { getState, setState }: HarvestsStore,
): HarvestRecords {
  const storage = createHarvestStorage(services, accountId);
  const enqueueTask = createTaskQueue();

  return {
    loadRecords: () =>
      enqueueTask(async () => {
        try {
          setState({ ...(await storage.readHarvests()), loadStatus: 'loaded' });
        } catch {
          setState({ loadStatus: 'failed' });
        }
      }),
    updateHarvest: (id, update) =>
      enqueueTask(async () => {
        const { localHarvests } = getState();
        const harvest = update(localHarvests.find((record) => record.id === id));
        if (!harvest) return;
        await storage.writeHarvest(harvest);
        setState({ localHarvests: [...omitRecord(localHarvests, id), harvest] });
      }),
    updateValidation: (id, update) =>
      enqueueTask(async () => {
        const { validations } = getState();
        const validation = update(validations.find((record) => record.id === id));
        if (!validation) return;
        await storage.writeValidation(validation);
        setState({ validations: [...omitRecord(validations, id), validation] });
      }),
    deleteRecord: (id, isDeletable = () => true) =>
      enqueueTask(async () => {
        const { localHarvests, validations, unreadableIds } = getState();
        const current = [...localHarvests, ...validations].find((record) => record.id === id);
        if (current && !isDeletable(current)) return;
        await storage.deleteRecord(id);
        setState({
          localHarvests: omitRecord(localHarvests, id),
          validations: omitRecord(validations, id),
          unreadableIds: unreadableIds.filter((unreadableId) => unreadableId !== id),
        });
      }),
  };
}
