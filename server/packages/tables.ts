import type { TextBox } from '@ptarmigan/domain/map/textBoxes';
import type { TileBundle } from '@ptarmigan/domain/packages/tileBundle';
import { bigint, boolean, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { bytea, timestamptz } from '../database/columns';

/** Package files, their parts and tiles, addressed by hash. A row's content never changes. */
export const publishedFiles = pgTable('published_files', {
  sha256: text().primaryKey(),
  contentType: text().notNull(),
  content: bytea().notNull(),
  /** Null for images and bundles, which do not compress. */
  gzippedContent: bytea(),
  /** When the last package or tile stopped naming the file. */
  supersededAt: timestamptz(),
});

/** The current version of each package. */
export const packages = pgTable('packages', {
  id: text().primaryKey(),
  name: text().notNull(),
  version: integer().notNull(),
  format: integer().notNull(),
  publishedAt: timestamptz().notNull(),
  sha256: text().notNull(),
  sizeBytes: integer().notNull(),
  /** The hash of the package without its version and publication time. */
  contentSha256: text().notNull(),
  /** Every part that the package names, which keeps it from being deleted. */
  bundleSha256s: text().array().notNull(),
  tileBytes: bigint({ mode: 'number' }).notNull(),
  /** False while the region has no areas. The row stays, so that no version number is reused. */
  isListed: boolean().notNull(),
});
export type PackageRow = typeof packages.$inferSelect;

export const tiles = pgTable(
  'tiles',
  {
    z: integer().notNull(),
    x: integer().notNull(),
    y: integer().notNull(),
    sha256: text().notNull(),
    sizeBytes: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.z, table.x, table.y] })],
);
export type TileRow = typeof tiles.$inferSelect;

/** One row that describes all of `tiles`, or none if no tiles were published. */
export const tileSource = pgTable('tile_source', {
  tileSize: integer().notNull(),
  minZoom: integer().notNull(),
  maxZoom: integer().notNull(),
  attribution: text().notNull(),
  /** Null if the tile directory had no text-boxes.json. */
  textBoxes: jsonb().$type<TextBox[]>(),
  /** Null until `publish` has packed the tiles. */
  bundles: jsonb().$type<TileBundle[]>(),
});
