import * as v from 'valibot';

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
  /** A locking tag's own species, or else the only entry of `speciesCodes`, or else null. */
  speciesCode: v.nullable(v.string()),
  speciesCodes: v.array(v.string()),
  /** The holder must carry the paper, and validates that instead. */
  isPaper: v.optional(v.boolean(), false),
  reportDue: v.nullish(reportDueSchema, null),
  /** These two are what has reached the server. `addCredentialUse` adds what the phone holds. */
  validations: v.optional(
    v.array(v.object({ id: v.string(), date: calendarDateSchema, validatedAt: timestampSchema })),
    () => [],
  ),
  acceptedReport: v.nullish(acceptedReportSchema, null),
  signedPayload: v.string(),
  fetchedAt: timestampSchema,
});
export type Credential = v.InferOutput<typeof credentialSchema>;

export const credentialsResponseSchema = v.object({
  userId: v.string(),
  /** Null if the account is not linked, in which case `credentials` is empty. */
  customerId: v.nullable(v.string()),
  issuer: v.string(),
  serverTime: timestampSchema,
  credentials: v.array(credentialSchema),
});
export type CredentialsResponse = v.InferOutput<typeof credentialsResponseSchema>;
