import { formatTilePath, OVERVIEW_MAX_ZOOM } from '@ptarmigan/domain/map/tileGrid';
import type { TileBundle, TileSet } from '@ptarmigan/domain/packages/packageFile';
import type { LeafArea } from '@ptarmigan/domain/regulations/regulation';
import { zipSync, type Zippable } from 'fflate';

import type { Transaction } from '../database/connection';
import { BUNDLE_CONTENT_TYPE, createPublishedFile, loadFiles, saveFiles } from './publishedFiles';
import { tiles, tileSource, type TileRow } from './tables';
import { createTileCoverage } from './tileCoverage';

/** Each function stores the bundles that it lists, and returns null if there are no stored tiles. */
export interface TileSetBuilder {
  buildOverviewTileSet: () => Promise<TileSet | null>;
  buildRegionTileSet: (areas: LeafArea[]) => Promise<TileSet | null>;
}

const MAX_BUNDLE_BYTES = 256_000;
const ZIP_FOOTER_BYTES = 22;
/** The local header and the central directory record, each of which also holds the entry's name. */
const ZIP_ENTRY_HEADER_BYTES = 30 + 46;
// Zip records local time, so a date built from local fields gives equal bytes in every time zone.
const ZIP_ENTRY_TIME = new Date(2000, 0, 1);

function groupIntoBundles(tileRows: TileRow[]): TileRow[][] {
  const groups: TileRow[][] = [];
  let groupBytes = Infinity;
  for (const tile of tileRows) {
    const entryBytes = ZIP_ENTRY_HEADER_BYTES + 2 * formatTilePath(tile).length + tile.sizeBytes;
    if (groupBytes + entryBytes > MAX_BUNDLE_BYTES) {
      groups.push([]);
      groupBytes = ZIP_FOOTER_BYTES;
    }
    groups.at(-1)?.push(tile);
    groupBytes += entryBytes;
  }
  return groups;
}

async function saveBundle(transaction: Transaction, tileRows: TileRow[]): Promise<TileBundle> {
  const hashes = tileRows.map(({ sha256 }) => sha256);
  const files = await loadFiles(transaction, hashes);
  const contentsByHash = new Map(files.map(({ sha256, content }) => [sha256, content]));

  const entries: Zippable = {};
  for (const tile of tileRows) {
    const content = contentsByHash.get(tile.sha256);
    if (!content) throw new Error(`No published file has the tile's sha256 ${tile.sha256}.`);
    entries[formatTilePath(tile)] = content;
  }
  const zip = Buffer.from(zipSync(entries, { level: 0, mtime: ZIP_ENTRY_TIME }));
  const bundle = createPublishedFile(zip, BUNDLE_CONTENT_TYPE);
  await saveFiles(transaction, [bundle]);
  return { sha256: bundle.sha256, sizeBytes: zip.length, tileCount: tileRows.length };
}

export async function createTileSetBuilder(
  transaction: Transaction,
  reportProgress: (message: string) => void,
): Promise<TileSetBuilder> {
  const [source] = await transaction.select().from(tileSource);
  const allTiles = await transaction.select().from(tiles).orderBy(tiles.z, tiles.x, tiles.y);

  async function buildTileSet(tileRows: TileRow[]): Promise<TileSet | null> {
    if (!source) return null;
    const groups = groupIntoBundles(tileRows);
    const bundles: TileBundle[] = [];
    for (const group of groups) {
      reportProgress(`Tile bundle ${bundles.length + 1} of ${groups.length}`);
      bundles.push(await saveBundle(transaction, group));
    }
    return {
      tileSize: source.tileSize,
      minZoom: tileRows[0]?.z ?? source.minZoom,
      maxZoom: tileRows.at(-1)?.z ?? source.maxZoom,
      serverMaxZoom: source.maxZoom,
      attribution: source.attribution,
      bundles,
    };
  }

  return {
    buildOverviewTileSet: () => buildTileSet(allTiles.filter(({ z }) => z <= OVERVIEW_MAX_ZOOM)),
    buildRegionTileSet: (areas) => {
      const isCovered = createTileCoverage(areas);
      return buildTileSet(allTiles.filter((tile) => tile.z > OVERVIEW_MAX_ZOOM && isCovered(tile)));
    },
  };
}
