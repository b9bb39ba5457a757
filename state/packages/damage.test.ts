import { expect } from 'vitest';

import {
  expectDownloaded,
  installRegion,
  REGION_ID,
  test,
  type Interceptor,
  type PackagesPhone,
} from '@/test/support/packagesTest';

const POINTER_KEY = `packages/installed/${REGION_ID}`;

function findPath(phone: PackagesPhone, fragment: string) {
  return phone.listRegionPaths().find((path) => path.includes(fragment))!;
}

function flipBit(phone: PackagesPhone, fragment: string) {
  phone.files.contents.get(findPath(phone, fragment))![100] ^= 1;
}

function deleteFile(phone: PackagesPhone, fragment: string) {
  phone.files.contents.delete(findPath(phone, fragment));
}

function failOperation(failingName: string): Interceptor {
  return (name) => {
    if (name === failingName) throw new Error(`${name} failed.`);
  };
}

const DAMAGE_CASES: {
  name: string;
  causeDamage: (phone: PackagesPhone) => void;
  part: 'rules' | 'tiles';
  refetched: string[];
}[] = [
  {
    name: 'a changed package file',
    causeDamage: (phone) => flipBit(phone, '.json'),
    part: 'rules',
    refetched: ['package'],
  },
  {
    name: 'a missing package file',
    causeDamage: (phone) => deleteFile(phone, '.json'),
    part: 'rules',
    refetched: ['package'],
  },
  {
    name: 'a changed tile',
    causeDamage: (phone) => flipBit(phone, '.png'),
    part: 'tiles',
    refetched: ['bundle'],
  },
  {
    name: 'a missing tile',
    causeDamage: (phone) => deleteFile(phone, '.png'),
    part: 'tiles',
    refetched: ['bundle'],
  },
  {
    name: 'a missing marker',
    causeDamage: (phone) => deleteFile(phone, 'markers/'),
    part: 'tiles',
    refetched: ['bundle'],
  },
  {
    name: 'a corrupt pointer',
    causeDamage: (phone) => phone.storage.items.set(POINTER_KEY, '{"vers'),
    part: 'rules',
    refetched: [],
  },
];

test('verification finds no damage in a whole download', async ({ backend, phone }) => {
  const { app } = await installRegion(backend, phone);

  await app.getState().verifyPackages();

  expect(app.getState().verifications).toEqual({
    statewide: 'completed',
    [REGION_ID]: 'completed',
  });
  expect(app.getState().damage).toEqual({});
});

test.for(DAMAGE_CASES)(
  '$name is reported, and its repair fetches nothing else',
  async ({ causeDamage, part, refetched }, { backend, phone, proxy }) => {
    const { published } = await installRegion(backend, phone);
    causeDamage(phone);
    const app = await phone.launchAndSync();
    await app.getState().verifyPackages();
    expect(app.getState().damage).toEqual({ [REGION_ID]: part });
    proxy.requestKinds = [];

    await app.getState().updatePackage(REGION_ID);

    expect(proxy.requestKinds.filter((kind) => kind !== 'other')).toEqual(refetched);
    expect(app.getState().damage).toEqual({});
    await expectDownloaded(phone, app, published);
  },
);

test('a season date that changed on disk is never shown', async ({ backend, phone }) => {
  await installRegion(backend, phone);
  const path = findPath(phone, '.json');
  await phone.files.writeFile(
    path,
    (await phone.files.readText(path)).replace('-10-27"', '-10-21"'),
  );
  const app = await phone.launchApp();

  await app.getState().loadRules(REGION_ID);

  expect(app.getState().rules).toEqual({});
  expect(app.getState().damage).toEqual({ [REGION_ID]: 'rules' });
});

test('a file that cannot be read is reported as unreadable, not as damaged', async ({
  backend,
  phone,
}) => {
  await installRegion(backend, phone);
  const app = await phone.launchApp(failOperation('readBytes'));

  await app.getState().verifyPackages();

  expect(app.getState().verifications[REGION_ID]).toBe('unreadable');
  expect(app.getState().damage).toEqual({});
});

test.for(['getAllKeys', 'listDirectory', 'getFileSize', 'readBytes', 'readText'])(
  'a launch on which %s fails deletes nothing',
  async (operationName, { backend, phone }) => {
    const { published } = await installRegion(backend, phone);
    const app = await phone.launchApp(failOperation(operationName));

    await app.getState().syncWithServer();
    await app.getState().loadRules(REGION_ID);
    await app.getState().startDownload(REGION_ID);
    await app.getState().cancelDownload(REGION_ID);

    await expectDownloaded(phone, await phone.launchApp(), published);
  },
);

test('records that could not be read at launch are read again on next use', async ({
  backend,
  phone,
}) => {
  const { published } = await installRegion(backend, phone);
  let interceptor = failOperation('getAllKeys');
  const app = await phone.launchApp((name, parameters) => interceptor(name, parameters));
  expect(app.getState().loadStatus).toBe('failed');

  interceptor = () => {};

  await expectDownloaded(phone, app, published);
});
