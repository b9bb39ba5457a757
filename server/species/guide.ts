import { getImageUrlPath, type Guide, type Species } from '@ptarmigan/domain/species/guide';
import { eq } from 'drizzle-orm';

import type { QueryExecutor } from '../database/connection';
import { computeSha256 } from '../regulations/sha256';
import { species, type SpeciesRow } from './tables';

function computeVersion(rows: Pick<SpeciesRow, 'contentSha256'>[]): string {
  return computeSha256(rows.map(({ contentSha256 }) => contentSha256).join());
}

function serializeSpecies(row: SpeciesRow): Species {
  const { sortIndex, isListed, contentSha256, ...fields } = row;
  return { ...fields, imageUrls: row.images.map(getImageUrlPath) };
}

export async function loadGuideVersion(db: QueryExecutor): Promise<string> {
  const rows = await db
    .select({ contentSha256: species.contentSha256 })
    .from(species)
    .where(eq(species.isListed, true))
    .orderBy(species.sortIndex);
  return computeVersion(rows);
}

export async function loadGuide(db: QueryExecutor): Promise<Guide> {
  const rows = await db
    .select()
    .from(species)
    .where(eq(species.isListed, true))
    .orderBy(species.sortIndex);
  return { version: computeVersion(rows), species: rows.map(serializeSpecies) };
}
