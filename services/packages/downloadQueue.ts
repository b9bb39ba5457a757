import type { PackageVersion } from '@ptarmigan/domain/packages/packageFile';

import type { FileStore } from '@/device/fileStore';

import { ApiError, NetworkError } from '../api/errors';
import { coalesceCalls, createTaskQueue } from '../concurrency';
import type { Services } from '../services';
import { getPackageErrorMessage } from './errors';
import { checkFreeSpace } from './freeSpace';
import type { PackageInstaller } from './packageInstaller';
import { deleteDownloadRecord, writeDownloadRecord, type DownloadRecord } from './packageRecords';
import { getPackageFilePath } from './paths';
import { measureMissingTileBytes } from './tileBundles';

export interface Download {
  target: PackageVersion;
  /** "interrupted" is a network or server failure, and "failed" is any other. */
  status: 'queued' | 'downloading' | 'paused' | 'interrupted' | 'failed';
  remainingBytes: number;
  errorMessage: string | null;
}

interface QueueOptions {
  services: Services;
  installer: PackageInstaller;
  /** Asks the server for the package's current version, which each attempt downloads. */
  fetchCurrentVersion: (packageId: string) => Promise<PackageVersion>;
  onChange: (packageId: string, download: Download | undefined) => void;
}

/** Downloads packages one at a time, in the order in which they were added. */
export interface DownloadQueue {
  /** Lists a download from an earlier launch, without starting it. */
  restoreDownload: (record: DownloadRecord) => Promise<void>;
  /** Adds or resumes a download. Rejects if it does not fit beside the others or cannot be saved. */
  addDownload: (target: PackageVersion) => Promise<void>;
  pauseDownload: (packageId: string) => Promise<void>;
  cancelDownload: (packageId: string) => Promise<void>;
  /** Queues every interrupted or failed download again. */
  requeueDownloads: () => void;
  /** Resolves when no download is queued. It never rejects. */
  runQueue: () => Promise<void>;
}

const MAX_RETRIES_WITHOUT_PROGRESS = 5;
const DROPPED_CONNECTION_RETRY_MS = 2000;
const SLOW_SERVER_RETRY_MS = 30_000;

export function isDownloadActive(download: Download | undefined): boolean {
  return download?.status === 'queued' || download?.status === 'downloading';
}

function getRetryDelayMs(error: unknown, retryCount: number): number {
  const isDropped = error instanceof NetworkError && error.reason === 'unreachable';
  return (isDropped ? DROPPED_CONNECTION_RETRY_MS : SLOW_SERVER_RETRY_MS) * 2 ** retryCount;
}

async function measureRemainingBytes(files: FileStore, target: PackageVersion): Promise<number> {
  const hasFile = (await files.getFileSize(getPackageFilePath(target))) === target.sizeBytes;
  return (hasFile ? 0 : target.sizeBytes) + (await measureMissingTileBytes(files, target));
}

export function createDownloadQueue(options: QueueOptions): DownloadQueue {
  const { installer, fetchCurrentVersion, onChange } = options;
  const { files, records } = options.services;
  const downloads = new Map<string, Download>();
  const controllers = new Map<string, AbortController>();
  const retries = new Map<string, { count: number; timer: ReturnType<typeof setTimeout> }>();
  // Commands run in order, so that each free-space check counts the downloads added before it.
  const enqueueCommand = createTaskQueue();

  function setDownload(packageId: string, download: Download | undefined): void {
    if (download) downloads.set(packageId, download);
    else downloads.delete(packageId);
    onChange(packageId, download);
  }

  function updateDownload(packageId: string, changes: Partial<Download>): void {
    const download = downloads.get(packageId);
    if (download) setDownload(packageId, { ...download, ...changes });
  }

  function resetRetries(packageId: string): void {
    clearTimeout(retries.get(packageId)?.timer);
    retries.delete(packageId);
  }

  function requeueDownload(packageId: string): void {
    const status = downloads.get(packageId)?.status;
    if (status !== 'interrupted' && status !== 'failed') return;
    updateDownload(packageId, { status: 'queued', errorMessage: null });
  }

  function scheduleRetry(packageId: string, error: unknown): void {
    const count = retries.get(packageId)?.count ?? 0;
    if (count === MAX_RETRIES_WITHOUT_PROGRESS) return;
    const retryDownload = (): void => {
      requeueDownload(packageId);
      void runQueue();
    };
    const timer = setTimeout(retryDownload, getRetryDelayMs(error, count));
    retries.set(packageId, { count: count + 1, timer });
  }

  async function removeDownload(packageId: string): Promise<void> {
    resetRetries(packageId);
    setDownload(packageId, undefined);
    await deleteDownloadRecord(records, packageId);
  }

  async function attemptDownload(packageId: string, signal: AbortSignal): Promise<void> {
    const target = await fetchCurrentVersion(packageId);
    if (signal.aborted) return;
    updateDownload(packageId, { target });
    await writeDownloadRecord(records, { target, isPaused: false });
    await installer.installPackage(target, {
      signal,
      onRemainingBytes: (remainingBytes) => {
        if (!signal.aborted) updateDownload(packageId, { remainingBytes });
      },
      onBundleInstalled: () => resetRetries(packageId),
    });
    await removeDownload(packageId);
    await installer.collectGarbage(packageId);
  }

  async function runDownload(packageId: string): Promise<void> {
    const controller = new AbortController();
    controllers.set(packageId, controller);
    updateDownload(packageId, { status: 'downloading' });
    try {
      await attemptDownload(packageId, controller.signal);
    } catch (error) {
      if (controller.signal.aborted) return;
      const isInterrupted = error instanceof NetworkError || error instanceof ApiError;
      updateDownload(packageId, {
        status: isInterrupted ? 'interrupted' : 'failed',
        errorMessage: getPackageErrorMessage(error),
      });
      if (isInterrupted) scheduleRetry(packageId, error);
    } finally {
      controllers.delete(packageId);
    }
  }

  const findQueuedDownload = (): Download | undefined =>
    [...downloads.values()].find(({ status }) => status === 'queued');

  const runQueue = coalesceCalls(async () => {
    for (let next = findQueuedDownload(); next; next = findQueuedDownload()) {
      await runDownload(next.target.id);
    }
  });

  async function addDownload(target: PackageVersion): Promise<void> {
    if (isDownloadActive(downloads.get(target.id))) return;
    resetRetries(target.id);
    const remainingBytes = await measureRemainingBytes(files, target);
    const otherBytes = [...downloads.values()]
      .filter((download) => download.target.id !== target.id && download.status !== 'paused')
      .reduce((total, download) => total + download.remainingBytes, 0);
    await checkFreeSpace(files, remainingBytes + otherBytes);
    await writeDownloadRecord(records, { target, isPaused: false });
    setDownload(target.id, { target, status: 'queued', remainingBytes, errorMessage: null });
  }

  async function pauseDownload(packageId: string): Promise<void> {
    const download = downloads.get(packageId);
    if (!download) return;
    controllers.get(packageId)?.abort();
    updateDownload(packageId, { status: 'paused', errorMessage: null });
    await writeDownloadRecord(records, { target: download.target, isPaused: true });
  }

  return {
    restoreDownload: async ({ target, isPaused }) => {
      // The figure is only displayed; the next attempt reads the files again and reports a failure.
      const remainingBytes = await measureRemainingBytes(files, target).catch(
        () => target.sizeBytes + target.tileBytes,
      );
      const status = isPaused ? 'paused' : 'interrupted';
      setDownload(target.id, { target, status, remainingBytes, errorMessage: null });
    },
    addDownload: (target) => enqueueCommand(() => addDownload(target)),
    pauseDownload: (packageId) => enqueueCommand(() => pauseDownload(packageId)),
    cancelDownload: async (packageId) => {
      await enqueueCommand(() => {
        controllers.get(packageId)?.abort();
        return removeDownload(packageId);
      });
      await installer.collectGarbage(packageId);
    },
    requeueDownloads: () => {
      for (const packageId of downloads.keys()) {
        resetRetries(packageId);
        requeueDownload(packageId);
      }
    },
    runQueue,
  };
}
