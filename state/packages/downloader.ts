import {
  createDownloadRecord,
  getDownloadTarget,
  OVERVIEW_ID,
  type Download,
  type DownloadRecord,
  type DownloadTarget,
} from '@ptarmigan/domain/downloads/download';
import { getPartsKey, type Publication } from '@ptarmigan/domain/downloads/publication';
import type { Part } from '@ptarmigan/domain/packages/parts';
import type { TileBundle } from '@ptarmigan/domain/packages/tileBundle';
import { findArea } from '@ptarmigan/domain/regulations/areaTree';

import { classifyFailure, FailureError, type FailureReason } from '@/services/failure';
import { checkFreeSpace, holdReserve, LowSpaceError } from '@/services/packages/freeSpace';
import { transferEach } from '@/services/packages/transfers';

import type { Inventory } from './inventory';
import type { PackagesContext } from './packagesData';
import { selectDownloadablePublication } from './selectors';

/** Another attempt would end the same way, so the download waits for the user. */
const PERMANENT_REASONS: FailureReason[] = ['damaged', 'unsupported', 'storageWrite', 'unknown'];

export interface DownloadCommands {
  /** Starts, resumes, updates or repairs a download: each fetches what the phone lacks. */
  startDownload: (areaId: string, options?: { ignoresFreeSpace: boolean }) => Promise<void>;
  pauseDownload: (areaId: string) => Promise<void>;
  /** Deletes a download that never finished. An update stops, and keeps what it has replaced. */
  cancelDownload: (areaId: string) => Promise<void>;
  deleteDownload: (areaId: string) => Promise<void>;
}

/** Its commands change only the manifest. `runDownloads` then makes the files match it. */
interface Downloader extends DownloadCommands {
  /** Makes the download in progress start over from the current manifest and publication. */
  abortTransfers: () => void;
  /** Runs the requested downloads one at a time. Rejects on a failure that may pass. */
  runDownloads: (onProgress: () => void) => Promise<void>;
}

export function createDownloader(context: PackagesContext, inventory: Inventory): Downloader {
  const { parts, tiles, getState, setState } = context;
  const { files } = context.services;
  let controller = new AbortController();
  let isFirstRun = true;

  function findRecord(areaId: string): DownloadRecord | undefined {
    return getState().manifest.downloads.find((record) => record.areaId === areaId);
  }

  function findDownload(areaId: string): Download | undefined {
    return getState().downloads.find((download) => download.areaId === areaId);
  }

  function findRunningRecord(): DownloadRecord | undefined {
    return getState().manifest.downloads.find(({ state }) => state === 'requested');
  }

  async function setRecords(downloads: DownloadRecord[], leavesUnusedTiles = false): Promise<void> {
    const { manifest } = getState();
    const runningRecord = findRunningRecord();
    const hasUnusedTiles = manifest.hasUnusedTiles || leavesUnusedTiles;
    setState({ manifest: { ...manifest, downloads, hasUnusedTiles } });
    // A deletion must free its space now, not after the download in progress.
    if (leavesUnusedTiles || findRunningRecord() !== runningRecord) controller.abort();
    await Promise.all([context.saveRecords(), inventory.refreshInventory()]);
  }

  function updateRecord(areaId: string, changes: Partial<DownloadRecord>): Promise<void> {
    const downloads = getState().manifest.downloads.map((record) =>
      record.areaId === areaId ? { ...record, failure: null, ...changes } : record,
    );
    return setRecords(downloads, Boolean(changes.tileLists && findRecord(areaId)?.tileLists));
  }

  async function startDownload(
    areaId: string,
    options = { ignoresFreeSpace: false },
  ): Promise<void> {
    const { publication, manifest } = getState();
    const state = findRecord(areaId)?.state;
    if (state === 'requested') return;
    if (state) return updateRecord(areaId, { ...options, state: 'requested' });
    const area = publication && findArea(publication.rules.areas, areaId);
    if (area) await setRecords([...manifest.downloads, createDownloadRecord(areaId, area.name)]);
  }

  async function deleteDownload(areaId: string): Promise<void> {
    const { publication, manifest } = getState();
    const record = findRecord(areaId);
    if (!publication || !record) return;
    const others = manifest.downloads.filter((other) => other !== record);
    await setRecords(others, true);
    const listParts = (download: DownloadRecord): Part[] =>
      getDownloadTarget(publication, download).parts.concat(download.tileLists?.flat() ?? []);
    await parts.deleteParts(listParts(record), others.flatMap(listParts));
  }

  async function fetchBundleList(
    { tileLists }: DownloadTarget,
    signal?: AbortSignal,
  ): Promise<TileBundle[]> {
    await transferEach(tileLists.flat(), (part) => parts.downloadPart(part, { signal }));
    const bundles = await inventory.readBundles(tileLists);
    if (!bundles) throw new FailureError('damaged');
    return bundles;
  }

  /** The overview updates by itself, and so does a download that has nothing to fetch. */
  async function requestAutomaticUpdates(publication: Publication): Promise<void> {
    const hasOverviewFailed = findRecord(OVERVIEW_ID)?.state === 'failed';
    if (isFirstRun && hasOverviewFailed) await startDownload(OVERVIEW_ID);
    isFirstRun = false;
    for (const record of getState().manifest.downloads) {
      const target = getDownloadTarget(publication, record);
      if (record.unlistedTileBytes > 0) {
        for (const bundle of await fetchBundleList(target)) await tiles.verifyBundle(bundle);
        await updateRecord(record.areaId, { unlistedTileBytes: 0 });
      }
      const download = findDownload(record.areaId);
      if (download?.state !== 'finished' || target.parts.length === 0) continue;
      const hasChanged =
        getPartsKey(target.tileLists.flat()) !== getPartsKey(record.tileLists?.flat() ?? []) ||
        target.leafIds.length > record.leafIds.length;
      if (download.missingBytes === 0 ? hasChanged : record.areaId === OVERVIEW_ID) {
        await startDownload(record.areaId);
      }
    }
  }

  async function runDownload(
    { areaId, ignoresFreeSpace }: DownloadRecord,
    target: DownloadTarget,
    onProgress: () => void,
  ): Promise<void> {
    controller = new AbortController();
    const { signal } = controller;

    function runTransfers<Item>(
      items: Item[],
      transfer: (item: Item) => Promise<void>,
    ): Promise<void> {
      return transferEach(items, async (item) => {
        if (!ignoresFreeSpace) await checkFreeSpace(files, findDownload(areaId)?.missingBytes ?? 0);
        await transfer(item);
        onProgress();
        await inventory.refreshInventory();
      });
    }

    async function transferFiles(): Promise<void> {
      const bundles = tiles.filterMissing(await fetchBundleList(target, signal));
      const boundaryParts = parts.filterMissing(target.parts);
      await inventory.refreshInventory();
      await runTransfers(boundaryParts, (part) => parts.downloadPart(part, { signal }));
      await runTransfers(bundles, (bundle) => tiles.downloadBundle(bundle, signal));
    }

    try {
      await (ignoresFreeSpace ? holdReserve(files, transferFiles) : transferFiles());
    } catch (error) {
      if (signal.aborted) return;
      const { reason, message } = classifyFailure(error);
      if (!PERMANENT_REASONS.includes(reason)) throw error;
      const failure = { message, isLowOnSpace: error instanceof LowSpaceError };
      return updateRecord(areaId, { state: 'failed', failure });
    }
    if (signal.aborted) return;
    setState({ tileRevision: getState().tileRevision + 1 });
    const { leafIds, tileLists } = target;
    await updateRecord(areaId, { state: 'finished', leafIds, tileLists });
  }

  return {
    startDownload,
    pauseDownload: (areaId) => updateRecord(areaId, { state: 'paused' }),
    cancelDownload: (areaId) =>
      findRecord(areaId)?.tileLists
        ? updateRecord(areaId, { state: 'finished' })
        : deleteDownload(areaId),
    deleteDownload,
    abortTransfers: () => controller.abort(),
    runDownloads: async (onProgress) => {
      const initialPublication = selectDownloadablePublication(getState());
      if (initialPublication) await requestAutomaticUpdates(initialPublication);
      for (;;) {
        await inventory.deleteUnusedTiles();
        const publication = selectDownloadablePublication(getState());
        const record = findRunningRecord();
        if (!publication || !record) return;
        await runDownload(record, getDownloadTarget(publication, record), onProgress);
      }
    },
  };
}
