import * as v from 'valibot';

import { timestampSchema } from '../api';
import { calendarDateSchema } from '../dates/calendarDate';
import type { MultiPolygon } from '../geo/geometry';
import { finiteNumberSchema } from '../schemas';

// Coordinates are validated on import and covered by the package's hash. Validating each one
// again would take seconds on a phone.
export const multiPolygonSchema = v.object({
  type: v.literal('MultiPolygon'),
  coordinates: v.custom<MultiPolygon['coordinates']>(Array.isArray),
});

/**
 * A node of the Region > Unit > Subunit tree. A leaf (a subunit, or a unit without subunits) has
 * its label as its id ("20E", "12"). The other nodes are regions ("region-2") and units with
 * subunits ("region-2-unit-14"); a unit that spans two regions has a node in each.
 */
export const areaSchema = v.object({
  id: v.string(),
  level: v.picklist(['region', 'unit', 'subunit']),
  parentId: v.nullable(v.string()),
  /** Examples: "Southcentral", "Unit 14", "Unit 14C". */
  name: v.string(),
  /** The written boundary, which governs over any geometry. */
  description: v.nullable(v.string()),
  isLeaf: v.boolean(),
  /** The id of the region, "1" to "5", whose package holds this area. */
  packageId: v.string(),
});
export type RegArea = v.InferOutput<typeof areaSchema>;
export type LeafArea = RegArea & { geometry: MultiPolygon };

/** One hunt in one leaf area for one regulatory year. */
export const entrySchema = v.object({
  id: v.string(),
  areaId: v.string(),
  /** The part of the area that the hunt covers, as published. */
  areaDescription: v.nullable(v.string()),
  /** As published, in lower case. */
  species: v.string(),
  /** One code, or a range such as "RG331-RG352". */
  huntCode: v.nullable(v.string()),
  permitKind: v.nullable(v.string()),
  residency: v.picklist(['resident', 'nonresident', 'both', 'notStated']),
  bagLimit: v.string(),
  seasonKind: v.picklist(['dated', 'alwaysOpen', 'closed', 'toBeAnnounced']),
  /** In date order, with both days included. Empty unless `seasonKind` is "dated". */
  periods: v.array(v.object({ start: calendarDateSchema, end: calendarDateSchema })),
  /** The outer span of `periods`. */
  seasonStart: v.nullable(calendarDateSchema),
  seasonEnd: v.nullable(calendarDateSchema),
  /** The season's wording, as published. */
  seasonText: v.string(),
  textMd: v.string(),
  /** The first and last day of the regulatory year. */
  effectiveFrom: calendarDateSchema,
  effectiveTo: calendarDateSchema,
});
export type RegEntry = v.InferOutput<typeof entrySchema>;

export const placeSchema = v.object({
  name: v.string(),
  altNames: v.array(v.string()),
  /** In lower case: "community", "stream", "lake" and so on. */
  kind: v.string(),
  lat: finiteNumberSchema,
  lon: finiteNumberSchema,
  /** The leaf area that contains the place, if any. */
  areaId: v.nullable(v.string()),
});
export type Place = v.InferOutput<typeof placeSchema>;

export const sectionCategorySchema = v.picklist([
  'definitions',
  'methodsMeans',
  'prohibited',
  'personalUse',
]);
export type SectionCategory = v.InferOutput<typeof sectionCategorySchema>;

export const SECTION_CATEGORY_LABELS: Record<SectionCategory, string> = {
  definitions: 'Definitions',
  methodsMeans: 'Methods and means',
  prohibited: 'Prohibited acts',
  personalUse: 'Personal use',
};

export const sectionSchema = v.object({
  id: v.string(),
  category: sectionCategorySchema,
  title: v.string(),
  bodyMd: v.string(),
  citation: v.nullable(v.string()),
  /** Null for statewide text. */
  regionId: v.nullable(v.string()),
});
export type RegSection = v.InferOutput<typeof sectionSchema>;

/** Touches the hunts that match every list that is not empty. */
export const emergencyOrderSchema = v.object({
  number: v.string(),
  action: v.picklist(['opening', 'closure']),
  /** Leaf area ids ("20E"), or unit numbers ("20") for a whole unit. */
  areas: v.array(v.string()),
  huntCodes: v.array(v.string()),
  species: v.array(v.string()),
  startsAt: timestampSchema,
  /** Null means until further notice. */
  endsAt: v.nullable(timestampSchema),
  text: v.string(),
});
export type EmergencyOrder = v.InferOutput<typeof emergencyOrderSchema>;
