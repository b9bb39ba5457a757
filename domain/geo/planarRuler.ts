import type { BoundingBox } from './boundingBox';
import type { Coordinate, Position } from './geometry';

export const METERS_PER_DEGREE_LATITUDE = 111_195;

/** Measures meters from one origin. */
export interface PlanarRuler {
  /** 0 if the origin is inside `box`. */
  measureToBox: (box: BoundingBox) => number;
  measureToSegment: (start: Position, end: Position) => number;
}

/** The equivalent difference from -180 to 180, so that 179° E is 2° from 179° W. */
export function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/**
 * Projects onto a plane at `origin`, which is far cheaper than great-circle arithmetic. In Alaska
 * the error is below 0.5% up to 50 km.
 */
export function createPlanarRuler(origin: Coordinate): PlanarRuler {
  const xScale = METERS_PER_DEGREE_LATITUDE * Math.cos((origin.lat * Math.PI) / 180);
  const yScale = METERS_PER_DEGREE_LATITUDE;

  return {
    measureToBox: ({ west, south, east, north }) => {
      const lonGap = Math.abs(wrapLongitude((west + east) / 2 - origin.lon)) - (east - west) / 2;
      const latGap = Math.max(south - origin.lat, origin.lat - north);
      return Math.hypot(Math.max(lonGap, 0) * xScale, Math.max(latGap, 0) * yScale);
    },

    measureToSegment: (start, end) => {
      const x = wrapLongitude(start[0] - origin.lon) * xScale;
      const y = (start[1] - origin.lat) * yScale;
      const dx = (end[0] - start[0]) * xScale;
      const dy = (end[1] - start[1]) * yScale;
      const squaredLength = dx * dx + dy * dy;
      const projection = squaredLength === 0 ? 0 : -(x * dx + y * dy) / squaredLength;
      const fraction = Math.min(Math.max(projection, 0), 1);
      return Math.hypot(x + fraction * dx, y + fraction * dy);
    },
  };
}
