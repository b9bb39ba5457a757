import { RESIDENCIES } from '@ptarmigan/domain/accounts/user';
import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { selectNumberKey } from '../database/numberKey';

export const customers = pgTable(
  'customers',
  {
    id: uuid().primaryKey().defaultRandom(),
    number: text().notNull(),
    normalizedNumber: text().notNull().unique('customers_number_unique'),
    name: text().notNull(),
    dob: date().notNull(),
    residency: text({ enum: RESIDENCIES }).notNull(),
    email: text(),
    permanentId: text(),
    permanentType: text({ enum: ['senior', 'veteran'] }),
    permanentIssueDate: date(),
    /** A record that was `started` in the app can be corrected or `dropped` while it is empty. */
    status: text({ enum: ['imported', 'started', 'dropped'] })
      .notNull()
      .default('imported'),
  },
  (table) => [
    index('customers_dob_index').on(table.dob),
    index('customers_number_key_index').on(selectNumberKey(table.normalizedNumber)),
  ],
);

export type Customer = typeof customers.$inferSelect;
