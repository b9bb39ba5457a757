import fc from 'fast-check';
import { expect, test } from 'vitest';

import { roundCorners } from './roundCorners';

const generateLine = () =>
  fc.uniqueArray(fc.tuple(fc.integer({ min: -170, max: -130 }), fc.integer({ min: 52, max: 71 })), {
    minLength: 3,
    selector: String,
  });

test('a line keeps its ends', () => {
  fc.assert(
    fc.property(generateLine(), (line) => {
      const rounded = roundCorners(line, 10);
      expect([rounded[0], rounded.at(-1)]).toEqual([line[0], line.at(-1)]);
    }),
  );
});

test('a ring stays closed', () => {
  fc.assert(
    fc.property(generateLine(), (line) => {
      const rounded = roundCorners([...line, line[0]], 10);
      expect(rounded.at(-1)).toEqual(rounded[0]);
    }),
  );
});

test('a corner between long segments is cut', () => {
  const line = [
    [-150, 62],
    [-149, 62],
    [-149, 63],
  ];
  expect(roundCorners(line, 10)).not.toContainEqual([-149, 62]);
});

test('a detailed line is unchanged', () => {
  const line = [
    [-150, 62],
    [-149.999, 62],
    [-149.999, 62.001],
  ];
  expect(roundCorners(line, 10)).toEqual(line);
});
