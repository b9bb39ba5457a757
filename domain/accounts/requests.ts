import * as v from 'valibot';

import { parseDateText } from '../dates/parseDateText';
import { foldText, normalizeIdentifier } from '../text/normalize';
import type { AccessRole } from './person';
import { residencySchema } from './user';

const EMAIL_CODE_LENGTH = 12;
export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 200;
const MAX_NAME_LENGTH = 120;
const MAX_IDENTIFIER_LENGTH = 40;

const EMAIL_MESSAGE = 'Enter an email address, such as name@example.com.';

export const emailSchema = v.pipe(
  v.string(EMAIL_MESSAGE),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254, EMAIL_MESSAGE),
  // `v.email` refuses an apostrophe, and `v.rfcEmail` alone accepts `a..b`, `a%b` and `@host`.
  v.rfcEmail(EMAIL_MESSAGE),
  v.regex(/^[\w'+-]+(\.[\w'+-]+)*@.+\.[a-z]{2,}$/, EMAIL_MESSAGE),
);

const passwordSchema = v.pipe(
  v.string('Enter your password.'),
  v.maxCodePoints(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`),
);

// Control, zero-width and direction characters could disguise the text that an officer reads.
const noHiddenCharacters = v.regex<string, string>(
  /^[^\u0000-\u001f\u007f\u00ad\u200b\u202a-\u202e\u2060\u2066-\u2069]*$/,
  'Remove the hidden characters.',
);

export const personNameSchema = v.pipe(
  v.string('Enter the full name.'),
  v.transform((name) => name.normalize('NFC').replace(/\s+/g, ' ').trim()),
  v.maxCodePoints(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
  v.check((name) => foldText(name) !== '', 'Enter the full name.'),
  noHiddenCharacters,
);

/** A licence, customer or permanent ID number, as printed. */
export const identifierSchema = v.pipe(
  v.string('Enter the number.'),
  v.trim(),
  v.maxCodePoints(MAX_IDENTIFIER_LENGTH, `Use at most ${MAX_IDENTIFIER_LENGTH} characters.`),
  v.check((identifier) => normalizeIdentifier(identifier) !== '', 'Enter the number.'),
  v.check(
    (identifier) => !/^\d([.,]\d+)?E\+\d+$/i.test(identifier),
    'A spreadsheet has rounded this number. Use all of its digits, formatted as text.',
  ),
  noHiddenCharacters,
);

const BIRTH_DATE_MESSAGE = 'Enter the date of birth as month, day and year, such as 04/23/1985.';

const birthDateSchema = v.pipe(
  v.string(BIRTH_DATE_MESSAGE),
  v.maxLength(40, BIRTH_DATE_MESSAGE),
  v.transform((text) => parseDateText(text, 'monthFirst')),
  v.string(BIRTH_DATE_MESSAGE),
);

export const signInRequestSchema = v.object({
  email: emailSchema,
  password: v.pipe(passwordSchema, v.minLength(1, 'Enter your password.')),
  /** From this phone's last sign-in. */
  phoneKey: v.optional(v.pipe(v.string(), v.maxLength(100))),
});
export type SignInRequest = v.InferOutput<typeof signInRequestSchema>;

/** A phone that signs out offline keeps only its token's digest, which can do nothing else. */
export const signOutRequestSchema = v.object({
  tokenSha256: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)),
});

/** Both flows mail a code to `/auth/<purpose>`, then take it at `/auth/<purpose>/confirm`. */
export const EMAIL_CODE_PURPOSES = ['register', 'reset'] as const;
export type EmailCodePurpose = (typeof EMAIL_CODE_PURPOSES)[number];

export const emailCodeRequestSchema = v.object({ email: emailSchema });

const CODE_MESSAGE = `Enter the ${EMAIL_CODE_LENGTH} letters and digits of the code in the email.`;

const emailCodeSchema = v.pipe(
  v.string(CODE_MESSAGE),
  v.transform(normalizeIdentifier),
  v.length(EMAIL_CODE_LENGTH, CODE_MESSAGE),
);

export const confirmEmailCodeRequestSchema = v.object({
  email: emailSchema,
  code: emailCodeSchema,
  password: v.pipe(
    passwordSchema,
    v.minCodePoints(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
  ),
});
export type ConfirmEmailCodeRequest = v.InferOutput<typeof confirmEmailCodeRequestSchema>;

/** The routes that give an account each role, on an existing record or a new one. */
export const LINK_PATHS: Record<AccessRole, { existing: string; new: string }> = {
  holder: { existing: '/auth/link', new: '/auth/customer' },
  carrier: { existing: '/people', new: '/people/new' },
};

export const linkRequestSchema = v.object({
  dob: birthDateSchema,
  number: identifierSchema,
  /** Mailed by an earlier request that was refused with `code_required`. */
  code: v.optional(emailCodeSchema),
});
export type LinkRequest = v.InferOutput<typeof linkRequestSchema>;

export const newCustomerRequestSchema = v.object({
  name: personNameSchema,
  dob: birthDateSchema,
  residency: residencySchema,
  /** Answers `similar_customer`: the record with this surname and birth date is someone else's. */
  isDifferentPerson: v.optional(v.boolean()),
});
export type NewCustomerRequest = v.InferOutput<typeof newCustomerRequestSchema>;
