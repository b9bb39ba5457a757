import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildFields, buildMooseFields } from '@/test/support/harvestFixtures';

import { recoverFields } from './recoverFields';

test('corrupt fields are named, and all the others are kept', () => {
  const fields = buildMooseFields({ sex: 'm', lat: 64.1, lon: -141.9, notes: 'By the river' });
  fc.assert(
    fc.property(fc.subarray(Object.keys(fields)), fc.object(), (corruptNames, badValue) => {
      const corruptEntries = corruptNames.map((name) => [name, badValue]);
      const intactEntries = Object.entries(fields).filter(([name]) => !corruptNames.includes(name));

      expect(recoverFields({ ...fields, ...Object.fromEntries(corruptEntries) })).toMatchObject({
        fields: Object.fromEntries(intactEntries),
        corruptFields: corruptNames,
      });
    }),
  );
});

test('a lost type is inferred from the species', () => {
  expect(recoverFields({ ...buildFields(), type: 7 })?.fields.type).toBe('sport_fish');
});

test.each([[undefined], [null], ['text'], [[]]])('nothing is recovered from %j', (data) => {
  expect(recoverFields(data)).toBeNull();
});
