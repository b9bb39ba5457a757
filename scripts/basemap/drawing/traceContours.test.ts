import { expect, test } from 'vitest';

import { traceContours } from './traceContours';

const ORIGIN = { x: 0, y: 0 };
const SIZE = 20;

/** Ground that rises eastward from 650 ft, by 10 ft in each point, for 80 points. */
function traceRamp(zoom: number, isVoidRow = (row: number) => false) {
  const heights = new Float32Array(SIZE ** 2).map((_, index) =>
    isVoidRow(Math.floor(index / SIZE)) ? NaN : (650 + ((index % SIZE) + 0.5) * 40) * 0.3048,
  );
  return traceContours({ zoom, origin: ORIGIN, spacingPoints: 4, size: SIZE, heights }, ORIGIN);
}

function listDistinctXs(contours, feet: number) {
  const { lines } = contours.find((contour) => contour.feet === feet);
  const xs = lines.flatMap((line) => [...line].filter((_, index) => index % 2 === 0));
  return [...new Set(xs.map((x) => x.toFixed(2)))];
}

test('zoom 10 has a contour every 200 ft', () => {
  expect(traceRamp(10).map(({ feet }) => feet)).toEqual([800, 1000, 1200, 1400]);
});

test('a contour lies where the ground has its height in feet', () => {
  expect(listDistinctXs(traceRamp(10), 1000)).toEqual(['35.00']);
});

test('a contour stops at a void, and does not follow its edge', () => {
  expect(
    listDistinctXs(
      traceRamp(10, (row) => row > 10),
      1000,
    ),
  ).toEqual(['35.00']);
});

test('zoom 7 has no contours', () => {
  expect(traceRamp(7)).toEqual([]);
});
