import { harvests, validations } from '@ptarmigan/server/harvests/tables';
import { expect, vi } from 'vitest';

import { StorageError } from '@/services/storage/recordStore';
import { test } from '@/test/support/backendTest';
import { setCarrierStatus } from '@/test/support/factories';
import { buildNoHarvestFields } from '@/test/support/harvestFixtures';
import { signInHunter, signInParent } from '@/test/support/harvestScenario';

test('an unsent validation outlives a restart and the loss of its key', async ({ backend }) => {
  const { app, ticket } = await signInHunter(backend);
  backend.faults.setFault({ kind: 'serverError' });
  await app.validateToday(ticket);

  app.loseRecordKeys();

  const { credentials } = await app.restartApp();
  expect(credentials).toMatchObject([{ isSpent: true, validation: { isSent: false } }]);
});

test('a validation that storage refuses rejects, and spends nothing', async ({ backend }) => {
  const { app, ticket } = await signInHunter(backend);
  vi.spyOn(app.phone.storage, 'multiSet').mockRejectedValue(new Error('SQLITE_FULL'));

  await expect(app.validateToday(ticket)).rejects.toThrow(StorageError);

  expect(app.credentials).toMatchObject([{ isSpent: false }]);
});

test('a double tap, the report and later syncs send one validation once', async ({ backend }) => {
  const { app, ticket, mooseFields } = await signInHunter(backend);
  const sendRequest = vi.spyOn(app.phone.services.api, 'sendRequest');

  await Promise.all([app.validateToday(ticket), app.validateToday(ticket)]);
  await app.submitAndSync(mooseFields);
  await app.syncFully();

  expect(sendRequest.mock.calls.filter(([{ path }]) => path === '/validations')).toHaveLength(1);
});

test('Submit validates a ticket that nothing has validated', async ({ backend }) => {
  const { app, ticket, mooseFields } = await signInHunter(backend);

  await app.submitAndSync(mooseFields);

  const expected = { credentialId: ticket.id, date: mooseFields.date };
  expect(await backend.db.select().from(validations)).toMatchObject([expected]);
});

test('"Did not go" closes a ticket without validating it', async ({ backend }) => {
  const { app, ticket } = await signInHunter(backend);

  await app.submitAndSync(buildNoHarvestFields({ credentialId: ticket.id }));

  expect(app.credentials).toMatchObject([
    { status: 'used', validation: null, report: { outcome: 'did_not_go', isSent: true } },
  ]);
});

test('a child’s validation and report belong to the child', async ({ backend }) => {
  const { app, child, mooseFields } = await signInParent(backend);

  await app.submitAndSync(mooseFields);

  expect(await backend.db.select().from(validations)).toMatchObject([{ customerId: child.id }]);
  expect(await backend.db.select().from(harvests)).toMatchObject([{ customerId: child.id }]);
});

test('a removed carrier’s phone forgets the person’s records at its next sync', async ({
  backend,
}) => {
  const { app, account, child, mooseFields } = await signInParent(backend);
  await app.submitAndSync(mooseFields);
  await setCarrierStatus(backend, account.id, child.id, 'removed');

  await app.syncFully();

  expect(app.harvests).toMatchObject({ validations: [], history: { harvests: [] } });
  expect([...app.phone.files.contents.keys()].join()).not.toContain(child.id);
});

test('a removed carrier’s queued records read as kept for review', async ({ backend }) => {
  const { app, account, child, mooseFields } = await signInParent(backend);
  await setCarrierStatus(backend, account.id, child.id, 'removed');

  await app.submitAndSync(mooseFields);
  await app.syncFully();

  const expected = [{ state: 'submitted', disposition: 'review' }];
  expect(app.harvests).toMatchObject({ localHarvests: expected, validations: expected });
});
