import { z } from 'zod';

import { timestampSchema } from '../api';
import { calendarDateSchema } from '../dates/calendarDate';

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
export const credentialKindSchema = z.enum(CREDENTIAL_KINDS);
export type CredentialKind = z.infer<typeof credentialKindSchema>;

export const credentialSchema = z.object({
  id: z.string(),
  userId: z.string(),
  kind: credentialKindSchema,
  /** The product code. */
  code: z.string(),
  /** The product name at the time of issue, which screens call the type. */
  type: z.string(),
  year: z.int(),
  number: z.string(),
  validFrom: calendarDateSchema,
  validTo: calendarDateSchema.nullable(),
  issueDate: calendarDateSchema,
  permanent: z.boolean(),
  /** The status when the server answered. Use `getCredentialStatus` for the status today. */
  status: z.enum(['active', 'expired', 'revoked', 'used']),
  /** A locking tag's own species, or else the only entry of `speciesCodes`, or else null. */
  speciesCode: z.string().nullable(),
  speciesCodes: z.array(z.string()),
  signedPayload: z.string(),
  fetchedAt: timestampSchema,
});
export type Credential = z.infer<typeof credentialSchema>;

export const credentialsResponseSchema = z.object({
  userId: z.string(),
  /** Null if the account is not linked, in which case `credentials` is empty. */
  customerId: z.string().nullable(),
  issuer: z.string(),
  serverTime: timestampSchema,
  credentials: z.array(credentialSchema),
});
export type CredentialsResponse = z.infer<typeof credentialsResponseSchema>;
