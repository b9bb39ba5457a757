import { expect, test } from 'vitest';

import { STROKES } from './mapStyles';

test('a unit’s boundary and each effect of a special area differ in their dashes', () => {
  const { boundary, closed, restricted, info } = STROKES;
  const patterns = [boundary, closed, restricted, info].map(({ dashPattern }) =>
    String(dashPattern),
  );
  expect(new Set(patterns).size).toBe(patterns.length);
});
