import { TILE_POINTS } from '@ptarmigan/domain/map/camera';
import type { TileAddress } from '@ptarmigan/domain/map/tileGrid';
import sharp, { type JpegOptions } from 'sharp';

import { selectParts } from './drawing/paths';
import { BYTES_PER_PIXEL } from './metatilePixels';
import { METATILE_SIDE_TILES } from './metatiles';
import type { MetatileFeature } from './sources/layers';
import { TILE_PIXELS } from './style';

// This quality keeps the largest region under 70 MB. The land and water colours depend on it.
const JPEG_OPTIONS = { quality: 56, quantisationTable: 3, trellisQuantisation: true };
/** Streets are one pixel wide, and only a flat table keeps such detail. It doubles a tile's size. */
const STREET_JPEG_OPTIONS = { ...JPEG_OPTIONS, quality: 75, quantisationTable: 1 };
const MIN_STREET_DETAIL_ZOOM = 10;
const PNG_OPTIONS = { palette: true, dither: 0, effort: 1 };

interface EncodedTile {
  extension: 'png' | 'jpg';
  content: Buffer;
}

/** About half the tiles are open sea or empty land, so each such colour is encoded once. */
const uniformTilesByColor = new Map<number, EncodedTile>();

function hasStreets(features: MetatileFeature[], { x, y }: TileAddress): boolean {
  const getTileOffset = (points = 0): number => Math.floor(points / TILE_POINTS);
  return selectParts(features, 'localRoad').some((part) => {
    for (let index = 0; index < part.length; index += 2) {
      const isInColumn = getTileOffset(part[index]) === x % METATILE_SIDE_TILES;
      if (isInColumn && getTileOffset(part[index + 1]) === y % METATILE_SIDE_TILES) return true;
    }
    return false;
  });
}

export function chooseJpegOptions(features: MetatileFeature[], tile: TileAddress): JpegOptions {
  const needsDetail = tile.z >= MIN_STREET_DETAIL_ZOOM && hasStreets(features, tile);
  return needsDetail ? STREET_JPEG_OPTIONS : JPEG_OPTIONS;
}

/** Encodes as PNG if `jpegOptions` is null. */
async function encodeImage(pixels: Buffer, jpegOptions: JpegOptions | null): Promise<EncodedTile> {
  const image = sharp(pixels, {
    raw: { width: TILE_PIXELS, height: TILE_PIXELS, channels: BYTES_PER_PIXEL },
  }).removeAlpha();
  return jpegOptions
    ? { extension: 'jpg', content: await image.jpeg(jpegOptions).toBuffer() }
    : { extension: 'png', content: await image.png(PNG_OPTIONS).toBuffer() };
}

export async function encodeTile(
  pixels: Buffer,
  jpegOptions: JpegOptions | null,
): Promise<EncodedTile> {
  const isUniform = pixels.subarray(BYTES_PER_PIXEL).equals(pixels.subarray(0, -BYTES_PER_PIXEL));
  if (!isUniform) return encodeImage(pixels, jpegOptions);
  const color = pixels.readUInt32BE();
  const encodedTile = uniformTilesByColor.get(color) ?? (await encodeImage(pixels, null));
  uniformTilesByColor.set(color, encodedTile);
  return encodedTile;
}
