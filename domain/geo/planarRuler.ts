import CheapRuler from 'cheap-ruler';

import type { BoundingBox } from './boundingBox';
import type { Coordinate, Position } from './geometry';

export const METERS_PER_DEGREE_LATITUDE = 111_195;

/** Measures meters from one origin. */
export interface PlanarRuler {
  /** 0 if the origin is inside `box`. */
  measureToBox: (box: BoundingBox) => number;
  measureToLine: (line: Position[]) => number;
}

/** The equivalent difference from -180 to 180, so that 179° E is 2° from 179° W. */
export function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/**
 * Projects onto a plane at `origin`, which is far cheaper than great-circle arithmetic. In Alaska
 * the error is below 0.5% up to 50 km.
 */
export function createPlanarRuler({ lat, lon }: Coordinate): PlanarRuler {
  const ruler = new CheapRuler(lat, 'meters');
  const origin: Position = [lon, lat];
  const metersPerLon = ruler.distance(origin, [lon + 1, lat]);
  const metersPerLat = ruler.distance(origin, [lon, lat + 1]);

  return {
    measureToBox: ({ west, south, east, north }) => {
      const lonGap = Math.abs(wrapLongitude((west + east) / 2 - lon)) - (east - west) / 2;
      const x = lonGap > 0 ? lonGap * metersPerLon : 0;
      const y = Math.max(south - lat, lat - north, 0) * metersPerLat;
      return Math.sqrt(x * x + y * y);
    },
    measureToLine: (line) => ruler.pointOnLine(line, origin).dist,
  };
}
