import { expect, test } from 'vitest';

import { formatDistance, formatRange } from './formatDistance';

test.each([
  [0.5, '10 ft'],
  [80, '260 ft'],
  [304, '0.2 mi'],
  [1609, '1 mi'],
  [20_000, '12 mi'],
])('%d m is formatted as %s', (meters, expectedText) => {
  expect(formatDistance(meters).replace('\u00a0', ' ')).toBe(expectedText);
});

test.each([
  [0, '1 yd'],
  [55, '60 yd'],
  [395, '430 yd'],
  [912, '0.6 mi'],
])('a range of %d m is formatted as %s', (meters, expectedText) => {
  expect(formatRange(meters).replace('\u00a0', ' ')).toBe(expectedText);
});
