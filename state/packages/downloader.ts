import {
  getDownloadTarget,
  OVERVIEW_ID,
  type DownloadRecord,
} from '@ptarmigan/domain/downloads/download';
import { getPartsKey, type Publication } from '@ptarmigan/domain/downloads/publication';
import { sumPartBytes, type PackageDocument } from '@ptarmigan/domain/packages/parts';
import type { TileBundle } from '@ptarmigan/domain/packages/tileBundle';

import { classifyFailure, FailureError, type FailureReason } from '@/services/failure';
import { checkFreeSpace, holdReserve, LowSpaceError } from '@/services/packages/freeSpace';
import type { HeldPart } from '@/services/packages/partStore';
import { downloadBundle, verifyBundle } from '@/services/packages/tileFiles';
import { transferEach } from '@/services/packages/transfers';

import { requestDownload, updateRecord } from './downloadCommands';
import { deleteUnusedTiles, readBundles } from './inventory';
import type { TaskContext } from './packagesData';
import { selectDownloadablePublication, selectRunningRecord } from './selectors';

/** Another attempt would end the same way, so the download waits for the user. */
const PERMANENT_REASONS: FailureReason[] = ['damaged', 'unsupported', 'storageWrite', 'unknown'];

async function fetchBundleList(
  context: TaskContext,
  tileLists: PackageDocument[],
  signal?: AbortSignal,
): Promise<TileBundle[]> {
  await transferEach(tileLists.flat(), (part) => context.parts.downloadPart(part, { signal }));
  const bundles = await readBundles(context, tileLists);
  if (!bundles) throw new FailureError('damaged');
  return bundles;
}

/** The overview updates by itself, and so does a download that has nothing to fetch. */
async function requestAutomaticUpdates(context: TaskContext): Promise<void> {
  const publication = selectDownloadablePublication(context.getState());
  if (!publication) return;
  for (const record of context.getState().manifest.downloads) {
    const target = getDownloadTarget(publication, record);
    if (record.unlistedTileBytes > 0) {
      for (const bundle of await fetchBundleList(context, target.tileLists)) {
        await verifyBundle(context, bundle);
      }
      await updateRecord(context, record.areaId, { unlistedTileBytes: 0 });
    }
    const download = context.getState().downloads.find(({ areaId }) => areaId === record.areaId);
    if (download?.state !== 'finished' || target.parts.length === 0) continue;
    const hasChanged =
      getPartsKey(target.tileLists.flat()) !== getPartsKey(record.tileLists?.flat() ?? []) ||
      target.leafIds.length > record.leafIds.length;
    if (download.missingBytes === 0 ? hasChanged : record.areaId === OVERVIEW_ID) {
      await requestDownload(context, record.areaId);
    }
  }
}

async function runDownload(
  context: TaskContext,
  publication: Publication,
  record: DownloadRecord,
): Promise<void> {
  const target = getDownloadTarget(publication, record);
  const { files, parts } = context;
  const controller = new AbortController();
  const { signal } = controller;
  const unsubscribe = context.subscribe((data, previous) => {
    // A deletion must free its space now, not after the download in progress.
    const isDeletion = data.manifest.downloads.length < previous.manifest.downloads.length;
    const isRepublished = selectDownloadablePublication(data) !== publication;
    if (isDeletion || isRepublished || selectRunningRecord(data) !== record) controller.abort();
  });

  async function transferFiles(): Promise<void> {
    const bundles = parts.filterMissing(await fetchBundleList(context, target.tileLists, signal));
    const boundaryParts = parts.filterMissing(target.parts);
    // A bundle that replaces tiles in place needs no further space.
    const addedParts = new Set([...boundaryParts, ...parts.filterUncovered(bundles)]);
    await context.refreshInventory();
    await transferEach<HeldPart>([...boundaryParts, ...bundles], async (part) => {
      if (!record.ignoresFreeSpace) await checkFreeSpace(files, sumPartBytes([...addedParts]));
      if ('block' in part) await downloadBundle(context, part, signal);
      else await parts.downloadPart(part, { signal });
      addedParts.delete(part);
      await context.reportProgress();
    });
  }

  try {
    await (record.ignoresFreeSpace ? holdReserve(files, transferFiles) : transferFiles());
    if (record.tileLists) await context.updateManifest({ hasUnusedTiles: true });
  } catch (error) {
    if (signal.aborted) return;
    const { reason, message } = classifyFailure(error);
    if (!PERMANENT_REASONS.includes(reason)) throw error;
    const failure = { message, isLowOnSpace: error instanceof LowSpaceError };
    return await updateRecord(context, record.areaId, { state: 'failed', failure });
  } finally {
    unsubscribe();
  }
  if (signal.aborted) return;
  context.invalidateTiles();
  const { leafIds, tileLists } = target;
  await updateRecord(context, record.areaId, { state: 'finished', leafIds, tileLists });
}

/** Makes the tiles match the manifest, one download at a time. Rejects on a transient failure. */
export async function runDownloads(context: TaskContext): Promise<void> {
  await requestAutomaticUpdates(context);
  for (;;) {
    await deleteUnusedTiles(context);
    const publication = selectDownloadablePublication(context.getState());
    const record = selectRunningRecord(context.getState());
    if (!publication || !record) return;
    await runDownload(context, publication, record);
  }
}
