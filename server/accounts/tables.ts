import { EMAIL_CODE_PURPOSES } from '@ptarmigan/domain/accounts/requests';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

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
    email: text().notNull(),
    purpose: text({ enum: EMAIL_CODE_PURPOSES }).notNull(),
    codeHash: text().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ columns: [table.email, table.purpose] })],
);

export const attemptCounters = pgTable('attempt_counters', {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: timestamptz().notNull(),
});
