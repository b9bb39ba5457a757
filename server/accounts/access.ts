import { and, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { customers } from '../customers/tables';
import type { QueryExecutor } from '../database/connection';
import { HttpError } from '../http/httpError';
import { requireCustomerId, type Principal } from './sessions';
import { accounts, carriers } from './tables';

interface CustomerAccess {
  customerId: string;
  /** The account once carried or held the record, and no longer does. */
  isRemoved: boolean;
}

export function createNotCarriedError(): HttpError {
  return new HttpError(403, 'not_carried', 'This person is not on your account.');
}

/** A subquery for `inArray`: the ids of every record that the account carries, its own included. */
export function selectCarriedIds(accountId: string | SQLWrapper): SQL {
  return sql`(select customer_id from ${accounts} where id = ${accountId} and customer_id is not null
    union all
    select customer_id from ${carriers} where account_id = ${accountId} and status = 'active')`;
}

/** An array of the ids of the records that the account once carried or held, and no longer does. */
export function selectRemovedIds(accountId: string | SQLWrapper): SQL<string[]> {
  return sql`array(select customer_id::text from ${carriers}
    where account_id = ${accountId} and status <> 'active' order by 1)`;
}

export async function isCarrying(
  db: QueryExecutor,
  accountId: string,
  customerId: string,
): Promise<boolean> {
  const isCarried = inArray(customers.id, selectCarriedIds(accountId));
  return (await db.$count(customers, and(eq(customers.id, customerId), isCarried))) > 0;
}

/**
 * Resolves a request's `customerId`, which defaults to the account's own record. Throws a 403 for a
 * record that the account has never carried.
 */
export async function resolveCustomerAccess(
  db: QueryExecutor,
  principal: Principal,
  requestedId?: string | null,
): Promise<CustomerAccess> {
  const customerId = requestedId?.toLowerCase() ?? requireCustomerId(principal);
  if (customerId === principal.customerId) return { customerId, isRemoved: false };

  const [carrier] = await db
    .select({ status: carriers.status })
    .from(carriers)
    .where(and(eq(carriers.accountId, principal.accountId), eq(carriers.customerId, customerId)));
  if (!carrier) throw createNotCarriedError();
  return { customerId, isRemoved: carrier.status !== 'active' };
}

/** Like `resolveCustomerAccess`, but also refuses a removed carrier. Returns the customer's id. */
export async function requireCarriedCustomer(
  db: QueryExecutor,
  principal: Principal,
  requestedId?: string | null,
): Promise<string> {
  const { customerId, isRemoved } = await resolveCustomerAccess(db, principal, requestedId);
  if (isRemoved) throw createNotCarriedError();
  return customerId;
}
