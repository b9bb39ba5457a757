import * as v from 'valibot';

import { containsDate } from '../store/term';
import { compareText } from '../text/compareText';
import {
  HARVEST_TYPES,
  harvestFieldsSchema,
  isSingleUse,
  isTicketOrPermit,
  type HarvestFields,
  type HarvestType,
} from './harvest';
import { HARVEST_TYPE_DEFINITIONS } from './harvestTypes';
import {
  findCredential,
  getRequirements,
  type HarvestContext,
  type HarvestCredential,
} from './validateHarvest';

/** The unused credentials for `type` that are valid today or on `date`, tickets first. */
export function listSelectableCredentials(
  { type, date }: Pick<HarvestFields, 'type' | 'date'>,
  { credentials, today }: HarvestContext,
): HarvestCredential[] {
  const { credentialKinds, speciesCodes } = HARVEST_TYPE_DEFINITIONS[type];
  const selectable = credentials
    .filter(({ status }) => status !== 'used' && status !== 'revoked')
    .filter((credential) => credential.speciesCodes.some((code) => speciesCodes.has(code)))
    .filter((credential) => [today, date ?? today].some((day) => containsDate(credential, day)))
    // Deer tickets must be used in numerical order.
    .sort((left, right) => compareText(left.number, right.number));
  return credentialKinds.flatMap((kind) => selectable.filter((item) => item.kind === kind));
}

function listMatchingCredentials(
  fields: HarvestFields,
  context: HarvestContext,
): HarvestCredential[] {
  return listSelectableCredentials(fields, context)
    .filter(({ speciesCodes }) => fields.species === '' || speciesCodes.includes(fields.species))
    .filter((credential) => containsDate(credential, fields.date ?? context.today));
}

// A permit names one hunt or fishery, so it is suggested only if there is no alternative.
function suggestCredentialId(fields: HarvestFields, context: HarvestContext): string | null {
  const { ticketOrPermit } = getRequirements(fields, context);
  const matches = listMatchingCredentials(fields, context);
  const usesTicketOrPermit =
    ticketOrPermit === 'required' ||
    (ticketOrPermit === 'optional' && matches.some(isTicketOrPermit));
  const candidates = usesTicketOrPermit ? matches.filter(isTicketOrPermit) : matches;
  if (candidates.some(({ id }) => id === fields.credentialId)) return fields.credentialId;

  const [first, ...alternatives] = candidates.filter(
    (credential) => usesTicketOrPermit || !isSingleUse(credential),
  );
  const isPermit = first?.kind === 'permit' || first?.kind === 'puPermit';
  return !first || (isPermit && alternatives.length > 0) ? fields.credentialId : first.id;
}

// A tag's own species is its first. It also covers cheaper ones, but only the user chooses that.
function suggestLockingTagId(fields: HarvestFields, context: HarvestContext): string | null {
  if (getRequirements(fields, context).lockingTag === 'none') return null;
  const tags = listMatchingCredentials(fields, context).filter(({ kind }) => kind === 'lockingTag');
  const tag =
    tags.find(({ id }) => id === fields.lockingTagId) ??
    tags.find(({ speciesCodes }) => speciesCodes[0] === fields.species);
  return tag?.id ?? null;
}

/** Applies `change`, then fills in the fields that follow from it. */
export function applyFieldChange(
  previous: HarvestFields,
  change: Partial<HarvestFields>,
  context: HarvestContext,
): HarvestFields {
  const fields = { ...previous, ...change };
  if (fields.type !== previous.type) {
    const { speciesCodes, methods } = HARVEST_TYPE_DEFINITIONS[fields.type];
    if (!speciesCodes.has(fields.species)) fields.species = '';
    fields.credentialId = null;
    fields.method = methods[0];
  }
  const credential = findCredential(context, change.credentialId ?? null);
  if (credential && isSingleUse(credential) && !credential.speciesCodes.includes(fields.species)) {
    fields.species = credential.speciesCodes[0] ?? '';
  }
  const isNewAnimal = fields.type !== previous.type || fields.species !== previous.species;
  if (isNewAnimal) fields.lockingTagId = null;

  // Any other change of date must not undo a choice, such as leaving an optional tag unused.
  const crossesValidityPeriod = context.credentials.some(
    (item) =>
      containsDate(item, fields.date ?? context.today) !==
      containsDate(item, previous.date ?? context.today),
  );
  if ('credentialId' in change) {
    // If the hunt also has a ticket or permit, the tag moves to its own field.
    if (credential?.kind === 'lockingTag') {
      fields.lockingTagId = credential.id;
      fields.credentialId = suggestCredentialId(fields, context);
    }
    fields.lockingTagId = suggestLockingTagId(fields, context);
  } else if (isNewAnimal || crossesValidityPeriod) {
    fields.credentialId = suggestCredentialId(fields, context);
    fields.lockingTagId = suggestLockingTagId(fields, context);
  }
  return fields;
}

/** A new form continues with the type and method of `latestHarvest`, or suits the wallet. */
export function createDefaultFields(
  context: HarvestContext,
  latestHarvest?: HarvestFields,
): HarvestFields {
  const date = context.today;
  const hasCredential = (type: HarvestType): boolean =>
    listSelectableCredentials({ type, date }, context).length > 0;
  const type = latestHarvest?.type ?? HARVEST_TYPES.find(hasCredential) ?? 'hunt';
  const { methods } = HARVEST_TYPE_DEFINITIONS[type];
  const method = methods.find((name) => name === latestHarvest?.method) ?? methods[0];
  const fields = v.parse(harvestFieldsSchema, { type, date, count: 1, method });
  return { ...fields, credentialId: suggestCredentialId(fields, context) };
}
