import * as v from 'valibot';

import { timestampSchema } from '../api';
import type { CredentialKind } from '../credentials/credential';
import { calendarDateSchema } from '../dates/calendarDate';
import { finiteNumberSchema, integerSchema, uuidSchema } from '../schemas';

export const HARVEST_TYPES = ['hunt', 'sport_fish', 'pu_fish'] as const;
export type HarvestType = (typeof HARVEST_TYPES)[number];

export const SEXES = ['m', 'f', 'unknown'] as const;
export type Sex = (typeof SEXES)[number];

/** What the user enters. An unfinished draft fits this shape; `validateHarvest` has the rules. */
export const harvestFieldsSchema = v.object({
  type: v.picklist(HARVEST_TYPES),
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
  areaId: v.nullish(v.string(), null),
  method: v.optional(v.string(), ''),
  notes: v.optional(v.string(), ''),
});
export type HarvestFields = v.InferOutput<typeof harvestFieldsSchema>;
export type HarvestFieldName = keyof HarvestFields;
export type HarvestLocation = Pick<HarvestFields, 'lat' | 'lon' | 'areaId'>;

export const HARVEST_FIELD_NAMES = v.keyof(harvestFieldsSchema).options;

export const harvestSchema = v.object({
  ...harvestFieldsSchema.entries,
  id: v.string(),
  userId: v.string(),
  state: v.picklist(['draft', 'pending', 'submitted', 'rejected']),
  /** The confirmation number. */
  serverId: v.nullable(v.string()),
  /** The server's reason for a rejection. */
  error: v.nullable(v.string()),
  updatedAt: timestampSchema,
});
export type Harvest = v.InferOutput<typeof harvestSchema>;
export type HarvestState = Harvest['state'];

/** `id` is generated on the phone, and is the idempotency key. */
export const harvestRequestSchema = v.object({ ...harvestFieldsSchema.entries, id: uuidSchema });
export type HarvestRequest = v.InferOutput<typeof harvestRequestSchema>;

export const submittedHarvestSchema = v.object({
  ...harvestSchema.entries,
  state: v.literal('submitted'),
  serverId: v.string(),
});
export type SubmittedHarvest = v.InferOutput<typeof submittedHarvestSchema>;

export const harvestPageSchema = v.object({
  userId: v.string(),
  /** In order of acceptance. */
  harvests: v.array(submittedHarvestSchema),
  /** The `after` parameter that fetches the harvests accepted after these. */
  cursor: integerSchema,
  hasMore: v.boolean(),
});
export type HarvestPage = v.InferOutput<typeof harvestPageSchema>;

export function isTicketOrPermit({ kind }: { kind: CredentialKind }): boolean {
  return kind === 'harvestTicket' || kind === 'permit';
}

/** A ticket, tag or registration permit covers one animal. */
export function isSingleUse(credential: { kind: CredentialKind }): boolean {
  return isTicketOrPermit(credential) || credential.kind === 'lockingTag';
}

/** Whether accepting `harvest` sets the status of `credential` to "used". */
export function consumesCredential(
  harvest: HarvestFields,
  credential: { id: string; kind: CredentialKind },
): boolean {
  return (
    isSingleUse(credential) && [harvest.credentialId, harvest.lockingTagId].includes(credential.id)
  );
}
