import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { TextBox } from '@ptarmigan/domain/map/textBoxes';
import sharp from 'sharp';

import { drawMetatile, type MetatileContent } from './drawing/drawMetatile';
import { blendTileEdges, BYTES_PER_PIXEL, cropTile } from './metatilePixels';
import {
  getMetatileOrigin,
  METATILE_POINTS,
  METATILE_SIDE_TILES,
  type Metatile,
} from './metatiles';
import type { ElevationFile } from './sources/elevationFile';
import { readElevationGrid, type GridFrame } from './sources/elevationGrid';
import { TILE_PIXELS } from './style';
import { listTextBoxes } from './textBoxFile';

/** Samples beyond each edge, so that shading and contours continue into the next metatile. */
const GRID_MARGIN_SAMPLES = 4;
const MIN_SAMPLE_COUNT = 256;
const MIN_DENSE_CONTOUR_ZOOM = 9;
// This quality keeps the largest region under 70 MB. The land and water colours depend on it.
const JPEG_OPTIONS = { quality: 56, quantisationTable: 3, trellisQuantisation: true };
const PNG_OPTIONS = { palette: true, dither: 0, effort: 1 };

export interface MetatileTask extends MetatileContent {
  elevationFiles: ElevationFile[];
  outputDirectory: string;
}

interface EncodedTile {
  extension: 'png' | 'jpg';
  content: Buffer;
}

/** About half the tiles are open sea or empty land, so each such colour is encoded once. */
const uniformTilesByColor = new Map<number, EncodedTile>();

/** The samples along a metatile's side. Tracing contours, the slowest step, is linear in their square. */
function getSampleCount(zoom: number, elevationFiles: ElevationFile[]): number {
  const widthDegrees = (360 * METATILE_SIDE_TILES) / 2 ** zoom;
  const cellHeightDegrees = Math.min(...elevationFiles.map((file) => file.cellHeightDegrees));
  // Mercator doubles a cell's height at 60° N, so this is two samples for each cell.
  const usefulCount = Math.max(Math.ceil(widthDegrees / cellHeightDegrees), MIN_SAMPLE_COUNT);
  return Math.min(
    usefulCount,
    zoom < MIN_DENSE_CONTOUR_ZOOM ? METATILE_POINTS : METATILE_POINTS / 2,
  );
}

function getGridFrame(metatile: Metatile, sampleCount: number): GridFrame {
  const spacingPoints = METATILE_POINTS / sampleCount;
  const marginPoints = GRID_MARGIN_SAMPLES * spacingPoints;
  const { x, y } = getMetatileOrigin(metatile);
  return {
    zoom: metatile.zoom,
    origin: { x: x - marginPoints, y: y - marginPoints },
    spacingPoints,
    size: sampleCount + 2 * GRID_MARGIN_SAMPLES,
  };
}

/** Shading is smallest as JPEG, and flat colours are smallest as PNG. */
async function encodeImage(pixels: Buffer, isShaded: boolean): Promise<EncodedTile> {
  const image = sharp(pixels, {
    raw: { width: TILE_PIXELS, height: TILE_PIXELS, channels: BYTES_PER_PIXEL },
  }).removeAlpha();
  return isShaded
    ? { extension: 'jpg', content: await image.jpeg(JPEG_OPTIONS).toBuffer() }
    : { extension: 'png', content: await image.png(PNG_OPTIONS).toBuffer() };
}

async function encodeTile(pixels: Buffer, hasElevation: boolean): Promise<EncodedTile> {
  const isUniform = pixels.subarray(BYTES_PER_PIXEL).equals(pixels.subarray(0, -BYTES_PER_PIXEL));
  if (!isUniform) return encodeImage(pixels, hasElevation);
  const color = pixels.readUInt32BE();
  const encodedTile = uniformTilesByColor.get(color) ?? (await encodeImage(pixels, false));
  uniformTilesByColor.set(color, encodedTile);
  return encodedTile;
}

/** Draws a metatile, writes its tiles, and resolves to the boxes of its names. */
export async function renderMetatile(task: MetatileTask): Promise<TextBox[]> {
  const { metatile, elevationFiles, outputDirectory } = task;
  const frame = getGridFrame(metatile, getSampleCount(metatile.zoom, elevationFiles));
  const grid = await readElevationGrid(elevationFiles, frame);
  const { labels, pixels } = drawMetatile(task, grid);
  blendTileEdges(pixels);
  for (const tile of metatile.tiles) {
    const { extension, content } = await encodeTile(cropTile(pixels, tile), grid !== null);
    const directory = path.join(outputDirectory, `${tile.z}/${tile.x}`);
    await mkdir(directory, { recursive: true });
    await writeFile(path.join(directory, `${tile.y}.${extension}`), content);
  }
  return listTextBoxes(labels, metatile);
}
