import {
  HARVEST_TYPES,
  harvestFieldsSchema,
  isSingleUse,
  type HarvestFields,
  type HarvestType,
} from './harvest';
import { HARVEST_TYPE_DEFINITIONS } from './harvestTypes';
import {
  coversDate,
  findCredential,
  getRequirements,
  needsSeparateLockingTag,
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
    .filter((credential) => coversDate(credential, today) || coversDate(credential, date ?? today))
    // Deer tickets must be used in numerical order.
    .sort((left, right) => (left.number < right.number ? -1 : 1));
  return credentialKinds.flatMap((kind) => selectable.filter((item) => item.kind === kind));
}

function listMatchingCredentials(
  fields: HarvestFields,
  context: HarvestContext,
): HarvestCredential[] {
  return listSelectableCredentials(fields, context)
    .filter(({ speciesCodes }) => fields.species === '' || speciesCodes.includes(fields.species))
    .filter((credential) => coversDate(credential, fields.date ?? context.today));
}

// A permit names one hunt or fishery, so it is suggested only if there is no alternative.
function suggestCredentialId(fields: HarvestFields, context: HarvestContext): string | null {
  const { needsTicketOrPermit } = getRequirements(fields, context);
  const matches = listMatchingCredentials(fields, context).filter(
    ({ kind }) => !needsTicketOrPermit || kind === 'harvestTicket' || kind === 'permit',
  );
  if (matches.some(({ id }) => id === fields.credentialId)) return fields.credentialId;

  const [first, ...alternatives] = matches.filter(
    (credential) => needsTicketOrPermit || !isSingleUse(credential),
  );
  const isPermit = first?.kind === 'permit' || first?.kind === 'puPermit';
  return !first || (isPermit && alternatives.length > 0) ? fields.credentialId : first.id;
}

function suggestLockingTagId(fields: HarvestFields, context: HarvestContext): string | null {
  if (!needsSeparateLockingTag(fields, context)) return null;
  // A tag can also cover cheaper species, so the one that covers the fewest is used first.
  const tags = listMatchingCredentials(fields, context)
    .filter(({ kind }) => kind === 'lockingTag')
    .sort((left, right) => left.speciesCodes.length - right.speciesCodes.length);
  return (tags.find(({ id }) => id === fields.lockingTagId) ?? tags[0])?.id ?? null;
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
  if ('credentialId' in change) {
    const credential = findCredential(context, fields.credentialId);
    const [onlySpecies, ...otherSpecies] = credential?.speciesCodes ?? [];
    if (onlySpecies && otherSpecies.length === 0) fields.species = onlySpecies;
    // If the species also needs a ticket, the tag moves to its own field.
    if (credential?.kind === 'lockingTag' && getRequirements(fields, context).needsTicketOrPermit) {
      fields.lockingTagId = credential.id;
      fields.credentialId = suggestCredentialId(fields, context);
    }
    fields.lockingTagId = suggestLockingTagId(fields, context);
  } else if ('type' in change || 'species' in change || 'date' in change) {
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
  const fields = harvestFieldsSchema.parse({ type, date, count: 1, method });
  return { ...fields, credentialId: suggestCredentialId(fields, context) };
}
