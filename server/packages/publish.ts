import { createAreaIndex } from '@ptarmigan/domain/geo/areaIndex';
import { packageFileSchema, type PackageSource } from '@ptarmigan/domain/packages/packageFile';
import type { LeafArea, Place, RegSection } from '@ptarmigan/domain/regulations/regulation';

import type { Database, Transaction } from '../database/connection';
import { acquireLock } from '../database/locks';
import { IMPORT_LOCK } from '../imports/runImport';
import { OperatorError } from '../operatorError';
import { assertAreasAreImported } from '../regulations/areaLabel';
import { assertEmergencyOrdersMatch } from '../regulations/emergencyOrderCheck';
import { loadSpecialAreas } from '../regulations/loadSpecialAreas';
import { places, sections } from '../regulations/tables';
import { loadAreaTree } from './areaTree';
import { loadEntries } from './entries';
import { importTiles } from './importTiles';
import { deleteSupersededFiles, loadListedPackages } from './publishedFiles';
import type { SavedPackage } from './savePackage';
import { savePublication, type Publication } from './savePublication';

interface PublishOptions {
  /** Without it, the stored tiles are kept. */
  tileDirectory?: string;
  /** A field that is undefined keeps its published value. */
  sourceChanges: Partial<PackageSource>;
  now: Date;
  reportProgress: (message: string) => void;
}

async function resolveSource(
  transaction: Transaction,
  changes: Partial<PackageSource>,
): Promise<PackageSource> {
  const [published] = await loadListedPackages(transaction, packageFileSchema);
  const current = published?.source ?? { official: false, text: null };
  const { official = current.official, text = current.text } = changes;
  if (official && text === null) {
    throw new OperatorError('--official needs --source, which names the publication.');
  }
  return { official, text };
}

async function loadPlaces(transaction: Transaction, leaves: LeafArea[]): Promise<Place[]> {
  const { name, altNames, kind, lat, lon } = places;
  const rows = await transaction
    .select({ name, altNames, kind, lat, lon })
    .from(places)
    .orderBy(places.sortIndex);
  const { findArea } = createAreaIndex(leaves);
  return rows.map((row) => ({ ...row, areaId: findArea(row)?.id ?? null }));
}

function loadSections(transaction: Transaction): Promise<RegSection[]> {
  const { id, category, title, bodyMd, citation, regionId } = sections;
  return transaction
    .select({ id, category, title, bodyMd, citation, regionId })
    .from(sections)
    .orderBy(sections.sortIndex);
}

/** Builds every package from the imported data, in one transaction. */
export function publishPackages(
  db: Database,
  options: PublishOptions,
): Promise<{ source: PackageSource; savedPackages: SavedPackage[] }> {
  const { tileDirectory, now, reportProgress } = options;
  return db.transaction(async (transaction) => {
    await acquireLock(transaction, IMPORT_LOCK);
    const source = await resolveSource(transaction, options.sourceChanges);
    await assertAreasAreImported(transaction);
    const tree = await loadAreaTree(transaction);
    const publication: Publication = {
      ...tree,
      source,
      entries: await loadEntries(transaction, now),
      places: await loadPlaces(transaction, tree.leaves),
      sections: await loadSections(transaction),
      specialAreas: await loadSpecialAreas(transaction),
    };
    await assertEmergencyOrdersMatch(transaction, publication.entries, now);
    if (tileDirectory !== undefined) await importTiles(transaction, tileDirectory, reportProgress);

    const savedPackages = await savePublication(transaction, publication, options);
    await deleteSupersededFiles(transaction, now);
    return { source, savedPackages };
  });
}
