import { RESIDENCIES } from '@ptarmigan/domain/accounts/user';
import { CREDENTIAL_KINDS } from '@ptarmigan/domain/credentials/credential';
import type { ReportDueRule } from '@ptarmigan/domain/harvests/reportDue';
import type { Privilege } from '@ptarmigan/domain/store/product';
import type { Term } from '@ptarmigan/domain/store/term';
import { boolean, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

export const products = pgTable('products', {
  /** In upper case. */
  code: text().primaryKey(),
  /** The store lists products in the order in which they were first imported. */
  sortIndex: integer().notNull(),
  name: text().notNull(),
  kind: text({ enum: CREDENTIAL_KINDS }).notNull(),
  /** In cents. */
  price: integer().notNull(),
  /** In cents, and included in `price`. */
  surcharge: integer(),
  term: jsonb().$type<Term>().notNull(),
  speciesCodes: text().array().notNull(),
  residencies: text({ enum: RESIDENCIES }).array().notNull(),
  requiresResidencyYears: integer(),
  minAge: integer(),
  maxAge: integer(),
  permanentType: text({ enum: ['senior', 'veteran'] }),
  privileges: text().array().$type<Privilege[]>().notNull(),
  requiredPrivilege: text().$type<Privilege>(),
  limit: integer(),
  reportDue: jsonb().$type<ReportDueRule>(),
  isOnSale: boolean().notNull(),
  notes: text(),
  source: text(),
});

export type ProductRow = typeof products.$inferSelect;
