import type { Residency } from '../accounts/user';
import { getAlaskaDate } from '../dates/alaskaTime';
import { formatDate, getYear, type CalendarDate } from '../dates/calendarDate';
import { isInAlaska } from '../geo/alaskaExtent';
import {
  getHuntRequirements,
  getSpeciesName,
  hasTicketUnits,
  SPECIES_GROUPS,
  type HuntRequirements,
} from '../species/speciesTable';
import { containsDate } from '../store/term';
import {
  canReportNoHarvest,
  coversOneAnimal,
  requiresReport,
  takesReport,
  type HarvestCredential,
} from './credentialUse';
import { formatCredentialName } from './formatHarvest';
import {
  isSingleUse,
  isTicketOrPermit,
  type HarvestFieldName,
  type HarvestFields,
} from './harvest';
import { coversHarvestType, HARVEST_TYPE_DEFINITIONS } from './harvestTypes';
import type { ValidationRequest } from './validation';

const MAX_COUNT = 99;
const MAX_WATER_LENGTH = 80;
const MAX_METHOD_LENGTH = 40;
const MAX_NOTES_LENGTH = 1000;
// Units are numbered from 1 to 26.
const LEAF_AREA_ID_PATTERN = /^([1-9]|1\d|2[0-6])[A-Z]?$/;

/** What is known of the person whose harvest it is. */
export interface HarvestContext {
  today: CalendarDate;
  customerId: string | null;
  residency: Residency;
  credentials: readonly HarvestCredential[];
  /** The ids of the agency's units and subunits. Without them, only a unit's number is checked. */
  areaIds?: readonly string[];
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

/** The credential and the locking tag that `fields` names. */
export function listNamedCredentials(
  fields: HarvestFields,
  context: HarvestContext,
): HarvestCredential[] {
  return [fields.credentialId, fields.lockingTagId].flatMap(
    (id) => findCredential(context, id) ?? [],
  );
}

/** Wolves and wolverines are big game too, but a trapper takes several in a day. */
export function isReportedSingly(species: string): boolean {
  return (
    SPECIES_GROUPS['big-game'].includes(species) && !SPECIES_GROUPS.furbearers.includes(species)
  );
}

function checkAvailability(credential: HarvestCredential | undefined): string | undefined {
  if (!credential) return 'This is not in the holder’s wallet. Choose another.';
  const name = formatCredentialName(credential);
  if (credential.status === 'revoked') return `${name} has been revoked.`;
  if (!takesReport(credential)) return `${name} is already used for another report.`;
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
  const firstYear = getYear(today) - 1;
  if (getYear(date) < firstYear) return `Check the year. It cannot be before ${firstYear}.`;
  const mismatch = credentials.find((credential) => !containsDate(credential, date));
  if (mismatch) {
    const end = mismatch.validTo === null ? '' : ` to ${formatDate(mismatch.validTo)}`;
    return `Your ${mismatch.type} is valid from ${formatDate(mismatch.validFrom)}${end}.`;
  }
}

function checkValidationDate(
  date: CalendarDate | null,
  credentials: HarvestCredential[],
): string | undefined {
  for (const { type, validation } of credentials) {
    if (validation && date !== null && date > validation.date) {
      return `${type} was validated on ${formatDate(validation.date)}, and covers no later kill.`;
    }
  }
}

function checkCount(
  { count, species }: HarvestFields,
  credentials: HarvestCredential[],
): string | undefined {
  if (count === null || !Number.isInteger(count) || count < 1 || count > MAX_COUNT) {
    return `Enter a count from 1 to ${MAX_COUNT}.`;
  }
  if (count > 1 && (isReportedSingly(species) || credentials.some(isSingleUse))) {
    return 'Big game is reported one animal at a time. Record each animal separately.';
  }
}

function checkLocation(
  { lat, lon, areaId }: HarvestFields,
  { areaIds }: HarvestContext,
): string | undefined {
  const advice = 'Set the location again, or remove it.';
  if ((lat === null) !== (lon === null)) return advice;
  if (lat !== null && lon !== null && !isInAlaska({ lat, lon })) {
    return `This position is outside Alaska. ${advice}`;
  }
  if (
    areaId !== null &&
    (!LEAF_AREA_ID_PATTERN.test(areaId) || areaIds?.includes(areaId) === false)
  ) {
    return `There is no such unit. ${advice}`;
  }
}

function checkLength(text: string, label: string, maxLength: number): string | undefined {
  if (text.length > maxLength) return `Shorten the ${label} to ${maxLength} characters.`;
}

function checkTake(fields: HarvestFields, context: HarvestContext): HarvestErrors {
  const credentials = listNamedCredentials(fields, context);
  return {
    credentialId: checkCredential(fields, context),
    species: checkSpecies(fields, credentials),
    lockingTagId: checkLockingTag(fields, context),
    count: checkCount(fields, credentials),
  };
}

function checkUnreported(fields: HarvestFields, context: HarvestContext): string | undefined {
  const credential = findCredential(context, fields.credentialId);
  if (!credential || !takesReport(credential)) return checkAvailability(credential);
  const name = formatCredentialName(credential);
  if (!requiresReport(credential) || !coversHarvestType(credential, fields.type)) {
    return `${name} needs no such report.`;
  }
  if (!canReportNoHarvest(credential, context.today)) {
    return `${name} has already been validated or reported.`;
  }
}

function checkNoTake(fields: HarvestFields, context: HarvestContext): HarvestErrors {
  const checkEmpty = (isEmpty: boolean, label: string): string | undefined =>
    isEmpty ? undefined : `A report of no harvest has no ${label}.`;
  return {
    credentialId: checkUnreported(fields, context),
    species: checkEmpty(fields.species === '', 'species'),
    lockingTagId: checkEmpty(fields.lockingTagId === null, 'locking tag'),
    count: checkEmpty(fields.count === 0, 'count but 0'),
  };
}

/** The rules of both the form and the server. An empty result means that `fields` is valid. */
export function validateHarvest(fields: HarvestFields, context: HarvestContext): HarvestErrors {
  const credentials = listNamedCredentials(fields, context);
  const isTake = fields.outcome === 'harvested';
  const errors: HarvestErrors = {
    ...(isTake ? checkTake(fields, context) : checkNoTake(fields, context)),
    date:
      checkDate(fields.date, context.today, credentials) ??
      (isTake ? checkValidationDate(fields.date, credentials) : undefined),
    lat: checkLocation(fields, context),
    water: checkLength(fields.water, 'water’s name', MAX_WATER_LENGTH),
    method: checkLength(fields.method, 'method', MAX_METHOD_LENGTH),
    notes: checkLength(fields.notes, 'notes', MAX_NOTES_LENGTH),
  };
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => message !== undefined));
}

/**
 * Returns why the server refuses a validation, if it does. A spent credential is no reason, because
 * two phones may each have validated it, and the agency keeps both.
 */
export function checkValidation(
  { date, validatedAt }: ValidationRequest,
  credential: HarvestCredential,
  today: CalendarDate,
): string | undefined {
  const name = formatCredentialName(credential);
  if (credential.status === 'revoked') return checkAvailability(credential);
  if (!coversOneAnimal(credential)) return `${name} is not a ticket, tag or hunt permit.`;
  if (credential.isPaper) return `${name} is on paper. Validate the paper instead.`;
  if (date > getAlaskaDate(new Date(validatedAt))) return 'The kill cannot follow its validation.';
  return checkDate(date, today, [credential]);
}
