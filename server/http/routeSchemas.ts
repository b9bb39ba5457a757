import type { SwaggerTransform } from '@fastify/swagger';
import { toJsonSchema, type JsonSchema } from '@valibot/to-json-schema';
import type {
  FastifySchema,
  FastifySchemaCompiler,
  FastifySerializerCompiler,
  FastifyTypeProvider,
} from 'fastify';
import * as v from 'valibot';

import { HttpError } from './httpError';

/** Types each route's request and reply from its Valibot schemas. */
export interface ValibotTypeProvider extends FastifyTypeProvider {
  validator: this['schema'] extends v.GenericSchema ? v.InferOutput<this['schema']> : unknown;
  serializer: this['validator'];
}

const MAX_REPORTED_FIELDS = 20;
const REQUEST_PARTS = ['body', 'params', 'querystring'] as const;

function createValidationError(issues: v.GenericIssue[]): HttpError {
  const fields: Record<string, string> = {};
  for (const issue of issues.slice(0, MAX_REPORTED_FIELDS)) {
    fields[issue.path?.map(({ key }) => key).join('/') ?? 'body'] ??= issue.message;
  }
  return new HttpError(400, 'invalid_request', Object.values(fields).join(' '), { fields });
}

export const compileValidator: FastifySchemaCompiler<v.GenericSchema> =
  ({ schema }) =>
  (input: unknown) => {
    const result = v.safeParse(schema, input, { abortPipeEarly: true });
    return result.success
      ? { value: result.output }
      : { error: createValidationError(result.issues) };
  };

/** Checks a response against its schema, and drops undeclared properties. */
export const compileSerializer: FastifySerializerCompiler<v.GenericSchema> =
  ({ schema }) =>
  (body: unknown) => {
    const result = v.safeParse(schema, body, { abortEarly: true });
    if (result.success) return JSON.stringify(result.output);
    // This error is logged, so it names the property and not its value.
    throw new Error(`The response does not fit its schema at ${v.getDotPath(result.issues[0])}.`);
  };

function convertSchema(schema: unknown, typeMode: 'input' | 'output'): JsonSchema {
  // Checks that the converter cannot express in JSON Schema are left out.
  const config = { target: 'draft-2020-12', typeMode, errorMode: 'ignore' } as const;
  return toJsonSchema(schema as v.GenericSchema, config);
}

export const convertRouteToOpenApi: SwaggerTransform = ({ schema, url }) => {
  const jsonSchemas: FastifySchema = { ...schema };
  for (const part of REQUEST_PARTS) jsonSchemas[part] &&= convertSchema(jsonSchemas[part], 'input');
  jsonSchemas.response &&= Object.fromEntries(
    Object.entries(jsonSchemas.response).map(([statusCode, responseSchema]) => [
      statusCode,
      convertSchema(responseSchema, 'output'),
    ]),
  );
  return { schema: jsonSchemas, url };
};
