import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { customers } from '../customers/tables';
import { timestamptz } from '../database/columns';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  /** The account's own record, of which it is the holder. */
  customerId: uuid()
    .unique('accounts_customer_unique')
    .references(() => customers.id),
  linkedAt: timestamptz(),
});

export type Account = typeof accounts.$inferSelect;

/**
 * The records that an account carries besides its own. A row stays after access ends, and a former
 * holder gets one too, so that their late reports can be told from a stranger's.
 */
export const carriers = pgTable(
  'carriers',
  {
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    customerId: uuid()
      .notNull()
      .references(() => customers.id),
    /** `barred` is a removal by an operator, which only an operator can undo. */
    status: text({ enum: ['active', 'removed', 'barred'] }).notNull(),
    updatedAt: timestamptz().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.customerId] }),
    index('carriers_customer_index').on(table.customerId),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [
    index('sessions_account_index').on(table.accountId),
    index('sessions_expiry_index').on(table.expiresAt),
  ],
);

export const emailCodes = pgTable(
  'email_codes',
  {
    codeHash: text().primaryKey(),
    /** The address that the code was sent to, and that entering it proves. */
    email: text().notNull(),
    /** The one action that the code allows. */
    purpose: text().notNull(),
    isUsed: boolean().notNull().default(false),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [index('email_codes_email_index').on(table.email)],
);

export const attemptCounters = pgTable('attempt_counters', {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: timestamptz().notNull(),
});
