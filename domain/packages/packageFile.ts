import * as v from 'valibot';

import { timestampSchema } from '../api';
import {
  areaSchema,
  emergencyOrderSchema,
  entrySchema,
  sectionSchema,
  type LeafArea,
} from '../regulations/regulation';
import { integerSchema } from '../schemas';
import { documentSchema, sha256Schema } from './parts';

export const STATEWIDE_PACKAGE_ID = 'statewide';
export const PACKAGE_FORMAT = 2;

const regionIdSchema = v.pipe(v.string(), v.regex(/^[1-9]\d?$/));
/** A region's number, or "statewide". It is safe as a file name. */
export const packageIdSchema = v.union([regionIdSchema, v.literal(STATEWIDE_PACKAGE_ID)]);

const sourceSchema = v.object({ official: v.boolean(), text: v.nullable(v.string()) });
export type PackageSource = v.InferOutput<typeof sourceSchema>;

export const editionEntries = {
  version: integerSchema,
  publishedAt: timestampSchema,
  source: sourceSchema,
};

const tileListSchema = v.object({
  /** `TileBundle[]`, lowest zoom first. No two of one publication's blocks overlap. */
  bundles: documentSchema,
  /** The total size of those bundles. */
  tileBytes: integerSchema,
});
export type TileList = v.InferOutput<typeof tileListSchema>;

const baseMapSchema = v.object({
  /** The width and height of a tile in pixels. */
  tileSize: integerSchema,
  minZoom: integerSchema,
  /** The highest zoom of the overview tiles, which every phone holds. */
  overviewMaxZoom: integerSchema,
  maxZoom: integerSchema,
  attribution: v.string(),
});
export type BaseMap = v.InferOutput<typeof baseMapSchema>;

/** Neighbours have identical vertices along the border that they share. */
export interface Outlines {
  /** The farthest that an outline lies from its exact boundary. */
  errorMeters: number;
  areas: Pick<LeafArea, 'id' | 'geometry' | 'coarseGeometry'>[];
}

const regionPackageSchema = v.object({
  format: v.literal(PACKAGE_FORMAT),
  id: regionIdSchema,
  ...editionEntries,
  entries: v.array(entrySchema),
  /** `Place[]`: those in the region's areas, except communities. */
  places: documentSchema,
  /** A `MultiPolygon` for each leaf area, by its id. */
  boundaries: v.record(v.string(), documentSchema),
  /** For the region and each of its units and subunits, by area id. Empty without a base map. */
  tileLists: v.record(v.string(), tileListSchema),
});
export type RegionPackage = v.InferOutput<typeof regionPackageSchema>;

export const statewidePackageSchema = v.object({
  format: v.literal(PACKAGE_FORMAT),
  id: v.literal(STATEWIDE_PACKAGE_ID),
  ...editionEntries,
  /** The whole tree: each region, then each of its units followed by that unit's subunits. */
  areas: v.array(areaSchema),
  /** `Outlines`. */
  outlines: documentSchema,
  /** `SpecialArea[]`, or null if none is published. */
  specialAreas: v.nullable(documentSchema),
  /** `RegSection[]`. */
  sections: documentSchema,
  /** `Place[]`: the communities, and the places that lie in no area. */
  places: documentSchema,
  /** Both are null if no tiles were ever published. */
  baseMap: v.nullable(baseMapSchema),
  overviewTiles: v.nullable(tileListSchema),
  /** `TextBox[]`: where the tiles have names. Absent if the tiles came without that list. */
  textBoxes: v.optional(documentSchema),
});
export type StatewidePackage = v.InferOutput<typeof statewidePackageSchema>;

/** The body of `GET /regions/:id/package`. */
export const packageFileSchema = v.union([statewidePackageSchema, regionPackageSchema]);
export type PackageFile = StatewidePackage | RegionPackage;

/** The body of `GET /sections/:category`: that category's part of the statewide package. */
export const sectionsResponseSchema = v.object({
  ...editionEntries,
  sections: v.array(sectionSchema),
});
export type SectionsResponse = v.InferOutput<typeof sectionsResponseSchema>;

export const packageVersionSchema = v.object({
  id: packageIdSchema,
  /** The region's name, or "Statewide". */
  name: v.string(),
  format: integerSchema,
  version: integerSchema,
  publishedAt: timestampSchema,
  /** The size and hash of the package file. */
  sizeBytes: integerSchema,
  sha256: sha256Schema,
});
export type PackageVersion = v.InferOutput<typeof packageVersionSchema>;

/** The body of `GET /packages/versions`. `packages` is empty until the first `publish`. */
export const packageVersionsResponseSchema = v.object({
  packages: v.array(packageVersionSchema),
  emergencyOrders: v.array(emergencyOrderSchema),
});
export type PackageVersionsResponse = v.InferOutput<typeof packageVersionsResponseSchema>;
