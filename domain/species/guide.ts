import { z } from 'zod';

import { sha256Schema } from '../packages/packageFile';

export const speciesIdSchema = z
  .string()
  .regex(/^[a-z0-9-]{1,60}$/, 'Use at most 60 letters, digits and hyphens.');

export const IMAGE_FORMATS = ['png', 'jpg'] as const;

const speciesImageSchema = z.object({
  sha256: sha256Schema,
  sizeBytes: z.int().positive(),
  format: z.enum(IMAGE_FORMATS),
  /** In pixels, after any EXIF rotation. */
  width: z.int().positive(),
  height: z.int().positive(),
  caption: z.string().nullable(),
  credit: z.string().nullable(),
});
export type SpeciesImage = z.infer<typeof speciesImageSchema>;

const speciesSchema = z.object({
  id: speciesIdSchema,
  commonName: z.string(),
  otherNames: z.array(z.string()),
  scientificName: z.string(),
  /** The Taxonomic Serial Number in ITIS. */
  tsn: z.int().nullable(),
  /** The heading under which the guide lists the species. */
  group: z.string(),
  description: z.string(),
  /** One identifying mark on each line. */
  idMarks: z.string(),
  /** `difference` describes the other species. */
  lookAlikes: z.array(z.object({ id: speciesIdSchema, difference: z.string() })),
  images: z.array(speciesImageSchema),
  /** One for each of `images`, relative to the API's address. */
  imageUrls: z.array(z.string()),
});
export type Species = z.infer<typeof speciesSchema>;

/** `version` is a hash that changes with any text or image. */
export const guideVersionSchema = z.object({ version: sha256Schema });

export const guideSchema = guideVersionSchema.extend({ species: z.array(speciesSchema) });
export type Guide = z.infer<typeof guideSchema>;

export function getImageUrlPath({ sha256 }: SpeciesImage): string {
  return `/species/images/${sha256}`;
}

/** Lists an image once, even if several species show it. */
export function listDistinctImages(species: Pick<Species, 'images'>[]): SpeciesImage[] {
  const allImages = species.flatMap(({ images }) => images);
  return [...new Map(allImages.map((image) => [image.sha256, image])).values()];
}
