import { isIP, isIPv4 } from 'node:net';

import { numberTextSchema } from '@ptarmigan/domain/schemas';
import * as v from 'valibot';

import { OperatorError } from './operatorError';

export type Environment = Record<string, string | undefined>;

function createUrlSchema(schemePattern: RegExp, message: string): v.GenericSchema<string> {
  return v.pipe(v.string(), v.trim(), v.url(message), v.regex(schemePattern, message));
}

export const httpUrlSetting = v.pipe(
  createUrlSchema(/^https?:\/\//i, 'must be an http:// or https:// URL'),
  v.transform((url) => url.replace(/\/+$/, '')),
);

export const secretSetting = v.pipe(
  v.string(),
  v.minLength(32, 'must have at least 32 characters'),
);

export const databaseSettingsSchema = v.object({
  DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL')),
});

export const signingSettingsSchema = v.object({ SIGNING_SECRET: secretSetting });

function isAddressOrRange(text: string): boolean {
  const [, address = '', prefixLength = '0'] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  return isIP(address) !== 0 && Number(prefixLength) <= (isIPv4(address) ? 32 : 128);
}

function isAddressList(text: string): boolean {
  return text.split(',').every((address) => isAddressOrRange(address.trim()));
}

export const serverSettingsSchema = v.object({
  ...databaseSettingsSchema.entries,
  ...signingSettingsSchema.entries,
  AGENCY_NAME: v.pipe(v.string(), v.maxLength(80)),
  AGENCY_CONTACT: v.optional(v.pipe(v.string(), v.maxLength(200))),
  PUBLIC_URL: httpUrlSetting,
  SMTP_URL: createUrlSchema(/^smtps?:\/\//i, 'must be an smtp:// or smtps:// URL'),
  MAIL_FROM: v.pipe(v.string(), v.includes('@', 'must contain an e-mail address')),
  APP_URL: v.optional(v.pipe(v.string(), v.endsWith('/', 'must end with "/"')), 'ptarmigan://'),
  HOST: v.optional(v.string(), '0.0.0.0'),
  PORT: v.optional(
    v.pipe(numberTextSchema, v.safeInteger(), v.minValue(0), v.maxValue(65_535)),
    '4000',
  ),
  TRUSTED_PROXIES: v.optional(
    v.pipe(
      v.string(),
      v.check(isAddressList, 'must be IP addresses or CIDR ranges, separated by commas'),
    ),
  ),
  REQUESTS_PER_MINUTE: v.optional(v.pipe(numberTextSchema, v.safeInteger(), v.minValue(1))),
});

/** Reads the settings in `schema`. Throws an OperatorError that names every bad setting. */
export function readSettings<Schema extends v.GenericSchema>(
  schema: Schema,
  environment: Environment,
): v.InferOutput<Schema> {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = v.safeParse(schema, values, { abortPipeEarly: true });
  if (result.success) return result.output;

  const lines = result.issues.map(({ path, message }) => {
    const name = String(path?.[0].key);
    return name in values
      ? `Setting ${name} is invalid: ${message}.`
      : `Setting ${name} is missing.`;
  });
  throw new OperatorError(lines.join('\n'));
}
