import { decodeSignedCode } from '@ptarmigan/domain/credentials/signedCode';
import { prepareZXingModule, purgeZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { ScanError } from './scanError';
import { READER_WASM_URL } from './urls';

// Without locateFile, zxing-wasm downloads its module from a CDN.
const MODULE_OVERRIDES = { locateFile: () => READER_WASM_URL };
// A full-size photo can exceed the canvas limit of iOS Safari.
const MAX_IMAGE_SIDE_PIXELS = 2560;

const canvas = document.createElement('canvas');

/** Loads the decoder once. After a failure, the next call tries again. */
async function loadQrReader(): Promise<void> {
  try {
    await prepareZXingModule({ overrides: MODULE_OVERRIDES, fireImmediately: true });
  } catch (error) {
    purgeZXingModule();
    throw new ScanError('The scanner has not been downloaded. Try again with a connection.', {
      cause: error,
    });
  }
}

/** A failure is ignored here, because the next scan retries and reports it. */
export function preloadQrReader(): void {
  loadQrReader().catch(() => {});
}

function readPixels(image: CanvasImageSource, width: number, height: number): ImageData {
  const scale = Math.min(1, MAX_IMAGE_SIDE_PIXELS / Math.max(width, height));
  canvas.width = Math.ceil(width * scale);
  canvas.height = Math.ceil(height * scale);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The canvas has no 2D context.');
  // Transparent pixels would otherwise read as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return context.getImageData(0, 0, canvas.width, canvas.height);
}

/** Returns the text of a QR code in `image`, preferring a credential's, or null if it has none. */
export async function readQrCode(
  image: CanvasImageSource,
  width: number,
  height: number,
): Promise<string | null> {
  await loadQrReader();
  const results = await readBarcodes(readPixels(image, width, height), { formats: ['QRCode'] });
  const texts = results.map(({ text }) => text);
  return texts.find((text) => decodeSignedCode(text) !== null) ?? texts[0] ?? null;
}

export async function scanPhoto(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file).catch((error: unknown) => {
    throw new ScanError('That file cannot be opened as a photo. Choose another.', { cause: error });
  });
  try {
    const code = await readQrCode(bitmap, bitmap.width, bitmap.height);
    if (code !== null) return code;
    throw new ScanError('No code was found in that photo. Take it closer, and without glare.');
  } finally {
    bitmap.close();
  }
}
