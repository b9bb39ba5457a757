import type { SwaggerTransform } from '@fastify/swagger';
import { toJsonSchema, type JsonSchema, type OverrideActionContext } from '@valibot/to-json-schema';
import type {
  FastifySchema,
  FastifySchemaCompiler,
  FastifySerializerCompiler,
  FastifyTypeProvider,
} from 'fastify';
import * as v from 'valibot';

import { formatIssue, parseResponse } from '../schemaErrors';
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
  const message = [...new Set(Object.values(fields))].join(' ');
  return new HttpError(400, 'invalid_request', message, { fields });
}

export const compileValidator: FastifySchemaCompiler<v.GenericSchema> =
  ({ schema }) =>
  (input: unknown) => {
    const result = v.safeParse(schema, input, { abortPipeEarly: true, message: formatIssue });
    return result.success
      ? { value: result.output }
      : { error: createValidationError(result.issues) };
  };

/** Checks a response against its schema, and drops undeclared properties. */
export const compileSerializer: FastifySerializerCompiler<v.GenericSchema> =
  ({ schema }) =>
  (body: unknown) =>
    JSON.stringify(parseResponse(schema, body));

// JSON Schema counts lengths in code points, but the converter does not know these actions.
function convertCodePointLimit({
  valibotAction,
  jsonSchema,
}: OverrideActionContext): JsonSchema | undefined {
  const { type, requirement } = valibotAction as { type: string; requirement?: number };
  if (type === 'min_code_points') return { ...jsonSchema, minLength: requirement };
  if (type === 'max_code_points') return { ...jsonSchema, maxLength: requirement };
  return undefined;
}

function convertSchema(schema: unknown): JsonSchema {
  return toJsonSchema(schema as v.GenericSchema, {
    target: 'draft-2020-12',
    // Custom checks and transformations have no equivalent, and are left out.
    errorMode: 'ignore',
    overrideAction: convertCodePointLimit,
  });
}

export const convertRouteToOpenApi: SwaggerTransform = ({ schema, url }) => {
  const jsonSchemas: FastifySchema = { ...schema };
  for (const part of REQUEST_PARTS) jsonSchemas[part] &&= convertSchema(jsonSchemas[part]);
  jsonSchemas.response &&= Object.fromEntries(
    Object.entries(jsonSchemas.response).map(([statusCode, responseSchema]) => [
      statusCode,
      convertSchema(responseSchema),
    ]),
  );
  return { schema: jsonSchemas, url };
};
