import { concatBytes } from '@noble/hashes/utils.js';
import { formatTilePath } from '@ptarmigan/domain/map/tileGrid';
import {
  doBlocksOverlap,
  listBlockTiles,
  type TileBundle,
} from '@ptarmigan/domain/packages/tileBundle';
import { unzipSync } from 'fflate';

import type { FileStore } from '@/device/fileStore';

import { FailureError } from '../failure';
import type { Services } from '../services';
import { TILE_DIRECTORY, type PartStore } from './partStore';
import { yieldIfDue } from './timeSlicing';
import { fetchPart } from './transfers';

export interface PackageServices extends Services {
  parts: PartStore;
}

function listTileNames({ block }: TileBundle): string[] {
  return listBlockTiles(block).map(formatTilePath);
}

async function hasTile(files: FileStore, name: string): Promise<boolean> {
  return (await files.getFileSize(`${TILE_DIRECTORY}/${name}`)) !== null;
}

/** Replaces the tiles of the bundle's block in place. */
export async function downloadBundle(
  services: PackageServices,
  bundle: TileBundle,
  signal: AbortSignal,
): Promise<void> {
  const { files, parts } = services;
  const tiles = unzipSync(await fetchPart(services, bundle, { signal }), {
    filter: ({ compression }) => {
      // A compressed entry could expand to any size.
      if (compression !== 0) throw new FailureError('unsupported');
      return true;
    },
  });
  const replaced = parts.listBundles().filter(({ block }) => doBlocksOverlap(block, bundle.block));
  await parts.deleteParts(replaced);
  // Paths come from the block, never from the names in the zip.
  for (const name of listTileNames(bundle)) {
    if (tiles[name]) await files.writeFile(`${TILE_DIRECTORY}/${name}`, tiles[name]);
    else if (await hasTile(files, name)) await files.deletePath(`${TILE_DIRECTORY}/${name}`);
    await yieldIfDue();
  }
  await parts.writePart(bundle, '');
}

/** Reads the block's tiles, and marks the bundle as held only if they match its hash. */
export async function verifyBundle(services: PackageServices, bundle: TileBundle): Promise<void> {
  const { files, parts, computeSha256 } = services;
  const reads = listTileNames(bundle).map(async (name) =>
    (await hasTile(files, name)) ? files.readBytes(`${TILE_DIRECTORY}/${name}`) : new Uint8Array(),
  );
  const sha256 = await computeSha256(concatBytes(...(await Promise.all(reads))));
  if (sha256 !== bundle.tilesSha256) await parts.deleteParts([bundle]);
  else if (!parts.hasParts([bundle])) await parts.writePart(bundle, '');
  await yieldIfDue();
}

/** Deletes every tile outside the blocks of `keptBundles`. */
export async function deleteOtherTiles(
  { files, parts }: PackageServices,
  keptBundles: TileBundle[],
): Promise<void> {
  async function listChildren(name: string): Promise<string[]> {
    const children = await files.listDirectory(`${TILE_DIRECTORY}/${name}`);
    return children.map((child) => `${name}/${child}`);
  }

  const keptNames = new Set(keptBundles.flatMap(listTileNames));
  const isUnused = (name: string): boolean => !keptNames.has(name);
  await parts.deleteParts(parts.listBundles().filter((held) => listTileNames(held).some(isUnused)));
  const zooms = (await files.listDirectory(TILE_DIRECTORY)).filter((name) => /^\d+$/.test(name));
  // One column at a time, because a recursive delete blocks a phone's UI.
  for (const column of (await Promise.all(zooms.map(listChildren))).flat()) {
    const names = await listChildren(column);
    for (const name of names.every(isUnused) ? [column] : names.filter(isUnused)) {
      await files.deletePath(`${TILE_DIRECTORY}/${name}`);
    }
    await yieldIfDue();
  }
}
