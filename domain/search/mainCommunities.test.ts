import { expect, test } from 'vitest';

import { listCommunityNames } from './mainCommunities';

test("an area's main town is listed before its other communities", () => {
  const places = [
    { name: 'Chena River', kind: 'stream', areaId: '20B' },
    { name: 'Tok', kind: 'community', areaId: '12' },
    ...['North Pole', 'Ester', 'Fairbanks'].map((name) => ({
      name,
      kind: 'community',
      areaId: '20B',
    })),
  ];
  expect(listCommunityNames(places, '20B')).toEqual(['Fairbanks', 'North Pole', 'Ester']);
});
