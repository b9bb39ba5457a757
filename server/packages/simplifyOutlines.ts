import { computeBoundingBox } from '@ptarmigan/domain/geo/boundingBox';
import type { MultiPolygon, Position } from '@ptarmigan/domain/geo/geometry';
import type { Outlines } from '@ptarmigan/domain/packages/packageFile';
import simplify from 'simplify-js';
import { feature } from 'topojson-client';
import { topology } from 'topojson-server';
import type { MultiPolygon as TopologyPolygons } from 'topojson-specification';

import { MIN_RING_LENGTH } from '../regulations/parseGeometry';

const OUTLINE_ERROR_METERS = 500;
/** The length of a degree at the poles, where it is longest. */
const MAX_METERS_PER_DEGREE = 111_700;
const MIN_TOLERANCE_METERS = 1;

function simplifyArc(arc: Position[]): Position[] {
  // Both scales are the largest that occur on the arc, so no distance is underestimated.
  const { south, north } = computeBoundingBox(arc);
  const lowestLatitude = Math.max(south, -north, 0);
  const xScale = MAX_METERS_PER_DEGREE * Math.cos((lowestLatitude * Math.PI) / 180);
  const points = arc.map((position) => ({
    x: position[0] * xScale,
    y: position[1] * MAX_METERS_PER_DEGREE,
    position,
  }));
  const isRing = String(arc[0]) === String(arc.at(-1));

  // A small island collapses at the full tolerance. Dropping it would make the error unbounded.
  for (let tolerance = OUTLINE_ERROR_METERS; tolerance >= MIN_TOLERANCE_METERS; tolerance /= 2) {
    // The last argument skips a radial pass that could double the error.
    const keptPoints = simplify(points, tolerance, true) as typeof points;
    if (!isRing || keptPoints.length >= MIN_RING_LENGTH) {
      return keptPoints.map(({ position }) => position);
    }
  }
  return arc;
}

/** Simplifies each border once, so that neighbours share one line, with no gap or overlap. */
export function simplifyOutlines(leaves: Outlines['areas']): Outlines {
  const borders = topology(Object.fromEntries(leaves.map(({ id, geometry }) => [id, geometry])));
  borders.arcs = (borders.arcs as Position[][]).map(simplifyArc);
  const areas = leaves.map(({ id }) => {
    const { geometry } = feature(borders, borders.objects[id] as TopologyPolygons);
    return { id, geometry: geometry as MultiPolygon };
  });
  return { errorMeters: OUTLINE_ERROR_METERS, areas };
}
