import { expect } from 'vitest';

import { test } from '@/test/support/backendTest';
import { fetchVersions, importAreas, importHunts } from '@/test/support/regulationFixtures';
import type { TestBackend } from '@/test/support/testBackend';

const ORDER = {
  number: '03-07-26',
  action: 'closure',
  areas: ['20E'],
  startsAt: '2026-11-20 11:59 PM',
  text: 'The quota has been met.',
};

async function importOrders(backend: TestBackend, overrides: object[]) {
  backend.clock.setTime('2026-11-25T20:00:00Z');
  await importAreas(backend);
  const items = overrides.map((override) => ({ ...ORDER, ...override }));
  return backend.importText('emergency-orders', JSON.stringify(items));
}

test('D10: an order is served at once, without publish', async ({ backend }) => {
  await importOrders(backend, [
    { action: 'Closure', areas: ['20e', 14], huntCodes: 'rc867', species: ['Caribou'] },
  ]);
  expect((await fetchVersions(backend)).emergencyOrders).toEqual([
    {
      ...ORDER,
      areas: ['20E', '14'],
      huntCodes: ['RC867'],
      species: ['caribou'],
      startsAt: '2026-11-21T08:59:00.000Z',
      endsAt: null,
    },
  ]);
});

test('only orders that are in force or to come are served', async ({ backend }) => {
  await importOrders(backend, [
    { number: 'future', startsAt: '2026-12-01' },
    { number: 'ended', endsAt: '2026-11-24' },
    { number: 'last day', endsAt: '2026-11-25' },
  ]);
  const { emergencyOrders } = await fetchVersions(backend);
  expect(emergencyOrders.map(({ number }) => number)).toEqual(['last day', 'future']);
});

test('an import updates by number and removes no order', async ({ backend }) => {
  await importOrders(backend, [{ number: '1' }, { number: '2' }, { number: '3' }]);
  const { stdout } = await importOrders(backend, [
    { number: '1' },
    { number: '2', endsAt: '2026-12-31' },
  ]);
  expect(stdout).toContain('0 added, 1 changed, 0 removed, 1 unchanged');
  expect((await fetchVersions(backend)).emergencyOrders).toHaveLength(3);
});

test('the summary repeats the times as they were read', async ({ backend }) => {
  expect((await importOrders(backend, [{}])).stdout).toContain(
    '03-07-26: closure from Nov 20, 2026, 11:59 PM AKST until further notice.',
  );
});

test('the summary warns of each code and species that no hunt has', async ({ backend }) => {
  await importAreas(backend);
  await importHunts(backend, [{ hunt_code: 'RC860-RC869' }]);
  const { stdout } = await importOrders(backend, [
    { huntCodes: ['RC867', 'RC687'], species: ['caribou', 'cariboo'] },
  ]);
  expect(stdout.match(/names "\w+"/g)).toEqual(['names "RC687"', 'names "cariboo"']);
});

test.for([
  [{ areas: [] }, 'item 2: an order needs areas or huntCodes'],
  [{ areas: ['20G'] }, 'item 2, property areas: 20G is not an imported area'],
  [{ action: 'extension' }, 'item 2, property action'],
  [{ startsAt: 'tomorrow' }, 'item 2, property startsAt: "tomorrow" is not a time'],
  [{ endsAt: '2026-11-19' }, 'item 2, property endsAt: "2026-11-19" is not after'],
  [{}, 'item 2, property number: "03-07-26" repeats'],
] as const)('an order is refused with $1', async ([order, expectedMessage], { backend }) => {
  expect((await importOrders(backend, [{}, order])).stderr).toContain(expectedMessage);
});
