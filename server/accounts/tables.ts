import { EMAIL_CODE_PURPOSES } from '@ptarmigan/domain/accounts/requests';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { customers } from '../customers/tables';
import { timestamptz } from '../database/columns';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  customerId: uuid()
    .unique('accounts_customer_unique')
    .references(() => customers.id),
  linkedAt: timestamptz(),
});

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
