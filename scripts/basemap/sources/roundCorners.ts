import type { Position } from '@ptarmigan/domain/geo/geometry';
import { TILE_POINTS } from '@ptarmigan/domain/map/camera';

const PASS_COUNT = 3;
/** The corners between shorter segments are not visible. */
const MIN_SEGMENT_POINTS = 3;

function interpolatePosition(start: Position, end: Position, fraction: number): Position {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

function cutCorners(line: Position[], minSegmentDegrees: number): Position[] {
  const cutPositions = line.flatMap((end, index) => {
    const start = line[index - 1];
    if (!start) return [];
    const heightDegrees = (end[1] - start[1]) / Math.cos((start[1] * Math.PI) / 180);
    return Math.hypot(end[0] - start[0], heightDegrees) < minSegmentDegrees
      ? [start, end]
      : [interpolatePosition(start, end, 0.25), interpolatePosition(start, end, 0.75)];
  });
  const isRing = String(line[0]) === String(line.at(-1));
  const positions = isRing
    ? [...cutPositions, ...cutPositions.slice(0, 1)]
    : [...line.slice(0, 1), ...cutPositions, ...line.slice(-1)];
  return positions.filter((position, index) => position !== positions[index - 1]);
}

/**
 * Rounds the corners that a generalized line or ring would show at `zoom`, by Chaikin's algorithm.
 * A line keeps its ends, and a detailed one keeps its course.
 */
export function roundCorners(line: Position[], zoom: number): Position[] {
  const minSegmentDegrees = (MIN_SEGMENT_POINTS * 360) / (TILE_POINTS * 2 ** zoom);
  let rounded = line;
  for (let pass = 0; pass < PASS_COUNT; pass++) rounded = cutCorners(rounded, minSegmentDegrees);
  return rounded;
}
