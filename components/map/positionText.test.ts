import { computeBoundingBox } from '@ptarmigan/domain/geo/boundingBox';
import { getLabelledPlaces, listNearbyPlaces } from '@ptarmigan/domain/map/labelledPlaces';
import { determinePositionStatus } from '@ptarmigan/domain/map/positionStatus';
import { expect, test } from 'vitest';

import { createBoxPolygon, createLeafArea } from '@/test/support/mapFixtures';
import { createSpecialArea } from '@/test/support/regulationFactories';

import { describeNearbySpecialArea, describeNearestPlace, describePosition } from './positionText';

const METERS_PER_DEGREE_AT_65 = 111_493;

/** 20F and 20B, south and north of `borderLat`. */
function createNeighbours(borderLat: number) {
  return [
    createLeafArea('20F', [createBoxPolygon(-150, borderLat - 1, 4, 1)]),
    createLeafArea('20B', [createBoxPolygon(-150, borderLat, 4, 1)]),
  ];
}

const EXACT_AREAS = createNeighbours(65);
/** The outlines' border is 300 m north of the exact one. */
const OUTLINES = { areas: createNeighbours(65.0027), outlineErrorMeters: 500 };
const BOUNDARIES = { outlines: OUTLINES, exactAreas: [], movedLeafIds: [] };
const { geometry } = EXACT_AREAS[0]!;
const PARK = createSpecialArea({
  name: 'Birch Park',
  effect: 'closed',
  geometry,
  box: computeBoundingBox(geometry.coordinates.flat(2)),
});

function createFix(northMeters: number, accuracyMeters: number) {
  return { lat: 65 + northMeters / METERS_PER_DEGREE_AT_65, lon: -148, accuracyMeters };
}

function normalizeSpaces(text: string) {
  return text.replaceAll('\u00a0', ' ');
}

test.each([
  [55, 5, '20B 20F', 'In 20B · 60 yd from 20F · GPS ±5 yd'],
  [-55, 5, '20B 20F', 'In 20F · 60 yd from 20B · GPS ±5 yd'],
  [20_000, 5, '20B 20F', 'In 20B · GPS ±5 yd'],
  [55, 80, '20B 20F', 'In 20B or 20F · too close to tell which side · GPS ±87 yd'],
  [20_000, 3000, '20B 20F', 'Probably in 20B · GPS is too weak to be sure · GPS ±1.9 mi'],
  [55, 5, '20B', 'In 20B · about 60 yd from 20F · GPS ±5 yd'],
  [55, 5, '', 'In 20F or 20B · the exact line is not on this phone · GPS ±5 yd'],
  [3500, 5, '', 'In 20B · about 2 mi from 20F · GPS ±5 yd'],
  [500_000, 5, '', 'Not in a hunting unit · GPS ±5 yd'],
])(
  '%d m north of the line, ±%d m, holding "%s", reads "%s"',
  (northMeters, accuracyMeters, heldIds, expectedText) => {
    const fix = createFix(northMeters, accuracyMeters);
    const exactAreas = EXACT_AREAS.filter(({ id }) => heldIds.includes(id));
    const status = determinePositionStatus(fix, { ...BOUNDARIES, exactAreas }, []);
    expect(normalizeSpaces(describePosition(status, fix))).toBe(expectedText);
  },
);

test.each([
  ['', 'Cannot tell which unit · GPS ±5 yd'],
  ['20B', 'Cannot tell which unit · GPS ±5 yd'],
  ['20B 20F', 'In 20F · GPS ±5 yd'],
])(
  'in a part of 20B that has moved to 20F, holding "%s", it reads "%s"',
  (heldIds, expectedText) => {
    const fix = createFix(20_000, 5);
    const exactAreas = createNeighbours(65.5).filter(({ id }) => heldIds.includes(id));
    const boundaries = { outlines: OUTLINES, exactAreas, movedLeafIds: ['20B', '20F'] };
    const status = determinePositionStatus(fix, boundaries, []);
    expect(normalizeSpaces(describePosition(status, fix))).toBe(expectedText);
  },
);

test('no range is given to an outdated outline', () => {
  const exactAreas = createNeighbours(64.5).filter(({ id }) => id === '20B');
  const boundaries = { outlines: OUTLINES, exactAreas, movedLeafIds: ['20B', '20F'] };
  expect(determinePositionStatus(createFix(3500, 5), boundaries, [])).toMatchObject({
    resolution: { area: { id: '20B' } },
    neighbour: null,
  });
});

test('a unit without subunits is named with the word "Unit"', () => {
  const fix = createFix(-20_000, 5);
  const outlines = { ...OUTLINES, areas: [createLeafArea('8', geometry.coordinates)] };
  const status = determinePositionStatus(fix, { ...BOUNDARIES, outlines }, []);
  expect(normalizeSpaces(describePosition(status, fix))).toBe('In Unit 8 · GPS ±5 yd');
});

test.each([
  [-20_000, ['In Birch Park · Closed to hunting']],
  [-5, ['May be in Birch Park · Closed to hunting']],
  [5, ['May be in Birch Park · Closed to hunting']],
  [395, ['430 yd from Birch Park · Closed to hunting']],
  [2000, []],
])('%d m north of a closed area, ±10 m, reads %j', (northMeters, expectedTexts) => {
  const { specialAreas } = determinePositionStatus(createFix(northMeters, 10), BOUNDARIES, [PARK]);
  expect(specialAreas.map(describeNearbySpecialArea).map(normalizeSpaces)).toEqual(expectedTexts);
});

test.each([
  [{ lat: 65.02, lon: -148 }, '1.4 mi N of Mount Ryan'],
  [{ lat: 64.98, lon: -148 }, '1.4 mi S of Mount Ryan'],
  [{ lat: 65.01, lon: -148.024 }, '1 mi NW of Mount Ryan'],
])('%o is described from the nearest named place', (coordinate, expectedText) => {
  const place = { altNames: [], lon: -148, areaId: null };
  const places = getLabelledPlaces([
    { ...place, name: 'Far Lake', kind: 'lake', lat: 65.1 },
    { ...place, name: 'Ryan, Mount', kind: 'summit', lat: 65 },
  ]);
  const [nearestPlace] = listNearbyPlaces(places, coordinate, 16_000);
  expect(normalizeSpaces(describeNearestPlace(nearestPlace))).toBe(expectedText);
});
