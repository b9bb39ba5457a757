import * as v from 'valibot';

import type { Coordinate, Position } from '../geo/geometry';
import { findArea, listLeafIds } from '../regulations/areaTree';
import type { LeafArea, RegArea } from '../regulations/regulation';
import { numberTextSchema, parseOrNull } from '../schemas';
import { framePositions, isWithinPanLimits, type MapCamera, type ViewportSize } from './camera';

/** The zoom at which a single place or position is shown. */
export const PLACE_ZOOM = 8;

// The whole Aleutian chain would make the rest of the state too small to read.
const MAINLAND_CORNERS: Position[] = [
  [-168, 51],
  [-130, 71.4],
];

/** What a link asks the map to show. */
export type MapTarget =
  | { kind: 'areas'; name: string; areas: LeafArea[] }
  | { kind: 'place'; name: string | null; coordinate: Coordinate };

const placeParamsSchema = v.object({
  lat: numberTextSchema,
  lon: v.pipe(numberTextSchema, v.minValue(-180), v.maxValue(180)),
  name: v.optional(v.string()),
});

/** Reads `area`, or `lat`, `lon` and `name`. Null if they name nothing that the map covers. */
export function parseMapTarget(
  params: Record<string, unknown>,
  areas: RegArea[],
  outlines: LeafArea[],
): MapTarget | null {
  const area = typeof params.area === 'string' ? findArea(areas, params.area) : undefined;
  if (area) {
    const leafIds = listLeafIds(areas, area);
    return {
      kind: 'areas',
      name: area.name,
      areas: outlines.filter(({ id }) => leafIds.includes(id)),
    };
  }

  const place = parseOrNull(placeParamsSchema, params);
  if (!place || !isWithinPanLimits(place)) return null;
  return {
    kind: 'place',
    name: place.name ?? null,
    coordinate: { lat: place.lat, lon: place.lon },
  };
}

/** Without a target, frames the mainland. */
export function frameTarget(target: MapTarget | null, viewport: ViewportSize): MapCamera {
  if (target?.kind === 'place') return { center: target.coordinate, zoom: PLACE_ZOOM };
  const positions = target?.areas.flatMap(({ geometry }) => geometry.coordinates.flat(2)) ?? [];
  return framePositions(positions.length > 0 ? positions : MAINLAND_CORNERS, viewport);
}
