import type { Residency } from '../accounts/user';
import type { Credential, CredentialKind } from '../credentials/credential';
import { getCredentialStatus } from '../credentials/status';
import { calculateAge, type CalendarDate } from '../dates/calendarDate';
import type { CredentialUse } from '../harvests/credentialUse';
import { getUnitNumber } from '../regulations/areaTree';
import { doHuntCodesOverlap } from '../regulations/huntCodes';
import type { RegEntry } from '../regulations/regulation';
import { getHuntRequirements, isSpeciesCode } from '../species/speciesTable';
import { findAgeExemption } from '../store/exemptions';
import { compareText } from '../text/compareText';
import { getBaseSpeciesCode } from './huntSpecies';
import { listPermitTypes, type PermitType } from './permitTypes';

type HunterCredential = Pick<
  Credential,
  'id' | 'kind' | 'code' | 'type' | 'speciesCodes' | 'validFrom' | 'validTo' | 'status'
> &
  Pick<CredentialUse, 'isSpent'>;

export interface Hunter {
  residency: Residency;
  /** Null without a customer record. */
  dob: CalendarDate | null;
  credentials: HunterCredential[];
}

export interface HuntDocument {
  type: 'licence' | Exclude<PermitType, 'none'> | 'lockingTag';
  /** Some units or hunts waive it, and the app cannot tell which. */
  mayBeWaived: boolean;
  /** Why this hunter needs none. */
  exemption: string | null;
  /** The unspent credential that is valid on the date, and stays valid the longest. */
  credential: HunterCredential | null;
}

const LAST_DATE = '9999-12-31';

/** What `hunter` needs in order to hunt `entry` on `date`, and which of it they hold. */
export function listHuntDocuments(
  entry: RegEntry,
  { residency, dob, credentials }: Hunter,
  date: CalendarDate,
): HuntDocument[] {
  const speciesCodes = entry.speciesCodes.map(getBaseSpeciesCode).filter(isSpeciesCode);
  const usableCredentials = credentials
    .filter((credential) => !credential.isSpent)
    .filter((credential) => getCredentialStatus(credential, date) === 'active')
    .filter((credential) => speciesCodes.every((code) => credential.speciesCodes.includes(code)))
    .filter(({ kind, code }) => kind !== 'permit' || doHuntCodesOverlap(code, entry.huntCode ?? ''))
    .sort((left, right) => compareText(right.validTo ?? LAST_DATE, left.validTo ?? LAST_DATE));

  function createDocument(type: HuntDocument['type'], kinds: CredentialKind[]): HuntDocument {
    const credential = usableCredentials.find(({ kind }) => kinds.includes(kind)) ?? null;
    return { type, mayBeWaived: false, exemption: null, credential };
  }

  const exemption = dob && findAgeExemption('bigGame', residency, calculateAge(dob, date));
  const licence = { ...createDocument('licence', ['hunting', 'combo']), exemption };

  const permitOptions = listPermitTypes(entry)
    .filter((type) => type !== 'none')
    .map((type) => createDocument(type, [type === 'harvestTicket' ? type : 'permit']));
  const permit = permitOptions.find(({ credential }) => credential !== null) ?? permitOptions[0];

  const unitNumber = Number(getUnitNumber(entry.areaId));
  const tagRequirements = speciesCodes
    .map((code) => getHuntRequirements(code, residency, unitNumber).lockingTag)
    .filter((requirement) => requirement !== 'none');
  const mayBeWaived = !tagRequirements.includes('required');
  const tag = { ...createDocument('lockingTag', ['lockingTag']), mayBeWaived };

  return [licence, ...(permit ? [permit] : []), ...(tagRequirements.length > 0 ? [tag] : [])];
}
