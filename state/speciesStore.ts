import { createStore, type StoreApi } from 'zustand/vanilla';

import { coalesceCalls } from '@/services/concurrency';
import { classifyFailure, type Failure } from '@/services/failure';
import { addStorageErrors } from '@/services/packages/storageErrors';
import {
  deleteDamagedImages,
  installGuide,
  isGuideCurrent,
  readInstalledGuide,
  type InstalledGuide,
} from '@/services/species/guideFiles';

import type { StoreDependencies, StoreLifecycle } from './lifecycle';
import { selectIsFetchingEssentials } from './packages/selectors';
import type { PackagesStore } from './packagesStore';

export interface SpeciesState extends StoreLifecycle {
  /** Null until the phone's storage has been read and a guide is installed. */
  guide: InstalledGuide | null;
  hasReadStorage: boolean;
  /** Why the last synchronization failed. Null while one is running. */
  failure: Failure | null;
  /** Reads the installed guide, and downloads whatever is missing or damaged. Does not reject. */
  loadGuide: () => Promise<void>;
  /** Makes `guide` match the stored files. Makes no request, and rejects if they cannot be read. */
  checkGuide: (options: { verifiesImages: boolean }) => Promise<void>;
}

export type SpeciesStore = StoreApi<SpeciesState>;

export function createSpeciesStore(
  dependencies: StoreDependencies,
  packages: PackagesStore,
): SpeciesStore {
  const files = addStorageErrors(dependencies.services.files);
  const services = { ...dependencies.services, files };
  let isGuideRequested = false;
  let isDeferred = false;

  return createStore<SpeciesState>((set, get) => {
    const isGuideComplete = (): boolean => get().guide?.hasAllImages === true;

    const readGuide = coalesceCalls(async () => {
      set({ guide: await readInstalledGuide(services), hasReadStorage: true });
    });

    async function updateGuide(): Promise<void> {
      const isCurrent = await isGuideCurrent(services);
      const needsRepair = get().hasReadStorage && !isGuideComplete();
      if (isCurrent && !needsRepair) return;
      await installGuide(services, async () => {
        if (isGuideRequested || get().hasReadStorage) await readGuide();
      });
    }

    const syncWithServer = dependencies.scheduler.addTask(async () => {
      // On a slow connection, the pictures would delay the rules.
      isDeferred = !isGuideRequested && selectIsFetchingEssentials(packages.getState());
      if (isDeferred) return 'skipped';
      set({ failure: null });
      const failure = await updateGuide().then(() => null, classifyFailure);
      set({ failure });
      return failure ?? 'succeeded';
    });
    packages.subscribe((state) => {
      if (isDeferred && !selectIsFetchingEssentials(state)) void syncWithServer();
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
        await readGuide().catch(() => set({ hasReadStorage: true }));
        if (!isGuideComplete()) await syncWithServer();
      },
      checkGuide: async ({ verifiesImages }) => {
        if (verifiesImages) await deleteDamagedImages(services, get().guide?.species ?? []);
        await readGuide();
      },
    };
  });
}
