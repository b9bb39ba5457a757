import { z } from 'zod';

import { timestampSchema } from '../api';
import { calendarDateSchema } from '../dates/calendarDate';
import type { MultiPolygon } from '../geo/geometry';

// Coordinates are validated on import and covered by the package's hash. Validating each one
// again would take seconds on a phone.
const multiPolygonSchema = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: z.custom<MultiPolygon['coordinates']>(Array.isArray),
});

/**
 * A node of the Region > Unit > Subunit tree. A leaf (a subunit, or a unit without subunits) has
 * its label as its id ("20E", "12") and has a geometry. A region ("region-2") and a unit with
 * subunits ("region-2-unit-14") have none; a unit that spans two regions has a node in each.
 */
export const areaSchema = z.object({
  id: z.string(),
  level: z.enum(['region', 'unit', 'subunit']),
  parentId: z.string().nullable(),
  /** Examples: "Southcentral", "Unit 14", "Unit 14C". */
  name: z.string(),
  /** The written boundary, which governs over `geometry`. */
  description: z.string().nullable(),
  geometry: multiPolygonSchema.nullable(),
  /** The id of the region, "1" to "5", whose package holds this area. */
  packageId: z.string(),
});
export type RegArea = z.infer<typeof areaSchema>;
export type LeafArea = RegArea & { geometry: MultiPolygon };

export function isLeafArea(area: RegArea): area is LeafArea {
  return area.geometry !== null;
}

/** One hunt in one leaf area for one regulatory year. */
export const entrySchema = z.object({
  id: z.string(),
  areaId: z.string(),
  /** The part of the area that the hunt covers, as published. */
  areaDescription: z.string().nullable(),
  /** As published, in lower case. */
  species: z.string(),
  /** One code, or a range such as "RG331-RG352". */
  huntCode: z.string().nullable(),
  permitKind: z.string().nullable(),
  residency: z.enum(['resident', 'nonresident', 'both', 'notStated']),
  bagLimit: z.string(),
  seasonKind: z.enum(['dated', 'alwaysOpen', 'closed', 'toBeAnnounced']),
  /** In date order, with both days included. Empty unless `seasonKind` is "dated". */
  periods: z.array(z.object({ start: calendarDateSchema, end: calendarDateSchema })),
  /** The outer span of `periods`. */
  seasonStart: calendarDateSchema.nullable(),
  seasonEnd: calendarDateSchema.nullable(),
  /** The season's wording, as published. */
  seasonText: z.string(),
  textMd: z.string(),
  /** The first and last day of the regulatory year. */
  effectiveFrom: calendarDateSchema,
  effectiveTo: calendarDateSchema,
});
export type RegEntry = z.infer<typeof entrySchema>;

export const placeSchema = z.object({
  name: z.string(),
  altNames: z.array(z.string()),
  /** In lower case: "community", "stream", "lake" and so on. */
  kind: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** The leaf area that contains the place, if any. */
  areaId: z.string().nullable(),
});
export type Place = z.infer<typeof placeSchema>;

export const sectionCategorySchema = z.enum([
  'definitions',
  'methodsMeans',
  'prohibited',
  'personalUse',
]);
export type SectionCategory = z.infer<typeof sectionCategorySchema>;

export const SECTION_CATEGORY_LABELS: Record<SectionCategory, string> = {
  definitions: 'Definitions',
  methodsMeans: 'Methods and means',
  prohibited: 'Prohibited acts',
  personalUse: 'Personal use',
};

export const sectionSchema = z.object({
  id: z.string(),
  category: sectionCategorySchema,
  title: z.string(),
  bodyMd: z.string(),
  citation: z.string().nullable(),
  /** Null for statewide text. */
  regionId: z.string().nullable(),
});
export type RegSection = z.infer<typeof sectionSchema>;

/** Touches the hunts that match every list that is not empty. */
export const emergencyOrderSchema = z.object({
  number: z.string(),
  action: z.enum(['opening', 'closure']),
  /** Leaf area ids ("20E"), or unit numbers ("20") for a whole unit. */
  areas: z.array(z.string()),
  huntCodes: z.array(z.string()),
  species: z.array(z.string()),
  startsAt: timestampSchema,
  /** Null means until further notice. */
  endsAt: timestampSchema.nullable(),
  text: z.string(),
});
export type EmergencyOrder = z.infer<typeof emergencyOrderSchema>;
