import { hash } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { credentialsResponseSchema } from '@ptarmigan/domain/credentials/credential';
import {
  closeDatabase,
  connectDatabase,
  type Database,
} from '@ptarmigan/server/database/connection';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { unzipSync } from 'fflate';
import * as v from 'valibot';
import { afterAll, test as baseTest, beforeAll, expect } from 'vitest';

import { dropDatabase } from '@/dev/databases';
import journal from '@/server/migrations/meta/_journal.json' with { type: 'json' };
import { selectHarvest } from '@/state/harvestSelectors';

import storedPhone from './fixtures/phone-v1.json' with { type: 'json' };
import { createPackagesPhone, type PackagesApp } from './support/packagesPhone';
import {
  assertSuccess,
  fetchPackage,
  fetchPackageDocument,
  fetchTileList,
  fetchVersions,
} from './support/regulationFixtures';
import { getVerdictLabel, loadCredential } from './support/signedCodes';
import { startTestBackend, type TestBackend } from './support/testBackend';
import { createTestDatabase } from './support/testDatabase';

const DUMP_PATH = path.join(import.meta.dirname, 'fixtures/database-v1.sql');
const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../server/migrations');
const DAY_AFTER_DUMP = '2027-01-09T20:00:00Z';
const SESSION_TOKEN = 'CY5susMLj2AvIvacsfkc-HmW-nwFKVYhku8TRbbfr8Y';
const PAID_ORDER_ID = '0b8f6f0e-5f0c-4c53-9d6e-2f1f4f6f7a10';
const UNSENT_REPORT_ID = '4f0c1f0e-7a52-4d0e-9a55-0c6a1f3b9d21';
const TILE_URL = '/tiles/10/108/272.png';

let firstReleaseUrl: string;

async function applyFirstMigration(db: Database) {
  const directory = await mkdtemp(path.join(tmpdir(), 'ptarmigan-migrations-'));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const firstJournal = { ...journal, entries: journal.entries.slice(0, 1) };
  await writeFile(path.join(directory, 'meta/_journal.json'), JSON.stringify(firstJournal));
  await migrate(db, { migrationsFolder: directory });
  await rm(directory, { recursive: true });
}

beforeAll(async () => {
  firstReleaseUrl = await createTestDatabase();
  const db = await connectDatabase(firstReleaseUrl);
  await applyFirstMigration(db);
  await db.$client.query(await readFile(DUMP_PATH, 'utf8'));
  await db.$client
    .query(`insert into public.customers (number, normalized_number, name, dob, residency)
    values ('7K3M-9Q2X-WD4B', '7K3M9Q2XWD4B', 'Ravi Menon', '1990-02-03', 'resident')`);
  await db.$client
    .query(`insert into public.customers (number, normalized_number, name, dob, residency)
    values ('9', '9', 'Bo Lee', '1950-02-03', 'resident');
    insert into public.credentials (id, customer_id, number, normalized_number, product_code, kind,
      type, species_codes, valid_from, valid_to, issue_date, status, serial, signed_payload)
    select gen_random_uuid(), customers.id, code, code, code, 'combo', code, '{}', '2027-01-01',
      valid_to, '2027-01-01', 'revoked', left(md5(code), 20), ''
    from public.customers, (values ('ANNUAL', date '2027-12-31'), ('PERMANENT', null)) as term(code, valid_to)
    where customers.number = '9'`);
  await db.$client.query("update hunts set bag_limit = 'Imported, but not published'");
  await closeDatabase(db);
});

afterAll(() => dropDatabase(firstReleaseUrl));

/** Each test gets a copy of the first release's database, migrated to the latest schema. */
const test = baseTest.extend<{ backend: TestBackend }>({
  backend: async ({}, use) => {
    const backend = await startTestBackend({ templateUrl: firstReleaseUrl });
    backend.clock.setTime(DAY_AFTER_DUMP);
    await use(backend);
    await backend.closeBackend();
  },
});

async function fetchJson(backend: TestBackend, url: string) {
  return (await backend.sendRequest('GET', url, { token: SESSION_TOKEN })).json();
}

test('a stored session identifies its user and customer', async ({ backend }) => {
  expect((await fetchJson(backend, '/auth/user')).user).toMatchObject({
    customerNumber: '0048213',
    name: 'Ines Okafor',
    dob: '1985-04-23',
  });
});

test('stored records are people, and only one started in the app can be corrected', async ({
  backend,
}) => {
  const body = { dob: '1990-02-03', number: '7K3M-9Q2X-WD4B' };
  await backend.sendRequest('POST', '/people', { token: SESSION_TOKEN, body });

  expect((await fetchJson(backend, '/credentials')).people).toMatchObject([
    { name: 'Ines Okafor', isOwn: true, isStartedInApp: false },
    { name: 'Ravi Menon', isOwn: false, isStartedInApp: true },
  ]);
});

test('a stored password hash accepts its password', async ({ backend }) => {
  const body = { email: 'ines@example.test', password: 'correct horse battery' };

  expect((await backend.sendRequest('POST', '/auth/login', { body })).statusCode).toBe(200);
});

test('stored credentials verify under the stored key', async ({ backend }) => {
  const { credentials } = v.parse(
    credentialsResponseSchema,
    await fetchJson(backend, '/credentials'),
  );

  const verdictsByCode: Record<string, string> = {};
  for (const { code, signedPayload } of credentials) {
    verdictsByCode[code] = await getVerdictLabel(backend, signedPayload);
  }

  expect(verdictsByCode).toEqual({ 'RES-HUNT': 'Valid', 'RES-CREW': 'Valid', 'HT-MOOSE': 'Used' });
});

test('of the stored revocations, only a permanent licence’s bars its product', async ({
  backend,
}) => {
  expect(await loadCredential(backend, 'PERMANENT')).toMatchObject({ barsProduct: true });
  expect(await loadCredential(backend, 'ANNUAL')).toMatchObject({ barsProduct: false });
});

test('the stored private key signs new codes', async ({ backend }) => {
  await assertSuccess(
    backend.importText(
      'credentials',
      'customer_number,number,product_code,valid_from,valid_to,issue_date\n' +
        '0007386,555,RES-HUNT,2027-01-01,2027-12-31,2027-01-01',
    ),
  );

  const { signedPayload } = await loadCredential(backend, '555');
  expect(await getVerdictLabel(backend, signedPayload)).toBe('Valid');
});

test('a stored withdrawn serial stays on the revocation list', async ({ backend }) => {
  expect((await fetchJson(backend, '/revocations')).withdrawn).toHaveLength(1);
});

test('stored products are on sale', async ({ backend }) => {
  expect((await fetchJson(backend, '/products')).products).toContainEqual(
    expect.objectContaining({ id: 'RES-HUNT', price: 4500 }),
  );
});

test('a stored order keeps its items and declaration', async ({ backend }) => {
  expect(await fetchJson(backend, `/orders/${PAID_ORDER_ID}`)).toMatchObject({
    status: 'fulfilled',
    total: 6000,
    items: [{ id: 'RES-CREW' }],
    declaration: { residencyYears: 10, signature: 'Ines Okafor' },
  });
});

test('a stored credential has the signature of its order', async ({ backend }) => {
  const { createdAt } = await fetchJson(backend, `/orders/${PAID_ORDER_ID}`);

  expect((await fetchJson(backend, '/credentials')).credentials).toContainEqual(
    expect.objectContaining({
      code: 'RES-CREW',
      signature: { name: 'Ines Okafor', signedAt: createdAt },
    }),
  );
});

test('a stored hunting licence has its surcharge', async ({ backend }) => {
  expect((await fetchJson(backend, '/credentials')).credentials).toContainEqual(
    expect.objectContaining({ code: 'RES-HUNT', surcharge: 1000 }),
  );
});

test('a stored used ticket has the date of its report', async ({ backend }) => {
  expect((await fetchJson(backend, '/credentials')).credentials).toContainEqual(
    expect.objectContaining({
      code: 'HT-MOOSE',
      acceptedReport: expect.objectContaining({ outcome: 'harvested', date: '2027-01-08' }),
    }),
  );
});

test('a stored harvest keeps its confirmation number', async ({ backend }) => {
  expect((await fetchJson(backend, '/harvests')).harvests).toMatchObject([
    { serverId: '9ZS8-DMKP-SJWS', species: 'moose', date: '2027-01-08', areaId: '20E' },
  ]);
});

test('a stored package parses as the current format', async ({ backend }) => {
  expect(await fetchPackage(backend, '3')).toMatchObject({
    version: 1,
    entries: [{ areaId: '20E', huntCode: 'RC867' }],
  });
});

test("a stored package's places are served in a part", async ({ backend }) => {
  expect(await fetchPackageDocument(backend, 'statewide', 'places')).toMatchObject([
    { name: 'Chicken', areaId: '20E' },
  ]);
});

test('migrate does not publish an unpublished import', async ({ backend }) => {
  expect((await fetchPackage(backend, '3')).entries).toMatchObject([{ bagLimit: 'One caribou' }]);
});

test('a stored tile is served alone and in its bundle', async ({ backend }) => {
  const [{ sha256 }] = await fetchTileList(backend, '3');

  const bundle = await backend.sendRequest('GET', `/packages/bundles/${sha256}`);
  const tile = await backend.sendRequest('GET', TILE_URL);

  expect(Object.values(unzipSync(bundle.rawPayload))).toEqual([new Uint8Array(tile.rawPayload)]);
});

test('stored regulations can be published again', async ({ backend }) => {
  await backend.runAdmin('publish', '--source', 'Second edition');

  expect(await fetchPackage(backend, '3')).toMatchObject({
    version: 2,
    entries: [{ huntCode: 'RC867', seasonStart: '2026-10-27', seasonEnd: '2027-03-31' }],
  });
});

test('a stored emergency order is in force', async ({ backend }) => {
  expect((await fetchVersions(backend)).emergencyOrders).toMatchObject([
    { number: '03-07-26', action: 'closure', huntCodes: ['RC867'] },
  ]);
});

test('the stored species guide is served', async ({ backend }) => {
  expect((await fetchJson(backend, '/species')).species).toMatchObject([
    { id: 'coho-salmon', commonName: 'Coho salmon' },
  ]);
});

/** A phone that the first release's app filled from this database, with one report unsent. */
async function createStoredPhone(backend: TestBackend) {
  const phone = createPackagesPhone(backend.apiUrl);
  phone.restoreStorage(storedPhone);
  const sessionKey = Object.keys(storedPhone.records).find((key) => key.endsWith('/session'))!;
  const { token } = JSON.parse(storedPhone.records[sessionKey]).data;
  const tokenHash = hash('sha256', token, 'base64url');
  await backend.db.$client.query('update sessions set token_hash = $1', [tokenHash]);
  return phone;
}

async function describePhone({ stores, getState, getSummary }: PackagesApp) {
  const account = stores.session.getState().account!;
  await account.loadAllStores();
  await account.harvests.getState().loadHistory();
  await stores.species.getState().checkGuide({ verifiesImages: false });
  // 100 m outside 20E, which only its exact boundary can tell.
  const fix = { lat: 63.4991, lon: -142, accuracyMeters: 10 };
  return {
    credentialCount: account.wallet.getState().credentials.length,
    reportState: selectHarvest(account.harvests.getState(), UNSENT_REPORT_ID)?.state,
    huntCodes: getState().publication?.rules.entries.map(({ huntCode }) => huntCode),
    orderActions: getState().emergencyOrders.map(({ action }) => action),
    lookupStatus: (await getState().lookUpArea(fix)).status,
    downloadStatus: getSummary().status,
    hasGuide: stores.species.getState().guide?.hasAllImages,
  };
}

const STORED_PHONE = {
  credentialCount: 3,
  reportState: 'pending',
  huntCodes: ['RC867'],
  orderActions: ['closure'],
  lookupStatus: 'outside',
  downloadStatus: 'ready',
  hasGuide: true,
};

test('a stored phone opens whole without a signal', async ({ backend }) => {
  const phone = await createStoredPhone(backend);
  backend.faults.setFault({ kind: 'htmlPage' });

  const app = await phone.launchAndSync();

  expect(await describePhone(app)).toEqual(STORED_PHONE);
  expect(phone.listPaths()).toContain(`packages${TILE_URL}`);
});

test('a stored phone keeps everything through its first sync, and sends its report', async ({
  backend,
}) => {
  const phone = await createStoredPhone(backend);
  await (await phone.launchAndSync()).stores.syncStores();
  backend.faults.setFault({ kind: 'htmlPage' });

  const app = await phone.launchApp();

  expect(await describePhone(app)).toEqual({ ...STORED_PHONE, reportState: 'submitted' });
  expect(app.getState().publication?.packages).toMatchObject([{ format: 2 }, { format: 2 }]);
  expect(phone.listPaths()).toContain(`packages${TILE_URL}`);
});

test('a stored phone fetches neither its tiles nor its boundaries again', async ({ backend }) => {
  const phone = await createStoredPhone(backend);
  const heldParts = [
    ...(await fetchTileList(backend, '3')),
    ...(await fetchPackage(backend, '3')).boundaries['20E'],
  ];
  const requests: unknown[] = [];

  await phone.launchAndSync(
    (name, [request]) => void (name === 'fetchBytes' && requests.push(request)),
  );

  expect(heldParts.filter(({ sha256 }) => JSON.stringify(requests).includes(sha256))).toEqual([]);
});
