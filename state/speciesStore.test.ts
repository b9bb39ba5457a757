import { expect, vi } from 'vitest';

import type { Services } from '@/services/services';
import storedGuide from '@/test/fixtures/species-guide-v1.json' with { type: 'json' };
import { test as backendTest } from '@/test/support/backendTest';
import { publishFixture } from '@/test/support/regulationFixtures';
import { createPicture, importSpecies } from '@/test/support/speciesFixtures';
import type { TestBackend } from '@/test/support/testBackend';
import { createTestPhone } from '@/test/support/testPhone';

import { createAppStores } from './createAppStores';

type TestPhone = ReturnType<typeof createTestPhone>;

const ORIGINAL_GUIDE = { hasAllImages: true, species: [{ description: 'A freshwater cod.' }] };
const UPDATED_GUIDE = { hasAllImages: true, species: [{ description: 'Updated.' }] };

/** With no package to wait for. */
function launchApp(services: Services) {
  const { packages, species } = createAppStores(services, vi.fn());
  packages.setState({ hasRulesAndDocuments: true });
  return species;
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

test('a first guide shows its text although no picture arrives', async ({ backend }) => {
  await importSpecies(backend);
  const phone = createTestPhone(backend.apiUrl);
  backend.faults.setFault({ kind: 'serverError', pathPrefix: '/species/images/' });
  await launchAndSync(phone);
  expect(await loadGuideOffline(backend, phone)).toMatchObject({
    ...ORIGINAL_GUIDE,
    hasAllImages: false,
  });
});

test('a new install fetches the guide by itself, after the rules and the overview', async ({
  backend,
}) => {
  await importSpecies(backend);
  await publishFixture(backend);
  const phone = createTestPhone(backend.apiUrl);

  await (await phone.launchApp()).stores.syncStores();

  await expect
    .poll(() => listPaths(phone, '.png').map((path) => path.split('/')[0]), { timeout: 20_000 })
    .toEqual(['packages', 'species']);
});

test('a check notices that the files of an open guide were deleted', async ({ phone }) => {
  const store = launchApp(phone.services);
  await store.getState().loadGuide();
  await phone.files.deletePath('species');
  await store.getState().checkGuide({ verifiesImages: false });
  expect(store.getState().guide).toBeNull();
});

test('checking every file finds a picture with one changed byte', async ({ phone }) => {
  const store = launchApp(phone.services);
  await store.getState().loadGuide();
  phone.files.contents.get(listPaths(phone, '.png')[0])![50] ^= 1;
  await store.getState().checkGuide({ verifiesImages: true });
  expect(store.getState().guide?.hasAllImages).toBe(false);
});

test('a species that this app cannot read does not hide the others', async ({ phone }) => {
  const [textPath] = listPaths(phone, '.json');
  const guide = JSON.parse(await phone.files.readText(textPath));
  guide.species.push({ id: 'cisco', images: [{ format: 'avif' }] });
  await phone.files.writeFile(textPath, JSON.stringify(guide));
  const { guide: loadedGuide } = await launchAndLoadGuide(phone.services);
  expect(loadedGuide).toMatchObject({ ...ORIGINAL_GUIDE, unknownCount: 1 });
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
  'a Wi-Fi sign-in page on %s leaves the guide unchanged',
  async (pathPrefix, { backend, phone }) => {
    await importUpdate(backend);
    backend.faults.setFault({ kind: 'htmlPage', pathPrefix });
    await launchAndSync(phone);
    expect(await loadGuideOffline(backend, phone)).toMatchObject(ORIGINAL_GUIDE);
  },
);

async function syncUntilSecondImage({ services }: TestPhone) {
  const fetchBytes = vi
    .fn()
    .mockImplementationOnce(services.api.fetchBytes)
    .mockRejectedValue(new Error('Connection lost.'));
  await launchApp({ ...services, api: { ...services.api, fetchBytes } })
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
  const fetchBytes = vi.spyOn(phone.services.api, 'fetchBytes');
  await launchAndSync(phone);
  expect(fetchBytes).toHaveBeenCalledOnce();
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

test('images load offline after the documents directory moves', async ({ backend, phone }) => {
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
