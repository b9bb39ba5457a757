import * as v from 'valibot';

import { timestampSchema } from '../api';
import {
  areaSchema,
  emergencyOrderSchema,
  entrySchema,
  multiPolygonSchema,
  placeSchema,
  sectionSchema,
  type LeafArea,
} from '../regulations/regulation';
import { entryV1Schema, upgradeEntry } from '../regulations/version1';
import { finiteNumberSchema, integerSchema } from '../schemas';

export const STATEWIDE_PACKAGE_ID = 'statewide';
export const PACKAGE_FORMAT = 1;

export const sha256Schema = v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/));
/** A region's number, or "statewide". It is safe as a file name. */
export const packageIdSchema = v.pipe(v.string(), v.regex(/^(statewide|[1-9]\d?)$/));

/** A stored zip of `z/x/y.png` entries, served at `GET /packages/bundles/:sha256`. */
const tileBundleSchema = v.object({
  sha256: sha256Schema,
  sizeBytes: integerSchema,
  tileCount: integerSchema,
});
export type TileBundle = v.InferOutput<typeof tileBundleSchema>;

export const tileSetSchema = v.object({
  /** The width and height of a tile in pixels. */
  tileSize: integerSchema,
  minZoom: integerSchema,
  maxZoom: integerSchema,
  /** The highest zoom that `GET /tiles/:z/:x/:y.png` serves. */
  serverMaxZoom: integerSchema,
  attribution: v.string(),
  bundles: v.array(tileBundleSchema),
});
export type TileSet = v.InferOutput<typeof tileSetSchema>;

const packageAreaSchema = v.object({
  ...v.omit(areaSchema, ['isLeaf']).entries,
  geometry: v.nullable(multiPolygonSchema),
});
export type PackageArea = v.InferOutput<typeof packageAreaSchema>;

export function listLeafAreas(areas: PackageArea[]): LeafArea[] {
  return areas.flatMap(({ geometry, ...area }) =>
    geometry ? [{ ...area, geometry, isLeaf: true }] : [],
  );
}

/**
 * The body of `GET /regions/:id/package`. A region's package holds its areas with full boundaries,
 * its entries and its places. The statewide package holds the whole tree with simplified outlines,
 * the communities, the places that lie in no area, and the sections.
 */
export const packageFileSchema = v.object({
  format: v.literal(PACKAGE_FORMAT),
  id: packageIdSchema,
  version: integerSchema,
  publishedAt: timestampSchema,
  source: v.object({ official: v.boolean(), text: v.nullable(v.string()) }),
  /** The farthest that a geometry in `areas` lies from the full boundary; 0 in a region. */
  outlineErrorMeters: finiteNumberSchema,
  areas: v.array(packageAreaSchema),
  entries: v.array(v.union([entrySchema, v.pipe(entryV1Schema, v.transform(upgradeEntry))])),
  places: v.array(placeSchema),
  sections: v.array(sectionSchema),
  /** Null if no tiles were ever published. */
  tiles: v.nullable(tileSetSchema),
});
export type PackageFile = v.InferOutput<typeof packageFileSchema>;

/** The body of `GET /sections/:category`: that category's part of the statewide package. */
export const sectionsResponseSchema = v.pick(packageFileSchema, [
  'version',
  'publishedAt',
  'source',
  'sections',
]);
export type SectionsResponse = v.InferOutput<typeof sectionsResponseSchema>;

export const packageVersionSchema = v.object({
  id: packageIdSchema,
  /** The region's name, or "Statewide". */
  name: v.string(),
  version: integerSchema,
  publishedAt: timestampSchema,
  /** The size and hash of the package file. */
  sizeBytes: integerSchema,
  sha256: sha256Schema,
  /** The total size of the package's tile bundles. */
  tileBytes: integerSchema,
  /** The hash of the bundle list: equal hashes mean equal tiles. */
  tileSetSha256: sha256Schema,
});
export type PackageVersion = v.InferOutput<typeof packageVersionSchema>;

/** The body of `GET /packages/versions`. `packages` is empty until the first `publish`. */
export const packageVersionsResponseSchema = v.object({
  serverTime: timestampSchema,
  packages: v.array(packageVersionSchema),
  emergencyOrders: v.array(emergencyOrderSchema),
});
export type PackageVersionsResponse = v.InferOutput<typeof packageVersionsResponseSchema>;
