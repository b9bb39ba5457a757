import * as v from 'valibot';

import type { TileAddress } from '../map/tileGrid';
import { integerSchema } from '../schemas';
import { partSchema, sha256Schema } from './parts';

/** Every block lies within one cell of a fixed grid, which is this many tiles wide and high. */
export const MAX_BLOCK_SIZE = 8;

/** A rectangle of one zoom's grid. `x` and `y` address its northwest tile. */
const tileBlockSchema = v.object({
  z: integerSchema,
  x: integerSchema,
  y: integerSchema,
  width: integerSchema,
  height: integerSchema,
});
export type TileBlock = v.InferOutput<typeof tileBlockSchema>;

/** An uncompressed zip of every published tile in `block`, each named `z/x/y.png`. */
export const tileBundleSchema = v.object({
  ...partSchema.entries,
  block: tileBlockSchema,
  /** The hash of the tiles joined in `listBlockTiles` order, which verifies them once unpacked. */
  tilesSha256: sha256Schema,
});
export type TileBundle = v.InferOutput<typeof tileBundleSchema>;

/** Every address in the block, by column. A published map need not have a tile at each. */
export function listBlockTiles({ z, x, y, width, height }: TileBlock): TileAddress[] {
  return Array.from({ length: width * height }, (_, index) => ({
    z,
    x: x + Math.floor(index / height),
    y: y + (index % height),
  }));
}

export function doBlocksOverlap(left: TileBlock, right: TileBlock): boolean {
  return (
    left.z === right.z &&
    left.x < right.x + right.width &&
    right.x < left.x + left.width &&
    left.y < right.y + right.height &&
    right.y < left.y + left.height
  );
}

function getCellKey({ z, x, y }: TileBlock): string {
  return `${z}/${Math.floor(x / MAX_BLOCK_SIZE)}/${Math.floor(y / MAX_BLOCK_SIZE)}`;
}

/** Those of `bundles` that overlap none of `heldBundles`. Runs in linear time. */
export function filterUncoveredBundles(
  bundles: TileBundle[],
  heldBundles: TileBundle[],
): TileBundle[] {
  if (bundles.length === 0) return [];
  const blocksByCell = new Map<string, TileBlock[]>();
  for (const { block } of heldBundles) {
    const key = getCellKey(block);
    blocksByCell.set(key, [...(blocksByCell.get(key) ?? []), block]);
  }
  return bundles.filter(
    ({ block }) =>
      !blocksByCell.get(getCellKey(block))?.some((held) => doBlocksOverlap(held, block)),
  );
}
