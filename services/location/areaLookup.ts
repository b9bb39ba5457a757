import type { Outlines } from '@ptarmigan/domain/downloads/rules';
import {
  findAreaCandidates,
  resolveCurrentFix,
  resolveFix,
  type AreaLookupResult,
} from '@ptarmigan/domain/geo/areaResolution';
import type { LocationFix } from '@ptarmigan/domain/geo/geometry';
import type { LeafArea } from '@ptarmigan/domain/regulations/regulation';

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
  // The outlines' error is bounded, so no other leaf can be near the fix.
  const leafIds = findAreaCandidates(fix, outlines).map(({ area }) => area.id);
  const hasMovedLeaf = leafIds.some((id) => movedLeafIds.includes(id));
  const canFetch = hasMovedLeaf || resolveFix(fix, outlines, []).status === 'uncertain';
  const exactAreas = await loadBoundaries(leafIds, { canFetch });
  return resolveCurrentFix(fix, { outlines, exactAreas, movedLeafIds });
}
