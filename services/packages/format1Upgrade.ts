import {
  NEW_RECORD,
  OVERVIEW_RECORD,
  type DownloadRecord,
} from '@ptarmigan/domain/downloads/download';
import {
  convertFormat1Package,
  format1PackageSchema,
  format1VersionSchema,
} from '@ptarmigan/domain/packages/format1';
import {
  packageIdSchema,
  STATEWIDE_PACKAGE_ID,
  type PackageFile,
  type PackageVersion,
} from '@ptarmigan/domain/packages/packageFile';
import type { Part, SavePart } from '@ptarmigan/domain/packages/parts';
import * as v from 'valibot';

import type { FileStore } from '@/device/fileStore';

import type { Services } from '../services';
import { writeManifest, type Manifest } from './packageRecords';
import { TILE_DIRECTORY } from './partStore';
import type { PackageServices } from './tileFiles';

const POINTER_PREFIX = 'packages/installed/';
const POINTER_FORMAT = {
  version: 1,
  schema: v.object({ ...format1VersionSchema.entries, isDownloaded: v.boolean() }),
};
const DOWNLOAD_PREFIX = 'packages/download/';
const DOWNLOAD_FORMAT = {
  version: 1,
  schema: v.object({ target: format1VersionSchema, isPaused: v.boolean() }),
};

interface StoredPackage {
  installed: PackageVersion | null;
  /** Its finished download, or else an unfinished one. */
  download: { record: DownloadRecord; tileDirectory: string } | null;
}

/** Format 1 kept each package in `packages/<id>`. */
async function listPackageIds(files: FileStore): Promise<string[]> {
  return (await files.listDirectory('packages')).filter((name) => v.is(packageIdSchema, name));
}

async function readStoredPackage({ records }: Services, id: string): Promise<StoredPackage> {
  const pointer = await records.readRecord(POINTER_PREFIX + id, POINTER_FORMAT);
  const request = await records.readRecord(DOWNLOAD_PREFIX + id, DOWNLOAD_FORMAT);
  const installed = pointer.status === 'found' ? pointer.value : null;
  const unfinished = request.status === 'found' ? request.value : null;
  const version = installed?.isDownloaded ? installed : unfinished?.target;
  if (!version) return { installed, download: null };

  const { name, tileBytes, tileSetSha256 } = version;
  const isOverview = id === STATEWIDE_PACKAGE_ID;
  const record: DownloadRecord = {
    ...(isOverview ? OVERVIEW_RECORD : { ...NEW_RECORD, areaId: `region-${id}`, name }),
    state: unfinished?.isPaused ? 'paused' : 'requested',
    ...(version === installed && { state: 'finished', tileLists: [] }),
    unlistedTileBytes: tileBytes,
  };
  const tileDirectory = `packages/${id}/tiles/${tileSetSha256}`;
  return { installed, download: { record, tileDirectory } };
}

/** Null if the file is missing or damaged. */
async function convertPackage(
  { files, computeSha256 }: Services,
  { id, sha256, sizeBytes }: PackageVersion,
  savePart: SavePart,
): Promise<PackageFile | null> {
  const path = `packages/${id}/${sha256}.json`;
  if ((await files.getFileSize(path)) !== sizeBytes) return null;
  if ((await computeSha256(await files.readBytes(path))) !== sha256) return null;
  const file = v.parse(format1PackageSchema, JSON.parse(await files.readText(path)));
  return convertFormat1Package(file, savePart);
}

/** Builds and saves a manifest from what is stored in format 1, if anything. Deletes nothing. */
export async function convertFormat1Packages(services: PackageServices): Promise<Manifest> {
  const savePart: SavePart = async (bytes) => {
    const part = { sha256: await services.computeSha256(bytes), sizeBytes: bytes.length };
    if (!services.parts.hasParts([part])) await services.parts.writePart(part, bytes);
    return part;
  };
  const downloads = new Map([[OVERVIEW_RECORD.areaId, OVERVIEW_RECORD]]);
  const packages: PackageVersion[] = [];
  const regionFiles: Part[] = [];
  let publication: Manifest['publication'] = null;

  for (const id of await listPackageIds(services.files)) {
    const { installed, download } = await readStoredPackage(services, id);
    if (download) downloads.set(download.record.areaId, download.record);
    const file = installed && (await convertPackage(services, installed, savePart));
    if (!file) continue;
    packages.push(installed);
    if ('areas' in file) {
      const inherited = { previousDocuments: {}, movedLeafIds: [] };
      publication = { packages, regionFiles, statewide: file, ...inherited };
    } else {
      regionFiles.push(await savePart(new TextEncoder().encode(JSON.stringify(file))));
      if (download) download.record.leafIds = Object.keys(file.boundaries);
    }
  }

  const manifest = { publication, downloads: [...downloads.values()], hasUnusedTiles: false };
  await writeManifest(services, manifest);
  return manifest;
}

async function moveTiles(files: FileStore, source: string, destination: string): Promise<void> {
  for (const name of await files.listDirectory(source)) {
    const paths = [`${source}/${name}`, `${destination}/${name}`] as const;
    if (name.endsWith('.png')) await files.moveFile(...paths);
    else if (name !== 'markers') await moveTiles(files, ...paths);
  }
}

/** Moves format 1 tiles to the shared directory, and deletes the rest. False if there was none. */
export async function moveFormat1Tiles(services: Services): Promise<boolean> {
  const { files, records } = services;
  const packageIds = await listPackageIds(files);
  for (const id of packageIds) {
    const { download } = await readStoredPackage(services, id);
    if (download) await moveTiles(files, download.tileDirectory, TILE_DIRECTORY);
    await records.deleteRecords([POINTER_PREFIX + id, DOWNLOAD_PREFIX + id]);
    await files.deletePath(`packages/${id}`);
  }
  return packageIds.length > 0;
}
