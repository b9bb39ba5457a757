import { formatRange } from '../geo/formatDistance';
import type { Coordinate } from '../geo/geometry';
import { formatPlaceName } from '../search/placeNames';
import {
  projectToPoints,
  projectToViewport,
  unprojectFromPoints,
  type MapCamera,
  type ViewportSize,
} from './camera';
import { isInViewport, measureLabel, type MapLabel } from './labelBox';
import type { NearbyPlace } from './labelledPlaces';

const QUADRANT_INDEXES = [0, 1, 2, 3];
/** The distances from the viewport's edge to try. The later ones clear the controls. */
const EDGE_GAPS_POINTS = [6, 36, 66];

function getQuadrantIndex({ bearingDegrees }: NearbyPlace): number {
  return Math.round((bearingDegrees + 360) / 90) % QUADRANT_INDEXES.length;
}

/** The multiple of `step` that leads from `start` to `margin` short of 0 or `length`. */
function computeReach(start: number, step: number, length: number, margin: number): number {
  return (step > 0 ? length - margin - start : start - margin) / Math.abs(step);
}

/** Alternative labels on the line from `position` to the place, the outermost first. */
function listPointerLabels(
  { place, distanceMeters, bearingDegrees }: NearbyPlace,
  position: Coordinate,
  camera: MapCamera,
  viewport: ViewportSize,
): MapLabel[] {
  const name = formatPlaceName(place.name);
  const label = {
    id: `pointer/${name}`,
    kind: 'pointer' as const,
    text: `${name} ${formatRange(distanceMeters)}`,
    bearingDegrees: bearingDegrees + 180,
  };
  const { width, height } = measureLabel(label);
  const dot = projectToViewport(position, camera, viewport);
  const start = projectToPoints(position, camera.zoom);
  const end = projectToPoints(place, camera.zoom);
  const step = { x: end.x - start.x, y: end.y - start.y };
  return EDGE_GAPS_POINTS.flatMap((gap) => {
    const reach = Math.min(
      computeReach(dot.x, step.x, viewport.width, gap + width / 2),
      computeReach(dot.y, step.y, viewport.height, gap + height / 2),
    );
    const point = { x: start.x + reach * step.x, y: start.y + reach * step.y };
    const isBeforePlace = reach > 0 && reach < 1;
    return isBeforePlace ? { ...label, coordinate: unprojectFromPoints(point, camera.zoom) } : [];
  });
}

/**
 * Labels that give the range and direction from `position` to the first of `nearbyPlaces` in each
 * quadrant that lies beyond its label. Those with equal ids are alternatives. Empty if `position` is
 * not in view.
 */
export function listPlacePointers(
  nearbyPlaces: NearbyPlace[],
  position: Coordinate,
  camera: MapCamera,
  viewport: ViewportSize,
): MapLabel[] {
  const { x, y } = projectToViewport(position, camera, viewport);
  if (!isInViewport({ left: x, top: y, right: x, bottom: y }, viewport)) return [];
  return QUADRANT_INDEXES.flatMap((quadrantIndex) => {
    for (const nearby of nearbyPlaces) {
      if (getQuadrantIndex(nearby) !== quadrantIndex) continue;
      const labels = listPointerLabels(nearby, position, camera, viewport);
      if (labels.length > 0) return labels;
    }
    return [];
  });
}
