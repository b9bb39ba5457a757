import { expect, test } from 'vitest';

import { parseZones } from './fieldSchemas';

test.each([
  ['', []],
  ['All zones', []],
  ['1', ['1']],
  ['1.0', ['1']],
  ['ZONE 01', ['1']],
  ['Zone1', ['1']],
  ['Zones 1 and 4', ['1', '4']],
  ['Zone 1, Zone 4', ['1', '4']],
  ['Zones 1 – 3', ['1', '2', '3']],
  ['Zone 1 through Zone 3', ['1', '2', '3']],
  ['1 4', ['1', '4']],
  ['2A', ['2A']],
  ['Upper Blue Lake  Zone', ['Upper Blue Lake']],
])('the zones of %j are %j', (text, expectedZones) => {
  expect(parseZones(text)).toEqual(expectedZones);
});
