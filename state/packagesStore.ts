import { getDownloadTarget, OVERVIEW_ID } from '@ptarmigan/domain/downloads/download';
import {
  listDocumentParts,
  listMovedLeafIds,
  type DocumentName,
} from '@ptarmigan/domain/downloads/publication';
import type { AreaLookupResult } from '@ptarmigan/domain/geo/areaResolution';
import type { LocationFix } from '@ptarmigan/domain/geo/geometry';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { coalesceCalls } from '@/services/concurrency';
import { classifyFailure, type Failure } from '@/services/failure';
import { lookUpArea } from '@/services/location/areaLookup';
import { convertFormat1Packages, moveFormat1Tiles } from '@/services/packages/format1Upgrade';
import {
  readManifest,
  readVersions,
  writeManifest,
  writeVersions,
} from '@/services/packages/packageRecords';
import { createPartStore, TEMPORARY_DIRECTORY } from '@/services/packages/partStore';
import { addStorageErrors } from '@/services/packages/storageErrors';
import { transferEach } from '@/services/packages/transfers';

import type { StoreDependencies, StoreLifecycle } from './lifecycle';
import { createBoundaryLoader, type BoundaryLoader } from './packages/boundaryLoader';
import { createDocumentLoader } from './packages/documentLoader';
import * as commands from './packages/downloadCommands';
import { runDownloads } from './packages/downloader';
import { checkFiles, deleteUnusedParts, measureInventory } from './packages/inventory';
import {
  INITIAL_PACKAGES_DATA,
  type PackagesContext,
  type PackagesData,
  type StepName,
  type TaskContext,
} from './packages/packagesData';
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

  return createStore<PackagesState>((setState, getState, store) => {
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

    const loadFromStorage = coalesceCalls(() =>
      runStep('load', async () => {
        if (getState().isLoaded) return;
        const versions = await readVersions(services);
        if (versions && !getState().versions) setVersions(context, versions);
        await files.deletePath(TEMPORARY_DIRECTORY).catch(() => {});
        await parts.refreshIndex();
        const manifest = await readManifest(services);
        setState({ manifest: manifest ?? (await convertFormat1Packages(context)) });
        await loadPublication(context);
        if (commands.findRecord(context, OVERVIEW_ID)?.state === 'failed') {
          await commands.requestDownload(context, OVERVIEW_ID);
        }
        await context.refreshInventory();
        setState({ isLoaded: true });
        saved = getState();
      }),
    );

    const parts = createPartStore(services, () => void syncDocuments());
    const context: PackagesContext = {
      ...services,
      ...store,
      parts,
      loadFromStorage,
      saveRecords,
      refreshInventory: coalesceCalls(() => measureInventory(context)),
      updateManifest: async (changes) => {
        setState({ manifest: { ...getState().manifest, ...changes } });
        await Promise.all([saveRecords(), context.refreshInventory()]);
      },
      invalidateTiles: () => setState({ tileRevision: getState().tileRevision + 1 }),
    };
    const loadDocuments = createDocumentLoader(context);
    const { retainBoundaries, loadBoundaries } = createBoundaryLoader(context);

    function addTask(
      name: StepName,
      step: (context: TaskContext) => Promise<void>,
    ): () => Promise<void> {
      const runTask = dependencies.scheduler.addTask(async () => {
        let hasProgressed = false;
        function reportProgress(): Promise<void> {
          hasProgressed = true;
          setFailure(name, undefined);
          return context.refreshInventory();
        }

        await loadFromStorage();
        await runStep(name, () => step({ ...context, reportProgress }));
        const failure = getState().failures.load ?? getState().failures[name];
        const wasCutOff = failure?.reason === 'unreachable' || failure?.reason === 'timeout';
        // Only the rules task makes a request when nothing is missing.
        if (!hasProgressed) return failure ?? (name === 'rules' ? 'succeeded' : 'skipped');
        if (!wasCutOff) return failure ?? 'succeeded';
        // A connection that works between its cuts must not lengthen the backoff.
        void runTask();
        return 'succeeded';
      });
      return runTask;
    }

    const syncRules = addTask('rules', async (taskContext) => {
      setState({ isCheckingRules: true });
      try {
        await fetchVersions(context);
        if (getState().failures.rules) context.invalidateTiles();
        setFailure('rules', undefined);
        if (!getState().isLoaded || !(await installPackages(taskContext))) return;
      } finally {
        setState({ isCheckingRules: false });
      }
      await loadDocuments();
      await context.refreshInventory();
      void syncDocuments();
    });

    const syncDocuments = addTask('documents', async ({ reportProgress }) => {
      const { isLoaded, publication, manifest } = getState();
      if (!isLoaded || !publication) return;
      const downloadedParts = manifest.downloads
        .filter(({ tileLists }) => tileLists !== null)
        .flatMap((record) => getDownloadTarget(publication, record).parts);
      const requiredParts = [...listDocumentParts(publication), ...downloadedParts];
      await transferEach(parts.filterMissing(requiredParts), async (part) => {
        await parts.downloadPart(part);
        await reportProgress();
        await loadDocuments();
      }).finally(context.refreshInventory);
      await deleteUnusedParts(context);
      // After a failure, the scheduler decides when the downloads try again.
      if (!getState().failures.downloads) void syncDownloads();
    });

    const syncDownloads = addTask('downloads', async (taskContext) => {
      if (!getState().isLoaded) return;
      if (await moveFormat1Tiles(services)) context.invalidateTiles();
      await runDownloads(taskContext);
    });

    const syncContent = (): Promise<void> => syncRules().then(syncDocuments);

    /** Resolves as soon as the outlines are held, or else when the attempt to get them ends. */
    function waitForOutlines(): Promise<void> {
      return new Promise((resolve) => {
        const unsubscribe = store.subscribe(({ documents }) => {
          if (documents.outlines.status !== 'missing') resolve();
        });
        void syncContent().then(unsubscribe).then(resolve);
      });
    }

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
        if (getState().documents.outlines.status === 'missing') await waitForOutlines();
        const { publication, documents } = getState();
        const movedLeafIds = publication ? listMovedLeafIds(publication, parts.hasParts) : [];
        const outlines = documents.outlines.value;
        return lookUpArea(fix, { outlines, movedLeafIds, loadBoundaries });
      },
      startDownload: (areaId, options) => {
        // A download waits for the rules, so its repair starts with theirs.
        if (!getState().hasRulesAndDocuments) void syncContent();
        return runCommand(() => commands.requestDownload(context, areaId, options));
      },
      pauseDownload: (areaId) =>
        runCommand(() => commands.updateRecord(context, areaId, { state: 'paused' })),
      cancelDownload: (areaId) => runCommand(() => commands.cancelDownload(context, areaId)),
      deleteDownload: (areaId) => runCommand(() => commands.deleteDownload(context, areaId)),
      checkFiles: (onProgress) => checkFiles(context, onProgress),
    };
  });
}
