import { getDownloadTarget, type Download } from '@ptarmigan/domain/downloads/download';
import { listDocumentParts, listPublicationParts } from '@ptarmigan/domain/downloads/publication';
import { sumPartBytes, type PackageDocument } from '@ptarmigan/domain/packages/parts';
import { tileBundleSchema, type TileBundle } from '@ptarmigan/domain/packages/tileBundle';
import * as v from 'valibot';

import { deleteOtherTiles, verifyBundle } from '@/services/packages/tileFiles';

import type { PackagesContext } from './packagesData';

const listCache = new WeakMap<PackageDocument, TileBundle[]>();

/** The distinct bundles of `tileLists`. Null if one of the lists is not held. */
export async function readBundles(
  { parts }: PackagesContext,
  tileLists: PackageDocument[],
): Promise<TileBundle[] | null> {
  for (const list of tileLists.filter((candidate) => !listCache.has(candidate))) {
    const json = await parts.readDocument(list);
    if (json !== null) listCache.set(list, v.parse(v.array(tileBundleSchema), json));
  }
  if (!tileLists.every((list) => listCache.has(list) && parts.hasParts(list))) return null;
  const bundles = tileLists.flatMap((list) => listCache.get(list) ?? []);
  return [...new Map(bundles.map((bundle) => [bundle.sha256, bundle])).values()];
}

/** Compares the manifest with the parts that are held. Reads no tile. */
export async function measureInventory(context: PackagesContext): Promise<void> {
  const { parts, getState, setState } = context;
  const { publication, manifest } = getState();
  if (!publication) return;
  const { missingLeafIds } = publication.rules;
  const downloads: Download[] = [];
  for (const record of manifest.downloads) {
    const target = getDownloadTarget(publication, record);
    const bundles = await readBundles(context, target.tileLists);
    const finished = record.tileLists && (await readBundles(context, record.tileLists));
    const missingParts = parts.filterMissing([...target.parts, ...(bundles ?? [])]);
    const hasTiles = finished !== null && parts.filterUncovered(finished).length === 0;
    downloads.push({
      ...record,
      totalBytes: target.totalBytes + (target.tileBytes === 0 ? record.unlistedTileBytes : 0),
      missingBytes: sumPartBytes(missingParts) + (bundles ? 0 : target.tileBytes),
      isUsable: hasTiles && !target.leafIds.some((id) => missingLeafIds.includes(id)),
    });
  }
  const requiredParts = [...publication.regionFiles, ...listDocumentParts(publication)];
  const unlistedBytes = downloads.reduce((total, next) => total + next.unlistedTileBytes, 0);
  setState({
    downloads,
    hasRulesAndDocuments: missingLeafIds.length === 0 && parts.hasParts(requiredParts),
    usedBytes: sumPartBytes(parts.listParts()) + unlistedBytes,
  });
}

export async function checkFiles(
  context: PackagesContext,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  await context.loadFromStorage();
  await context.parts.refreshIndex();
  const heldParts = onProgress ? context.parts.listParts() : [];
  for (const [index, part] of heldParts.entries()) {
    onProgress?.(index / heldParts.length);
    await ('block' in part ? verifyBundle(context, part) : context.parts.verifyPart(part));
  }
  await context.refreshInventory();
}

export async function deleteUnusedParts(context: PackagesContext): Promise<void> {
  const { parts, getState } = context;
  // The stored manifest may still name the previous parts.
  await context.saveRecords();
  const { publication, manifest, versions, failures } = getState();
  if (!publication || failures.save) return;
  await parts.deleteParts(parts.listParts(), [
    ...listPublicationParts(publication, parts.hasParts),
    ...(versions?.packages ?? []),
    ...manifest.downloads.flatMap(({ tileLists }) => tileLists?.flat() ?? []),
    ...manifest.downloads.flatMap((record) => getDownloadTarget(publication, record).parts),
    ...parts.listBundles(),
  ]);
}

export async function deleteUnusedTiles(context: PackagesContext): Promise<void> {
  const { publication, manifest } = context.getState();
  if (!publication || !manifest.hasUnusedTiles) return;
  const keptBundles: TileBundle[][] = [];
  for (const record of manifest.downloads) {
    const published = await readBundles(context, getDownloadTarget(publication, record).tileLists);
    const finished = await readBundles(context, record.tileLists ?? []);
    // Without a list, this download's tiles cannot be told from the unused ones.
    const isUnlisted = record.tileLists && !published && !finished?.length;
    if (isUnlisted || record.unlistedTileBytes > 0) return;
    keptBundles.push(published ?? [], finished ?? []);
  }
  await deleteOtherTiles(context, keptBundles.flat());
  context.invalidateTiles();
  const hasChangedMeanwhile = context.getState().manifest.downloads !== manifest.downloads;
  await context.updateManifest({ hasUnusedTiles: hasChangedMeanwhile });
}
