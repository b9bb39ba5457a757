import type { FileStore } from '@/device/fileStore';

import type { Services } from '../services';
import { readDownloadRecord, readPointer } from './packageRecords';
import { getPackageDirectory, getPackageFilePath, getTileDirectory, getTileRoot } from './paths';
import { createTimeSlicer } from './timeSlicing';

async function listPaths(files: FileStore, directory: string): Promise<string[]> {
  return (await files.listDirectory(directory)).map((name) => `${directory}/${name}`);
}

/** Deletes one z/x directory at a time, because a recursive delete blocks a phone's UI. */
async function deleteTileDirectory(files: FileStore, directory: string): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  for (const subdirectory of await listPaths(files, directory)) {
    for (const path of await listPaths(files, subdirectory)) {
      await files.deletePath(path);
      await yieldIfDue();
    }
  }
  await files.deletePath(directory);
}

/**
 * Deletes the package's files that neither its pointer nor its unfinished download names. Deletes
 * nothing if either record is corrupt or cannot be read.
 */
export async function deleteUnreferencedFiles(
  { files, records }: Services,
  packageId: string,
): Promise<void> {
  const pointer = await readPointer(records, packageId);
  const download = await readDownloadRecord(records, packageId);
  if (pointer.status === 'corrupt' || download.status === 'corrupt') return;

  const referencedPaths = new Set([getTileRoot(packageId)]);
  if (pointer.status === 'found') {
    referencedPaths.add(getPackageFilePath(pointer.value));
    if (pointer.value.isDownloaded) referencedPaths.add(getTileDirectory(pointer.value));
  }
  if (download.status === 'found') {
    referencedPaths.add(getPackageFilePath(download.value.target));
    referencedPaths.add(getTileDirectory(download.value.target));
  }

  for (const path of await listPaths(files, getPackageDirectory(packageId))) {
    if (!referencedPaths.has(path)) await files.deletePath(path);
  }
  for (const path of await listPaths(files, getTileRoot(packageId))) {
    if (!referencedPaths.has(path)) await deleteTileDirectory(files, path);
  }
}
