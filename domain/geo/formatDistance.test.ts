import { expect, test } from 'vitest';

import { formatDistance } from './formatDistance';

test.each([
  [0.5, '10 ft'],
  [80, '260 ft'],
  [304, '0.2 mi'],
  [1609, '1 mi'],
  [20_000, '12 mi'],
])('%d m is formatted as %s', (meters, expectedText) => {
  expect(formatDistance(meters).replace('\u00a0', ' ')).toBe(expectedText);
});
