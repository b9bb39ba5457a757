import { computeBoundingBox } from '@ptarmigan/domain/geo/boundingBox';
import type { MultiPolygon, Polygon, Position } from '@ptarmigan/domain/geo/geometry';
import type { Outlines } from '@ptarmigan/domain/packages/packageFile';
import type { SpecialArea } from '@ptarmigan/domain/regulations/specialArea';
import simplify from 'simplify-js';
import { feature } from 'topojson-client';
import { topology } from 'topojson-server';
import type { MultiPolygon as TopologyPolygons } from 'topojson-specification';

import { MIN_RING_LENGTH } from '../regulations/parseGeometry';

const OUTLINE_ERROR_METERS = 500;
/** About one cell of the map's simplification, at the zooms that draw a leaf's coarse geometry. */
const COARSE_OUTLINE_ERROR_METERS = 2500;
/** The length of a degree at the poles, where it is longest. */
const MAX_METERS_PER_DEGREE = 111_700;
const MIN_TOLERANCE_METERS = 1;

interface Area {
  geometry: MultiPolygon;
}

/** The largest that occurs among `positions`, so that no distance is underestimated. */
function getMetersPerLongitude(positions: Position[]): number {
  const { south, north } = computeBoundingBox(positions);
  const lowestLatitude = Math.max(south, -north, 0);
  return MAX_METERS_PER_DEGREE * Math.cos((lowestLatitude * Math.PI) / 180);
}

function simplifyArc(arc: Position[], errorMeters: number): Position[] {
  const xScale = getMetersPerLongitude(arc);
  const points = arc.map((position) => ({
    x: position[0] * xScale,
    y: position[1] * MAX_METERS_PER_DEGREE,
    position,
  }));
  const isRing = String(arc[0]) === String(arc.at(-1));

  // A small island collapses at the full tolerance. Dropping it would make the error unbounded.
  for (let tolerance = errorMeters; tolerance >= MIN_TOLERANCE_METERS; tolerance /= 2) {
    // The last argument skips a radial pass that could double the error.
    const keptPoints = simplify(points, tolerance, true) as typeof points;
    if (!isRing || keptPoints.length >= MIN_RING_LENGTH) {
      return keptPoints.map(({ position }) => position);
    }
  }
  return arc;
}

/** Simplifies each border once, so that neighbours share one line, with no gap or overlap. */
function createBorderSimplifier(
  areas: Area[],
  errorMeters: number,
): (areaIndex: number) => MultiPolygon {
  const borders = topology(Object.fromEntries(areas.map(({ geometry }) => geometry).entries()));
  borders.arcs = (borders.arcs as Position[][]).map((arc) => simplifyArc(arc, errorMeters));
  return (areaIndex) =>
    feature(borders, borders.objects[areaIndex] as TopologyPolygons).geometry as MultiPolygon;
}

/** The longer side of the bounding box. */
function measureExtentMeters(positions: Position[]): number {
  const { west, south, east, north } = computeBoundingBox(positions);
  const widthMeters = (east - west) * getMetersPerLongitude(positions);
  return Math.max(widthMeters, (north - south) * MAX_METERS_PER_DEGREE);
}

/** A narrow polygon that has two arcs can be simplified to a line. */
function isCollapsed([outerRing = []]: Polygon): boolean {
  return new Set(outerRing.map(String)).size < MIN_RING_LENGTH - 1;
}

/** A coarse geometry is only drawn, so it leaves out the islets that would be too small to draw. */
function addCoarseGeometries<Source extends Area>(
  areas: Source[],
  errorMeters: number,
): (Source & { coarseGeometry: MultiPolygon })[] {
  const simplifyArea = createBorderSimplifier(areas, errorMeters);
  return areas.map((area, index) => {
    const simplifiedPolygons = simplifyArea(index).coordinates;
    const coordinates = area.geometry.coordinates
      .map((polygon, polygonIndex) => {
        const simplified = simplifiedPolygons[polygonIndex];
        return simplified && !isCollapsed(simplified) ? simplified : polygon;
      })
      .filter((rings) => measureExtentMeters(rings.flat()) >= 2 * errorMeters);
    return { ...area, coarseGeometry: { type: 'MultiPolygon', coordinates } };
  });
}

export function simplifyOutlines(leaves: Outlines['areas']): Outlines {
  const simplifyLeaf = createBorderSimplifier(leaves, OUTLINE_ERROR_METERS);
  const outlines = leaves.map(({ id }, index) => ({ id, geometry: simplifyLeaf(index) }));
  return {
    errorMeters: OUTLINE_ERROR_METERS,
    areas: addCoarseGeometries(outlines, COARSE_OUTLINE_ERROR_METERS),
  };
}

/** Adds each area's `coarseGeometry`, which the map draws when zoomed out. */
export function coarsenSpecialAreas(specialAreas: SpecialArea[]): SpecialArea[] {
  return addCoarseGeometries(specialAreas, OUTLINE_ERROR_METERS);
}
