import * as v from 'valibot';

import { createAreaIndex, type AreaIndex } from '../geo/areaIndex';
import type { LocationFix } from '../geo/geometry';
import { createPlanarRuler } from '../geo/planarRuler';
import { finiteNumberSchema } from '../schemas';
import { multiPolygonSchema } from './regulation';

/** A park, closed area or controlled use area. It may overlap others, and any subunits. */
export const specialAreaSchema = v.object({
  id: v.string(),
  name: v.string(),
  /** From the most restrictive to the least. */
  effect: v.picklist(['closed', 'restricted', 'info']),
  textMd: v.string(),
  /** The species that `effect` applies to. Empty means all of them. */
  speciesCodes: v.array(v.string()),
  /** The leaf areas that it overlaps. */
  areaIds: v.array(v.string()),
  /** Around `geometry`, so that a lookup reads the vertices of nearby areas only. */
  box: v.object(v.entriesFromList(['west', 'south', 'east', 'north'], finiteNumberSchema)),
  geometry: multiPolygonSchema,
  /** A copy with fewer vertices, which the map draws when zoomed out. */
  coarseGeometry: v.optional(multiPolygonSchema),
});
export type SpecialArea = v.InferOutput<typeof specialAreaSchema>;

/** At least one of `isInside` and `isNearBoundary` is true. */
export interface SpecialAreaMatch {
  specialArea: SpecialArea;
  /** Whether the area contains the centre of the fix. */
  isInside: boolean;
  /** Whether the boundary crosses the accuracy circle, so that `isInside` may be wrong. */
  isNearBoundary: boolean;
}

const indexCache = new WeakMap<SpecialArea, AreaIndex<SpecialArea>>();

function getSpecialAreaIndex(specialArea: SpecialArea): AreaIndex<SpecialArea> {
  const index = indexCache.get(specialArea) ?? createAreaIndex([specialArea]);
  indexCache.set(specialArea, index);
  return index;
}

/** Sorts closed areas first, then restricted ones. */
function compareSpecialAreas(left: SpecialArea, right: SpecialArea): number {
  const effects = specialAreaSchema.entries.effect.options;
  return effects.indexOf(left.effect) - effects.indexOf(right.effect);
}

/** The special areas that overlap the leaf area `areaId`, the most restrictive first. */
export function listSpecialAreasIn(specialAreas: SpecialArea[], areaId: string): SpecialArea[] {
  return specialAreas.filter(({ areaIds }) => areaIds.includes(areaId)).sort(compareSpecialAreas);
}

/** The special areas that the accuracy circle of `fix` touches, the most restrictive first. */
export function findSpecialAreaMatches(
  specialAreas: SpecialArea[],
  fix: LocationFix,
): SpecialAreaMatch[] {
  const ruler = createPlanarRuler(fix);
  return specialAreas
    .filter(({ box }) => ruler.measureToBox(box) <= fix.accuracyMeters)
    .sort(compareSpecialAreas)
    .map((specialArea) => {
      const index = getSpecialAreaIndex(specialArea);
      return {
        specialArea,
        isInside: index.findArea(fix) !== null,
        isNearBoundary: index.findNearbyBoundaries(fix, fix.accuracyMeters).length > 0,
      };
    })
    .filter(({ isInside, isNearBoundary }) => isInside || isNearBoundary);
}
