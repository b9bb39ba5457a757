import { CREDENTIAL_KINDS } from '@ptarmigan/domain/credentials/credential';
import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { customers } from '../customers/tables';

export const credentials = pgTable(
  'credentials',
  {
    id: uuid().primaryKey(),
    customerId: uuid()
      .notNull()
      .references(() => customers.id),
    number: text().notNull(),
    normalizedNumber: text().notNull().unique('credentials_number_unique'),
    // The product's details are copied at issue, so a later catalogue does not change them.
    productCode: text().notNull(),
    kind: text({ enum: CREDENTIAL_KINDS }).notNull(),
    type: text().notNull(),
    speciesCodes: text().array().notNull(),
    validFrom: date().notNull(),
    validTo: date(),
    issueDate: date().notNull(),
    // "expired" is derived from validTo and never stored.
    status: text({ enum: ['active', 'revoked', 'used'] }).notNull(),
    serial: text().notNull(),
    signedPayload: text().notNull(),
  },
  (table) => [
    index('credentials_customer_index').on(table.customerId),
    index('credentials_inactive_index')
      .on(table.validTo)
      .where(sql`status <> 'active'`),
  ],
);

export type CredentialRow = typeof credentials.$inferSelect;

export const withdrawnSerials = pgTable(
  'withdrawn_serials',
  { serial: text().primaryKey(), validTo: date() },
  (table) => [index('withdrawn_serials_valid_to_index').on(table.validTo)],
);

export const signingKeys = pgTable('signing_keys', {
  id: text().primaryKey(),
  /** The key with the highest generation signs new codes. */
  generation: integer().generatedAlwaysAsIdentity(),
  /** The raw Ed25519 key in base64url. */
  publicKey: text().notNull(),
  /** PKCS #8 PEM, encrypted under SIGNING_SECRET. */
  encryptedPrivateKey: text().notNull(),
});
