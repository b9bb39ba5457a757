import * as v from 'valibot';

import { timestampSchema } from '../api';
import type { CredentialKind } from '../credentials/credential';
import { calendarDateSchema } from '../dates/calendarDate';
import { finiteNumberSchema, integerSchema, uuidSchema } from '../schemas';
import { dispositionSchema, OUTCOMES } from './reportTerms';

export const HARVEST_TYPES = ['hunt', 'sport_fish', 'pu_fish'] as const;
export type HarvestType = (typeof HARVEST_TYPES)[number];

export const SEXES = ['m', 'f', 'unknown'] as const;
export type Sex = (typeof SEXES)[number];

/** What the user enters. An unfinished draft fits this shape; `validateHarvest` has the rules. */
export const harvestFieldsSchema = v.object({
  /** Whose harvest it is. In a request, null means the account's own record. */
  customerId: v.nullish(uuidSchema, null),
  type: v.picklist(HARVEST_TYPES),
  outcome: v.optional(v.picklist(OUTCOMES), 'harvested'),
  credentialId: v.nullish(v.string(), null),
  /** The locking tag, if the species needs one besides `credentialId`. */
  lockingTagId: v.nullish(v.string(), null),
  /** A species code, or the empty string. */
  species: v.optional(v.string(), ''),
  date: v.nullish(calendarDateSchema, null),
  count: v.nullish(finiteNumberSchema, null),
  sex: v.nullish(v.picklist(SEXES), null),
  lat: v.nullish(finiteNumberSchema, null),
  lon: v.nullish(finiteNumberSchema, null),
  /** The radius of the GPS fix, or 0 for a point picked on the map. */
  accuracyMeters: v.nullish(finiteNumberSchema, null),
  areaId: v.nullish(v.string(), null),
  /** The river, lake or bay where a fish was taken. */
  water: v.optional(v.string(), ''),
  method: v.optional(v.string(), ''),
  notes: v.optional(v.string(), ''),
});
export type HarvestFields = v.InferOutput<typeof harvestFieldsSchema>;
export type HarvestFieldName = keyof HarvestFields;
export type HarvestLocation = Pick<HarvestFields, 'lat' | 'lon' | 'accuracyMeters' | 'areaId'>;

export const HARVEST_FIELD_NAMES = v.keyof(harvestFieldsSchema).options;

export function listFieldNames(
  values: Partial<Record<HarvestFieldName, unknown>>,
): HarvestFieldName[] {
  return HARVEST_FIELD_NAMES.filter((name) => name in values);
}

export const harvestSchema = v.object({
  ...harvestFieldsSchema.entries,
  id: v.string(),
  userId: v.string(),
  state: v.picklist(['draft', 'pending', 'submitted', 'rejected']),
  /** Has no meaning until the state is "submitted". */
  disposition: v.optional(dispositionSchema, 'accepted'),
  /** The confirmation number. An unsent harvest has one only if the server has lost it. */
  serverId: v.nullable(v.string()),
  /** The server's reason for a rejection. */
  error: v.nullable(v.string()),
  errorCode: v.optional(v.string()),
  updatedAt: timestampSchema,
});
export type Harvest = v.InferOutput<typeof harvestSchema>;
export type HarvestState = Harvest['state'];

/** `id` is generated on the phone, and is the idempotency key. */
export const harvestRequestSchema = v.object({
  ...harvestFieldsSchema.entries,
  id: uuidSchema,
  /** The confirmation number of a report that is sent again because the server has lost it. */
  serverId: v.nullish(v.pipe(v.string(), v.regex(/^[A-Z\d]{4}(-[A-Z\d]{4}){2}$/)), null),
});
export type HarvestRequest = v.InferOutput<typeof harvestRequestSchema>;

export const submittedHarvestSchema = v.object({
  ...harvestSchema.entries,
  state: v.literal('submitted'),
  serverId: v.string(),
});
export type SubmittedHarvest = v.InferOutput<typeof submittedHarvestSchema>;

export const harvestPageSchema = v.object({
  userId: v.string(),
  customerId: v.string(),
  /** In order of acceptance. */
  harvests: v.array(submittedHarvestSchema),
  /** The `after` parameter that fetches the harvests accepted after these. */
  cursor: integerSchema,
  hasMore: v.boolean(),
  /** A hash of the history up to `cursor`. */
  checksum: v.pipe(v.string(), v.hexadecimal()),
  /** The same up to `after`. If it differs from the earlier page's, read the history again. */
  previousChecksum: v.string(),
});
export type HarvestPage = v.InferOutput<typeof harvestPageSchema>;

export const historyChecksumsSchema = v.object({
  userId: v.string(),
  /** One for each carried customer. `checksum` is that of the last page. */
  histories: v.array(v.object({ customerId: uuidSchema, checksum: v.string() })),
  /** A customer who is in neither list was lost in a database restore. */
  removedCustomerIds: v.array(uuidSchema),
});
export type HistoryChecksums = v.InferOutput<typeof historyChecksumsSchema>;

export function isTicketOrPermit({ kind }: { kind: CredentialKind }): boolean {
  return kind === 'harvestTicket' || kind === 'permit';
}

/** A ticket, tag or registration permit covers one animal. */
export function isSingleUse(credential: { kind: CredentialKind }): boolean {
  return isTicketOrPermit(credential) || credential.kind === 'lockingTag';
}

export function namesCredential(fields: HarvestFields, credentialId: string): boolean {
  return fields.credentialId === credentialId || fields.lockingTagId === credentialId;
}

type RecordStatus = Pick<Harvest, 'state' | 'disposition'>;

export function isAccepted({ state, disposition }: RecordStatus): boolean {
  return state === 'submitted' && disposition === 'accepted';
}

/** Whether a harvest or validation is queued, or was accepted and has not been voided. */
export function isInEffect(record: RecordStatus): boolean {
  return record.state === 'pending' || isAccepted(record);
}
