import type { Outlines } from '@ptarmigan/domain/downloads/rules';
import {
  findAreaCandidates,
  resolveArea,
  type AreaResolution,
} from '@ptarmigan/domain/geo/areaResolution';
import type { LocationFix } from '@ptarmigan/domain/geo/geometry';
import type { LeafArea } from '@ptarmigan/domain/regulations/regulation';

/** "unavailable" means that the statewide package is not on the phone. */
type AreaLookupResult = AreaResolution | { status: 'unavailable' };

interface BoundarySource {
  loadStatewide: () => Promise<Outlines | null>;
  /** Null if the region is not held or cannot be read. */
  readBoundaries: (regionId: string) => Promise<LeafArea[] | null>;
  /** The hash of the held package, which changes when the region is updated or deleted. */
  getRegionSha256: (regionId: string) => string | undefined;
}

export interface AreaLookup {
  /** Uses a region's full boundaries if it is held, and its outlines otherwise. */
  lookUpArea: (fix: LocationFix) => Promise<AreaLookupResult>;
  /** Frees the boundaries that the last lookup used. No others are kept. */
  releaseBoundaries: () => void;
}

interface LoadedRegion {
  sha256: string;
  areas: LeafArea[];
}

export function createAreaLookup(source: BoundarySource): AreaLookup {
  let cache = new Map<string, LoadedRegion>();

  async function loadRegion(regionId: string): Promise<LoadedRegion | null> {
    const sha256 = source.getRegionSha256(regionId);
    if (sha256 === undefined) return null;
    const areas = cache.get(sha256)?.areas ?? (await source.readBoundaries(regionId));
    return areas && { sha256, areas };
  }

  async function lookUpArea(fix: LocationFix): Promise<AreaLookupResult> {
    const initialCache = cache;
    const statewide = await source.loadStatewide();
    if (!statewide) return { status: 'unavailable' };

    // The outlines' error is bounded, so no other region can be near the fix.
    const outlineCandidates = findAreaCandidates(fix, statewide);
    const regionIds = new Set(outlineCandidates.map(({ area }) => area.packageId));
    const loadResults = await Promise.all([...regionIds].map(loadRegion));
    const regions = loadResults.filter((region) => region !== null);
    // A release during the read must not be undone.
    if (cache === initialCache) cache = new Map(regions.map((region) => [region.sha256, region]));

    // The outlines update by themselves, so they can have an area that a downloaded region lacks.
    const loadedAreaIds = new Set(regions.flatMap(({ areas }) => areas.map(({ id }) => id)));
    return resolveArea(fix, [
      ...regions.flatMap(({ areas }) => findAreaCandidates(fix, { areas, outlineErrorMeters: 0 })),
      ...outlineCandidates.filter(({ area }) => !loadedAreaIds.has(area.id)),
    ]);
  }

  function releaseBoundaries(): void {
    cache = new Map();
  }

  return { lookUpArea, releaseBoundaries };
}
