import type { CalendarDate } from '../dates/calendarDate';
import type { Credential } from './credential';

export type CredentialStatus = 'active' | 'notYetValid' | 'expired' | 'used' | 'revoked';

/** Derives the status from the dates. Both `validFrom` and `validTo` count in full. */
export function getCredentialStatus(
  credential: Pick<Credential, 'validFrom' | 'validTo' | 'status'>,
  today: CalendarDate,
): CredentialStatus {
  if (credential.status === 'revoked' || credential.status === 'used') return credential.status;
  if (today < credential.validFrom) return 'notYetValid';
  if (credential.validTo !== null && today > credential.validTo) return 'expired';
  return 'active';
}

export type DisplayedStatus = CredentialStatus | 'checkDate';

export const CHECK_DATE_LABEL = 'Check the date';

/** `checkDate` if the phone has seen `latestDate`, on which the status would not be today's. */
export function getDisplayedStatus(
  credential: Pick<Credential, 'validFrom' | 'validTo' | 'status'>,
  { today, latestDate }: { today: CalendarDate; latestDate: CalendarDate },
): DisplayedStatus {
  const status = getCredentialStatus(credential, today);
  return status === getCredentialStatus(credential, latestDate) ? status : 'checkDate';
}

/** The words that an officer reads, on the holder's screen and on the verification page. */
export const CREDENTIAL_STATUS_LABELS: Record<CredentialStatus, string> = {
  active: 'Valid',
  notYetValid: 'Not yet valid',
  expired: 'Expired',
  used: 'Used',
  revoked: 'Revoked',
};
