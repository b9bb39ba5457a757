import type { TileAddress } from '@ptarmigan/domain/map/tileGrid';

import { METATILE_SIDE_TILES } from './metatiles';
import { TILE_PIXELS } from './style';

export const BYTES_PER_PIXEL = 4;
/** A metatile is drawn with the adjacent pixels of its neighbours, for `blendTileEdges`. */
export const MARGIN_PIXELS = 1;
export const CANVAS_PIXELS = METATILE_SIDE_TILES * TILE_PIXELS + 2 * MARGIN_PIXELS;
const ROW_BYTES = CANVAS_PIXELS * BYTES_PER_PIXEL;

/** Gives the pixels at the two byte offsets their mean colour. */
function averagePixels(pixels: Buffer, firstOffset: number, secondOffset: number): void {
  for (let channel = 0; channel < BYTES_PER_PIXEL; channel++) {
    const sum = pixels.readUInt8(firstOffset + channel) + pixels.readUInt8(secondOffset + channel);
    const mean = Math.round(sum / 2);
    pixels[firstOffset + channel] = mean;
    pixels[secondOffset + channel] = mean;
  }
}

/**
 * A map view enlarges each tile by itself, so any difference between the pixels on the two sides of
 * an edge becomes a seam. This makes those pixels equal.
 */
export function blendTileEdges(pixels: Buffer): void {
  for (let edgeIndex = 0; edgeIndex <= METATILE_SIDE_TILES; edgeIndex++) {
    const edge = MARGIN_PIXELS + edgeIndex * TILE_PIXELS;
    for (let row = 0; row < CANVAS_PIXELS; row++) {
      const offset = row * ROW_BYTES + edge * BYTES_PER_PIXEL;
      averagePixels(pixels, offset - BYTES_PER_PIXEL, offset);
    }
    for (let column = 0; column < CANVAS_PIXELS; column++) {
      const offset = edge * ROW_BYTES + column * BYTES_PER_PIXEL;
      averagePixels(pixels, offset - ROW_BYTES, offset);
    }
  }
}

export function cropTile(pixels: Buffer, { x, y }: TileAddress): Buffer {
  const left = MARGIN_PIXELS + (x % METATILE_SIDE_TILES) * TILE_PIXELS;
  const top = MARGIN_PIXELS + (y % METATILE_SIDE_TILES) * TILE_PIXELS;
  const rows = Array.from({ length: TILE_PIXELS }, (_, row) => {
    const start = (top + row) * ROW_BYTES + left * BYTES_PER_PIXEL;
    return pixels.subarray(start, start + TILE_PIXELS * BYTES_PER_PIXEL);
  });
  return Buffer.concat(rows);
}
