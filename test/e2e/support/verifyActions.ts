import { expect, type Page } from '@playwright/test';
import QRCode from 'qrcode';

import type { TestBackend } from '@/test/support/testBackend';

import { getButton } from './appActions';

/** Opens /verify and waits until it has stored what it needs to work offline. */
export async function openVerifyPage(page: Page, backend: TestBackend) {
  await page.goto(`${backend.apiUrl}/verify`);
  await expect(page.getByText('Ready to work offline.')).toBeVisible();
}

export async function expectVerdict(page: Page, label: string) {
  await expect(page.getByRole('heading', { name: label, exact: true })).toBeInViewport();
}

export async function pasteCode(page: Page, code: string) {
  await page.getByLabel('Or paste a code').fill(code);
  await getButton(page, 'Check').click();
}

export function renderQrCode(code: string): Promise<Buffer> {
  return QRCode.toBuffer(code, { errorCorrectionLevel: 'M', scale: 6 });
}

export async function pickPhoto(page: Page, image: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Pick a photo').click();
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer: image });
}

/** Replaces the camera with a stream that shows `code`, or a blank frame. Returns the stream. */
export async function installFakeCamera(page: Page, code: string | null) {
  const imageBytes = code === null ? null : [...(await renderQrCode(code))];
  return page.evaluateHandle(async (bytes) => {
    const image = bytes && (await createImageBitmap(new Blob([Uint8Array.from(bytes)])));
    const canvas = Object.assign(document.createElement('canvas'), { width: 720, height: 1280 });
    const context = canvas.getContext('2d')!;
    setInterval(() => {
      context.fillStyle = 'gray';
      context.fillRect(0, 0, canvas.width, canvas.height);
      if (image) context.drawImage(image, 160, 440);
    }, 50);
    const stream = canvas.captureStream();
    navigator.mediaDevices.getUserMedia = async () => stream;
    return stream;
  }, imageBytes);
}
