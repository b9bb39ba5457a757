import { hasSameSurname, isSameName } from '@ptarmigan/domain/accounts/names';
import type { AccessRole } from '@ptarmigan/domain/accounts/person';
import type { NewCustomerRequest } from '@ptarmigan/domain/accounts/requests';
import { getAlaskaDate } from '@ptarmigan/domain/dates/alaskaTime';
import { OPEN_ORDER_STATUSES } from '@ptarmigan/domain/store/orderStatus';
import { normalizeIdentifier } from '@ptarmigan/domain/text/normalize';
import { and, eq, inArray, ne } from 'drizzle-orm';

import { credentials } from '../credentials/tables';
import { lockCustomer } from '../customers/lockCustomer';
import { customers } from '../customers/tables';
import type { Transaction } from '../database/connection';
import { acquireLock } from '../database/locks';
import type { ServerDependencies } from '../dependencies';
import { harvests } from '../harvests/tables';
import { HttpError } from '../http/httpError';
import { orders } from '../orders/tables';
import { generateReferenceNumber } from '../referenceNumber';
import { isCarrying, selectCarriedIds } from './access';
import { recordAttempt } from './attemptLimits';
import { findHolder, grantAccess, listCarriers, revokeAccess } from './carriers';
import type { Principal } from './sessions';

interface Requester {
  accountId: string;
  clientAddress: string;
}

function createInUseError({ agencyName }: ServerDependencies): HttpError {
  const message = `This record has a licence, an open order, a report or another account, so only ${agencyName} can change it.`;
  return new HttpError(409, 'record_in_use', message);
}

/** Runs `saveRecord` in a transaction that no other record with this birth date can enter. */
async function saveDetails(
  dependencies: ServerDependencies,
  { accountId, clientAddress }: Requester,
  { dob }: NewCustomerRequest,
  saveRecord: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  if (dob > getAlaskaDate(dependencies.clock.getTime())) {
    const message = 'A date of birth cannot be in the future.';
    throw new HttpError(422, 'invalid_birth_date', message, { fields: { dob: message } });
  }
  await recordAttempt(dependencies, 'newRecordsByAccount', accountId);
  await recordAttempt(dependencies, 'newRecordsByClient', clientAddress);
  await dependencies.db.transaction(async (transaction) => {
    await acquireLock(transaction, `new-customer:${dob}`);
    await saveRecord(transaction);
  });
}

/** Throws if a record other than `customerId` is, or may be, the same person's. */
async function assertNoDuplicate(
  { agencyName }: ServerDependencies,
  transaction: Transaction,
  customerId: string,
  { name, dob, isDifferentPerson }: NewCustomerRequest,
): Promise<void> {
  const others = await transaction
    .select({ name: customers.name })
    .from(customers)
    .where(
      and(eq(customers.dob, dob), ne(customers.id, customerId), ne(customers.status, 'dropped')),
    );
  if (others.some((other) => isSameName(other.name, name))) {
    const message = `A record with this name and date of birth exists. Link it with a licence or customer number, or contact ${agencyName}.`;
    throw new HttpError(409, 'customer_exists', message);
  }
  if (!isDifferentPerson && others.some((other) => hasSameSurname(other.name, name))) {
    const message =
      'A record with this surname and date of birth exists, under another first name. If it is ' +
      'the same person, link that record instead: nobody may hold two.';
    throw new HttpError(409, 'similar_customer', message);
  }
}

/** True if the record was started in the app, holds nothing, and is on only one account. */
async function isEmptyRecord(transaction: Transaction, customerId: string): Promise<boolean> {
  const { status } = await lockCustomer(transaction, customerId, 'update');
  const isOpenOrder = inArray(orders.status, OPEN_ORDER_STATUSES);
  const contentCount =
    (await transaction.$count(credentials, eq(credentials.customerId, customerId))) +
    (await transaction.$count(harvests, eq(harvests.customerId, customerId))) +
    (await transaction.$count(orders, and(eq(orders.customerId, customerId), isOpenOrder)));
  const holderCount = (await findHolder(transaction, customerId)) ? 1 : 0;
  const carrierCount = (await listCarriers(transaction, customerId)).length;
  return status === 'started' && contentCount === 0 && holderCount + carrierCount === 1;
}

export function startRecord(
  dependencies: ServerDependencies,
  requester: Requester,
  role: AccessRole,
  request: NewCustomerRequest,
): Promise<void> {
  const { accountId } = requester;
  const { name, dob, residency } = request;
  return saveDetails(dependencies, requester, request, async (transaction) => {
    const isRepeat = and(
      inArray(customers.id, selectCarriedIds(accountId)),
      eq(customers.name, name),
      eq(customers.dob, dob),
      eq(customers.residency, residency),
    );
    // A retry after a lost reply.
    if (role === 'carrier' && (await transaction.$count(customers, isRepeat)) > 0) return;

    const id = crypto.randomUUID();
    await assertNoDuplicate(dependencies, transaction, id, request);
    const number = generateReferenceNumber();
    const normalizedNumber = normalizeIdentifier(number);
    await transaction
      .insert(customers)
      .values({ id, number, normalizedNumber, name, dob, residency, status: 'started' });
    const updatedAt = dependencies.clock.getTime();
    await grantAccess(transaction, { accountId, customerId: id, updatedAt }, role);
  });
}

/** Replaces the details of an empty record, which the account must carry. */
export function correctRecord(
  dependencies: ServerDependencies,
  requester: Requester,
  customerId: string,
  request: NewCustomerRequest,
): Promise<void> {
  const { name, dob, residency } = request;
  return saveDetails(dependencies, requester, request, async (transaction) => {
    if (!(await isEmptyRecord(transaction, customerId))) throw createInUseError(dependencies);
    await assertNoDuplicate(dependencies, transaction, customerId, request);
    await transaction
      .update(customers)
      .set({ name, dob, residency })
      .where(eq(customers.id, customerId));
  });
}

/**
 * Takes a record off the account, and drops it if it is empty. The account's own record must be
 * empty. Does nothing if the account does not carry the record, so a retry succeeds.
 */
export function removeRecord(
  dependencies: ServerDependencies,
  { accountId, customerId: ownCustomerId }: Principal,
  customerId: string,
): Promise<void> {
  const { db, clock } = dependencies;
  return db.transaction(async (transaction) => {
    if (!(await isCarrying(transaction, accountId, customerId))) return;
    if (await isEmptyRecord(transaction, customerId)) {
      // The row stays, because a cancelled order that refers to it may still need a refund.
      await transaction
        .update(customers)
        .set({ status: 'dropped' })
        .where(eq(customers.id, customerId));
    } else if (customerId === ownCustomerId) {
      throw createInUseError(dependencies);
    }
    const change = { accountId, customerId, updatedAt: clock.getTime() };
    await revokeAccess(transaction, change, 'removed');
  });
}
