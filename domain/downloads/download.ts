import * as v from 'valibot';

import { STATEWIDE_PACKAGE_ID, type TileList } from '../packages/packageFile';
import { documentSchema, sumPartBytes, type PackageDocument, type Part } from '../packages/parts';
import { findArea, listLeafIds } from '../regulations/areaTree';
import { integerSchema } from '../schemas';
import { findBoundary, type Publication } from './publication';

/** The `areaId` of the overview map, which is a download that every phone makes by itself. */
export const OVERVIEW_ID = STATEWIDE_PACKAGE_ID;

/** The request for the tiles and exact boundaries of one node of the tree. */
export const downloadRecordSchema = v.object({
  areaId: v.string(),
  name: v.string(),
  state: v.picklist(['requested', 'paused', 'failed', 'finished']),
  /** Null unless `state` is "failed". */
  failure: v.nullable(v.object({ message: v.string(), isLowOnSpace: v.boolean() })),
  ignoresFreeSpace: v.boolean(),
  /** What the download covered when it last finished. `tileLists` is null if it never has. */
  leafIds: v.array(v.string()),
  tileLists: v.nullable(v.array(documentSchema)),
  /** The size of tiles that were stored in format 1, until they are matched with a tile list. */
  unlistedTileBytes: integerSchema,
});
export type DownloadRecord = v.InferOutput<typeof downloadRecordSchema>;

/** A record, with what the files on disk say about it. */
export interface Download extends DownloadRecord {
  /** Both are of the published version. */
  totalBytes: number;
  missingBytes: number;
  /** Whether `leafIds` work without a signal, in this version or an older one. */
  isUsable: boolean;
}

/** What the current publication holds for a download. */
export interface DownloadTarget {
  leafIds: string[];
  tileLists: PackageDocument[];
  /** The parts of those lists and of the exact boundaries. */
  parts: Part[];
  tileBytes: number;
  totalBytes: number;
}

export const NEW_RECORD: Omit<DownloadRecord, 'areaId' | 'name'> = {
  state: 'requested',
  failure: null,
  ignoresFreeSpace: false,
  leafIds: [],
  tileLists: null,
  unlistedTileBytes: 0,
};
export const OVERVIEW_RECORD = { ...NEW_RECORD, areaId: OVERVIEW_ID, name: 'Overview map' };

function findTileLists({ statewide, regions }: Publication, areaId: string): TileList[] {
  if (areaId === OVERVIEW_ID) return statewide.overviewTiles ? [statewide.overviewTiles] : [];
  return regions.flatMap(({ tileLists }) => tileLists[areaId] ?? []);
}

/** A download keeps the leaves that it had, even if they have moved to another unit or region. */
export function getDownloadTarget(
  publication: Publication,
  record: DownloadRecord,
): DownloadTarget {
  const { areas } = publication.rules;
  // A unit's id changes when it is divided, or moves to another region.
  const area = findArea(areas, record.areaId) ?? areas.find(({ name }) => name === record.name);
  const areaLeafIds = area ? listLeafIds(areas, area) : [];
  const formerLeafIds = record.leafIds.filter((id) => !areaLeafIds.includes(id));
  const leafIds = [...areaLeafIds, ...formerLeafIds];

  const listIds = [area?.id ?? record.areaId, ...formerLeafIds];
  const lists = listIds.flatMap((id) => findTileLists(publication, id));
  const tileLists = lists.map(({ bundles }) => bundles);
  const parts = [...tileLists.flat(), ...leafIds.flatMap((id) => findBoundary(publication, id))];
  const tileBytes = lists.reduce((total, list) => total + list.tileBytes, 0);
  return { leafIds, tileLists, parts, tileBytes, totalBytes: tileBytes + sumPartBytes(parts) };
}
