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
export type LeafArea = RegArea & {
  geometry: MultiPolygon;
  /** An outline's copy with fewer vertices, which the map draws when zoomed out. */
  coarseGeometry?: MultiPolygon;
};

/** One hunt in one leaf area for one regulatory year. */
export const entrySchema = v.object({
  id: v.string(),
  areaId: v.string(),
  /** The part of the area that the hunt covers, as published. */
  areaDescription: v.nullable(v.string()),
  /** The zones of the hunt that this entry is for, such as "1". Empty if it names none. */
  zones: v.array(v.string()),
  /** As published, in lower case. */
  species: v.string(),
  /** The result of `resolveSpeciesName(species)`. */
  speciesCodes: v.array(v.string()),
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

/** In an emergency order's `areas`, stands for every area. */
export const STATEWIDE_AREA = 'statewide';

/** Touches the hunts that match `residency` and every list that is not empty. */
export const emergencyOrderSchema = v.object({
  number: v.string(),
  /** A server never sends "unknown". The app gives it to an order that it cannot fully read. */
  action: v.picklist(['opening', 'closure', 'notice', 'unknown']),
  /** Leaf area ids ("20E"), unit numbers ("20") for a whole unit, or STATEWIDE_AREA. */
  areas: v.array(v.string()),
  huntCodes: v.array(v.string()),
  /** As written in the order. Only `speciesCodes` is matched. */
  species: v.array(v.string()),
  speciesCodes: v.array(v.string()),
  permitKinds: v.array(v.string()),
  zones: v.array(v.string()),
  residency: v.nullable(v.picklist(['resident', 'nonresident'])),
  /** Names the part of each hunt that the order is limited to. */
  part: v.nullable(v.string()),
  /** Replaces the published bag limit. */
  bagLimit: v.nullable(v.string()),
  /** False for a version 1 order, whose text may limit it to a zone or a residency. */
  hasExactScope: v.boolean(),
  startsAt: timestampSchema,
  /** Null means until further notice, which only a version 1 order can be. */
  endsAt: v.nullable(timestampSchema),
  text: v.string(),
});
export type EmergencyOrder = v.InferOutput<typeof emergencyOrderSchema>;
/** Hunting rules treat aliens as nonresidents. */
export type HunterResidency = NonNullable<EmergencyOrder['residency']>;
