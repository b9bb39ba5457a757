import { format } from 'date-fns/format';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, isCalendarDate } from './calendarDate';
import { parseDateText } from './parseDateText';

const dateArbitrary = fc
  .integer({ min: 0, max: 45_000 })
  .map((days) => addDays('1910-01-01', days));

test.each([
  'yyyy-MM-dd',
  'yyyy/M/d',
  'yyyyMMdd',
  'M/d/yyyy',
  'MM-dd-yyyy',
  'MMddyyyy',
  'MMM d, yyyy',
  'MMMM do yyyy',
  'd-MMM-yyyy',
  'EEEE, d MMMM yyyy',
  "yyyy-MM-dd'T00:00:00Z'",
  "M/d/yyyy '12:00:00 AM'",
])('any date written as %s is read back', (pattern) => {
  fc.assert(
    fc.property(dateArbitrary, (date) => {
      expect(parseDateText(format(`${date}T12:00`, pattern), 'monthFirst')).toBe(date);
    }),
  );
});

test('the order decides an all-numeric date', () => {
  expect(parseDateText('01.02.2027', 'monthFirst')).toBe('2027-01-02');
  expect(parseDateText('01.02.2027', 'dayFirst')).toBe('2027-02-01');
});

test.each(['4/23/85', '2/30/1985', '23/04/1985', '1121985', '45123', '2027-01-01T03:00:00Z', ''])(
  '%j is refused',
  (text) => {
    expect(parseDateText(text, 'monthFirst')).toBeNull();
  },
);

test('arbitrary text gives a real date or null', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      const date = parseDateText(text, 'monthFirst');
      expect(date === null || isCalendarDate(date)).toBe(true);
    }),
  );
});
