import { createStore, type StoreApi } from 'zustand/vanilla';

import { NetworkError } from '@/services/api/errors';
import { coalesceCalls } from '@/services/concurrency';
import { getPackageErrorMessage } from '@/services/packages/errors';
import { addStorageErrors } from '@/services/packages/storageErrors';
import {
  installGuide,
  isGuideCurrent,
  readInstalledGuide,
  type InstalledGuide,
} from '@/services/species/guideFiles';

import type { StoreDependencies, StoreLifecycle } from './lifecycle';

export interface SpeciesState extends StoreLifecycle {
  /** Null until `loadGuide` has been called and a guide is installed. */
  guide: InstalledGuide | null;
  /** False until `loadGuide` has finished reading the phone's storage. */
  hasReadStorage: boolean;
  /** Why the last synchronization failed. Null while one is running. */
  failure: { isOffline: boolean; message: string } | null;
  /** Reads the installed guide, and downloads whatever is missing or damaged. Does not reject. */
  loadGuide: () => Promise<void>;
}

export type SpeciesStore = StoreApi<SpeciesState>;

export function createSpeciesStore(dependencies: StoreDependencies): SpeciesStore {
  const files = addStorageErrors(dependencies.services.files);
  const services = { ...dependencies.services, files };
  let isGuideRequested = false;

  return createStore<SpeciesState>((set, get) => {
    const isGuideComplete = (): boolean => get().guide?.hasAllImages === true;

    const readGuide = coalesceCalls(async () => {
      const guide = await readInstalledGuide(services);
      if (guide) set({ guide });
    });

    const syncWithServer = coalesceCalls(async () => {
      set({ failure: null });
      try {
        const isCurrent = await isGuideCurrent(services);
        const needsRepair = get().hasReadStorage && !isGuideComplete();
        if (isCurrent && !needsRepair) return;
        await installGuide(services);
        if (isGuideRequested) await readGuide();
      } catch (error) {
        const isOffline = error instanceof NetworkError && error.reason === 'unreachable';
        set({ failure: { isOffline, message: getPackageErrorMessage(error) } });
      }
    });

    return {
      guide: null,
      hasReadStorage: false,
      failure: null,
      // Most launches never open the guide, so `loadGuide` reads it on demand.
      loadFromStorage: async () => {},
      syncWithServer,
      loadGuide: async () => {
        if (isGuideComplete()) return;
        isGuideRequested = true;
        // If the read fails, `syncWithServer` repeats it and reports the error.
        await readGuide().catch(() => {});
        set({ hasReadStorage: true });
        if (!isGuideComplete()) await syncWithServer();
      },
    };
  });
}
