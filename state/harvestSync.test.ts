import { accounts, carriers, sessions } from '@ptarmigan/server/accounts/tables';
import { credentials, UNUSED_CREDENTIAL } from '@ptarmigan/server/credentials/tables';
import { harvests, validations } from '@ptarmigan/server/harvests/tables';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';

import { readMailedCode } from '@/test/support/accountActions';
import { test } from '@/test/support/backendTest';
import { createCustomer } from '@/test/support/factories';
import { buildFields } from '@/test/support/harvestFixtures';
import { postHarvest } from '@/test/support/harvestRequests';
import {
  createMooseTicket,
  HarvestApp,
  signInHunter,
  signInParent,
} from '@/test/support/harvestScenario';
import type { TestBackend } from '@/test/support/testBackend';

/** Leaves the database as a dump from before the first report has it, sequences included. */
async function restoreEarlierDump({ db }: TestBackend) {
  await db.execute(sql`truncate harvests, validations restart identity`);
  await db.update(credentials).set(UNUSED_CREDENTIAL);
}

async function reportMoose(backend: TestBackend) {
  const hunter = await signInHunter(backend);
  const id = await hunter.app.submitAndSync(hunter.mooseFields);
  await hunter.app.syncFully();
  return { ...hunter, id, serverId: hunter.app.findHarvest(id)!.serverId! };
}

test('a voided report frees its ticket on both phones', async ({ backend }) => {
  const { app, account, id, serverId } = await reportMoose(backend);
  const secondApp = await HarvestApp.signIn(backend, account);

  await backend.runAdmin('void', 'report', serverId, '--reason', 'Wrong ticket');

  for (const phoneApp of [app, secondApp]) {
    await phoneApp.syncFully();
    expect(phoneApp.credentials).toMatchObject([{ status: 'active', isSpent: false }]);
    expect(phoneApp.findHarvest(id)?.disposition).toBe('voided');
  }
});

test('a ticket whose validation was voided can be validated again', async ({ backend }) => {
  const { app, ticket } = await signInHunter(backend);
  await app.validateToday(ticket);
  await app.syncFully();
  await backend.runAdmin('void', 'validation', ticket.number, '--reason', 'Tapped by mistake');
  await app.syncFully();

  await app.validateToday(ticket);
  await app.syncFully();

  const rows = await backend.db.select().from(validations).orderBy(validations.sequence);
  expect(rows).toMatchObject([{ disposition: 'voided' }, { disposition: 'accepted' }]);
});

test('after a restore, the phone resends its report and validation', async ({ backend }) => {
  const { app, id, serverId } = await reportMoose(backend);
  await restoreEarlierDump(backend);

  await (await app.restartApp()).syncFully();

  expect(await backend.db.select().from(harvests)).toMatchObject([
    { id, confirmationNumber: serverId },
  ]);
  expect(await backend.db.$count(validations)).toBe(1);
  expect(await backend.db.select().from(credentials)).toMatchObject([{ status: 'used' }]);
});

test('after a restore, a report that had not reached the history is resent', async ({
  backend,
}) => {
  const { app } = await signInHunter(backend);
  backend.faults.setFault({ kind: 'serverError', pathPrefix: '/harvests/checksums' });
  const id = await app.submitAndSync(buildFields());
  await restoreEarlierDump(backend);
  backend.faults.setFault({ kind: 'none' });

  await app.syncFully();

  expect(await backend.db.select().from(harvests)).toMatchObject([{ id }]);
});

test('after a restore, a new report below the phone’s cursor is not missed', async ({
  backend,
}) => {
  const { app, account } = await reportMoose(backend);
  await restoreEarlierDump(backend);
  const { id } = (await postHarvest(backend, account, buildFields())).json();

  await app.syncFully();

  expect(app.findHarvest(id)?.state).toBe('submitted');
});

test('after a restore, a voided report is not resent', async ({ backend }) => {
  const { app, serverId } = await reportMoose(backend);
  await backend.runAdmin('void', 'report', serverId, '--reason', 'Wrong ticket');
  await app.syncFully();
  await restoreEarlierDump(backend);

  await app.syncFully();

  expect(await backend.db.$count(harvests)).toBe(0);
});

async function loseTicketInRestore(backend: TestBackend) {
  const hunter = await reportMoose(backend);
  await restoreEarlierDump(backend);
  await backend.db.delete(credentials);
  await hunter.app.syncFully();
  return { ...hunter, app: await hunter.app.restartApp() };
}

test('the phone names a lost ticket, and keeps its report as rejected', async ({ backend }) => {
  const { app, ticket, id, serverId } = await loseTicketInRestore(backend);

  expect(app.wallet.missingCredentials).toMatchObject([{ number: ticket.number }]);
  expect(app.findHarvest(id)).toMatchObject({ state: 'rejected', serverId });
  expect(app.harvests.validations).toMatchObject([{ state: 'rejected' }]);
});

test('a dismissed lost ticket is not named after a restart', async ({ backend }) => {
  const { app } = await loseTicketInRestore(backend);

  await app.wallet.dismissMissingCredentials();

  expect((await app.restartApp()).wallet.missingCredentials).toEqual([]);
});

test('a lost ticket is no longer named once the agency has it again', async ({ backend }) => {
  const { app, ticket } = await loseTicketInRestore(backend);
  await backend.db.insert(credentials).values(ticket);

  await app.syncFully();

  expect(app.wallet.missingCredentials).toEqual([]);
});

test('a lost ticket’s report and validation are resent once the agency has it again', async ({
  backend,
}) => {
  const { app, ticket, id } = await loseTicketInRestore(backend);
  await backend.db.insert(credentials).values(ticket);

  await app.syncFully();

  expect(await backend.db.select().from(harvests)).toMatchObject([{ id }]);
  expect(await backend.db.$count(validations)).toBe(1);
});

async function loseChildInRestore(backend: TestBackend) {
  const parent = await signInParent(backend);
  const id = await parent.app.submitAndSync(parent.mooseFields);
  await parent.app.syncFully();
  await restoreEarlierDump(backend);
  await backend.db.delete(carriers);
  await parent.app.syncFully();
  return { ...parent, id, app: await parent.app.restartApp() };
}

test('the records of a person lost in a restore are kept as rejected', async ({ backend }) => {
  const { app } = await loseChildInRestore(backend);

  const expected = [{ state: 'rejected' }];
  expect(app.harvests).toMatchObject({ localHarvests: expected, validations: expected });
});

test('adding a lost person again resends their report and validation', async ({ backend }) => {
  const { app, child, id } = await loseChildInRestore(backend);

  await app.session.linkRecord('carrier', child);
  await app.syncFully();

  expect(await backend.db.select().from(harvests)).toMatchObject([{ id, customerId: child.id }]);
  expect(await backend.db.$count(validations)).toBe(1);
});

test('the wallet tells a person lost in a restore from a removed one', async ({ backend }) => {
  const { app, child, ticket } = await loseChildInRestore(backend);

  expect(app.wallet).toMatchObject({
    formerPeople: [{ name: child.name, isRemoved: false }],
    missingCredentials: [{ number: ticket.number }],
  });
});

/** Reports a moose, loses the account in a restore, and creates it again on the same phone. */
async function loseAccountInRestore(backend: TestBackend) {
  const login = { email: 'ada@example.test', password: 'correct horse battery' };
  async function requestRegistration() {
    await backend.sendRequest('POST', '/auth/register', { body: login });
    return { ...login, code: readMailedCode(backend, login.email) };
  }
  const customer = await createCustomer(backend);
  const { ticket, mooseFields } = await createMooseTicket(backend, customer);
  await backend.sendRequest('POST', '/auth/register/confirm', {
    body: await requestRegistration(),
  });
  const app = await HarvestApp.signIn(backend, login);
  await app.session.linkRecord('holder', customer);
  const id = await app.submitAndSync(mooseFields);
  await app.syncFully();

  await restoreEarlierDump(backend);
  for (const table of [carriers, sessions, accounts]) await backend.db.delete(table);
  await app.syncFully();
  await app.session.confirmEmailCode('register', await requestRegistration());
  await app.syncFully();
  return { app, customer, ticket, id };
}

test('an account that is created again after a restore is told what it has lost', async ({
  backend,
}) => {
  const { app, customer, ticket } = await loseAccountInRestore(backend);

  expect(app.wallet).toMatchObject({
    formerPeople: [{ name: customer.name, isRemoved: false }],
    missingCredentials: [{ number: ticket.number }],
  });
});

test('an account that is created again resends its report once it is linked', async ({
  backend,
}) => {
  const { app, customer, id } = await loseAccountInRestore(backend);

  await app.session.linkRecord('holder', customer);
  await app.syncFully();

  expect(await backend.db.select().from(harvests)).toMatchObject([{ id, disposition: 'accepted' }]);
});
