import { z } from 'zod';

import { timestampSchema } from '../api';
import type { CredentialKind } from '../credentials/credential';
import { calendarDateSchema } from '../dates/calendarDate';

export const HARVEST_TYPES = ['hunt', 'sport_fish', 'pu_fish'] as const;
export type HarvestType = (typeof HARVEST_TYPES)[number];

export const SEXES = ['m', 'f', 'unknown'] as const;
export type Sex = (typeof SEXES)[number];

/** What the user enters. An unfinished draft fits this shape; `validateHarvest` has the rules. */
export const harvestFieldsSchema = z.object({
  type: z.enum(HARVEST_TYPES),
  credentialId: z.string().nullable().default(null),
  /** The locking tag, if the species needs one besides `credentialId`. */
  lockingTagId: z.string().nullable().default(null),
  /** A species code, or the empty string. */
  species: z.string().default(''),
  date: calendarDateSchema.nullable().default(null),
  count: z.number().nullable().default(null),
  sex: z.enum(SEXES).nullable().default(null),
  lat: z.number().nullable().default(null),
  lon: z.number().nullable().default(null),
  areaId: z.string().nullable().default(null),
  method: z.string().default(''),
  notes: z.string().default(''),
});
export type HarvestFields = z.infer<typeof harvestFieldsSchema>;
export type HarvestFieldName = keyof HarvestFields;
export type HarvestLocation = Pick<HarvestFields, 'lat' | 'lon' | 'areaId'>;

export const HARVEST_FIELD_NAMES = harvestFieldsSchema.keyof().options;

export const harvestSchema = harvestFieldsSchema.extend({
  id: z.string(),
  userId: z.string(),
  state: z.enum(['draft', 'pending', 'submitted', 'rejected']),
  /** The confirmation number. */
  serverId: z.string().nullable(),
  /** The server's reason for a rejection. */
  error: z.string().nullable(),
  updatedAt: timestampSchema,
});
export type Harvest = z.infer<typeof harvestSchema>;
export type HarvestState = Harvest['state'];

/** `id` is generated on the phone, and is the idempotency key. */
export const harvestRequestSchema = harvestFieldsSchema.extend({ id: z.uuid() });
export type HarvestRequest = z.infer<typeof harvestRequestSchema>;

export const submittedHarvestSchema = harvestSchema.extend({
  state: z.literal('submitted'),
  serverId: z.string(),
});
export type SubmittedHarvest = z.infer<typeof submittedHarvestSchema>;

export const harvestPageSchema = z.object({
  userId: z.string(),
  /** In order of acceptance. */
  harvests: z.array(submittedHarvestSchema),
  /** The `after` parameter that fetches the harvests accepted after these. */
  cursor: z.int(),
  hasMore: z.boolean(),
});
export type HarvestPage = z.infer<typeof harvestPageSchema>;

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
