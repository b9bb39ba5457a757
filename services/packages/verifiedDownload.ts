import type { DownloadOptions, FileStore } from '@/device/fileStore';

import { NetworkError } from '../api/errors';
import { REQUEST_TIMEOUT_MS } from '../api/timeout';
import type { Services } from '../services';
import { PackageError } from './errors';

interface RemoteFile {
  urlPath: string;
  sizeBytes: number;
  sha256: string;
  /** The caller must delete what a killed app leaves in this directory. */
  temporaryDirectory: string;
}

interface TemporaryFile {
  path: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** How often a file is requested, without delay, before a dropped connection is reported. */
const MAX_TRANSFER_ATTEMPTS = 3;

async function downloadWithRetries(
  files: FileStore,
  url: string,
  path: string,
  options: DownloadOptions,
): Promise<void> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await files.downloadFile(url, path, options);
    } catch (error) {
      if (options.signal.aborted || attempt === MAX_TRANSFER_ATTEMPTS) throw error;
    }
  }
}

/** Aborts after `REQUEST_TIMEOUT_MS` without a byte, or once the body exceeds `sizeBytes`. */
async function transferFile(
  { apiUrl, files }: Services,
  { urlPath, sizeBytes }: RemoteFile,
  path: string,
  { signal, onProgress }: DownloadOptions,
): Promise<void> {
  if (signal.aborted) throw new NetworkError('cancelled');
  const controller = new AbortController();
  let failure: Error = new NetworkError('unreachable');

  function abortTransfer(error: Error): void {
    failure = error;
    controller.abort();
  }
  const handleCancel = (): void => abortTransfer(new NetworkError('cancelled'));
  const handleTimeout = (): void => abortTransfer(new NetworkError('timeout'));
  let idleTimer = setTimeout(handleTimeout, REQUEST_TIMEOUT_MS);

  function handleProgress(receivedBytes: number): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(handleTimeout, REQUEST_TIMEOUT_MS);
    if (receivedBytes > sizeBytes) abortTransfer(new PackageError('mismatch'));
    else onProgress(receivedBytes);
  }

  signal.addEventListener('abort', handleCancel);
  try {
    const options = { signal: controller.signal, onProgress: handleProgress };
    await downloadWithRetries(files, apiUrl + urlPath, path, options);
  } catch {
    throw failure;
  } finally {
    clearTimeout(idleTimer);
    signal.removeEventListener('abort', handleCancel);
  }
}

/**
 * Downloads `remoteFile` to a temporary name, and calls `installFile` only if its size and SHA-256
 * match. The temporary file is deleted afterwards.
 */
export async function downloadVerifiedFile<Result>(
  services: Services,
  remoteFile: RemoteFile,
  options: DownloadOptions,
  installFile: (file: TemporaryFile) => Promise<Result>,
): Promise<Result> {
  const { files, generateUuid, computeSha256 } = services;
  const { sizeBytes, sha256, temporaryDirectory } = remoteFile;
  const path = `${temporaryDirectory}/${generateUuid()}.tmp`;
  try {
    await transferFile(services, remoteFile, path, options);
    const bytes = await files.readBytes(path);
    const isIntact = bytes.length === sizeBytes && (await computeSha256(bytes)) === sha256;
    if (!isIntact) throw new PackageError('mismatch');
    return await installFile({ path, bytes });
  } finally {
    // Garbage collection removes a temporary file that cannot be deleted now.
    await files.deletePath(path).catch(() => {});
  }
}
