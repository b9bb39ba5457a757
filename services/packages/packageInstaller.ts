import {
  installedPackageSchema,
  type InstalledPackage,
} from '@ptarmigan/domain/downloads/installedPackage';
import type { PackageContent } from '@ptarmigan/domain/downloads/storedPackage';
import type { PackageVersion, TileBundle } from '@ptarmigan/domain/packages/packageFile';
import * as v from 'valibot';

import type { DownloadOptions } from '@/device/fileStore';

import { NetworkError } from '../api/errors';
import { createTaskQueue } from '../concurrency';
import type { Services } from '../services';
import { checkFreeSpace } from './freeSpace';
import { deleteUnreferencedFiles } from './garbageCollection';
import { downloadPackageFile, readPackageFile } from './packageFiles';
import { deletePointer, readPointer, writePointer } from './packageRecords';
import { PACKAGES_DIRECTORY } from './paths';
import { downloadBundle, findMissingBundles, measureMissingTileBytes } from './tileBundles';

interface InstallerOptions {
  services: Services;
  getTime: () => Date;
  /** Both are called after the pointer changes and before the old files are deleted. */
  onInstalled: (installed: InstalledPackage, content: PackageContent) => void;
  onUninstalled: (packageId: string) => void;
}

interface InstallOptions {
  signal: AbortSignal;
  onRemainingBytes: (remainingBytes: number) => void;
  onBundleInstalled: () => void;
}

/** The only writer of package files and pointers. */
export interface PackageInstaller {
  /** Installs the package file without its tiles. It never replaces a downloaded package. */
  installRules: (target: PackageVersion) => Promise<void>;
  /** Installs the package file and the tiles. A stored download record must name `target`. */
  installPackage: (target: PackageVersion, options: InstallOptions) => Promise<void>;
  uninstallPackage: (packageId: string) => Promise<void>;
  /** Neither rejects: files that cannot be deleted now are collected at the next launch. */
  collectGarbage: (packageId: string) => Promise<void>;
  collectAllGarbage: () => Promise<void>;
}

export function createPackageInstaller(options: InstallerOptions): PackageInstaller {
  const { services, getTime, onInstalled, onUninstalled } = options;
  const { files, records } = services;
  const taskQueues = new Map<string, ReturnType<typeof createTaskQueue>>();

  /** Writes to one package run one at a time. Reads take no lock, so a download cannot block them. */
  function runLocked<Result>(packageId: string, task: () => Promise<Result>): Promise<Result> {
    const enqueueTask = taskQueues.get(packageId) ?? createTaskQueue();
    taskQueues.set(packageId, enqueueTask);
    return enqueueTask(task);
  }

  async function ensurePackageFile(
    target: PackageVersion,
    { signal = new AbortController().signal, onProgress = () => {} }: Partial<DownloadOptions> = {},
  ): Promise<PackageContent> {
    const storedContent = await readPackageFile(services, target);
    if (storedContent) return storedContent;
    await checkFreeSpace(files, target.sizeBytes);
    return downloadPackageFile(services, target, { signal, onProgress });
  }

  /** Returns only the bundle list, so that no geometry stays in memory while tiles download. */
  async function fetchBundleList(
    target: PackageVersion,
    { signal, onRemainingBytes }: InstallOptions,
  ): Promise<TileBundle[]> {
    const missingBytes = target.sizeBytes + (await measureMissingTileBytes(files, target));
    const { file } = await ensurePackageFile(target, {
      signal,
      onProgress: (receivedBytes) => onRemainingBytes(missingBytes - receivedBytes),
    });
    return file.tiles?.bundles ?? [];
  }

  async function installBundles(
    target: PackageVersion,
    bundles: TileBundle[],
    { signal, onRemainingBytes, onBundleInstalled }: InstallOptions,
  ): Promise<void> {
    let missingBytes = bundles.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
    const onProgress = (receivedBytes: number): void =>
      onRemainingBytes(missingBytes - receivedBytes);
    for (const bundle of bundles) {
      onRemainingBytes(missingBytes);
      await checkFreeSpace(files, missingBytes);
      await runLocked(target.id, () =>
        downloadBundle(services, target, bundle, { signal, onProgress }),
      );
      missingBytes -= bundle.sizeBytes;
      onBundleInstalled();
    }
  }

  async function commitPointer(
    target: PackageVersion,
    content: PackageContent,
    { isDownloaded }: { isDownloaded: boolean },
  ): Promise<void> {
    // Parsing drops the bundle list from the tile set.
    const pointer = v.parse(installedPackageSchema, {
      ...target,
      source: content.file.source,
      installedAt: getTime().toISOString(),
      isDownloaded,
      tileSet: isDownloaded ? content.file.tiles : null,
    });
    await writePointer(records, pointer);
    onInstalled(pointer, content);
  }

  function collectGarbage(packageId: string): Promise<void> {
    return runLocked(packageId, () => deleteUnreferencedFiles(services, packageId)).catch(() => {});
  }

  return {
    installRules: async (target) => {
      await runLocked(target.id, async () => {
        const pointer = await readPointer(records, target.id);
        if (pointer.status === 'found' && pointer.value.isDownloaded) return;
        await commitPointer(target, await ensurePackageFile(target), { isDownloaded: false });
      });
      await collectGarbage(target.id);
    },
    installPackage: async (target, installOptions) => {
      const { signal } = installOptions;
      const bundles = await runLocked(target.id, () => fetchBundleList(target, installOptions));
      const missingBundles = await findMissingBundles(services, target, bundles);
      await installBundles(target, missingBundles, installOptions);
      await runLocked(target.id, async () => {
        const content = await ensurePackageFile(target, { signal });
        if (signal.aborted) throw new NetworkError('cancelled');
        await commitPointer(target, content, { isDownloaded: true });
      });
    },
    uninstallPackage: async (packageId) => {
      await runLocked(packageId, async () => {
        await deletePointer(records, packageId);
        onUninstalled(packageId);
      });
      await collectGarbage(packageId);
    },
    collectGarbage,
    collectAllGarbage: async () => {
      const packageIds = await files.listDirectory(PACKAGES_DIRECTORY).catch(() => []);
      for (const packageId of packageIds) await collectGarbage(packageId);
    },
  };
}
