import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatAlaskaDateTime, formatAlaskaTime, getAlaskaDate } from './alaskaTime';

test.each([
  ['2027-01-01T08:59:59Z', '2026-12-31'],
  ['2027-01-01T09:00:00Z', '2027-01-01'],
  ['2027-07-17T07:59:59Z', '2027-07-16'],
  ['2027-07-17T08:00:00Z', '2027-07-17'],
])('at %s the date in Alaska is %s', (instant, expectedDate) => {
  expect(getAlaskaDate(new Date(instant))).toBe(expectedDate);
});

test.each([
  ['2027-01-01T09:00:00Z', 'Jan 1, 2027, 12:00 AM AKST'],
  ['2027-07-01T08:05:00Z', 'Jul 1, 2027, 12:05 AM AKDT'],
  ['2027-07-01T20:00:00Z', 'Jul 1, 2027, 12:00 PM AKDT'],
  ['2027-03-14T10:59:00Z', 'Mar 14, 2027, 1:59 AM AKST'],
  ['2027-03-14T11:00:00Z', 'Mar 14, 2027, 3:00 AM AKDT'],
  ['2027-11-07T09:30:00Z', 'Nov 7, 2027, 1:30 AM AKDT'],
  ['2027-11-07T10:30:00Z', 'Nov 7, 2027, 1:30 AM AKST'],
])('%s is formatted as %s', (instant, expectedText) => {
  expect(formatAlaskaDateTime(new Date(instant))).toBe(expectedText);
});

test('formatAlaskaTime can include seconds', () => {
  const instant = new Date('2027-01-08T18:30:07Z');
  expect(formatAlaskaTime(instant, { includeSeconds: true })).toBe('9:30:07 AM AKST');
});

test('getAlaskaDate agrees with Intl at any instant', () => {
  const formatter = new Intl.DateTimeFormat('sv-SE', { timeZone: 'America/Anchorage' });
  const instantArbitrary = fc.date({
    min: new Date('2000-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(instantArbitrary, (instant) => {
      expect(getAlaskaDate(instant)).toBe(formatter.format(instant));
    }),
    { numRuns: 2000 },
  );
});
