import fc from 'fast-check';
import { describe, expect } from 'vitest';

import storedPhone from '@/test/fixtures/phone-regions-v1.json' with { type: 'json' };
import { REGION_ID, type PackagesApp, type PackagesPhone } from '@/test/support/packagesPhone';
import {
  expectDownloaded,
  installRegion,
  listSeasons,
  publishRegion,
  test,
  UPDATED_SEASON,
} from '@/test/support/packagesTest';
import type { TestBackend } from '@/test/support/testBackend';

interface Interruption {
  /** Otherwise the operation fails with an I/O error. */
  isKill: boolean;
  operationIndex: number;
}

type PreparePhone = (backend: TestBackend, phone: PackagesPhone) => unknown;

const WRITE_OPERATIONS = ['writeFile', 'moveFile', 'deletePath', 'multiSet', 'multiRemove'];

/** Returns a function that puts the phone's files and records back as they are now. */
function captureStorage({ files, storage, killApp }: PackagesPhone) {
  const savedFiles = [...files.contents];
  const savedRecords = [...storage.items];
  return () => {
    killApp();
    files.contents.clear();
    storage.items.clear();
    savedFiles.forEach(([path, contents]) => files.contents.set(path, contents));
    savedRecords.forEach(([key, value]) => storage.items.set(key, value));
  };
}

async function updateEverything(app: PackagesApp) {
  await app.getState().syncWithServer();
  await app.getState().startDownload(REGION_ID);
  await app.getState().syncWithServer();
  return app;
}

/** Resolves to false if launching and updating take fewer writes than `operationIndex`. */
async function interruptUpdate(phone: PackagesPhone, { isKill, operationIndex }: Interruption) {
  let operationCount = 0;
  await new Promise((resolve, reject) => {
    const launch = phone.launchApp((name, [path, contents]) => {
      if (!WRITE_OPERATIONS.includes(name) || operationCount++ !== operationIndex) return;
      if (name === 'writeFile') {
        const bytes = Buffer.from(contents as Uint8Array);
        phone.files.contents.set(path as string, bytes.subarray(0, bytes.length / 2));
      }
      if (!isKill) throw new Error(`${name} failed.`);
      resolve(phone.killApp());
    });
    launch.then(updateEverything).then(resolve, reject);
  });
  return operationCount > operationIndex;
}

/** Publishes an update, and returns the checks that must hold after any interruption of it. */
async function prepareUpdate(backend: TestBackend, phone: PackagesPhone, prepare: PreparePhone) {
  await prepare(backend, phone);
  const restoreStorage = captureStorage(phone);
  const oldSeasons = listSeasons(await phone.launchApp());
  const update = await publishRegion(backend, { seasonText: UPDATED_SEASON, tileRevision: 2 });
  const newSeasons = listSeasons(await updateEverything(await phone.launchApp()));
  const expectedPaths = phone.listPaths();

  return {
    restoreStorage,
    expectWholeRules: async () => {
      const app = await phone.launchApp();
      expect([oldSeasons, newSeasons]).toContainEqual(listSeasons(app));
      const claimedBytes = app.getState().usedBytes;
      await app.getState().checkFiles(() => {});
      expect(app.getState().usedBytes).toBe(claimedBytes);
    },
    expectRecovery: async () => {
      expectDownloaded(phone, await updateEverything(await phone.launchApp()), update);
      expect(phone.listPaths()).toEqual(expectedPaths);
    },
  };
}

describe.for<[string, PreparePhone]>([
  ['a new install', () => {}],
  ['an update of the rules and the map', (backend, phone) => installRegion(backend, phone)],
  ['an upgrade from format 1', (_backend, phone) => phone.restoreStorage(storedPhone)],
])('%s', { timeout: 180_000 }, ([, prepare]) => {
  test('a kill at each write in turn leaves the old rules or the new, whole', async ({
    backend,
    phone,
  }) => {
    const update = await prepareUpdate(backend, phone, prepare);

    let operationIndex = 0;
    update.restoreStorage();
    while (await interruptUpdate(phone, { isKill: true, operationIndex })) {
      await update.expectWholeRules();
      update.restoreStorage();
      operationIndex += 1;
    }

    expect(operationIndex).toBeGreaterThan(30);
  });

  test('any series of kills and I/O errors ends with the same files', async ({
    backend,
    phone,
  }) => {
    const update = await prepareUpdate(backend, phone, prepare);
    const interruption = fc.record({ isKill: fc.boolean(), operationIndex: fc.nat(60) });

    await fc.assert(
      fc.asyncProperty(fc.array(interruption, { minLength: 1, maxLength: 3 }), async (series) => {
        update.restoreStorage();
        for (const step of series) {
          await interruptUpdate(phone, step);
          await update.expectWholeRules();
        }
        await update.expectRecovery();
      }),
      { numRuns: 15, unbiased: true },
    );
  });
});
