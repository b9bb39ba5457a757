import * as v from 'valibot';

import { residencySchema } from '../accounts/user';
import { credentialKindSchema, type CredentialKind } from '../credentials/credential';
import { reportDueRuleSchema } from '../harvests/reportDue';
import { integerSchema } from '../schemas';
import { termSchema } from './term';

/** What a licence or stamp lets its holder do. */
const privilegeSchema = v.picklist([
  'bigGame',
  'smallGame',
  'trapping',
  'fishing',
  'kingSalmon',
  'crew',
]);
export type Privilege = v.InferOutput<typeof privilegeSchema>;

/** The privileges of a product whose catalogue row lists none. */
export const DEFAULT_PRIVILEGES: Partial<Record<CredentialKind, Privilege[]>> = {
  hunting: ['bigGame', 'smallGame'],
  fishing: ['fishing'],
  trapping: ['trapping'],
  crewmember: ['crew'],
};

export const productSchema = v.object({
  /** The product code. */
  id: v.string(),
  kind: credentialKindSchema,
  name: v.string(),
  price: v.pipe(integerSchema, v.description('In cents.')),
  surcharge: v.nullish(v.pipe(integerSchema, v.description('In cents, and included in price.'))),
  currency: v.literal('USD'),
  /** The calendar or regulatory year that a purchase today belongs to. */
  year: integerSchema,
  requiresResidencyYears: v.nullable(integerSchema),
  zeroCostEligible: v.boolean(),
  term: termSchema,
  /** A locking tag lists its own species first. */
  speciesCodes: v.array(v.string()),
  /** Who may buy it. */
  residencies: v.array(residencySchema),
  minAge: v.nullable(integerSchema),
  maxAge: v.nullable(integerSchema),
  /** The permanent card that the buyer's customer record must have. */
  permanentType: v.nullable(v.picklist(['senior', 'veteran'])),
  privileges: v.array(privilegeSchema),
  requiredPrivilege: v.nullable(privilegeSchema),
  /** The most in a year, or the most unused locking tags. Null if only `privileges` limit it. */
  limit: v.nullable(integerSchema),
  reportDue: v.nullish(reportDueRuleSchema),
  notes: v.nullable(v.string()),
  /** The citation and date of the fee. */
  source: v.nullable(v.string()),
});
export type Product = v.InferOutput<typeof productSchema>;

export const productsResponseSchema = v.object({ products: v.array(productSchema) });

/** The response as the phone reads it: each product is parsed later, by itself. */
export const rawProductsResponseSchema = v.object({ products: v.array(v.unknown()) });
