import { openDB, type DBSchema } from 'idb';

import type { FileStore } from '@/device/fileStore';

interface FileDatabase extends DBSchema {
  files: { key: string; value: Uint8Array<ArrayBuffer> };
}

const database = openDB<FileDatabase>('documents', 1, {
  upgrade: (emptyDatabase) => emptyDatabase.createObjectStore('files'),
});

function getDescendantRange(directoryPath: string): IDBKeyRange {
  return IDBKeyRange.bound(`${directoryPath}/`, `${directoryPath}/\uffff`);
}

async function readBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await (await database).get('files', path);
  if (!bytes) throw new Error(`No file at path "${path}".`);
  return bytes;
}

async function writeFile(path: string, contents: Uint8Array | string): Promise<void> {
  // IndexedDB would store the whole buffer beneath a view.
  const bytes =
    typeof contents === 'string' ? new TextEncoder().encode(contents) : contents.slice();
  await (await database).put('files', bytes, path);
}

async function deletePath(path: string): Promise<void> {
  const { store, done } = (await database).transaction('files', 'readwrite');
  await Promise.all([store.delete(path), store.delete(getDescendantRange(path)), done]);
}

/** Files in IndexedDB, by path. The origin private file system is many times slower for tiles. */
export const browserFileStore: FileStore = {
  readBytes,
  readText: async (path) => new TextDecoder().decode(await readBytes(path)),
  writeFile,
  moveFile: async (sourcePath, destinationPath) => {
    await writeFile(destinationPath, await readBytes(sourcePath));
    await deletePath(sourcePath);
  },
  deletePath,
  listDirectory: async (path) => {
    const filePaths = await (await database).getAllKeys('files', getDescendantRange(path));
    const names = filePaths.flatMap((filePath) => filePath.slice(path.length + 1).split('/', 1));
    return [...new Set(names)];
  },
  getFileSize: async (path) => (await (await database).get('files', path))?.length ?? null,
  getFreeBytes: async () => {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  getImageUri: async (path) => URL.createObjectURL(new Blob([await readBytes(path)])),
};
