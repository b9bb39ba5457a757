import {
  applyRevocationUpdate,
  revocationUpdateSchema,
  type RevocationList,
} from '@ptarmigan/domain/credentials/revocationList';
import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import * as v from 'valibot';
import { expect } from 'vitest';

import { test } from '@/test/support/backendTest';
import { createCredential, createCustomer } from '@/test/support/factories';
import type { TestBackend } from '@/test/support/testBackend';

import { reissueCredentials } from '../credentials/issuing';
import { loadSigner } from '../credentials/signingKeys';
import { credentials, UNUSED_CREDENTIAL, type CredentialRow } from '../credentials/tables';
import type { QueryExecutor } from '../database/connection';
import { MAX_CHANGE_COUNT } from './revocationQueries';

const VALIDATED = {
  validations: [{ id: 'first', date: '2026-09-10', validatedAt: '2026-09-10T17:30:00.000Z' }],
};
const REPORTED = {
  status: 'used',
  acceptedReport: {
    outcome: 'harvested',
    date: '2026-09-11',
    receivedAt: '2026-09-16T17:30:00.000Z',
  },
} as const;
const REVOKED = { status: 'revoked' } as const;

async function createTicket(backend: TestBackend) {
  const holder = await createCustomer(backend);
  return createCredential(backend, holder, { kind: 'harvestTicket', speciesCodes: ['moose'] });
}

function updateTicket(db: QueryExecutor, { id }: CredentialRow, changes: Partial<CredentialRow>) {
  return db.update(credentials).set(changes).where(eq(credentials.id, id));
}

function replaceCode({ db, dependencies }: TestBackend, { customerId }: CredentialRow) {
  return db.transaction(async (transaction) => {
    const signer = await loadSigner(transaction, dependencies.signingSecret);
    await reissueCredentials(transaction, signer, [customerId]);
  });
}

function withdrawManySerials({ db }: TestBackend, serialCount: number) {
  return db.execute(sql`insert into withdrawn_serials (serial)
    select left(md5(index::text), 20) from generate_series(1, ${serialCount}::integer) as index`);
}

function requestUpdate(backend: TestBackend, list?: RevocationList) {
  return backend.sendRequest('GET', `/revocations/changes${list ? `?since=${list.cursor}` : ''}`);
}

async function updateList(backend: TestBackend, list?: RevocationList) {
  const response = await requestUpdate(backend, list);
  return applyRevocationUpdate(list, v.parse(revocationUpdateSchema, response.json()));
}

function listEntries({ groups }: RevocationList) {
  return groups
    .flatMap(({ serials, ...group }) => serials.map((serial) => ({ serial, ...group })))
    .sort((left, right) => left.serial.localeCompare(right.serial));
}

test('an update holds only what changed, with its validation date', async ({ backend }) => {
  await updateTicket(backend.db, await createTicket(backend), REVOKED);
  const ticket = await createTicket(backend);
  const list = await updateList(backend);

  await updateTicket(backend.db, ticket, VALIDATED);

  expect((await requestUpdate(backend, list)).json().groups).toEqual([
    {
      status: 'active',
      validationDate: '2026-09-10',
      validTo: ticket.validTo,
      serials: [ticket.serial],
    },
  ]);
});

test('after any changes, an updated list equals a new download', async ({ backend }) => {
  const tickets = [await createTicket(backend), await createTicket(backend)];
  const stepArbitrary = fc.record({
    ticket: fc.constantFrom(...tickets),
    change: fc.constantFrom(
      VALIDATED,
      REPORTED,
      REVOKED,
      UNUSED_CREDENTIAL,
      'replaceCode' as const,
    ),
  });
  let list = await updateList(backend);

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 3 }), async (steps) => {
      for (const { ticket, change } of steps) {
        if (change === 'replaceCode') await replaceCode(backend, ticket);
        else await updateTicket(backend.db, ticket, change);
      }
      list = await updateList(backend, list);
      expect(listEntries(list)).toEqual(listEntries(await updateList(backend)));
    }),
    { numRuns: 30 },
  );
});

test('a change that commits after a later one is not skipped', async ({ backend }) => {
  const [slowTicket, fastTicket] = [await createTicket(backend), await createTicket(backend)];
  const firstList = await updateList(backend);

  const secondList = await backend.db.transaction(async (transaction) => {
    await updateTicket(transaction, slowTicket, REVOKED);
    await updateTicket(backend.db, fastTicket, REVOKED);
    return updateList(backend, firstList);
  });

  expect(listEntries(secondList)).toHaveLength(1);
  expect(listEntries(await updateList(backend, secondList))).toHaveLength(2);
});

test('concurrent requests each receive a new change', async ({ backend }) => {
  const ticket = await createTicket(backend);
  const list = await updateList(backend);
  await updateTicket(backend.db, ticket, REVOKED);

  const lists = await Promise.all(Array.from({ length: 8 }, () => updateList(backend, list)));

  expect(lists.flatMap(listEntries)).toHaveLength(8);
});

test('after a restore, an updated list loses what the database lost', async ({ backend }) => {
  const [lostTicket, laterTicket] = [await createTicket(backend), await createTicket(backend)];
  await updateTicket(backend.db, lostTicket, REVOKED);
  const list = await updateList(backend);
  // The state of a backup from before the revocation, its sequences included.
  await updateTicket(backend.db, lostTicket, UNUSED_CREDENTIAL);
  await backend.db.$client.query(`
    truncate revocation_changes restart identity;
    delete from revocation_versions where number > 1;
    alter table revocation_versions alter number restart with 2`);

  await updateTicket(backend.db, laterTicket, REVOKED);

  expect(listEntries(await updateList(backend, list))).toMatchObject([
    { serial: laterTicket.serial },
  ]);
});

test('an updated list drops the codes that have expired', async ({ backend }) => {
  await updateTicket(backend.db, await createTicket(backend), REVOKED);
  const list = await updateList(backend);

  backend.clock.advanceTime(365 * 86_400_000);

  expect((await updateList(backend, list)).groups).toEqual([]);
});

test('a client that is far behind gets the whole list once, then under 200 bytes', async ({
  backend,
}) => {
  const oldList = await updateList(backend);
  await withdrawManySerials(backend, MAX_CHANGE_COUNT + 1);

  const update = (await requestUpdate(backend, oldList)).json();

  expect(update.isComplete).toBe(true);
  expect((await requestUpdate(backend, update)).rawPayload.length).toBeLessThan(200);
});
