import { gunzipSync } from 'node:zlib';

import { formatTilePath } from '@ptarmigan/domain/map/tileGrid';
import sharp from 'sharp';
import { expect } from 'vitest';

import { test } from '@/test/support/backendTest';
import {
  CHICKEN,
  fetchTileList,
  fetchVersions,
  getTileAt,
  publishFixture,
} from '@/test/support/regulationFixtures';
import type { TestBackend } from '@/test/support/testBackend';

import { buildServer } from '../buildServer';
import { computeSha256 } from '../regulations/sha256';

const PACKAGE_URL = '/regions/3/package';
const TILE_URL = `/tiles/${formatTilePath(getTileAt(CHICKEN, 10))}`;

async function fetchRegionVersion(backend: TestBackend) {
  const { packages } = await fetchVersions(backend);
  return packages.filter(({ id }) => id === '3')[0];
}

test('no packages are listed before the first publish', async ({ backend }) => {
  expect(await fetchVersions(backend)).toMatchObject({ packages: [], emergencyOrders: [] });
});

test.for([PACKAGE_URL, '/sections/definitions'])(
  '%s says that nothing is published',
  async (url, { backend }) => {
    const response = await backend.sendRequest('GET', url);
    expect([response.statusCode, response.json().error.code]).toEqual([404, 'package_not_found']);
  },
);

test('a package file has the listed size and hash', async ({ backend }) => {
  await publishFixture(backend);
  const { rawPayload } = await backend.sendRequest('GET', PACKAGE_URL);
  expect(await fetchRegionVersion(backend)).toMatchObject({
    sizeBytes: rawPayload.length,
    sha256: computeSha256(rawPayload),
  });
});

test('a gzipped package file decompresses to the hashed bytes', async ({ backend }) => {
  await publishFixture(backend);
  const headers = { 'accept-encoding': 'gzip, deflate, br' };
  const response = await backend.apiServer.inject({ url: PACKAGE_URL, headers });
  const { sha256 } = await fetchRegionVersion(backend);
  expect(response.headers['content-encoding']).toBe('gzip');
  expect(computeSha256(gunzipSync(response.rawPayload))).toBe(sha256);
});

test('a client that refuses gzip gets plain JSON', async ({ backend }) => {
  await publishFixture(backend);
  const headers = { 'accept-encoding': 'gzip;q=0, identity' };
  const response = await backend.apiServer.inject({ url: PACKAGE_URL, headers });
  expect(response.json()).toMatchObject({ id: '3' });
});

test('a request for a superseded package file is told so', async ({ backend }) => {
  await publishFixture(backend);
  const { sha256 } = await fetchRegionVersion(backend);
  await publishFixture(backend, { hunts: [{ season_text: 'Nov. 1-30' }] });
  const response = await backend.sendRequest('GET', `${PACKAGE_URL}?sha256=${sha256}`);
  expect([response.statusCode, response.json().error.code]).toEqual([409, 'package_superseded']);
});

test.for([PACKAGE_URL, TILE_URL])(
  'every instance serves the new %s right after a publish',
  async (url, { backend, onTestFinished }) => {
    const secondServer = await buildServer(backend.dependencies);
    onTestFinished(() => secondServer.close());
    const fetchHashes = () =>
      Promise.all(
        [backend.apiServer, secondServer].map(async (server) =>
          computeSha256((await server.inject(url)).rawPayload),
        ),
      );

    await publishFixture(backend);
    const [oldHash] = await fetchHashes();
    await publishFixture(backend, { tiles: { revision: 2 } });
    const [firstHash, secondHash] = await fetchHashes();
    expect(firstHash).not.toBe(oldHash);
    expect(secondHash).toBe(firstHash);
  },
);

test('only URLs that hold a hash may be cached indefinitely', async ({ backend }) => {
  await publishFixture(backend);
  const { sha256 } = await fetchRegionVersion(backend);
  const [bundle] = await fetchTileList(backend, '3');
  const expectedHeaders = {
    '/packages/versions': 'no-store',
    [PACKAGE_URL]: 'public, no-cache',
    [TILE_URL]: 'public, max-age=3600',
    [`${PACKAGE_URL}?sha256=${sha256}`]: 'public, max-age=31536000, immutable',
    [`/packages/bundles/${bundle.sha256}`]: 'public, max-age=31536000, immutable',
  };
  for (const [url, expectedHeader] of Object.entries(expectedHeaders)) {
    const { headers } = await backend.sendRequest('GET', url);
    expect(headers['cache-control'], url).toBe(expectedHeader);
  }
});

test.for([PACKAGE_URL, TILE_URL])('%s answers its own ETag with 304', async (url, { backend }) => {
  await publishFixture(backend);
  const { etag } = (await backend.sendRequest('GET', url)).headers;
  const response = await backend.apiServer.inject({ url, headers: { 'if-none-match': etag } });
  expect([response.statusCode, response.body]).toEqual([304, '']);
});

test('a missing tile is a transparent image', async ({ backend }) => {
  const { rawPayload } = await backend.sendRequest('GET', '/tiles/9/1/1.png');
  const alphaValues = await sharp(rawPayload).extractChannel('alpha').raw().toBuffer();
  expect([...alphaValues]).toEqual([0]);
});

test('the bundle route serves no other kind of file', async ({ backend }) => {
  await publishFixture(backend);
  const { sha256 } = await fetchRegionVersion(backend);
  const response = await backend.sendRequest('GET', `/packages/bundles/${sha256}`);
  expect([response.statusCode, response.json().error.code]).toEqual([404, 'bundle_not_found']);
});

test('the sections route serves one category of the published text', async ({ backend }) => {
  await publishFixture(backend);
  const response = await backend.sendRequest('GET', '/sections/prohibited');
  expect(response.json()).toMatchObject({ version: 1, sections: [{ title: 'Waste' }] });
});

test.for([
  '/regions/north/package',
  '/regions/3/package?sha256=abc',
  '/packages/bundles/abc',
  '/tiles/4/-1/2.png',
  '/tiles/4/1.5/2.png',
  '/tiles/4/1/99999999999.png',
  '/sections/fishing',
])('%s is a bad request', async (url, { backend }) => {
  expect((await backend.sendRequest('GET', url)).statusCode).toBe(400);
});
