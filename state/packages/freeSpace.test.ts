import { expect } from 'vitest';

import { publishRegion, REGION_ID, test, type PackagesPhone } from '@/test/support/packagesTest';
import {
  ANCHORAGE,
  CHICKEN,
  getTileAt,
  listTilesNear,
  publishFixture,
} from '@/test/support/regulationFixtures';

import { selectPackageSummary } from './packageSummary';

async function limitFreeSpace({ files }: PackagesPhone, freeBytes: number) {
  files.capacityBytes += freeBytes - (await files.getFreeBytes());
}

test(
  'D5: the second of two 60 MB regions is refused with 100 MB free, and a harvest still fits',
  { timeout: 180_000 },
  async ({ backend, phone }) => {
    const addresses = [
      getTileAt(CHICKEN, 4),
      ...listTilesNear(CHICKEN, 240),
      ...listTilesNear(ANCHORAGE, 240),
    ];
    await publishFixture(backend, { tiles: { addresses, sizeBytes: 250_000 } });
    const app = await phone.launchAndSync();
    await limitFreeSpace(phone, 100e6);

    await Promise.all([REGION_ID, '2'].map(app.getState().startDownload));

    expect(selectPackageSummary(app.getState(), REGION_ID).status).toBe('ready');
    expect(selectPackageSummary(app.getState(), '2')).toMatchObject({
      status: 'none',
      errorMessage: 'Not enough space. Free 40.1 MB on this phone and try again.',
    });
    await expect(phone.files.writeFile('harvests/moose.json', '{}')).resolves.toBeUndefined();
  },
);

test('a download stops short of the reserve if the phone fills up meanwhile', async ({
  backend,
  phone,
  proxy,
}) => {
  await publishRegion(backend, { bundleCount: 10 });
  const app = await phone.launchAndSync();
  const download = app.getState().startDownload(REGION_ID);
  const { body, response } = await proxy.holdFile('bundle');

  await limitFreeSpace(phone, 21e6);
  response.end(body);
  await download;

  expect(app.getState().downloads[REGION_ID]).toMatchObject({
    status: 'failed',
    errorMessage: 'Not enough space. Free 1.0 MB on this phone and try again.',
  });
  expect(await phone.files.getFreeBytes()).toBeGreaterThan(20e6);
});
