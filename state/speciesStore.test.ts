import { expect, vi } from 'vitest';

import type { Services } from '@/services/services';
import storedGuide from '@/test/fixtures/species-guide-v1.json' with { type: 'json' };
import { test as backendTest } from '@/test/support/backendTest';
import { createPicture, importSpecies } from '@/test/support/speciesFixtures';
import type { TestBackend } from '@/test/support/testBackend';
import { createTestPhone } from '@/test/support/testPhone';

import { createClockStore } from './clockStore';
import { createSpeciesStore } from './speciesStore';

type TestPhone = ReturnType<typeof createTestPhone>;

const ORIGINAL_GUIDE = { hasAllImages: true, species: [{ description: 'A freshwater cod.' }] };
const UPDATED_GUIDE = { hasAllImages: true, species: [{ description: 'Updated.' }] };

function launchApp(services: Services) {
  return createSpeciesStore({ services, clock: createClockStore(services.records) });
}

async function launchAndSync({ services }: TestPhone) {
  await launchApp(services).getState().syncWithServer();
}

async function launchAndLoadGuide(services: Services) {
  const store = launchApp(services);
  await store.getState().loadGuide();
  return store.getState();
}

async function loadGuideOffline(backend: TestBackend, { services }: TestPhone) {
  backend.faults.setFault({ kind: 'droppedReply' });
  return (await launchAndLoadGuide(services)).guide;
}

async function importUpdate(backend: TestBackend) {
  await importSpecies(
    backend,
    [{ description: 'Updated.', images: [{ file: '1.png' }, { file: '2.png' }] }],
    {
      '1.png': await createPicture({ width: 31 }).png().toBuffer(),
      '2.png': await createPicture({ width: 32 }).png().toBuffer(),
    },
  );
}

function listPaths({ files }: TestPhone, extension = '') {
  return [...files.contents.keys()].filter((path) => path.endsWith(extension));
}

/** `phone` has been launched once, and has never opened the guide. */
const test = backendTest.extend<{ phone: TestPhone }>({
  phone: async ({ backend }, provideFixture) => {
    await importSpecies(backend);
    const phone = createTestPhone(backend.apiUrl);
    await launchAndSync(phone);
    await provideFixture(phone);
  },
});

test('the first launch caches the guide with its images', async ({ backend, phone }) => {
  expect(await loadGuideOffline(backend, phone)).toMatchObject(ORIGINAL_GUIDE);
});

test('an unchanged guide costs one request for its version', async ({ phone }) => {
  const sendRequest = vi.spyOn(phone.services.api, 'sendRequest');
  await launchAndSync(phone);
  expect(sendRequest.mock.calls).toMatchObject([[{ path: '/species/version' }]]);
});

test('a launch does not read the guide', async ({ phone }) => {
  const readText = vi.spyOn(phone.files, 'readText');
  const store = launchApp(phone.services);
  await store.getState().loadFromStorage();
  await store.getState().syncWithServer();
  expect(readText).not.toHaveBeenCalled();
});

test('a guide opened during its first download appears when that ends', async ({ backend }) => {
  await importSpecies(backend);
  const store = launchApp(createTestPhone(backend.apiUrl).services);
  await Promise.all([store.getState().syncWithServer(), store.getState().loadGuide()]);
  expect(store.getState().guide).toMatchObject(ORIGINAL_GUIDE);
});

test('an open guide shows an update', async ({ backend, phone }) => {
  const store = launchApp(phone.services);
  await store.getState().loadGuide();
  await importUpdate(backend);
  await store.getState().syncWithServer();
  expect(store.getState().guide).toMatchObject(UPDATED_GUIDE);
});

test('an update deletes the files that it replaces', async ({ backend, phone }) => {
  const originalPaths = listPaths(phone);
  await importUpdate(backend);
  await launchAndSync(phone);
  expect(originalPaths.map((path) => phone.files.contents.has(path))).toEqual([false, false]);
});

test('an update to the text downloads no image', async ({ backend, phone }) => {
  await importSpecies(backend, [{ description: 'Updated.' }]);
  backend.faults.setFault({ kind: 'serverError', pathPrefix: '/species/images/' });
  await launchAndSync(phone);
  expect(await loadGuideOffline(backend, phone)).toMatchObject(UPDATED_GUIDE);
});

test.for(['/', '/species/images/'])(
  'W10: a Wi-Fi sign-in page on %s leaves the guide unchanged',
  async (pathPrefix, { backend, phone }) => {
    await importUpdate(backend);
    backend.faults.setFault({ kind: 'htmlPage', pathPrefix });
    await launchAndSync(phone);
    expect(await loadGuideOffline(backend, phone)).toMatchObject(ORIGINAL_GUIDE);
  },
);

async function syncUntilSecondImage(phone: TestPhone) {
  const downloadFile = vi
    .fn()
    .mockImplementationOnce(phone.files.downloadFile)
    .mockRejectedValue(new Error('Connection lost.'));
  await launchApp({ ...phone.services, files: { ...phone.files, downloadFile } })
    .getState()
    .syncWithServer();
}

test('an interrupted update keeps the old guide', async ({ backend, phone }) => {
  await importUpdate(backend);
  await syncUntilSecondImage(phone);
  expect(await loadGuideOffline(backend, phone)).toMatchObject(ORIGINAL_GUIDE);
});

test('an interrupted update resumes with the images that it lacks', async ({ backend, phone }) => {
  await importUpdate(backend);
  await syncUntilSecondImage(phone);
  const downloadFile = vi.spyOn(phone.files, 'downloadFile');
  await launchAndSync(phone);
  expect(downloadFile).toHaveBeenCalledOnce();
  expect(await loadGuideOffline(backend, phone)).toMatchObject(UPDATED_GUIDE);
});

test('an update on a full disk keeps the old guide', async ({ backend, phone }) => {
  await importSpecies(backend, [{ description: 'Updated.' }]);
  phone.files.capacityBytes = 0;
  await launchAndSync(phone);
  expect(await loadGuideOffline(backend, phone)).toMatchObject(ORIGINAL_GUIDE);
});

test('the text opens offline when an image is missing', async ({ backend, phone }) => {
  await phone.files.deletePath(listPaths(phone, '.png')[0]);
  expect(await loadGuideOffline(backend, phone)).toMatchObject({
    ...ORIGINAL_GUIDE,
    hasAllImages: false,
  });
});

test('a launch restores a missing image', async ({ backend, phone }) => {
  await phone.files.deletePath(listPaths(phone, '.png')[0]);
  await launchAndSync(phone);
  expect(await loadGuideOffline(backend, phone)).toMatchObject(ORIGINAL_GUIDE);
});

test.for(['.json', '.png'])(
  'opening the guide repairs a truncated %s file',
  async (extension, { phone }) => {
    await phone.files.writeFile(listPaths(phone, extension)[0], '{');
    expect((await launchAndLoadGuide(phone.services)).guide).toMatchObject(ORIGINAL_GUIDE);
  },
);

test('D7: images load offline after the documents directory moves', async ({ backend, phone }) => {
  await launchAndLoadGuide(phone.services);
  phone.files.getImageUri = async (path) => `memory:///moved/${path}`;
  const guide = await loadGuideOffline(backend, phone);
  expect([...guide!.imageUris.values()]).toEqual([
    `memory:///moved/${listPaths(phone, '.png')[0]}`,
  ]);
});

test('a version 1 guide opens offline', async ({ backend }) => {
  const phone = createTestPhone(backend.apiUrl);
  const { pointer, guide } = storedGuide;
  phone.storage.items.set('species/pointer', JSON.stringify(pointer));
  await phone.files.writeFile(`species/${guide.version}.json`, JSON.stringify(guide));

  expect(await loadGuideOffline(backend, phone)).toMatchObject(guide);
});
