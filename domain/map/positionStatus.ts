import { createAreaIndex } from '../geo/areaIndex';
import {
  getAreaIndex,
  listTouchedAreaIds,
  resolveCurrentFix,
  type AreaCandidate,
  type AreaLookupResult,
  type BoundarySet,
  type HeldBoundaries,
} from '../geo/areaResolution';
import { METERS_PER_MILE } from '../geo/formatDistance';
import type { LocationFix } from '../geo/geometry';
import { findSpecialAreaMatches, type SpecialArea } from '../regulations/specialArea';

const NEIGHBOUR_RANGE_METERS = 5 * METERS_PER_MILE;
const SPECIAL_AREA_RANGE_METERS = METERS_PER_MILE;

export interface NearbySpecialArea {
  specialArea: SpecialArea;
  /** "uncertain" means that the boundary crosses the accuracy circle. */
  relation: 'inside' | 'uncertain' | 'near';
  /** To the boundary. It can be Infinity for "inside". */
  distanceMeters: number;
}

export interface PositionStatus {
  /** What Near me concludes from the same fix. */
  resolution: AreaLookupResult;
  /** The nearest other area, if the resolution is "found" and one is in range. */
  neighbour: AreaCandidate | null;
  /** The most restrictive first. */
  specialAreas: NearbySpecialArea[];
}

/** The leaf areas whose exact boundaries `determinePositionStatus` can use. */
export function listAreaIdsInRange(fix: LocationFix, outlines: BoundarySet): string[] {
  return listTouchedAreaIds({ ...fix, accuracyMeters: NEIGHBOUR_RANGE_METERS }, outlines);
}

function findNeighbour(
  fix: LocationFix,
  areaId: string,
  { outlines, exactAreas, movedLeafIds }: HeldBoundaries,
): AreaCandidate | null {
  const exact = getAreaIndex(exactAreas).findNearbyBoundaries(fix, NEIGHBOUR_RANGE_METERS);
  const ownMeters = exact.find(({ area }) => area.id === areaId)?.distanceMeters ?? Infinity;
  const approximate = getAreaIndex(outlines.areas)
    .findNearbyBoundaries(fix, NEIGHBOUR_RANGE_METERS)
    .filter(({ area }) => exactAreas.every(({ id }) => id !== area.id))
    .filter(({ area }) => !movedLeafIds.includes(area.id))
    .map(({ area, distanceMeters }) => {
      // The fix's own exact boundary is the better measure of a border that the two share.
      const isSharedBorder = Math.abs(distanceMeters - ownMeters) <= outlines.outlineErrorMeters;
      return { area, distanceMeters: isSharedBorder ? ownMeters : distanceMeters };
    });

  const [nearest] = [...exact, ...approximate]
    .filter(({ area }) => area.id !== areaId)
    .sort((left, right) => left.distanceMeters - right.distanceMeters);
  return nearest ? { ...nearest, isFromOutline: approximate.includes(nearest) } : null;
}

function findNearbySpecialAreas(
  specialAreas: SpecialArea[],
  fix: LocationFix,
): NearbySpecialArea[] {
  const range = { ...fix, accuracyMeters: Math.max(fix.accuracyMeters, SPECIAL_AREA_RANGE_METERS) };
  return findSpecialAreaMatches(specialAreas, range).map(({ specialArea, isInside }) => {
    const [boundary] = createAreaIndex([specialArea]).findNearbyBoundaries(
      fix,
      range.accuracyMeters,
    );
    const distanceMeters = boundary?.distanceMeters ?? Infinity;
    const certainRelation = isInside ? 'inside' : 'near';
    const relation = distanceMeters <= fix.accuracyMeters ? 'uncertain' : certainRelation;
    return { specialArea, relation, distanceMeters };
  });
}

/** Which side of each nearby line `fix` is on, and how far from it. */
export function determinePositionStatus(
  fix: LocationFix,
  boundaries: HeldBoundaries,
  specialAreas: SpecialArea[],
): PositionStatus {
  const resolution = resolveCurrentFix(fix, boundaries);
  return {
    resolution,
    neighbour:
      resolution.status === 'found' ? findNeighbour(fix, resolution.area.id, boundaries) : null,
    specialAreas: findNearbySpecialAreas(specialAreas, fix),
  };
}
