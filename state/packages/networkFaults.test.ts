import { afterEach, expect, vi } from 'vitest';

import {
  expectDownloaded,
  installRegion,
  publishRegion,
  REGION_ID,
  test,
  UPDATED_SEASON,
  type PackagesApp,
} from '@/test/support/packagesTest';

import { selectPackageSummary, type PackageSummary } from './packageSummary';

afterEach(() => {
  vi.useRealTimers();
});

function installFakeTimeouts() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
}

function getSummary(app: PackagesApp) {
  return selectPackageSummary(app.getState(), REGION_ID);
}

function waitForSummary(app: PackagesApp, predicate: (summary: PackageSummary) => boolean) {
  return new Promise<void>((resolve) => {
    const checkSummary = () => predicate(getSummary(app)) && resolve();
    app.subscribe(checkSummary);
    checkSummary();
  });
}

test('D1: a 40 MB download that is cut every 5 MB finishes by itself in under 44 MB', async ({
  backend,
  phone,
  proxy,
}) => {
  const published = await publishRegion(backend, { bundleCount: 200 });
  const app = await phone.launchAndSync();
  let sentBytes = 0;
  let cutCount = 0;
  proxy.sendFile = ({ body, response }) => {
    const part = body.subarray(0, 5e6 * (cutCount + 1) - sentBytes);
    sentBytes += part.length;
    if (part.length === body.length) return void response.end(body);
    cutCount += 1;
    response.write(part, () => response.destroy());
  };

  await app.getState().startDownload(REGION_ID);

  await expectDownloaded(phone, app, published);
  expect(cutCount).toBe(8);
  expect(sentBytes).toBeLessThan(44e6);
});

test('D2: a download killed at 70% goes on from 70%', async ({ backend, phone, proxy }) => {
  const published = await publishRegion(backend, { bundleCount: 10 });
  void (await phone.launchAndSync()).getState().startDownload(REGION_ID);
  await proxy.holdFile('bundle', 7);
  proxy.requestKinds = [];

  const app = await phone.launchApp();
  const { receivedBytes, totalBytes } = getSummary(app);
  await app.getState().syncWithServer();

  expect(receivedBytes! / totalBytes).toBeCloseTo(0.7);
  expect(proxy.countRequests('bundle')).toBe(3);
  await expectDownloaded(phone, app, published);
});

test('D2: a version published after the kill is not mixed with the first', async ({
  backend,
  phone,
  proxy,
}) => {
  await publishRegion(backend);
  void (await phone.launchAndSync()).getState().startDownload(REGION_ID);
  await proxy.holdFile('bundle', 2);
  phone.killApp();
  const firstPaths = phone.listRegionPaths();
  const update = await publishRegion(backend, { seasonText: UPDATED_SEASON, tileRevision: 2 });

  const app = await phone.launchAndSync();

  await expectDownloaded(phone, app, update);
  expect(firstPaths.filter((path) => phone.files.contents.has(path))).toEqual([]);
});

test('D3: 15 s without a byte stops the download with an error, and Resume finishes it', async ({
  backend,
  phone,
  proxy,
}) => {
  const published = await publishRegion(backend);
  const app = await phone.launchAndSync();
  installFakeTimeouts();
  const download = app.getState().startDownload(REGION_ID);
  await proxy.holdFile('bundle', 1);

  await vi.advanceTimersByTimeAsync(15_000);
  await download;

  expect(getSummary(app)).toMatchObject({
    status: 'interrupted',
    errorMessage: 'The server is taking too long. Try again.',
  });
  await app.getState().startDownload(REGION_ID);
  await expectDownloaded(phone, app, published);
});

test('D3: a slow, steady download succeeds', async ({ backend, phone, proxy }) => {
  const published = await publishRegion(backend);
  const app = await phone.launchAndSync();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const download = app.getState().startDownload(REGION_ID);
  const { body, response } = await proxy.holdFile('package');

  for (let byteCount = 1; byteCount <= 10; byteCount += 1) {
    await vi.advanceTimersByTimeAsync(14_999);
    response.write(body.subarray(byteCount - 1, byteCount));
    await waitForSummary(app, ({ receivedBytes }) => receivedBytes === byteCount);
  }
  vi.useRealTimers();
  response.end(body.subarray(10));
  await download;

  await expectDownloaded(phone, app, published);
});

test('D4: cancelling an interrupted update keeps the old version and nothing temporary', async ({
  backend,
  phone,
  proxy,
}) => {
  const { app, published } = await installRegion(backend, phone);
  const pathsBefore = phone.listRegionPaths();
  await publishRegion(backend, { seasonText: UPDATED_SEASON, tileRevision: 2 });
  const update = app.getState().startDownload(REGION_ID);
  const { body, response } = await proxy.holdFile('bundle', 2);
  proxy.isOffline = true;
  response.write(body.subarray(0, 1000), () => response.destroy());
  await update;

  await app.getState().cancelDownload(REGION_ID);

  expect(phone.listRegionPaths()).toEqual(pathsBefore);
  const restartedApp = await phone.launchApp();
  expect(restartedApp.getState().downloads).toEqual({});
  await expectDownloaded(phone, restartedApp, published);
});

test('D6: a package file with one changed byte is refused and the old one kept', async ({
  backend,
  phone,
  proxy,
}) => {
  const { app, published } = await installRegion(backend, phone);
  await publishRegion(backend, { seasonText: UPDATED_SEASON });
  proxy.sendFile = ({ body, response }) => {
    response.end(body.toString().replace('-10-27"', '-10-21"'));
  };

  await app.getState().updatePackage(REGION_ID);

  expect(getSummary(app)).toMatchObject({
    status: 'failed',
    errorMessage: 'The download arrived damaged and was not used. Try again.',
  });
  await expectDownloaded(phone, await phone.launchApp(), published);
});

test('a bundle with one changed byte is not unpacked', async ({ backend, phone, proxy }) => {
  await publishRegion(backend);
  const app = await phone.launchAndSync();
  const download = app.getState().startDownload(REGION_ID);
  const { body, response } = await proxy.holdFile('bundle');

  response.end(body.map((byte, index) => (index === 5000 ? byte ^ 1 : byte)));
  await download;

  expect(getSummary(app).status).toBe('failed');
  expect(phone.listRegionPaths()).toEqual([expect.stringMatching(/\.json$/)]);
});

test('a response that outgrows its published size is aborted', async ({
  backend,
  phone,
  proxy,
}) => {
  await publishRegion(backend);
  const app = await phone.launchAndSync();
  proxy.sendFile = ({ body, response }) => {
    response.write(Buffer.concat([body, body]));
  };

  await app.getState().startDownload(REGION_ID);

  expect(getSummary(app).status).toBe('failed');
  expect(phone.listRegionPaths()).toEqual([]);
});

test('a download started offline runs at the next reconnect', async ({ backend, phone, proxy }) => {
  const published = await publishRegion(backend);
  const app = await phone.launchAndSync();
  proxy.isOffline = true;
  await app.getState().startDownload(REGION_ID);

  proxy.isOffline = false;
  await app.getState().syncWithServer();

  await expectDownloaded(phone, app, published);
});

test('an interrupted download is retried without a reconnect event', async ({
  backend,
  phone,
  proxy,
}) => {
  const published = await publishRegion(backend);
  const app = await phone.launchAndSync();
  installFakeTimeouts();
  proxy.isOffline = true;
  await app.getState().startDownload(REGION_ID);

  proxy.isOffline = false;
  await vi.advanceTimersByTimeAsync(2000);
  await waitForSummary(app, ({ status }) => status === 'ready');

  await expectDownloaded(phone, app, published);
});

test('W10: a Wi-Fi sign-in page changes no package and no confirmation time', async ({
  backend,
  phone,
}) => {
  const { app } = await installRegion(backend, phone);
  const { versions, installed } = app.getState();
  const recordsBefore = new Map(phone.storage.items);
  const pathsBefore = [...phone.files.contents.keys()];
  backend.faults.setFault({ kind: 'htmlPage' });

  const restartedApp = await phone.launchAndSync();
  await restartedApp.getState().updatePackage(REGION_ID);

  expect(restartedApp.getState()).toMatchObject({ versions, installed, isServerUnreachable: true });
  expect(phone.storage.items).toEqual(recordsBefore);
  expect([...phone.files.contents.keys()]).toEqual(pathsBefore);
});

test('W10: a Wi-Fi sign-in page that appears during an update is not installed', async ({
  backend,
  phone,
}) => {
  const { app, published } = await installRegion(backend, phone);
  await publishRegion(backend, { seasonText: UPDATED_SEASON });
  backend.faults.setFault({ kind: 'htmlPage', pathPrefix: '/regions/' });

  await app.getState().updatePackage(REGION_ID);

  expect(getSummary(app).status).toBe('failed');
  await expectDownloaded(phone, await phone.launchApp(), published);
});
