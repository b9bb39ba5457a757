import type { Residency } from '@ptarmigan/domain/accounts/user';
import {
  createCalendarDate,
  getYear,
  type CalendarDate,
} from '@ptarmigan/domain/dates/calendarDate';
import { hashSecret } from '@ptarmigan/server/accounts/secrets';
import { accounts } from '@ptarmigan/server/accounts/tables';
import { customers } from '@ptarmigan/server/customers/tables';
import { stringify } from 'csv-stringify/sync';
import * as v from 'valibot';

import accountsFile from './accounts.json' with { type: 'json' };
import type { SeedContext } from './seedContext';

const seedAccountSchema = v.object({
  role: v.picklist(['resident', 'parent', 'spouse', 'unlinked', 'empty', 'senior', 'nonresident']),
  email: v.string(),
  password: v.string(),
  dob: v.string(),
  number: v.string(),
});
type SeedAccount = v.InferOutput<typeof seedAccountSchema>;
export type SeedRole = SeedAccount['role'];

export const SEED_ACCOUNTS = v.parse(v.array(seedAccountSchema), accountsFile);

export const SENIOR_CARD = { id: 'P-204871', issueDate: '2014-03-06' };

/** The child of `parent` and `spouse`, who has no account and no e-mail address. */
export const SEED_CHILD = { number: '0073122', name: 'Wren Kessler', age: 12 };

const HOLDERS: Record<SeedRole, { name: string; residency: Residency }> = {
  resident: { name: 'Marta Lindqvist', residency: 'resident' },
  parent: { name: 'Jonah Kessler', residency: 'resident' },
  spouse: { name: 'Alana Kessler', residency: 'resident' },
  unlinked: { name: 'Paul Iñuŋŋuaq', residency: 'resident' },
  empty: { name: 'Dana Whitlock', residency: 'resident' },
  senior: { name: 'Walter Brandvold', residency: 'resident' },
  nonresident: { name: 'Theo Castellano', residency: 'nonresident' },
};

function buildCustomersCsv(today: CalendarDate): string {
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
  const childRow = {
    customer_number: SEED_CHILD.number,
    name: SEED_CHILD.name,
    dob: createCalendarDate(getYear(today) - SEED_CHILD.age, 1, 1),
    residency: 'resident',
  };
  const columns = ['customer_number', 'name', 'dob', 'residency', 'email'];
  return stringify([...rows, childRow], {
    header: true,
    columns: [...columns, ...Object.keys(seniorColumns)],
  });
}

export function seedCustomers(context: SeedContext): Promise<void> {
  return context.importText('customers', buildCustomersCsv(context.today));
}

/** Each of the two parents carries the other and the child. */
async function seedFamily(context: SeedContext): Promise<void> {
  const parents = SEED_ACCOUNTS.filter(({ role }) => role === 'parent' || role === 'spouse');
  for (const parent of parents) {
    const relatives = [...parents, SEED_CHILD].filter((person) => person !== parent);
    for (const { number } of relatives) {
      await context.runCommand(['link', parent.email, number, '--carrier']);
    }
  }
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
  await seedFamily(context);
}
