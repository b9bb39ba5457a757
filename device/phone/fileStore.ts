import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../fileStore';

// The documents directory, because the system may purge the cache directory.
function getFile(path: string): File {
  return new File(Paths.document, path);
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, path);
}

/** No native write or move creates the parent directories. */
function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const phoneFileStore: FileStore = {
  readBytes: async (path) => getFile(path).bytes(),
  readText: async (path) => getFile(path).text(),
  writeFile: async (path, contents) => prepareDestination(path).write(contents),
  moveFile: async (sourcePath, destinationPath) =>
    getFile(sourcePath).move(prepareDestination(destinationPath), { overwrite: true }),
  deletePath: async (path) => {
    [getFile(path), getDirectory(path)].find(({ exists }) => exists)?.delete();
  },
  listDirectory: async (path) => {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  // On iOS, `file.size` is null after a failed read as well as for a missing file; `info` throws.
  getFileSize: async (path) => getFile(path).info().size ?? null,
  getFreeBytes: async () => {
    // iOS returns null, despite the declared type, if the volume's attributes cannot be read.
    const freeBytes = Paths.availableDiskSpace as number | null;
    if (freeBytes === null) throw new Error('Paths.availableDiskSpace is null.');
    return freeBytes;
  },
  getImageUri: async (path) => getFile(path).uri,
};
