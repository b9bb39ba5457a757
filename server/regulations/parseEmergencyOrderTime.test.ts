import { formatAlaskaDateTime } from '@ptarmigan/domain/dates/alaskaTime';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseEmergencyOrderTime } from './parseEmergencyOrderTime';

test.each([
  ['2026-10-02T23:59', '2026-10-03T07:59:00.000Z'],
  ['2027-01-15 23:59:30', '2027-01-16T08:59:30.000Z'],
  ['Oct. 2, 2026 at 11:59 p.m.', '2026-10-03T07:59:00.000Z'],
  ['10/23/2026 12:01 AM', '2026-10-23T08:01:00.000Z'],
  ['2026-10-02 12:00 PM', '2026-10-02T20:00:00.000Z'],
  ['2026-10-02', '2026-10-02T08:00:00.000Z'],
])('%j has no zone, so it is Alaska time', (text, expectedTime) => {
  expect(parseEmergencyOrderTime(text, 'start', 'item 1').toISOString()).toBe(expectedTime);
});

test.each([
  ['2026-10-02T23:59:00.000Z', '2026-10-02T23:59:00.000Z'],
  ['2026-10-02T23:59-10:00', '2026-10-03T09:59:00.000Z'],
  ['2026-10-02T23:59:00-0800', '2026-10-03T07:59:00.000Z'],
  ['2026-11-01 1:30 AM AKST', '2026-11-01T10:30:00.000Z'],
])('%j keeps its zone', (text, expectedTime) => {
  expect(parseEmergencyOrderTime(text, 'start', 'item 1').toISOString()).toBe(expectedTime);
});

test('an end date without a time counts in full', () => {
  expect(parseEmergencyOrderTime('2026-10-06', 'end', 'item 1').toISOString()).toBe(
    '2026-10-07T07:59:59.999Z',
  );
});

test.each([
  ['2026-11-01 01:30', 'is repeated when'],
  ['2027-03-14 02:30', 'is skipped when'],
  ['01/02/2027 6:00 PM', 'could have the month or the day first'],
  ['2026-10-02 13:00 PM', 'hour 13 is above 12'],
  ['2026-10-02 24:00', 'hour 24 is above 23'],
  ['2026-10-02 11:75', 'is not a time'],
  ['2026-10-02 11:59 PM EST', 'is not a time'],
  ['2026-10-02 6 pm', 'is not a time'],
  ['2026-02-30', 'is not a time'],
])('%j is refused with the cause', (text, expectedCause) => {
  expect(() => parseEmergencyOrderTime(text, 'start', 'item 1')).toThrow(expectedCause);
});

test('any time that the app displays parses back to the same minute', () => {
  const instants = fc
    .integer({ min: 26_000_000, max: 36_000_000 })
    .map((minutes) => new Date(minutes * 60_000));
  fc.assert(
    fc.property(instants, (instant) => {
      expect(parseEmergencyOrderTime(formatAlaskaDateTime(instant), 'end', 'item 1')).toEqual(
        instant,
      );
    }),
  );
});
