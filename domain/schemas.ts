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

export interface ParsedItems<Item, Input = unknown> {
  items: Item[];
  /** The inputs that fail the schema, unchanged. A newer version of the app may read them. */
  unknownItems: Input[];
}

/** Parses each of `inputs` by itself, so that an item from a newer server blocks no other. */
export function parseItems<Item, Input>(
  itemSchema: v.GenericSchema<unknown, Item>,
  inputs: readonly Input[],
): ParsedItems<Item, Input> {
  const parsed: ParsedItems<Item, Input> = { items: [], unknownItems: [] };
  for (const input of inputs) {
    const item = parseOrNull(itemSchema, input);
    if (item === null) parsed.unknownItems.push(input);
    else parsed.items.push(item);
  }
  return parsed;
}
