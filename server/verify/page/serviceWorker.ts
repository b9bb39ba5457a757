/// <reference lib="webworker" />
import type { PrecacheManifest } from './urls';

declare const self: ServiceWorkerGlobalScope;
/** Defined by esbuild, in pageAssets.ts. */
declare const PRECACHE_MANIFEST: PrecacheManifest;

const CACHE_PREFIX = 'verify-page-';
const CACHE_NAME = CACHE_PREFIX + PRECACHE_MANIFEST.version;

// addAll stores every asset or none, and a captive portal's response fails the integrity check.
async function precacheAssets(): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.addAll(
    PRECACHE_MANIFEST.assets.map(
      ({ url, integrity }) => new Request(url, { integrity, cache: 'reload' }),
    ),
  );
  await self.skipWaiting();
}

async function deleteOutdatedCaches(): Promise<void> {
  for (const name of await caches.keys()) {
    if (name.startsWith(CACHE_PREFIX) && name !== CACHE_NAME) await caches.delete(name);
  }
}

async function loadAsset(url: string, request: Request): Promise<Response> {
  return (await caches.match(url, { cacheName: CACHE_NAME, ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(precacheAssets()));

self.addEventListener('activate', (event) => {
  event.waitUntil(deleteOutdatedCaches());
  event.waitUntil(self.clients.claim());
});

self.addEventListener('fetch', (event) => {
  const requestedUrl = new URL(event.request.url).pathname.replace(/\/$/, '');
  if (PRECACHE_MANIFEST.assets.some(({ url }) => url === requestedUrl)) {
    event.respondWith(loadAsset(requestedUrl, event.request));
  }
});
