import { integerSchema, parseOrNull } from '@ptarmigan/domain/schemas';
import {
  getImageUrlPath,
  guideSchema,
  guideVersionSchema,
  listDistinctImages,
  type Guide,
  type SpeciesImage,
} from '@ptarmigan/domain/species/guide';
import * as v from 'valibot';

import type { FileStore } from '@/device/fileStore';

import { downloadVerifiedFile } from '../packages/verifiedDownload';
import { parseJson } from '../parseJson';
import type { Services } from '../services';

export interface InstalledGuide extends Guide {
  /** By SHA-256. An image whose file is missing or truncated has no entry. */
  imageUris: Map<string, string>;
  hasAllImages: boolean;
}

const GUIDE_DIRECTORY = 'species';

/** The pointer names the installed version. It is written only after all of that version's files. */
const POINTER_KEY = 'species/pointer';
const POINTER_FORMAT = {
  version: 1,
  schema: v.object({ ...guideVersionSchema.entries, fileCount: integerSchema }),
};

function getTextPath(version: string): string {
  return `${GUIDE_DIRECTORY}/${version}.json`;
}

function getImagePath({ sha256, format }: SpeciesImage): string {
  return `${GUIDE_DIRECTORY}/${sha256}.${format}`;
}

/** Null if the file is missing or damaged. */
async function readGuideText(files: FileStore, version: string): Promise<Guide | null> {
  const path = getTextPath(version);
  if ((await files.getFileSize(path)) === null) return null;
  return parseOrNull(guideSchema, parseJson(await files.readText(path)));
}

async function hasImageFile(files: FileStore, image: SpeciesImage): Promise<boolean> {
  return (await files.getFileSize(getImagePath(image))) === image.sizeBytes;
}

function downloadImage(services: Services, image: SpeciesImage): Promise<void> {
  const { sha256, sizeBytes } = image;
  return downloadVerifiedFile(
    services,
    { temporaryDirectory: GUIDE_DIRECTORY, urlPath: getImageUrlPath(image), sha256, sizeBytes },
    { signal: new AbortController().signal, onProgress: () => {} },
    ({ path }) => services.files.moveFile(path, getImagePath(image)),
  );
}

async function deleteUnreferencedFiles(files: FileStore, referencedPaths: string[]): Promise<void> {
  for (const name of await files.listDirectory(GUIDE_DIRECTORY)) {
    const path = `${GUIDE_DIRECTORY}/${name}`;
    if (!referencedPaths.includes(path)) await files.deletePath(path);
  }
}

/** Null if no guide is installed or its text is damaged. */
export async function readInstalledGuide({
  files,
  records,
}: Services): Promise<InstalledGuide | null> {
  const pointer = await records.readRecord(POINTER_KEY, POINTER_FORMAT);
  if (pointer.status !== 'found') return null;
  const guide = await readGuideText(files, pointer.value.version);
  if (!guide) return null;

  const images = listDistinctImages(guide.species);
  const imageUris = new Map<string, string>();
  await Promise.all(
    images.map(async (image) => {
      if (!(await hasImageFile(files, image))) return;
      imageUris.set(image.sha256, await files.getImageUri(getImagePath(image)));
    }),
  );
  return { ...guide, imageUris, hasAllImages: imageUris.size === images.length };
}

/** Whether the server's version is installed. Reads no file, and makes at most one small request. */
export async function isGuideCurrent({ api, files, records }: Services): Promise<boolean> {
  const pointer = await records.readRecord(POINTER_KEY, POINTER_FORMAT);
  const fileNames = await files.listDirectory(GUIDE_DIRECTORY);
  if (pointer.status !== 'found' || fileNames.length !== pointer.value.fileCount) return false;
  const { version } = await api.sendRequest({
    method: 'GET',
    path: '/species/version',
    responseSchema: guideVersionSchema,
  });
  return version === pointer.value.version;
}

/** Installs the server's guide, fetching only the images that the phone lacks. */
export async function installGuide(services: Services): Promise<void> {
  const { api, files, records } = services;
  const guide = await api.sendRequest({
    method: 'GET',
    path: '/species',
    responseSchema: guideSchema,
  });
  const { version } = guide;
  const images = listDistinctImages(guide.species);
  for (const image of images) {
    if (!(await hasImageFile(files, image))) await downloadImage(services, image);
  }
  // `writeFile` is not atomic, so a repair must not rewrite text that is intact.
  if (!(await readGuideText(files, version))) {
    await files.writeFile(getTextPath(version), JSON.stringify(guide));
  }

  const paths = [getTextPath(version), ...images.map(getImagePath)];
  await records.writeRecord(POINTER_KEY, POINTER_FORMAT, { version, fileCount: paths.length });
  await deleteUnreferencedFiles(files, paths);
}
