import { isInEffect, namesCredential, type Harvest } from '@ptarmigan/domain/harvests/harvest';
import type { Validation } from '@ptarmigan/domain/harvests/validation';

import type { LocalHarvest } from '@/services/harvests/harvestStorage';

import type { HarvestsState } from './harvestsStore';

export function selectHarvest(
  { localHarvests, history }: HarvestsState,
  id: string,
): LocalHarvest | undefined {
  const hasId = (harvest: Harvest): boolean => harvest.id === id;
  return localHarvests.find(hasId) ?? history?.harvests.find(hasId);
}

/** The harvest on which Submit was last pressed. */
export function selectLatestHarvest(state: HarvestsState): Harvest | undefined {
  let latest: Harvest | undefined;
  for (const harvest of listHarvests(state).filter(isInEffect)) {
    if (!latest || harvest.updatedAt > latest.updatedAt) latest = harvest;
  }
  return latest;
}

/** The validations that the server has not taken, except a pending one whose report is listed. */
export function listUnsentValidations({
  validations,
  localHarvests,
}: Pick<HarvestsState, 'validations' | 'localHarvests'>): Validation[] {
  const hasUnsentReport = ({ credentialId }: Validation): boolean =>
    localHarvests.some(
      (harvest) => harvest.state !== 'submitted' && namesCredential(harvest, credentialId),
    );
  return validations.filter(
    (validation) =>
      validation.state === 'rejected' ||
      (validation.state === 'pending' && !hasUnsentReport(validation)),
  );
}

// A harvest without a date needs attention, so it sorts as the newest.
function compareNewestFirst(left: Harvest, right: Harvest): number {
  if (left.date === right.date) return left.updatedAt < right.updatedAt ? 1 : -1;
  return right.date === null || (left.date !== null && left.date < right.date) ? 1 : -1;
}

type HarvestSources = Pick<HarvestsState, 'localHarvests' | 'history'>;

/** Every harvest once. A local copy is newer than the history's. */
export function listHarvests({ localHarvests, history }: HarvestSources): Harvest[] {
  const localIds = new Set(localHarvests.map(({ id }) => id));
  return [...localHarvests, ...(history?.harvests.filter(({ id }) => !localIds.has(id)) ?? [])];
}

/** Splits the harvests into the two sections of the list, each with the newest first. */
export function groupHarvests(sources: HarvestSources): {
  unsent: Harvest[];
  submitted: Harvest[];
} {
  const harvests = listHarvests(sources).sort(compareNewestFirst);
  return {
    unsent: harvests.filter(({ state }) => state !== 'submitted'),
    submitted: harvests.filter(({ state }) => state === 'submitted'),
  };
}
