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
    explanation: 'A harvest has been reported on it. It does not cover another animal.',
  },
  revoked: {
    label: CREDENTIAL_STATUS_LABELS.revoked,
    explanation: 'The code is genuine, but the agency has revoked it.',
  },
  withdrawn: {
    label: CREDENTIAL_STATUS_LABELS.revoked,
    explanation:
      'The agency has replaced this code. Its rightful holder gets the new one by opening the app with a connection.',
  },
  malformed: {
    label: 'Not genuine',
    explanation: 'This is not a licence code, or part of it is missing.',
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
