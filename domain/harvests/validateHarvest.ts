import type { Residency } from '../accounts/user';
import type { Credential } from '../credentials/credential';
import { formatDate, type CalendarDate } from '../dates/calendarDate';
import {
  getHuntRequirements,
  getSpeciesName,
  hasTicketUnits,
  type HuntRequirements,
} from '../species/speciesTable';
import { containsDate } from '../store/term';
import {
  isSingleUse,
  isTicketOrPermit,
  type HarvestFieldName,
  type HarvestFields,
} from './harvest';
import { HARVEST_TYPE_DEFINITIONS } from './harvestTypes';

const MAX_COUNT = 99;
const MAX_METHOD_LENGTH = 40;
const MAX_NOTES_LENGTH = 1000;
const LEAF_AREA_ID_PATTERN = /^(\d{1,2})[A-Z]?$/;

export type HarvestCredential = Pick<
  Credential,
  'id' | 'kind' | 'type' | 'number' | 'validFrom' | 'validTo' | 'status' | 'speciesCodes'
>;

export interface HarvestContext {
  today: CalendarDate;
  residency: Residency;
  /** The holder's own. On the phone, one that another pending harvest consumes is "used". */
  credentials: readonly HarvestCredential[];
}

/** Messages for the user, by field. The location's message is under `lat`. */
export type HarvestErrors = Partial<Record<HarvestFieldName, string>>;

export function findCredential(
  context: HarvestContext,
  id: string | null,
): HarvestCredential | undefined {
  return context.credentials.find((credential) => credential.id === id);
}

/** `lockingTag` is about the field `lockingTagId`, so it is "none" if `credentialId` is a tag. */
export function getRequirements(fields: HarvestFields, context: HarvestContext): HuntRequirements {
  const unitText = fields.areaId?.match(LEAF_AREA_ID_PATTERN)?.[1];
  const unitNumber = unitText ? Number(unitText) : null;
  const requirements = getHuntRequirements(fields.species, context.residency, unitNumber);
  const isTag = findCredential(context, fields.credentialId)?.kind === 'lockingTag';
  return isTag ? { ...requirements, lockingTag: 'none' } : requirements;
}

function checkAvailability(credential: HarvestCredential | undefined): string | undefined {
  if (!credential) return 'This is not in your wallet. Choose another.';
  const name = `${credential.type} ${credential.number}`;
  if (credential.status === 'revoked') return `${name} has been revoked.`;
  if (credential.status === 'used') return `${name} is already used for another harvest.`;
}

function checkCredential(fields: HarvestFields, context: HarvestContext): string | undefined {
  const credential = findCredential(context, fields.credentialId);
  const availabilityError = checkAvailability(credential);
  if (fields.credentialId !== null && availabilityError) return availabilityError;

  if (fields.type === 'pu_fish' && !credential) return 'Choose your personal use permit.';
  const { credentialKinds } = HARVEST_TYPE_DEFINITIONS[fields.type];
  if (credential && !credentialKinds.includes(credential.kind)) {
    return `${credential.type} does not cover this type of harvest.`;
  }
  if (credential && isTicketOrPermit(credential)) return undefined;
  if (getRequirements(fields, context).ticketOrPermit === 'required') {
    const advice =
      hasTicketUnits(fields.species) && fields.areaId === null
        ? 'If your unit needs neither, set the location.'
        : 'For a drawing permit, report to the agency instead.';
    return `${getSpeciesName(fields.species)} needs a harvest ticket or a registration permit. ${advice}`;
  }
}

function checkLockingTag(fields: HarvestFields, context: HarvestContext): string | undefined {
  if (fields.lockingTagId !== null) {
    const tag = findCredential(context, fields.lockingTagId);
    if (tag && tag.kind !== 'lockingTag') return `${tag.type} is not a locking tag.`;
    return checkAvailability(tag);
  }
  if (getRequirements(fields, context).lockingTag === 'required') {
    return `${getSpeciesName(fields.species)} needs a locking tag.`;
  }
}

function checkSpecies(
  { type, species }: HarvestFields,
  credentials: HarvestCredential[],
): string | undefined {
  if (species === '') return 'Choose a species.';
  if (!HARVEST_TYPE_DEFINITIONS[type].speciesCodes.has(species)) {
    return 'Choose a species from the list for this type of harvest.';
  }
  const mismatch = credentials.find(({ speciesCodes }) => !speciesCodes.includes(species));
  if (mismatch) return `${getSpeciesName(species)} is not allowed by your ${mismatch.type}.`;
}

// The status "expired" is ignored, so a harvest can be reported after its credential's last day.
function checkDate(
  date: CalendarDate | null,
  today: CalendarDate,
  credentials: HarvestCredential[],
): string | undefined {
  if (date === null) return 'Choose the date of the harvest.';
  if (date > today) return 'The date cannot be in the future.';
  const mismatch = credentials.find((credential) => !containsDate(credential, date));
  if (mismatch) {
    const end = mismatch.validTo === null ? '' : ` to ${formatDate(mismatch.validTo)}`;
    return `Your ${mismatch.type} is valid from ${formatDate(mismatch.validFrom)}${end}.`;
  }
}

function checkCount(count: number | null, credentials: HarvestCredential[]): string | undefined {
  if (count === null || !Number.isInteger(count) || count < 1 || count > MAX_COUNT) {
    return `Enter a count from 1 to ${MAX_COUNT}.`;
  }
  if (count > 1 && credentials.some(isSingleUse)) {
    return 'A ticket, tag or hunt permit covers one animal. Record each animal separately.';
  }
}

function checkLocation({ lat, lon, areaId }: HarvestFields): string | undefined {
  const isEmpty = lat === null && lon === null;
  const isInRange = lat !== null && lon !== null && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  const isAreaValid = areaId === null || LEAF_AREA_ID_PATTERN.test(areaId);
  if (!(isEmpty || isInRange) || !isAreaValid) return 'Set the location again, or remove it.';
}

function checkLength(text: string, label: string, maxLength: number): string | undefined {
  if (text.length > maxLength) return `Shorten the ${label} to ${maxLength} characters.`;
}

/** The rules of both the form and the server. An empty result means that `fields` is valid. */
export function validateHarvest(fields: HarvestFields, context: HarvestContext): HarvestErrors {
  const credentials = [fields.credentialId, fields.lockingTagId]
    .map((id) => findCredential(context, id))
    .filter((credential) => credential !== undefined);
  const errors: HarvestErrors = {
    credentialId: checkCredential(fields, context),
    species: checkSpecies(fields, credentials),
    lockingTagId: checkLockingTag(fields, context),
    date: checkDate(fields.date, context.today, credentials),
    lat: checkLocation(fields),
    count: checkCount(fields.count, credentials),
    method: checkLength(fields.method, 'method', MAX_METHOD_LENGTH),
    notes: checkLength(fields.notes, 'notes', MAX_NOTES_LENGTH),
  };
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => message !== undefined));
}
