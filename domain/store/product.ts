import { z } from 'zod';

import { residencySchema } from '../accounts/user';
import { credentialKindSchema, type CredentialKind } from '../credentials/credential';
import { termSchema } from './term';

/** What a licence or stamp lets its holder do. */
const privilegeSchema = z.enum([
  'bigGame',
  'smallGame',
  'trapping',
  'fishing',
  'kingSalmon',
  'crew',
]);
export type Privilege = z.infer<typeof privilegeSchema>;

/** The privileges of a product whose catalogue row lists none. */
export const DEFAULT_PRIVILEGES: Partial<Record<CredentialKind, Privilege[]>> = {
  hunting: ['bigGame', 'smallGame'],
  fishing: ['fishing'],
  trapping: ['trapping'],
  crewmember: ['crew'],
};

export const productSchema = z.object({
  /** The product code. */
  id: z.string(),
  kind: credentialKindSchema,
  name: z.string(),
  price: z.int().describe('In cents.'),
  currency: z.literal('USD'),
  /** The calendar or regulatory year that a purchase today belongs to. */
  year: z.int(),
  requiresResidencyYears: z.int().nullable(),
  zeroCostEligible: z.boolean(),
  term: termSchema,
  /** A locking tag lists its own species first. */
  speciesCodes: z.array(z.string()),
  /** Who may buy it. */
  residencies: z.array(residencySchema),
  minAge: z.int().nullable(),
  maxAge: z.int().nullable(),
  /** The permanent card that the buyer's customer record must have. */
  permanentType: z.enum(['senior', 'veteran']).nullable(),
  privileges: z.array(privilegeSchema),
  requiredPrivilege: privilegeSchema.nullable(),
  /** The most in a year, or the most unused locking tags. Null if only `privileges` limit it. */
  limit: z.int().nullable(),
  notes: z.string().nullable(),
  /** The citation and date of the fee. */
  source: z.string().nullable(),
});
export type Product = z.infer<typeof productSchema>;

export const productsResponseSchema = z.object({ products: z.array(productSchema) });
