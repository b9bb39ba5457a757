import type { Credential } from '../credentials/credential';
import { LICENCE_KINDS } from '../credentials/licenceKinds';
import { addDays, type CalendarDate } from '../dates/calendarDate';
import { containsPeriod, getAdvanceStartDate, getValidityPeriod, MAX_TERM_DAYS } from './term';

export type RenewableCredential = Pick<
  Credential,
  'customerId' | 'code' | 'kind' | 'speciesCodes' | 'validFrom' | 'validTo' | 'status'
>;

function isActiveLicence({ kind, status }: RenewableCredential): boolean {
  return status === 'active' && LICENCE_KINDS.includes(kind);
}

function isCoveredBy(
  { code, kind, speciesCodes }: RenewableCredential,
  licences: RenewableCredential[],
): boolean {
  if (licences.some((licence) => licence.code === code)) return true;
  // A crewmember licence lists no species.
  if (speciesCodes.length === 0) return licences.some((licence) => licence.kind === kind);
  const coveredSpeciesCodes = licences.flatMap((licence) => licence.speciesCodes);
  return speciesCodes.every((speciesCode) => coveredSpeciesCodes.includes(speciesCode));
}

/** True from 1 November for this year's annual licence, until other licences cover next year. */
export function canRenew(
  credential: RenewableCredential,
  credentials: readonly RenewableCredential[],
  today: CalendarDate,
): boolean {
  const startDate = getAdvanceStartDate(today);
  if (startDate === null || !isActiveLicence(credential)) return false;
  // A credential does not record its product's term, so its length stands for that.
  const isShortTerm = credential.validFrom >= addDays(startDate, -MAX_TERM_DAYS);
  if (credential.validTo !== addDays(startDate, -1) || isShortTerm) return false;

  const nextYear = getValidityPeriod({ type: 'calendarYear' }, today, startDate);
  const nextYearLicences = credentials
    .filter((other) => other.customerId === credential.customerId)
    .filter((other) => isActiveLicence(other) && containsPeriod(other, nextYear));
  return !isCoveredBy(credential, nextYearLicences);
}
