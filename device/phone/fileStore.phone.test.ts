import { Directory, File, Paths } from 'expo-file-system';

import { TILE_DIRECTORY } from '@/services/packages/partStore';
import { createAppStores } from '@/state/createAppStores';
import storedPhone from '@/test/fixtures/phone-regions-v1.json';
import { createTestPhone } from '@/test/support/testPhone';

import { phoneFileStore as files } from './fileStore';

// The native module is expo-file-system's own in-memory mock.
const TILE = Uint8Array.of(137, 80, 78, 71);

afterEach(() => {
  jest.restoreAllMocks();
  Paths.document.list().forEach((entry) => entry.delete());
});

test('a write creates its parent directories under the documents directory', async () => {
  await files.writeFile('species/names/1.txt', 'Utqiaġvik');

  expect(await new File(Paths.document, 'species', 'names', '1.txt').text()).toBe('Utqiaġvik');
});

test('bytes are read back as written', async () => {
  await files.writeFile('tiles/1.png', TILE);

  expect([...(await files.readBytes('tiles/1.png'))]).toEqual([...TILE]);
});

test('reading a missing file rejects', async () => {
  await expect(files.readText('missing.json')).rejects.toThrow();
});

test('an empty file has a size and a missing one has none', async () => {
  await files.writeFile('empty', '');

  expect(await files.getFileSize('empty')).toBe(0);
  expect(await files.getFileSize('missing')).toBeNull();
});

test('a move replaces its destination', async () => {
  await files.writeFile('rules/new.tmp', 'new');
  await files.writeFile('rules/current.json', 'old');

  await files.moveFile('rules/new.tmp', 'rules/current.json');

  expect(await files.listDirectory('rules')).toEqual(['current.json']);
  expect(await files.readText('rules/current.json')).toBe('new');
});

test('a listing has the bare names of files and directories', async () => {
  await files.writeFile('region/rules.json', '{}');
  await files.writeFile('region/tiles/1.png', TILE);

  expect((await files.listDirectory('region')).sort()).toEqual(['rules.json', 'tiles']);
});

test('a missing directory lists as empty', async () => {
  expect(await files.listDirectory('missing')).toEqual([]);
});

test('deletePath accepts a file, a directory and a missing path', async () => {
  await files.writeFile('region/rules.json', '{}');
  await files.writeFile('region/tiles/4/1.png', TILE);

  for (const name of ['rules.json', 'tiles', 'missing']) await files.deletePath(`region/${name}`);

  expect(await files.listDirectory('region')).toEqual([]);
});

test('free space that cannot be read is an error, not zero', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(null as never);

  await expect(files.getFreeBytes()).rejects.toThrow('availableDiskSpace');
});

function moveDirectoryContents(source: Directory, destination: Directory) {
  destination.create({ intermediates: true });
  for (const entry of source.list()) {
    if (entry instanceof File) entry.moveSync(destination);
    else moveDirectoryContents(entry, new Directory(destination, entry.name));
  }
}

function moveDocumentsDirectory(uri: string) {
  moveDirectoryContents(Paths.document, new Directory(uri));
  jest.spyOn(Paths, 'document', 'get').mockImplementation(() => new Directory(uri));
}

test('rules, tiles and images load after the documents directory moves', async () => {
  const { services, storage } = createTestPhone('');
  for (const [key, text] of Object.entries(storedPhone.records)) storage.items.set(key, text);
  for (const [path, text] of Object.entries(storedPhone.files)) {
    await files.writeFile(path, path.endsWith('.png') ? TILE : text);
  }
  await files.writeFile('species/burbot.png', TILE);
  const api = {
    ...services.api,
    fetchSnapshot: jest.fn().mockRejectedValue(new Error('Offline.')),
  };
  const launchApp = () => createAppStores({ ...services, api, files }, jest.fn()).packages;
  await launchApp().getState().syncWithServer();

  moveDocumentsDirectory('file:///mock/updated-container/');
  const app = launchApp();
  await app.getState().loadDocument('places');

  expect(app.getState().publication?.rules.entries).toHaveLength(3);
  expect(app.getState().documents.places.value).toHaveLength(3);
  for (const path of [`${TILE_DIRECTORY}/10/108/272.png`, 'species/burbot.png']) {
    expect([...(await new File(await files.getImageUri(path)).bytes())]).toEqual([...TILE]);
  }
});
