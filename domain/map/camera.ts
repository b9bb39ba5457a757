import { computeBoundingBox, type BoundingBox } from '../geo/boundingBox';
import type { Coordinate, Position } from '../geo/geometry';
import { METERS_PER_DEGREE_LATITUDE, wrapLongitude } from '../geo/planarRuler';
import { projectLatitude, projectLongitude, unprojectPoint } from './tileGrid';

/** A tile covers this many screen points at its own zoom, whatever its size in pixels. */
export const TILE_POINTS = 256;
export const MIN_ZOOM = 3;
/** The scale bar then reads 500 ft in most of the state. */
export const MAX_ZOOM = 15;

/** Where the camera's centre may be. `west` is 171° E, unwrapped. */
export const PAN_LIMITS = { west: -189, south: 51, east: -129, north: 72 };

const FRAME_PADDING_POINTS = 16;
const ZOOM_TOLERANCE = 0.02;
const CENTER_TOLERANCE_POINTS = 2;

export interface MapCamera {
  center: Coordinate;
  /** May be fractional. The world is `TILE_POINTS * 2 ** zoom` points wide. */
  zoom: number;
}

/** In screen points. */
export interface ViewportSize {
  width: number;
  height: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** The equivalent longitude from -360 to 0, in which Alaska is continuous: 173° E is -187. */
export function unwrapLongitude(lon: number): number {
  return lon - 360 * Math.ceil(lon / 360);
}

export function projectToX(lon: number, zoom: number): number {
  return projectLongitude(unwrapLongitude(lon), zoom) * TILE_POINTS;
}

export function projectToY(lat: number, zoom: number): number {
  return projectLatitude(lat, zoom) * TILE_POINTS;
}

/** Projects to points at `zoom`, continuously across the antimeridian. */
export function projectToPoints({ lat, lon }: Coordinate, zoom: number): ScreenPoint {
  return { x: projectToX(lon, zoom), y: projectToY(lat, zoom) };
}

export function unprojectFromPoints({ x, y }: ScreenPoint, zoom: number): Coordinate {
  const { lat, lon } = unprojectPoint({ x: x / TILE_POINTS, y: y / TILE_POINTS }, zoom);
  return { lat, lon: wrapLongitude(lon) };
}

/** Where `coordinate` is drawn, from the viewport's top left corner. */
export function projectToViewport(
  coordinate: Coordinate,
  { center, zoom }: MapCamera,
  { width, height }: ViewportSize,
): ScreenPoint {
  const point = projectToPoints(coordinate, zoom);
  const centerPoint = projectToPoints(center, zoom);
  return { x: point.x - centerPoint.x + width / 2, y: point.y - centerPoint.y + height / 2 };
}

/** What the viewport shows, in unwrapped longitudes. */
export function computeViewBox(
  { center, zoom }: MapCamera,
  { width, height }: ViewportSize,
): BoundingBox {
  const { x, y } = projectToPoints(center, zoom);
  const northwest = unprojectFromPoints({ x: x - width / 2, y: y - height / 2 }, zoom);
  const southeast = unprojectFromPoints({ x: x + width / 2, y: y + height / 2 }, zoom);
  const halfSpan = (180 * width) / (TILE_POINTS * 2 ** zoom);
  const lon = unwrapLongitude(center.lon);
  return { west: lon - halfSpan, south: southeast.lat, east: lon + halfSpan, north: northwest.lat };
}

export function isWithinPanLimits({ lat, lon }: Coordinate): boolean {
  const { west, south, east, north } = PAN_LIMITS;
  const unwrappedLon = unwrapLongitude(lon);
  return lat >= south && lat <= north && unwrappedLon >= west && unwrappedLon <= east;
}

export function clampCamera({ center, zoom }: MapCamera): MapCamera {
  const { west, south, east, north } = PAN_LIMITS;
  return {
    center: {
      lat: clamp(center.lat, south, north),
      lon: wrapLongitude(clamp(unwrapLongitude(center.lon), west, east)),
    },
    zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM),
  };
}

/** The closest camera that shows all of `positions`, which may lie on both sides of 180°. */
export function framePositions(positions: readonly Position[], viewport: ViewportSize): MapCamera {
  const box = computeBoundingBox(positions.map(([lon, lat]) => [unwrapLongitude(lon), lat]));
  const topLeft = projectToPoints({ lat: box.north, lon: box.west }, 0);
  const bottomRight = projectToPoints({ lat: box.south, lon: box.east }, 0);
  const scale = Math.min(
    Math.max(viewport.width - 2 * FRAME_PADDING_POINTS, 1) / (bottomRight.x - topLeft.x),
    Math.max(viewport.height - 2 * FRAME_PADDING_POINTS, 1) / (bottomRight.y - topLeft.y),
  );
  const centerPoint = { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 };
  return { center: unprojectFromPoints(centerPoint, 0), zoom: Math.log2(scale) };
}

/** Allows for the rounding in the cameras that a map view reports. */
export function isSameCamera(left: MapCamera, right: MapCamera): boolean {
  const offset = projectToViewport(left.center, right, { width: 0, height: 0 });
  return (
    Math.abs(left.zoom - right.zoom) < ZOOM_TOLERANCE &&
    Math.hypot(offset.x, offset.y) < CENTER_TOLERANCE_POINTS
  );
}

/** The scale at the camera's centre. */
export function getMetersPerPoint({ center, zoom }: MapCamera): number {
  const metersPerDegree = METERS_PER_DEGREE_LATITUDE * Math.cos((center.lat * Math.PI) / 180);
  return (360 * metersPerDegree) / (TILE_POINTS * 2 ** zoom);
}
