import {
  getDownloadTarget,
  NEW_RECORD,
  OVERVIEW_ID,
  type Download,
  type DownloadRecord,
} from '@ptarmigan/domain/downloads/download';
import type { Publication } from '@ptarmigan/domain/downloads/publication';
import { PACKAGE_FORMAT } from '@ptarmigan/domain/packages/packageFile';
import { findArea, listLeafIds } from '@ptarmigan/domain/regulations/areaTree';

import type { Failure } from '@/services/failure';

import type { PackagesData } from './packagesData';

export type DownloadStatus =
  | 'none'
  | 'queued'
  | 'downloading'
  | 'interrupted'
  | 'paused'
  | 'failed'
  | 'ready'
  | 'stale'
  | 'damaged';

/** What a download control shows. `areaId` may be that of a larger area that includes it. */
export interface DownloadSummary extends Download {
  status: DownloadStatus;
  errorMessage: string | null;
}

/** Null while the rules are still those of format 1, which name no tile lists. */
function selectListedPublication({ publication }: PackagesData): Publication | null {
  return publication?.packages[0]?.format === PACKAGE_FORMAT ? publication : null;
}

/** Null until the rules and their documents are held: they have the connection to themselves. */
export function selectDownloadablePublication(data: PackagesData): Publication | null {
  return data.hasRulesAndDocuments ? selectListedPublication(data) : null;
}

export function selectRunningRecord({ manifest }: PackagesData): DownloadRecord | undefined {
  return manifest.downloads.find(({ state }) => state === 'requested');
}

/** Why the rules or their documents are not arriving. */
export function selectRulesFailure({ failures }: PackagesData): Failure | undefined {
  return failures.load ?? failures.save ?? failures.rules ?? failures.documents;
}

/** Whether the rules, their documents or the overview map are on their way. */
export function selectIsFetchingEssentials(data: PackagesData): boolean {
  const hasFailed = Object.values(data.failures).some(Boolean);
  if (hasFailed || data.versions?.packages.length === 0) return false;
  const overview = data.downloads.find(({ areaId }) => areaId === OVERVIEW_ID);
  return !data.hasRulesAndDocuments || overview?.state === 'requested';
}

function summarizeDownload(data: PackagesData, download: Download): DownloadSummary {
  const { areaId, missingBytes, state, failure, isUsable } = download;
  const canRun = selectDownloadablePublication(data) !== null;
  const obstacle = canRun ? data.failures.downloads : selectRulesFailure(data);

  function getStatus(): DownloadStatus {
    if (state === 'finished' && !isUsable) return 'damaged';
    if (state === 'finished') return missingBytes > 0 ? 'stale' : 'ready';
    if (state !== 'requested') return state;
    if (obstacle) return 'interrupted';
    return canRun && selectRunningRecord(data)?.areaId === areaId ? 'downloading' : 'queued';
  }

  const errorMessage = (state === 'requested' ? obstacle : failure)?.message ?? null;
  return { ...download, status: getStatus(), errorMessage };
}

/** The area's own download, or one that covers it, or else the offer. Null if its size is unknown. */
export function selectDownloadSummary(data: PackagesData, areaId: string): DownloadSummary | null {
  const areas = data.publication?.rules.areas ?? [];
  const area = findArea(areas, areaId);
  const leafIds = area ? listLeafIds(areas, area) : [areaId];
  const download =
    data.downloads.find((own) => own.areaId === areaId) ??
    data.downloads.find(
      (other) => other.isUsable && leafIds.every((id) => other.leafIds.includes(id)),
    );
  if (download) return summarizeDownload(data, download);

  const publication = data.isLoaded ? selectListedPublication(data) : null;
  if (!area || !publication) return null;
  const offer = { ...NEW_RECORD, areaId, name: area.name, isUsable: false };
  const { totalBytes } = getDownloadTarget(publication, offer);
  if (totalBytes === 0) return null;
  return { ...offer, totalBytes, missingBytes: totalBytes, status: 'none', errorMessage: null };
}
