import type { FileStore } from '@/device/fileStore';

const UNLIMITED_BYTES = 1e10;

interface MemoryFileStore extends FileStore {
  contents: Map<string, Buffer>;
  /** A write that would exceed this fails, as on a full disk. */
  capacityBytes: number;
}

/** An in-memory FileStore. Tests inspect it through `contents`. */
export function createMemoryFileStore(capacityBytes = UNLIMITED_BYTES): MemoryFileStore {
  const contents = new Map<string, Buffer>();

  function readFile(path: string) {
    const file = contents.get(path);
    if (!file) throw new Error(`No file at "${path}".`);
    return file;
  }

  function listDescendants(directory: string) {
    return [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  function getFreeBytes() {
    if (store.capacityBytes === UNLIMITED_BYTES) return UNLIMITED_BYTES;
    return [...contents.values()].reduce((total, file) => total - file.length, store.capacityBytes);
  }

  function writeFile(path: string, data: Buffer) {
    contents.delete(path);
    if (data.length > getFreeBytes()) throw new Error(`No space left for "${path}".`);
    contents.set(path, data);
  }

  const store: MemoryFileStore = {
    contents,
    capacityBytes,
    readBytes: async (path) => new Uint8Array(readFile(path)),
    readText: async (path) => readFile(path).toString(),
    writeFile: async (path, data) => writeFile(path, Buffer.from(data)),
    moveFile: async (sourcePath, destinationPath) => {
      contents.set(destinationPath, readFile(sourcePath));
      contents.delete(sourcePath);
    },
    deletePath: async (path) => {
      if (contents.delete(path)) return;
      for (const filePath of listDescendants(path)) contents.delete(filePath);
    },
    listDirectory: async (path) => {
      const names = listDescendants(path).map(
        (child) => child.slice(path.length + 1).split('/')[0]!,
      );
      return [...new Set(names)];
    },
    getFileSize: async (path) => contents.get(path)?.length ?? null,
    getFreeBytes: async () => getFreeBytes(),
    getImageUri: async (path) => `memory:///${path}`,
  };
  return store;
}
