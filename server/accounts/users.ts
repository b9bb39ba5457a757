import type { User } from '@ptarmigan/domain/accounts/user';
import { eq } from 'drizzle-orm';

import { customers } from '../customers/tables';
import type { QueryExecutor } from '../database/connection';
import { accounts, type Account } from './tables';

export async function findAccount(db: QueryExecutor, email: string): Promise<Account | undefined> {
  const [account] = await db.select().from(accounts).where(eq(accounts.email, email));
  return account;
}

export async function loadUser(db: QueryExecutor, accountId: string): Promise<User> {
  const [row] = await db
    .select({
      id: accounts.id,
      authSubject: accounts.email,
      customerId: accounts.customerId,
      linkedAt: accounts.linkedAt,
      customerNumber: customers.number,
      name: customers.name,
      dob: customers.dob,
      residency: customers.residency,
    })
    .from(accounts)
    .leftJoin(customers, eq(customers.id, accounts.customerId))
    .where(eq(accounts.id, accountId));
  if (!row) throw new Error(`No account has id ${accountId}.`);
  return { ...row, linkedAt: row.linkedAt?.toISOString() ?? null };
}
