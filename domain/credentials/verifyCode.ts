// The app must not import this module: it would add the Ed25519 implementation to its bundle.
import { ed25519 } from '@noble/curves/ed25519.js';
import { base64urlnopad } from '@scure/base';

import { getAlaskaDate } from '../dates/alaskaTime';
import type { CalendarDate } from '../dates/calendarDate';
import type { RevocationList } from './revocationList';
import { decodeSignedCode, type SignedFields } from './signedCode';
import { getCredentialStatus, type CredentialStatus } from './status';
import type { PublicKeySet } from './verificationData';

/** Only a code with a correct signature has `fields`. */
type Outcome =
  | {
      verdict: CredentialStatus | 'withdrawn';
      fields: SignedFields;
      validationDate: CalendarDate | null;
    }
  | { verdict: 'malformed' | 'badSignature' | 'unknownKey' | 'cannotCheck'; fields: null };

export type Verification = Outcome & { checkedAt: Date };

interface VerificationOptions {
  /** Null if it has never been downloaded. */
  data: { keySet: PublicKeySet; revocations: Pick<RevocationList, 'serverTime' | 'groups'> } | null;
  /** True if `data` came from the server for this check, rather than from storage. */
  isDataCurrent: boolean;
  deviceTime: Date;
}

// A space is a base45 digit, though never the last one, so inner spaces must stay. Mail and web
// pages wrap long lines and turn spaces into no-break spaces.
function normalizeCodeText(text: string): string {
  return text
    .trim()
    .replace(/[\r\n]/g, '')
    .replaceAll('\u00a0', ' ');
}

function getCheckTime({ data, isDataCurrent, deviceTime }: VerificationOptions): Date {
  if (data === null) return deviceTime;
  const serverTime = new Date(data.revocations.serverTime);
  // The list omits codes that had expired at serverTime, so an earlier time would revive them.
  return isDataCurrent || deviceTime < serverTime ? serverTime : deviceTime;
}

/** Checks the signature, revocation status and dates of scanned or pasted `text`. */
export function verifyCode(text: string, options: VerificationOptions): Verification {
  const { data, isDataCurrent } = options;
  const checkedAt = getCheckTime(options);
  const code = decodeSignedCode(normalizeCodeText(text));
  if (code === null) return { verdict: 'malformed', fields: null, checkedAt };

  const key = data?.keySet.keys.find(({ kid }) => kid === code.keyId);
  if (!data || !key) {
    return { verdict: isDataCurrent ? 'unknownKey' : 'cannotCheck', fields: null, checkedAt };
  }
  const publicKey = base64urlnopad.decode(key.x);
  if (!ed25519.verify(code.signature, code.getSignedMessage(), publicKey, { zip215: false })) {
    return { verdict: 'badSignature', fields: null, checkedAt };
  }

  const { fields } = code;
  const group = data.revocations.groups.find(({ serials }) => serials.includes(fields.serial));
  const status = group?.status ?? 'active';
  const today = getAlaskaDate(checkedAt);
  const verdict =
    status === 'withdrawn' ? status : getCredentialStatus({ ...fields, status }, today);
  return { verdict, fields, validationDate: group?.validationDate ?? null, checkedAt };
}
