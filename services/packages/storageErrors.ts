import type { FileStore } from '@/device/fileStore';

import { StorageError } from '../storage/recordStore';

function convertErrors<Parameters extends unknown[], Result>(
  kind: 'read' | 'write',
  operation: (...parameters: Parameters) => Promise<Result>,
): (...parameters: Parameters) => Promise<Result> {
  return (...parameters) =>
    operation(...parameters).catch((cause: unknown) => {
      throw new StorageError(kind, cause);
    });
}

/** Wraps `files` so that a failed disk operation rejects with a StorageError, as records do. */
export function addStorageErrors(files: FileStore): FileStore {
  return {
    ...files,
    readBytes: convertErrors('read', files.readBytes),
    readText: convertErrors('read', files.readText),
    listDirectory: convertErrors('read', files.listDirectory),
    getFileSize: convertErrors('read', files.getFileSize),
    getFreeBytes: convertErrors('read', files.getFreeBytes),
    writeFile: convertErrors('write', files.writeFile),
    moveFile: convertErrors('write', files.moveFile),
    deletePath: convertErrors('write', files.deletePath),
  };
}
