import { readQrCode } from './qrReader';
import { ScanError } from './scanError';

const FRAME_INTERVAL_MS = 100;
// The default of 640 x 480 leaves too few pixels for each module of a code at arm's length.
const VIDEO_CONSTRAINTS = { facingMode: 'environment', width: 1920, height: 1080 };

async function openCamera(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({ video: VIDEO_CONSTRAINTS });
  } catch (error) {
    const isDenied = error instanceof DOMException && error.name === 'NotAllowedError';
    const message = isDenied
      ? 'The camera is blocked. Allow it in the browser’s settings for this site, or pick a photo.'
      : 'The camera is not available. Pick a photo instead.';
    throw new ScanError(message, { cause: error });
  }
}

/** Shows the camera in `video` until it reads a QR code. Returns null if `signal` aborts first. */
export async function scanCamera(
  video: HTMLVideoElement,
  signal: AbortSignal,
): Promise<string | null> {
  const stream = await openCamera();
  const stopCamera = (): void => stream.getTracks().forEach((track) => track.stop());
  signal.addEventListener('abort', stopCamera);
  try {
    if (signal.aborted) return null;
    video.srcObject = stream;
    await video.play();
    while (!signal.aborted) {
      if (!stream.active) throw new ScanError('The camera stopped. Try again.');
      if (video.videoWidth > 0) {
        const code = await readQrCode(video, video.videoWidth, video.videoHeight);
        if (code !== null) return code;
      }
      await new Promise((resolve) => setTimeout(resolve, FRAME_INTERVAL_MS));
    }
    return null;
  } finally {
    stopCamera();
  }
}
