import { z } from 'zod';

import { timestampSchema } from '../api';
import {
  areaSchema,
  emergencyOrderSchema,
  entrySchema,
  placeSchema,
  sectionSchema,
} from '../regulations/regulation';

export const STATEWIDE_PACKAGE_ID = 'statewide';
export const PACKAGE_FORMAT = 1;

export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);
/** A region's number, or "statewide". It is safe as a file name. */
export const packageIdSchema = z.string().regex(/^(statewide|[1-9]\d?)$/);

/** A stored zip of `z/x/y.png` entries, served at `GET /packages/bundles/:sha256`. */
const tileBundleSchema = z.object({
  sha256: sha256Schema,
  sizeBytes: z.int(),
  tileCount: z.int(),
});
export type TileBundle = z.infer<typeof tileBundleSchema>;

export const tileSetSchema = z.object({
  /** The width and height of a tile in pixels. */
  tileSize: z.int(),
  minZoom: z.int(),
  maxZoom: z.int(),
  /** The highest zoom that `GET /tiles/:z/:x/:y.png` serves. */
  serverMaxZoom: z.int(),
  attribution: z.string(),
  bundles: z.array(tileBundleSchema),
});
export type TileSet = z.infer<typeof tileSetSchema>;

/**
 * The body of `GET /regions/:id/package`. A region's package holds its areas with full boundaries,
 * its entries and its places. The statewide package holds the whole tree with simplified outlines,
 * the communities, the places that lie in no area, and the sections.
 */
export const packageFileSchema = z.object({
  format: z.literal(PACKAGE_FORMAT),
  id: packageIdSchema,
  version: z.int(),
  publishedAt: timestampSchema,
  source: z.object({ official: z.boolean(), text: z.string().nullable() }),
  /** The farthest that a geometry in `areas` lies from the full boundary; 0 in a region. */
  outlineErrorMeters: z.number(),
  areas: z.array(areaSchema),
  entries: z.array(entrySchema),
  places: z.array(placeSchema),
  sections: z.array(sectionSchema),
  /** Null if no tiles were ever published. */
  tiles: tileSetSchema.nullable(),
});
export type PackageFile = z.infer<typeof packageFileSchema>;

/** The body of `GET /sections/:category`: that category's part of the statewide package. */
export const sectionsResponseSchema = packageFileSchema.pick({
  version: true,
  publishedAt: true,
  source: true,
  sections: true,
});
export type SectionsResponse = z.infer<typeof sectionsResponseSchema>;

export const packageVersionSchema = z.object({
  id: packageIdSchema,
  /** The region's name, or "Statewide". */
  name: z.string(),
  version: z.int(),
  publishedAt: timestampSchema,
  /** The size and hash of the package file. */
  sizeBytes: z.int(),
  sha256: sha256Schema,
  /** The total size of the package's tile bundles. */
  tileBytes: z.int(),
  /** The hash of the bundle list: equal hashes mean equal tiles. */
  tileSetSha256: sha256Schema,
});
export type PackageVersion = z.infer<typeof packageVersionSchema>;

/** The body of `GET /packages/versions`. `packages` is empty until the first `publish`. */
export const packageVersionsResponseSchema = z.object({
  serverTime: timestampSchema,
  packages: z.array(packageVersionSchema),
  emergencyOrders: z.array(emergencyOrderSchema),
});
export type PackageVersionsResponse = z.infer<typeof packageVersionsResponseSchema>;
