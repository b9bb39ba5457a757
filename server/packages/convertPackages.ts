import {
  format1PackageSchema,
  listFormat1Areas,
  listFormat1Leaves,
  listFormat1Places,
} from '@ptarmigan/domain/packages/format1';
import { PACKAGE_FORMAT, STATEWIDE_PACKAGE_ID } from '@ptarmigan/domain/packages/packageFile';
import { and, eq, lt } from 'drizzle-orm';

import type { Database, QueryExecutor } from '../database/connection';
import { acquireLock } from '../database/locks';
import { IMPORT_LOCK } from '../imports/runImport';
import { loadListedPackages } from './publishedFiles';
import { savePublication, type Publication } from './savePublication';
import { packages } from './tables';

export async function hasUnconvertedPackages(db: QueryExecutor): Promise<boolean> {
  const isUnconverted = and(eq(packages.isListed, true), lt(packages.format, PACKAGE_FORMAT));
  return (await db.$count(packages, isUnconverted)) > 0;
}

/** Reads the published files, not the imported rows, which may hold changes not yet published. */
export function convertPackages(db: Database): Promise<void> {
  return db.transaction(async (transaction) => {
    await acquireLock(transaction, IMPORT_LOCK);
    if (!(await hasUnconvertedPackages(transaction))) return;
    const files = await loadListedPackages(transaction, format1PackageSchema);
    const statewide = files.find(({ id }) => id === STATEWIDE_PACKAGE_ID);
    if (!statewide) throw new Error(`The listed packages lack "${STATEWIDE_PACKAGE_ID}".`);
    const regions = files.filter((file) => file !== statewide);

    const publication: Publication = {
      source: statewide.source,
      areas: listFormat1Areas(statewide),
      leaves: regions.flatMap(listFormat1Leaves),
      entries: regions.flatMap(({ entries }) => entries),
      places: files.flatMap(listFormat1Places),
      sections: statewide.sections,
      specialAreas: [],
    };
    const now = new Date(statewide.publishedAt);
    await savePublication(transaction, publication, { now, reportProgress: () => {} });
  });
}
