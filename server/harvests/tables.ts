import { HARVEST_TYPES, SEXES } from '@ptarmigan/domain/harvests/harvest';
import { DISPOSITIONS, OUTCOMES } from '@ptarmigan/domain/harvests/reportTerms';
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

/** The columns of every record that a phone's queue sends. */
const recordColumns = {
  /** The order of arrival, and the cursor for paging. */
  sequence: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  /** The sender. The record belongs to the customer. */
  accountId: uuid()
    .notNull()
    .references(() => accounts.id),
  /** Generated on the phone. */
  id: uuid().notNull(),
  customerId: uuid()
    .notNull()
    .references(() => customers.id),
  /** A voided record keeps its row, so that a resend finds it. */
  disposition: text({ enum: DISPOSITIONS }).notNull().default('accepted'),
  date: date().notNull(),
  receivedAt: timestamptz().notNull(),
};

/** A rejection is not stored, so the same id can be sent again. */
export const harvests = pgTable(
  'harvests',
  {
    ...recordColumns,
    confirmationNumber: text().notNull().unique('harvests_confirmation_number_unique'),
    type: text({ enum: HARVEST_TYPES }).notNull(),
    outcome: text({ enum: OUTCOMES }).notNull().default('harvested'),
    credentialId: uuid().references(() => credentials.id),
    lockingTagId: uuid().references(() => credentials.id),
    species: text().notNull(),
    count: integer().notNull(),
    sex: text({ enum: SEXES }),
    lat: doublePrecision(),
    lon: doublePrecision(),
    accuracyMeters: doublePrecision(),
    areaId: text(),
    water: text().notNull().default(''),
    method: text().notNull(),
    notes: text().notNull(),
  },
  (table) => [
    unique('harvests_id_unique').on(table.customerId, table.id),
    index('harvests_customer_index').on(table.customerId, table.sequence),
  ],
);

export type HarvestRow = typeof harvests.$inferSelect;

export const validations = pgTable(
  'validations',
  {
    ...recordColumns,
    credentialId: uuid()
      .notNull()
      .references(() => credentials.id),
    validatedAt: timestamptz().notNull(),
  },
  (table) => [
    unique('validations_id_unique').on(table.customerId, table.id),
    index('validations_credential_index').on(table.credentialId),
  ],
);

export type ValidationRow = typeof validations.$inferSelect;
