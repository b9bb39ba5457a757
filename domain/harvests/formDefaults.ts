import * as v from 'valibot';

import { containsDate } from '../store/term';
import { compareText } from '../text/compareText';
import { takesReport, type HarvestCredential } from './credentialUse';
import {
  HARVEST_TYPES,
  harvestFieldsSchema,
  isSingleUse,
  isTicketOrPermit,
  listFieldNames,
  namesCredential,
  type HarvestFieldName,
  type HarvestFields,
  type HarvestType,
} from './harvest';
import { coversHarvestType, HARVEST_TYPE_DEFINITIONS } from './harvestTypes';
import type { NoHarvestOutcome } from './reportTerms';
import { findCredential, getRequirements, type HarvestContext } from './validateHarvest';

/** The credentials for `type` that take a report and are valid today or on `date`, tickets first. */
export function listSelectableCredentials(
  { type, date }: Pick<HarvestFields, 'type' | 'date'>,
  { credentials, today }: HarvestContext,
): HarvestCredential[] {
  const selectable = credentials
    .filter((credential) => takesReport(credential) && coversHarvestType(credential, type))
    .filter((credential) => [today, date ?? today].some((day) => containsDate(credential, day)))
    // Deer tickets must be used in numerical order.
    .sort((left, right) => compareText(left.number, right.number));
  const { credentialKinds } = HARVEST_TYPE_DEFINITIONS[type];
  return credentialKinds.flatMap((kind) => selectable.filter((item) => item.kind === kind));
}

/** The credentials that fit the species and the date, with those not yet validated first. */
function listMatchingCredentials(
  fields: HarvestFields,
  context: HarvestContext,
): HarvestCredential[] {
  const date = fields.date ?? context.today;
  const matches = listSelectableCredentials(fields, context)
    .filter(({ speciesCodes }) => fields.species === '' || speciesCodes.includes(fields.species))
    .filter((credential) => containsDate(credential, date));
  return [
    ...matches.filter(({ validation }) => validation === null),
    ...matches.filter(({ validation }) => validation?.date === date),
  ];
}

/**
 * The hunt permits that fit the animal and are not on the report. A permit is for one hunt, which
 * only its holder can tell, so the form offers it and never fills it in.
 */
export function listOmittedPermits(
  fields: HarvestFields,
  context: HarvestContext,
): HarvestCredential[] {
  if (fields.species === '') return [];
  const permits = listMatchingCredentials(fields, context).filter(({ kind }) => kind === 'permit');
  return permits.some(({ id }) => namesCredential(fields, id)) ? [] : permits;
}

function suggestCredentialId(fields: HarvestFields, context: HarvestContext): string | null {
  const matches = listMatchingCredentials(fields, context);
  if (getRequirements(fields, context).ticketOrPermit === 'required') {
    const hasPermit = matches.some(({ kind }) => kind === 'permit');
    return hasPermit ? null : (matches.find(isTicketOrPermit)?.id ?? null);
  }
  const [first, ...alternatives] = matches.filter((credential) => !isSingleUse(credential));
  // Each personal use permit is for another fishery.
  return first?.kind === 'puPermit' && alternatives.length > 0 ? null : (first?.id ?? null);
}

// A tag's own species is its first. It also covers cheaper ones, but only the user chooses that.
function suggestLockingTagId(fields: HarvestFields, context: HarvestContext): string | null {
  if (getRequirements(fields, context).lockingTag === 'none') return null;
  const tag = listMatchingCredentials(fields, context).find(
    ({ kind, speciesCodes }) => kind === 'lockingTag' && speciesCodes[0] === fields.species,
  );
  return tag?.id ?? null;
}

export interface FormValues {
  fields: HarvestFields;
  /** The fields that the user has set. A suggestion never replaces one of them. */
  chosenFields: HarvestFieldName[];
}

/** Applies `change`, then suggests the credentials that the user has not chosen. */
export function applyFieldChange(
  previous: FormValues,
  change: Partial<HarvestFields>,
  context: HarvestContext,
): FormValues {
  const fields = { ...previous.fields, ...change };
  const chosenFields = new Set([...previous.chosenFields, ...listFieldNames(change)]);

  if (fields.type !== previous.fields.type) {
    if (!HARVEST_TYPE_DEFINITIONS[fields.type].speciesCodes.has(fields.species))
      fields.species = '';
    if (fields.type === 'hunt') fields.water = '';
    fields.method = '';
  }
  // Another type or person has another list of credentials to choose from.
  if (fields.type !== previous.fields.type || fields.customerId !== previous.fields.customerId) {
    chosenFields.delete('credentialId');
    chosenFields.delete('lockingTagId');
  }

  const credential = findCredential(context, change.credentialId ?? null);
  if (credential && isSingleUse(credential)) {
    const fitsSpecies = credential.speciesCodes.includes(fields.species);
    if (!fitsSpecies && (fields.species === '' || !chosenFields.has('species'))) {
      fields.species = credential.speciesCodes[0] ?? '';
    }
    if (credential.validation && !chosenFields.has('date'))
      fields.date = credential.validation.date;
  }
  // If the hunt also needs a ticket or permit, the tag moves to its own field.
  const needsTicket = getRequirements(fields, context).ticketOrPermit === 'required';
  if (
    credential?.kind === 'lockingTag' &&
    (needsTicket || listOmittedPermits(fields, context).length > 0)
  ) {
    fields.lockingTagId = credential.id;
    chosenFields.add('lockingTagId').delete('credentialId');
  }

  if (!chosenFields.has('credentialId')) fields.credentialId = suggestCredentialId(fields, context);
  if (!chosenFields.has('lockingTagId')) fields.lockingTagId = suggestLockingTagId(fields, context);
  return { fields, chosenFields: [...chosenFields] };
}

/** The user has seen a stored draft, so whatever it holds counts as chosen. */
export function restoreFormValues(
  storedFields: HarvestFields,
  { customerId }: HarvestContext,
): FormValues {
  const fields = v.parse(harvestFieldsSchema, { ...storedFields, customerId });
  // Without a species, it can hold only a suggested licence. With one, a missing tag is a choice too.
  const chosenFields =
    fields.species === ''
      ? []
      : listFieldNames(fields).filter((name) => fields[name] !== null || name === 'lockingTagId');
  return { fields, chosenFields };
}

/** A new form has `preferredType`, or else the first type for which the person has a credential. */
export function createFormValues(context: HarvestContext, preferredType?: HarvestType): FormValues {
  const { customerId, today: date } = context;
  const hasCredential = (type: HarvestType): boolean =>
    listSelectableCredentials({ type, date }, context).length > 0;
  const type = preferredType ?? HARVEST_TYPES.find(hasCredential) ?? 'hunt';
  const fields = v.parse(harvestFieldsSchema, { customerId, type, date, count: 1 });
  return applyFieldChange({ fields, chosenFields: [] }, {}, context);
}

/** The type of the report that a credential's card starts. A combination licence records fish. */
function getReportType({ kind }: Pick<HarvestCredential, 'kind'>): HarvestType {
  if (kind === 'puPermit') return 'pu_fish';
  return isSingleUse({ kind }) ? 'hunt' : 'sport_fish';
}

/** A new form on which the user has chosen `credential`. */
export function createCredentialFormValues(
  credential: HarvestCredential,
  context: HarvestContext,
): FormValues {
  const values = createFormValues(context, getReportType(credential));
  return applyFieldChange(values, { credentialId: credential.id }, context);
}

/** A report that nothing was taken with `credential`, dated today or on its last day. */
export function createNoHarvestFields(
  credential: HarvestCredential,
  outcome: NoHarvestOutcome,
  { customerId, today }: Pick<HarvestContext, 'customerId' | 'today'>,
): HarvestFields {
  return v.parse(harvestFieldsSchema, {
    customerId,
    outcome,
    type: getReportType(credential),
    credentialId: credential.id,
    date: containsDate(credential, today) ? today : credential.validTo,
    count: 0,
  });
}
