import type { LinkRequest } from '@ptarmigan/domain/accounts/requests';
import { and, eq, ne, sql } from 'drizzle-orm';

import { credentials } from '../credentials/tables';
import { customers, type Customer } from '../customers/tables';
import type { QueryExecutor } from '../database/connection';
import { getNumberKey } from '../database/numberKey';

/**
 * Finds the customer born on `dob` with this customer, permanent ID or credential number. Returns
 * undefined if several match.
 */
export async function findCustomer(
  db: QueryExecutor,
  { dob, number }: LinkRequest,
): Promise<Customer | undefined> {
  const candidates = await db
    .select({
      customer: customers,
      credentialNumbers: sql<(string | null)[]>`array_agg(${credentials.number})`,
    })
    .from(customers)
    .leftJoin(credentials, eq(credentials.customerId, customers.id))
    .where(and(eq(customers.dob, dob), ne(customers.status, 'dropped')))
    .groupBy(customers.id);
  const numberKey = getNumberKey(number);
  const matches = candidates.filter(({ customer, credentialNumbers }) =>
    [customer.number, customer.permanentId, ...credentialNumbers].some(
      (candidate) => candidate !== null && getNumberKey(candidate) === numberKey,
    ),
  );
  return matches.length === 1 ? matches[0]?.customer : undefined;
}
