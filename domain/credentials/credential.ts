import * as v from 'valibot';

import { formerPersonSchema } from '../accounts/formerPeople';
import { personSchema } from '../accounts/person';
import { timestampSchema } from '../api';
import { calendarDateSchema } from '../dates/calendarDate';
import { reportDueSchema } from '../harvests/reportDue';
import { OUTCOMES } from '../harvests/reportTerms';
import { integerSchema } from '../schemas';

/** Signed codes store an index into this list: append to it, and never reorder it. */
export const CREDENTIAL_KINDS = [
  'hunting',
  'fishing',
  'trapping',
  'combo',
  'crewmember',
  'lockingTag',
  'permit',
  'harvestTicket',
  'puPermit',
] as const;
export const credentialKindSchema = v.picklist(CREDENTIAL_KINDS);
export type CredentialKind = v.InferOutput<typeof credentialKindSchema>;

const acceptedReportSchema = v.object({
  outcome: v.picklist(OUTCOMES),
  date: calendarDateSchema,
  receivedAt: timestampSchema,
});
export type AcceptedReport = v.InferOutput<typeof acceptedReportSchema>;

export const credentialSchema = v.object({
  id: v.string(),
  userId: v.string(),
  customerId: v.string(),
  kind: credentialKindSchema,
  /** The product code. */
  code: v.string(),
  /** The product name at the time of issue, which screens call the type. */
  type: v.string(),
  year: integerSchema,
  number: v.string(),
  validFrom: calendarDateSchema,
  validTo: v.nullable(calendarDateSchema),
  issueDate: calendarDateSchema,
  permanent: v.boolean(),
  /** The status when the server answered. Use `getCredentialStatus` for the status today. */
  status: v.picklist(['active', 'expired', 'revoked', 'used']),
  /** Only on a revoked one. True if its holder may not order the product again for its term. */
  barsProduct: v.optional(v.boolean()),
  /** A locking tag's own species, or else the only entry of `speciesCodes`, or else null. */
  speciesCode: v.nullable(v.string()),
  speciesCodes: v.array(v.string()),
  /** The holder must carry the paper, and validates that instead. */
  isPaper: v.optional(v.boolean(), false),
  reportDue: v.nullish(reportDueSchema, null),
  /** In cents. The part of the price that the licence must show. */
  surcharge: v.nullish(integerSchema, null),
  /** The name that was signed on its order. Null if it was issued elsewhere. */
  signature: v.nullish(v.object({ name: v.string(), signedAt: timestampSchema }), null),
  /** These two are what has reached the server. `addCredentialUse` adds what the phone holds. */
  validations: v.optional(
    v.array(v.object({ id: v.string(), date: calendarDateSchema, validatedAt: timestampSchema })),
    () => [],
  ),
  acceptedReport: v.nullish(acceptedReportSchema, null),
  signedPayload: v.string(),
  /** Set by the phone, from the response's time header. */
  fetchedAt: timestampSchema,
});
export type Credential = v.InferOutput<typeof credentialSchema>;

export const credentialsResponseSchema = v.object({
  userId: v.string(),
  /** The account's own record, or null if it has none. */
  customerId: v.nullable(v.string()),
  issuer: v.string(),
  /** Everyone whom the account carries: its own record, then the others from the eldest. */
  people: v.array(personSchema),
  /** The records that were taken off the account. */
  removedCustomerIds: v.optional(v.array(v.string()), () => []),
  credentials: v.array(v.omit(credentialSchema, ['fetchedAt'])),
});
export type CredentialsResponse = v.InferOutput<typeof credentialsResponseSchema>;

/** A credential as it arrived, which this version of the app may be unable to read. */
export const rawCredentialSchema = v.looseObject({ id: v.string() });
export type RawCredential = v.InferOutput<typeof rawCredentialSchema>;

/** The response as the phone reads it: each person and credential is parsed later, by itself. */
export const rawCredentialsResponseSchema = v.object({
  ...credentialsResponseSchema.entries,
  /** Missing in a wallet that the first release stored. */
  people: v.optional(v.array(v.unknown())),
  credentials: v.array(rawCredentialSchema),
});

const missingCredentialSchema = v.pick(credentialSchema, ['id', 'customerId', 'type', 'number']);
export type MissingCredential = v.InferOutput<typeof missingCredentialSchema>;

export const walletSnapshotSchema = v.object({
  ...rawCredentialsResponseSchema.entries,
  serverTime: timestampSchema,
  /** What earlier responses held and this one lacks, until the user dismisses it. */
  missingCredentials: v.optional(v.array(missingCredentialSchema)),
  /** Credentials that were revoked while on this phone, until the user dismisses the notice. */
  newlyRevokedIds: v.optional(v.array(v.string())),
  /** People who have left the account, until the user dismisses the notice. */
  formerPeople: v.optional(v.array(formerPersonSchema)),
});
export type WalletSnapshot = v.InferOutput<typeof walletSnapshotSchema>;
