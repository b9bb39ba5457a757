import { readFile } from 'node:fs/promises';

import { imageSize } from 'image-size';

import type { Transaction } from '../database/connection';
import { OperatorError } from '../operatorError';
import { createPublishedFile, saveFiles, type PublishedFile } from './publishedFiles';
import { tiles, tileSource } from './tables';
import { readTileDirectory, type TileFile } from './tileDirectory';

interface TileImage extends TileFile {
  file: PublishedFile;
  width: number;
  height: number;
}

const CONTENT_TYPES: Record<string, string> = { png: 'image/png', jpg: 'image/jpeg' };
const BATCH_TILE_COUNT = 200;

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

/** Replaces the stored tiles with those of a z/x/y directory. */
export async function importTiles(
  transaction: Transaction,
  directory: string,
  reportProgress: (message: string) => void,
): Promise<void> {
  const { tileFiles, attribution, textBoxes } = await readTileDirectory(directory);
  const firstImage = await readTileImage(tileFiles[0]);
  const zooms = new Set(tileFiles.map(({ address }) => address.z));
  await transaction.delete(tileSource);
  await transaction.insert(tileSource).values({
    tileSize: firstImage.width,
    minZoom: Math.min(...zooms),
    maxZoom: Math.max(...zooms),
    attribution,
    textBoxes,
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
