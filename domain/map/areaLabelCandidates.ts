import type { AreaIndex } from '../geo/areaIndex';
import type { Coordinate } from '../geo/geometry';
import type { LeafArea } from '../regulations/regulation';
import { filterShapesInViewport, type AreaShape } from './areaShapes';
import {
  getMetersPerPoint,
  projectToPoints,
  unprojectFromPoints,
  type MapCamera,
  type ScreenPoint,
  type ViewportSize,
} from './camera';

const SAMPLE_SPACING_POINTS = 40;
/** Nearer to a boundary than this, a label could be taken for the neighbour's. */
const BOUNDARY_CLEARANCE_POINTS = 12;
/** A label would hide a smaller island. */
const MIN_LABELLED_ISLAND_POINTS = 12;

interface AreaLabelCandidate {
  areaId: string;
  coordinate: Coordinate;
  /** Absent if the coordinate needs no check. */
  isAcceptable?: () => boolean;
}

function listGridLines(middle: number, length: number): number[] {
  const firstIndex = Math.ceil((middle - length / 2) / SAMPLE_SPACING_POINTS);
  const lastIndex = Math.floor((middle + length / 2) / SAMPLE_SPACING_POINTS);
  const lineCount = lastIndex - firstIndex + 1;
  return Array.from(
    { length: lineCount },
    (_, index) => (firstIndex + index) * SAMPLE_SPACING_POINTS,
  );
}

/** A grid over the viewport, in points at the camera's zoom. A pan does not move it. */
function listSamplePoints({ center, zoom }: MapCamera, viewport: ViewportSize): ScreenPoint[] {
  const centerPoint = projectToPoints(center, zoom);
  const rows = listGridLines(centerPoint.y, viewport.height);
  return listGridLines(centerPoint.x, viewport.width).flatMap((x) => rows.map((y) => ({ x, y })));
}

function sortByDistanceFromMean(points: ScreenPoint[]): ScreenPoint[] {
  const meanX = points.reduce((sum, { x }) => sum + x, 0) / points.length;
  const meanY = points.reduce((sum, { y }) => sum + y, 0) / points.length;
  const measureDistance = ({ x, y }: ScreenPoint): number => Math.hypot(x - meanX, y - meanY);
  return [...points].sort((left, right) => measureDistance(left) - measureDistance(right));
}

function listSampledCandidates(
  areaIndex: AreaIndex<LeafArea>,
  camera: MapCamera,
  viewport: ViewportSize,
): AreaLabelCandidate[] {
  const pointsByAreaId = new Map<string, ScreenPoint[]>();
  for (const point of listSamplePoints(camera, viewport)) {
    const area = areaIndex.findArea(unprojectFromPoints(point, camera.zoom));
    if (!area) continue;
    const points = pointsByAreaId.get(area.id) ?? [];
    points.push(point);
    pointsByAreaId.set(area.id, points);
  }
  const clearanceMeters = BOUNDARY_CLEARANCE_POINTS * getMetersPerPoint(camera);
  return [...pointsByAreaId].flatMap(([areaId, points]) =>
    sortByDistanceFromMean(points).map((point) => {
      const coordinate = unprojectFromPoints(point, camera.zoom);
      const isAcceptable = (): boolean =>
        areaIndex
          .findNearbyBoundaries(coordinate, clearanceMeters)
          .every(({ area }) => area.id === areaId);
      return { areaId, coordinate, isAcceptable };
    }),
  );
}

/**
 * Where each area's label could go, best first: the anchors of its shapes, then points in its
 * visible part, for when the anchors are off screen or covered.
 */
export function listAreaLabelCandidates(
  shapes: AreaShape[],
  areaIndex: AreaIndex<LeafArea>,
  camera: MapCamera,
  viewport: ViewportSize,
): AreaLabelCandidate[] {
  const minIslandSize = MIN_LABELLED_ISLAND_POINTS / 2 ** camera.zoom;
  const anchors = filterShapesInViewport(shapes, camera, viewport)
    .filter(({ isLargestOfArea, size }) => isLargestOfArea || size >= minIslandSize)
    .map(({ area, getAnchor }) => ({ areaId: area.id, coordinate: getAnchor() }));
  return [...anchors, ...listSampledCandidates(areaIndex, camera, viewport)];
}
