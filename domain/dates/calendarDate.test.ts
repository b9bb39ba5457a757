import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  addDays,
  calculateAge,
  countDaysBetween,
  formatDate,
  isCalendarDate,
} from './calendarDate';
import { getRegulatoryYear, getRegulatoryYearEnd, getRegulatoryYearStart } from './regulatoryYear';

const dateArbitrary = fc
  .integer({ min: 0, max: 50_000 })
  .map((days) => addDays('1930-01-01', days));

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(dateArbitrary, fc.integer({ min: -4000, max: 4000 }), (date, dayCount) => {
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
  );
});

test('every date lies within its regulatory year', () => {
  fc.assert(
    fc.property(dateArbitrary, (date) => {
      const year = getRegulatoryYear(date);
      expect(getRegulatoryYearStart(year) <= date && date <= getRegulatoryYearEnd(year)).toBe(true);
    }),
  );
});

test.each([
  ['1967-03-10', '2027-03-09', 59],
  ['1967-03-10', '2027-03-10', 60],
  ['1968-02-29', '2027-02-28', 58],
  ['1968-02-29', '2027-03-01', 59],
])('someone born on %s is, on %s, aged %i', (birthDate, today, expectedAge) => {
  expect(calculateAge(birthDate, today)).toBe(expectedAge);
});

test.each(['2027-02-29', '2027-13-01', '0000-01-01', '2027-1-1', ''])(
  '%j is not a date',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);

test('formatDate names the month', () => {
  expect(formatDate('1975-01-01')).toBe('Jan 1, 1975');
});
