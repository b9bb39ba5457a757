import type { InstalledPackage, PackageDamage } from '@ptarmigan/domain/downloads/installedPackage';
import type { TileBundle } from '@ptarmigan/domain/packages/packageFile';

import type { Services } from '../services';
import { readPackageFile } from './packageFiles';
import { readPointer } from './packageRecords';
import { findMissingBundles } from './tileBundles';

async function readBundleList(
  services: Services,
  installed: InstalledPackage,
): Promise<TileBundle[] | null> {
  const content = await readPackageFile(services, installed);
  return content && (content.file.tiles?.bundles ?? []);
}

/** Reads back the pointer, the package file and every tile. Rejects if one cannot be read. */
export async function findDamage(
  services: Services,
  installed: InstalledPackage,
): Promise<PackageDamage | null> {
  if ((await readPointer(services.records, installed.id)).status !== 'found') return 'rules';
  const bundles = await readBundleList(services, installed);
  if (!bundles) return 'rules';
  if (!installed.isDownloaded) return null;
  const missingBundles = await findMissingBundles(services, installed, bundles);
  return missingBundles.length > 0 ? 'tiles' : null;
}
