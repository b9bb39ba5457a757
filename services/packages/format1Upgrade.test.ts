import { expect, test } from 'vitest';

import storedPhone from '@/test/fixtures/phone-regions-v1.json' with { type: 'json' };
import { createPackagesPhone } from '@/test/support/packagesPhone';

const POINTER_KEY = 'packages/installed/3';

/** Release 1 downloaded region 3, only read region 2, and never opened region 4. */
function createUpgradedPhone() {
  const phone = createPackagesPhone('');
  phone.restoreStorage(storedPhone);
  return phone;
}

test('the regions that were held keep their hunts, and the others are known to be missing', async () => {
  const { rules } = (await createUpgradedPhone().launchApp()).getState().publication!;

  expect(rules.entries.map(({ areaId }) => areaId)).toEqual(['14C', '20E', '20E']);
  expect(rules.missingLeafIds).toEqual(['14A']);
});

test('only the region that was downloaded reads as downloaded', async () => {
  const app = await createUpgradedPhone().launchApp();

  expect(app.getSummary('20E').status).toBe('ready');
  expect(app.getSummary('14C')).toBeNull();
});

test('the tiles move to the shared directory, and the old files and records go', async () => {
  const phone = createUpgradedPhone();

  await phone.launchAndSync();

  expect(phone.listPaths('.png')).toEqual([
    'packages/tiles/10/108/272.png',
    'packages/tiles/4/1/4.png',
  ]);
  expect(phone.listPaths('packages/3/')).toEqual([]);
  expect(phone.storage.items.has(POINTER_KEY)).toBe(false);
});

test('a paused download stays paused, and keeps its tiles', async () => {
  const phone = createUpgradedPhone();
  const target = JSON.parse(storedPhone.records[POINTER_KEY]).data;
  phone.storage.items.delete(POINTER_KEY);
  const record = { version: 1, data: { target, isPaused: true } };
  phone.storage.items.set('packages/download/3', JSON.stringify(record));

  const app = await phone.launchAndSync();

  expect(app.getSummary().status).toBe('paused');
  expect(phone.listPaths()).toContain('packages/tiles/10/108/272.png');
});

test('a region whose file was damaged reads as damaged, and blocks no other', async () => {
  const phone = createUpgradedPhone();
  phone.files.contents.get(phone.listPaths('packages/3/')[0])![100] ^= 1;

  const app = await phone.launchApp();

  expect(app.getSummary().status).toBe('damaged');
  expect(app.getState().publication?.rules.entries).toMatchObject([{ areaId: '14C' }]);
});

test('a full disk deletes nothing, and the upgrade runs once there is room', async () => {
  const phone = createUpgradedPhone();
  phone.files.capacityBytes = 0;
  const app = await phone.launchAndSync();
  expect(app.getState().failures.load?.reason).toBe('storageWrite');

  phone.files.capacityBytes = 1e6;
  await app.getState().syncWithServer();

  expect(app.getSummary().status).toBe('ready');
});
