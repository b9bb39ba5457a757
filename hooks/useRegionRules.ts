import type { RegionRules } from '@ptarmigan/domain/downloads/storedPackage';
import { useEffect } from 'react';

import { isDownloadActive } from '@/services/packages/downloadQueue';
import type { PackagesData, RulesFailure } from '@/state/packages/packagesData';

import { useAsyncAction } from './useAsyncAction';
import { usePackages } from './usePackages';

type RegionRulesResult =
  | { status: 'loading' }
  | ({ status: 'failed'; retry: () => void } & RulesFailure)
  | { status: 'ready'; rules: RegionRules };

const UNREADABLE_FAILURE: RulesFailure = {
  reason: 'other',
  message: 'This phone’s storage could not be read. Nothing has been deleted.',
};
const DAMAGED_FAILURE: RulesFailure = {
  reason: 'damaged',
  message: 'The copy on this phone is damaged. You need a connection to download it again.',
};

function selectFailure(data: PackagesData, packageId: string): RulesFailure | undefined {
  if (data.loadStatus === 'failed') return UNREADABLE_FAILURE;
  if (data.damage[packageId] !== 'rules') return data.rulesFailures[packageId];
  return isDownloadActive(data.downloads[packageId]) ? undefined : DAMAGED_FAILURE;
}

/** A region's rules, read from disk or, if the phone does not hold them, fetched without tiles. */
export function useRegionRules(regionId: string): RegionRulesResult {
  const rules = usePackages((packages) => packages.rules[regionId]);
  const failure = usePackages((packages) => selectFailure(packages, regionId));
  const loadRules = usePackages((packages) => packages.loadRules);
  const updatePackage = usePackages((packages) => packages.updatePackage);
  const retry = useAsyncAction(() =>
    failure?.reason === 'damaged' ? updatePackage(regionId) : loadRules(regionId),
  );

  // `hasRules` is a dependency so that a region deleted behind this screen is fetched again.
  const hasRules = rules !== undefined;
  useEffect(() => {
    void loadRules(regionId);
  }, [loadRules, regionId, hasRules]);

  if (rules) return { status: 'ready', rules };
  if (!failure || retry.isRunning) return { status: 'loading' };
  return { status: 'failed', ...failure, retry: retry.runAction };
}
