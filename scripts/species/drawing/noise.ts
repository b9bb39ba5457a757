import { randomLcg } from 'd3-random';

import { interpolate, smoothStep } from './curves';

const GRID_SIZE = 256;
const GRID = Float32Array.from({ length: GRID_SIZE ** 2 }, randomLcg(1));

function getGridValue(column: number, row: number): number {
  return GRID[(row & (GRID_SIZE - 1)) * GRID_SIZE + (column & (GRID_SIZE - 1))] ?? 0;
}

function getOctave(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const fraction = smoothStep(0, 1, x - column);
  return interpolate(
    interpolate(getGridValue(column, row), getGridValue(column + 1, row), fraction),
    interpolate(getGridValue(column, row + 1), getGridValue(column + 1, row + 1), fraction),
    smoothStep(0, 1, y - row),
  );
}

/** Fractal value noise from 0 to 1, whose largest features are about one unit wide. */
export function getNoise(x: number, y: number): number {
  // The finer octaves are rotated, which hides the grid.
  return (
    0.56 * getOctave(x, y) +
    0.29 * getOctave(1.8 * x + 1.2 * y, 1.8 * y - 1.2 * x) +
    0.15 * getOctave(4.3 * x - 2.1 * y, 4.3 * y + 2.1 * x)
  );
}
