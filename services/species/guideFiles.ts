import { integerSchema, parseItems, parseOrNull } from '@ptarmigan/domain/schemas';
import {
  getImageUrlPath,
  guideSchema,
  guideVersionSchema,
  listDistinctImages,
  type Guide,
  type Species,
  type SpeciesImage,
} from '@ptarmigan/domain/species/guide';
import * as v from 'valibot';

import type { FileStore } from '@/device/fileStore';

import { fetchPart, transferEach } from '../packages/transfers';
import { parseJson } from '../parseJson';
import type { Services } from '../services';

interface GuideText extends Guide {
  /** How many species need a newer app, and are left out. */
  unknownCount: number;
}

export interface InstalledGuide extends GuideText {
  /** By SHA-256. An image whose file is missing or truncated has no entry. */
  imageUris: Map<string, string>;
  hasAllImages: boolean;
}

const GUIDE_DIRECTORY = 'species';

/** Stored as received, so that an updated app can read a species that this one leaves out. */
const rawGuideSchema = v.object({ ...guideVersionSchema.entries, species: v.array(v.unknown()) });

/** The pointer names the installed version, and how many files it has once it is whole. */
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

function parseGuide({ version, species }: v.InferOutput<typeof rawGuideSchema>): GuideText {
  const { items, unknownItems } = parseItems(guideSchema.entries.species.item, species);
  return { version, species: items, unknownCount: unknownItems.length };
}

/** Null if the file is missing or damaged. */
async function readGuideText(files: FileStore, version: string): Promise<GuideText | null> {
  const path = getTextPath(version);
  if ((await files.getFileSize(path)) === null) return null;
  const rawGuide = parseOrNull(rawGuideSchema, parseJson(await files.readText(path)));
  return rawGuide && parseGuide(rawGuide);
}

async function hasImageFile(files: FileStore, image: SpeciesImage): Promise<boolean> {
  return (await files.getFileSize(getImagePath(image))) === image.sizeBytes;
}

async function downloadImage(services: Services, image: SpeciesImage): Promise<void> {
  if (await hasImageFile(services.files, image)) return;
  const bytes = await fetchPart(services, image, { path: getImageUrlPath(image) });
  await services.files.writeFile(getImagePath(image), bytes);
}

export async function deleteDamagedImages(
  { files, computeSha256 }: Services,
  species: Species[],
): Promise<void> {
  for (const image of listDistinctImages(species)) {
    if (!(await hasImageFile(files, image))) continue;
    const sha256 = await computeSha256(await files.readBytes(getImagePath(image)));
    if (sha256 !== image.sha256) await files.deletePath(getImagePath(image));
  }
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

/**
 * Installs the server's guide, fetching only the images that the phone lacks. A first guide is
 * readable before its images arrive. An update takes the old guide's place only once it is whole.
 */
export async function installGuide(
  services: Services,
  onChange: () => Promise<void>,
): Promise<void> {
  const { api, files, records } = services;
  const rawGuide = await api.sendRequest({
    method: 'GET',
    path: '/species',
    responseSchema: rawGuideSchema,
  });
  const { version, species } = parseGuide(rawGuide);
  const images = listDistinctImages(species);
  const paths = [getTextPath(version), ...images.map(getImagePath)];

  async function writePointer(): Promise<void> {
    await records.writeRecord(POINTER_KEY, POINTER_FORMAT, { version, fileCount: paths.length });
    await onChange();
  }

  // `writeFile` is not atomic, so a repair must not rewrite text that is intact.
  const hasReadableGuide = (await readInstalledGuide(services)) !== null;
  if (!(await readGuideText(files, version))) {
    await files.writeFile(getTextPath(version), JSON.stringify(rawGuide));
  }
  if (!hasReadableGuide) await writePointer();
  await transferEach(images, (image) => downloadImage(services, image));
  await writePointer();
  await deleteUnreferencedFiles(files, paths);
}
