import * as v from 'valibot';

import { identifierSchema, personNameSchema } from '../accounts/requests';
import { residencySchema } from '../accounts/user';
import { calendarDateSchema } from '../dates/calendarDate';
import { integerSchema, uuidSchema } from '../schemas';
import type { Product } from './product';

const MAX_ITEM_COUNT = 30;
const MAX_PRODUCT_ID_LENGTH = 40;
const YEARS_MESSAGE = 'Enter a whole number of years, such as 12.';

const residencyYearsSchema = v.pipe(
  v.number(YEARS_MESSAGE),
  v.safeInteger(YEARS_MESSAGE),
  v.minValue(0, YEARS_MESSAGE),
  v.maxValue(130, YEARS_MESSAGE),
);

const requestItemSchema = v.object({
  productId: v.pipe(v.string(), v.maxLength(MAX_PRODUCT_ID_LENGTH)),
  startDate: v.nullish(calendarDateSchema),
});

export const orderRequestSchema = v.object({
  id: v.pipe(v.string(), v.uuid('The order id must be a UUID.')),
  /** Defaults to the account's own record. */
  customerId: v.optional(uuidSchema),
  items: v.pipe(
    // Otherwise a list of thousands would get an issue for each item before its length is checked.
    v.config(v.array(requestItemSchema), { abortEarly: true }),
    v.minLength(1, 'Your cart is empty.'),
    v.maxLength(MAX_ITEM_COUNT, `An order can hold at most ${MAX_ITEM_COUNT} items.`),
  ),
  /** The total in cents that the buyer was shown. An order for any other is refused. */
  expectedTotal: v.optional(integerSchema),
  residency: residencySchema,
  residencyYears: v.nullish(residencyYearsSchema),
  permanentId: v.nullish(identifierSchema),
  signature: personNameSchema,
});
export type OrderRequest = v.InferOutput<typeof orderRequestSchema>;

export const eligibilityRequestSchema = v.partial(v.omit(orderRequestSchema, ['id']), [
  'signature',
]);
export type EligibilityRequest = v.InferOutput<typeof eligibilityRequestSchema>;

const typedYearsSchema = v.pipe(
  v.string(),
  v.trim(),
  v.regex(/^\d+$/, YEARS_MESSAGE),
  v.transform(Number),
  residencyYearsSchema,
);
const hiddenFieldSchema = v.pipe(
  v.string(),
  v.transform(() => null),
);

const commonFormSchema = v.object({
  residency: residencySchema,
  signature: personNameSchema,
  startDate: calendarDateSchema,
  quantity: v.pipe(v.string(), v.transform(Number)),
});

export type DetailsFormInput = v.InferInput<typeof commonFormSchema> & {
  residencyYears: string;
  permanentId: string;
};
export type DetailsFormOutput = v.InferOutput<typeof commonFormSchema> & {
  residencyYears: number | null;
  permanentId: string | null;
};

/** The request's rules, for typed text. A field that `product` does not need parses as null. */
export function createDetailsFormSchema(
  product: Product,
): v.GenericSchema<DetailsFormInput, DetailsFormOutput> {
  return v.object({
    ...commonFormSchema.entries,
    residencyYears: product.requiresResidencyYears ? typedYearsSchema : hiddenFieldSchema,
    permanentId: product.permanentType ? identifierSchema : hiddenFieldSchema,
  });
}
