import type { InstalledPackage } from '@ptarmigan/domain/downloads/installedPackage';
import { findPublishedVersion } from '@ptarmigan/domain/downloads/outdated';
import type { PackageContent } from '@ptarmigan/domain/downloads/storedPackage';
import {
  listLeafAreas,
  STATEWIDE_PACKAGE_ID,
  type PackageFile,
} from '@ptarmigan/domain/packages/packageFile';
import type { LeafArea } from '@ptarmigan/domain/regulations/regulation';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { coalesceCalls } from '@/services/concurrency';
import { createDownloadQueue } from '@/services/packages/downloadQueue';
import { getPackageErrorMessage } from '@/services/packages/errors';
import { createPackageInstaller } from '@/services/packages/packageInstaller';
import { readPackageRecords } from '@/services/packages/packageRecords';
import { addStorageErrors } from '@/services/packages/storageErrors';

import type { StoreDependencies, StoreLifecycle } from './lifecycle';
import {
  getContentChanges,
  INITIAL_PACKAGES_DATA,
  isKeptOffline,
  isPackageBehind,
  replaceEntry,
  type PackagesData,
} from './packages/packagesData';
import { createRulesLoader } from './packages/rulesLoader';
import { verifyInstalledPackages } from './packages/verification';
import { createVersionChecker } from './packages/versionChecker';

/**
 * No action rejects: a failure becomes state. Each loads the stored records first if it needs them.
 * An action that starts a download resolves when the queue has stopped.
 */
export interface PackagesState extends PackagesData, StoreLifecycle {
  /** Fetches the current versions and emergency orders. Resolves to whether that succeeded. */
  checkVersions: () => Promise<boolean>;
  loadStatewide: () => Promise<PackageFile | null>;
  /** Caches a package's rules from disk, or else fetches its package file without tiles. */
  loadRules: (packageId: string) => Promise<void>;
  /** Caches the rules of every installed package. Makes no request. */
  loadHeldRules: () => Promise<void>;
  /** Reads a region's full boundaries, without caching them. Null if they are unavailable. */
  readBoundaries: (regionId: string) => Promise<LeafArea[] | null>;
  /** Starts, resumes or repairs a download, fetching only what the phone lacks. */
  startDownload: (packageId: string) => Promise<void>;
  pauseDownload: (packageId: string) => Promise<void>;
  cancelDownload: (packageId: string) => Promise<void>;
  /** Checks the server, then replaces what is held of the package if it is behind or damaged. */
  updatePackage: (packageId: string) => Promise<void>;
  deletePackage: (packageId: string) => Promise<void>;
  /** Checks the hashes of each installed package that has no entry in `verifications`. */
  verifyPackages: () => Promise<void>;
  clearVerifications: () => void;
}

export type PackagesStore = StoreApi<PackagesState>;

function needsUpdate(data: PackagesData, packageId: string): boolean {
  return isPackageBehind(data, packageId) || packageId in data.damage;
}

export function createPackagesStore(dependencies: StoreDependencies): PackagesStore {
  const { getTime } = dependencies.clock.getState();
  const files = addStorageErrors(dependencies.services.files);
  const services = { ...dependencies.services, files };

  return createStore<PackagesState>((set, get, store) => {
    // The pointer and the content change together, so no screen mixes two versions.
    function setInstalled(id: string, pointer?: InstalledPackage, content?: PackageContent): void {
      set((state) => ({
        ...getContentChanges(state, id, content),
        installed: replaceEntry(state.installed, id, pointer),
        damage: replaceEntry(state.damage, id, undefined),
        verifications: replaceEntry(state.verifications, id, undefined),
      }));
    }

    const versionChecker = createVersionChecker(dependencies, store);
    const installer = createPackageInstaller({
      services,
      getTime,
      onInstalled: (pointer, content) => setInstalled(pointer.id, pointer, content),
      onUninstalled: (packageId) => setInstalled(packageId),
    });
    const queue = createDownloadQueue({
      services,
      installer,
      fetchCurrentVersion: versionChecker.fetchCurrentVersion,
      onChange: (packageId, download) =>
        set({ downloads: replaceEntry(get().downloads, packageId, download) }),
    });
    const loader = createRulesLoader({ services, installer, versionChecker }, store);

    const loadFromStorage = coalesceCalls(async () => {
      if (get().loadStatus === 'loaded') return;
      try {
        const stored = await readPackageRecords(services.records);
        for (const download of stored.downloads) await queue.restoreDownload(download);
        set({
          loadStatus: 'loaded',
          versions: get().versions ?? stored.versions,
          installed: Object.fromEntries(stored.pointers.map((pointer) => [pointer.id, pointer])),
          damage: Object.fromEntries(stored.corruptPointerIds.map((id) => [id, 'rules'])),
        });
        void installer.collectAllGarbage();
      } catch {
        set({ loadStatus: 'failed' });
      }
    });

    /** Resolves to false if the records cannot be read, in which case no file may be changed. */
    async function ensureLoaded(): Promise<boolean> {
      await loadFromStorage();
      return get().loadStatus === 'loaded';
    }

    async function runCommand(packageId: string, command: () => Promise<void>): Promise<void> {
      const setError = (message?: string): void =>
        set({ commandErrors: replaceEntry(get().commandErrors, packageId, message) });
      setError(undefined);
      if (!(await ensureLoaded())) return;
      await command().catch((error: unknown) => setError(getPackageErrorMessage(error)));
    }

    async function checkVersions(): Promise<boolean> {
      const [result] = await Promise.allSettled([versionChecker.refreshVersions()]);
      return result.status === 'fulfilled';
    }

    async function loadRules(packageId: string): Promise<void> {
      if (!(await ensureLoaded())) return;
      await loader.cacheRules(packageId);
      await loader.fetchRulesIfStale(packageId);
    }

    async function startDownload(packageId: string): Promise<void> {
      await runCommand(packageId, async () =>
        queue.addDownload(await versionChecker.getKnownVersion(packageId)),
      );
      await queue.runQueue();
    }

    async function syncStatewide(): Promise<void> {
      const id = STATEWIDE_PACKAGE_ID;
      if (!findPublishedVersion(get().versions, id)) return;
      // On first run the package file is installed alone, so that screens do not wait for tiles.
      await loader.fetchRulesIfStale(id);
      if (!isKeptOffline(get(), id) || needsUpdate(get(), id)) await startDownload(id);
    }

    return {
      ...INITIAL_PACKAGES_DATA,
      loadFromStorage,
      syncWithServer: async () => {
        if (!(await ensureLoaded()) || !(await checkVersions())) return;
        queue.requeueDownloads();
        const unfetchedIds = Object.entries(get().rulesFailures)
          .filter(([, { reason }]) => reason === 'offline')
          .map(([packageId]) => packageId);
        await Promise.all([syncStatewide(), queue.runQueue(), ...unfetchedIds.map(loadRules)]);
      },
      checkVersions,
      loadStatewide: async () => {
        if (!get().statewide) await loadRules(STATEWIDE_PACKAGE_ID);
        return get().statewide;
      },
      loadRules,
      loadHeldRules: async () => {
        await loadFromStorage();
        for (const packageId of Object.keys(get().installed)) await loader.cacheRules(packageId);
      },
      readBoundaries: async (regionId) => {
        await loadFromStorage();
        const file = await loader.readInstalledFile(regionId);
        return file && listLeafAreas(file.areas);
      },
      startDownload,
      pauseDownload: (packageId) => runCommand(packageId, () => queue.pauseDownload(packageId)),
      cancelDownload: (packageId) => runCommand(packageId, () => queue.cancelDownload(packageId)),
      updatePackage: async (packageId) => {
        if (!(await ensureLoaded()) || !(await checkVersions())) return;
        if (needsUpdate(get(), packageId)) {
          if (isKeptOffline(get(), packageId)) await startDownload(packageId);
          else await loader.fetchRules(packageId);
        }
        await syncStatewide();
      },
      deletePackage: (packageId) =>
        runCommand(packageId, async () => {
          await queue.cancelDownload(packageId);
          await installer.uninstallPackage(packageId);
        }),
      verifyPackages: coalesceCalls(() => verifyInstalledPackages(services, store)),
      clearVerifications: () => set({ verifications: {} }),
    };
  });
}
