import { parseStoredPackage, type PackageContent } from '@ptarmigan/domain/downloads/storedPackage';
import { packageFileSchema, type PackageVersion } from '@ptarmigan/domain/packages/packageFile';
import * as v from 'valibot';

import type { DownloadOptions } from '@/device/fileStore';

import { yieldToEventLoop } from '../concurrency';
import type { Services } from '../services';
import { PackageError } from './errors';
import { getPackageDirectory, getPackageFilePath } from './paths';
import { downloadVerifiedFile } from './verifiedDownload';

function parsePackageText(text: string, expected: PackageVersion): PackageContent | null {
  try {
    return parseStoredPackage(text, expected);
  } catch {
    return null;
  }
}

/** Resolves to null if the file is missing or damaged. Rejects if it cannot be read. */
export async function readPackageFile(
  { files, computeSha256 }: Services,
  version: PackageVersion,
): Promise<PackageContent | null> {
  const path = getPackageFilePath(version);
  if ((await files.getFileSize(path)) !== version.sizeBytes) return null;
  if ((await computeSha256(await files.readBytes(path))) !== version.sha256) return null;
  // A second, native read avoids decoding megabytes of UTF-8 in JavaScript.
  return parsePackageText(await files.readText(path), version);
}

export function downloadPackageFile(
  services: Services,
  target: PackageVersion,
  options: DownloadOptions,
): Promise<PackageContent> {
  const { id, sizeBytes, sha256 } = target;
  // With the hash in the query, the server refuses the request instead of sending a newer file.
  const urlPath = `/regions/${id}/package?sha256=${sha256}`;
  const remoteFile = { urlPath, sizeBytes, sha256, temporaryDirectory: getPackageDirectory(id) };
  return downloadVerifiedFile(services, remoteFile, options, async ({ path }) => {
    const content = parsePackageText(await services.files.readText(path), target);
    await yieldToEventLoop();
    if (!content || !v.is(packageFileSchema, content.file)) {
      throw new PackageError('unsupported');
    }
    await services.files.moveFile(path, getPackageFilePath(target));
    return content;
  });
}
