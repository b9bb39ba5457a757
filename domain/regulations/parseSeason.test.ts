import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, formatMonthDay, isCalendarDate } from '../dates/calendarDate';
import { getRegulatoryYear, getRegulatoryYearStart } from '../dates/regulatoryYear';
import { mentionsAnnouncement, parseSeason, SeasonTextError } from './parseSeason';

function formatPeriods(text: string, regulatoryYear = 2026) {
  return parseSeason(text, regulatoryYear)
    .periods.map(({ start, end }) => `${start}/${end}`)
    .join(' ');
}

test.each([
  ['Oct. 27 - Mar. 31', '2026-10-27/2027-03-31'],
  ['September 15 - October 15', '2026-09-15/2026-10-15'],
  ['Sep 1-Nov 30', '2026-09-01/2026-11-30'],
  ['Sept. 25-Oct. 9', '2026-09-25/2026-10-09'],
  ['July 1 - June 30', '2026-07-01/2027-06-30'],
  ['Apr 15 - May 31', '2027-04-15/2027-05-31'],
  ['Nov. 1-30', '2026-11-01/2026-11-30'],
  ['Oct. 3', '2026-10-03/2026-10-03'],
  ['27 Oct-31 Mar', '2026-10-27/2027-03-31'],
  ['1-8 Sept', '2026-09-01/2026-09-08'],
  ['SEPT.1ST\u00a0– SEPT.20TH.', '2026-09-01/2026-09-20'],
  ['Aug. 1 through the last day of February', '2026-08-01/2027-02-28'],
  ['Sept. 1 -\nSept. 20 (General hunt only)', '2026-09-01/2026-09-20'],
  ['Oct. 27, 2026 to Mar. 31, 2027', '2026-10-27/2027-03-31'],
  ['09/15/2026 - 10/06/2026', '2026-09-15/2026-10-06'],
  ['2026-09-15 - 2026-10-06', '2026-09-15/2026-10-06'],
  ['Sept. 1-Nov. 15 and Dec. 15 thru Jan. 15', '2026-09-01/2026-11-15 2026-12-15/2027-01-15'],
  ['Sept. 1 - Sept. 30; Oct. 3 - Oct. 6', '2026-09-01/2026-09-30 2026-10-03/2026-10-06'],
  ['Mar. 15 - May 31, Sept. 15 - Dec. 31', '2026-09-15/2026-12-31 2027-03-15/2027-05-31'],
  ['Sept. 1-5\r\nOct. 1-5', '2026-09-01/2026-09-05 2026-10-01/2026-10-05'],
  ['Sept. 1-30; winter season may be announced', '2026-09-01/2026-09-30'],
  ['Sept. 1-30; Dec. 1-31 (may be announced)', '2026-09-01/2026-09-30'],
  ['Sept. 1-30\nDec. 1-31\n(Season to be announced)', '2026-09-01/2026-09-30'],
  ['Sept. 1-30; a season may be announced between Dec. 1 and Jan. 31', '2026-09-01/2026-09-30'],
])('%j has the periods %s', (text, expectedPeriods) => {
  expect(formatPeriods(text)).toBe(expectedPeriods);
});

test.each([
  ['No Open Season', 'closed'],
  ['No closed season.', 'alwaysOpen'],
  ['Season may be announced', 'toBeAnnounced'],
  ['May be announced', 'toBeAnnounced'],
  ['Up to 14 days, chosen by snow conditions', 'toBeAnnounced'],
  ['Opened by emergency order', 'toBeAnnounced'],
  ['Dec. 1 - Jan. 31 (season to be announced)', 'toBeAnnounced'],
  ['Dec. 1 - Jan. 31\r\n(To be announced)', 'toBeAnnounced'],
  ['Dec. 1 - Jan. 31 (up to a 14-day season may be announced)', 'toBeAnnounced'],
  ['A 14-day season may be announced between Dec. 1 and Jan. 31', 'toBeAnnounced'],
])('%j is %s and has no dates', (text, seasonKind) => {
  expect(parseSeason(text, 2026)).toEqual({
    seasonKind,
    periods: [],
    seasonStart: null,
    seasonEnd: null,
  });
});

test('29 February is kept in a leap year', () => {
  expect(formatPeriods('Feb. 1-29', 2023)).toBe('2024-02-01/2024-02-29');
});

test('a season ending 29 February ends on the 28th in a common year', () => {
  expect(formatPeriods('Feb. 1-29', 2026)).toBe('2027-02-01/2027-02-28');
});

test('the outer span ends with the period that ends last', () => {
  expect(parseSeason('Aug. 1 - Dec. 31; Sept. 1-5', 2026)).toMatchObject({
    seasonStart: '2026-08-01',
    seasonEnd: '2026-12-31',
  });
});

test.each([
  ['After freeze-up', 'is not a month and a day'],
  ['Spet. 1-30', '"spet" is not a month'],
  ['Ju 1-30', '"ju" is not a month'],
  ['1-30', 'day 1 has no month'],
  ['Sept. 1-31', '2026-09-31 is not a real date'],
  ['Feb. 1-30', '2027-02-30 is not a real date'],
  ['Sept. 1 -', 'is not a month and a day'],
  ['Sept. 1-5-10', 'more than two dates'],
  ['Oct. 15 - Sept. 15', 'before it starts'],
  ['June 15 - Aug. 10', 'spans 1 July as two periods'],
  ['09/15/2024 - 10/06/2024', 'outside regulatory year 2026'],
  ['Sept. 1-30 (weekends only)', 'is not a month and a day'],
  ['Closed Sept. 1-30', 'is not a month and a day'],
  ['Closed by emergency order', 'is not a month and a day'],
  ['No closed season except in May', 'is not a month and a day'],
  ['No open season; Sept. 1-30', 'is not a month and a day'],
  ['Dec. 1-31; may be announced', 'open days or the window'],
  ['Dec. 1-31; opened only by emergency order', 'open days or the window'],
  ['Dec. 1 - Jan. 31; up to 14 days', 'open days or the window'],
  ['Winter season may be announced; Dec. 1-31', 'open days or the window'],
  ['Sept. 1-30, quota to be announced', 'open days or the window'],
  ['Sept. 1-30 and winter season may be announced', 'open days or the window'],
  [';', 'has no dates'],
])('%j is refused with the cause', (text, expectedCause) => {
  expect(() => parseSeason(text, 2026)).toThrow(expectedCause);
});

test.each([
  ['Sept. 1-30; winter season may be announced', true],
  ['May 1-31', false],
])('mentionsAnnouncement(%j) is %s', (text, expected) => {
  expect(mentionsAnnouncement(text)).toBe(expected);
});

const DATE_FORMATTERS: ((date: string) => string)[] = [
  formatMonthDay,
  (date) => formatMonthDay(date).replace(' ', '. ').toUpperCase(),
  (date) => formatMonthDay(date).split(' ').reverse().join(' '),
  (date) => new Date(date).toLocaleDateString('en-US', { timeZone: 'UTC', dateStyle: 'long' }),
  (date) => new Date(date).toLocaleDateString('en-US', { timeZone: 'UTC' }),
  (date) => date,
];

test('periods written in any spelling and order parse back to the same dates', () => {
  const periodOffsets = fc
    .tuple(fc.nat(364), fc.nat(364))
    .map((offsets) => [Math.min(...offsets), Math.max(...offsets)]);
  fc.assert(
    fc.property(
      fc.integer({ min: 2000, max: 2099 }),
      fc.uniqueArray(periodOffsets, { minLength: 1, maxLength: 4, selector: ([start]) => start }),
      fc.constantFrom(...DATE_FORMATTERS),
      fc.constantFrom('-', ' - ', '–', ' to ', ' thru '),
      fc.constantFrom('; ', ' and ', ', ', ', and ', ' & ', '\n'),
      (year, offsets, formatDay, rangeSeparator, listSeparator) => {
        const yearStart = getRegulatoryYearStart(year);
        const periods = offsets.map((pair) => pair.map((offset) => addDays(yearStart, offset)));
        const text = periods
          .map((dates) => dates.map(formatDay).join(rangeSeparator))
          .join(listSeparator);
        const expectedPeriods = periods.map((dates) => dates.join('/')).sort();
        expect(formatPeriods(text, year)).toBe(expectedPeriods.join(' '));
      },
    ),
    { numRuns: 1000 },
  );
});

test('any wording is refused, or gives real, ordered dates within the regulatory year', () => {
  const word = fc.constantFrom('Feb. ', 'June ', 'July ', 'Sept ', '-', '; ', ' and ', 'x', '', '');
  const fragment = fc.tuple(word, word, fc.nat(32)).map((parts) => parts.join(''));
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 3 }), (fragments) => {
      try {
        return parseSeason(fragments.join(''), 2026).periods.every(
          ({ start, end }) =>
            start <= end &&
            [start, end].every((date) => isCalendarDate(date) && getRegulatoryYear(date) === 2026),
        );
      } catch (error) {
        return error instanceof SeasonTextError;
      }
    }),
    { numRuns: 5000 },
  );
});
