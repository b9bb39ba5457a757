import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { TextBox } from '@ptarmigan/domain/map/textBoxes';

import { drawMetatile, type MetatileContent } from './drawing/drawMetatile';
import { chooseJpegOptions, encodeTile } from './encodeTile';
import { blendTileEdges, cropTile } from './metatilePixels';
import {
  getMetatileOrigin,
  METATILE_POINTS,
  METATILE_SIDE_TILES,
  type Metatile,
} from './metatiles';
import type { ElevationFile } from './sources/elevationFile';
import { readElevationGrid, type GridFrame } from './sources/elevationGrid';
import { listTextBoxes } from './textBoxFile';

/** Samples beyond each edge, so that shading and contours continue into the next metatile. */
const GRID_MARGIN_SAMPLES = 4;
const MIN_SAMPLE_COUNT = 256;
const MIN_DENSE_CONTOUR_ZOOM = 9;

export interface MetatileTask extends MetatileContent {
  elevationFiles: ElevationFile[];
  outputDirectory: string;
}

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

/** Draws a metatile, writes its tiles, and resolves to the boxes of its names. */
export async function renderMetatile(task: MetatileTask): Promise<TextBox[]> {
  const { metatile, elevationFiles, outputDirectory } = task;
  const frame = getGridFrame(metatile, getSampleCount(metatile.zoom, elevationFiles));
  const grid = await readElevationGrid(elevationFiles, frame);
  const { labels, pixels } = drawMetatile(task, grid);
  blendTileEdges(pixels);
  for (const tile of metatile.tiles) {
    // Shading is smallest as JPEG, and flat colours are smallest as PNG.
    const jpegOptions = grid && chooseJpegOptions(task.features, tile);
    const { extension, content } = await encodeTile(cropTile(pixels, tile), jpegOptions);
    const directory = path.join(outputDirectory, `${tile.z}/${tile.x}`);
    await mkdir(directory, { recursive: true });
    await writeFile(path.join(directory, `${tile.y}.${extension}`), content);
  }
  return listTextBoxes(labels, metatile);
}
