import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

import { PAGE_URL, READER_WASM_URL, SERVICE_WORKER_URL, type PrecacheManifest } from './page/urls';

interface PageAsset {
  url: string;
  contentType: string;
  loadBody: () => Promise<Buffer>;
}

const JAVASCRIPT_TYPE = 'text/javascript; charset=utf-8';
const BROWSER_TARGETS = ['chrome103', 'firefox102', 'safari16'];

/** The asset is built on its first request, once for the process. A failed build is retried. */
function defineAsset(
  url: string,
  contentType: string,
  buildBody: () => Promise<Buffer>,
): PageAsset {
  let body: Promise<Buffer> | undefined;
  const loadBody = (): Promise<Buffer> =>
    (body ??= buildBody().catch((error: unknown) => {
      body = undefined;
      throw error;
    }));
  return { url, contentType, loadBody };
}

function getPagePath(fileName: string): string {
  return fileURLToPath(new URL(`page/${fileName}`, import.meta.url));
}

async function bundleScript(fileName: string, define?: Record<string, string>): Promise<Buffer> {
  const { outputFiles } = await build({
    entryPoints: [getPagePath(fileName)],
    bundle: true,
    minify: true,
    write: false,
    target: BROWSER_TARGETS,
    // The root tsconfig extends Expo's, which a server installation does not have.
    tsconfigRaw: {},
    define,
  });
  return Buffer.concat(outputFiles.map(({ contents }) => contents));
}

function hashContent(content: Buffer | string): string {
  return createHash('sha256').update(content).digest('base64');
}

const PRECACHED_ASSETS = [
  defineAsset(PAGE_URL, 'text/html; charset=utf-8', () => readFile(getPagePath('index.html'))),
  defineAsset('/verify/styles.css', 'text/css', () => readFile(getPagePath('styles.css'))),
  defineAsset('/verify/mark.svg', 'image/svg+xml', () => readFile(getPagePath('mark.svg'))),
  defineAsset('/verify/main.js', JAVASCRIPT_TYPE, () => bundleScript('main.ts')),
  defineAsset(READER_WASM_URL, 'application/wasm', () =>
    readFile(createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm')),
  ),
];

// The hashes are part of the worker's script, so browsers reinstall it whenever an asset changes.
async function bundleServiceWorker(): Promise<Buffer> {
  const assets = await Promise.all(
    PRECACHED_ASSETS.map(async ({ url, loadBody }) => ({
      url,
      integrity: `sha256-${hashContent(await loadBody())}`,
    })),
  );
  const manifest: PrecacheManifest = { version: hashContent(JSON.stringify(assets)), assets };
  return bundleScript('serviceWorker.ts', { PRECACHE_MANIFEST: JSON.stringify(manifest) });
}

export const PAGE_ASSETS: PageAsset[] = [
  ...PRECACHED_ASSETS,
  defineAsset(SERVICE_WORKER_URL, JAVASCRIPT_TYPE, bundleServiceWorker),
];
