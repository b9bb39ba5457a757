import * as v from 'valibot';
import { expect, test } from 'vitest';

import { parseRecord } from './recordStore';

const FORMAT = {
  version: 3,
  schema: v.object({ name: v.string(), count: v.number() }),
  migrations: {
    1: v.pipe(
      v.string(),
      v.transform((name) => ({ name })),
    ),
    2: v.looseObject({ count: v.optional(v.number(), 1) }),
  },
};

function parseStored(version: number, data: unknown) {
  return parseRecord('key', FORMAT, JSON.stringify({ version, data }));
}

test.for([
  [1, 'moose'],
  [2, { name: 'moose' }],
  [3, { name: 'moose', count: 1 }],
] as const)('a record of version %i is read in the current format', ([version, data]) => {
  expect(parseStored(version, data)).toMatchObject({ value: { name: 'moose', count: 1 } });
});

test('a record that fails its migration is corrupt, and keeps its data', () => {
  expect(parseStored(1, 42)).toEqual({ key: 'key', status: 'corrupt', data: 42 });
});

test('a record of a newer version is corrupt even if it fits the schema', () => {
  expect(parseStored(4, { name: 'moose', count: 1 }).status).toBe('corrupt');
});
