import * as v from 'valibot';

import type { Coordinate, Position, Ring } from '../geo/geometry';
import { findArea, listLeafIds } from '../regulations/areaTree';
import type { LeafArea, RegArea } from '../regulations/regulation';
import { numberTextSchema, parseOrNull } from '../schemas';
import { framePositions, isWithinPanLimits, type MapCamera, type ViewportSize } from './camera';

/** The zoom at which a single place or position is shown. */
export const PLACE_ZOOM = 10;
/** This many zooms out from the one that it fills, a ring is about 16 points wide. */
const MAX_RING_ZOOM_DIFFERENCE = 4.5;

// The whole Aleutian chain would make the rest of the state too small to read.
const MAINLAND_CORNERS: Position[] = [
  [-168, 51],
  [-130, 71.4],
];

/** What a link asks the map to show. */
export type MapTarget =
  | { kind: 'areas'; name: string; areas: Pick<LeafArea, 'id' | 'geometry'>[] }
  | { kind: 'place'; name: string | null; coordinate: Coordinate };

const placeParamsSchema = v.object({
  lat: numberTextSchema,
  lon: v.pipe(numberTextSchema, v.minValue(-180), v.maxValue(180)),
  name: v.optional(v.string()),
});

function parseAreaList(idList: string, areas: RegArea[], outlines: LeafArea[]): MapTarget | null {
  const nodes = idList.split(',').flatMap((id) => findArea(areas, id) ?? []);
  const [firstNode] = nodes;
  if (!firstNode) return null;
  const leafIds = new Set(nodes.flatMap((node) => listLeafIds(areas, node)));
  return {
    kind: 'areas',
    name: nodes.length === 1 ? firstNode.name : `${leafIds.size} units`,
    areas: outlines.filter(({ id }) => leafIds.has(id)),
  };
}

/**
 * Reads `area`, a comma-separated list of ids, or `lat`, `lon` and `name`. Null if they name nothing
 * that the map covers.
 */
export function parseMapTarget(
  params: Record<string, unknown>,
  areas: RegArea[],
  outlines: LeafArea[],
): MapTarget | null {
  if (typeof params.area === 'string') return parseAreaList(params.area, areas, outlines);

  const place = parseOrNull(placeParamsSchema, params);
  if (!place || !isWithinPanLimits(place)) return null;
  return {
    kind: 'place',
    name: place.name ?? null,
    coordinate: { lat: place.lat, lon: place.lon },
  };
}

/** Frames only the largest of `rings` if they are so scattered that none would be drawn. */
function frameArea(rings: Ring[], viewport: ViewportSize): MapCamera {
  const wholeCamera = framePositions(rings.flat(), viewport);
  const largestRingCamera = rings
    .map((ring) => framePositions(ring, viewport))
    .reduce((farthest, camera) => (camera.zoom < farthest.zoom ? camera : farthest));
  const isScattered = largestRingCamera.zoom - wholeCamera.zoom > MAX_RING_ZOOM_DIFFERENCE;
  return isScattered ? largestRingCamera : wholeCamera;
}

/** Without a target, frames the mainland. */
export function frameTarget(target: MapTarget | null, viewport: ViewportSize): MapCamera {
  if (target?.kind === 'place') return { center: target.coordinate, zoom: PLACE_ZOOM };
  const rings = target?.areas.flatMap(({ geometry }) => geometry.coordinates.flat()) ?? [];
  if (rings.length === 0) return framePositions(MAINLAND_CORNERS, viewport);
  return target?.areas.length === 1
    ? frameArea(rings, viewport)
    : framePositions(rings.flat(), viewport);
}
