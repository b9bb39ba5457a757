import { Directory, File, Paths } from 'expo-file-system';
import { zipSync } from 'fflate';
import * as v from 'valibot';

import { getTileDirectory } from '@/services/packages/paths';
import type { Services } from '@/services/services';
import { createClockStore } from '@/state/clockStore';
import { createPackagesStore } from '@/state/packagesStore';
import {
  createPackageFile,
  createPackageVersion,
  describeContents,
} from '@/test/support/packageFactories';
import { createTestPhone } from '@/test/support/testPhone';

import { phoneFileStore as files } from './fileStore';

// The native module is expo-file-system's own in-memory mock, which makes no request.
const FILE_URL = 'https://api.example.test/file';
const TILE = Uint8Array.of(137, 80, 78, 71);

function downloadFile(
  path: string,
  options: Partial<Parameters<typeof files.downloadFile>[2]> = {},
) {
  const { signal } = new AbortController();
  return files.downloadFile(FILE_URL, path, { signal, onProgress: () => {}, ...options });
}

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

test('a download reports the bytes that it has written', async () => {
  const onProgress = jest.fn();

  await downloadFile('region/file.tmp', { onProgress });

  expect(onProgress).toHaveBeenLastCalledWith(await files.getFileSize('region/file.tmp'));
});

test('a download replaces the partial file of an earlier attempt', async () => {
  await files.writeFile('file.tmp', 'partial');

  await downloadFile('file.tmp');

  expect(await files.readText('file.tmp')).not.toContain('partial');
});

test('an aborted download rejects even if the native call never settles', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockReturnValue(new Promise(() => {}));
  const controller = new AbortController();
  const download = downloadFile('file.tmp', { signal: controller.signal });

  controller.abort();

  await expect(download).rejects.toThrow('aborted');
});

/** The phone's file store, with a stubbed server that publishes one place and one tile. */
function createPhoneServices(): Services {
  const bundle = zipSync({ '4/1/2.png': TILE }, { level: 0 });
  const bundles = [{ ...describeContents(bundle), tileCount: 1 }];
  const packageText = JSON.stringify(
    createPackageFile({
      places: [{ name: 'Tok', altNames: [], kind: 'community', lat: 63, lon: -143, areaId: '12' }],
      tiles: { tileSize: 256, minZoom: 4, maxZoom: 4, serverMaxZoom: 4, attribution: '', bundles },
    }),
  );
  const versions = {
    serverTime: new Date().toISOString(),
    packages: [
      createPackageVersion({ ...describeContents(packageText), tileBytes: bundle.length }),
    ],
    emergencyOrders: [],
  };
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, destination) => {
    const file = new File(destination.uri);
    file.write(url.includes('/bundles/') ? bundle : packageText);
    return file;
  });
  return {
    ...createTestPhone('').services,
    files,
    api: { sendRequest: async ({ responseSchema }) => v.parse(responseSchema, versions) },
  };
}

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

test('D7: regulations, tiles and images load after the documents directory moves', async () => {
  const services = createPhoneServices();
  const launchApp = () =>
    createPackagesStore({ services, clock: createClockStore(services.records) });
  await launchApp().getState().startDownload('3');
  await files.writeFile('species/burbot.png', TILE);

  moveDocumentsDirectory('file:///mock/updated-container/');
  const app = launchApp();
  await app.getState().loadHeldRules();

  const { rules, installed } = app.getState();
  expect(rules['3']?.places).toMatchObject([{ name: 'Tok' }]);
  for (const path of [`${getTileDirectory(installed['3']!)}/4/1/2.png`, 'species/burbot.png']) {
    expect([...(await new File(await files.getImageUri(path)).bytes())]).toEqual([...TILE]);
  }
});
