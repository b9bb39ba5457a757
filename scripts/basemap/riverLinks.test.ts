import { expect, test } from 'vitest';

import { createBoxPolygon } from '@/test/support/mapFixtures';

import { linkRiverFragments } from './riverLinks';

/** At 62° N, 0.02° of longitude is about 1 km. */
function createFragments(longitudes: number[]) {
  return longitudes.map((lon) => createBoxPolygon(lon - 0.002, 62, 0.004, 0.002));
}

test('each fragment of a river is linked to its nearest neighbours only', () => {
  const links = linkRiverFragments(createFragments([-150, -149.96, -149.985]));

  const linkedLongitudes = links.map((link) => link.map(([lon]) => lon.toFixed(3)).sort());
  expect(linkedLongitudes).toEqual([
    ['-149.985', '-150.000'],
    ['-149.960', '-149.985'],
  ]);
});

test('fragments 10 km apart are not linked', () => {
  expect(linkRiverFragments(createFragments([-150, -149.8]))).toEqual([]);
});
