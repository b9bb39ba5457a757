import type { LeafArea, RegArea } from '../regulations/regulation';
import { createAreaIndex, type AreaIndex } from './areaIndex';
import type { LocationFix } from './geometry';

/** A less accurate fix always needs the user's confirmation. */
const MAX_TRUSTED_ACCURACY_METERS = 500;

/** Has no geometry, so that keeping a result does not keep a region's boundaries in memory. */
export type AreaSummary = Pick<RegArea, 'id' | 'name' | 'packageId'>;

/** An area that a fix may be in. */
export interface AreaCandidate {
  area: AreaSummary;
  /** 0 if the area contains the centre of the fix. */
  distanceMeters: number;
  /** Whether a simplified outline was measured instead of the full boundary. */
  isFromOutline: boolean;
}

export interface UncertainResolution {
  status: 'uncertain';
  reason: 'lowAccuracy' | 'nearBoundary';
  accuracyMeters: number;
  /** Nearest first, and never empty. */
  candidates: AreaCandidate[];
}

export type AreaResolution =
  { status: 'found'; area: AreaSummary } | UncertainResolution | { status: 'outside' };

/** "unavailable" means that the current boundaries at the fix are not on the phone. */
export type AreaLookupResult = AreaResolution | { status: 'unavailable' };

/** Outlines, or exact boundaries with an error of 0. */
export interface BoundarySet {
  areas: LeafArea[];
  outlineErrorMeters: number;
}

export interface HeldBoundaries {
  outlines: BoundarySet;
  exactAreas: LeafArea[];
  /** The leaves whose boundaries have moved since `outlines` were drawn. */
  movedLeafIds: string[];
}

// An index lives only as long as the package that it was built from.
const indexCache = new WeakMap<LeafArea[], AreaIndex<LeafArea>>();

/** The index over `areas`, built on first use. */
export function getAreaIndex(areas: LeafArea[]): AreaIndex<LeafArea> {
  const index = indexCache.get(areas) ?? createAreaIndex(areas);
  indexCache.set(areas, index);
  return index;
}

/** The areas that the accuracy circle of `fix`, widened by the outlines' error, touches. */
export function findAreaCandidates(
  fix: LocationFix,
  { areas, outlineErrorMeters }: BoundarySet,
): AreaCandidate[] {
  const index = getAreaIndex(areas);
  const containingArea = index.findArea(fix);
  const matches = index
    .findNearbyBoundaries(fix, fix.accuracyMeters + outlineErrorMeters)
    .filter(({ area }) => area !== containingArea);
  if (containingArea) matches.unshift({ area: containingArea, distanceMeters: 0 });

  return matches.map(({ area: { id, name, packageId }, distanceMeters }) => ({
    area: { id, name, packageId },
    distanceMeters,
    isFromOutline: outlineErrorMeters > 0,
  }));
}

/** The ids of the candidates of `circle`, in an order that does not change as the circle moves. */
export function listTouchedAreaIds(circle: LocationFix, outlines: BoundarySet): string[] {
  return findAreaCandidates(circle, outlines)
    .map(({ area }) => area.id)
    .sort();
}

/** Decides whether `candidates` name one area for certain, or the user has to confirm. */
function resolveArea(
  { accuracyMeters }: LocationFix,
  unsortedCandidates: AreaCandidate[],
): AreaResolution {
  const candidates = [...unsortedCandidates].sort(
    (left, right) => left.distanceMeters - right.distanceMeters,
  );
  const [nearest] = candidates;
  if (!nearest) return { status: 'outside' };
  if (accuracyMeters > MAX_TRUSTED_ACCURACY_METERS) {
    return { status: 'uncertain', reason: 'lowAccuracy', accuracyMeters, candidates };
  }
  if (candidates.length > 1 || nearest.distanceMeters > 0) {
    return { status: 'uncertain', reason: 'nearBoundary', accuracyMeters, candidates };
  }
  return { status: 'found', area: nearest.area };
}

/** Resolves `fix` by `exactAreas`, and by the outlines of the areas that are not among them. */
export function resolveFix(
  fix: LocationFix,
  outlines: BoundarySet,
  exactAreas: LeafArea[],
): AreaResolution {
  const exactCandidates = findAreaCandidates(fix, { areas: exactAreas, outlineErrorMeters: 0 });
  const isWhollyInside =
    exactCandidates.length > 0 &&
    getAreaIndex(exactAreas).findNearbyBoundaries(fix, fix.accuracyMeters).length === 0;
  // Areas do not overlap, so a neighbour's outline cannot contradict an exact boundary.
  if (isWhollyInside) return resolveArea(fix, exactCandidates);

  const outlineCandidates = findAreaCandidates(fix, outlines).filter(({ area }) =>
    exactAreas.every(({ id }) => id !== area.id),
  );
  return resolveArea(fix, [...exactCandidates, ...outlineCandidates]);
}

/** Like `resolveFix`, but it gives no answer that depends on an outdated or missing outline. */
export function resolveCurrentFix(
  fix: LocationFix,
  { outlines, exactAreas, movedLeafIds }: HeldBoundaries,
): AreaLookupResult {
  const resolution = resolveFix(fix, outlines, exactAreas);
  // A leaf that has moved or been divided may have left the fix to one that these outlines lack.
  const mayLackLeaf =
    resolution.status === 'outside' && (movedLeafIds.length > 0 || outlines.areas.length === 0);
  const usesOutdatedOutline = findAreaCandidates(fix, outlines).some(
    ({ area }) => movedLeafIds.includes(area.id) && exactAreas.every(({ id }) => id !== area.id),
  );
  return mayLackLeaf || usesOutdatedOutline ? { status: 'unavailable' } : resolution;
}
