import { formatTilePath } from '@ptarmigan/domain/map/tileGrid';
import { expect } from 'vitest';

import { REGION_ID, type PackagesApp } from '@/test/support/packagesPhone';
import { expectDownloaded, installRegion, publishRegion, test } from '@/test/support/packagesTest';
import { getTileAt, TOK } from '@/test/support/regulationFixtures';

/** On the line between 20D and 20E. */
const SHARED_TILE = getTileAt({ lat: 64.5, lon: -143 }, 9);
const TOK_TILE = getTileAt(TOK, 14);

function waitForMissingBundles(app: PackagesApp, bundleCount: number) {
  return app.waitUntil(() => app.getSummary().missingBytes < 2200 * bundleCount);
}

test('a downloaded region opens after a cold start without a request', async ({
  backend,
  phone,
  proxy,
}) => {
  const { published } = await installRegion(backend, phone);
  proxy.requestKinds = [];

  expectDownloaded(phone, await phone.launchApp(), published);
  expect(proxy.requestKinds).toEqual([]);
});

test('a region that has no tiles can be downloaded', async ({ backend, phone }) => {
  await publishRegion(backend);
  const app = await phone.launchAndSync();

  await app.getState().startDownload('region-4');

  expect(app.getSummary('region-4').status).toBe('ready');
});

test('a double tap downloads each file once', async ({ backend, phone, proxy }) => {
  await publishRegion(backend);
  const app = await phone.launchAndSync();
  proxy.requestKinds = [];

  await Promise.all([1, 2].map(() => app.getState().startDownload(REGION_ID)));

  expect(proxy.countRequests('bundle')).toBe(3);
});

test('the size shown first is the space that the download then takes', async ({
  backend,
  phone,
}) => {
  await publishRegion(backend);
  const app = await phone.launchAndSync();
  const expectedBytes = app.getState().usedBytes + app.getSummary().totalBytes;

  await app.getState().startDownload(REGION_ID);

  expect(app.getState().usedBytes).toBe(expectedBytes);
});

test('the missing bytes fall from the size shown first to zero', async ({ backend, phone }) => {
  await publishRegion(backend);
  const app = await phone.launchAndSync();
  const { totalBytes } = app.getSummary();
  const byteCounts: number[] = [];
  app.subscribe(() => byteCounts.push(app.getSummary().missingBytes));

  await app.getState().startDownload(REGION_ID);

  expect(byteCounts).toEqual([...byteCounts].sort((first, second) => second - first));
  expect([byteCounts[0], byteCounts.at(-1)]).toEqual([totalBytes, 0]);
});

test('a subunit of a downloaded region reads as downloaded with it', async ({ backend, phone }) => {
  const { app } = await installRegion(backend, phone);

  expect(app.getSummary('20E')).toMatchObject({ areaId: REGION_ID, status: 'ready' });
});

test('a paused download stays paused after a restart', async ({ backend, phone, proxy }) => {
  await publishRegion(backend);
  const app = await phone.launchAndSync();
  void app.getState().startDownload(REGION_ID);
  await proxy.stallFiles('bundle');

  await app.getState().pauseDownload(REGION_ID);

  expect((await phone.launchAndSync()).getSummary().status).toBe('paused');
});

test('resuming fetches only the missing bundles, and reads no tile', async ({
  backend,
  phone,
  proxy,
}) => {
  const published = await publishRegion(backend);
  const firstApp = await phone.launchAndSync();
  void firstApp.getState().startDownload(REGION_ID);
  const { releaseFiles } = await proxy.stallFiles('bundle', 2);
  await waitForMissingBundles(firstApp, 1);
  phone.killApp();
  releaseFiles();
  proxy.requestKinds = [];
  const readPaths: unknown[] = [];

  const app = await phone.launchAndSync((name, [path]) => {
    if (name === 'readBytes') readPaths.push(path);
  });

  expect(proxy.countRequests('bundle')).toBe(1);
  expect(readPaths).not.toContainEqual(expect.stringContaining('.png'));
  expectDownloaded(phone, app, published);
});

test('pausing a download lets the next one run', async ({ backend, phone, proxy }) => {
  await publishRegion(backend);
  const app = await phone.launchAndSync();
  void app.getState().startDownload(REGION_ID);
  await proxy.stallFiles('bundle');
  void app.getState().startDownload('region-2');

  await app.getState().pauseDownload(REGION_ID);

  expect(app.getSummary('region-2').status).toBe('ready');
});

test('cancelling a first download leaves no file', async ({ backend, phone, proxy }) => {
  await publishRegion(backend);
  const app = await phone.launchAndSync();
  const pathsBefore = phone.listPaths();
  void app.getState().startDownload(REGION_ID);
  await proxy.stallFiles('bundle', 2);
  await waitForMissingBundles(app, 1);

  await app.getState().cancelDownload(REGION_ID);

  expect(app.getSummary().status).toBe('none');
  expect(phone.listPaths()).toEqual(pathsBefore);
});

test('deleting a region offline removes its files and no others', async ({
  backend,
  phone,
  proxy,
}) => {
  await publishRegion(backend);
  const app = await phone.launchAndSync();
  const pathsBefore = phone.listPaths();
  await app.getState().startDownload(REGION_ID);
  proxy.isOffline = true;

  await app.getState().deleteDownload(REGION_ID);

  expect(phone.listPaths()).toEqual(pathsBefore);
  expect((await phone.launchApp()).getSummary().status).toBe('none');
});

test('a deleted region is not fetched back', async ({ backend, phone, proxy }) => {
  const { app } = await installRegion(backend, phone);
  proxy.requestKinds = [];

  await app.getState().deleteDownload(REGION_ID);
  await app.getState().syncWithServer();

  expect(proxy.requestKinds).toEqual(['other']);
});

test('a newer map waits for Update, and the old one stays in use', async ({ backend, phone }) => {
  const { app, published } = await installRegion(backend, phone);
  await publishRegion(backend, { tileRevision: 2 });

  await app.getState().syncWithServer();

  expect(app.getSummary().status).toBe('stale');
  expectDownloaded(phone, app, published);
});

test('a newer overview arrives by itself', async ({ backend, phone }) => {
  const { app } = await installRegion(backend, phone);
  const [overviewPath] = phone.listPaths('tiles/4/');
  const oldTile = phone.files.contents.get(overviewPath);
  await publishRegion(backend, { tileRevision: 2 });

  await app.getState().syncWithServer();

  expect(phone.files.contents.get(overviewPath)).not.toEqual(oldTile);
});

test('Update replaces the tiles in place', async ({ backend, phone }) => {
  const { app } = await installRegion(backend, phone);
  const tilePaths = phone.listPaths('.png');
  const update = await publishRegion(backend, { tileRevision: 2 });
  await app.getState().syncWithServer();

  await app.getState().startDownload(REGION_ID);

  expectDownloaded(phone, app, update);
  expect(phone.listPaths('.png')).toEqual(tilePaths);
  expect(phone.listPaths('markers/')).toHaveLength(tilePaths.length);
});

test('one new tile costs one bundle', async ({ backend, phone, proxy }) => {
  const { app } = await installRegion(backend, phone);
  const update = await publishRegion(backend, { bundleCount: 4 });
  proxy.requestKinds = [];

  await app.getState().syncWithServer();
  await app.getState().startDownload(REGION_ID);

  expect(proxy.countRequests('bundle')).toBe(1);
  expectDownloaded(phone, app, update);
});

test('a tile that is no longer published is deleted', async ({ backend, phone }) => {
  const { app } = await installRegion(backend, phone, { bundleCount: 4 });
  await publishRegion(backend);

  await app.getState().syncWithServer();

  expect(phone.listPaths('tiles/18/')).toHaveLength(3);
});

test('a single unit brings its own tiles and no others', async ({ backend, phone }) => {
  await publishRegion(backend, { extraTiles: [SHARED_TILE, TOK_TILE] });
  const app = await phone.launchAndSync();
  const overviewPaths = phone.listPaths('.png');

  await app.getState().startDownload('12');

  expect(phone.listPaths('.png')).toEqual([
    `packages/tiles/${formatTilePath(TOK_TILE)}`,
    ...overviewPaths,
  ]);
  expect([app.getSummary('12').status, app.getSummary('20E').status]).toEqual(['ready', 'none']);
});

test('a deletion keeps the tiles that another download shares', async ({ backend, phone }) => {
  await publishRegion(backend, { extraTiles: [SHARED_TILE, TOK_TILE] });
  const app = await phone.launchAndSync();
  await app.getState().startDownload('20D');
  const pathsBefore = phone.listPaths();
  await app.getState().startDownload(REGION_ID);

  await app.getState().deleteDownload(REGION_ID);

  expect(phone.listPaths()).toEqual(pathsBefore);
  expect(pathsBefore).toContain(`packages/tiles/${formatTilePath(SHARED_TILE)}`);
  expect(app.getSummary('20D').status).toBe('ready');
});
