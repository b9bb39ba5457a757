import { readFile } from 'node:fs/promises';

import * as v from 'valibot';

import { OperatorError } from '../operatorError';
import { formatIssue } from '../schemaErrors';
import { assertReadableFile, normalizeKey } from './inputFile';
import { suggestName } from './suggestName';

/** An object schema ignores unknown properties, and a strict one refuses them. */
type ObjectSchema =
  v.ObjectSchema<v.ObjectEntries, undefined> | v.StrictObjectSchema<v.ObjectEntries, undefined>;

const MAX_FILE_MEGABYTES = 500;

export async function readJsonFile(filePath: string): Promise<unknown> {
  await assertReadableFile(filePath, MAX_FILE_MEGABYTES);
  const bytes = await readFile(filePath);
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)) as unknown;
  } catch (error) {
    throw new OperatorError(`${filePath}: the file is not UTF-8 JSON. ${String(error)}`);
  }
}

function assertKnownProperties(value: object, knownNames: string[], location: string): void {
  const knownKeys = knownNames.map(normalizeKey);
  const name = Object.keys(value).find((candidate) => !knownKeys.includes(normalizeKey(candidate)));
  if (name === undefined) return;
  const hint = suggestName(name, knownNames) || ` Expected one of: ${knownNames.join(', ')}.`;
  throw new OperatorError(`${location}: "${name}" is not a known property.${hint}`);
}

/**
 * Parses one JSON object, matching its property names to the schema's whatever their case.
 * `location` starts the error message, for example `sections.json, item 3`.
 */
export function parseJsonObject<Schema extends ObjectSchema>(
  value: unknown,
  schema: Schema,
  location: string,
): v.InferOutput<Schema> {
  if (typeof value !== 'object' || value === null) {
    throw new OperatorError(`${location}: expected an object.`);
  }
  if (schema.type === 'strict_object') {
    assertKnownProperties(value, Object.keys(schema.entries), location);
  }
  const valuesByKey = new Map<string, unknown>(
    Object.entries(value).map(([name, propertyValue]) => [normalizeKey(name), propertyValue]),
  );
  const properties = Object.keys(schema.entries).map((name) => [
    name,
    valuesByKey.get(normalizeKey(name)),
  ]);

  const result = v.safeParse(schema, Object.fromEntries(properties), { message: formatIssue });
  if (result.success) return result.output;
  const causes = result.issues
    .slice(0, 5)
    .map((issue) => `${location}, property ${v.getDotPath(issue)}: ${issue.message}`);
  throw new OperatorError(causes.join('\n'));
}

export interface JsonItem<Value> {
  value: Value;
  filePath: string;
  /** For error messages, for example `sections.json, item 3`. */
  location: string;
}

/** Reads files that each hold an array of objects. */
export async function readJsonItems<Schema extends ObjectSchema>(
  filePaths: string[],
  schema: Schema,
): Promise<JsonItem<v.InferOutput<Schema>>[]> {
  const items: JsonItem<v.InferOutput<Schema>>[] = [];
  for (const filePath of filePaths) {
    const document = await readJsonFile(filePath);
    if (!Array.isArray(document)) throw new OperatorError(`${filePath}: expected a JSON array.`);
    for (const [index, element] of document.entries()) {
      const location = `${filePath}, item ${index + 1}`;
      items.push({ value: parseJsonObject(element, schema, location), filePath, location });
    }
  }
  return items;
}
