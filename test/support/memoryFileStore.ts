import type { FileStore } from '@/device/fileStore';

/** An in-memory FileStore that downloads over real HTTP. Tests inspect it through `contents`. */
export function createMemoryFileStore(
  capacityBytes = 1e10,
): FileStore & { contents: Map<string, Buffer> } {
  const contents = new Map<string, Buffer>();

  function readFile(path: string) {
    const file = contents.get(path);
    if (!file) throw new Error(`No file at "${path}".`);
    return file;
  }

  function listDescendants(directory: string) {
    return [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    contents,
    readBytes: async (path) => new Uint8Array(readFile(path)),
    readText: async (path) => readFile(path).toString(),
    writeFile: async (path, data) => {
      contents.set(path, Buffer.from(data));
    },
    moveFile: async (sourcePath, destinationPath) => {
      contents.set(destinationPath, readFile(sourcePath));
      contents.delete(sourcePath);
    },
    deletePath: async (path) => {
      for (const filePath of [path, ...listDescendants(path)]) contents.delete(filePath);
    },
    listDirectory: async (path) => {
      const names = listDescendants(path).map(
        (child) => child.slice(path.length + 1).split('/')[0],
      );
      return [...new Set(names)];
    },
    getFileSize: async (path) => contents.get(path)?.length ?? null,
    getFreeBytes: async () =>
      [...contents.values()].reduce((freeBytes, file) => freeBytes - file.length, capacityBytes),
    getImageUri: async (path) => `memory:///${path}`,
    downloadFile: async (url, path, { signal, onProgress }) => {
      const response = await fetch(url, { signal });
      if (!response.ok || !response.body)
        throw new Error(`GET ${url} answered ${response.status}.`);
      contents.set(path, Buffer.alloc(0));
      for await (const chunk of response.body) {
        contents.set(path, Buffer.concat([readFile(path), chunk]));
        onProgress(readFile(path).length);
      }
    },
  };
}
