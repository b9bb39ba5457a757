import { expect } from 'vitest';

import { test as backendTest } from '@/test/support/backendTest';
import { createPackagesPhone, REGION_ID } from '@/test/support/packagesPhone';
import {
  installRegion,
  listSeasons,
  ORIGINAL_SEASON,
  publishRegion,
  test,
  UPDATED_SEASON,
} from '@/test/support/packagesTest';
import {
  assertSuccess,
  createSpecialAreaFeature,
  createSquareRing,
  importSpecialAreas,
} from '@/test/support/regulationFixtures';
import type { TestBackend } from '@/test/support/testBackend';

const CLOSURE = { number: '03-01-27', action: 'closure', huntCodes: ['RC867'] };

function importClosure(backend: TestBackend, text: string) {
  const orders = [{ ...CLOSURE, startsAt: backend.clock.getTime().toISOString(), text }];
  return assertSuccess(backend.importText('emergency-orders', JSON.stringify(orders)));
}

test('a new install fetches the package files, then the documents, then the overview', async ({
  backend,
  phone,
  proxy,
}) => {
  await publishRegion(backend);

  await phone.launchAndSync();

  const stages = proxy.requestKinds.filter((kind, index, kinds) => kind !== kinds[index - 1]);
  expect(stages).toEqual(['other', 'package', 'document', 'bundle']);
});

test('the rules of every region open before any document has arrived', async ({
  backend,
  phone,
  proxy,
}) => {
  await publishRegion(backend);
  const app = await phone.launchApp();

  void app.getState().syncWithServer();
  await proxy.stallFiles('document');
  await app.getState().loadDocument('sections');

  expect(listSeasons(app)).toEqual([ORIGINAL_SEASON, ORIGINAL_SEASON]);
  expect(app.getState().documents.sections).toEqual({ status: 'missing', value: [] });
});

test('the rules and documents open offline without any download', async ({
  backend,
  phone,
  proxy,
}) => {
  await publishRegion(backend);
  await phone.launchAndSync();
  proxy.isOffline = true;

  const app = await phone.launchAndSync();
  await app.getState().loadDocument('places');

  expect(listSeasons(app)).toEqual([ORIGINAL_SEASON, ORIGINAL_SEASON]);
  expect(app.getState().documents.places).toMatchObject({
    status: 'current',
    value: { length: 3 },
  });
});

test('a changed season arrives by itself, in package files alone', async ({
  backend,
  phone,
  proxy,
}) => {
  const { app } = await installRegion(backend, phone);
  await publishRegion(backend, { seasonText: UPDATED_SEASON });
  proxy.requestKinds = [];

  await app.getState().syncWithServer();

  expect(proxy.requestKinds).toEqual(['other', 'package', 'package']);
  expect(listSeasons(app)).toEqual([UPDATED_SEASON, UPDATED_SEASON]);
  expect(app.getSummary().status).toBe('ready');
});

test('no region switches until every package file is held', async ({ backend, phone, proxy }) => {
  const { app } = await installRegion(backend, phone);
  await publishRegion(backend, { seasonText: UPDATED_SEASON });
  let fileCount = 0;
  proxy.interceptFiles('package', ({ body, response }) =>
    fileCount++ === 0 ? response.end(body) : response.destroy(),
  );

  await app.getState().syncWithServer();

  expect(listSeasons(app)).toEqual([ORIGINAL_SEASON, ORIGINAL_SEASON]);
});

test('new rules do not wait for a download in progress', async ({ backend, phone, proxy }) => {
  await publishRegion(backend);
  const app = await phone.launchAndSync();
  void app.getState().startDownload(REGION_ID);
  await proxy.stallFiles('bundle');
  await publishRegion(backend, { seasonText: UPDATED_SEASON });

  await app.getState().checkVersions();

  expect(listSeasons(app)).toEqual([UPDATED_SEASON, UPDATED_SEASON]);
});

test('a document keeps its identity when only the rules change', async ({ backend, phone }) => {
  const { app } = await installRegion(backend, phone);
  await app.getState().loadDocument('places');
  const { places } = app.getState().documents;
  await publishRegion(backend, { seasonText: UPDATED_SEASON });

  await app.getState().syncWithServer();

  expect(app.getState().documents.places).toBe(places);
});

test('a sync with nothing new is one request, and reads no package', async ({
  backend,
  phone,
  proxy,
}) => {
  await installRegion(backend, phone);
  const operationNames: string[] = [];
  const app = await phone.launchApp((name) => void operationNames.push(name));
  operationNames.length = 0;
  proxy.requestKinds = [];

  await app.getState().syncWithServer();

  expect(proxy.requestKinds).toEqual(['other']);
  expect(operationNames).not.toContain('readBytes');
});

async function publishPark(backend: TestBackend, name: string) {
  const park = createSpecialAreaFeature({ name }, createSquareRing(-142.5, 64));
  await assertSuccess(importSpecialAreas(backend, [park]));
  await assertSuccess(backend.runAdmin('publish'));
}

test('special areas that are published but not held are "missing", not "none"', async ({
  backend,
  phone,
  proxy,
}) => {
  const { app } = await installRegion(backend, phone);
  await app.getState().loadDocument('specialAreas');
  expect(app.getState().documents.specialAreas).toEqual({ status: 'current', value: [] });
  await publishPark(backend, 'New Park');
  proxy.interceptFiles('document', ({ response }) => response.destroy());

  await app.getState().syncWithServer();

  expect(app.getState().documents.specialAreas).toEqual({ status: 'missing', value: [] });
});

test('older special areas stay in use, marked outdated, until the new ones are held', async ({
  backend,
  phone,
  proxy,
}) => {
  await publishRegion(backend);
  await publishPark(backend, 'Old Park');
  await phone.launchAndSync();
  await publishPark(backend, 'New Park');
  proxy.interceptFiles('document', ({ response }) => response.destroy());
  await phone.launchAndSync();

  const app = await phone.launchApp();
  await app.getState().loadDocument('specialAreas');

  expect(app.getState().documents.specialAreas).toMatchObject({
    status: 'outdated',
    value: [{ name: 'Old Park' }],
  });
});

backendTest('a server with nothing published is not a failure', async ({ backend }) => {
  const app = await createPackagesPhone(backend.apiUrl).launchAndSync();

  expect(app.getState()).toMatchObject({ versions: { packages: [] }, publication: null });
  expect(app.getState().failures.rules).toBeUndefined();
});

test('the next check stores a new closure without fetching a package', async ({
  backend,
  phone,
  proxy,
}) => {
  const { app } = await installRegion(backend, phone);
  await importClosure(backend, 'The quota has been reached.');
  proxy.requestKinds = [];

  await app.getState().syncWithServer();

  expect(proxy.requestKinds).toEqual(['other']);
  expect((await phone.launchApp()).getState().emergencyOrders).toMatchObject([CLOSURE]);
});

test('a closure is shown even if it cannot be saved', async ({ backend, phone }) => {
  await installRegion(backend, phone);
  await importClosure(backend, 'Unsaved.');

  const app = await phone.launchAndSync((name) => {
    if (name === 'multiSet') throw new Error('The database is full.');
  });

  expect(app.getState().emergencyOrders).toMatchObject([{ text: 'Unsaved.' }]);
  expect(app.getState().failures.save?.reason).toBe('storageWrite');
});

backendTest(
  'packages of a newer format ask for an update, and hide no closure',
  async ({ backend }) => {
    const { app } = await installRegion(backend, createPackagesPhone(backend.apiUrl));
    await importClosure(backend, 'Closed.');
    await backend.db.$client.query('update packages set format = 3');

    await app.getState().syncWithServer();

    expect(app.getState().failures.rules?.reason).toBe('unsupported');
    expect(app.getState().emergencyOrders).toMatchObject([CLOSURE]);
    expect(listSeasons(app)).toEqual([ORIGINAL_SEASON, ORIGINAL_SEASON]);
  },
);
