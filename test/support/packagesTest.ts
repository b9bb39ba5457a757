import { unzipSync } from 'fflate';
import { expect } from 'vitest';

import { getTileDirectory } from '@/services/packages/paths';
import { createRecordStore } from '@/services/storage/recordStore';
import { createClockStore } from '@/state/clockStore';
import { createPackagesStore } from '@/state/packagesStore';

import { test as backendTest } from './backendTest';
import { startDownloadProxy, type DownloadProxy } from './downloadProxy';
import {
  CHICKEN,
  fetchPackage,
  getTileAt,
  listTilesNear,
  publishFixture,
} from './regulationFixtures';
import type { TestBackend } from './testBackend';
import { createTestPhone } from './testPhone';

/** The region that holds Chicken, Unit 20E and hunt RC867. */
export const REGION_ID = '3';
export const UPDATED_SEASON = 'Oct. 27 - Feb. 15';

/** Runs before each file, storage or API call. It may throw, to make that call fail. */
export type Interceptor = (operationName: string, parameters: unknown[]) => void | Promise<void>;

function interceptCalls<Target extends object>(target: Target, interceptor: Interceptor): Target {
  const wrappers = Object.entries(target)
    .filter(([, member]) => typeof member === 'function')
    .map(([name, operation]) => [
      name,
      async (...parameters: unknown[]) => {
        await interceptor(name, parameters);
        return operation(...parameters);
      },
    ]);
  return { ...target, ...Object.fromEntries(wrappers) };
}

function createPackagesPhone(apiUrl: string) {
  const { files, storage, services } = createTestPhone(apiUrl);
  let runningProcessId = 0;

  /** Nothing that the running app does from now on has any effect. */
  function killApp() {
    runningProcessId += 1;
  }

  /** A cold start, which makes no request. */
  async function launchApp(interceptor: Interceptor = () => {}) {
    killApp();
    const processId = runningProcessId;
    const interceptCall: Interceptor = async (name, parameters) => {
      if (processId === runningProcessId) await interceptor(name, parameters);
      if (processId !== runningProcessId) await new Promise(() => {});
    };
    const records = createRecordStore(interceptCalls(storage, interceptCall));
    const clock = createClockStore(records);
    const store = createPackagesStore({
      clock,
      services: {
        ...services,
        records,
        files: interceptCalls(files, interceptCall),
        api: interceptCalls(services.api, interceptCall),
      },
    });
    await clock.getState().loadFromStorage();
    await store.getState().loadFromStorage();
    return { ...store, clock };
  }

  return {
    files,
    storage,
    services,
    killApp,
    launchApp,
    /** Launches and waits for the first synchronization, which installs the statewide package. */
    launchAndSync: async () => {
      const app = await launchApp();
      await app.getState().syncWithServer();
      return app;
    },
    listRegionPaths: () =>
      [...files.contents.keys()].filter((path) => path.startsWith(`packages/${REGION_ID}/`)).sort(),
  };
}

export type PackagesPhone = ReturnType<typeof createPackagesPhone>;
export type PackagesApp = Awaited<ReturnType<PackagesPhone['launchApp']>>;

/** Adds a `phone` whose requests reach the backend through `proxy`. */
export const test = backendTest.extend<{ proxy: DownloadProxy; phone: PackagesPhone }>({
  proxy: async ({ backend }, use) => {
    const proxy = await startDownloadProxy(backend);
    await use(proxy);
    proxy.closeProxy();
  },
  phone: async ({ proxy }, use) => {
    const phone = createPackagesPhone(proxy.url);
    await use(phone);
    phone.killApp();
  },
});

/** Publishes the fixture with two 100 KB tiles to a bundle. Resolves to what the region holds. */
export async function publishRegion(
  backend: TestBackend,
  { bundleCount = 3, tileRevision = 1, seasonText = 'Oct. 27 - Mar. 31' } = {},
) {
  const addresses = [getTileAt(CHICKEN, 4), ...listTilesNear(CHICKEN, bundleCount * 2)];
  await publishFixture(backend, {
    hunts: [{ season_text: seasonText }],
    tiles: { addresses, sizeBytes: 100_000, revision: tileRevision },
  });

  const { version, tiles: tileSet } = await fetchPackage(backend, REGION_ID);
  expect(tileSet!.bundles).toHaveLength(bundleCount);
  const tiles: Record<string, Uint8Array> = {};
  for (const { sha256 } of tileSet!.bundles) {
    const response = await backend.sendRequest('GET', `/packages/bundles/${sha256}`);
    Object.assign(tiles, unzipSync(response.rawPayload));
  }
  return { version, seasonText, tiles };
}

type PublishedRegion = Awaited<ReturnType<typeof publishRegion>>;

/** Publishes the region and downloads it. */
export async function installRegion(backend: TestBackend, phone: PackagesPhone) {
  const published = await publishRegion(backend);
  const app = await phone.launchAndSync();
  await app.getState().startDownload(REGION_ID);
  return { app, published };
}

/** Fails unless the region is listed as downloaded, with the rules and every tile of `expected`. */
export async function expectDownloaded(
  phone: PackagesPhone,
  app: PackagesApp,
  expected: PublishedRegion,
) {
  await app.getState().loadRules(REGION_ID);
  const { installed, rules } = app.getState();
  expect(installed[REGION_ID]).toMatchObject({ version: expected.version, isDownloaded: true });
  expect(rules[REGION_ID]?.entries).toMatchObject([{ seasonText: expected.seasonText }]);

  const directory = getTileDirectory(installed[REGION_ID]);
  const differingTiles = Object.keys(expected.tiles).filter(
    (name) => !phone.files.contents.get(`${directory}/${name}`)?.equals(expected.tiles[name]),
  );
  expect(differingTiles).toEqual([]);
}
