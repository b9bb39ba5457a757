import { MAX_PEOPLE, type AccessRole, type Carrier } from '@ptarmigan/domain/accounts/person';
import { and, eq, gte, isNull, type SQL } from 'drizzle-orm';

import { customers } from '../customers/tables';
import type { QueryExecutor, Transaction } from '../database/connection';
import { acquireLock } from '../database/locks';
import { HttpError } from '../http/httpError';
import { accounts, carriers, type Account } from './tables';

type CarrierRow = typeof carriers.$inferSelect;
type AccessChange = Omit<CarrierRow, 'status'>;

export async function findHolder(
  db: QueryExecutor,
  customerId: string,
): Promise<Account | undefined> {
  const [holder] = await db.select().from(accounts).where(eq(accounts.customerId, customerId));
  return holder;
}

/** The record's carriers that have `status`, the earliest first. Its holder is not one. */
export function listCarriers(
  db: QueryExecutor,
  customerId: string,
  status: CarrierRow['status'] = 'active',
): Promise<Carrier[]> {
  return db
    .select({ accountId: accounts.id, email: accounts.email, name: customers.name })
    .from(carriers)
    .innerJoin(accounts, eq(accounts.id, carriers.accountId))
    .leftJoin(customers, eq(customers.id, accounts.customerId))
    .where(and(eq(carriers.customerId, customerId), eq(carriers.status, status)))
    .orderBy(carriers.updatedAt);
}

export async function saveCarrier(db: QueryExecutor, carrier: CarrierRow): Promise<void> {
  await db
    .insert(carriers)
    .values(carrier)
    .onConflictDoUpdate({ target: [carriers.accountId, carriers.customerId], set: carrier });
}

/** Ends an account's access to a record, as its holder or as a carrier. */
export async function revokeAccess(
  transaction: Transaction,
  change: AccessChange,
  status: 'removed' | 'barred',
): Promise<void> {
  await transaction
    .update(accounts)
    .set({ customerId: null, linkedAt: null })
    .where(and(eq(accounts.id, change.accountId), eq(accounts.customerId, change.customerId)));
  await saveCarrier(transaction, { ...change, status });
}

/** Removes the active carriers of `customerId` that match `condition`. */
export async function removeCarriers(
  db: QueryExecutor,
  { customerId, updatedAt }: Omit<AccessChange, 'accountId'>,
  condition: SQL,
): Promise<void> {
  await db
    .update(carriers)
    .set({ status: 'removed', updatedAt })
    .where(and(eq(carriers.customerId, customerId), eq(carriers.status, 'active'), condition));
}

/** Removes the carriers that were added while `account` held the record. It may own them too. */
export async function removeApprovedCarriers(
  db: QueryExecutor,
  change: AccessChange,
  account: Account,
): Promise<void> {
  if (account.customerId !== change.customerId || !account.linkedAt) return;
  await removeCarriers(db, change, gte(carriers.updatedAt, account.linkedAt));
}

async function setHolder(
  transaction: Transaction,
  { accountId, customerId, updatedAt }: AccessChange,
): Promise<void> {
  const updatedAccounts = await transaction
    .update(accounts)
    .set({ customerId, linkedAt: updatedAt })
    .where(and(eq(accounts.id, accountId), isNull(accounts.customerId)))
    .returning({ id: accounts.id });
  if (updatedAccounts.length === 0) {
    throw new HttpError(409, 'already_linked', 'This account is already linked to a record.');
  }
  await transaction
    .delete(carriers)
    .where(and(eq(carriers.accountId, accountId), eq(carriers.customerId, customerId)));
}

async function addCarrier(transaction: Transaction, change: AccessChange): Promise<void> {
  await acquireLock(transaction, `carried-records:${change.accountId}`);
  await saveCarrier(transaction, { ...change, status: 'active' });
  const otherPeopleCount = await transaction.$count(
    carriers,
    and(eq(carriers.accountId, change.accountId), eq(carriers.status, 'active')),
  );
  if (otherPeopleCount >= MAX_PEOPLE) {
    const message = `An account holds at most ${MAX_PEOPLE} people. Remove someone first.`;
    throw new HttpError(409, 'too_many_people', message);
  }
}

/** Before granting the role `holder`, revoke the access of the record's present holder. */
export function grantAccess(
  transaction: Transaction,
  change: AccessChange,
  role: AccessRole,
): Promise<void> {
  return role === 'holder' ? setHolder(transaction, change) : addCarrier(transaction, change);
}
