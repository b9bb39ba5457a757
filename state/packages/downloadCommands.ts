import {
  getDownloadTarget,
  NEW_RECORD,
  type DownloadRecord,
} from '@ptarmigan/domain/downloads/download';
import type { Part } from '@ptarmigan/domain/packages/parts';
import { findArea } from '@ptarmigan/domain/regulations/areaTree';

import type { PackagesContext } from './packagesData';

export function findRecord(
  { getState }: PackagesContext,
  areaId: string,
): DownloadRecord | undefined {
  return getState().manifest.downloads.find((record) => record.areaId === areaId);
}

export function updateRecord(
  { getState, updateManifest }: PackagesContext,
  areaId: string,
  changes: Partial<DownloadRecord>,
): Promise<void> {
  const downloads = getState().manifest.downloads.map((record) =>
    record.areaId === areaId ? { ...record, failure: null, ...changes } : record,
  );
  return updateManifest({ downloads });
}

export async function requestDownload(
  context: PackagesContext,
  areaId: string,
  options = { ignoresFreeSpace: false },
): Promise<void> {
  const { publication, manifest } = context.getState();
  const state = findRecord(context, areaId)?.state;
  if (state === 'requested') return;
  if (state) return updateRecord(context, areaId, { ...options, state: 'requested' });
  const area = publication && findArea(publication.rules.areas, areaId);
  if (!area) return;
  const downloads = [...manifest.downloads, { ...NEW_RECORD, areaId, name: area.name }];
  await context.updateManifest({ downloads });
}

export async function deleteDownload(context: PackagesContext, areaId: string): Promise<void> {
  const { publication, manifest } = context.getState();
  const record = findRecord(context, areaId);
  if (!publication || !record) return;
  const downloads = manifest.downloads.filter((other) => other !== record);
  await context.updateManifest({ downloads, hasUnusedTiles: true });
  const listParts = (download: DownloadRecord): Part[] =>
    getDownloadTarget(publication, download).parts.concat(download.tileLists?.flat() ?? []);
  await context.parts.deleteParts(listParts(record), downloads.flatMap(listParts));
}

export function cancelDownload(context: PackagesContext, areaId: string): Promise<void> {
  return findRecord(context, areaId)?.tileLists
    ? updateRecord(context, areaId, { state: 'finished' })
    : deleteDownload(context, areaId);
}
