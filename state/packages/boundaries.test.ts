import { expect } from 'vitest';

import { REGION_ID } from '@/test/support/packagesPhone';
import { installRegion, publishRegion, test } from '@/test/support/packagesTest';
import { createRectangleRing } from '@/test/support/mapFixtures';
import { createAreaFeature, FIXTURE_AREAS } from '@/test/support/regulationFixtures';

/** 14 km west of the line between 20D and 20E. */
const FIX_IN_20D = { lat: 64.5, lon: -143.3, accuracyMeters: 10 };
/** 96 m east of that line, which is within the outlines' error. */
const FIX_NEAR_LINE = { lat: 64.5, lon: -142.998, accuracyMeters: 10 };

function createAreas({ lineLongitude = -143, regionOfUnit20 = 3 }) {
  return [
    ...FIXTURE_AREAS.filter(({ properties }) => !properties.SubLabel.startsWith('20')),
    createAreaFeature(regionOfUnit20, '20D', createRectangleRing(-145, 63.5, lineLongitude, 65.5)),
    createAreaFeature(regionOfUnit20, '20E', createRectangleRing(lineLongitude, 63.5, -141, 65.5)),
  ];
}

test('a fix far from any line fetches no boundary', async ({ backend, phone, proxy }) => {
  await publishRegion(backend);
  const app = await phone.launchAndSync();
  proxy.requestKinds = [];

  expect(await app.getState().lookUpArea(FIX_IN_20D)).toMatchObject({ area: { id: '20D' } });
  expect(proxy.requestKinds).toEqual([]);
});

test('on a first launch, a lookup waits for the outlines and no other document', async ({
  backend,
  phone,
  proxy,
}) => {
  await publishRegion(backend);
  proxy.interceptFiles('document', ({ body, response }) => {
    if (body.includes('errorMeters')) response.end(body);
  });
  const app = await phone.launchApp();

  expect(await app.getState().lookUpArea(FIX_IN_20D)).toMatchObject({ area: { id: '20D' } });
  expect(app.getState().failures.documents).toBeUndefined();
});

test('online, a fix near a line is settled by fetching the exact boundaries', async ({
  backend,
  phone,
}) => {
  await publishRegion(backend);
  const app = await phone.launchAndSync();

  expect(await app.getState().lookUpArea(FIX_NEAR_LINE)).toMatchObject({ area: { id: '20E' } });
});

test('offline without a download, a fix near a line needs confirmation', async ({
  backend,
  phone,
  proxy,
}) => {
  await publishRegion(backend);
  const app = await phone.launchAndSync();
  proxy.isOffline = true;

  expect(await app.getState().lookUpArea(FIX_NEAR_LINE)).toMatchObject({ status: 'uncertain' });
});

test('offline with one subunit downloaded, a fix just inside it is settled', async ({
  backend,
  phone,
  proxy,
}) => {
  await publishRegion(backend);
  await (await phone.launchAndSync()).getState().startDownload('20E');
  proxy.isOffline = true;
  const app = await phone.launchAndSync();

  expect(await app.getState().lookUpArea(FIX_NEAR_LINE)).toMatchObject({ area: { id: '20E' } });
});

test('a lookup measures the boundary that the map holds, and keeps no others for long', async ({
  backend,
  phone,
}) => {
  const { app } = await installRegion(backend, phone);
  app.getState().retainBoundaries(['20D']);
  await app.waitUntil(({ boundaries }) => boundaries['20D']);
  const drawn = app.getState().boundaries['20D'];

  await app.getState().lookUpArea(FIX_NEAR_LINE);
  await app.getState().lookUpArea(FIX_IN_20D);

  expect(Object.keys(app.getState().boundaries)).toEqual(['20D']);
  expect(app.getState().boundaries['20D']).toBe(drawn);
});

test('after a boundary moves, a downloaded region opens the new unit offline', async ({
  backend,
  phone,
  proxy,
}) => {
  const { app } = await installRegion(backend, phone);
  await app.getState().lookUpArea(FIX_IN_20D);
  await publishRegion(backend, { areas: createAreas({ lineLongitude: -143.302 }) });

  await app.getState().syncWithServer();
  proxy.isOffline = true;

  expect(await app.getState().lookUpArea(FIX_IN_20D)).toMatchObject({ area: { id: '20E' } });
});

test('until the new outlines arrive, the old ones never open a unit that has moved', async ({
  backend,
  phone,
  proxy,
}) => {
  await installRegion(backend, phone);
  await publishRegion(backend, { areas: createAreas({ lineLongitude: -144 }) });
  proxy.interceptFiles('document', ({ response }) => response.destroy());
  await phone.launchAndSync();

  const app = await phone.launchApp();

  expect(await app.getState().lookUpArea(FIX_IN_20D)).toEqual({ status: 'unavailable' });
  expect(await app.getState().lookUpArea({ ...FIX_IN_20D, lat: 62.5 })).toMatchObject({
    area: { id: '12' },
  });
  expect(app.getState().documents.outlines.status).toBe('outdated');
});

test('until the new outlines arrive, a fix in a divided unit is not outside the state', async ({
  backend,
  phone,
  proxy,
}) => {
  const { app } = await installRegion(backend, phone);
  const areas = [
    ...FIXTURE_AREAS.filter(({ properties }) => properties.SubLabel !== '12'),
    createAreaFeature(3, '12A', createRectangleRing(-144, 61.5, -143, 63.5)),
    createAreaFeature(3, '12B', createRectangleRing(-143, 61.5, -142, 63.5)),
  ];
  await publishRegion(backend, { areas });
  proxy.interceptFiles('document', ({ response }) => response.destroy());

  await app.getState().syncWithServer();

  expect(await app.getState().lookUpArea({ ...FIX_IN_20D, lat: 62.5 })).toEqual({
    status: 'unavailable',
  });
});

test.for([REGION_ID, 'region-3-unit-20', '20E'])(
  'a unit that moves to another region keeps its hunts, and its map in the download of %s',
  async (areaId, { backend, phone }) => {
    await publishRegion(backend);
    await (await phone.launchAndSync()).getState().startDownload(areaId);
    const tilePaths = phone.listPaths('.png');
    await publishRegion(backend, { areas: createAreas({ regionOfUnit20: 4 }) });

    const app = await phone.launchAndSync();

    expect(app.getState().publication?.rules.entriesByAreaId.get('20E')).toHaveLength(1);
    expect(await app.getState().lookUpArea(FIX_IN_20D)).toMatchObject({ area: { packageId: '4' } });
    expect(app.getSummary('20E').status).toBe('ready');
    expect(phone.listPaths('.png')).toEqual(tilePaths);
  },
);
