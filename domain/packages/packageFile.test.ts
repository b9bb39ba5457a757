import * as v from 'valibot';
import { expect, test } from 'vitest';

import regionPackage from '@/test/fixtures/package-region-v1.json' with { type: 'json' };
import statewidePackage from '@/test/fixtures/package-statewide-v1.json' with { type: 'json' };

import { packageFileSchema } from './packageFile';

// Phones keep package files across app updates, so these fixtures must never be regenerated.
test.each([regionPackage, statewidePackage])(
  'package $id of format 1 parses without loss',
  (file) => {
    expect(v.parse(packageFileSchema, file)).toMatchObject(file);
  },
);

test('a package of another format is refused', () => {
  expect(v.is(packageFileSchema, { ...regionPackage, format: 2 })).toBe(false);
});
