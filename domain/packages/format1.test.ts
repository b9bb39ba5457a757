import * as v from 'valibot';
import { expect, test } from 'vitest';

import regionFixture from '@/test/fixtures/package-region-v1.json' with { type: 'json' };
import statewideFixture from '@/test/fixtures/package-statewide-v1.json' with { type: 'json' };
import { createMemoryParts } from '@/test/support/memoryParts';

import { convertFormat1Package, format1PackageSchema } from './format1';
import { packageFileSchema } from './packageFile';

const { savePart, readDocument } = createMemoryParts();

// Phones keep package files across app updates, so these fixtures must never be regenerated.
const [region, statewide] = await Promise.all(
  [regionFixture, statewideFixture].map(async (fixture) =>
    v.parse(
      packageFileSchema,
      await convertFormat1Package(v.parse(format1PackageSchema, fixture), savePart),
    ),
  ),
);

test('a converted region keeps its edition and entries', () => {
  const { version, publishedAt, source, entries } = regionFixture;
  expect(region).toMatchObject({ version, publishedAt, source, entries });
});

test('a converted region keeps its exact boundaries', () => {
  expect(readDocument(region.boundaries['20E'])).toEqual(regionFixture.areas.at(-1).geometry);
});

test('the converted tree marks its leaves', () => {
  const leafIds = statewide.areas.filter(({ isLeaf }) => isLeaf).map(({ id }) => id);
  expect(leafIds).toEqual(['14C', '12', '20D', '20E', '14A']);
});

test('converted outlines keep their error', () => {
  expect(readDocument(statewide.outlines)).toMatchObject({
    errorMeters: 500,
    areas: { length: 5 },
  });
});

test('the converted statewide package keeps its sections', () => {
  expect(readDocument(statewide.sections)).toEqual(statewideFixture.sections);
});

test('a community that two format 1 files held is listed once', () => {
  const places = [statewide, region].flatMap((file) => readDocument(file.places));
  expect(places.map(({ name }) => name)).toEqual(['Anchorage', 'Tok', 'Chicken']);
});
