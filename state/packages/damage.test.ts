import { expect } from 'vitest';

import {
  REGION_ID,
  type Interceptor,
  type PackagesApp,
  type PackagesPhone,
} from '@/test/support/packagesPhone';
import {
  expectDownloaded,
  installRegion,
  listSeasons,
  ORIGINAL_SEASON,
  test,
} from '@/test/support/packagesTest';

import { selectReadiness } from './readiness';

const REGION_FILE_TEXT = '"id":"3","source"';
const TILE_PATH = 'tiles/18/';
const OTHER_TITLES = ['Licences', 'Emergency orders', 'Species guide'];

function findPartPath({ files, listPaths }: PackagesPhone, text: string) {
  return listPaths('packages/parts/').find((path) => files.contents.get(path)!.includes(text))!;
}

function flipBit({ files }: PackagesPhone, path: string) {
  files.contents.get(path)![30] ^= 1;
}

function failOperation(failingName: string): Interceptor {
  return (name) => {
    if (name === failingName) throw new Error(`${name} failed.`);
  };
}

function checkEveryFile(app: PackagesApp) {
  return app.getState().checkFiles(() => {});
}

/** The rules and downloads that the readiness panel does not list as ready. */
function listProblems({ getState, stores }: PackagesApp) {
  const sources = { packages: getState(), species: stores.species.getState() };
  return selectReadiness({ ...sources, wallet: null, clock: stores.clock.getState() }, new Date())
    .filter(({ title, level }) => !OTHER_TITLES.includes(title) && level !== 'ready')
    .map(({ title }) => title);
}

const DAMAGE_CASES: {
  name: string;
  causeDamage: (phone: PackagesPhone) => void;
  problem: string;
  refetched: string;
}[] = [
  {
    name: 'a changed package file',
    causeDamage: (phone) => flipBit(phone, findPartPath(phone, REGION_FILE_TEXT)),
    problem: 'Rules',
    refetched: 'package',
  },
  {
    name: 'changed general text',
    causeDamage: (phone) => flipBit(phone, findPartPath(phone, 'Salvage all edible meat')),
    problem: 'Rules',
    refetched: 'document',
  },
  {
    name: 'a changed exact boundary',
    causeDamage: (phone) => {
      const { files, listPaths } = phone;
      const isBoundary = (path: string) =>
        files.contents.get(path)!.indexOf('{"type":"Multi') === 0;
      flipBit(phone, listPaths('packages/parts/').find(isBoundary)!);
    },
    problem: 'Interior and Northeast',
    refetched: 'document',
  },
  {
    name: 'a changed tile',
    causeDamage: (phone) => flipBit(phone, phone.listPaths(TILE_PATH)[0]),
    problem: 'Interior and Northeast',
    refetched: 'bundle',
  },
  {
    name: 'a missing tile',
    causeDamage: (phone) => phone.files.contents.delete(phone.listPaths(TILE_PATH)[0]),
    problem: 'Interior and Northeast',
    refetched: 'bundle',
  },
];

test('checking every file reports its progress, and finds no damage in a whole download', async ({
  backend,
  phone,
}) => {
  const { app } = await installRegion(backend, phone);
  const fractions: number[] = [];

  await app.getState().checkFiles((fraction) => fractions.push(fraction));

  expect(listProblems(app)).toEqual([]);
  expect(fractions[0]).toBe(0);
  expect(fractions.at(-1)).toBeGreaterThan(0.9);
});

test('opening the downloads lists two directories, and reads no file', async ({
  backend,
  phone,
}) => {
  await installRegion(backend, phone);
  const operationNames: string[] = [];
  const app = await phone.launchAndSync((name) => void operationNames.push(name));
  operationNames.length = 0;

  await app.getState().checkFiles();

  expect(operationNames).toEqual(['listDirectory', 'listDirectory']);
});

test.for(DAMAGE_CASES)(
  '$name is reported, and its repair fetches nothing else',
  async ({ causeDamage, problem, refetched }, { backend, phone, proxy }) => {
    const { app, published } = await installRegion(backend, phone);
    causeDamage(phone);
    proxy.isOffline = true;
    await checkEveryFile(app);
    await app.getState().syncWithServer();
    expect(listProblems(app)).toEqual([problem]);
    proxy.isOffline = false;
    proxy.requestKinds = [];

    await app.getState().syncWithServer();
    await app.getState().startDownload(REGION_ID);

    expect(proxy.requestKinds.filter((kind) => kind !== 'other')).toEqual([refetched]);
    expect(listProblems(app)).toEqual([]);
    expectDownloaded(phone, await phone.launchApp(), published);
  },
);

test('a region whose tiles were found missing is still damaged after a restart', async ({
  backend,
  phone,
}) => {
  const { app } = await installRegion(backend, phone);
  await phone.files.deletePath('packages/tiles/18');
  await checkEveryFile(app);

  const restartedApp = await phone.launchApp();

  expect(restartedApp.getSummary().status).toBe('damaged');
  expect(restartedApp.getSummary('20E').status).toBe('none');
});

test('a deleted tile directory is noticed at launch, without a check', async ({
  backend,
  phone,
}) => {
  await installRegion(backend, phone);
  await phone.files.deletePath('packages/tiles');

  expect((await phone.launchApp()).getSummary().status).toBe('damaged');
});

test('a repair without a signal shows what is missing and why, and uses no space', async ({
  backend,
  phone,
  proxy,
}) => {
  const { app } = await installRegion(backend, phone);
  phone.files.contents.delete(phone.listPaths(TILE_PATH)[0]);
  await checkEveryFile(app);
  const { usedBytes } = app.getState();
  proxy.isOffline = true;

  await app.getState().startDownload(REGION_ID);

  expect(app.getSummary()).toMatchObject({
    status: 'interrupted',
    missingBytes: expect.closeTo(2000, -3),
    errorMessage: 'No connection. Try again when you have a signal.',
  });
  expect(app.getState().usedBytes).toBe(usedBytes);
});

test('a season that changed on disk is never shown, and other regions still are', async ({
  backend,
  phone,
}) => {
  await installRegion(backend, phone);
  const path = findPartPath(phone, REGION_FILE_TEXT);
  await phone.files.writeFile(
    path,
    (await phone.files.readText(path)).replace('Oct. 27', 'Oct. 21'),
  );

  const app = await phone.launchApp();

  expect(listSeasons(app)).toEqual([ORIGINAL_SEASON]);
  expect(app.getState().publication?.rules.missingLeafIds).toEqual(['12', '20D', '20E']);
  expect(app.getSummary().status).toBe('damaged');
});

test.for<[string, (phone: PackagesPhone) => unknown]>([
  ['the statewide file', (phone) => flipBit(phone, findPartPath(phone, '"id":"statewide"'))],
  ['the manifest', ({ storage }) => storage.items.set('packages/manifest', '{"vers')],
  ['every record', ({ storage }) => storage.items.clear()],
])('damage to %s does not block an intact region', async ([, causeDamage], { backend, phone }) => {
  const { published } = await installRegion(backend, phone);

  causeDamage(phone);

  expectDownloaded(phone, await phone.launchApp(), published);
});

test('launching online mends every damaged package file', async ({ backend, phone }) => {
  const { published } = await installRegion(backend, phone);
  for (const text of ['"id":"statewide"', REGION_FILE_TEXT])
    flipBit(phone, findPartPath(phone, text));

  await phone.launchAndSync();

  expectDownloaded(phone, await phone.launchApp(), published);
});

test('a file that cannot be read fails the check, and is not taken for damage', async ({
  backend,
  phone,
}) => {
  await installRegion(backend, phone);
  let interceptor: Interceptor = () => {};
  const app = await phone.launchApp((...call) => interceptor(...call));
  interceptor = failOperation('readBytes');

  await expect(checkEveryFile(app)).rejects.toMatchObject({ reason: 'storageRead' });

  expect(listProblems(app)).toEqual([]);
});

test.for(['listDirectory', 'getFileSize', 'readBytes', 'readText'])(
  'a launch on which %s fails deletes nothing',
  async (operationName, { backend, phone }) => {
    await installRegion(backend, phone);
    const pathsBefore = phone.listPaths();

    await phone.launchAndSync(failOperation(operationName));

    expect(phone.listPaths()).toEqual(pathsBefore);
  },
);

test('files that could not be read at launch are read again at the next sync', async ({
  backend,
  phone,
}) => {
  const { published } = await installRegion(backend, phone);
  let interceptor = failOperation('readBytes');
  const app = await phone.launchApp((...call) => interceptor(...call));
  expect(app.getState().failures.load?.reason).toBe('storageRead');

  interceptor = () => {};
  await app.getState().syncWithServer();

  expectDownloaded(phone, app, published);
});
