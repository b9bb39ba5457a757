import * as v from 'valibot';

import { timestampSchema } from '../api';
import { getAlaskaDate } from '../dates/alaskaTime';
import { calendarDateSchema } from '../dates/calendarDate';

const serialsSchema = v.array(v.string());

/** Hexadecimal serials that share every other field. */
const serialGroupSchema = v.object({
  /** A withdrawn code was replaced by one with another serial. An active one has been validated. */
  status: v.picklist(['revoked', 'withdrawn', 'used', 'active']),
  validationDate: v.nullable(calendarDateSchema),
  validTo: v.nullable(calendarDateSchema),
  serials: serialsSchema,
});
export type SerialGroup = v.InferOutput<typeof serialGroupSchema>;

/** Every unexpired code that is revoked, withdrawn, used or validated. */
export const revocationListSchema = v.object({
  issuer: v.string(),
  serverTime: timestampSchema,
  /** Identifies this version of the list to the server. */
  cursor: v.optional(v.string()),
  groups: v.array(serialGroupSchema),
});
export type RevocationList = v.InferOutput<typeof revocationListSchema>;

/** The body of `GET /revocations/changes`. */
export const revocationUpdateSchema = v.object({
  ...revocationListSchema.entries,
  cursor: v.string(),
  /** True if `groups` is the whole list, and false if it holds only serials that changed. */
  isComplete: v.boolean(),
  /** Serials that are no longer on the list. */
  removedSerials: serialsSchema,
});
export type RevocationUpdate = v.InferOutput<typeof revocationUpdateSchema>;

/** The body of `GET /revocations`: the whole list, without dates. */
export const serialListsSchema = v.object({
  issuer: v.string(),
  serverTime: timestampSchema,
  revoked: serialsSchema,
  used: serialsSchema,
  withdrawn: serialsSchema,
});
export type SerialLists = v.InferOutput<typeof serialListsSchema>;

/** `update` must have been requested with the cursor of `list`. */
export function applyRevocationUpdate(
  list: RevocationList | undefined,
  { isComplete, removedSerials, ...update }: RevocationUpdate,
): RevocationList {
  if (isComplete || !list) return update;

  const today = getAlaskaDate(new Date(update.serverTime));
  const changedSerials = new Set([
    ...removedSerials,
    ...update.groups.flatMap(({ serials }) => serials),
  ]);
  const unchangedGroups = list.groups
    .filter(({ validTo }) => validTo === null || validTo >= today)
    .map((group) => ({
      ...group,
      serials: group.serials.filter((serial) => !changedSerials.has(serial)),
    }))
    .filter(({ serials }) => serials.length > 0);
  return { ...update, groups: [...unchangedGroups, ...update.groups] };
}
