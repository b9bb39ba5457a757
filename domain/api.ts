import { z } from 'zod';

/** The body of every non-2xx API response. `message` and `fields` are written for the user. */
export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** The body of a successful response that carries no data. A captive portal cannot match it. */
export const acknowledgementSchema = z.object({ ok: z.literal(true) });
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;

/** An instant in UTC, such as `2027-01-08T18:30:00.000Z`. */
export const timestampSchema = z.iso.datetime();
