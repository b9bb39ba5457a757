import polylabel from 'polylabel';

import { computeBoundingBox } from '../geo/boundingBox';
import type { Coordinate, Polygon } from '../geo/geometry';
import type { LeafArea } from '../regulations/regulation';
import {
  projectToPoints,
  unprojectFromPoints,
  type MapCamera,
  type ScreenPoint,
  type ViewportSize,
} from './camera';

const MIN_ISLAND_POINTS = 2;
const MAX_ISLAND_COUNT = 120;
/** As a fraction of the shape's size. */
const ANCHOR_PRECISION = 0.02;

/** One polygon of an area. Its corners and size are in points at zoom 0. */
export interface AreaShape {
  id: string;
  area: LeafArea;
  rings: Polygon;
  topLeft: ScreenPoint;
  bottomRight: ScreenPoint;
  size: number;
  isLargestOfArea: boolean;
  /** The interior point farthest from the outline. It is computed on first use. */
  getAnchor: () => Coordinate;
}

function computeAnchor(rings: Polygon, size: number): Coordinate {
  const projectedRings = rings.map((ring) =>
    ring.map(([lon, lat]): [number, number] => {
      const { x, y } = projectToPoints({ lat, lon }, 0);
      return [x, y];
    }),
  );
  const [x = 0, y = 0] = polylabel(projectedRings, size * ANCHOR_PRECISION);
  return unprojectFromPoints({ x, y }, 0);
}

function listShapes(area: LeafArea): AreaShape[] {
  return area.geometry.coordinates
    .map((rings, index) => {
      const box = computeBoundingBox(rings[0] ?? []);
      const topLeft = projectToPoints({ lat: box.north, lon: box.west }, 0);
      const bottomRight = projectToPoints({ lat: box.south, lon: box.east }, 0);
      const size = Math.sqrt((bottomRight.x - topLeft.x) * (bottomRight.y - topLeft.y));
      let anchor: Coordinate | undefined;
      const getAnchor = (): Coordinate => (anchor ??= computeAnchor(rings, size));
      return { id: `${area.id}/${index}`, area, rings, topLeft, bottomRight, size, getAnchor };
    })
    .sort((left, right) => right.size - left.size)
    .map((shape, index) => ({ ...shape, isLargestOfArea: index === 0 }));
}

/** The polygons of every leaf area, largest first. */
export function buildAreaShapes(areas: LeafArea[]): AreaShape[] {
  return areas.flatMap(listShapes).sort((left, right) => right.size - left.size);
}

/** The shapes whose bounding boxes intersect the viewport. */
export function filterShapesInViewport(
  shapes: AreaShape[],
  { center, zoom }: MapCamera,
  { width, height }: ViewportSize,
): AreaShape[] {
  const { x, y } = projectToPoints(center, 0);
  const halfWidth = width / 2 / 2 ** zoom;
  const halfHeight = height / 2 / 2 ** zoom;
  return shapes.filter(
    ({ topLeft, bottomRight }) =>
      topLeft.x <= x + halfWidth &&
      topLeft.y <= y + halfHeight &&
      bottomRight.x >= x - halfWidth &&
      bottomRight.y >= y - halfHeight,
  );
}

/**
 * Each area's largest shape, and the largest islands in or near the viewport. Real boundaries have
 * thousands of islets, and each polygon is a native view.
 */
export function selectDrawnShapes(
  shapes: AreaShape[],
  camera: MapCamera,
  { width, height }: ViewportSize,
): AreaShape[] {
  const minSize = MIN_ISLAND_POINTS / 2 ** camera.zoom;
  const islands = shapes.filter((shape) => !shape.isLargestOfArea && shape.size >= minSize);
  const nearbyIslands = filterShapesInViewport(islands, camera, {
    width: 2 * width,
    height: 2 * height,
  });
  return [
    ...shapes.filter((shape) => shape.isLargestOfArea),
    ...nearbyIslands.slice(0, MAX_ISLAND_COUNT),
  ];
}
