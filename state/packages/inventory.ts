import {
  getDownloadTarget,
  type Download,
  type DownloadRecord,
} from '@ptarmigan/domain/downloads/download';
import {
  listDocumentParts,
  listPublicationParts,
  type Publication,
} from '@ptarmigan/domain/downloads/publication';
import { sumPartBytes, type PackageDocument } from '@ptarmigan/domain/packages/parts';
import { tileBundleSchema, type TileBundle } from '@ptarmigan/domain/packages/tileBundle';
import * as v from 'valibot';

import { coalesceCalls } from '@/services/concurrency';

import type { PackagesContext } from './packagesData';

/** Compares the manifest with the files on disk. Only `checkFiles` reads a tile. */
export interface Inventory {
  /** The distinct bundles of `tileLists`. Null if one of the lists is not held. */
  readBundles: (tileLists: PackageDocument[]) => Promise<TileBundle[] | null>;
  /** Derives `downloads`, `hasRulesAndDocuments` and `usedBytes`. */
  refreshInventory: () => Promise<void>;
  /** Lists the stored files again. With `onProgress`, also reads each one and checks its hash. */
  checkFiles: (onProgress?: (fraction: number) => void) => Promise<void>;
  deleteUnusedParts: () => Promise<void>;
  deleteUnusedTiles: () => Promise<void>;
}

export function createInventory(context: PackagesContext): Inventory {
  const { parts, tiles, getState, setState } = context;
  const listCache = new WeakMap<PackageDocument, TileBundle[]>();

  async function readBundles(tileLists: PackageDocument[]): Promise<TileBundle[] | null> {
    for (const list of tileLists.filter((candidate) => !listCache.has(candidate))) {
      const json = await parts.readDocument(list);
      if (json !== null) listCache.set(list, v.parse(v.array(tileBundleSchema), json));
    }
    if (!tileLists.every((list) => listCache.has(list) && parts.hasParts(list))) return null;
    const bundles = tileLists.flatMap((list) => listCache.get(list) ?? []);
    return [...new Map(bundles.map((bundle) => [bundle.sha256, bundle])).values()];
  }

  async function measureDownload(
    publication: Publication,
    record: DownloadRecord,
  ): Promise<Download> {
    const target = getDownloadTarget(publication, record);
    const bundles = await readBundles(target.tileLists);
    const finishedBundles = record.tileLists && (await readBundles(record.tileLists));
    const missingParts = [
      ...parts.filterMissing(target.parts),
      ...tiles.filterMissing(bundles ?? []),
    ];
    const hasRules = target.leafIds.every((id) => !publication.rules.missingLeafIds.includes(id));
    return {
      ...record,
      totalBytes: target.totalBytes + (target.tileBytes === 0 ? record.unlistedTileBytes : 0),
      missingBytes: sumPartBytes(missingParts) + (bundles ? 0 : target.tileBytes),
      isUsable: hasRules && (finishedBundles?.every(tiles.hasBlock) ?? false),
    };
  }

  const refreshInventory = coalesceCalls(async () => {
    const { publication, manifest } = getState();
    if (!publication) return;
    const downloads = await Promise.all(
      manifest.downloads.map((record) => measureDownload(publication, record)),
    );
    const requiredParts = [...publication.regionFiles, ...listDocumentParts(publication)];
    const listedBytes = sumPartBytes([...parts.listParts(), ...tiles.listBundles()]);
    setState({
      downloads,
      hasRulesAndDocuments:
        publication.rules.missingLeafIds.length === 0 && parts.hasParts(requiredParts),
      usedBytes: downloads.reduce((total, next) => total + next.unlistedTileBytes, listedBytes),
    });
  });

  return {
    readBundles,
    refreshInventory,
    checkFiles: async (onProgress) => {
      await context.loadFromStorage();
      await Promise.all([parts.refreshIndex(), tiles.refreshIndex()]);
      const heldParts = onProgress ? [...tiles.listBundles(), ...parts.listParts()] : [];
      for (const [index, part] of heldParts.entries()) {
        onProgress?.(index / heldParts.length);
        await (v.is(tileBundleSchema, part) ? tiles.verifyBundle(part) : parts.verifyPart(part));
      }
      await refreshInventory();
    },
    deleteUnusedParts: async () => {
      // The stored manifest may still name the previous parts.
      await context.saveRecords();
      const { publication, manifest, versions, failures } = getState();
      if (!publication || failures.save) return;
      await parts.deleteParts(parts.listParts(), [
        ...listPublicationParts(publication, parts.hasParts),
        ...(versions?.packages ?? []),
        ...manifest.downloads.flatMap(({ tileLists }) => tileLists?.flat() ?? []),
      ]);
    },
    deleteUnusedTiles: async () => {
      const { publication, manifest } = getState();
      if (!publication || !manifest.hasUnusedTiles) return;
      const keptBundles: TileBundle[][] = [];
      for (const record of manifest.downloads) {
        const published = await readBundles(getDownloadTarget(publication, record).tileLists);
        const finished = await readBundles(record.tileLists ?? []);
        // Without a list, this download's tiles cannot be told from the unused ones.
        const isUnlisted = record.tileLists && !published && !finished?.length;
        if (isUnlisted || record.unlistedTileBytes > 0) return;
        keptBundles.push(published ?? [], finished ?? []);
      }
      await tiles.deleteOtherTiles(keptBundles.flat());

      const latest = getState();
      const hasUnusedTiles = latest.manifest.downloads !== manifest.downloads;
      const tileRevision = latest.tileRevision + 1;
      setState({ manifest: { ...latest.manifest, hasUnusedTiles }, tileRevision });
      await Promise.all([context.saveRecords(), refreshInventory()]);
    },
  };
}
