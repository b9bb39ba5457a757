import { sumPartBytes } from '@ptarmigan/domain/packages/parts';
import { afterEach, expect, vi } from 'vitest';

import { sendWholeFile } from '@/test/support/downloadProxy';
import { REGION_ID } from '@/test/support/packagesPhone';
import {
  expectDownloaded,
  installRegion,
  listSeasons,
  ORIGINAL_SEASON,
  publishRegion,
  test,
  UPDATED_SEASON,
} from '@/test/support/packagesTest';
import { fetchTileList } from '@/test/support/regulationFixtures';

afterEach(() => {
  vi.useRealTimers();
});

const sendChangedByte: typeof sendWholeFile = ({ body, response }) => {
  response.end(body.map((byte, index) => (index === 500 ? byte ^ 1 : byte)));
};

test('a download that is cut eight times finishes by itself, having moved under a tenth more', async ({
  backend,
  phone,
  proxy,
}) => {
  const published = await publishRegion(backend, { bundleCount: 200, tileBytes: 2000 });
  const app = await phone.launchAndSync();
  let sentBytes = 0;
  let cutCount = 0;
  proxy.interceptFiles('bundle', ({ body, response }) => {
    const part = body.subarray(0, 50_000 * (cutCount + 1) - sentBytes);
    sentBytes += part.length;
    if (part.length === body.length) return void response.end(body);
    cutCount += 1;
    response.write(part, () => response.destroy());
  });

  await app.getState().startDownload(REGION_ID);

  expectDownloaded(phone, app, published);
  expect(cutCount).toBe(8);
  expect(sentBytes).toBeLessThan(1.1 * sumPartBytes(await fetchTileList(backend, '3')));
});

test('a map published after a kill is not mixed with the first', async ({
  backend,
  phone,
  proxy,
}) => {
  await publishRegion(backend);
  const firstApp = await phone.launchAndSync();
  void firstApp.getState().startDownload(REGION_ID);
  const { releaseFiles } = await proxy.stallFiles('bundle', 2);
  await firstApp.waitUntil(() => phone.listPaths('tiles/18/').length === 2);
  phone.killApp();
  releaseFiles();
  const update = await publishRegion(backend, { tileRevision: 2 });

  expectDownloaded(phone, await phone.launchAndSync(), update);
});

test('package files that stall silently are requested again after 15 s', async ({
  backend,
  phone,
  proxy,
}) => {
  await publishRegion(backend);
  const app = await phone.launchApp();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  const check = app.getState().checkVersions();
  await proxy.stallFiles('package');
  proxy.sendFile = sendWholeFile;

  vi.advanceTimersByTime(15_000);
  await check;

  expect(listSeasons(app)).toEqual([ORIGINAL_SEASON, ORIGINAL_SEASON]);
});

test('a second timeout of a part interrupts the download, and Resume finishes it', async ({
  backend,
  phone,
  proxy,
}) => {
  const published = await publishRegion(backend);
  const app = await phone.launchAndSync();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  proxy.requestKinds = [];
  const download = app.getState().startDownload(REGION_ID);
  await proxy.stallFiles('bundle');
  await vi.waitFor(() => expect(proxy.countRequests('bundle')).toBe(3), 10_000);

  vi.advanceTimersByTime(15_000);
  const { releaseFiles } = await proxy.stallFiles('bundle');
  vi.advanceTimersByTime(15_000);
  await download;

  expect(app.getSummary()).toMatchObject({
    status: 'interrupted',
    errorMessage: 'The server is taking too long. Try again.',
  });
  releaseFiles();
  await app.getState().startDownload(REGION_ID);
  expectDownloaded(phone, app, published);
});

test('an outage after some progress is retried without waiting for the scheduler', async ({
  backend,
  phone,
  proxy,
}) => {
  const published = await publishRegion(backend);
  const app = await phone.launchAndSync();
  let requestCount = 0;
  proxy.interceptFiles('bundle', (file) =>
    requestCount++ < 9 ? file.response.destroy() : sendWholeFile(file),
  );

  await app.getState().startDownload(REGION_ID);
  await app.waitUntil(() => app.getSummary().status === 'ready');

  expectDownloaded(phone, app, published);
});

test('a download started offline runs when the scheduler next finds a signal', async ({
  backend,
  phone,
  proxy,
}) => {
  const published = await publishRegion(backend);
  const app = await phone.launchAndSync();
  proxy.isOffline = true;
  await app.getState().startDownload(REGION_ID);

  proxy.isOffline = false;
  await app.stores.scheduler.runAllTasks();

  expectDownloaded(phone, app, published);
});

test('a busy server is named, and is not asked for a part before its Retry-After', async ({
  backend,
  phone,
  proxy,
}) => {
  await publishRegion(backend);
  const app = await phone.launchAndSync();
  backend.faults.setFault({ kind: 'serverError', pathPrefix: '/packages/bundles/' });
  await app.getState().startDownload(REGION_ID);
  proxy.requestKinds = [];

  await app.stores.scheduler.runAllTasks();

  expect(app.getSummary().errorMessage).toBe('The server is busy. Try again soon.');
  expect(proxy.requestKinds).toEqual(['other']);
});

test('a bundle with one changed byte is not unpacked', async ({ backend, phone, proxy }) => {
  await publishRegion(backend);
  const app = await phone.launchAndSync();
  proxy.interceptFiles('bundle', sendChangedByte);

  await app.getState().startDownload(REGION_ID);

  expect(app.getSummary()).toMatchObject({
    status: 'failed',
    errorMessage: 'The download arrived damaged and was not used. Try again.',
  });
  expect(phone.listPaths('tiles/18/')).toEqual([]);
});

test('a download that failed for good is not restarted by a sync or a launch', async ({
  backend,
  phone,
  proxy,
}) => {
  await publishRegion(backend);
  const app = await phone.launchAndSync();
  proxy.interceptFiles('bundle', sendChangedByte);
  await app.getState().startDownload(REGION_ID);
  proxy.requestKinds = [];

  await app.stores.scheduler.runAllTasks();
  const restartedApp = await phone.launchAndSync();

  expect(proxy.countRequests('bundle')).toBe(0);
  expect(restartedApp.getSummary().status).toBe('failed');
});

test('an overview that failed for good is tried again at the next launch only', async ({
  backend,
  phone,
  proxy,
}) => {
  await publishRegion(backend);
  proxy.interceptFiles('bundle', sendChangedByte);
  const app = await phone.launchAndSync();
  proxy.sendFile = sendWholeFile;

  await app.stores.scheduler.runAllTasks();

  expect(app.getSummary('statewide').status).toBe('failed');
  expect((await phone.launchAndSync()).getSummary('statewide').status).toBe('ready');
});

test('a Wi-Fi sign-in page is named, and only interrupts a download', async ({
  backend,
  phone,
}) => {
  await publishRegion(backend);
  const app = await phone.launchAndSync();
  backend.faults.setFault({ kind: 'htmlPage' });

  await app.getState().startDownload(REGION_ID);

  expect(app.getSummary()).toMatchObject({
    status: 'interrupted',
    errorMessage: expect.stringContaining('This Wi-Fi needs a sign-in.'),
  });
});

test('a Wi-Fi sign-in page changes no file and no confirmation time', async ({
  backend,
  phone,
}) => {
  const { app } = await installRegion(backend, phone);
  const filesBefore = new Map(phone.files.contents);
  backend.faults.setFault({ kind: 'htmlPage' });

  const restartedApp = await phone.launchAndSync();

  expect(restartedApp.getState().versions).toEqual(app.getState().versions);
  expect(phone.files.contents).toEqual(filesBefore);
});

test('a package file with one changed byte is refused, and the old one kept', async ({
  backend,
  phone,
  proxy,
}) => {
  const { app, published } = await installRegion(backend, phone);
  await publishRegion(backend, { seasonText: UPDATED_SEASON });
  proxy.sendFile = sendChangedByte;

  await app.getState().syncWithServer();

  expect(app.getState().failures.rules?.reason).toBe('damaged');
  expectDownloaded(phone, await phone.launchApp(), published);
});

test('cancelling an interrupted update leaves a whole map and nothing temporary', async ({
  backend,
  phone,
  proxy,
}) => {
  const { app } = await installRegion(backend, phone);
  const tilePaths = phone.listPaths('.png');
  await publishRegion(backend, { tileRevision: 2 });
  await app.getState().syncWithServer();
  void app.getState().startDownload(REGION_ID);
  await proxy.stallFiles('bundle', 2);

  await app.getState().cancelDownload(REGION_ID);

  expect(phone.listPaths('.png')).toEqual(tilePaths);
  expect(phone.listPaths('temporary')).toEqual([]);
  expect((await phone.launchApp()).getSummary().status).toBe('stale');
});
