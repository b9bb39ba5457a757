import sharp, { type Sharp } from 'sharp';

const CHANNEL_COUNT = 4;
/** The largest change to a channel, out of 255, that is made to extend a run of one colour. */
const RUN_TOLERANCE = 9;
const PNG_OPTIONS = { palette: true, dither: 0, compressionLevel: 9 };

/**
 * Lengthens horizontal runs, which PNG compresses well. A smaller palette saves as much, but drops
 * the colours of small parts such as the iris.
 */
function mergeSimilarPixels(pixels: Buffer): void {
  for (let offset = CHANNEL_COUNT; offset < pixels.length; offset += CHANNEL_COUNT) {
    const previous = pixels.subarray(offset - CHANNEL_COUNT, offset);
    const isSimilar = previous.every(
      (value, channel) => Math.abs(value - pixels.readUInt8(offset + channel)) <= RUN_TOLERANCE,
    );
    const isTransparent = pixels.readUInt8(offset + CHANNEL_COUNT - 1) === 0;
    if (isSimilar && !isTransparent) previous.copy(pixels, offset);
  }
}

export async function encodePng(image: Sharp): Promise<Buffer> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  mergeSimilarPixels(data);
  const { width, height } = info;
  return sharp(data, { raw: { width, height, channels: CHANNEL_COUNT } })
    .png(PNG_OPTIONS)
    .toBuffer();
}
