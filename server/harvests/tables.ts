import { HARVEST_TYPES, SEXES } from '@ptarmigan/domain/harvests/harvest';
import {
  bigint,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { accounts } from '../accounts/tables';
import { credentials } from '../credentials/tables';
import { customers } from '../customers/tables';
import { timestamptz } from '../database/columns';

/** Accepted harvests. A rejection is not stored, so the same id can be sent again. */
export const harvests = pgTable(
  'harvests',
  {
    /** The order of acceptance, and the cursor for paging. */
    sequence: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    /** Generated on the phone. */
    id: uuid().notNull(),
    customerId: uuid()
      .notNull()
      .references(() => customers.id),
    confirmationNumber: text().notNull().unique('harvests_confirmation_number_unique'),
    type: text({ enum: HARVEST_TYPES }).notNull(),
    credentialId: uuid().references(() => credentials.id),
    lockingTagId: uuid().references(() => credentials.id),
    species: text().notNull(),
    date: date().notNull(),
    count: integer().notNull(),
    sex: text({ enum: SEXES }),
    lat: doublePrecision(),
    lon: doublePrecision(),
    areaId: text(),
    method: text().notNull(),
    notes: text().notNull(),
    receivedAt: timestamptz().notNull(),
  },
  (table) => [
    unique('harvests_id_unique').on(table.accountId, table.id),
    index('harvests_account_index').on(table.accountId, table.sequence),
  ],
);

export type HarvestRow = typeof harvests.$inferSelect;
