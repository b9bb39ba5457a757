import { getDownloadTarget } from '@ptarmigan/domain/downloads/download';
import {
  listDocumentParts,
  listMovedLeafIds,
  type DocumentName,
} from '@ptarmigan/domain/downloads/publication';
import type { LocationFix } from '@ptarmigan/domain/geo/geometry';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { coalesceCalls } from '@/services/concurrency';
import { classifyFailure, type Failure } from '@/services/failure';
import { lookUpArea, type AreaLookupResult } from '@/services/location/areaLookup';
import { convertFormat1Packages, moveFormat1Tiles } from '@/services/packages/format1Upgrade';
import {
  readManifest,
  readVersions,
  writeManifest,
  writeVersions,
} from '@/services/packages/packageRecords';
import { createPartStore, TEMPORARY_DIRECTORY } from '@/services/packages/partStore';
import { addStorageErrors } from '@/services/packages/storageErrors';
import { createTileStore } from '@/services/packages/tileStore';
import { transferEach } from '@/services/packages/transfers';

import type { StoreDependencies, StoreLifecycle } from './lifecycle';
import { createBoundaryLoader, type BoundaryLoader } from './packages/boundaryLoader';
import { createDocumentLoader } from './packages/documentLoader';
import { createDownloader } from './packages/downloader';
import { createInventory } from './packages/inventory';
import { INITIAL_PACKAGES_DATA, type PackagesData, type StepName } from './packages/packagesData';
import { fetchVersions, installPackages, loadPublication, setVersions } from './packages/rulesSync';

/** Only `checkFiles` rejects. A command for a download resolves when no download is running. */
export interface PackagesState extends PackagesData, StoreLifecycle {
  /** Fetches the emergency orders and any new rules, without waiting for what follows them. */
  checkVersions: () => Promise<void>;
  loadDocument: (name: DocumentName) => Promise<void>;
  retainBoundaries: BoundaryLoader['retainBoundaries'];
  lookUpArea: (fix: LocationFix) => Promise<AreaLookupResult>;
  /** Starts, resumes, updates or repairs a download: each fetches what the phone lacks. */
  startDownload: (areaId: string, options?: { ignoresFreeSpace: boolean }) => Promise<void>;
  pauseDownload: (areaId: string) => Promise<void>;
  /** Deletes a download that never finished. An update stops, and keeps what it has replaced. */
  cancelDownload: (areaId: string) => Promise<void>;
  deleteDownload: (areaId: string) => Promise<void>;
  /** Lists the stored files again. With `onProgress`, also reads each one and checks its hash. */
  checkFiles: (onProgress?: (fraction: number) => void) => Promise<void>;
}

export type PackagesStore = StoreApi<PackagesState>;

export function createPackagesStore(dependencies: StoreDependencies): PackagesStore {
  const files = addStorageErrors(dependencies.services.files);
  const services = { ...dependencies.services, files };

  return createStore<PackagesState>((setState, getState) => {
    function setFailure(name: StepName, failure: Failure | undefined): void {
      const { failures } = getState();
      if (failures[name] !== failure) setState({ failures: { ...failures, [name]: failure } });
    }

    /** Runs `step`, and records under `name` whether it failed. */
    async function runStep(name: StepName, step: () => Promise<void>): Promise<void> {
      setFailure(name, await step().then(() => undefined, classifyFailure));
    }

    // State changes before it is saved, so that a full disk blocks neither a closure nor a deletion.
    let saved = INITIAL_PACKAGES_DATA;
    const saveRecords = coalesceCalls(() =>
      runStep('save', async () => {
        const data = getState();
        const { versions, manifest, isLoaded } = data;
        if (versions && versions !== saved.versions) await writeVersions(services, versions);
        if (isLoaded && manifest !== saved.manifest) await writeManifest(services, manifest);
        saved = data;
      }),
    );

    const parts = createPartStore(services, () => void syncDocuments());
    const tiles = createTileStore(services);
    const context = { services, parts, tiles, getState, setState, saveRecords };
    const inventory = createInventory(context);
    const downloader = createDownloader(context, inventory);
    const documentLoader = createDocumentLoader(context);
    const { retainBoundaries, loadBoundaries } = createBoundaryLoader(context);

    const moveOldTiles = coalesceCalls(async () => {
      if (await moveFormat1Tiles(services)) setState({ tileRevision: getState().tileRevision + 1 });
    });

    const loadFromStorage = coalesceCalls(() =>
      runStep('load', async () => {
        if (getState().isLoaded) return;
        const versions = await readVersions(services);
        if (versions && !getState().versions) setVersions(context, versions);
        await files.deletePath(TEMPORARY_DIRECTORY).catch(() => {});
        await parts.refreshIndex();
        const manifest = await readManifest(services);
        setState({ manifest: manifest ?? (await convertFormat1Packages(services, parts)) });
        await loadPublication(context);
        await tiles.refreshIndex();
        await inventory.refreshInventory();
        setState({ isLoaded: true });
        saved = getState();
        // If this fails, the downloads task repeats it and reports why.
        moveOldTiles().catch(() => {});
      }),
    );

    /** `step` calls `onProgress` whenever the server has answered. */
    function addTask(
      name: StepName,
      step: (onProgress: () => void) => Promise<void>,
    ): () => Promise<void> {
      const runTask = dependencies.scheduler.addTask(async () => {
        await loadFromStorage();
        let hasProgressed = false;
        await runStep(name, () =>
          step(() => {
            hasProgressed = true;
            setFailure(name, undefined);
          }),
        );
        const failure = getState().failures.load ?? getState().failures[name];
        const wasCutOff = failure?.reason === 'unreachable' || failure?.reason === 'timeout';
        if (!hasProgressed) return failure ?? 'skipped';
        if (name === 'rules' || !wasCutOff) return failure ?? 'succeeded';
        // A connection that works between its cuts must not lengthen the backoff.
        void runTask();
        return 'succeeded';
      });
      return runTask;
    }

    const syncRules = addTask('rules', async (onProgress) => {
      const { failures, tileRevision } = getState();
      setState({ isCheckingRules: true });
      try {
        const packages = await fetchVersions(context);
        onProgress();
        if (failures.rules) setState({ tileRevision: tileRevision + 1 });
        if (!getState().isLoaded || !(await installPackages(context, packages))) return;
      } finally {
        setState({ isCheckingRules: false });
      }
      await documentLoader.refreshDocuments();
      await inventory.refreshInventory();
      downloader.abortTransfers();
      void syncDocuments();
    });

    const syncDocuments = addTask('documents', async (onProgress) => {
      const { isLoaded, publication, manifest } = getState();
      if (!isLoaded || !publication) return;
      const downloadedParts = manifest.downloads
        .filter(({ tileLists }) => tileLists !== null)
        .flatMap((record) => getDownloadTarget(publication, record).parts);
      const missingParts = [...listDocumentParts(publication), ...downloadedParts].filter(
        (part) => !parts.hasParts([part]),
      );
      await transferEach(missingParts, async (part) => {
        await parts.downloadPart(part);
        onProgress();
        await documentLoader.refreshDocuments();
      }).finally(inventory.refreshInventory);
      await inventory.deleteUnusedParts();
      // After a failure, the scheduler decides when the downloads try again.
      if (!getState().failures.downloads) void syncDownloads();
    });

    const syncDownloads = addTask('downloads', async (onProgress) => {
      if (!getState().isLoaded) return;
      await moveOldTiles();
      await downloader.runDownloads(onProgress);
    });

    async function runCommand(command: () => Promise<void>): Promise<void> {
      await runStep('downloads', command);
      await syncDownloads();
    }

    async function loadDocument(name: DocumentName): Promise<void> {
      await loadFromStorage();
      await documentLoader.loadDocument(name);
    }

    return {
      ...INITIAL_PACKAGES_DATA,
      loadFromStorage,
      syncWithServer: async () => {
        await syncRules();
        await syncDocuments();
        await syncDownloads();
      },
      checkVersions: syncRules,
      loadDocument,
      retainBoundaries,
      lookUpArea: async (fix) => {
        await loadDocument('outlines');
        const { publication, documents } = getState();
        const movedLeafIds = publication ? listMovedLeafIds(publication, parts.hasParts) : [];
        return lookUpArea(fix, {
          outlines: documents.outlines.value,
          movedLeafIds,
          loadBoundaries,
        });
      },
      startDownload: (areaId, options) => {
        // A download waits for the rules, so its repair starts with theirs.
        if (!getState().hasRulesAndDocuments) void syncRules().then(syncDocuments);
        return runCommand(() => downloader.requestDownload(areaId, options?.ignoresFreeSpace));
      },
      pauseDownload: (areaId) => runCommand(() => downloader.pauseDownload(areaId)),
      cancelDownload: (areaId) => runCommand(() => downloader.cancelDownload(areaId)),
      deleteDownload: (areaId) => runCommand(() => downloader.deleteDownload(areaId)),
      checkFiles: async (onProgress) => {
        await loadFromStorage();
        await Promise.all([parts.refreshIndex(), tiles.refreshIndex()]);
        if (onProgress) await inventory.verifyFiles(onProgress);
        await inventory.refreshInventory();
      },
    };
  });
}
