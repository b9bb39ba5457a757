import { createAreaIndex } from '@ptarmigan/domain/geo/areaIndex';
import {
  listLeafAreas,
  STATEWIDE_PACKAGE_ID,
  type PackageArea,
  type PackageFile,
} from '@ptarmigan/domain/packages/packageFile';
import {
  type LeafArea,
  type Place,
  type RegSection,
} from '@ptarmigan/domain/regulations/regulation';
import { notInArray } from 'drizzle-orm';

import type { Database, Transaction } from '../database/connection';
import { acquireLock } from '../database/locks';
import { IMPORT_LOCK } from '../imports/runImport';
import { assertAreasAreImported } from '../regulations/areaLabel';
import { COMMUNITY_KIND } from '../regulations/placesImporter';
import { REGIONS } from '../regulations/regions';
import { places, sections } from '../regulations/tables';
import { loadAreaTree } from './areaTree';
import { loadEntries } from './entries';
import { importTiles } from './importTiles';
import { deleteSupersededFiles } from './publishedFiles';
import { savePackage, type PackageDraft, type SavedPackage } from './savePackage';
import { OUTLINE_ERROR_METERS, simplifyOutline } from './simplifyOutline';
import { packages } from './tables';
import { createTileSetBuilder } from './tileSets';

interface PublishOptions {
  /** Without it, the stored tiles are kept. */
  tileDirectory?: string;
  source: PackageFile['source'];
  now: Date;
  reportProgress: (message: string) => void;
}

async function loadUnassignedPlaces(transaction: Transaction): Promise<Place[]> {
  const { name, altNames, kind, lat, lon } = places;
  const rows = await transaction
    .select({ name, altNames, kind, lat, lon })
    .from(places)
    .orderBy(places.sortIndex);
  return rows.map((row) => ({ ...row, areaId: null }));
}

function loadSections(transaction: Transaction): Promise<RegSection[]> {
  const { id, category, title, bodyMd, citation, regionId } = sections;
  return transaction
    .select({ id, category, title, bodyMd, citation, regionId })
    .from(sections)
    .orderBy(sections.sortIndex);
}

/** Sets `areaId` on each place that has none and lies in one of `leaves`. */
function assignPlaces(allPlaces: Place[], leaves: LeafArea[]): void {
  const { findArea } = createAreaIndex(leaves);
  for (const place of allPlaces) place.areaId ??= findArea(place)?.id ?? null;
}

function simplifyArea(area: PackageArea): PackageArea {
  return { ...area, geometry: area.geometry && simplifyOutline(area.geometry) };
}

/** Yields one region at a time, so that only its boundaries are in memory, and then statewide. */
async function* buildDrafts(
  transaction: Transaction,
  { source, now, reportProgress }: PublishOptions,
): AsyncGenerator<PackageDraft> {
  const allEntries = await loadEntries(transaction, now);
  const allPlaces = await loadUnassignedPlaces(transaction);
  const tileSetBuilder = await createTileSetBuilder(transaction, reportProgress);
  const simplifiedAreas: PackageArea[] = [];

  for (const region of REGIONS) {
    reportProgress(`Region ${region.id} of ${REGIONS.length}`);
    const areas = await loadAreaTree(transaction, region);
    if (areas.length === 0) continue;
    const leaves = listLeafAreas(areas);
    const leafIds = new Set<string | null>(leaves.map(({ id }) => id));
    assignPlaces(allPlaces, leaves);
    simplifiedAreas.push(...areas.map(simplifyArea));
    yield {
      name: region.name,
      content: {
        id: region.id,
        source,
        outlineErrorMeters: 0,
        areas,
        entries: allEntries.filter(({ areaId }) => leafIds.has(areaId)),
        places: allPlaces.filter(({ areaId }) => leafIds.has(areaId)),
        sections: [],
        tiles: await tileSetBuilder.buildRegionTileSet(leaves),
      },
    };
  }

  yield {
    name: 'Statewide',
    content: {
      id: STATEWIDE_PACKAGE_ID,
      source,
      outlineErrorMeters: OUTLINE_ERROR_METERS,
      areas: simplifiedAreas,
      entries: [],
      places: allPlaces.filter(({ kind, areaId }) => kind === COMMUNITY_KIND || areaId === null),
      sections: await loadSections(transaction),
      tiles: await tileSetBuilder.buildOverviewTileSet(),
    },
  };
}

/** Builds every package from the imported data, in one transaction. */
export function publishPackages(db: Database, options: PublishOptions): Promise<SavedPackage[]> {
  const { tileDirectory, now, reportProgress } = options;
  return db.transaction(async (transaction) => {
    await acquireLock(transaction, IMPORT_LOCK);
    await assertAreasAreImported(transaction);
    if (tileDirectory !== undefined) await importTiles(transaction, tileDirectory, reportProgress);

    const savedPackages: SavedPackage[] = [];
    for await (const draft of buildDrafts(transaction, options)) {
      savedPackages.push(await savePackage(transaction, draft, now));
    }

    const savedIds = savedPackages.map(({ row }) => row.id);
    await transaction
      .update(packages)
      .set({ isListed: false })
      .where(notInArray(packages.id, savedIds));
    await deleteSupersededFiles(transaction, now);
    return savedPackages;
  });
}
