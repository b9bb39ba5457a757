export const PAGE_URL = '/verify';
export const READER_WASM_URL = '/verify/reader.wasm';
// A worker's scope must be within its script's directory, and PAGE_URL is not within /verify/.
export const SERVICE_WORKER_URL = '/verify-worker.js';

/** The assets that the service worker stores, each with its Subresource Integrity hash. */
export interface PrecacheManifest {
  version: string;
  assets: { url: string; integrity: string }[];
}
