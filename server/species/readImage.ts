import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { IMAGE_FORMATS, type SpeciesImage } from '@ptarmigan/domain/species/guide';
import { imageSize } from 'image-size';

import { assertReadableFile } from '../imports/inputFile';
import { OperatorError } from '../operatorError';
import { computeSha256 } from '../regulations/sha256';

interface ImageFile extends Omit<SpeciesImage, 'caption' | 'credit'> {
  content: Buffer;
}

const MAX_IMAGE_MEGABYTES = 1;
const MAX_SIDE_PIXELS = 2048;

/** EXIF orientations from this one up exchange the width and the height. */
const FIRST_TRANSPOSED_ORIENTATION = 5;
const PNG_END_CHUNK = Buffer.from('49454e44ae426082', 'hex');
const JPEG_START_OF_SCAN = Buffer.from('ffda', 'hex');
const JPEG_END_OF_IMAGE = Buffer.from('ffd9', 'hex');

function parseHeader(content: Buffer): ReturnType<typeof imageSize> | null {
  try {
    return imageSize(content);
  } catch {
    return null;
  }
}

function hasEndMarker(content: Buffer, format: SpeciesImage['format']): boolean {
  if (format === 'png') return content.includes(PNG_END_CHUNK);
  // An EXIF thumbnail has its own end marker, before the image's scan.
  return content.lastIndexOf(JPEG_END_OF_IMAGE) > content.lastIndexOf(JPEG_START_OF_SCAN);
}

/** Reads and checks `fileName`, which must be in or below `directory`. */
export async function readImage(directory: string, fileName: string): Promise<ImageFile> {
  const segments = fileName.split(/[/\\]/);
  if (segments.includes('..') || segments.includes('')) {
    throw new OperatorError(
      `"${fileName}" is not a relative path below the JSON file's directory.`,
    );
  }
  const filePath = path.join(directory, ...segments);
  await assertReadableFile(filePath, MAX_IMAGE_MEGABYTES);
  const content = await readFile(filePath);

  const header = parseHeader(content);
  const format = IMAGE_FORMATS.find((candidate) => candidate === header?.type);
  if (!header || !format) throw new OperatorError(`${filePath}: the file is not a PNG or a JPEG.`);
  const { width, height, orientation = 1 } = header;
  if (!hasEndMarker(content, format) || Math.min(width, height) === 0) {
    throw new OperatorError(`${filePath}: the image is truncated or damaged.`);
  }
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    throw new OperatorError(
      `${filePath}: the image is ${width} x ${height} pixels; resize it to at most ${MAX_SIDE_PIXELS} on each side.`,
    );
  }
  const isTransposed = orientation >= FIRST_TRANSPOSED_ORIENTATION;
  return {
    content,
    sha256: computeSha256(content),
    sizeBytes: content.length,
    format,
    width: isTransposed ? height : width,
    height: isTransposed ? width : height,
  };
}
