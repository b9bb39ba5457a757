import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, countDaysBetween } from '../dates/calendarDate';
import {
  containsDate,
  coversPeriod,
  formatTerm,
  getValidityPeriod,
  overlapsPeriod,
  type Term,
} from './term';

const dates = fc.integer({ min: 0, max: 3000 }).map((offset) => addDays('2026-01-01', offset));
const dayCounts = fc.integer({ min: 1, max: 14 });

test.for([
  ['calendarYear', '2027-01-01', '2027-12-31'],
  ['calendarYear', '2027-12-31', '2027-12-31'],
  ['regulatoryYear', '2027-06-30', '2027-06-30'],
  ['regulatoryYear', '2027-07-01', '2028-06-30'],
  ['trappingYear', '2027-01-01', '2028-09-30'],
  ['trappingYear', '2027-12-31', '2028-09-30'],
  ['permanent', '2027-05-05', null],
] as const)('a %s term issued on %s ends on %s', ([type, today, validTo]) => {
  expect(getValidityPeriod({ type }, today)).toEqual({ validFrom: today, validTo });
});

test('a short term lasts its day count, whatever the start date', () => {
  fc.assert(
    fc.property(dayCounts, dates, dates, (dayCount, today, startDate) => {
      const period = getValidityPeriod({ type: 'days', dayCount }, today, startDate);
      expect(countDaysBetween(period.validFrom, period.validTo!) + 1).toBe(dayCount);
    }),
  );
});

test('a short term starts on the later of today and the chosen date', () => {
  fc.assert(
    fc.property(dayCounts, dates, dates, (dayCount, today, startDate) => {
      const { validFrom } = getValidityPeriod({ type: 'days', dayCount }, today, startDate);
      expect(validFrom).toBe([today, startDate].sort()[1]);
    }),
  );
});

const days = Array.from({ length: 40 }, (_element, index) => addDays('2028-02-15', index));
const periods = fc
  .tuple(fc.constantFrom(...days.slice(0, 20)), dayCounts)
  .map(([start, dayCount]) => getValidityPeriod({ type: 'days', dayCount }, start));

test('periods cover another exactly when they have each of its days', () => {
  fc.assert(
    fc.property(fc.array(periods, { maxLength: 4 }), periods, (outerPeriods, inner) => {
      const hasEveryDay = days
        .filter((day) => containsDate(inner, day))
        .every((day) => outerPeriods.some((period) => containsDate(period, day)));
      expect(coversPeriod(outerPeriods, inner)).toBe(hasEveryDay);
    }),
  );
});

test('two periods overlap exactly when they share a day', () => {
  fc.assert(
    fc.property(periods, periods, (left, right) => {
      const hasSharedDay = days.some((day) => containsDate(left, day) && containsDate(right, day));
      expect(overlapsPeriod(left, right)).toBe(hasSharedDay);
    }),
  );
});

test.for<[string, Term, string | null]>([
  ['Until Dec 31, 2027', { type: 'calendarYear' }, null],
  ['Jan 1 – Dec 31, 2028', { type: 'calendarYear' }, '2028-01-01'],
  ['No expiry', { type: 'permanent' }, null],
  ['7 days, you pick the start', { type: 'days', dayCount: 7 }, null],
  ['Jul 10 – Jul 16, 2027', { type: 'days', dayCount: 7 }, '2027-07-10'],
  ['Jul 10, 2027', { type: 'days', dayCount: 1 }, '2027-07-10'],
])('formatTerm gives "%s"', ([expected, term, startDate]) => {
  expect(formatTerm(term, '2027-07-01', startDate)).toBe(expected);
});
