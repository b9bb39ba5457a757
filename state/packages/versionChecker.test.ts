import { expect } from 'vitest';

import { installRegion, test } from '@/test/support/packagesTest';
import type { TestBackend } from '@/test/support/testBackend';

const CLOSURE = { number: '03-01-27', action: 'closure', huntCodes: ['RC867'] };

async function importClosure(backend: TestBackend) {
  const startsAt = backend.clock.getTime().toISOString();
  const orders = [{ ...CLOSURE, startsAt, text: 'The quota has been reached.' }];
  expect((await backend.importText('emergency-orders', JSON.stringify(orders))).stderr).toBe('');
}

test('D10: the next check stores a new closure without downloading a package', async ({
  backend,
  phone,
  proxy,
}) => {
  const { app } = await installRegion(backend, phone);
  await importClosure(backend);
  proxy.requestKinds = [];

  await app.getState().syncWithServer();

  expect(proxy.requestKinds).toEqual(['other']);
  expect((await phone.launchApp()).getState().versions?.emergencyOrders).toMatchObject([CLOSURE]);
});

test('a closure is shown even if it cannot be saved', async ({ backend, phone }) => {
  await installRegion(backend, phone);
  await importClosure(backend);
  const app = await phone.launchApp((name) => {
    if (name === 'multiSet') throw new Error('The database is full.');
  });

  await app.getState().syncWithServer();

  expect(app.getState().versions?.emergencyOrders).toMatchObject([CLOSURE]);
});

test('a check records the server’s time with the clock', async ({ backend, phone }) => {
  backend.clock.setTime('2099-07-18T20:00:00Z');

  await phone.launchAndSync();

  expect((await phone.launchApp()).clock.getState().today).toBe('2099-07-18');
});

test('a screen that needs the versions shares the request in progress', async ({
  phone,
  proxy,
}) => {
  const app = await phone.launchApp();

  await Promise.all([app.getState().syncWithServer(), app.getState().loadStatewide()]);

  expect(proxy.requestKinds).toEqual(['other']);
});
