import { z } from 'zod';

import { parseDateText } from '../dates/parseDateText';
import { foldText, normalizeIdentifier } from '../text/normalize';
import { residencySchema } from './user';

export const EMAIL_CODE_LENGTH = 8;
export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 200;
const MAX_NAME_LENGTH = 120;
const MAX_IDENTIFIER_LENGTH = 40;

const EMAIL_MESSAGE = 'Enter an email address, such as name@example.com.';

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

const passwordSchema = z
  .string('Enter your password.')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

// Control, zero-width and direction characters could disguise the text that an officer reads.
const noHiddenCharacters = z.regex(
  /^[^\u0000-\u001f\u007f\u00ad\u200b\u202a-\u202e\u2060\u2066-\u2069]*$/,
  'Remove the hidden characters.',
);

export const personNameSchema = z
  .string('Enter your full name.')
  .overwrite((name) => name.normalize('NFC').replace(/\s+/g, ' ').trim())
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`)
  .refine((name) => foldText(name) !== '', 'Enter your full name.')
  .check(noHiddenCharacters);

/** A licence, customer or permanent ID number, as printed. */
export const identifierSchema = z
  .string('Enter the number.')
  .trim()
  .max(MAX_IDENTIFIER_LENGTH, `Use at most ${MAX_IDENTIFIER_LENGTH} characters.`)
  .refine((identifier) => normalizeIdentifier(identifier) !== '', 'Enter the number.')
  .refine(
    (identifier) => !/^\d([.,]\d+)?E\+\d+$/i.test(identifier),
    'A spreadsheet has rounded this number. Use all of its digits, formatted as text.',
  )
  .check(noHiddenCharacters);

const BIRTH_DATE_MESSAGE = 'Enter your date of birth as month, day and year, such as 04/23/1985.';

const birthDateSchema = z
  .string(BIRTH_DATE_MESSAGE)
  .max(40, BIRTH_DATE_MESSAGE)
  .transform((text) => parseDateText(text, 'monthFirst'))
  .pipe(z.string(BIRTH_DATE_MESSAGE));

export const signInRequestSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password.'),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

/** Both flows mail a code to `/auth/<purpose>`, then take it at `/auth/<purpose>/confirm`. */
export const EMAIL_CODE_PURPOSES = ['register', 'reset'] as const;
export type EmailCodePurpose = (typeof EMAIL_CODE_PURPOSES)[number];

export const emailCodeRequestSchema = z.object({ email: emailSchema });

const CODE_MESSAGE = `Enter the ${EMAIL_CODE_LENGTH}-digit code from the email.`;

export const confirmEmailCodeRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string(CODE_MESSAGE)
    .overwrite(normalizeIdentifier)
    .length(EMAIL_CODE_LENGTH, CODE_MESSAGE),
  password: passwordSchema.min(
    MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  ),
});
export type ConfirmEmailCodeRequest = z.infer<typeof confirmEmailCodeRequestSchema>;

export const linkRequestSchema = z.object({ dob: birthDateSchema, number: identifierSchema });
export type LinkRequest = z.infer<typeof linkRequestSchema>;

export const newCustomerRequestSchema = z.object({
  name: personNameSchema,
  dob: birthDateSchema,
  residency: residencySchema,
});
export type NewCustomerRequest = z.infer<typeof newCustomerRequestSchema>;
