import type { Credential } from '../credentials/credential';
import { LICENCE_KINDS } from '../credentials/licenceKinds';
import { addDays, type CalendarDate } from '../dates/calendarDate';
import { containsDate, getAdvanceStartDate } from './term';

export type RenewableCredential = Pick<
  Credential,
  'customerId' | 'code' | 'kind' | 'validFrom' | 'validTo' | 'status'
>;

/** True from 1 November for a licence that ends with the year, until its holder has next year's. */
export function canRenew(
  { customerId, code, kind, validTo, status }: RenewableCredential,
  credentials: readonly RenewableCredential[],
  today: CalendarDate,
): boolean {
  const startDate = getAdvanceStartDate(today);
  if (startDate === null || status !== 'active' || !LICENCE_KINDS.includes(kind)) return false;
  const isRenewal = (other: RenewableCredential): boolean =>
    other.customerId === customerId &&
    other.code === code &&
    other.status !== 'revoked' &&
    containsDate(other, startDate);
  return validTo === addDays(startDate, -1) && !credentials.some(isRenewal);
}
