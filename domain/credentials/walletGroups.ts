import { countDaysBetween, getYear, type CalendarDate } from '../dates/calendarDate';
import type { CredentialUse } from '../harvests/credentialUse';
import { compareText } from '../text/compareText';
import { CREDENTIAL_KINDS, type Credential } from './credential';
import { getHeldStatus, isInForce, type HeldStatusFields } from './status';

export type WalletGroup = 'valid' | 'upcoming' | 'inactive' | 'expired';

type Dates = Pick<Credential, 'validFrom' | 'validTo'>;
type Groupable = HeldStatusFields &
  Pick<Credential, 'kind' | 'type' | 'number'> &
  Pick<CredentialUse, 'report'>;

const EXPIRY_WARNING_DAYS = 30;

function getWalletGroup(credential: Groupable, today: CalendarDate): WalletGroup {
  // Used and revoked credentials also move out of the way once their dates have passed.
  if (credential.validTo !== null && today > credential.validTo) {
    const hasUnreportedKill = credential.validation && !credential.report;
    return hasUnreportedKill ? 'inactive' : 'expired';
  }
  const status = getHeldStatus(credential, { today, latestDate: today });
  if (isInForce(status)) return 'valid';
  return status === 'notYetValid' ? 'upcoming' : 'inactive';
}

// Licences come before tags and tickets, because an officer asks for the licence first.
function compareByKind(left: Groupable, right: Groupable): number {
  return (
    CREDENTIAL_KINDS.indexOf(left.kind) - CREDENTIAL_KINDS.indexOf(right.kind) ||
    compareText(left.type, right.type) ||
    compareText(left.number, right.number)
  );
}

export function groupCredentials<Item extends Groupable>(
  credentials: readonly Item[],
  today: CalendarDate,
): Record<WalletGroup, Item[]> {
  const groups: Record<WalletGroup, Item[]> = {
    valid: [],
    upcoming: [],
    inactive: [],
    expired: [],
  };
  for (const credential of [...credentials].sort(compareByKind)) {
    groups[getWalletGroup(credential, today)].push(credential);
  }
  groups.expired.sort((left, right) => compareText(right.validTo ?? '', left.validTo ?? ''));
  return groups;
}

export function isExpiringSoon(validTo: CalendarDate, today: CalendarDate): boolean {
  return countDaysBetween(today, validTo) <= EXPIRY_WARNING_DAYS;
}

/** Examples: `2027`, `2026–27`, `No expiry`. */
export function formatValidYears({ validFrom, validTo }: Dates): string {
  if (validTo === null) return 'No expiry';
  const startYear = getYear(validFrom);
  return getYear(validTo) === startYear ? `${startYear}` : `${startYear}–${validTo.slice(2, 4)}`;
}
