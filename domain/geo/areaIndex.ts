import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { isInBoundingBox, mergeBoundingBoxes, type BoundingBox } from './boundingBox';
import type { Coordinate, MultiPolygon } from './geometry';
import { createPlanarRuler, type PlanarRuler } from './planarRuler';
import { buildRingTree, measureRingDistance, reduceRingAround, type RingTree } from './ringTree';

/** Less than any degree of latitude, so it gives a lower bound on a distance. */
const MIN_METERS_PER_DEGREE_LATITUDE = 110_000;

export interface NearbyBoundary<Area> {
  area: Area;
  /** To the area's nearest ring, whether the coordinate is inside the area or outside. */
  distanceMeters: number;
}

export interface AreaIndex<Area> {
  /** The first area that contains `coordinate`. A boundary belongs to its area; a hole does not. */
  findArea: (coordinate: Coordinate) => Area | null;
  /** The areas with a boundary within `radiusMeters` of `coordinate`, nearest first. */
  findNearbyBoundaries: (coordinate: Coordinate, radiusMeters: number) => NearbyBoundary<Area>[];
}

/** The outer ring, then any holes. */
export type IndexedPolygon = RingTree[];

interface IndexedGeometry {
  box: BoundingBox;
  polygons: IndexedPolygon[];
  rings: RingTree[];
}

const indexedGeometries = new WeakMap<MultiPolygon, IndexedGeometry>();

function indexGeometry({ coordinates }: MultiPolygon): IndexedGeometry {
  const polygons = coordinates.map((polygon) => polygon.map(buildRingTree));
  const rings = polygons.flat();
  return { polygons, rings, box: mergeBoundingBoxes(rings.map(({ root }) => root.box)) };
}

/** The ring trees of `geometry`, built on first use. Lookups and the map share them. */
export function getIndexedGeometry(geometry: MultiPolygon): IndexedGeometry {
  const indexedGeometry = indexedGeometries.get(geometry) ?? indexGeometry(geometry);
  indexedGeometries.set(geometry, indexedGeometry);
  return indexedGeometry;
}

function isInPolygon(coordinate: Coordinate, polygon: IndexedPolygon): boolean {
  const outerRing = polygon[0];
  if (!outerRing || !isInBoundingBox(coordinate, outerRing.root.box)) return false;
  const coordinates = polygon
    .filter(({ root }) => isInBoundingBox(coordinate, root.box))
    .map((ring) => reduceRingAround(ring, coordinate));
  return booleanPointInPolygon([coordinate.lon, coordinate.lat], { type: 'Polygon', coordinates });
}

function measureNearestRing(
  rings: RingTree[],
  lat: number,
  ruler: PlanarRuler,
  maxMeters: number,
): number {
  let nearestMeters = Infinity;
  for (const ring of rings) {
    const limitMeters = nearestMeters < maxMeters ? nearestMeters : maxMeters;
    const limitDegrees = limitMeters / MIN_METERS_PER_DEGREE_LATITUDE;
    const { south, north } = ring.root.box;
    // A coastal area has hundreds of islets, and latitude alone excludes most of them.
    if (south - lat > limitDegrees || lat - north > limitDegrees) continue;
    nearestMeters = Math.min(nearestMeters, measureRingDistance(ring, ruler, limitMeters));
  }
  return nearestMeters;
}

/**
 * Reads each vertex once. A query then costs the logarithm of the vertex count, so one index serves
 * a single fix and a bulk assignment alike. Rings must be closed.
 */
export function createAreaIndex<Area extends { geometry: MultiPolygon }>(
  areas: readonly Area[],
): AreaIndex<Area> {
  const indexedAreas = areas.map((area) => ({ area, ...getIndexedGeometry(area.geometry) }));

  return {
    findArea: (coordinate) =>
      indexedAreas.find(
        ({ box, polygons }) =>
          isInBoundingBox(coordinate, box) &&
          polygons.some((polygon) => isInPolygon(coordinate, polygon)),
      )?.area ?? null,

    findNearbyBoundaries: (coordinate, radiusMeters) => {
      const ruler = createPlanarRuler(coordinate);
      return indexedAreas
        .filter(({ box }) => ruler.measureToBox(box) <= radiusMeters)
        .map(({ area, rings }) => ({
          area,
          distanceMeters: measureNearestRing(rings, coordinate.lat, ruler, radiusMeters),
        }))
        .filter(({ distanceMeters }) => Number.isFinite(distanceMeters))
        .sort((left, right) => left.distanceMeters - right.distanceMeters);
    },
  };
}
