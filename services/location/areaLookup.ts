import type { Outlines } from '@ptarmigan/domain/downloads/rules';
import {
  findAreaCandidates,
  resolveFix,
  type AreaResolution,
} from '@ptarmigan/domain/geo/areaResolution';
import type { LocationFix } from '@ptarmigan/domain/geo/geometry';
import type { LeafArea } from '@ptarmigan/domain/regulations/regulation';

/** "unavailable" means that the current boundaries at the fix are not on the phone. */
export type AreaLookupResult = AreaResolution | { status: 'unavailable' };

interface BoundarySource {
  outlines: Outlines;
  /** The leaves whose boundaries have moved since `outlines` were drawn. */
  movedLeafIds: string[];
  /** Resolves to those that are available. With `canFetch`, it also asks the server. */
  loadBoundaries: (leafIds: string[], options: { canFetch: boolean }) => Promise<LeafArea[]>;
}

/** Uses the exact boundaries that are held, and fetches others only if the outlines leave doubt. */
export async function lookUpArea(
  fix: LocationFix,
  { outlines, movedLeafIds, loadBoundaries }: BoundarySource,
): Promise<AreaLookupResult> {
  if (outlines.areas.length === 0) return { status: 'unavailable' };
  // The outlines' error is bounded, so no other leaf can be near the fix.
  const leafIds = findAreaCandidates(fix, outlines).map(({ area }) => area.id);
  const movedIds = leafIds.filter((id) => movedLeafIds.includes(id));
  const canFetch = movedIds.length > 0 || resolveFix(fix, outlines, []).status === 'uncertain';
  const exactAreas = await loadBoundaries(leafIds, { canFetch });

  const resolution = resolveFix(fix, outlines, exactAreas);
  // A leaf that has moved or been divided may have left the fix to one that these outlines lack.
  const isUnknown =
    (resolution.status === 'outside' && movedLeafIds.length > 0) ||
    movedIds.some((movedId) => exactAreas.every(({ id }) => id !== movedId));
  return isUnknown ? { status: 'unavailable' } : resolution;
}
