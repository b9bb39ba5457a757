import { expect } from 'vitest';

import { REGION_ID, type PackagesPhone } from '@/test/support/packagesPhone';
import {
  expectDownloaded,
  installRegion,
  listSeasons,
  publishRegion,
  test,
  UPDATED_SEASON,
} from '@/test/support/packagesTest';

const TWO_MEGABYTES = { bundleCount: 10, tileBytes: 200_000 };

function limitFreeSpace({ files }: PackagesPhone, freeBytes: number) {
  files.capacityBytes = Buffer.concat([...files.contents.values()]).length + freeBytes;
}

test('a download that does not fit beside the reserve is refused with the amount to free', async ({
  backend,
  phone,
}) => {
  await publishRegion(backend, TWO_MEGABYTES);
  const app = await phone.launchAndSync();
  limitFreeSpace(phone, 20.5e6);

  await app.getState().startDownload(REGION_ID);

  expect(app.getSummary()).toMatchObject({
    status: 'failed',
    failure: { isLowOnSpace: true },
    errorMessage:
      'Not enough space. Free 1.5 MB on this phone and try again. ' +
      'A download leaves 20 MB free for your licences and reports.',
  });
  expect(phone.listPaths('tiles/18/')).toEqual([]);
});

test('an update needs no space for the tiles that it replaces', async ({ backend, phone }) => {
  const { app } = await installRegion(backend, phone, TWO_MEGABYTES);
  const update = await publishRegion(backend, { ...TWO_MEGABYTES, tileRevision: 2 });
  await app.getState().syncWithServer();
  limitFreeSpace(phone, 20.5e6);

  await app.getState().startDownload(REGION_ID);

  expectDownloaded(phone, app, update);
});

test('a download stops short of the reserve if the phone fills up meanwhile', async ({
  backend,
  phone,
  proxy,
}) => {
  await publishRegion(backend, TWO_MEGABYTES);
  const app = await phone.launchAndSync();
  const download = app.getState().startDownload(REGION_ID);
  const { releaseFiles } = await proxy.stallFiles('bundle');

  limitFreeSpace(phone, 21e6);
  releaseFiles();
  await download;

  expect(app.getSummary().status).toBe('failed');
  expect(await phone.files.getFreeBytes()).toBeGreaterThan(20e6);
});

test('"Try anyway" finishes on a phone that reports too little free space', async ({
  backend,
  phone,
}) => {
  phone.files.getFreeBytes = async () => 21e6;
  const { app, published } = await installRegion(backend, phone, TWO_MEGABYTES);

  await app.getState().startDownload(REGION_ID, { ignoresFreeSpace: true });

  expectDownloaded(phone, app, published);
});

test('"Try anyway" on a disk that is really full names it, and leaves the reserve free', async ({
  backend,
  phone,
}) => {
  await publishRegion(backend, TWO_MEGABYTES);
  const app = await phone.launchAndSync();
  limitFreeSpace(phone, 21e6);
  await app.getState().startDownload(REGION_ID);

  await app.getState().startDownload(REGION_ID, { ignoresFreeSpace: true });

  expect(app.getSummary()).toMatchObject({
    status: 'failed',
    failure: { isLowOnSpace: false },
    errorMessage: 'Could not save on this phone. Free some space and try again.',
  });
  expect(await phone.files.getFreeBytes()).toBeGreaterThan(19.9e6);
});

test('new rules arrive on a phone that has no room for a download', async ({ backend, phone }) => {
  const { app } = await installRegion(backend, phone);
  await publishRegion(backend, { seasonText: UPDATED_SEASON, tileRevision: 2 });
  limitFreeSpace(phone, 100_000);

  await app.getState().syncWithServer();

  expect(listSeasons(await phone.launchApp())).toEqual([UPDATED_SEASON, UPDATED_SEASON]);
});

test('a download can be deleted although no record can be written', async ({ backend, phone }) => {
  await installRegion(backend, phone);
  const app = await phone.launchApp((name) => {
    if (name === 'multiSet') throw new Error('The disk is full.');
  });

  await app.getState().deleteDownload(REGION_ID);

  expect(phone.listPaths('tiles/18/')).toEqual([]);
});
