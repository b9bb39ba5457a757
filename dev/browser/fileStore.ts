import type { FileStore } from '@/device/fileStore';

function splitPath(path: string): { directoryPath: string; name: string } {
  const index = path.lastIndexOf('/');
  return { directoryPath: path.slice(0, Math.max(index, 0)), name: path.slice(index + 1) };
}

async function openDirectory(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, { create });
  }
  return directory;
}

// Walking down to each tile takes six lookups. A handle only names a path, so it cannot go stale.
const directoriesByPath = new Map<string, FileSystemDirectoryHandle>();

async function readFile(path: string): Promise<File> {
  const { directoryPath, name } = splitPath(path);
  const directory = directoriesByPath.get(directoryPath) ?? (await openDirectory(directoryPath));
  directoriesByPath.set(directoryPath, directory);
  return (await directory.getFileHandle(name)).getFile();
}

async function writeStream(path: string, stream: ReadableStream<Uint8Array>): Promise<void> {
  const { directoryPath, name } = splitPath(path);
  const directory = await openDirectory(directoryPath, true);
  const file = await directory.getFileHandle(name, { create: true });
  await stream.pipeTo(await file.createWritable());
}

function ignoreMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

async function deletePath(path: string): Promise<void> {
  const { directoryPath, name } = splitPath(path);
  const directory = await openDirectory(directoryPath).catch(ignoreMissing);
  await directory?.removeEntry(name, { recursive: true }).catch(ignoreMissing);
}

/** Files in the origin private file system. */
export const browserFileStore: FileStore = {
  readBytes: async (path) => new Uint8Array(await (await readFile(path)).arrayBuffer()),
  readText: async (path) => (await readFile(path)).text(),
  writeFile: (path, contents) => writeStream(path, new Blob([contents.slice()]).stream()),
  moveFile: async (sourcePath, destinationPath) => {
    await writeStream(destinationPath, (await readFile(sourcePath)).stream());
    await deletePath(sourcePath);
  },
  deletePath,
  listDirectory: async (path) => {
    const directory = await openDirectory(path).catch(ignoreMissing);
    return directory ? Array.fromAsync(directory.keys()) : [];
  },
  getFileSize: async (path) => (await readFile(path).catch(ignoreMissing))?.size ?? null,
  getFreeBytes: async () => {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  getImageUri: async (path) => URL.createObjectURL(await readFile(path)),
};
