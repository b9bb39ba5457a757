import type { TileAddress } from '@ptarmigan/domain/map/tileGrid';
import {
  sectionsResponseSchema,
  STATEWIDE_PACKAGE_ID,
  statewidePackageSchema,
  type PackageVersion,
  type SectionsResponse,
} from '@ptarmigan/domain/packages/packageFile';
import type { EmergencyOrder } from '@ptarmigan/domain/regulations/regulation';
import { and, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import * as v from 'valibot';

import type { Database } from '../database/connection';
import { prepareEmergencyOrdersQuery } from '../regulations/emergencyOrderQueries';
import { loadFiles, type PublishedFile } from './publishedFiles';
import { packages, tiles } from './tables';

interface PackageReader {
  listVersions: () => Promise<PackageVersion[]>;
  /** The orders that are in force at `now` or start later. */
  listEmergencyOrders: (now: Date) => Promise<EmergencyOrder[]>;
  findFile: (sha256: string) => Promise<PublishedFile | undefined>;
  findPackageFile: (packageId: string) => Promise<PublishedFile | undefined>;
  findTileFile: (address: TileAddress) => Promise<PublishedFile | undefined>;
  findSections: () => Promise<SectionsResponse | undefined>;
}

const MAX_CACHE_BYTES = 192_000_000;
const MAX_CACHE_FILE_COUNT = 20_000;

/**
 * Asks PostgreSQL for the current hash on every request, and caches only content by its hash. No
 * entry can go stale, so every instance is correct as soon as `publish` commits.
 */
export function createPackageReader(db: Database): PackageReader {
  const fileCache = new LRUCache<string, PublishedFile>({
    max: MAX_CACHE_FILE_COUNT,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ content, gzippedContent }) =>
      content.length + (gzippedContent?.length ?? 0),
    // A request still gets its file if the entry is evicted while it loads.
    ignoreFetchAbort: true,
    fetchMethod: async (sha256) => (await loadFiles(db, [sha256]))[0],
  });
  const sectionsByFile = new WeakMap<PublishedFile, SectionsResponse>();

  const { id, name, format, version, publishedAt, sizeBytes, sha256 } = packages;
  const versionsQuery = db
    .select({ id, name, format, version, publishedAt, sizeBytes, sha256 })
    .from(packages)
    .where(eq(packages.isListed, true))
    .orderBy(packages.id)
    .prepare('select_package_versions');
  const packageHashQuery = db
    .select({ sha256: packages.sha256 })
    .from(packages)
    .where(and(eq(packages.id, sql.placeholder('packageId')), eq(packages.isListed, true)))
    .prepare('select_package_hash');
  const tileHashQuery = db
    .select({ sha256: tiles.sha256 })
    .from(tiles)
    .where(
      and(
        eq(tiles.z, sql.placeholder('z')),
        eq(tiles.x, sql.placeholder('x')),
        eq(tiles.y, sql.placeholder('y')),
      ),
    )
    .prepare('select_tile_hash');

  async function findPackageFile(packageId: string): Promise<PublishedFile | undefined> {
    const [row] = await packageHashQuery.execute({ packageId });
    return row && fileCache.fetch(row.sha256);
  }

  async function readSections(statewideFile: PublishedFile): Promise<SectionsResponse> {
    const statewide = v.parse(statewidePackageSchema, JSON.parse(statewideFile.content.toString()));
    const parts = await Promise.all(
      statewide.sections.map((part) => fileCache.forceFetch(part.sha256)),
    );
    const sections: unknown = JSON.parse(parts.map(({ content }) => content.toString()).join(''));
    return v.parse(sectionsResponseSchema, { ...statewide, sections });
  }

  return {
    listVersions: async () =>
      (await versionsQuery.execute()).map((row) => ({
        ...row,
        publishedAt: row.publishedAt.toISOString(),
      })),

    listEmergencyOrders: prepareEmergencyOrdersQuery(db),

    findFile: (hash) => fileCache.fetch(hash),

    findPackageFile,

    findTileFile: async ({ z, x, y }) => {
      const [row] = await tileHashQuery.execute({ z, x, y });
      return row && fileCache.fetch(row.sha256);
    },

    findSections: async () => {
      const file = await findPackageFile(STATEWIDE_PACKAGE_ID);
      if (file && !sectionsByFile.has(file)) sectionsByFile.set(file, await readSections(file));
      return file && sectionsByFile.get(file);
    },
  };
}
