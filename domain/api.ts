import * as v from 'valibot';

/** The body of every non-2xx API response. `message` and `fields` are written for the user. */
export const errorResponseSchema = v.object({
  error: v.object({
    code: v.string(),
    message: v.string(),
    fields: v.optional(v.record(v.string(), v.string())),
  }),
});
export type ErrorResponse = v.InferOutput<typeof errorResponseSchema>;

/** The body of a successful response that carries no data. A captive portal cannot match it. */
export const acknowledgementSchema = v.object({ ok: v.literal(true) });
export type Acknowledgement = v.InferOutput<typeof acknowledgementSchema>;

/** An instant in UTC, such as `2027-01-08T18:30:00.000Z`. */
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp(), v.regex(/T.+Z$/));

/** The response header that carries the server's time, in the format of `timestampSchema`. */
export const SERVER_TIME_HEADER = 'server-time';

/** An ETag is this many hexadecimal digits from the start of its body's SHA-256. */
export const ETAG_LENGTH = 24;
