import type { Season } from '@ptarmigan/domain/regulations/parseSeason';
import type {
  HunterResidency,
  RegEntry,
  SectionCategory,
} from '@ptarmigan/domain/regulations/regulation';
import type { SpecialArea } from '@ptarmigan/domain/regulations/specialArea';
import { boolean, doublePrecision, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { timestamptz } from '../database/columns';

/** The columns of a table whose rows an import replaces as a set. */
const replaceableColumns = {
  id: text().primaryKey(),
  /** The row's index in the imported files. */
  sortIndex: integer().notNull(),
  contentSha256: text().notNull(),
};

/** Leaf areas only; `publish` derives the regions and units above them. */
export const areas = pgTable('areas', {
  ...replaceableColumns,
  regionId: text().notNull(),
  unit: integer().notNull(),
  /** Null in a unit without subunits. */
  subunit: text(),
  description: text(),
  /** A MultiPolygon. As jsonb, PostgreSQL would convert every coordinate on each read and write. */
  geometryJson: text().notNull(),
});

export const places = pgTable('places', {
  ...replaceableColumns,
  name: text().notNull(),
  altNames: text().array().notNull(),
  kind: text().notNull(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
});

export const hunts = pgTable('hunts', {
  ...replaceableColumns,
  regulatoryYear: integer().notNull(),
  unit: integer().notNull(),
  /** Null for the whole unit. */
  subunit: text(),
  areaDescription: text(),
  zones: text().array().notNull().default([]),
  species: text().notNull(),
  huntCode: text(),
  permitKind: text(),
  residency: text().$type<RegEntry['residency']>().notNull(),
  bagLimit: text().notNull(),
  seasonText: text().notNull(),
  season: jsonb().$type<Season>().notNull(),
  textMd: text().notNull(),
});
export type HuntRow = typeof hunts.$inferSelect;

export const sections = pgTable('sections', {
  ...replaceableColumns,
  category: text().$type<SectionCategory>().notNull(),
  title: text().notNull(),
  bodyMd: text().notNull(),
  citation: text(),
  regionId: text(),
});

export const specialAreas = pgTable('special_areas', {
  ...replaceableColumns,
  name: text().notNull(),
  effect: text().$type<SpecialArea['effect']>().notNull(),
  textMd: text().notNull(),
  speciesCodes: text().array().notNull(),
  /** A MultiPolygon, stored as in `areas`. */
  geometryJson: text().notNull(),
});

export const emergencyOrders = pgTable('emergency_orders', {
  number: text().primaryKey(),
  action: text({ enum: ['opening', 'closure', 'notice'] }).notNull(),
  areas: text().array().notNull(),
  huntCodes: text().array().notNull(),
  species: text().array().notNull(),
  /** Null in a row that version 1 stored, which is upgraded when it is read. */
  speciesCodes: text().array(),
  permitKinds: text().array().notNull().default([]),
  zones: text().array().notNull().default([]),
  residency: text().$type<HunterResidency>(),
  part: text(),
  bagLimit: text(),
  rescinded: boolean().notNull().default(false),
  startsAt: timestamptz().notNull(),
  endsAt: timestamptz(),
  text: text().notNull(),
});
export type EmergencyOrderRow = typeof emergencyOrders.$inferSelect;
