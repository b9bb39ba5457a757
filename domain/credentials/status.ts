import type { CalendarDate } from '../dates/calendarDate';
import type { CredentialUse } from '../harvests/credentialUse';
import { containsDate } from '../store/term';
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

/** "closed" is spent with no validation, by a report that has not been accepted yet. */
export type HeldStatus = DisplayedStatus | 'validated' | 'usedAndValidated' | 'closed';

export type HeldStatusFields = Pick<Credential, 'validFrom' | 'validTo' | 'status'> &
  Pick<CredentialUse, 'validation' | 'isSpent'>;

interface ClockDates {
  today: CalendarDate;
  latestDate: CalendarDate;
}

export const CHECK_DATE_LABEL = 'Check the date';

/** `checkDate` if the phone has seen `latestDate`, on which the status would not be today's. */
export function getDisplayedStatus(
  credential: Pick<Credential, 'validFrom' | 'validTo' | 'status'>,
  { today, latestDate }: ClockDates,
): DisplayedStatus {
  const status = getCredentialStatus(credential, today);
  return status === getCredentialStatus(credential, latestDate) ? status : 'checkDate';
}

/** The status that the holder's card and display show. */
export function getHeldStatus(credential: HeldStatusFields, clock: ClockDates): HeldStatus {
  const status = getDisplayedStatus(credential, clock);
  const { validation, isSpent } = credential;
  if (status === 'active' && isSpent) return validation ? 'validated' : 'closed';
  if (status === 'used' && validation && containsDate(credential, clock.today)) {
    return 'usedAndValidated';
  }
  return status;
}

/** A validated ticket counts even after its report, because it must accompany the animal. */
export function isInForce(status: HeldStatus): boolean {
  return status === 'active' || status === 'validated' || status === 'usedAndValidated';
}

/** The words that an officer reads, on the holder's screen and on the verification page. */
export const CREDENTIAL_STATUS_LABELS: Record<CredentialStatus, string> = {
  active: 'Valid',
  notYetValid: 'Not yet valid',
  expired: 'Expired',
  used: 'Used',
  revoked: 'Revoked',
};
