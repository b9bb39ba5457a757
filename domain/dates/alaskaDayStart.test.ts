import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { getAlaskaDayEnd, getAlaskaDayStart } from './alaskaDayStart';
import { getAlaskaDate } from './alaskaTime';
import { addDays } from './calendarDate';

const CLOCK_CHANGE_DATES = ['2026-11-01', '2026-11-02', '2027-03-14', '2027-03-15'];

test('a day starts at its first millisecond in Alaska', () => {
  const dateArbitrary = fc.nat(3650).map((dayCount) => addDays('2025-01-01', dayCount));
  fc.assert(
    fc.property(dateArbitrary, (date) => {
      const start = getAlaskaDayStart(date);
      expect(getAlaskaDate(start)).toBe(date);
      expect(getAlaskaDate(new Date(start.getTime() - 1))).toBe(addDays(date, -1));
    }),
    { examples: CLOCK_CHANGE_DATES.map((date) => [date]) },
  );
});

function listDates(firstDate: string, length: number) {
  return Array.from({ length }, (_, index) => addDays(firstDate, index));
}

test('every day of three years ends at the midnight that Intl gives', () => {
  const formatter = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'America/Anchorage',
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  const dayEnds = listDates('2026-01-01', 1096).map((date) =>
    formatter.format(getAlaskaDayEnd(date)),
  );
  expect(dayEnds).toEqual(listDates('2026-01-02', 1096).map((date) => `${date} 00:00:00`));
});

test('the day starts of a whole year take at most 20 calls to Intl', () => {
  const formatGetter = vi.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get');
  listDates('2050-07-01', 365).forEach(getAlaskaDayStart);
  const callCount = formatGetter.mock.calls.length;
  formatGetter.mockRestore();
  expect(callCount).toBeGreaterThan(0);
  expect(callCount).toBeLessThanOrEqual(20);
});
