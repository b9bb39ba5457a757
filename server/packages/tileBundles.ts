import { createAreaIndex } from '@ptarmigan/domain/geo/areaIndex';
import type { TextBox } from '@ptarmigan/domain/map/textBoxes';
import { formatTilePath, OVERVIEW_MAX_ZOOM } from '@ptarmigan/domain/map/tileGrid';
import type { BaseMap, Outlines } from '@ptarmigan/domain/packages/packageFile';
import { tileBundleSchema, type TileBundle } from '@ptarmigan/domain/packages/tileBundle';
import { zipSync } from 'fflate';
import * as v from 'valibot';

import type { Transaction } from '../database/connection';
import { computeSha256 } from '../regulations/sha256';
import { BUNDLE_CONTENT_TYPE, createPublishedFile, loadFiles, saveFiles } from './publishedFiles';
import { tiles, tileSource } from './tables';
import { groupTilesByBlock, type TileGroup } from './tileBlocks';
import { listCoveredAreaIds } from './tileCoverage';

export interface BundledMap {
  baseMap: BaseMap;
  textBoxes: TextBox[] | null;
  overviewBundles: TileBundle[];
  /** The bundles above the overview that cover any of the leaf areas. */
  listAreaBundles: (leafIds: string[]) => TileBundle[];
}

// Zip records local time, so a date built from local fields gives equal bytes in every time zone.
const ZIP_ENTRY_TIME = new Date(2000, 0, 1);

async function saveBundle(transaction: Transaction, group: TileGroup): Promise<TileBundle> {
  const hashes = group.tiles.map(({ sha256 }) => sha256);
  const files = await loadFiles(transaction, hashes);
  const contentsByHash = new Map(files.map(({ sha256, content }) => [sha256, content]));

  const entries: Record<string, Buffer> = {};
  for (const tile of group.tiles) {
    const content = contentsByHash.get(tile.sha256);
    if (!content) throw new Error(`No published file has the tile's sha256 ${tile.sha256}.`);
    entries[formatTilePath(tile)] = content;
  }
  const zip = Buffer.from(zipSync(entries, { level: 0, mtime: ZIP_ENTRY_TIME }));
  const file = createPublishedFile(zip, BUNDLE_CONTENT_TYPE);
  await saveFiles(transaction, [file]);
  return {
    sha256: file.sha256,
    sizeBytes: zip.length,
    block: group.block,
    tilesSha256: computeSha256(Buffer.concat(Object.values(entries))),
  };
}

/** Packs the stored tiles, unless an earlier run has. Null if there are none. */
export async function bundleTiles(
  transaction: Transaction,
  outlines: Outlines,
  reportProgress: (message: string) => void,
): Promise<BundledMap | null> {
  const [source] = await transaction.select().from(tileSource);
  if (!source) return null;
  const tileRows = await transaction.select().from(tiles).orderBy(tiles.z, tiles.x, tiles.y);
  const groups = groupTilesByBlock(tileRows);
  // Parsing restores the key order, which jsonb changes and a tile list's hash depends on.
  const storedBundles = new Map(
    v
      .parse(v.array(tileBundleSchema), source.bundles ?? [])
      .map((bundle) => [JSON.stringify(bundle.block), bundle]),
  );
  const areaIndex = createAreaIndex(outlines.areas);

  const areaIdsByBundle = new Map<TileBundle, Set<string>>();
  for (const group of groups) {
    reportProgress(`Tile bundle ${areaIdsByBundle.size + 1} of ${groups.length}`);
    const bundle =
      storedBundles.get(JSON.stringify(group.block)) ?? (await saveBundle(transaction, group));
    const areaIds = group.tiles.flatMap((tile) => listCoveredAreaIds(areaIndex, tile));
    areaIdsByBundle.set(bundle, new Set(areaIds));
  }
  const bundles = [...areaIdsByBundle.keys()];
  await transaction.update(tileSource).set({ bundles });

  const { tileSize, minZoom, maxZoom, attribution, textBoxes } = source;
  const overviewBundles = bundles.filter(({ block }) => block.z <= OVERVIEW_MAX_ZOOM);
  const detailBundles = bundles.filter(({ block }) => block.z > OVERVIEW_MAX_ZOOM);
  const overviewMaxZoom = overviewBundles.at(-1)?.block.z ?? OVERVIEW_MAX_ZOOM;
  return {
    baseMap: { tileSize, minZoom, overviewMaxZoom, maxZoom, attribution },
    textBoxes,
    overviewBundles,
    listAreaBundles: (leafIds) =>
      detailBundles.filter((bundle) => leafIds.some((id) => areaIdsByBundle.get(bundle)?.has(id))),
  };
}
