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
import { createDownloader, type DownloadCommands } from './packages/downloader';
import { createInventory, type Inventory } from './packages/inventory';
import { INITIAL_PACKAGES_DATA, type PackagesData, type StepName } from './packages/packagesData';
import { fetchVersions, installPackages, loadPublication, setVersions } from './packages/rulesSync';

/** Only `checkFiles` rejects. A command for a download resolves when no download is running. */
export interface PackagesState extends PackagesData, DownloadCommands, StoreLifecycle {
  /** Fetches the emergency orders and any new rules, without waiting for what follows them. */
  checkVersions: () => Promise<void>;
  loadDocument: (name: DocumentName) => Promise<void>;
  retainBoundaries: BoundaryLoader['retainBoundaries'];
  lookUpArea: (fix: LocationFix) => Promise<AreaLookupResult>;
  checkFiles: Inventory['checkFiles'];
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

    const parts = createPartStore(services, () => void syncDocuments());
    const tiles = createTileStore(services);
    const context = { services, parts, tiles, getState, setState, loadFromStorage, saveRecords };
    const inventory = createInventory(context);
    const downloader = createDownloader(context, inventory);
    const loadDocuments = createDocumentLoader(context);
    const { retainBoundaries, loadBoundaries } = createBoundaryLoader(context);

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
      const { failures } = getState();
      setState({ isCheckingRules: true });
      try {
        const packages = await fetchVersions(context);
        onProgress();
        if (failures.rules) setState({ tileRevision: getState().tileRevision + 1 });
        if (!getState().isLoaded || !(await installPackages(context, packages))) return;
      } finally {
        setState({ isCheckingRules: false });
      }
      await loadDocuments();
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
      const missingParts = parts.filterMissing([
        ...listDocumentParts(publication),
        ...downloadedParts,
      ]);
      await transferEach(missingParts, async (part) => {
        await parts.downloadPart(part);
        onProgress();
        await loadDocuments();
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

    const syncContent = (): Promise<void> => syncRules().then(syncDocuments);

    async function runCommand(command: () => Promise<void>): Promise<void> {
      await runStep('downloads', command);
      await syncDownloads();
    }

    return {
      ...INITIAL_PACKAGES_DATA,
      loadFromStorage,
      syncWithServer: () => syncContent().then(syncDownloads),
      checkVersions: syncRules,
      loadDocument: loadDocuments,
      retainBoundaries,
      lookUpArea: async (fix) => {
        await loadDocuments('outlines');
        if (getState().documents.outlines.status === 'missing') await syncContent();
        const { publication, documents } = getState();
        const movedLeafIds = publication ? listMovedLeafIds(publication, parts.hasParts) : [];
        const outlines = documents.outlines.value;
        return lookUpArea(fix, { outlines, movedLeafIds, loadBoundaries });
      },
      startDownload: (areaId, options) => {
        // A download waits for the rules, so its repair starts with theirs.
        if (!getState().hasRulesAndDocuments) void syncContent();
        return runCommand(() => downloader.startDownload(areaId, options));
      },
      pauseDownload: (areaId) => runCommand(() => downloader.pauseDownload(areaId)),
      cancelDownload: (areaId) => runCommand(() => downloader.cancelDownload(areaId)),
      deleteDownload: (areaId) => runCommand(() => downloader.deleteDownload(areaId)),
      checkFiles: inventory.checkFiles,
    };
  });
}
