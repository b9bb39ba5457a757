import type { Residency } from '@ptarmigan/domain/accounts/user';
import { hashSecret } from '@ptarmigan/server/accounts/secrets';
import { accounts } from '@ptarmigan/server/accounts/tables';
import { customers } from '@ptarmigan/server/customers/tables';
import { stringify } from 'csv-stringify/sync';
import * as v from 'valibot';

import accountsFile from './accounts.json' with { type: 'json' };
import type { SeedContext } from './seedContext';

const seedAccountSchema = v.object({
  role: v.picklist(['resident', 'unlinked', 'empty', 'senior', 'nonresident']),
  email: v.string(),
  password: v.string(),
  dob: v.string(),
  number: v.string(),
});
type SeedAccount = v.InferOutput<typeof seedAccountSchema>;
export type SeedRole = SeedAccount['role'];

export const SEED_ACCOUNTS = v.parse(v.array(seedAccountSchema), accountsFile);

export const SENIOR_CARD = { id: 'P-204871', issueDate: '2014-03-06' };

const HOLDERS: Record<SeedRole, { name: string; residency: Residency }> = {
  resident: { name: 'Marta Lindqvist', residency: 'resident' },
  unlinked: { name: 'Paul Iñuŋŋuaq', residency: 'resident' },
  empty: { name: 'Dana Whitlock', residency: 'resident' },
  senior: { name: 'Walter Brandvold', residency: 'resident' },
  nonresident: { name: 'Theo Castellano', residency: 'nonresident' },
};

function buildCustomersCsv(): string {
  const seniorColumns = {
    permanent_id: SENIOR_CARD.id,
    permanent_type: 'senior',
    permanent_issue_date: SENIOR_CARD.issueDate,
  };
  const rows = SEED_ACCOUNTS.map(({ role, number, dob, email }) => ({
    customer_number: number,
    dob,
    email,
    ...HOLDERS[role],
    ...(role === 'senior' && seniorColumns),
  }));
  const columns = ['customer_number', 'name', 'dob', 'residency', 'email'];
  return stringify(rows, { header: true, columns: [...columns, ...Object.keys(seniorColumns)] });
}

export function seedCustomers(context: SeedContext): Promise<void> {
  return context.importText('customers', buildCustomersCsv());
}

export async function seedAccounts(context: SeedContext): Promise<void> {
  const customerRows = await context.db.select().from(customers);
  const accountRows = SEED_ACCOUNTS.map(async ({ role, email, password, number }) => ({
    email,
    passwordHash: await hashSecret(password),
    ...(role !== 'unlinked' && {
      customerId: customerRows.find((customer) => customer.number === number)?.id,
      linkedAt: new Date(),
    }),
  }));
  await context.db.insert(accounts).values(await Promise.all(accountRows));
}
