import { randomUUID } from 'node:crypto';

import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { addDays } from '@ptarmigan/domain/dates/calendarDate';
import { normalizeIdentifier } from '@ptarmigan/domain/text/normalize';
import { saveCarrier } from '@ptarmigan/server/accounts/carriers';
import { hashSecret } from '@ptarmigan/server/accounts/secrets';
import { createSession } from '@ptarmigan/server/accounts/sessions';
import { accounts, carriers } from '@ptarmigan/server/accounts/tables';
import {
  issueCredential,
  type CredentialDetails,
  type Holder,
} from '@ptarmigan/server/credentials/issuing';
import { loadSigner } from '@ptarmigan/server/credentials/signingKeys';
import { customers, type Customer } from '@ptarmigan/server/customers/tables';
import { generateReferenceNumber } from '@ptarmigan/server/referenceNumber';

import type { TestBackend } from './testBackend';

const PASSWORD = 'correct horse battery';
const passwordHash = hashSecret(PASSWORD);

export async function createCustomer({ db }: TestBackend, overrides: Partial<Customer> = {}) {
  const number = overrides.number ?? generateReferenceNumber();
  const [customer] = await db
    .insert(customers)
    .values({
      name: 'Ada Sorensen',
      dob: '1985-04-23',
      residency: 'resident',
      ...overrides,
      number,
      normalizedNumber: normalizeIdentifier(number),
    })
    .returning();
  return customer!;
}

async function insertAccount({ db, clock }: TestBackend, customerId: string | null) {
  const id = randomUUID();
  const email = `user-${id.slice(0, 8)}@example.test`;
  const linkedAt = customerId === null ? null : clock.getTime();
  await db
    .insert(accounts)
    .values({ id, email, customerId, linkedAt, passwordHash: await passwordHash });
  return { id, email, password: PASSWORD, token: await createSession(db, id, clock.getTime()) };
}

export function createUnlinkedAccount(backend: TestBackend) {
  return insertAccount(backend, null);
}

/** Creates a customer, an account linked to it, and a session. */
export async function createAccount(backend: TestBackend, overrides: Partial<Customer> = {}) {
  const customer = await createCustomer(backend, overrides);
  return { ...(await insertAccount(backend, customer.id)), customer };
}

/** Creates a customer, by default a child, whom the account carries besides its own. */
export async function createCarriedCustomer(
  backend: TestBackend,
  accountId: string,
  overrides: Partial<Customer> = {},
) {
  const child = { name: 'Finn Sorensen', dob: '2015-03-09' };
  const customer = await createCustomer(backend, { ...child, ...overrides });
  await setCarrierStatus(backend, accountId, customer.id, 'active');
  return customer;
}

export function setCarrierStatus(
  { db, clock }: TestBackend,
  accountId: string,
  customerId: string,
  status: (typeof carriers.$inferSelect)['status'],
) {
  return saveCarrier(db, { accountId, customerId, status, updatedAt: clock.getTime() });
}

/** Issues a signed credential. By default it is a fishing licence that is valid today. */
export function createCredential(
  { db, clock, dependencies }: TestBackend,
  holder: Holder,
  overrides: Partial<CredentialDetails> = {},
) {
  const today = getAlaskaDate(clock.getTime());
  const validFrom = overrides.validFrom ?? addDays(today, -100);
  return db.transaction(async (transaction) =>
    issueCredential(
      transaction,
      await loadSigner(transaction, dependencies.signingSecret),
      holder,
      {
        number: generateReferenceNumber(),
        productCode: 'TEST-PRODUCT',
        kind: 'fishing',
        type: 'Resident sport fishing licence',
        speciesCodes: [],
        reportDue: null,
        surcharge: null,
        signature: null,
        isPaper: false,
        validFrom,
        validTo: addDays(today, 200),
        issueDate: validFrom,
        ...overrides,
      },
    ),
  );
}
