/** Returns a getter that calls `createValue` the first time, and returns that value every time. */
export function createOnDemand<Value extends object>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
