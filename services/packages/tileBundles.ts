import {
  sha256Schema,
  type PackageVersion,
  type TileBundle,
} from '@ptarmigan/domain/packages/packageFile';
import { integerSchema, parseOrNull } from '@ptarmigan/domain/schemas';
import { strFromU8, unzipSync } from 'fflate';
import * as v from 'valibot';

import type { DownloadOptions, FileStore } from '@/device/fileStore';

import { parseJson } from '../parseJson';
import type { Services } from '../services';
import { PackageError } from './errors';
import { getMarkerDirectory, getPackageDirectory, getTileDirectory } from './paths';
import { createTimeSlicer } from './timeSlicing';
import { downloadVerifiedFile } from './verifiedDownload';

const TILE_NAME_PATTERN = /^\d+\/\d+\/\d+\.png$/;

/** Written after a bundle's last tile. `tilesSha256` covers the tiles in `tileNames` order. */
const markerSchema = v.object({
  bundleBytes: integerSchema,
  tileNames: v.array(v.pipe(v.string(), v.regex(TILE_NAME_PATTERN))),
  tilesSha256: sha256Schema,
});
type Marker = v.InferOutput<typeof markerSchema>;

function getMarkerPath(version: PackageVersion, bundleSha256: string): string {
  return `${getMarkerDirectory(version)}/${bundleSha256}`;
}

/** Resolves to null if the marker is missing or was only partly written. */
async function readMarker(files: FileStore, path: string): Promise<Marker | null> {
  if ((await files.getFileSize(path)) === null) return null;
  // Read as bytes, because iOS reports damaged text as a failed read.
  const text = strFromU8(await files.readBytes(path));
  return parseOrNull(markerSchema, parseJson(text));
}

function concatenateBytes(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Entry names become paths, so a bundle with anything but its stored z/x/y tiles is refused. */
function extractTiles(zipBytes: Uint8Array, tileCount: number): Record<string, Uint8Array> {
  const tiles = unzipSync(zipBytes, {
    filter: ({ name, compression }) => {
      if (compression !== 0 || !TILE_NAME_PATTERN.test(name)) throw new PackageError('unsupported');
      return true;
    },
  });
  if (Object.keys(tiles).length !== tileCount) throw new PackageError('unsupported');
  return tiles;
}

export function downloadBundle(
  services: Services,
  target: PackageVersion,
  { sha256, sizeBytes, tileCount }: TileBundle,
  options: DownloadOptions,
): Promise<void> {
  const { files, computeSha256 } = services;
  const urlPath = `/packages/bundles/${sha256}`;
  const temporaryDirectory = getPackageDirectory(target.id);
  const remoteFile = { urlPath, sizeBytes, sha256, temporaryDirectory };
  return downloadVerifiedFile(services, remoteFile, options, async ({ bytes }) => {
    const tiles = extractTiles(bytes, tileCount);
    const yieldIfDue = createTimeSlicer();
    for (const [name, tile] of Object.entries(tiles)) {
      await files.writeFile(`${getTileDirectory(target)}/${name}`, tile);
      await yieldIfDue();
    }
    const marker: Marker = {
      bundleBytes: sizeBytes,
      tileNames: Object.keys(tiles),
      tilesSha256: await computeSha256(concatenateBytes(Object.values(tiles))),
    };
    await files.writeFile(getMarkerPath(target, sha256), JSON.stringify(marker));
  });
}

async function verifyBundle(
  { files, computeSha256 }: Services,
  version: PackageVersion,
  bundle: TileBundle,
): Promise<boolean> {
  const marker = await readMarker(files, getMarkerPath(version, bundle.sha256));
  if (!marker) return false;
  const tilePaths = marker.tileNames.map((name) => `${getTileDirectory(version)}/${name}`);
  const sizes = await Promise.all(tilePaths.map((path) => files.getFileSize(path)));
  if (sizes.includes(null)) return false;
  const tiles = await Promise.all(tilePaths.map((path) => files.readBytes(path)));
  return (await computeSha256(concatenateBytes(tiles))) === marker.tilesSha256;
}

/** Reads every tile back, because a power loss can keep a marker and lose the tiles before it. */
export async function findMissingBundles(
  services: Services,
  version: PackageVersion,
  bundles: TileBundle[],
): Promise<TileBundle[]> {
  const missingBundles: TileBundle[] = [];
  const yieldIfDue = createTimeSlicer();
  for (const bundle of bundles) {
    if (!(await verifyBundle(services, version, bundle))) missingBundles.push(bundle);
    await yieldIfDue();
  }
  return missingBundles;
}

/** The size of the bundles that have no marker. It reads no tile. */
export async function measureMissingTileBytes(
  files: FileStore,
  target: PackageVersion,
): Promise<number> {
  let missingBytes = target.tileBytes;
  for (const name of await files.listDirectory(getMarkerDirectory(target))) {
    missingBytes -= (await readMarker(files, getMarkerPath(target, name)))?.bundleBytes ?? 0;
  }
  return missingBytes;
}
