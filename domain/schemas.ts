import * as v from 'valibot';

/** `v.number()` alone accepts Infinity, which JSON such as `1e999` parses to. */
export const finiteNumberSchema = v.pipe(v.number(), v.finite());
export const integerSchema = v.pipe(v.number(), v.safeInteger());
export const uuidSchema = v.pipe(v.string(), v.uuid());

/** A number in a URL, a form or an environment variable. */
export const numberTextSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty(),
  v.toNumber(),
  v.finite(),
);

export function parseOrNull<Value>(
  schema: v.GenericSchema<unknown, Value>,
  input: unknown,
): Value | null {
  const result = v.safeParse(schema, input, { abortEarly: true });
  return result.success ? result.output : null;
}
