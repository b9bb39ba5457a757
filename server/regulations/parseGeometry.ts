import { computeBoundingBox } from '@ptarmigan/domain/geo/boundingBox';
import type { Polygon, Position, Ring } from '@ptarmigan/domain/geo/geometry';
import { parseOrNull } from '@ptarmigan/domain/schemas';
import { bboxClip } from '@turf/bbox-clip';
import * as v from 'valibot';

import { OperatorError } from '../operatorError';

// Positions are checked by parsePosition, so that the schema does not copy each of them.
const polygonSchema = v.pipe(v.array(v.array(v.unknown())), v.minLength(1));
const geometrySchema = v.variant('type', [
  v.object({ type: v.literal('Polygon'), coordinates: polygonSchema }),
  v.object({ type: v.literal('MultiPolygon'), coordinates: v.array(polygonSchema) }),
]);

/** Five decimals are about one meter, and a third of the size of an export's fifteen. */
const COORDINATE_SCALE = 1e5;
/** A triangle, and its first position again. */
export const MIN_RING_LENGTH = 4;

/** The longitude that equals `lon` modulo 360 and is nearest to `referenceLon`. */
export function shiftLongitude(lon: number, referenceLon: number): number {
  return Math.abs(lon - referenceLon) <= 180
    ? lon
    : lon + 360 * Math.round((referenceLon - lon) / 360);
}

export function roundDegrees(degrees: number): number {
  return Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;
}

function parsePosition(value: unknown, location: string): Position {
  const [lon, lat] = Array.isArray(value) ? (value as unknown[]) : [];
  if (typeof lon !== 'number' || typeof lat !== 'number') {
    throw new OperatorError(`${location}: a position is not a pair of numbers.`);
  }
  if (Math.abs(lon) <= 360 && Math.abs(lat) <= 90) return [lon, lat];

  const cause =
    Math.abs(lon) <= 90 && Math.abs(lat) <= 360
      ? 'has its latitude first; GeoJSON has the longitude first'
      : 'is in projected coordinates, not degrees; export the layer in WGS84 (EPSG:4326)';
  throw new OperatorError(`${location}: position [${lon}, ${lat}] ${cause}.`);
}

/** Makes longitudes continuous, so that a polygon on the antimeridian runs past ±180. */
function unwrapPolygon(polygon: Polygon): Polygon {
  const referenceLon = shiftLongitude(polygon[0]?.[0]?.[0] ?? 0, 0);
  return polygon.map((ring) => ring.map(([lon, lat]) => [shiftLongitude(lon, referenceLon), lat]));
}

function splitAtAntimeridian(polygon: Polygon): Polygon[] {
  const { west, east } = computeBoundingBox(polygon[0] ?? []);
  if (west >= -180 && east <= 180) return [polygon];
  const offsets = [-360, 0, 360].filter((offset) => west + offset < 180 && east + offset > -180);
  return offsets.map((offset) => {
    const coordinates = polygon.map((ring) => ring.map(([lon, lat]) => [lon + offset, lat]));
    const part = bboxClip({ type: 'Polygon', coordinates }, [-180, -90, 180, 90]);
    return part.geometry.coordinates as Polygon;
  });
}

/** Rounds the positions, drops those that then repeat, and closes the ring. */
function roundRing(ring: Ring): Ring {
  const roundedRing: Ring = [];
  for (const position of [...ring, ...ring.slice(0, 1)]) {
    const rounded: Position = [roundDegrees(position[0]), roundDegrees(position[1])];
    const previous = roundedRing.at(-1);
    if (previous?.[0] !== rounded[0] || previous[1] !== rounded[1]) roundedRing.push(rounded);
  }
  return roundedRing;
}

/** Returns no polygon for a sliver whose outer ring collapses when it is rounded. */
function roundPolygon(polygon: Polygon): Polygon[] {
  const [outerRing = [], ...holes] = polygon.map(roundRing);
  if (outerRing.length < MIN_RING_LENGTH) return [];
  return [[outerRing, ...holes.filter((hole) => hole.length >= MIN_RING_LENGTH)]];
}

/**
 * Converts a GeoJSON geometry to closed two-dimensional polygons with longitudes from -180 to 180.
 * `location` starts the error message.
 */
export function parseGeometry(value: unknown, location: string): Polygon[] {
  const geometry = parseOrNull(geometrySchema, value);
  if (!geometry) {
    throw new OperatorError(`${location}: the geometry is not a Polygon or a MultiPolygon.`);
  }
  const rawPolygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  const polygons = rawPolygons
    .map((rings) => rings.map((ring) => ring.map((position) => parsePosition(position, location))))
    .map(unwrapPolygon)
    .flatMap(splitAtAntimeridian)
    .flatMap(roundPolygon);
  if (polygons.length === 0) {
    throw new OperatorError(`${location}: the geometry has no ring with three distinct positions.`);
  }
  return polygons;
}
