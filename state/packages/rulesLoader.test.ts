import { expect } from 'vitest';

import {
  expectDownloaded,
  installRegion,
  publishRegion,
  REGION_ID,
  test,
  UPDATED_SEASON,
} from '@/test/support/packagesTest';

test('the first run fetches the statewide package and its tiles unasked', async ({
  backend,
  phone,
}) => {
  await publishRegion(backend);

  const app = await phone.launchAndSync();

  expect(Object.values(app.getState().installed)).toMatchObject([
    { id: 'statewide', isDownloaded: true, tileSet: { tileSize: 256 } },
  ]);
});

test('the statewide package opens before its tiles arrive', async ({ backend, phone, proxy }) => {
  await publishRegion(backend);
  const app = await phone.launchApp();

  void app.getState().syncWithServer();
  await proxy.holdFile('bundle');

  expect(await app.getState().loadStatewide()).toMatchObject({ id: 'statewide', version: 1 });
});

test('the statewide package is kept current', async ({ backend, phone }) => {
  await publishRegion(backend);
  const app = await phone.launchAndSync();
  await publishRegion(backend, { tileRevision: 2 });

  await app.getState().syncWithServer();

  expect(app.getState().statewide?.version).toBe(2);
});

test('a server with nothing published is not taken for an unreachable one', async ({ phone }) => {
  const app = await phone.launchAndSync();

  expect(await app.getState().loadStatewide()).toBeNull();
  expect(app.getState().rulesFailures.statewide.reason).toBe('notPublished');
});

test('rules that could not be fetched offline arrive at the next reconnect', async ({
  backend,
  phone,
  proxy,
}) => {
  await publishRegion(backend);
  proxy.isOffline = true;
  const app = await phone.launchAndSync();
  await app.getState().loadRules(REGION_ID);
  expect(app.getState().rulesFailures[REGION_ID].reason).toBe('offline');

  proxy.isOffline = false;
  await app.getState().syncWithServer();

  expect(app.getState().rules[REGION_ID].entriesByAreaId.get('20E')).toHaveLength(1);
});

test('reading a region fetches no tile and does not count as a download', async ({
  backend,
  phone,
}) => {
  await publishRegion(backend);
  const app = await phone.launchAndSync();

  await app.getState().loadRules(REGION_ID);

  expect(app.getState().installed[REGION_ID]).toMatchObject({ isDownloaded: false, tileSet: null });
  expect(phone.listRegionPaths()).toEqual([expect.stringMatching(/\.json$/)]);
});

test('reading a region gets a version published since the last check', async ({
  backend,
  phone,
}) => {
  await publishRegion(backend);
  const app = await phone.launchAndSync();
  await publishRegion(backend, { seasonText: UPDATED_SEASON });

  await app.getState().loadRules(REGION_ID);

  expect(app.getState().rules[REGION_ID].entries).toMatchObject([{ seasonText: UPDATED_SEASON }]);
});

test('a region that was only read is refreshed when it is read again', async ({
  backend,
  phone,
}) => {
  await publishRegion(backend);
  await (await phone.launchAndSync()).getState().loadRules(REGION_ID);
  await publishRegion(backend, { seasonText: UPDATED_SEASON });
  const app = await phone.launchAndSync();

  await app.getState().loadRules(REGION_ID);

  expect(app.getState().rules[REGION_ID].entries).toMatchObject([{ seasonText: UPDATED_SEASON }]);
});

test('reading a region during its download shares the package file', async ({
  backend,
  phone,
  proxy,
}) => {
  const published = await publishRegion(backend);
  const app = await phone.launchAndSync();
  proxy.requestKinds = [];

  await Promise.all([app.getState().startDownload(REGION_ID), app.getState().loadRules(REGION_ID)]);

  expect(proxy.countRequests('package')).toBe(1);
  await expectDownloaded(phone, app, published);
});

test('the rules of all held regions load without a request', async ({ backend, phone, proxy }) => {
  await (await installRegion(backend, phone)).app.getState().loadRules('2');
  const app = await phone.launchApp();
  proxy.requestKinds = [];

  await app.getState().loadHeldRules();

  expect(Object.keys(app.getState().rules)).toEqual(['2', REGION_ID, 'statewide']);
  expect(proxy.requestKinds).toEqual([]);
});

test('full boundaries are returned to the caller and not kept in the store', async ({
  backend,
  phone,
}) => {
  await installRegion(backend, phone);
  const app = await phone.launchApp();

  const boundaries = await app.getState().readBoundaries(REGION_ID);

  expect(boundaries?.map(({ id }) => id)).toEqual(['12', '20D', '20E']);
  expect(JSON.stringify(app.getState())).not.toContain('coordinates');
});

test('the boundaries of a region that is not held are not fetched', async ({ backend, phone }) => {
  await publishRegion(backend);
  const app = await phone.launchAndSync();

  expect(await app.getState().readBoundaries(REGION_ID)).toBeNull();
});
