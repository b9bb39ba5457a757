import { expect } from 'vitest';

import {
  expectDownloaded,
  installRegion,
  publishRegion,
  REGION_ID,
  test,
  UPDATED_SEASON,
} from '@/test/support/packagesTest';
import { publishFixture } from '@/test/support/regulationFixtures';

import { selectPackageSummary } from './packageSummary';

test('a downloaded region opens after a cold start without a request', async ({
  backend,
  phone,
  proxy,
}) => {
  const { published } = await installRegion(backend, phone);
  proxy.requestKinds = [];

  await expectDownloaded(phone, await phone.launchApp(), published);
  expect(proxy.requestKinds).toEqual([]);
});

test('a region that was published without tiles can be downloaded', async ({ backend, phone }) => {
  await publishFixture(backend, { tiles: null });
  const app = await phone.launchAndSync();

  await app.getState().startDownload(REGION_ID);

  expect(app.getState().installed[REGION_ID]).toMatchObject({ isDownloaded: true, tileSet: null });
});

test('a double tap downloads each file once', async ({ backend, phone, proxy }) => {
  await publishRegion(backend);
  const app = await phone.launchAndSync();
  proxy.requestKinds = [];

  await Promise.all([REGION_ID, REGION_ID].map(app.getState().startDownload));

  expect(proxy.countRequests('package')).toBe(1);
  expect(proxy.countRequests('bundle')).toBe(3);
});

test('progress rises from zero to the size shown before the download', async ({
  backend,
  phone,
}) => {
  await publishRegion(backend);
  const app = await phone.launchAndSync();
  const { totalBytes } = selectPackageSummary(app.getState(), REGION_ID);
  const byteCounts: number[] = [];
  app.subscribe((state) => {
    const { receivedBytes } = selectPackageSummary(state, REGION_ID);
    if (receivedBytes !== null) byteCounts.push(receivedBytes);
  });

  await app.getState().startDownload(REGION_ID);

  expect(byteCounts).toEqual([...byteCounts].sort((first, second) => first - second));
  expect([byteCounts[0], byteCounts.at(-1)]).toEqual([0, totalBytes]);
});

test('a paused download stays paused after a restart', async ({ backend, phone, proxy }) => {
  await publishRegion(backend);
  const app = await phone.launchAndSync();
  void app.getState().startDownload(REGION_ID);
  await proxy.holdFile('bundle', 2);

  await app.getState().pauseDownload(REGION_ID);

  const restartedApp = await phone.launchAndSync();
  expect(restartedApp.getState().downloads[REGION_ID].status).toBe('paused');
});

test('resuming fetches only the bundles that are not held', async ({ backend, phone, proxy }) => {
  const published = await publishRegion(backend);
  const app = await phone.launchAndSync();
  void app.getState().startDownload(REGION_ID);
  await proxy.holdFile('bundle', 2);
  await app.getState().pauseDownload(REGION_ID);
  proxy.requestKinds = [];

  await app.getState().startDownload(REGION_ID);

  expect(proxy.countRequests('package')).toBe(0);
  expect(proxy.countRequests('bundle')).toBe(1);
  await expectDownloaded(phone, app, published);
});

test('pausing a download lets the next one in the queue run', async ({ backend, phone, proxy }) => {
  await publishRegion(backend);
  const app = await phone.launchAndSync();
  void app.getState().startDownload(REGION_ID);
  await proxy.holdFile('bundle');
  const secondDownload = app.getState().startDownload('2');

  await app.getState().pauseDownload(REGION_ID);
  await secondDownload;

  expect(app.getState().installed['2'].isDownloaded).toBe(true);
});

test('cancelling a first download leaves no file', async ({ backend, phone, proxy }) => {
  await publishRegion(backend);
  const app = await phone.launchAndSync();
  void app.getState().startDownload(REGION_ID);
  await proxy.holdFile('bundle', 2);

  await app.getState().cancelDownload(REGION_ID);

  expect(selectPackageSummary(app.getState(), REGION_ID).status).toBe('none');
  expect(phone.listRegionPaths()).toEqual([]);
});

test('after one season changes, Update fetches the package file and no tile', async ({
  backend,
  phone,
  proxy,
}) => {
  const { app } = await installRegion(backend, phone);
  const update = await publishRegion(backend, { seasonText: UPDATED_SEASON });
  proxy.requestKinds = [];

  await app.getState().updatePackage(REGION_ID);

  expect(proxy.countRequests('package')).toBe(1);
  expect(proxy.countRequests('bundle')).toBe(0);
  await expectDownloaded(phone, app, update);
});

test('a downloaded region is not updated unasked', async ({ backend, phone }) => {
  const { app, published } = await installRegion(backend, phone);
  await publishRegion(backend, { seasonText: UPDATED_SEASON });

  await app.getState().syncWithServer();

  await expectDownloaded(phone, app, published);
  expect(selectPackageSummary(app.getState(), REGION_ID).status).toBe('stale');
});

test('the old version opens while its update is stalled', async ({ backend, phone, proxy }) => {
  const { published } = await installRegion(backend, phone);
  await publishRegion(backend, { seasonText: UPDATED_SEASON });
  const app = await phone.launchAndSync();

  void app.getState().startDownload(REGION_ID);
  await proxy.holdFile('package');

  await expectDownloaded(phone, app, published);
});

test('deleting a region removes its files and no others', async ({ backend, phone }) => {
  await publishRegion(backend);
  await phone.files.writeFile('harvests/draft.json', '{}');
  const app = await phone.launchAndSync();
  const pathsBefore = [...phone.files.contents.keys()];
  await app.getState().startDownload(REGION_ID);

  await app.getState().deletePackage(REGION_ID);

  expect([...phone.files.contents.keys()]).toEqual(pathsBefore);
  expect((await phone.launchApp()).getState().installed).not.toHaveProperty(REGION_ID);
});
