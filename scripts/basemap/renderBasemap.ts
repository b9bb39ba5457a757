import { mkdir, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { createCanvas, type Canvas } from '@napi-rs/canvas';
import { MIN_ZOOM, TILE_POINTS } from '@ptarmigan/domain/map/camera';
import { formatTilePath, type TileAddress } from '@ptarmigan/domain/map/tileGrid';
import sharp from 'sharp';

import { drawNames, registerFont } from './drawNames';
import { drawWater } from './drawWater';
import { BASEMAP_COLORS, PIXEL_RATIO, TILE_PIXELS } from './style';
import { listTiles } from './tileCoverage';
import { loadWaterSources, type WaterSources } from './waterSources';

const ATTRIBUTION = '© OpenStreetMap contributors';
const BYTES_PER_PIXEL = 4;

interface RenderOptions {
  outputDirectory: string;
  maxZoom: number;
  onProgress: (renderedCount: number, tileCount: number) => void;
}

/** Returns the tile's RGBA pixels. */
function drawTile(canvas: Canvas, tile: TileAddress, sources: WaterSources): Buffer {
  const context = canvas.getContext('2d');
  context.reset();
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.fillStyle = BASEMAP_COLORS.land;
  context.fillRect(0, 0, TILE_POINTS, TILE_POINTS);
  drawWater(context, tile, sources);
  drawNames(context, tile);
  return Buffer.from(canvas.data());
}

function encodePng(pixels: Buffer): Promise<Buffer> {
  return sharp(pixels, {
    raw: { width: TILE_PIXELS, height: TILE_PIXELS, channels: BYTES_PER_PIXEL },
  })
    .removeAlpha()
    .png({ colours: 16, dither: 0, effort: 1 })
    .toBuffer();
}

/** About half the tiles are one colour, so the encoder keeps one PNG for each such colour. */
function createTileEncoder(): (pixels: Buffer) => Promise<Buffer> {
  const pngsByColor = new Map<number, Promise<Buffer>>();
  return (pixels) => {
    const isUniform = pixels.subarray(BYTES_PER_PIXEL).equals(pixels.subarray(0, -BYTES_PER_PIXEL));
    if (!isUniform) return encodePng(pixels);
    const color = pixels.readUInt32BE();
    const png = pngsByColor.get(color) ?? encodePng(pixels);
    pngsByColor.set(color, png);
    return png;
  };
}

/** Writes z/x/y.png tiles and metadata.json, and resolves to the number of tiles. */
export async function renderBasemap(options: RenderOptions): Promise<number> {
  const { outputDirectory, maxZoom, onProgress } = options;
  registerFont();
  const sources = await loadWaterSources(maxZoom);
  const canvas = createCanvas(TILE_PIXELS, TILE_PIXELS);
  const encodeTile = createTileEncoder();
  const zooms = Array.from({ length: maxZoom - MIN_ZOOM + 1 }, (_, index) => MIN_ZOOM + index);
  const tiles = zooms.flatMap(listTiles);
  const tileQueue = tiles.values();
  let renderedCount = 0;

  // Drawing is synchronous; sharp encodes on the thread pool meanwhile.
  async function renderQueuedTiles(): Promise<void> {
    for (const tile of tileQueue) {
      const png = await encodeTile(drawTile(canvas, tile, sources));
      const filePath = path.join(outputDirectory, formatTilePath(tile));
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, png);
      renderedCount += 1;
      onProgress(renderedCount, tiles.length);
    }
  }

  await Promise.all(Array.from({ length: availableParallelism() }, renderQueuedTiles));
  const metadata = JSON.stringify({ attribution: ATTRIBUTION });
  await writeFile(path.join(outputDirectory, 'metadata.json'), metadata);
  return tiles.length;
}
