import { findPublishedVersion } from '@ptarmigan/domain/downloads/outdated';
import { useEffect, useEffectEvent } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { PackagesData, RulesFailure } from '@/state/packages/packagesData';

import { useAsyncAction } from './useAsyncAction';
import { usePackages } from './usePackages';

/** More than this is fetched only when the user asks, since the connection may be metered. */
const MAX_AUTOMATIC_FETCH_BYTES = 5_000_000;

export interface SearchCoverage {
  /** The regions whose hunts and smaller places cannot be searched. */
  missingRegionIds: string[];
  missingBytes: number;
  /** Why the last attempt to read or fetch one of them failed. */
  failure: RulesFailure | undefined;
  isOffline: boolean;
  isFetching: boolean;
  fetchMissingRegions: () => void;
}

function selectMissingRegionIds(data: PackagesData): string[] {
  const isMissing = (id: string): boolean =>
    !(id in data.rules) &&
    (!(id in data.installed) || id in data.rulesFailures || data.damage[id] === 'rules');
  return (data.statewide?.areas ?? [])
    .filter(({ level, packageId }) => level === 'region' && isMissing(packageId))
    .map(({ packageId }) => packageId);
}

/** What search lacks. Once `hasQuery` is true, it is fetched without asking if it is small. */
export function useSearchCoverage(hasQuery: boolean): SearchCoverage {
  const regionIds = usePackages(useShallow(selectMissingRegionIds));
  const missingBytes = usePackages(({ versions }) =>
    regionIds.reduce((sum, id) => sum + (findPublishedVersion(versions, id)?.sizeBytes ?? 0), 0),
  );
  const failure = usePackages(({ rulesFailures }) =>
    regionIds.map((id) => rulesFailures[id]).find(Boolean),
  );
  const isServerUnreachable = usePackages((packages) => packages.isServerUnreachable);
  const damage = usePackages((packages) => packages.damage);
  const loadRules = usePackages((packages) => packages.loadRules);
  const updatePackage = usePackages((packages) => packages.updatePackage);

  const { runAction, isRunning } = useAsyncAction(() =>
    Promise.all(regionIds.map((id) => (id in damage ? updatePackage(id) : loadRules(id)))),
  );

  const shouldFetch = hasQuery && !isServerUnreachable && missingBytes <= MAX_AUTOMATIC_FETCH_BYTES;
  const fetchAutomatically = useEffectEvent(runAction);
  useEffect(() => {
    if (shouldFetch) fetchAutomatically();
  }, [shouldFetch]);

  return {
    missingRegionIds: regionIds,
    missingBytes,
    failure,
    isOffline: isServerUnreachable || failure?.reason === 'offline',
    isFetching: isRunning,
    fetchMissingRegions: runAction,
  };
}
