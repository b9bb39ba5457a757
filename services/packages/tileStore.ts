import { formatTilePath } from '@ptarmigan/domain/map/tileGrid';
import {
  doBlocksOverlap,
  listBlockTiles,
  type TileBundle,
} from '@ptarmigan/domain/packages/tileBundle';
import { unzipSync } from 'fflate';

import { FailureError } from '../failure';
import type { Services } from '../services';
import { refreshIndex } from './directoryIndex';
import { createTimeSlicer } from './timeSlicing';
import { fetchPart } from './transfers';

/** Holds `z/x/y.png` for the overview and every download. */
export const TILE_DIRECTORY = 'packages/tiles';
const MARKER_DIRECTORY = `${TILE_DIRECTORY}/markers`;

/** Unpacked bundles. Each has a marker: an empty file that is named after it and written last. */
export interface TileStore {
  refreshIndex: () => Promise<void>;
  listBundles: () => TileBundle[];
  filterMissing: (bundles: TileBundle[]) => TileBundle[];
  /** Whether the bundle's block has tiles, of this version or another. */
  hasBlock: (bundle: TileBundle) => boolean;
  /** Replaces the tiles of the bundle's block in place. */
  downloadBundle: (bundle: TileBundle, signal: AbortSignal) => Promise<void>;
  /** Reads the block's tiles, and marks the bundle as held only if they match its hash. */
  verifyBundle: (bundle: TileBundle) => Promise<void>;
  /** Deletes every tile outside the blocks of `keptBundles`. */
  deleteOtherTiles: (keptBundles: TileBundle[]) => Promise<void>;
}

function getMarkerPath({ sha256, tilesSha256, sizeBytes, block }: TileBundle): string {
  const { z, x, y, width, height } = block;
  return `${MARKER_DIRECTORY}/${[sha256, tilesSha256, sizeBytes, z, x, y, width, height].join('-')}`;
}

function parseMarkerName(name: string): TileBundle | null {
  const [sha256 = '', tilesSha256 = '', ...fields] = name.split('-');
  const [sizeBytes = 0, z = 0, x = 0, y = 0, width = 0, height] = fields.map(Number);
  return height ? { sha256, tilesSha256, sizeBytes, block: { z, x, y, width, height } } : null;
}

function listTileNames({ block }: TileBundle): string[] {
  return listBlockTiles(block).map(formatTilePath);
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

export function createTileStore(services: Services): TileStore {
  const { files, computeSha256 } = services;
  const index = new Map<string, TileBundle>();
  const yieldIfDue = createTimeSlicer();

  function listOverlappingBundles({ block }: TileBundle): TileBundle[] {
    return [...index.values()].filter((held) => doBlocksOverlap(held.block, block));
  }

  async function writeMarker(bundle: TileBundle): Promise<void> {
    await files.writeFile(getMarkerPath(bundle), '');
    index.set(bundle.sha256, bundle);
  }

  async function deleteMarker(bundle: TileBundle): Promise<void> {
    await files.deletePath(getMarkerPath(bundle));
    index.delete(bundle.sha256);
    await yieldIfDue();
  }

  async function hasTile(name: string): Promise<boolean> {
    return (await files.getFileSize(`${TILE_DIRECTORY}/${name}`)) !== null;
  }

  /** Empty if there is no such tile. */
  async function readTile(name: string): Promise<Uint8Array> {
    return (await hasTile(name)) ? files.readBytes(`${TILE_DIRECTORY}/${name}`) : new Uint8Array();
  }

  async function listChildren(name: string): Promise<string[]> {
    const children = await files.listDirectory(`${TILE_DIRECTORY}/${name}`);
    return children.map((child) => `${name}/${child}`);
  }

  return {
    refreshIndex: () => refreshIndex(files, MARKER_DIRECTORY, index, parseMarkerName),
    listBundles: () => [...index.values()],
    filterMissing: (bundles) => bundles.filter(({ sha256 }) => !index.has(sha256)),
    hasBlock: (bundle) => index.has(bundle.sha256) || listOverlappingBundles(bundle).length > 0,
    downloadBundle: async (bundle, signal) => {
      const tiles = unzipSync(await fetchPart(services, bundle, { signal }), {
        filter: ({ compression }) => {
          // A compressed entry could expand to any size.
          if (compression !== 0) throw new FailureError('unsupported');
          return true;
        },
      });
      for (const replaced of listOverlappingBundles(bundle)) await deleteMarker(replaced);
      // Paths come from the block, never from the names in the zip.
      for (const name of listTileNames(bundle)) {
        if (tiles[name]) await files.writeFile(`${TILE_DIRECTORY}/${name}`, tiles[name]);
        else if (await hasTile(name)) await files.deletePath(`${TILE_DIRECTORY}/${name}`);
        await yieldIfDue();
      }
      await writeMarker(bundle);
    },
    verifyBundle: async (bundle) => {
      const tiles = await Promise.all(listTileNames(bundle).map(readTile));
      await yieldIfDue();
      const isIntact = (await computeSha256(concatenateBytes(tiles))) === bundle.tilesSha256;
      if (!isIntact) await deleteMarker(bundle);
      else if (!index.has(bundle.sha256)) await writeMarker(bundle);
    },
    deleteOtherTiles: async (keptBundles) => {
      const keptNames = new Set(keptBundles.flatMap(listTileNames));
      for (const bundle of [...index.values()]) {
        if (!listTileNames(bundle).every((name) => keptNames.has(name))) await deleteMarker(bundle);
      }
      const zooms = (await files.listDirectory(TILE_DIRECTORY)).filter((name) =>
        /^\d+$/.test(name),
      );
      // One column at a time, because a recursive delete blocks a phone's UI.
      for (const column of (await Promise.all(zooms.map(listChildren))).flat()) {
        const names = await listChildren(column);
        const unusedNames = names.filter((name) => !keptNames.has(name));
        for (const name of unusedNames.length === names.length ? [column] : unusedNames) {
          await files.deletePath(`${TILE_DIRECTORY}/${name}`);
        }
        await yieldIfDue();
      }
    },
  };
}
