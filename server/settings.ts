import { z } from 'zod';

import { OperatorError } from './operatorError';

export type Environment = Record<string, string | undefined>;

export const httpUrlSetting = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
  .transform((url) => url.replace(/\/+$/, ''));

export const secretSetting = z.string().min(32, 'must have at least 32 characters');

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

export const signingSettingsSchema = z.object({ SIGNING_SECRET: secretSetting });

const addressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function isAddressList(text: string): boolean {
  return text.split(',').every((address) => addressSchema.safeParse(address.trim()).success);
}

export const serverSettingsSchema = z.object({
  ...databaseSettingsSchema.shape,
  ...signingSettingsSchema.shape,
  AGENCY_NAME: z.string().max(80),
  PUBLIC_URL: httpUrlSetting,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
  APP_URL: z.string().endsWith('/', 'must end with "/"').default('ptarmigan://'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TRUSTED_PROXIES: z
    .string()
    .refine(isAddressList, 'must be IP addresses or CIDR ranges, separated by commas')
    .optional(),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().optional(),
});

/** Reads the settings in `schema`. Throws an OperatorError that names every bad setting. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in values
      ? `Setting ${name} is invalid: ${message}.`
      : `Setting ${name} is missing.`;
  });
  throw new OperatorError(lines.join('\n'));
}
