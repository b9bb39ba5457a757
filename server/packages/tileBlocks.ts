import { formatTilePath } from '@ptarmigan/domain/map/tileGrid';
import { MAX_PART_BYTES } from '@ptarmigan/domain/packages/parts';
import {
  listBlockTiles,
  MAX_BLOCK_SIZE,
  type TileBlock,
} from '@ptarmigan/domain/packages/tileBundle';

import type { TileRow } from './tables';

export interface TileGroup {
  block: TileBlock;
  /** In `listBlockTiles` order, and never empty. */
  tiles: TileRow[];
}

const ZIP_FOOTER_BYTES = 22;
/** The local header and the central directory record, each of which also holds the entry's name. */
const ZIP_ENTRY_HEADER_BYTES = 30 + 46;

function measureZip(tiles: TileRow[]): number {
  return tiles.reduce(
    (total, tile) =>
      total + ZIP_ENTRY_HEADER_BYTES + 2 * formatTilePath(tile).length + tile.sizeBytes,
    ZIP_FOOTER_BYTES,
  );
}

function halveBlock(block: TileBlock): TileBlock[] {
  if (block.width > block.height) {
    const half = { ...block, width: block.width / 2 };
    return [half, { ...half, x: half.x + half.width }];
  }
  const half = { ...block, height: block.height / 2 };
  return [half, { ...half, y: half.y + half.height }];
}

/**
 * Cuts each zoom's grid into fixed blocks, and halves each until its zip fits in a part. A tile
 * that changes therefore changes no bundle outside its own block.
 */
export function groupTilesByBlock(allTiles: TileRow[]): TileGroup[] {
  const tilesByPath = new Map(allTiles.map((tile) => [formatTilePath(tile), tile]));

  function splitBlock(block: TileBlock): TileGroup[] {
    const tiles = listBlockTiles(block).flatMap(
      (address) => tilesByPath.get(formatTilePath(address)) ?? [],
    );
    if (tiles.length === 0) return [];
    if (tiles.length === 1 || measureZip(tiles) <= MAX_PART_BYTES) return [{ block, tiles }];
    return halveBlock(block).flatMap(splitBlock);
  }

  const blocksByPath = new Map<string, TileBlock>();
  for (const { z, x, y } of allTiles) {
    const corner = { z, x: x - (x % MAX_BLOCK_SIZE), y: y - (y % MAX_BLOCK_SIZE) };
    const block = { ...corner, width: MAX_BLOCK_SIZE, height: MAX_BLOCK_SIZE };
    blocksByPath.set(formatTilePath(corner), block);
  }
  return [...blocksByPath.values()].flatMap(splitBlock);
}
