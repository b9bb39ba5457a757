import * as v from 'valibot';

const MAX_MESSAGE_LENGTH = 200;

/** For issues without a message of their own. Valibot's default quotes a value of any length. */
export function formatIssue({ input, message }: v.GenericIssue): string {
  return input === undefined ? 'A value is missing.' : `${message.slice(0, MAX_MESSAGE_LENGTH)}.`;
}

/** Like `v.parse`, but its error names the property and not the value, so it can be logged. */
export function parseResponse<Value>(
  schema: v.GenericSchema<unknown, Value>,
  body: unknown,
): Value {
  const result = v.safeParse(schema, body, { abortEarly: true });
  if (result.success) return result.output;
  const path = v.getDotPath(result.issues[0]) ?? 'its root';
  throw new Error(`The response does not fit its schema at ${path}.`);
}
