import * as v from 'valibot';

import {
  areaSchema,
  multiPolygonSchema,
  placeSchema,
  sectionSchema,
  type LeafArea,
  type Place,
  type RegArea,
} from '../regulations/regulation';
import { entryV1Schema, upgradeEntry } from '../regulations/version1';
import { finiteNumberSchema, integerSchema } from '../schemas';
import {
  editionEntries,
  PACKAGE_FORMAT,
  packageIdSchema,
  packageVersionSchema,
  STATEWIDE_PACKAGE_ID,
  type PackageFile,
} from './packageFile';
import { saveDocument, sha256Schema, type PackageDocument, type SavePart } from './parts';

/** A package as databases and phones stored it in format 1, with all of its content in one file. */
export const format1PackageSchema = v.object({
  format: v.literal(1),
  id: packageIdSchema,
  ...editionEntries,
  outlineErrorMeters: finiteNumberSchema,
  areas: v.array(
    v.object({
      ...v.omit(areaSchema, ['isLeaf']).entries,
      geometry: v.nullable(multiPolygonSchema),
    }),
  ),
  entries: v.array(v.pipe(entryV1Schema, v.transform(upgradeEntry))),
  places: v.array(placeSchema),
  sections: v.array(sectionSchema),
  tiles: v.nullable(
    v.object({
      tileSize: integerSchema,
      minZoom: integerSchema,
      maxZoom: integerSchema,
      serverMaxZoom: integerSchema,
      attribution: v.string(),
    }),
  ),
});
export type Format1Package = v.InferOutput<typeof format1PackageSchema>;

/** An item of the list of versions, as phones stored it in format 1. */
export const format1VersionSchema = v.object({
  ...packageVersionSchema.entries,
  format: v.optional(v.literal(1), 1),
  tileBytes: integerSchema,
  tileSetSha256: sha256Schema,
});

export function listFormat1Areas(file: Format1Package): RegArea[] {
  return file.areas.map(({ geometry, ...area }) => ({ ...area, isLeaf: geometry !== null }));
}

/** With exact boundaries in a region's file, and with outlines in the statewide file. */
export function listFormat1Leaves(file: Format1Package): LeafArea[] {
  return file.areas.flatMap(({ geometry, ...area }) =>
    geometry ? [{ ...area, isLeaf: true, geometry }] : [],
  );
}

/** Leaves out a region's communities, which the statewide file also holds. */
export function listFormat1Places({ id, places }: Format1Package): Place[] {
  return places.filter(({ kind }) => id === STATEWIDE_PACKAGE_ID || kind !== 'community');
}

/** The result names no tile list, because format 1 bundles do not follow blocks of the grid. */
export async function convertFormat1Package(
  file: Format1Package,
  savePart: SavePart,
): Promise<PackageFile> {
  const { id, version, publishedAt, source, entries, tiles } = file;
  const places = await saveDocument(listFormat1Places(file), savePart);
  const commonFields = { format: PACKAGE_FORMAT, version, publishedAt, source, places } as const;
  const leaves = listFormat1Leaves(file).map(({ id, geometry }) => ({ id, geometry }));

  if (id !== STATEWIDE_PACKAGE_ID) {
    const boundaries: Record<string, PackageDocument> = {};
    for (const leaf of leaves) boundaries[leaf.id] = await saveDocument(leaf.geometry, savePart);
    return { ...commonFields, id, entries, boundaries, tileLists: {} };
  }
  return {
    ...commonFields,
    id,
    areas: listFormat1Areas(file),
    outlines: await saveDocument({ errorMeters: file.outlineErrorMeters, areas: leaves }, savePart),
    specialAreas: null,
    sections: await saveDocument(file.sections, savePart),
    baseMap: tiles && {
      tileSize: tiles.tileSize,
      minZoom: tiles.minZoom,
      overviewMaxZoom: tiles.maxZoom,
      maxZoom: tiles.serverMaxZoom,
      attribution: tiles.attribution,
    },
    overviewTiles: null,
  };
}
