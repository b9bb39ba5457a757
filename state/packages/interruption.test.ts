import { describe, expect } from 'vitest';

import {
  expectDownloaded,
  installRegion,
  publishRegion,
  REGION_ID,
  test,
  UPDATED_SEASON,
  type PackagesPhone,
} from '@/test/support/packagesTest';

type Interruption = 'a kill' | 'an I/O error';

const SCENARIOS = [
  { name: 'a first download', hasOldVersion: false, tileRevision: 1 },
  { name: 'an update of the rules', hasOldVersion: true, tileRevision: 1 },
  { name: 'an update of the rules and tiles', hasOldVersion: true, tileRevision: 2 },
];

/** Returns a function that puts the phone's files and records back as they are now. */
function captureStorage({ files, storage }: PackagesPhone) {
  const savedFiles = [...files.contents];
  const savedRecords = [...storage.items];
  return () => {
    files.contents.clear();
    storage.items.clear();
    savedFiles.forEach(([path, contents]) => files.contents.set(path, contents));
    savedRecords.forEach(([key, value]) => storage.items.set(key, value));
  };
}

/** Leaves what a file operation that is not atomic leaves when it is interrupted. */
function applyPartialWrite({ files }: PackagesPhone, name: string, [first, second]: unknown[]) {
  const writeHalf = (path: unknown, contents: Buffer) =>
    files.contents.set(path as string, contents.subarray(0, contents.length / 2));
  if (name === 'writeFile') writeHalf(first, Buffer.from(second as Uint8Array));
  if (name === 'moveFile') writeHalf(second, files.contents.get(first as string)!);
  if (name === 'downloadFile') writeHalf(second, Buffer.alloc(100));
}

/** Resolves to the interrupted operation's name, or to null if the download needs fewer. */
async function interruptDownload(
  phone: PackagesPhone,
  interruption: Interruption,
  operationIndex: number,
) {
  let remainingCount = Infinity;
  let interruptedName: string | null = null;
  let reportKill = () => {};
  const kill = new Promise<void>((resolve) => (reportKill = resolve));
  const app = await phone.launchApp((name, parameters) => {
    if (name === 'sendRequest' || remainingCount-- !== 0) return;
    interruptedName = name;
    applyPartialWrite(phone, name, parameters);
    if (interruption === 'an I/O error') throw new Error(`${name} failed.`);
    phone.killApp();
    reportKill();
  });

  remainingCount = operationIndex;
  await Promise.race([app.getState().startDownload(REGION_ID), kill]);
  return interruptedName;
}

describe.for<Interruption>(['a kill', 'an I/O error'])(
  '%s at each operation in turn',
  (interruption) => {
    test.for(SCENARIOS)(
      '$name leaves the old version or the new one, whole, and can be finished',
      { timeout: 180_000 },
      async ({ hasOldVersion, tileRevision }, { backend, phone }) => {
        const oldVersion = hasOldVersion ? (await installRegion(backend, phone)).published : null;
        const newVersion = await publishRegion(backend, {
          seasonText: UPDATED_SEASON,
          tileRevision,
        });
        const referenceApp = await phone.launchAndSync();
        const restoreStorage = captureStorage(phone);
        await referenceApp.getState().startDownload(REGION_ID);
        const expectedPaths = phone.listRegionPaths();
        const interruptedNames = new Set<string>();
        const foundVersions = new Set<number | undefined>();

        for (let operationIndex = 0; ; operationIndex += 1) {
          restoreStorage();
          const interruptedName = await interruptDownload(phone, interruption, operationIndex);
          if (interruptedName === null) break;
          interruptedNames.add(interruptedName);

          const app = await phone.launchApp();
          const foundVersion = app.getState().installed[REGION_ID]?.version;
          foundVersions.add(foundVersion);
          const expected = foundVersion === newVersion.version ? newVersion : oldVersion;
          if (expected) await expectDownloaded(phone, app, expected);

          await app.getState().startDownload(REGION_ID);
          await expectDownloaded(phone, app, newVersion);
          expect(phone.listRegionPaths()).toEqual(expectedPaths);
        }

        expect([...foundVersions]).toEqual(
          expect.arrayContaining([oldVersion?.version, newVersion.version]),
        );
        expect([...interruptedNames]).toEqual(
          expect.arrayContaining([
            'downloadFile',
            'moveFile',
            'deletePath',
            'multiSet',
            'multiRemove',
          ]),
        );
      },
    );
  },
);
