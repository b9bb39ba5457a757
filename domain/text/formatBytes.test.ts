import { expect, test } from 'vitest';

import { formatBytes } from './formatBytes';

test.for<[number, string]>([
  [0, '0 KB'],
  [1, '1 KB'],
  [999_000, '999 KB'],
  [999_001, '1.0 MB'],
  [7_940_000, '7.9 MB'],
  [99_960_000, '100 MB'],
  [999_600_000, '1.0 GB'],
  [128e9, '128 GB'],
])('%d bytes read as %s', ([byteCount, expected]) => {
  expect(formatBytes(byteCount)).toBe(expected);
});
