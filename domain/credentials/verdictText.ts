import { formatDate } from '../dates/calendarDate';
import { isSingleUse } from '../harvests/harvest';
import { CREDENTIAL_STATUS_LABELS } from './status';
import type { Verification } from './verifyCode';

interface VerdictText {
  label: string;
  explanation: string;
}

/** What an officer reads on the verification page, and an operator from `admin verify`. */
export const VERDICT_TEXTS: Record<Verification['verdict'], VerdictText> = {
  active: {
    label: CREDENTIAL_STATUS_LABELS.active,
    explanation: 'Compare the name and date of birth with the holder’s ID.',
  },
  notYetValid: {
    label: CREDENTIAL_STATUS_LABELS.notYetValid,
    explanation: 'The code is genuine, but its first day has not come.',
  },
  expired: {
    label: CREDENTIAL_STATUS_LABELS.expired,
    explanation: 'The code is genuine, but its last day has passed.',
  },
  used: {
    label: CREDENTIAL_STATUS_LABELS.used,
    explanation: 'Its report has been filed. It does not cover another animal.',
  },
  revoked: {
    label: CREDENTIAL_STATUS_LABELS.revoked,
    explanation: 'The code is genuine, but the agency has revoked it.',
  },
  withdrawn: {
    label: 'Replaced',
    explanation:
      'This code is no longer valid. Its rightful holder gets its replacement by opening the app with a connection.',
  },
  malformed: {
    label: 'Not a code',
    explanation:
      'This is not a licence code, or part of it is missing. A number cannot be looked up here: scan the code on the holder’s screen.',
  },
  badSignature: {
    label: 'Not genuine',
    explanation: 'The code was altered, or the agency did not sign it.',
  },
  unknownKey: {
    label: 'Not genuine',
    explanation:
      'None of the agency’s current keys signed this code. If the holder’s app has been offline, ask them to refresh it.',
  },
  cannotCheck: {
    label: 'Cannot check',
    explanation:
      'This phone does not have the key for this code, which may still be genuine. Check again with a connection.',
  },
};

// A code gives a stamp the same kind as a hunt permit, so only the name distinguishes them.
const STAMP_NAME_PATTERN = /\bstamp\b/i;

/** Null if the credential is never validated, or if the list does not cover its code. */
export function describeValidation(verification: Verification): VerdictText | null {
  if (verification.fields === null) return null;
  const { verdict, fields, validationDate } = verification;
  if (validationDate !== null) {
    return {
      label: `Validated ${formatDate(validationDate)}`,
      explanation: 'It covers the animal taken on that day, and no other.',
    };
  }
  if (!isSingleUse(fields) || STAMP_NAME_PATTERN.test(fields.type)) return null;
  if (verdict !== 'active' && verdict !== 'used') return null;
  return {
    label: 'No validation has reached the agency',
    explanation: 'One may still be on the holder’s phone or paper.',
  };
}
