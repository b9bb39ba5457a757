import { z } from 'zod';

/**
 * Checks a response against its schema and drops undeclared properties. The type provider's own
 * serializer uses `z.encode`, which Zod cannot compile and which is several times slower.
 */
export function compileSerializer({ schema }: { schema: z.ZodType }): (body: unknown) => string {
  const compiledSchema = z.compile(schema);
  return (body) => JSON.stringify(compiledSchema.parse(body));
}
