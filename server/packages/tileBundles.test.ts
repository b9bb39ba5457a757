import { appendFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { MILLISECONDS_PER_DAY } from '@ptarmigan/domain/dates/calendarDate';
import { formatTilePath } from '@ptarmigan/domain/map/tileGrid';
import { listBlockTiles } from '@ptarmigan/domain/packages/tileBundle';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { expect } from 'vitest';

import { test } from '@/test/support/backendTest';
import {
  ANCHORAGE,
  CHICKEN,
  createAreaFeature,
  createSquareRing,
  fetchPackage,
  fetchPart,
  fetchTileList,
  fetchVersions,
  FIXTURE_AREAS,
  getTileAt,
  importAreas,
  listTilesNear,
  publishFixture,
  TOK,
  writeTileDirectory,
} from '@/test/support/regulationFixtures';
import type { TestBackend } from '@/test/support/testBackend';

import { computeSha256 } from '../regulations/sha256';

const CHICKEN_TILE_PATH = formatTilePath(getTileAt(CHICKEN, 10));

async function fetchTilePaths(backend: TestBackend, packageId: string, areaId?: string) {
  const bundles = await fetchTileList(backend, packageId, areaId);
  const responses = await Promise.all(bundles.map(({ sha256 }) => fetchPart(backend, sha256)));
  return responses.flatMap(({ rawPayload }) => Object.keys(unzipSync(rawPayload)));
}

function createImage(size: number) {
  return sharp({ create: { width: size, height: size, channels: 3, background: 'tan' } });
}

/** Publishes the fixture's tiles with new bytes, and with `content` as the tile at Chicken. */
async function publishWithTile(backend: TestBackend, content: Buffer) {
  const directory = await writeTileDirectory(backend, { revision: 2 });
  await writeFile(path.join(directory, CHICKEN_TILE_PATH), content);
  return backend.runAdmin('publish', '--tiles', directory);
}

test('there is no base map until tiles are published', async ({ backend }) => {
  await publishFixture(backend, { tiles: null });
  expect((await fetchPackage(backend, 'statewide')).baseMap).toBeNull();
});

test('the base map states its pixel size, zooms and attribution', async ({ backend }) => {
  await publishFixture(backend);
  expect((await fetchPackage(backend, 'statewide')).baseMap).toMatchObject({
    tileSize: 256,
    minZoom: 4,
    overviewMaxZoom: 4,
    maxZoom: 10,
    attribution: 'Test tiles',
  });
});

test('low zooms go to the statewide package and the rest to their region', async ({ backend }) => {
  const addresses = [getTileAt(TOK, 6), getTileAt(TOK, 7), getTileAt(ANCHORAGE, 14)];
  await publishFixture(backend, { tiles: { addresses } });
  const paths = await Promise.all(['statewide', '3', '2'].map((id) => fetchTilePaths(backend, id)));
  expect(paths).toEqual(addresses.map((address) => [formatTilePath(address)]));
});

test("a subunit's tile list leaves out the rest of its region", async ({ backend }) => {
  const addresses = [CHICKEN, { lat: 62, lon: -143 }].map((point) => getTileAt(point, 12));
  await publishFixture(backend, { tiles: { addresses } });
  expect(await fetchTilePaths(backend, '3', '20E')).toEqual([formatTilePath(addresses[0])]);
});

test('neighbouring regions share the bundle on their border', async ({ backend }) => {
  await publishFixture(backend, {
    tiles: { addresses: [getTileAt({ lat: 61.5, lon: -149.5 }, 12)] },
  });
  const [bundle] = await fetchTileList(backend, '2');
  expect(await fetchTileList(backend, '4')).toEqual([bundle]);
});

test('one changed tile changes one bundle', async ({ backend }) => {
  const addresses = listTilesNear(CHICKEN, 100);
  await publishFixture(backend, { tiles: { addresses, sizeBytes: 18_000 } });
  const oldHashes = (await fetchTileList(backend, '3')).map(({ sha256 }) => sha256);
  const directory = await writeTileDirectory(backend, { addresses, sizeBytes: 18_000 });
  await appendFile(path.join(directory, formatTilePath(addresses[0])), 'changed');
  await backend.runAdmin('publish', '--tiles', directory);

  const bundles = await fetchTileList(backend, '3');

  expect(bundles.filter(({ sha256 }) => !oldHashes.includes(sha256))).toHaveLength(1);
});

test("tilesSha256 is the hash of a bundle's tiles in block order", async ({ backend }) => {
  await publishFixture(backend, { tiles: { addresses: listTilesNear(CHICKEN, 100) } });
  const [{ sha256, block, tilesSha256 }] = await fetchTileList(backend, '3');
  const entries = unzipSync((await fetchPart(backend, sha256)).rawPayload);
  const tiles = listBlockTiles(block).map((address) => entries[formatTilePath(address)]);
  expect(computeSha256(Buffer.concat(tiles.filter(Boolean)))).toBe(tilesSha256);
});

test('the Aleutians get tiles on both sides of 180° and none from between', async ({ backend }) => {
  const [eastTile, westTile, europeTile] = [-179.5, 179.5, 10].map((lon) =>
    getTileAt({ lat: 52, lon }, 8),
  );
  await publishFixture(backend, {
    areas: [...FIXTURE_AREAS, createAreaFeature(4, '10', createSquareRing(179, 51, 2))],
    tiles: { addresses: [eastTile, westTile, europeTile] },
  });
  expect(await fetchTilePaths(backend, '4')).toEqual([eastTile, westTile].map(formatTilePath));
});

test('a bundle has the size and hash that its package lists', async ({ backend }) => {
  await publishFixture(backend);
  const [{ sha256, sizeBytes }] = await fetchTileList(backend, '3');
  const { rawPayload } = await fetchPart(backend, sha256);
  expect([computeSha256(rawPayload), rawPayload.length]).toEqual([sha256, sizeBytes]);
});

test("a bundle holds a tile's bytes uncompressed", async ({ backend }) => {
  await importAreas(backend);
  const directory = await writeTileDirectory(backend);
  await backend.runAdmin('publish', '--tiles', directory);
  const [{ sha256 }] = await fetchTileList(backend, '3');
  const { rawPayload } = await fetchPart(backend, sha256);
  const storedEntries = unzipSync(rawPayload, { filter: ({ compression }) => compression === 0 });
  expect(Buffer.from(storedEntries[CHICKEN_TILE_PATH])).toEqual(
    await readFile(path.join(directory, CHICKEN_TILE_PATH)),
  );
});

test('the limit of 256 KB includes the zip headers', async ({ backend }) => {
  await publishFixture(backend, {
    tiles: { addresses: listTilesNear(CHICKEN, 512), sizeBytes: 3990 },
  });
  const sizes = (await fetchTileList(backend, '3')).map(({ sizeBytes }) => sizeBytes);
  expect(Math.max(...sizes)).toBeLessThanOrEqual(256_000);
});

test('each tile is in exactly one bundle', async ({ backend }) => {
  const addresses = listTilesNear(CHICKEN, 300);
  await publishFixture(backend, { tiles: { addresses } });
  expect((await fetchTilePaths(backend, '3')).sort()).toEqual(addresses.map(formatTilePath).sort());
});

test('a tile above the limit gets a bundle of its own', async ({ backend }) => {
  await publishFixture(backend, {
    tiles: { addresses: listTilesNear(CHICKEN, 2), sizeBytes: 300_000 },
  });
  expect(await fetchTileList(backend, '3')).toHaveLength(2);
});

test('a later change of rules without --tiles keeps the same bundles', async ({ backend }) => {
  await publishFixture(backend);
  const bundles = await fetchTileList(backend, '3');
  backend.clock.advanceTime(30 * MILLISECONDS_PER_DAY);
  await publishFixture(backend, { hunts: [{ season_text: 'Nov. 1-30' }], tiles: null });
  expect((await fetchPackage(backend, '3')).version).toBe(2);
  expect(await fetchTileList(backend, '3')).toEqual(bundles);
});

test.for([
  { dayCount: 6, expectedStatus: 200 },
  { dayCount: 8, expectedStatus: 404 },
])(
  'a bundle superseded $dayCount days ago is answered with $expectedStatus',
  async ({ dayCount, expectedStatus }, { backend }) => {
    await publishFixture(backend);
    const [{ sha256 }] = await fetchTileList(backend, '3');
    await publishFixture(backend, { tiles: { revision: 2 } });
    backend.clock.advanceTime(dayCount * MILLISECONDS_PER_DAY);
    await backend.runAdmin('publish');
    expect((await fetchPart(backend, sha256)).statusCode).toBe(expectedStatus);
  },
);

test('a superseded bundle that is published again is not deleted', async ({ backend }) => {
  for (const revision of [1, 2, 1]) await publishFixture(backend, { tiles: { revision } });
  backend.clock.advanceTime(8 * MILLISECONDS_PER_DAY);
  await backend.runAdmin('publish');
  expect(await fetchTilePaths(backend, '3')).toEqual([CHICKEN_TILE_PATH]);
});

test('a JPEG tile is served at its .png address as a JPEG', async ({ backend }) => {
  await importAreas(backend);
  const jpeg = await createImage(512).jpeg().toBuffer();
  const filePath = await backend.writeTemporaryFile('topographic/4/1/4.jpg', jpeg);
  await backend.runAdmin('publish', '--tiles', path.resolve(filePath, '../../..'));
  const { headers, rawPayload } = await backend.sendRequest('GET', '/tiles/4/1/4.png');
  expect([headers['content-type'], rawPayload]).toEqual(['image/jpeg', jpeg]);
});

test('a tile that is not an image is refused by name', async ({ backend }) => {
  await importAreas(backend);
  const { stderr } = await publishWithTile(backend, Buffer.from('<html>Not found</html>'));
  expect(stderr).toContain(`${CHICKEN_TILE_PATH}: the file is not a PNG or JPEG image`);
});

test('a tile of another pixel size is refused by name', async ({ backend }) => {
  await importAreas(backend);
  const { stderr } = await publishWithTile(backend, await createImage(512).png().toBuffer());
  expect(stderr).toContain(`${CHICKEN_TILE_PATH} is 512x512 pixels`);
});

test('a failed publish keeps the stored tiles and versions', async ({ backend }) => {
  await publishFixture(backend);
  const { packages } = await fetchVersions(backend);
  await publishWithTile(backend, Buffer.alloc(0));
  await backend.runAdmin('publish');
  expect((await fetchVersions(backend)).packages).toEqual(packages);
});

test('a directory without tiles is refused', async ({ backend }) => {
  await importAreas(backend);
  const directory = await writeTileDirectory(backend, { addresses: [] });
  const { stderr } = await backend.runAdmin('publish', '--tiles', directory);
  expect(stderr).toContain('there are no tiles named z/x/y.png');
});

test('a tile outside the grid is refused', async ({ backend }) => {
  await importAreas(backend);
  const directory = await writeTileDirectory(backend, { addresses: [{ z: 2, x: 4, y: 0 }] });
  const { stderr } = await backend.runAdmin('publish', '--tiles', directory);
  expect(stderr).toContain('2/4/0.png: the z/x/y grid has no tile at this address');
});
