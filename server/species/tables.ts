import { IMAGE_FORMATS, type Species } from '@ptarmigan/domain/species/guide';
import { boolean, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { bytea } from '../database/columns';

export const species = pgTable('species', {
  id: text().primaryKey(),
  /** The guide lists species in the order in which they were first imported. */
  sortIndex: integer().notNull(),
  isListed: boolean().notNull(),
  commonName: text().notNull(),
  otherNames: text().array().notNull(),
  scientificName: text().notNull(),
  tsn: integer(),
  group: text().notNull(),
  description: text().notNull(),
  idMarks: text().notNull(),
  lookAlikes: jsonb().$type<Species['lookAlikes']>().notNull(),
  images: jsonb().$type<Species['images']>().notNull(),
  /** The hash of the imported item, from which the guide's version is computed. */
  contentSha256: text().notNull(),
});
export type SpeciesRow = typeof species.$inferSelect;

/** Addressed by hash. A row's content never changes. */
export const speciesImages = pgTable('species_images', {
  sha256: text().primaryKey(),
  format: text({ enum: IMAGE_FORMATS }).notNull(),
  content: bytea().notNull(),
});
