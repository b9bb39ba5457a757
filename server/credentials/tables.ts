import {
  CREDENTIAL_KINDS,
  type AcceptedReport,
  type Credential,
} from '@ptarmigan/domain/credentials/credential';
import type { ReportDue } from '@ptarmigan/domain/harvests/reportDue';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { customers } from '../customers/tables';
import { selectNumberKey } from '../database/numberKey';

/** The credentials that belong on the revocation list until they expire. */
export const IS_LISTED = sql`(status <> 'active' or validations <> '[]')`;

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
    reportDue: jsonb().$type<ReportDue>(),
    /** In cents. */
    surcharge: integer(),
    signature: jsonb().$type<Credential['signature']>(),
    isPaper: boolean().notNull().default(false),
    validFrom: date().notNull(),
    validTo: date(),
    issueDate: date().notNull(),
    // "expired" is derived from validTo and never stored.
    status: text({ enum: ['active', 'revoked', 'used'] }).notNull(),
    /** True while it is revoked, other than as a refund. */
    barsProduct: boolean().notNull().default(false),
    // Copied from the accepted validations and report, so that a wallet is read without a join.
    validations: jsonb().$type<Credential['validations']>().notNull().default([]),
    acceptedReport: jsonb().$type<AcceptedReport>(),
    serial: text().notNull(),
    signedPayload: text().notNull(),
  },
  (table) => [
    index('credentials_customer_index').on(table.customerId),
    index('credentials_number_key_index').on(selectNumberKey(table.normalizedNumber)),
    index('credentials_listed_valid_to_index').on(table.validTo).where(IS_LISTED),
    index('credentials_listed_serial_index').on(table.serial).where(IS_LISTED),
  ],
);

export type CredentialRow = typeof credentials.$inferSelect;

/** The columns that change after issue without changing the signed code, as they start. */
export const UNUSED_CREDENTIAL: Pick<
  CredentialRow,
  'status' | 'barsProduct' | 'validations' | 'acceptedReport'
> = {
  status: 'active',
  barsProduct: false,
  validations: [],
  acceptedReport: null,
};

export const withdrawnSerials = pgTable(
  'withdrawn_serials',
  { serial: text().primaryKey(), validTo: date() },
  (table) => [index('withdrawn_serials_valid_to_index').on(table.validTo)],
);

export const revocationVersions = pgTable('revocation_versions', {
  number: integer().primaryKey().generatedAlwaysAsIdentity(),
  /** Random, so that a restored database does not mistake a lost version for a new one. */
  cursor: uuid().notNull().defaultRandom().unique('revocation_versions_cursor_unique'),
});

/** Triggers on `credentials` and `withdrawn_serials` add a row whenever a serial's entry may change. */
export const revocationChanges = pgTable(
  'revocation_changes',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    serial: text().notNull(),
    /** Null until the first read of the list after the change has committed. */
    versionNumber: integer(),
  },
  (table) => [index('revocation_changes_version_index').on(table.versionNumber)],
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
