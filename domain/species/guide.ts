import * as v from 'valibot';

import { sha256Schema } from '../packages/parts';
import { integerSchema } from '../schemas';

export const speciesIdSchema = v.pipe(
  v.string(),
  v.regex(/^[a-z0-9-]{1,60}$/, 'Use at most 60 letters, digits and hyphens.'),
);

export const IMAGE_FORMATS = ['png', 'jpg'] as const;

const speciesImageSchema = v.object({
  sha256: sha256Schema,
  sizeBytes: v.pipe(integerSchema, v.minValue(1)),
  format: v.picklist(IMAGE_FORMATS),
  /** In pixels, after any EXIF rotation. */
  width: v.pipe(integerSchema, v.minValue(1)),
  height: v.pipe(integerSchema, v.minValue(1)),
  caption: v.nullable(v.string()),
  credit: v.nullable(v.string()),
});
export type SpeciesImage = v.InferOutput<typeof speciesImageSchema>;

const speciesSchema = v.object({
  id: speciesIdSchema,
  commonName: v.string(),
  otherNames: v.array(v.string()),
  scientificName: v.string(),
  /** The Taxonomic Serial Number in ITIS. */
  tsn: v.nullable(integerSchema),
  /** The heading under which the guide lists the species. */
  group: v.string(),
  description: v.string(),
  /** One identifying mark on each line. */
  idMarks: v.string(),
  /** `difference` describes the other species. */
  lookAlikes: v.array(v.object({ id: speciesIdSchema, difference: v.string() })),
  images: v.array(speciesImageSchema),
  /** One for each of `images`, relative to the API's address. */
  imageUrls: v.array(v.string()),
});
export type Species = v.InferOutput<typeof speciesSchema>;

/** `version` is a hash that changes with any text or image. */
export const guideVersionSchema = v.object({ version: sha256Schema });

export const guideSchema = v.object({
  ...guideVersionSchema.entries,
  species: v.array(speciesSchema),
});
export type Guide = v.InferOutput<typeof guideSchema>;

export function getImageUrlPath({ sha256 }: SpeciesImage): string {
  return `/species/images/${sha256}`;
}

/** Lists an image once, even if several species show it. */
export function listDistinctImages(species: Pick<Species, 'images'>[]): SpeciesImage[] {
  const allImages = species.flatMap(({ images }) => images);
  return [...new Map(allImages.map((image) => [image.sha256, image])).values()];
}
