import { z } from 'zod';

import { identifierSchema, personNameSchema } from '../accounts/requests';
import { residencySchema } from '../accounts/user';
import { calendarDateSchema } from '../dates/calendarDate';
import type { Product } from './product';

const MAX_ITEM_COUNT = 30;
const MAX_PRODUCT_ID_LENGTH = 40;
const YEARS_MESSAGE = 'Enter a whole number of years, such as 12.';

const residencyYearsSchema = z.int(YEARS_MESSAGE).min(0, YEARS_MESSAGE).max(130, YEARS_MESSAGE);

const requestItemSchema = z.object({
  productId: z.string().max(MAX_PRODUCT_ID_LENGTH),
  startDate: calendarDateSchema.nullish(),
});

export const orderRequestSchema = z.object({
  id: z.uuid('The order id must be a UUID.'),
  items: z
    .array(requestItemSchema)
    .min(1, 'Your cart is empty.')
    .max(MAX_ITEM_COUNT, `An order can hold at most ${MAX_ITEM_COUNT} items.`),
  residency: residencySchema,
  residencyYears: residencyYearsSchema.nullish(),
  permanentId: identifierSchema.nullish(),
  signature: personNameSchema,
});
export type OrderRequest = z.infer<typeof orderRequestSchema>;

export const eligibilityRequestSchema = orderRequestSchema
  .omit({ id: true })
  .partial({ signature: true });
export type EligibilityRequest = z.infer<typeof eligibilityRequestSchema>;

const typedYearsSchema = z
  .string()
  .trim()
  .regex(/^\d+$/, YEARS_MESSAGE)
  .transform(Number)
  .pipe(residencyYearsSchema);
const hiddenFieldSchema = z.string().transform(() => null);

const commonFormSchema = orderRequestSchema
  .pick({ residency: true, signature: true })
  .extend({ startDate: calendarDateSchema, quantity: z.string().transform(Number) });

export type DetailsFormInput = z.input<typeof commonFormSchema> & {
  residencyYears: string;
  permanentId: string;
};
export type DetailsFormOutput = z.output<typeof commonFormSchema> & {
  residencyYears: number | null;
  permanentId: string | null;
};

/** The request's rules, for typed text. A field that `product` does not need parses as null. */
export function createDetailsFormSchema(
  product: Product,
): z.ZodType<DetailsFormOutput, DetailsFormInput> {
  return commonFormSchema.extend({
    residencyYears: product.requiresResidencyYears ? typedYearsSchema : hiddenFieldSchema,
    permanentId: product.permanentType ? identifierSchema : hiddenFieldSchema,
  });
}
