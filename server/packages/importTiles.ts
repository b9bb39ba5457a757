import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { formatTilePath, type TileAddress } from '@ptarmigan/domain/map/tileGrid';
import { imageSize } from 'image-size';
import * as v from 'valibot';

import type { Transaction } from '../database/connection';
import { parseJsonObject, readJsonFile } from '../imports/readJson';
import { OperatorError } from '../operatorError';
import { optionalTextSchema } from '../regulations/fieldSchemas';
import { createPublishedFile, saveFiles, type PublishedFile } from './publishedFiles';
import { tiles, tileSource } from './tables';

interface TileFile {
  address: TileAddress;
  filePath: string;
}

interface TileImage extends TileFile {
  file: PublishedFile;
  width: number;
  height: number;
}

export const MAX_TILE_ZOOM = 22;

const TILE_PATH = /^(\d+)\/(\d+)\/(\d+)\.(png|jpe?g)$/i;
const CONTENT_TYPES: Record<string, string> = { png: 'image/png', jpg: 'image/jpeg' };
const BATCH_TILE_COUNT = 200;

const metadataSchema = v.object({ attribution: optionalTextSchema });

async function listTileFiles(directory: string): Promise<TileFile[]> {
  const relativePaths = await readdir(directory, { recursive: true }).catch((error: Error) => {
    throw new OperatorError(`${directory}: the tile directory cannot be read. ${error.message}`);
  });
  const filesByTilePath = new Map<string, TileFile>();
  for (const relativePath of relativePaths.sort()) {
    const match = TILE_PATH.exec(relativePath.replaceAll(path.sep, '/'));
    if (!match) continue;
    const filePath = path.join(directory, relativePath);
    const address = { z: Number(match[1]), x: Number(match[2]), y: Number(match[3]) };
    if (address.z > MAX_TILE_ZOOM || Math.max(address.x, address.y) >= 2 ** address.z) {
      throw new OperatorError(`${filePath}: the z/x/y grid has no tile at this address.`);
    }
    const duplicate = filesByTilePath.get(formatTilePath(address));
    if (duplicate) throw new OperatorError(`${filePath}: the tile repeats ${duplicate.filePath}.`);
    filesByTilePath.set(formatTilePath(address), { address, filePath });
  }
  return [...filesByTilePath.values()];
}

function readImageHeader(content: Buffer): ReturnType<typeof imageSize> | null {
  try {
    return imageSize(content);
  } catch {
    return null;
  }
}

async function readTileImage(tileFile: TileFile): Promise<TileImage> {
  const content = await readFile(tileFile.filePath).catch((error: Error) => {
    throw new OperatorError(`${tileFile.filePath}: the tile cannot be read. ${error.message}`);
  });
  const header = readImageHeader(content);
  const contentType = CONTENT_TYPES[header?.type ?? ''];
  if (!header || !contentType) {
    throw new OperatorError(`${tileFile.filePath}: the file is not a PNG or JPEG image.`);
  }
  const file = createPublishedFile(content, contentType);
  return { ...tileFile, file, width: header.width, height: header.height };
}

function describeSize({ filePath, width, height }: TileImage): string {
  return `${filePath} is ${width}x${height} pixels`;
}

function assertTileSize(image: TileImage, firstImage: TileImage): void {
  if (image.width !== image.height) {
    throw new OperatorError(`${describeSize(image)}; a tile must be square.`);
  }
  if (image.width !== firstImage.width) {
    throw new OperatorError(`${describeSize(image)}, but ${describeSize(firstImage)}.`);
  }
}

async function readAttribution(directory: string): Promise<string> {
  const filePath = path.join(directory, 'metadata.json');
  if (!existsSync(filePath)) return '';
  return parseJsonObject(await readJsonFile(filePath), metadataSchema, filePath).attribution ?? '';
}

/** Replaces the stored tiles with those of a z/x/y directory. */
export async function importTiles(
  transaction: Transaction,
  directory: string,
  reportProgress: (message: string) => void,
): Promise<void> {
  const tileFiles = await listTileFiles(directory);
  if (!tileFiles[0]) {
    throw new OperatorError(`${directory}: there are no tiles named z/x/y.png or z/x/y.jpg.`);
  }
  const firstImage = await readTileImage(tileFiles[0]);
  const zooms = new Set(tileFiles.map(({ address }) => address.z));
  await transaction.delete(tileSource);
  await transaction.insert(tileSource).values({
    tileSize: firstImage.width,
    minZoom: Math.min(...zooms),
    maxZoom: Math.max(...zooms),
    attribution: await readAttribution(directory),
  });

  await transaction.delete(tiles);
  for (let start = 0; start < tileFiles.length; start += BATCH_TILE_COUNT) {
    reportProgress(`${directory}: tile ${start + 1} of ${tileFiles.length}`);
    const batch = tileFiles.slice(start, start + BATCH_TILE_COUNT);
    const images = await Promise.all(batch.map(readTileImage));
    for (const image of images) assertTileSize(image, firstImage);

    const files = images.map(({ file }) => file);
    const rows = images.map(({ address, file }) => ({
      ...address,
      sha256: file.sha256,
      sizeBytes: file.content.length,
    }));
    await saveFiles(transaction, files);
    await transaction.insert(tiles).values(rows);
  }
}
