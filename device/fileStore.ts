/**
 * Durable files. Paths are relative to the app's documents directory, which can move between
 * launches, and are separated by "/". Functions that write create missing parent directories.
 */
export interface FileStore {
  /** Both reject if the file is missing. */
  readBytes: (path: string) => Promise<Uint8Array<ArrayBuffer>>;
  readText: (path: string) => Promise<string>;
  /** Not atomic: an interrupted write can leave a partial file. */
  writeFile: (path: string, contents: Uint8Array | string) => Promise<void>;
  /** Replaces an existing destination, but not atomically. */
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath: (path: string) => Promise<void>;
  /** The names of a directory's entries; empty if the directory is missing. */
  listDirectory: (path: string) => Promise<string[]>;
  /** Null if the file is missing. */
  getFileSize: (path: string) => Promise<number | null>;
  getFreeBytes: () => Promise<number>;
  /** A URI for `<Image>`, valid until the app restarts. Never store it. */
  getImageUri: (path: string) => Promise<string>;
}
